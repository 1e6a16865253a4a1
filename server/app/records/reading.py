"""The pull and the export, written once for all record types."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import from_json
from sqlalchemy import (
    DateTime,
    Integer,
    Select,
    Table,
    Text,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.tables import users
from app.errors import AccountDeletedError
from app.records.schemas import SyncRecord
from app.records.tables import TABLE_BY_RECORD_TYPE
from app.schema import EPOCH, ApiModel, Timestamp

PAGE_SIZE = 1000

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)
row_limit = bindparam("row_limit", type_=Integer)


class RecordPage(ApiModel):
    records: list[SyncRecord]
    next_since: Timestamp
    has_more: bool
    data_generation: int


def build_table_query(record_type: str, table: Table) -> Select[str, datetime, str]:
    # Without the subquery, a plan that sorts converts all of the user's rows to JSON for each page.
    # `*` keeps the whole statement within the 4,096 bytes for which psycopg caches its parsing.
    rows = (
        select(literal_column("*"))
        .select_from(table)
        .where(table.c.user_id == bindparam("user_id"), table.c.synced_at > bindparam("since"))
        .order_by(table.c.synced_at)
        .limit(row_limit)
        .subquery(table.name)
    )
    return select(
        literal_column(f"'{record_type}'", Text).label("record_type"),
        column("synced_at", DateTime(timezone=True)),
        cast(func.to_json(rows.table_valued()), Text).label("row_json"),
    ).select_from(rows)


# One statement reads every table in one snapshot.
SELECT_CHANGES = (
    union_all(*(build_table_query(*item) for item in TABLE_BY_RECORD_TYPE.items()))
    .order_by("synced_at")
    .limit(row_limit)
)
SELECT_DATA_GENERATION = select(users.c.data_generation).where(users.c.id == bindparam("user_id"))


def parse_row(record_type: str, row_json: str) -> SyncRecord:
    row = from_json(row_json)
    del row["user_id"], row["synced_at"]
    row["record_type"] = record_type
    return record_adapter.validate_python(row)


async def read_page(connection: AsyncConnection, user_id: UUID, since: datetime) -> RecordPage:
    """Read the first `PAGE_SIZE` records whose `synced_at` is after `since`."""
    result = await connection.execute(
        SELECT_CHANGES, {"user_id": user_id, "since": since, "row_limit": PAGE_SIZE + 1}
    )
    rows = result.all()
    page_rows = rows[:PAGE_SIZE]
    # Read after the records, so that a page never has records of a later generation than its own.
    data_generation = await connection.scalar(SELECT_DATA_GENERATION, {"user_id": user_id})
    if data_generation is None:
        raise AccountDeletedError
    return RecordPage(
        records=[parse_row(row.record_type, row.row_json) for row in page_rows],
        next_since=page_rows[-1].synced_at if page_rows else since,
        has_more=len(rows) > PAGE_SIZE,
        data_generation=data_generation,
    )


async def read_live_records(connection: AsyncConnection, user_id: UUID) -> list[SyncRecord]:
    """Read every record but the tombstones, in one snapshot."""
    # The isolation level can change only between transactions.
    await connection.commit()
    await connection.execution_options(isolation_level="REPEATABLE READ")
    live_records: list[SyncRecord] = []
    since = EPOCH
    while True:
        page = await read_page(connection, user_id, since)
        live_records.extend(record for record in page.records if not record.deleted)
        if not page.has_more:
            return live_records
        since = page.next_since
