from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import pytest

from tests.builders import build_record, build_trade, build_trades
from tests.device import Device, get_error
from tests.processes import run_api, wait_until

COUNT_BLOCKED_CONNECTIONS = (
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as thread_pool:
        yield thread_pool


@contextmanager
def block_writes(database, table_name):
    """Suspend a request at its write to `table_name`, in the middle of its transaction."""
    with database.engine.connect().execution_options(isolation_level="READ COMMITTED") as locker:
        locker.exec_driver_sql(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE")
        yield


def wait_for_blocked_requests(database, expected_count):
    wait_until(
        lambda: database.exec_driver_sql(COUNT_BLOCKED_CONNECTIONS).scalar() == expected_count
    )


def test_pull_during_two_pushes_loses_neither(database, executor, device, second_device):
    note, trade = build_record("note"), build_trade()

    with block_writes(database, "notes"):
        first_push = executor.submit(device.store_records, [note])
        wait_for_blocked_requests(database, 1)
        second_push = executor.submit(second_device.store_records, [trade])
        wait_for_blocked_requests(database, 2)
        cursor = device.get_cursor()
    first_push.result()
    second_push.result()

    assert device.pull_records(cursor) == [note, trade]


def test_concurrent_pushes_of_the_same_records_store_them_once(executor, device):
    trades = build_trades(200)

    list(executor.map(device.store_records, [trades, trades[::-1]] * 3))

    assert sorted(record["id"] for record in device.pull_records()) == sorted(
        trade["id"] for trade in trades
    )


def test_push_during_a_data_deletion_is_refused(database, executor, device, second_device):
    with block_writes(database, "notes"):
        executor.submit(device.send_request, "DELETE", "/account/data")
        wait_for_blocked_requests(database, 1)
        push = executor.submit(second_device.push_records, [build_trade()])
        wait_for_blocked_requests(database, 2)

    assert get_error(push.result()) == (409, "stale_data_generation")


def test_push_during_an_account_deletion_is_refused(database, executor, device, second_device):
    with block_writes(database, "deleted_users"):
        executor.submit(device.send_request, "DELETE", "/account")
        wait_for_blocked_requests(database, 1)
        push = executor.submit(second_device.push_records, [build_trade()])
        wait_for_blocked_requests(database, 2)

    assert get_error(push.result()) == (401, "account_deleted")


def test_push_to_a_killed_server_is_rolled_back_and_can_be_resent(
    environment, database, executor, device
):
    records = [*build_trades(10), build_record("note")]

    with run_api(environment) as (client, process), block_writes(database, "notes"):
        push = executor.submit(Device(client, device.grant).push_records, records)
        wait_for_blocked_requests(database, 1)
        process.kill()
        assert isinstance(push.exception(), httpx.TransportError)
    records_after_kill = device.pull_records()
    device.store_records(records)

    assert records_after_kill == []
    assert device.pull_records() == records


def test_more_concurrent_pushes_than_pooled_connections_all_succeed(device):
    pushes = [[build_trade()] for _ in range(50)]

    with ThreadPoolExecutor(len(pushes)) as executor:
        list(executor.map(device.store_records, pushes))

    assert len(device.pull_records()) == 50
