"""The entry point of the worker and the scheduler: `celery --app app.jobs.worker`."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial

from aiosmtplib import SMTPException
from sqlalchemy import delete, func
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine

from app.account.tables import reset_codes, sessions
from app.auth.reset_codes import send_reset_code
from app.database import create_database_engine
from app.jobs.mail import mail_reset_code
from app.jobs.queue import PURGE_EXPIRED_ROWS_TASK, SEND_RESET_MAIL_TASK, create_celery
from app.settings import ProductionSettings

# With exponential backoff from 1 s, the retries span at most 255 s.
MAX_MAIL_RETRY_COUNT = 8

settings = ProductionSettings()
celery = create_celery(settings)


async def run_with_engine(job: Callable[[AsyncEngine], Awaitable[None]]) -> None:
    """Each task has its own event loop, and a connection cannot outlive its loop."""
    engine = create_database_engine(settings)
    try:
        await job(engine)
    finally:
        await engine.dispose()


async def delete_expired_rows(engine: AsyncEngine) -> None:
    for table in (reset_codes, sessions):
        async with engine.begin() as connection:
            await connection.execute(delete(table).where(table.c.expires_at <= func.now()))


@celery.task(
    name=SEND_RESET_MAIL_TASK,
    autoretry_for=(SMTPException, OSError, OperationalError),
    retry_backoff=True,
    max_retries=MAX_MAIL_RETRY_COUNT,
)
def send_reset_mail(email: str) -> None:
    """The worker generates the code, so that no plaintext code is stored in Redis."""
    mailer = partial(mail_reset_code, settings)
    job = partial(send_reset_code, secret=settings.jwt_secret, mailer=mailer, email=email)
    asyncio.run(run_with_engine(job))


@celery.task(name=PURGE_EXPIRED_ROWS_TASK)
def purge_expired_rows() -> None:
    asyncio.run(run_with_engine(delete_expired_rows))
