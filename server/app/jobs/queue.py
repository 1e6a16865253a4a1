"""The Celery configuration that the API, the worker and the scheduler share."""

from celery import Celery
from celery.schedules import crontab

from app.settings import ProductionSettings

SEND_RESET_MAIL_TASK = "send_reset_mail"
PURGE_EXPIRED_ROWS_TASK = "purge_expired_rows"
REDIS_TIMEOUT_SECONDS = 2


def create_celery(settings: ProductionSettings) -> Celery:
    celery = Celery("darfeito", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 1,
        },
        task_acks_late=True,
        task_ignore_result=True,
        beat_schedule={
            PURGE_EXPIRED_ROWS_TASK: {
                "task": PURGE_EXPIRED_ROWS_TASK,
                "schedule": crontab(minute="0"),
            }
        },
    )
    return celery
