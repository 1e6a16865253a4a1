"""What the request handlers depend on. Each entry point builds one `Services`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.aio.storage import Storage
from sqlalchemy.ext.asyncio import AsyncEngine

from app.settings import ApiSettings


@dataclass(frozen=True)
class Services:
    settings: ApiSettings
    engine: AsyncEngine
    rate_limit_storage: Storage
    enqueue_reset_mail: Callable[[str], Awaitable[None]]
    """Schedules `send_reset_code` for an e-mail address."""


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.state.services
    return services


InjectedServices = Annotated[Services, Depends(get_services)]
