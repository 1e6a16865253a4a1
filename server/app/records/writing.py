"""The upsert and the deletion, written once for all record types."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    Interval,
    Table,
    Text,
    bindparam,
    case,
    cast,
    delete,
    func,
    literal_column,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.tables import users
from app.errors import AccountDeletedError, ApiError
from app.records.schemas import SyncRecord
from app.records.tables import TABLE_BY_RECORD_TYPE

SYNCED_AT_INCREMENT = timedelta(milliseconds=1)

# The update locks the user's row until commit, so a user's writes commit in `synced_at` order
# and a pull cannot skip one that is still in progress.
ALLOCATE_SYNCED_AT = (
    update(users)
    .where(users.c.id == bindparam("user_id"))
    .values(
        last_synced_at=func.greatest(
            users.c.last_synced_at, func.date_trunc("milliseconds", func.now())
        )
        + bindparam("interval", type_=Interval)
    )
    .returning(users.c.last_synced_at, users.c.data_generation)
)


def build_upsert(table: Table) -> Insert:
    """Build the statement that applies the JSON array in the parameter `rows` to `table`.

    The later `updated_at` wins, and the stored row wins a tie. A stored row that wins still takes
    the new `synced_at`, so the device that lost pulls it. An identical row changes nothing.
    """
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*table.columns.keys())
    statement = insert(table).from_select(table.columns.keys(), select(rows))
    pushed = statement.excluded
    content = [
        column for column in table.columns if not column.primary_key and column.name != "synced_at"
    ]
    is_later = pushed.updated_at > table.c.updated_at
    winning_content = {
        column.name: case((is_later, pushed[column.name]), else_=column) for column in content
    }
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={**winning_content, "synced_at": pushed.synced_at},
        where=tuple_(*content).is_distinct_from(
            tuple_(*(pushed[column.name] for column in content))
        ),
    )


UPSERT_BY_RECORD_TYPE = {
    record_type: build_upsert(table) for record_type, table in TABLE_BY_RECORD_TYPE.items()
}


def select_latest_versions(records: Iterable[SyncRecord]) -> list[SyncRecord]:
    """Keep one record per type and id: the latest `updated_at`, and the first on a tie."""
    latest_by_key: dict[tuple[str, str], SyncRecord] = {}
    for record in records:
        key = (record.record_type, record.id)
        if key not in latest_by_key or record.updated_at > latest_by_key[key].updated_at:
            latest_by_key[key] = record
    return list(latest_by_key.values())


async def store_records(
    connection: AsyncConnection, user_id: UUID, data_generation: int, records: Sequence[SyncRecord]
) -> None:
    latest_records = select_latest_versions(records)
    interval = len(latest_records) * SYNCED_AT_INCREMENT
    result = await connection.execute(
        ALLOCATE_SYNCED_AT, {"user_id": user_id, "interval": interval}
    )
    user = result.one_or_none()
    if user is None:
        raise AccountDeletedError
    if user.data_generation != data_generation:
        raise ApiError(
            "stale_data_generation",
            f"dataGeneration is {data_generation}, expected {user.data_generation}.",
        )

    rows_by_record_type: dict[str, list[dict[str, Any]]] = defaultdict(list)
    synced_at = user.last_synced_at - interval
    for record in latest_records:
        synced_at += SYNCED_AT_INCREMENT
        row = record.model_dump() | {"user_id": user_id, "synced_at": synced_at}
        rows_by_record_type[record.record_type].append(row)
    for record_type, rows in rows_by_record_type.items():
        await connection.execute(
            UPSERT_BY_RECORD_TYPE[record_type], {"rows": to_json(rows).decode()}
        )


async def delete_records(connection: AsyncConnection, user_id: UUID) -> int:
    """Delete every record of `user_id`, tombstones included, and return the new data generation."""
    data_generation: int | None = await connection.scalar(
        update(users)
        .where(users.c.id == user_id)
        .values(data_generation=users.c.data_generation + 1)
        .returning(users.c.data_generation)
    )
    if data_generation is None:
        raise AccountDeletedError
    for table in TABLE_BY_RECORD_TYPE.values():
        await connection.execute(delete(table).where(table.c.user_id == user_id))
    return data_generation
