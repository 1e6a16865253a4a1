"""The suite runs the production API and worker on PostgreSQL, Redis and a local SMTP server."""

import os
from uuid import uuid4

import pytest
from hypothesis import settings
from redis import Redis
from sqlalchemy import NullPool, create_engine

from app.database import get_sqlalchemy_url
from dev.database import create_database_if_missing, migrate_database, reserve_database_url
from tests.device import log_in_device, register_device
from tests.mailbox import run_smtp_server
from tests.processes import run_api, run_module

POSTGRES_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/0")
HIGH_RATE_LIMIT = "100000/minute"

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


@pytest.fixture
def unused_database_url():
    with reserve_database_url(POSTGRES_URL) as url:
        yield url


@pytest.fixture(scope="session")
def database_url():
    with reserve_database_url(POSTGRES_URL) as url:
        create_database_if_missing(url)
        migrate_database(url)
        yield url


@pytest.fixture
def database(database_url):
    """An autocommit connection to the API's database."""
    url = get_sqlalchemy_url(database_url)
    with create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect() as connection:
        yield connection


@pytest.fixture(scope="session")
def mailbox():
    with run_smtp_server() as smtp_mailbox:
        yield smtp_mailbox


@pytest.fixture(scope="session")
def environment(database_url, mailbox):
    key_prefix = f"darfeito-test-{uuid4().hex}:"
    yield os.environ | {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": key_prefix,
        "JWT_SECRET": uuid4().hex,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(mailbox.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Darfeito <darfeito@example.com>",
        "ADDRESS_RATE_LIMIT": HIGH_RATE_LIMIT,
        "LOGIN_RATE_LIMIT": HIGH_RATE_LIMIT,
        "RESET_RATE_LIMIT": HIGH_RATE_LIMIT,
        # Stored timestamps must not depend on the time zone of the process or the connection.
        "TZ": "Asia/Tokyo",
        "PGTZ": "America/Sao_Paulo",
    }
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def client(environment):
    with run_api(environment) as (api_client, _):
        yield api_client


@pytest.fixture(scope="session")
def worker(environment):
    arguments = ["celery", "--quiet", "--app", "app.jobs.worker", "worker", "--concurrency", "1"]
    with run_module([*arguments, "--without-mingle", "--without-gossip"], environment):
        yield


@pytest.fixture
def device(client):
    return register_device(client)


@pytest.fixture
def second_device(client, device):
    """Another session of the user of `device`."""
    return log_in_device(client, device.email)


@pytest.fixture
def other_user(client):
    return register_device(client)
