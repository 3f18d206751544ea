"""Notifies once when a computer with a running program stays offline.

The decision is made in PostgreSQL, so it is made once among all processes, and also for a
computer whose process was killed.
"""

import time
from datetime import timedelta
from uuid import UUID

from roamtab_relay.computers.schemas import TabState
from roamtab_relay.computers.storage import claim_offline_computers
from roamtab_relay.database import SessionFactory
from roamtab_relay.realtime.notifier import Notifier
from roamtab_relay.realtime.registry import RoomRegistry
from roamtab_relay.tasks import BackgroundTasks

OFFLINE_DELAY_SECONDS = 120.0


class OfflineMonitor:
    def __init__(
        self,
        create_database_session: SessionFactory,
        rooms: RoomRegistry,
        notifier: Notifier,
        tasks: BackgroundTasks,
    ) -> None:
        self._create_database_session = create_database_session
        self._rooms = rooms
        self._notifier = notifier
        self._tasks = tasks
        self._available_since = time.monotonic()

    async def check_computers(self) -> None:
        # After an outage of the relay itself, agents first get the whole delay to reconnect.
        if time.monotonic() - self._available_since < OFFLINE_DELAY_SECONDS:
            return
        try:
            async with self._create_database_session() as database:
                delay = timedelta(seconds=OFFLINE_DELAY_SECONDS)
                claims = await claim_offline_computers(database, delay)
        except Exception:
            self._available_since = time.monotonic()
            raise
        for account_id, computer_id in claims:
            self._tasks.start_task(self._notify_if_offline(account_id, computer_id))

    async def _notify_if_offline(self, account_id: UUID, computer_id: UUID) -> None:
        async with self._rooms.open_room(account_id) as room:
            computer = room.inventory.computers.get(computer_id)
            if computer is None or computer.agent:
                return
            tabs = room.inventory.list_tabs(computer)
            running_tabs = [
                tab for tab in tabs if tab.state == TabState.RUNNING and not tab.is_muted
            ]
            if running_tabs:
                tab = max(running_tabs, key=lambda tab: tab.last_activity_at)
                await self._notifier.notify_offline(room.router, computer.record, tab)
