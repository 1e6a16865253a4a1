from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from app.account.tables import sessions, users
from tests.builders import build_email
from tests.device import PASSWORD, get_error, post_credentials

PROTECTED_ENDPOINTS = [
    ("POST", "/sync/push?dataGeneration=1"),
    ("GET", "/sync/pull"),
    ("GET", "/export"),
    ("DELETE", "/account/data"),
    ("DELETE", "/account"),
    ("POST", "/auth/logout"),
]


def set_session_lifetime(database, device, lifetime):
    is_own_session = sessions.c.user_id == device.user_id
    database.execute(
        update(sessions).where(is_own_session).values(expires_at=func.now() + lifetime)
    )


def test_registration_returns_the_user_at_the_first_data_generation(client):
    email = build_email()

    response = post_credentials(client, "/auth/register", email)

    assert response.status_code == 201
    assert response.json()["user"]["email"] == email
    assert response.json()["dataGeneration"] == 1


def test_registration_refuses_an_existing_email_in_another_letter_case(client, device):
    response = post_credentials(client, "/auth/register", device.email.upper())

    assert get_error(response) == (409, "account_exists")


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
def test_password_has_8_to_128_characters(client, length, expected_status):
    response = post_credentials(client, "/auth/register", build_email(), "a" * length)

    assert response.status_code == expected_status


@pytest.mark.parametrize("email", ["", "investor", "a@b@example.com", "a@example.com\nBcc: b"])
def test_registration_refuses_a_malformed_email(client, email):
    response = post_credentials(client, "/auth/register", email)

    assert [error["field"] for error in response.json()["errors"]] == ["email"]


def test_validation_error_does_not_echo_the_password(client):
    response = post_credentials(client, "/auth/register", build_email(), "s3cr3t")

    assert response.json()["errors"] == [
        {"index": None, "field": "password", "reason": "string_too_short"}
    ]


def test_password_is_stored_as_an_argon2id_hash(database, device):
    password_hash = database.scalar(select(users.c.password_hash).filter_by(id=device.user_id))

    assert password_hash.startswith("$argon2id$")


def test_login_ignores_the_letter_case_and_padding_of_the_email(client, device):
    response = post_credentials(client, "/auth/login", f" {device.email.upper()} ")

    assert response.json()["user"] == device.grant["user"]


def test_login_accepts_the_decomposed_form_of_an_accented_password(client):
    email = build_email()
    post_credentials(client, "/auth/register", email, "caf\u00e9 com leite")

    response = post_credentials(client, "/auth/login", email, "cafe\u0301 com leite")

    assert response.status_code == 200


@pytest.mark.parametrize("password", [PASSWORD.upper(), "short", "nul\x00character"])
def test_login_refuses_an_incorrect_password(client, device, password):
    response = post_credentials(client, "/auth/login", device.email, password)

    assert get_error(response) == (401, "invalid_credentials")


def test_login_refuses_an_unknown_email_like_an_incorrect_password(client):
    response = post_credentials(client, "/auth/login", build_email())

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ENDPOINTS)
def test_endpoint_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ENDPOINTS)
def test_logout_revokes_the_token(device, method, path):
    device.send_request("POST", "/auth/logout")

    assert get_error(device.send_request(method, path)) == (401, "invalid_token")


def test_logout_keeps_the_other_sessions(device, second_device):
    device.send_request("POST", "/auth/logout")

    assert second_device.send_request("GET", "/sync/pull").status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(device, key, algorithm):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode(claims, key, algorithm)

    assert get_error(device.send_request("GET", "/sync/pull")) == (401, "invalid_token")


def test_expired_session_is_refused(database, device):
    set_session_lifetime(database, device, timedelta(seconds=-1))

    assert get_error(device.send_request("GET", "/sync/pull")) == (401, "invalid_token")


def test_request_extends_the_session_to_90_days(database, device):
    set_session_lifetime(database, device, timedelta(days=1))

    device.pull_page()

    lifetime_query = select(sessions.c.expires_at - func.now()).where(
        sessions.c.user_id == device.user_id
    )
    assert round(database.scalar(lifetime_query) / timedelta(days=1)) == 90
