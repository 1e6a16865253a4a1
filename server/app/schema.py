"""The base model and the timestamp format of every request and response body."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
TIMESTAMP_UPPER_BOUND = datetime(3000, 1, 1, tzinfo=UTC)
RFC_3339_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)")
MICROSECONDS_PER_MILLISECOND = 1000


class ApiModel(BaseModel):
    """A camelCase JSON object, with no type coercion and no unknown fields."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, strict=True, extra="forbid"
    )


def parse_timestamp(value: object) -> datetime:
    """Return `value` in UTC, truncated to the millisecond precision that clients compare."""
    if isinstance(value, str) and RFC_3339_PATTERN.fullmatch(value):
        value = datetime.fromisoformat(value)
    if not isinstance(value, datetime):
        raise ValueError("expected an RFC 3339 timestamp with a UTC offset")
    if not EPOCH <= value < TIMESTAMP_UPPER_BOUND:
        raise ValueError("expected a timestamp in the years 1970 to 2999")
    microsecond = value.microsecond - value.microsecond % MICROSECONDS_PER_MILLISECOND
    return value.replace(microsecond=microsecond).astimezone(UTC)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_timestamp),
    PlainSerializer(format_timestamp),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
