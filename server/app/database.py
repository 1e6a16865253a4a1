from sqlalchemy import URL, MetaData, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.settings import DatabaseSettings

# Below the app's 10 s request timeout, so that the app receives the 503.
CONNECTION_TIMEOUT_SECONDS = 8

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "uq": "uq_%(table_name)s_%(column_0_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    }
)


def get_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        get_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        # Statement parameters hold personal data and must not reach the logs.
        hide_parameters=True,
    )
