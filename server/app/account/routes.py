from datetime import UTC, datetime
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from app.account.tables import deleted_users, users
from app.auth.sessions import CurrentSession
from app.records.reading import read_live_records
from app.records.schemas import SyncRecord
from app.records.writing import delete_records
from app.schema import ApiModel, Timestamp
from app.services import RequestConnection
from app.sync.notifications import notify_change, notify_revocation

router = APIRouter(tags=["account"])


class Export(ApiModel):
    format_version: Literal[1]
    exported_at: Timestamp
    records: list[SyncRecord]


class DataDeletion(ApiModel):
    data_generation: int


@router.get("/export")
async def export_records(session: CurrentSession, connection: RequestConnection) -> Export:
    records = await read_live_records(connection, session.user_id)
    return Export(format_version=1, exported_at=datetime.now(UTC), records=records)


@router.delete("/account/data")
async def delete_account_data(
    session: CurrentSession, connection: RequestConnection
) -> DataDeletion:
    """Delete every record. A push with an earlier `dataGeneration` is refused from then on."""
    data_generation = await delete_records(connection, session.user_id)
    await notify_change(connection, session.user_id, session.id)
    await connection.commit()
    return DataDeletion(data_generation=data_generation)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(session: CurrentSession, connection: RequestConnection) -> None:
    """Delete the account with its records and sessions. Only its id is retained."""
    await connection.execute(delete(users).where(users.c.id == session.user_id))
    await connection.execute(
        insert(deleted_users).values(id=session.user_id).on_conflict_do_nothing()
    )
    await notify_revocation(connection, session.user_id)
    await connection.commit()
