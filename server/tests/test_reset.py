from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from app.account.tables import reset_codes, sessions
from app.jobs.queue import PURGE_EXPIRED_ROWS_TASK
from tests.builders import build_email
from tests.device import get_error, post_credentials
from tests.processes import run_module, wait_until

NEW_PASSWORD = "a new password"

pytestmark = pytest.mark.usefixtures("worker")


def request_code(device, mailbox):
    device.client.post("/auth/reset", json={"email": device.email}).raise_for_status()
    return mailbox.wait_for_code(device.email)


def confirm_reset(device, code):
    body = {"email": device.email, "code": code, "password": NEW_PASSWORD}
    return device.client.post("/auth/reset/confirm", json=body)


def advance_expiry(database, table, device, elapsed_time):
    database.execute(
        update(table)
        .filter_by(user_id=device.user_id)
        .values(expires_at=table.c.expires_at - elapsed_time)
    )


def count_rows(database, table, device):
    return database.scalar(select(func.count()).where(table.c.user_id == device.user_id))


@pytest.fixture
def code(device, mailbox):
    return request_code(device, mailbox)


def test_mailed_code_sets_the_new_password(client, device, code):
    confirm_reset(device, code)

    assert post_credentials(client, "/auth/login", device.email, NEW_PASSWORD).status_code == 200


def test_reset_invalidates_the_previous_password(client, device, code):
    confirm_reset(device, code)

    assert post_credentials(client, "/auth/login", device.email).status_code == 401


def test_reset_revokes_every_session(device, second_device, code):
    confirm_reset(device, code)

    assert device.send_request("GET", "/sync/pull").status_code == 401
    assert second_device.send_request("GET", "/sync/pull").status_code == 401


def test_code_works_once(device, code):
    confirm_reset(device, code).raise_for_status()

    assert get_error(confirm_reset(device, code)) == (400, "invalid_reset_code")


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 204), (15, 400)])
def test_code_expires_after_15_minutes(database, device, code, elapsed_minutes, expected_status):
    advance_expiry(database, reset_codes, device, timedelta(minutes=elapsed_minutes))

    assert confirm_reset(device, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
def test_code_allows_5_attempts(device, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(device, "incorrect")

    assert confirm_reset(device, code).status_code == expected_status


def test_new_code_has_its_own_attempts(device, mailbox, code):
    for _ in range(5):
        confirm_reset(device, "incorrect")

    assert confirm_reset(device, request_code(device, mailbox)).status_code == 204


def test_code_does_not_reset_another_account(other_user, code):
    assert get_error(confirm_reset(other_user, code)) == (400, "invalid_reset_code")


def test_code_is_stored_as_a_sha256_digest(database, device, code):
    code_hash = database.scalar(select(reset_codes.c.code_hash).filter_by(user_id=device.user_id))

    assert len(bytes.fromhex(code_hash)) == 32


def test_unknown_email_is_accepted_and_gets_no_mail(client, device, mailbox):
    unknown_email = build_email()

    response = client.post("/auth/reset", json={"email": unknown_email})
    # The worker runs one task at a time, in order.
    request_code(device, mailbox)

    assert response.status_code == 202
    assert mailbox.messages_by_recipient[unknown_email] == []


def test_mail_is_retried_after_an_smtp_failure(device, mailbox):
    mailbox.recipients_to_defer_once.add(device.email)

    code = request_code(device, mailbox)

    assert confirm_reset(device, code).status_code == 204


def test_purge_deletes_only_expired_rows(environment, database, device, other_user, mailbox):
    for user in (device, other_user):
        request_code(user, mailbox)
    for table in (reset_codes, sessions):
        advance_expiry(database, table, device, timedelta(days=91))

    arguments = ["celery", "--app", "app.jobs.worker", "call", PURGE_EXPIRED_ROWS_TASK]
    with run_module(arguments, environment):
        wait_until(lambda: count_rows(database, sessions, device) == 0)

    assert count_rows(database, reset_codes, device) == 0
    assert count_rows(database, reset_codes, other_user) == 1
    assert count_rows(database, sessions, other_user) == 1
