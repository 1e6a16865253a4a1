"""No request of `other_user` reads or changes the records of `device`."""

import pytest

from tests.builders import LATER_TIMESTAMP, build_record_of_each_type, build_trade
from tests.device import get_error


@pytest.fixture
def records(device):
    stored_records = build_record_of_each_type()
    device.store_records(stored_records)
    return stored_records


@pytest.mark.usefixtures("records")
@pytest.mark.parametrize("path", ["/sync/pull", "/export"])
def test_read_returns_no_record_of_another_user(other_user, path):
    assert other_user.send_request("GET", path).json()["records"] == []


def test_push_with_the_same_ids_overwrites_no_record_of_another_user(device, other_user, records):
    tombstones = [record | {"updatedAt": LATER_TIMESTAMP, "deleted": True} for record in records]

    other_user.store_records(tombstones)

    assert device.pull_records() == records
    assert other_user.pull_records() == tombstones


def test_earlier_write_does_not_lose_to_the_record_of_another_user(other_user, records):
    earlier_records = [record | {"updatedAt": "2001-01-01T00:00:00.000Z"} for record in records]

    other_user.store_records(earlier_records)

    assert other_user.pull_records() == earlier_records


@pytest.mark.parametrize("field", ["userId", "user_id"])
def test_record_cannot_name_its_owner(device, other_user, field):
    response = other_user.push_records([build_trade(**{field: device.user_id})])

    assert get_error(response) == (422, "invalid_records")


@pytest.mark.parametrize(
    ("method", "path"),
    [("DELETE", "/account/data"), ("DELETE", "/account"), ("POST", "/auth/logout")],
)
def test_deletion_changes_nothing_for_another_user(device, other_user, records, method, path):
    other_user.store_records(records)
    page_before_deletion = device.pull_page()

    other_user.send_request(method, path).raise_for_status()

    assert device.pull_page() == page_before_deletion
