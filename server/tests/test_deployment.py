import json
import subprocess
import sys

import pytest
from alembic import command
from pydantic import ValidationError

from app.main import api
from app.openapi import OPENAPI_PATH
from app.settings import ProductionSettings
from dev.database import create_alembic_config
from tests.builders import build_email
from tests.device import Device, get_error, post_credentials
from tests.processes import TIMEOUT_SECONDS, find_free_port, run_api, run_module

REQUIRED_SETTINGS = ["DATABASE_URL", "REDIS_URL", "JWT_SECRET", "SMTP_HOST", "SMTP_SENDER"]


@pytest.fixture(scope="module")
def client_without_redis(environment):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    with run_api(environment | {"REDIS_URL": redis_url}) as (api_client, _):
        yield api_client


def test_migrations_match_the_tables(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_openapi_file_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == api.openapi()


def test_api_refuses_to_start_without_its_settings(environment):
    incomplete_environment = {
        name: value for name, value in environment.items() if name not in REQUIRED_SETTINGS
    }
    arguments = ["uvicorn", "app.main:api", "--port", str(find_free_port())]

    with run_module(
        arguments, incomplete_environment, stderr=subprocess.PIPE, text=True
    ) as process:
        _, error_output = process.communicate(timeout=TIMEOUT_SECONDS)

    assert process.returncode != 0
    assert all(name.lower() in error_output for name in REQUIRED_SETTINGS)


@pytest.mark.parametrize(
    ("name", "value"), [("JWT_SECRET", "short"), ("LOGIN_RATE_LIMIT", "often")]
)
def test_invalid_setting_is_refused(environment, monkeypatch, name, value):
    for required_name in REQUIRED_SETTINGS:
        monkeypatch.setenv(required_name, environment[required_name])
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


def test_health_succeeds_with_postgresql(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_postgresql(environment):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/darfeito"

    with run_api(environment | {"DATABASE_URL": database_url}) as (client, _):
        assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_login_is_unavailable_without_redis(client_without_redis):
    response = post_credentials(client_without_redis, "/auth/login", build_email())

    assert get_error(response) == (503, "service_unavailable")


def test_sync_works_without_redis(client_without_redis, device):
    assert Device(client_without_redis, device.grant).push_records([]).status_code == 204
