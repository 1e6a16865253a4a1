"""The WebSocket that tells a device to pull. It carries no record data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.auth.sessions import Session, decode_token, verify_session
from app.errors import OUTAGE_ERRORS, ApiError, InvalidTokenError
from app.schema import ApiModel
from app.services import InjectedServices, Services
from app.sync.notifications import NotificationListener

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise InvalidTokenError from error


async def verify_subscriber(services: Services, session: Session) -> None:
    async with services.engine.connect() as connection:
        await verify_session(connection, session)


async def send_events(websocket: WebSocket, services: Services, session: Session) -> None:
    listener: NotificationListener = websocket.state.listener
    # Subscribing before the verification leaves no interval in which a revocation is missed.
    with listener.subscribe(session.user_id, session.id) as subscription:
        await verify_subscriber(services, session)
        await websocket.send_json({"type": "ready"})
        disconnection = asyncio.create_task(wait_for_disconnection(websocket))
        disconnection.add_done_callback(lambda _: subscription.signal(has_changes=False))
        try:
            while True:
                has_changes = await subscription.wait_for_signal()
                if disconnection.done():
                    return
                await verify_subscriber(services, session)
                if has_changes:
                    await websocket.send_json({"type": "changed"})
        finally:
            disconnection.cancel()


async def wait_for_disconnection(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket, services: InjectedServices) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            session = decode_token(await receive_token(websocket), services.settings.jwt_secret)
            await send_events(websocket, services, session)
        except ApiError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except TimeoutError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "authentication_timeout")
        except OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "service_unavailable")
