"""Assembles the HTTP API from its routers."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import GZipMiddleware

from app import health
from app.account import routes as account_routes
from app.auth import routes as auth_routes
from app.cache_control import NoStoreMiddleware
from app.errors import ErrorBody, add_exception_handlers
from app.services import Services
from app.sync import events
from app.sync import routes as sync_routes
from app.sync.notifications import NotificationListener

MAX_BODY_BYTES = 2 * 1024 * 1024
# Compression runs on the event loop, and higher levels barely shrink a page of records.
GZIP_LEVEL = 3

ROUTERS = (
    auth_routes.router,
    sync_routes.router,
    events.router,
    account_routes.router,
    health.router,
)


def create_api(create_services: Callable[[], Services]) -> FastAPI:
    """`create_services` is called when the server starts, and not to describe the API."""

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        services = create_services()
        listener = NotificationListener(services.engine.url)
        async with listener.run_in_background():
            yield {"services": services, "listener": listener}
        await services.engine.dispose()

    api = FastAPI(
        title="Darfeito API",
        version="1.0.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    api.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    api.add_middleware(NoStoreMiddleware)
    add_exception_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
