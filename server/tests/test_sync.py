import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    RECORD_TYPES,
    build_record,
    build_record_of_each_type,
    build_trade,
    build_trades,
)


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_pull_returns_a_pushed_record_unchanged(device, record_type):
    record = build_record(record_type)

    device.store_records([record])

    assert device.pull_records() == [record]


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_later_tombstone_replaces_a_record(device, record_type):
    record = build_record(record_type)
    tombstone = record | {"updatedAt": LATER_TIMESTAMP, "deleted": True}
    device.store_records([record])

    device.store_records([tombstone])

    assert device.pull_records() == [tombstone]


def test_later_write_replaces_a_value_with_null(device):
    trade = build_trade(brokerId="xp")
    edited_trade = trade | {"updatedAt": LATER_TIMESTAMP, "brokerId": None}
    device.store_records([trade])

    device.store_records([edited_trade])

    assert device.pull_records() == [edited_trade]


def test_values_at_the_limits_are_stored_exactly(device):
    trade = build_trade(quantity=10**9, amount=10**11, unitPrice=0, ticker="ABCDEFGH1234")

    device.store_records([trade])

    assert device.pull_records() == [trade]


def test_text_with_sql_and_array_syntax_is_stored_exactly(device):
    instrument = build_record("instrument", tradingNames=["'); --", '{"a",b}\\', "NULL", "%s :x"])

    device.store_records([instrument])

    assert device.pull_records() == [instrument]


@pytest.mark.parametrize(
    "timestamp", ["2026-03-02T12:00:00Z", "2026-03-02T09:00:00-03:00", "2026-03-02T12:00:00.0009Z"]
)
def test_timestamp_is_returned_in_utc_with_milliseconds(device, timestamp):
    device.store_records([build_trade(updatedAt=timestamp)])

    assert device.pull_records()[0]["updatedAt"] == "2026-03-02T12:00:00.000Z"


def test_device_that_pushes_an_earlier_write_pulls_the_later_one(device, second_device):
    earlier_trade = build_trade(quantity=1)
    later_trade = earlier_trade | {"updatedAt": LATER_TIMESTAMP, "quantity": 2}
    device.store_records([later_trade])
    cursor = second_device.get_cursor()

    second_device.store_records([earlier_trade])

    assert second_device.pull_records(cursor) == [later_trade]


def test_device_that_pushes_a_tied_write_pulls_the_stored_one(device, second_device):
    stored_trade = build_trade(quantity=1)
    device.store_records([stored_trade])
    cursor = second_device.get_cursor()

    second_device.store_records([stored_trade | {"quantity": 2}])

    assert second_device.pull_records(cursor) == [stored_trade]


def test_replayed_push_succeeds_and_changes_nothing(device):
    records = build_record_of_each_type()
    device.store_records(records)
    page_before_replay = device.pull_page()

    response = device.push_records(records)

    assert response.status_code == 204
    assert device.pull_page() == page_before_replay


def test_duplicate_id_in_one_push_keeps_the_first_of_the_latest_versions(device):
    trade = build_trade()
    latest_trade = trade | {"updatedAt": LATER_TIMESTAMP, "quantity": 2}

    device.store_records([trade, latest_trade, latest_trade | {"quantity": 3}, trade])

    assert device.pull_records() == [latest_trade]


def test_records_of_different_types_can_share_an_id(device):
    trade = build_trade()
    note = build_record("note", id=trade["id"])

    device.store_records([trade, note])

    assert device.pull_records() == [trade, note]


def test_empty_push_succeeds(device):
    assert device.push_records([]).status_code == 204


def test_pull_of_a_new_account_is_empty(device):
    assert device.pull_page() == {
        "records": [],
        "nextSince": "1970-01-01T00:00:00.000Z",
        "hasMore": False,
        "dataGeneration": 1,
    }


def test_pull_without_changes_keeps_the_cursor(device):
    device.store_records([build_trade()])
    cursor = device.get_cursor()

    page = device.pull_page(cursor)

    assert (page["records"], page["nextSince"]) == ([], cursor)


def test_pull_includes_a_new_write_from_a_clock_that_is_behind(device):
    device.store_records(build_trades(500))
    cursor = device.get_cursor()
    trade = build_trade(updatedAt="2001-01-01T00:00:00.000Z")

    device.store_records([trade])

    assert device.pull_records(cursor) == [trade]


def test_pages_of_1000_contain_every_record_once(device):
    records = build_trades(995) + build_record_of_each_type()
    for start_index in (0, 400, 800):
        device.store_records(records[start_index : start_index + 400])

    first_page = device.pull_page()
    second_page = device.pull_page(first_page["nextSince"])

    assert (first_page["records"], first_page["hasMore"]) == (records[:1000], True)
    assert (second_page["records"], second_page["hasMore"]) == (records[1000:], False)
