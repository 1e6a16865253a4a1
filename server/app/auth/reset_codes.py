"""One-time password reset codes. A user has at most one."""

import hmac
import secrets
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.account.tables import reset_codes, users

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

Mailer = Callable[[str, str], Awaitable[None]]
"""Delivers a reset code. Its arguments are the e-mail address and the code."""


def hash_code(code: str, user_id: UUID, secret: SecretStr) -> str:
    """The hash is keyed because an unkeyed hash of 6 digits is reversed by enumeration."""
    message = f"reset:{user_id}:{code}"
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256").hex()


async def lock_user(connection: AsyncConnection, email: str) -> UUID | None:
    user_id: UUID | None = await connection.scalar(
        select(users.c.id).where(users.c.email == email).with_for_update(key_share=True)
    )
    return user_id


async def send_reset_code(
    engine: AsyncEngine, secret: SecretStr, mailer: Mailer, email: str
) -> None:
    """Replace the code of the account `email` and mail it. An unknown `email` gets no mail."""
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_DIGIT_COUNT))
    async with engine.begin() as connection:
        user_id = await lock_user(connection, email)
        if user_id is None:
            return
        values = {
            "code_hash": hash_code(code, user_id, secret),
            "attempt_count": 0,
            "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        await connection.execute(
            insert(reset_codes)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(constraint=reset_codes.primary_key, set_=values)
        )
    await mailer(email, code)


async def redeem_reset_code(
    connection: AsyncConnection, secret: SecretStr, email: str, code: str
) -> UUID | None:
    """Return the user's id and delete the code if `code` is valid.

    The caller must commit in both cases, or a failed attempt is not counted.
    """
    user_id = await lock_user(connection, email)
    if user_id is None:
        return None
    code_hash = await connection.scalar(
        update(reset_codes)
        .where(
            reset_codes.c.user_id == user_id,
            reset_codes.c.expires_at > func.now(),
            reset_codes.c.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=reset_codes.c.attempt_count + 1)
        .returning(reset_codes.c.code_hash)
    )
    if code_hash is None or not hmac.compare_digest(code_hash, hash_code(code, user_id, secret)):
        return None
    await connection.execute(delete(reset_codes).where(reset_codes.c.user_id == user_id))
    return user_id
