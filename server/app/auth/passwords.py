"""Argon2id password hashes, computed in a thread so that the event loop keeps running."""

import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    """Keyboards encode an accented letter as either one code point or two."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await run_in_threadpool(crypt_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, return False after the duration of a real verification."""
    return await run_in_threadpool(
        crypt_context.verify, normalize_password(password), password_hash
    )
