"""Notifications between API processes, over PostgreSQL's LISTEN and NOTIFY.

PostgreSQL delivers a notification when its transaction commits, so a device that pulls on it
finds the write.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from pydantic import BaseModel
from sqlalchemy import URL, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import CONNECTION_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "sync_events"
RECONNECT_DELAY_SECONDS = 1
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload", type_=Text)))


class Notification(BaseModel):
    user_id: UUID
    writer_session_id: UUID | None
    """The session that changed records, or None when sessions were revoked."""


async def notify_change(connection: AsyncConnection, user_id: UUID, session_id: UUID) -> None:
    notification = Notification(user_id=user_id, writer_session_id=session_id)
    await connection.execute(NOTIFY, {"payload": notification.model_dump_json()})


async def notify_revocation(connection: AsyncConnection, user_id: UUID) -> None:
    notification = Notification(user_id=user_id, writer_session_id=None)
    await connection.execute(NOTIFY, {"payload": notification.model_dump_json()})


@dataclass(eq=False)
class Subscription:
    """One WebSocket's notifications. Those that arrive before it reads are merged into one."""

    session_id: UUID
    _has_changes: bool = False
    _signal: asyncio.Event = field(default_factory=asyncio.Event)

    def signal(self, *, has_changes: bool) -> None:
        self._has_changes |= has_changes
        self._signal.set()

    async def wait_for_signal(self) -> bool:
        """Wait for a notification, and return whether records changed."""
        await self._signal.wait()
        self._signal.clear()
        has_changes, self._has_changes = self._has_changes, False
        return has_changes


class NotificationListener:
    """Dispatches one database connection's notifications to this process's subscriptions."""

    def __init__(self, database_url: URL) -> None:
        libpq_url = database_url.set(drivername="postgresql")
        self._connection_string = libpq_url.render_as_string(hide_password=False)
        self._subscriptions_by_user: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_user[user_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception:
                logger.exception("LISTEN %s failed; reconnecting", CHANNEL)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, connect_timeout=CONNECTION_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for subscriptions in self._subscriptions_by_user.values():
                for subscription in subscriptions:
                    subscription.signal(has_changes=True)
            async for message in connection.notifies():
                self._dispatch(Notification.model_validate_json(message.payload))

    def _dispatch(self, notification: Notification) -> None:
        for subscription in self._subscriptions_by_user.get(notification.user_id, ()):
            if subscription.session_id != notification.writer_session_id:
                subscription.signal(has_changes=notification.writer_session_id is not None)
