"""What the request handlers depend on. Each entry point builds one `Services`."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.aio.storage import Storage
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.database import CONNECTION_TIMEOUT_SECONDS
from app.settings import ApiSettings


@dataclass(frozen=True)
class Services:
    settings: ApiSettings
    engine: AsyncEngine
    rate_limit_storage: Storage
    enqueue_reset_mail: Callable[[str], Awaitable[None]]
    """Schedules `send_reset_code` for an e-mail address."""

    @cached_property
    def connection_semaphore(self) -> asyncio.Semaphore:
        """Admits requests in arrival order. The pool alone does not, and starves some."""
        return asyncio.Semaphore(self.settings.database_pool_size)


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.state.services
    return services


InjectedServices = Annotated[Services, Depends(get_services)]


async def open_connection(services: InjectedServices) -> AsyncIterator[AsyncConnection]:
    async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
        await services.connection_semaphore.acquire()
    try:
        async with services.engine.connect() as connection:
            yield connection
    finally:
        services.connection_semaphore.release()


# One connection for a request's authentication and its handler. Work that the handler does not
# commit is rolled back, and the connection is released before the response is sent.
RequestConnection = Annotated[AsyncConnection, Depends(open_connection, scope="function")]
