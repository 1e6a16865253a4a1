"""Creates and migrates a local database."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, NullPool, create_engine, make_url, text

from app.database import CONNECTION_TIMEOUT_SECONDS, get_sqlalchemy_url

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_maintenance_engine(database_url: str) -> Engine:
    """Connect to the `postgres` database on the server of `database_url`."""
    return create_engine(
        get_sqlalchemy_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_sqlalchemy_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL has no database name")
    with create_maintenance_engine(database_url).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def reserve_database_url(postgres_url: str) -> Iterator[str]:
    """Yield the URL of a database that does not exist yet, and drop that database afterwards."""
    name = f"darfeito_test_{uuid4().hex}"
    try:
        yield make_url(postgres_url).set(database=name).render_as_string(hide_password=False)
    finally:
        with create_maintenance_engine(postgres_url).connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
