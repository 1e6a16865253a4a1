import json

import pytest
from websockets import ConnectionClosed

from tests.builders import build_trade
from tests.device import PASSWORD, Device, open_websocket, receive_event
from tests.processes import run_api

NO_EVENT_TIMEOUT_SECONDS = 0.5
TERMINATE_LISTENERS = (
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
)


def receive_close(websocket):
    with pytest.raises(ConnectionClosed):
        receive_event(websocket)
    return websocket.close_code, websocket.close_reason


def assert_no_event(websocket):
    with pytest.raises(TimeoutError):
        websocket.recv(NO_EVENT_TIMEOUT_SECONDS)


def test_push_notifies_another_device(device, second_device):
    with second_device.subscribe_to_events() as websocket:
        device.store_records([build_trade()])

        assert receive_event(websocket) == {"type": "changed"}


def test_push_notifies_a_device_on_another_process(environment, device, second_device):
    with run_api(environment) as (client, _), second_device.subscribe_to_events() as websocket:
        Device(client, device.grant).store_records([build_trade()])

        assert receive_event(websocket) == {"type": "changed"}


def test_data_deletion_notifies_another_device(device, second_device):
    with second_device.subscribe_to_events() as websocket:
        device.send_request("DELETE", "/account/data")

        assert receive_event(websocket) == {"type": "changed"}


def test_push_does_not_notify_its_own_device(device):
    with device.subscribe_to_events() as websocket:
        device.store_records([build_trade()])

        assert_no_event(websocket)


def test_push_of_the_same_id_does_not_notify_another_user(device, other_user):
    trade = build_trade()
    other_user.store_records([trade])

    with other_user.subscribe_to_events() as websocket:
        device.store_records([trade])

        assert_no_event(websocket)


def test_logout_closes_the_socket(device):
    with device.subscribe_to_events() as websocket:
        device.send_request("POST", "/auth/logout")

        assert receive_close(websocket) == (4401, "invalid_token")


def test_logout_keeps_the_socket_of_another_device_open(device, second_device):
    with second_device.subscribe_to_events() as websocket:
        device.send_request("POST", "/auth/logout")

        assert_no_event(websocket)


@pytest.mark.usefixtures("worker")
def test_reset_closes_the_socket(client, device, mailbox):
    client.post("/auth/reset", json={"email": device.email})
    code = mailbox.wait_for_code(device.email)

    with device.subscribe_to_events() as websocket:
        body = {"email": device.email, "code": code, "password": PASSWORD}
        client.post("/auth/reset/confirm", json=body)

        assert receive_close(websocket) == (4401, "invalid_token")


def test_account_deletion_closes_the_socket(device, second_device):
    with second_device.subscribe_to_events() as websocket:
        device.send_request("DELETE", "/account")

        assert receive_close(websocket) == (4401, "account_deleted")


def test_revoked_token_cannot_subscribe(client, device):
    device.send_request("POST", "/auth/logout")

    with open_websocket(client) as websocket:
        websocket.send(json.dumps({"token": device.token}))

        assert receive_close(websocket) == (4401, "invalid_token")


@pytest.mark.parametrize(
    "message",
    ["", "{}", "[", '{"token": "a.b.c"}', '{"token": "\\ud800"}', '{"token": "é"}', b"\xff"],
)
def test_malformed_first_message_closes_the_socket(client, message):
    with open_websocket(client) as websocket:
        websocket.send(message)

        assert receive_close(websocket) == (4401, "invalid_token")


def test_devices_are_notified_after_the_listener_reconnects(database, device):
    with device.subscribe_to_events() as websocket:
        database.exec_driver_sql(TERMINATE_LISTENERS)

        assert receive_event(websocket) == {"type": "changed"}
