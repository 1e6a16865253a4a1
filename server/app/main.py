"""The production API's entry point: `uvicorn app.main:api`."""

from fastapi.concurrency import run_in_threadpool
from limits.aio.storage import RedisStorage

from app.api import create_api
from app.database import create_database_engine
from app.jobs.queue import REDIS_TIMEOUT_SECONDS, SEND_RESET_MAIL_TASK, create_celery
from app.services import Services
from app.settings import ProductionSettings


def create_production_services() -> Services:
    settings = ProductionSettings()
    celery = create_celery(settings)

    async def enqueue_reset_mail(email: str) -> None:
        await run_in_threadpool(
            celery.send_task, SEND_RESET_MAIL_TASK, [email], argsrepr="(<email>,)"
        )

    return Services(
        settings=settings,
        engine=create_database_engine(settings),
        rate_limit_storage=RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}rate-limit",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ),
        enqueue_reset_mail=enqueue_reset_mail,
    )


api = create_api(create_production_services)
