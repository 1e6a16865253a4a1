import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.builders import (
    RECORD_TYPES,
    build_email,
    build_record,
    build_trade,
    build_trades,
)
from tests.device import PASSWORD, get_error, register_device

MAX_BODY_BYTES = 2 * 1024 * 1024
FIELDS_BY_AUTH_PATH = {
    "/auth/register": ["email", "password"],
    "/auth/login": ["email", "password"],
    "/auth/reset": ["email"],
    "/auth/reset/confirm": ["email", "code", "password"],
}
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'[{"recordType": "tr',
    "invalid UTF-8": b'["\xff\xfe"]',
    "NUL byte": b"[\x00]",
    "NaN": b"[NaN, Infinity]",
    "integer of 5000 digits": b"[" + b"9" * 5000 + b"]",
    "deep array": b"[" * 100_000 + b"]" * 100_000,
    "deep recordType": b'[{"recordType":' + b"[" * 900 + b"]" * 900 + b"}]",
    "surrogate recordType": b'[{"recordType": "\\ud800"}]',
    "surrogate key": b'{"\\ud800": 1}',
    "surrogate record key": json.dumps([build_trade(**{"\ud800": 1})]).encode(),
    "null": b"null",
}

json_text = st.text(st.characters() | st.sampled_from(["\x00", "\ud800", "\udfff"]), max_size=12)
json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | json_text
    | st.dates().map(str)
    | st.datetimes().map(lambda value: f"{value.isoformat()}+23:59"),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(json_text, children, max_size=3)
    ),
    max_leaves=4,
)


@pytest.fixture(scope="module")
def shared_device(client):
    return register_device(client)


def test_one_invalid_record_among_500_is_named(device):
    trades = build_trades(500)
    trades[317]["quantity"] = 0

    response = device.push_records(trades)

    assert get_error(response) == (422, "invalid_records")
    assert response.json()["errors"] == [
        {"index": 317, "field": "quantity", "reason": "greater_than_equal"}
    ]


def test_push_with_one_invalid_record_among_500_stores_nothing(device):
    trades = build_trades(500)
    trades[317]["quantity"] = 0

    response = device.push_records(trades)

    assert (response.status_code, device.pull_records()) == (422, [])


def test_each_invalid_record_is_named_once(shared_device):
    records = [build_trade(side="hold", fees=-1), build_trade(), None, {"recordType": "order"}]

    errors = shared_device.push_records(records).json()["errors"]

    assert [(error["index"], error["field"]) for error in errors] == [
        (0, "side"),
        (2, None),
        (3, "recordType"),
    ]


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("trade", "id", "00000000-0000-4000-8000-00000000000A"),
        ("trade", "quantity", 10**9 + 1),
        ("trade", "quantity", "100"),
        ("trade", "quantity", True),
        ("trade", "amount", 10**11 + 1),
        ("trade", "amount", 10**40),
        ("trade", "amount", 10.5),
        ("trade", "amount", float("nan")),
        ("trade", "ticker", "petr4"),
        ("trade", "ticker", "PETR4\n"),
        ("trade", "date", "2026-02-30"),
        ("trade", "date", "1899-12-31"),
        ("trade", "date", "2200-01-01"),
        ("taxMonth", "id", "1899-12"),
        ("trade", "date", "20260302"),
        ("trade", "updatedAt", "2026-03-02T12:00:00"),
        ("trade", "updatedAt", "0001-01-01T00:00:00+23:59"),
        ("trade", "updatedAt", "9999-12-31T23:59:59-23:59"),
        ("trade", "updatedAt", 1772452800),
        ("trade", "unknownField", 1),
        ("portfolio", "name", ""),
        ("portfolio", "name", "a" * 41),
        ("portfolio", "name", "a\x00"),
        ("portfolio", "name", "a\ud800"),
        ("taxMonth", "id", "2026-13"),
        ("taxpayer", "id", "other"),
        ("taxpayer", "cpf", "111.444.777-35"),
        ("corporateAction", "unitAmount", "1,5"),
    ],
)
def test_invalid_field_is_named(shared_device, record_type, field, value):
    response = shared_device.push_records([build_record(record_type, **{field: value})])

    assert [error["field"] for error in response.json()["errors"]] == [field]


def test_nullable_field_is_required(shared_device):
    trade = build_trade()
    del trade["noteId"]

    assert shared_device.push_records([trade]).json()["errors"] == [
        {"index": 0, "field": "noteId", "reason": "missing"}
    ]


def test_push_of_501_records_is_refused(shared_device):
    assert get_error(shared_device.push_records(build_trades(501))) == (422, "invalid_request")


@pytest.mark.parametrize("since", ["yesterday", "2026-02-30T00:00:00.000Z", "\x00"])
def test_malformed_cursor_is_refused(shared_device, since):
    response = shared_device.send_request("GET", "/sync/pull", params={"since": since})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_body_is_limited_to_2_mb(shared_device, excess_bytes, expected_status):
    body = b"[]".ljust(MAX_BODY_BYTES + excess_bytes)

    assert shared_device.push_body(body).status_code == expected_status


def test_chunked_body_is_limited_to_2_mb(shared_device):
    chunks = iter([b"[]", b" " * MAX_BODY_BYTES])

    assert shared_device.push_body(chunks).status_code == 413


@pytest.mark.parametrize("path", ["/sync/push?dataGeneration=1", *FIELDS_BY_AUTH_PATH])
@pytest.mark.parametrize("body_name", MALFORMED_BODIES)
def test_malformed_body_is_a_client_error(shared_device, path, body_name):
    response = shared_device.send_request("POST", path, content=MALFORMED_BODIES[body_name])

    assert response.status_code in {400, 422}


@settings(max_examples=250)
@given(data=st.data(), record_type=st.sampled_from(RECORD_TYPES), value=json_values)
def test_record_with_any_value_is_stored_or_refused(shared_device, data, record_type, value):
    record = build_record(record_type)
    record[data.draw(st.sampled_from(list(record)))] = value

    response = shared_device.push_records([record])

    assert response.status_code in {204, 422}
    assert shared_device.send_request("GET", "/sync/pull").status_code == 200


@given(data=st.data(), path=st.sampled_from(list(FIELDS_BY_AUTH_PATH)), value=json_values)
def test_auth_request_with_any_value_is_no_server_error(shared_device, data, path, value):
    valid_values = {"email": build_email(), "code": "000000", "password": PASSWORD}
    body = {field: valid_values[field] for field in FIELDS_BY_AUTH_PATH[path]}
    body[data.draw(st.sampled_from(list(body)))] = value

    response = shared_device.send_request("POST", path, content=json.dumps(body))

    assert response.status_code < 500
