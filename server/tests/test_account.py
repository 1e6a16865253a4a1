import pytest
from sqlalchemy import func, select

from app.database import metadata
from tests.builders import build_record_of_each_type, build_trade, build_trades
from tests.device import get_error, log_in_device, post_credentials


def test_export_has_the_live_records_of_every_type(device):
    records = build_record_of_each_type()
    device.store_records([*records, build_trade(deleted=True)])

    export = device.send_request("GET", "/export").json()

    assert list(export) == ["formatVersion", "exportedAt", "records"]
    assert (export["formatVersion"], export["records"]) == (1, records)


def test_export_is_not_limited_to_one_page(device):
    for _ in range(3):
        device.store_records(build_trades(400))

    assert len(device.send_request("GET", "/export").json()["records"]) == 1200


@pytest.mark.parametrize("path", ["/export", "/sync/pull"])
def test_records_are_not_cacheable(device, path):
    assert device.send_request("GET", path).headers["Cache-Control"] == "no-store"


def test_data_deletion_returns_the_new_generation(device):
    assert device.send_request("DELETE", "/account/data").json() == {"dataGeneration": 2}


def test_pull_after_a_data_deletion_has_no_records_and_the_new_generation(device):
    device.store_records(build_record_of_each_type())

    device.send_request("DELETE", "/account/data")

    page = device.pull_page()
    assert (page["records"], page["dataGeneration"]) == ([], 2)


def test_offline_device_cannot_restore_deleted_data(device, second_device):
    device.send_request("DELETE", "/account/data")

    response = second_device.push_records([build_trade()])

    assert get_error(response) == (409, "stale_data_generation")
    assert device.pull_records() == []


def test_login_after_a_data_deletion_can_push(client, device):
    device.send_request("DELETE", "/account/data")

    response = log_in_device(client, device.email).push_records([build_trade()])

    assert response.status_code == 204


def test_account_deletion_leaves_no_row_of_the_user(database, device):
    device.store_records(build_record_of_each_type())

    device.send_request("DELETE", "/account")

    row_counts = [
        database.scalar(select(func.count()).where(table.c.user_id == device.user_id))
        for table in metadata.tables.values()
        if "user_id" in table.c
    ]
    assert set(row_counts) == {0}


def test_other_device_gets_account_deleted_after_an_account_deletion(device, second_device):
    device.send_request("DELETE", "/account")

    assert get_error(second_device.send_request("GET", "/sync/pull")) == (401, "account_deleted")


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/auth/login", 401), ("/auth/register", 201)]
)
def test_email_of_a_deleted_account_is_unknown(client, device, path, expected_status):
    device.send_request("DELETE", "/account")

    assert post_credentials(client, path, device.email).status_code == expected_status
