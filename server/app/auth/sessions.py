"""Sessions. A token is a signed reference to a session row, which holds the expiry."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.tables import deleted_users, sessions
from app.errors import AccountDeletedError, InvalidTokenError
from app.services import InjectedServices, RequestConnection
from app.sync.notifications import notify_revocation

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

SELECT_REMAINING_LIFETIME = select(sessions.c.expires_at - func.now()).where(
    sessions.c.id == bindparam("session_id"),
    sessions.c.user_id == bindparam("user_id"),
    sessions.c.expires_at > func.now(),
)


@dataclass(frozen=True)
class Session:
    id: UUID
    user_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


def encode_token(session: Session, secret: SecretStr) -> str:
    claims = {"sub": str(session.user_id), "sid": str(session.id)}
    return jwt.encode(claims, load_signing_key(secret), JWT_ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> Session:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret), [JWT_ALGORITHM], {"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return Session(id=UUID(claims["sid"]), user_id=UUID(claims["sub"]))


async def create_session(connection: AsyncConnection, user_id: UUID) -> Session:
    result = await connection.execute(
        insert(sessions)
        .values(user_id=user_id, expires_at=func.now() + SESSION_IDLE_TIMEOUT)
        .returning(sessions.c.id)
    )
    return Session(id=result.scalar_one(), user_id=user_id)


async def verify_session(connection: AsyncConnection, session: Session) -> None:
    """Raise an `ApiError` unless `session` is active, and extend its expiry once a day."""
    remaining_lifetime = await connection.scalar(
        SELECT_REMAINING_LIFETIME, {"session_id": session.id, "user_id": session.user_id}
    )
    if remaining_lifetime is None:
        deleted_user_id = await connection.scalar(
            select(deleted_users.c.id).where(deleted_users.c.id == session.user_id)
        )
        raise AccountDeletedError if deleted_user_id else InvalidTokenError
    if remaining_lifetime < SESSION_IDLE_TIMEOUT - SESSION_RENEWAL_INTERVAL:
        await connection.execute(
            update(sessions)
            .where(sessions.c.id == session.id)
            .values(expires_at=func.now() + SESSION_IDLE_TIMEOUT)
        )
        await connection.commit()


async def revoke_session(connection: AsyncConnection, session: Session) -> None:
    await connection.execute(delete(sessions).where(sessions.c.id == session.id))
    await notify_revocation(connection, session.user_id)


async def revoke_all_sessions(connection: AsyncConnection, user_id: UUID) -> None:
    await connection.execute(delete(sessions).where(sessions.c.user_id == user_id))
    await notify_revocation(connection, user_id)


async def decode_bearer_token(
    services: InjectedServices,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Session:
    if bearer is None:
        raise InvalidTokenError
    return decode_token(bearer.credentials, services.settings.jwt_secret)


async def authenticate_request(
    session: Annotated[Session, Depends(decode_bearer_token)], connection: RequestConnection
) -> Session:
    await verify_session(connection, session)
    return session


CurrentSession = Annotated[Session, Depends(authenticate_request)]
