from http import HTTPStatus

from fastapi import APIRouter, Depends, Response
from sqlalchemy import RowMapping, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.tables import users
from app.auth import schemas
from app.auth.passwords import hash_password, verify_password
from app.auth.rate_limit import clear_rate_limit, enforce_address_rate_limit, enforce_rate_limit
from app.auth.reset_codes import redeem_reset_code
from app.auth.sessions import (
    CurrentSession,
    create_session,
    encode_token,
    revoke_all_sessions,
    revoke_session,
)
from app.errors import ApiError, InvalidCredentialsError
from app.services import InjectedServices, RequestConnection
from app.settings import ApiSettings

router = APIRouter(prefix="/auth", tags=["auth"])
address_rate_limit = Depends(enforce_address_rate_limit)


async def grant_session(
    connection: AsyncConnection, settings: ApiSettings, user: RowMapping
) -> schemas.SessionGrant:
    session = await create_session(connection, user["id"])
    return schemas.SessionGrant(
        token=encode_token(session, settings.jwt_secret),
        user=schemas.User(id=user["id"], email=user["email"], created_at=user["created_at"]),
        data_generation=user["data_generation"],
    )


@router.post("/register", status_code=HTTPStatus.CREATED, dependencies=[address_rate_limit])
async def register_user(
    registration: schemas.Registration, services: InjectedServices
) -> schemas.SessionGrant:
    password_hash = await hash_password(registration.password)
    async with services.engine.begin() as connection:
        result = await connection.execute(
            insert(users)
            .values(email=registration.email, password_hash=password_hash)
            .on_conflict_do_nothing(index_elements=[users.c.email])
            .returning(users)
        )
        user = result.mappings().one_or_none()
        if user is None:
            raise ApiError("account_exists", "An account with this email already exists.")
        return await grant_session(connection, services.settings, user)


@router.post("/login", dependencies=[address_rate_limit])
async def log_in(
    credentials: schemas.Credentials, services: InjectedServices
) -> schemas.SessionGrant:
    settings = services.settings
    await enforce_rate_limit(services, settings.login_rate_limit, "login", credentials.email)
    has_email = users.c.email == credentials.email
    async with services.engine.connect() as connection:
        password_hash = await connection.scalar(select(users.c.password_hash).where(has_email))
    if not await verify_password(credentials.password, password_hash):
        raise InvalidCredentialsError

    async with services.engine.begin() as connection:
        # A reset or a deletion may have committed during the verification.
        result = await connection.execute(
            select(users)
            .where(has_email, users.c.password_hash == password_hash)
            .with_for_update(read=True)
        )
        user = result.mappings().one_or_none()
        if user is None:
            raise InvalidCredentialsError
        return await grant_session(connection, settings, user)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(session: CurrentSession, connection: RequestConnection) -> None:
    await revoke_session(connection, session)
    await connection.commit()


@router.post(
    "/reset",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    dependencies=[address_rate_limit],
)
async def request_reset(request: schemas.ResetRequest, services: InjectedServices) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    await enforce_rate_limit(services, services.settings.reset_rate_limit, "reset", request.email)
    await services.enqueue_reset_mail(request.email)


@router.post("/reset/confirm", status_code=HTTPStatus.NO_CONTENT, dependencies=[address_rate_limit])
async def confirm_reset(
    confirmation: schemas.ResetConfirmation, services: InjectedServices
) -> None:
    """Set a new password and revoke every session."""
    settings = services.settings
    password_hash = await hash_password(confirmation.password)
    async with services.engine.begin() as connection:
        user_id = await redeem_reset_code(
            connection, settings.jwt_secret, confirmation.email, confirmation.code
        )
        if user_id is not None:
            await connection.execute(
                update(users).where(users.c.id == user_id).values(password_hash=password_hash)
            )
            await revoke_all_sessions(connection, user_id)
    if user_id is None:
        raise ApiError("invalid_reset_code", "The code is incorrect, used or expired.")
    # The failed logins that led to the reset must not block the login that follows it.
    await clear_rate_limit(services, settings.login_rate_limit, "login", confirmation.email)
