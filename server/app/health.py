from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.schema import ApiModel
from app.services import InjectedServices

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(services: InjectedServices) -> Health:
    """Succeed when PostgreSQL answers a query."""
    async with services.engine.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
