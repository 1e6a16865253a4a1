from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Query

from app.auth.sessions import CurrentSession
from app.records.reading import RecordPage, read_page
from app.records.schemas import SyncRecord
from app.records.writing import store_records
from app.schema import EPOCH, Timestamp
from app.services import RequestConnection
from app.sync.notifications import notify_change

MAX_PUSH_SIZE = 500

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", status_code=HTTPStatus.NO_CONTENT)
async def push_records(
    records: Annotated[list[SyncRecord], Body(max_length=MAX_PUSH_SIZE)],
    data_generation: Annotated[int, Query(alias="dataGeneration")],
    session: CurrentSession,
    connection: RequestConnection,
) -> None:
    """Apply the records in one transaction. The later `updatedAt` wins, and a replay succeeds."""
    await store_records(connection, session.user_id, data_generation, records)
    await notify_change(connection, session.user_id, session.id)
    await connection.commit()


@router.get("/pull")
async def pull_records(
    session: CurrentSession, connection: RequestConnection, since: Timestamp | None = None
) -> RecordPage:
    """Return the records stored after `since`, which is the `nextSince` of an earlier page."""
    page = await read_page(connection, session.user_id, since or EPOCH)
    # On a rollback, psycopg discards the connection's prepared statements and their plans.
    await connection.commit()
    return page
