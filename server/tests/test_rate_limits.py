import math
import time
from itertools import count

import pytest

from tests.builders import build_email
from tests.device import PASSWORD, get_error, post_credentials
from tests.processes import run_api

address_counter = count(1)


@pytest.fixture(scope="module")
def limited_api_client(environment):
    limits = {
        "ADDRESS_RATE_LIMIT": "5/hour",
        "LOGIN_RATE_LIMIT": "2/hour",
        "RESET_RATE_LIMIT": "9/minute;2/hour",
    }
    with run_api(environment | limits) as (api_client, _):
        yield api_client


def assign_new_address(api_client):
    """Uvicorn trusts the `X-Forwarded-For` header of a proxy on loopback."""
    api_client.headers["X-Forwarded-For"] = f"192.0.2.{next(address_counter)}"


@pytest.fixture
def limited_client(limited_api_client):
    assign_new_address(limited_api_client)
    return limited_api_client


def exhaust_address_limit(api_client):
    for _ in range(5):
        post_credentials(api_client, "/auth/register", build_email()).raise_for_status()


def exhaust_login_limit(api_client, email):
    for _ in range(2):
        post_credentials(api_client, "/auth/login", email, "incorrect")


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/auth/register", {"password": PASSWORD}),
        ("/auth/login", {"password": PASSWORD}),
        ("/auth/reset", {}),
        ("/auth/reset/confirm", {"password": PASSWORD, "code": "000000"}),
    ],
)
def test_address_is_limited(limited_client, path, fields):
    exhaust_address_limit(limited_client)

    response = limited_client.post(path, json={"email": build_email(), **fields})

    assert get_error(response) == (429, "rate_limited")


def test_address_limit_does_not_apply_to_another_address(limited_client):
    exhaust_address_limit(limited_client)
    assign_new_address(limited_client)

    assert post_credentials(limited_client, "/auth/register", build_email()).status_code == 201


def test_login_is_limited_per_email_across_addresses(limited_client, device):
    exhaust_login_limit(limited_client, device.email)
    assign_new_address(limited_client)

    response = post_credentials(limited_client, "/auth/login", device.email)

    assert get_error(response) == (429, "rate_limited")


def test_limited_response_has_the_remaining_seconds(limited_client, device):
    start_time = time.monotonic()
    exhaust_login_limit(limited_client, device.email)

    response = post_credentials(limited_client, "/auth/login", device.email)

    elapsed_seconds = math.ceil(time.monotonic() - start_time)
    assert 3600 - elapsed_seconds <= int(response.headers["Retry-After"]) <= 3600


def test_reset_requests_are_limited_per_email(limited_client):
    body = {"email": build_email()}

    responses = [limited_client.post("/auth/reset", json=body) for _ in range(3)]

    assert [response.status_code for response in responses] == [202, 202, 429]


@pytest.mark.usefixtures("worker")
def test_reset_clears_the_login_limit(limited_client, device, mailbox):
    exhaust_login_limit(limited_client, device.email)
    limited_client.post("/auth/reset", json={"email": device.email})
    code = mailbox.wait_for_code(device.email)

    body = {"email": device.email, "code": code, "password": PASSWORD}
    limited_client.post("/auth/reset/confirm", json=body)

    assert post_credentials(limited_client, "/auth/login", device.email).status_code == 200
