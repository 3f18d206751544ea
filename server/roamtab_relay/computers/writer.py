"""Writes what agents report to PostgreSQL in batches, so that no message waits for a query."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Uuid, all_, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from roamtab_relay.computers.models import StoredComputer, StoredTab
from roamtab_relay.computers.schemas import Computer, TabReport
from roamtab_relay.computers.storage import (
    STORED_TAB_FIELDS,
    TAB_KEY,
    create_computer_record,
    get_stored_fields,
)
from roamtab_relay.database import match_ids
from roamtab_relay.failures import log_and_suppress

RECORD_CONNECTION = (
    update(StoredComputer)
    .where(StoredComputer.id == bindparam("computer_id"))
    .values(
        # Later than the previous connection even if the database's clock steps back.
        connected_at=func.greatest(
            func.now(), StoredComputer.connected_at + timedelta(microseconds=1)
        ),
        last_seen_at=func.now(),
    )
    .returning(StoredComputer)
)
DELETE_OTHER_TABS = delete(StoredTab).where(
    StoredTab.computer_id == bindparam("computer_id"),
    StoredTab.id != all_(bindparam("tab_ids", type_=ARRAY(Uuid()))),
)


@dataclass(slots=True)
class PendingWrite:
    connected_at: datetime
    tabs: dict[UUID, TabReport | None] = field(default_factory=dict)
    """None stands for a closed tab."""


class ComputerWriter:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._connection_times: dict[UUID, datetime] = {}
        self._pending_writes: dict[UUID, PendingWrite] = {}
        self._flush_lock = asyncio.Lock()

    async def record_connection(
        self, computer_id: UUID, agent_version: str, home_directory: str, tab_ids: list[UUID]
    ) -> tuple[Computer, datetime] | None:
        """Returns the computer and the time of this connection, or None if it was removed."""
        key = {"computer_id": computer_id}
        values = {"agent_version": agent_version, "home_directory": home_directory}
        async with self._engine.begin() as connection:
            computer = (await connection.execute(RECORD_CONNECTION, key | values)).one_or_none()
            if computer is None:
                return None
            await connection.execute(DELETE_OTHER_TABS, key | {"tab_ids": tab_ids})
        return create_computer_record(computer, online=True), computer.connected_at

    def track_computer(
        self, computer_id: UUID, connected_at: datetime, tabs: Iterable[TabReport]
    ) -> None:
        self._connection_times[computer_id] = connected_at
        self._pending_writes[computer_id] = PendingWrite(
            connected_at, {tab.id: tab for tab in tabs}
        )

    async def release_computer(self, computer_id: UUID, connected_at: datetime) -> None:
        """Writes the computer's last state at once. After a failure, the next flush retries."""
        if self._connection_times.get(computer_id) == connected_at:
            self._get_pending_write(computer_id)
            del self._connection_times[computer_id]
            with log_and_suppress("release_computer"):
                await self.flush_writes()

    def save_tab(self, computer_id: UUID, tab: TabReport, previous_tab: TabReport | None) -> None:
        if previous_tab is None or get_stored_fields(tab) != get_stored_fields(previous_tab):
            self._get_pending_write(computer_id).tabs[tab.id] = tab

    def delete_tab(self, computer_id: UUID, tab_id: UUID) -> None:
        self._get_pending_write(computer_id).tabs[tab_id] = None

    async def write_last_seen(self) -> None:
        for computer_id in self._connection_times:
            self._get_pending_write(computer_id)
        await self.flush_writes()

    async def flush_writes(self) -> None:
        async with self._flush_lock:
            writes, self._pending_writes = self._pending_writes, {}
            if not writes:
                return
            try:
                async with self._engine.begin() as connection:
                    await apply_writes(connection, writes)
            except BaseException:
                self._restore_writes(writes)
                raise

    def _get_pending_write(self, computer_id: UUID) -> PendingWrite:
        write = PendingWrite(self._connection_times[computer_id])
        return self._pending_writes.setdefault(computer_id, write)

    def _restore_writes(self, failed_writes: dict[UUID, PendingWrite]) -> None:
        for computer_id, failed_write in failed_writes.items():
            write = self._pending_writes.setdefault(computer_id, failed_write)
            if write.connected_at == failed_write.connected_at:
                write.tabs = failed_write.tabs | write.tabs


async def apply_writes(connection: AsyncConnection, writes: dict[UUID, PendingWrite]) -> None:
    """Skips computers that were removed, or that have connected again since."""
    rows = await connection.execute(
        select(StoredComputer.id, StoredComputer.connected_at)
        .where(match_ids(StoredComputer.id, writes))
        .order_by(StoredComputer.id)
        .with_for_update(key_share=True)
    )
    computer_ids = [row.id for row in rows if row.connected_at == writes[row.id].connected_at]
    await connection.execute(
        update(StoredComputer)
        .where(match_ids(StoredComputer.id, computer_ids))
        .values(last_seen_at=func.now(), is_offline_notification_armed=True)
    )
    saved_rows, deleted_keys = [], []
    for computer_id in computer_ids:
        for tab_id, tab in writes[computer_id].tabs.items():
            if tab:
                saved_rows.append(get_stored_fields(tab) | {"computer_id": computer_id})
            else:
                deleted_keys.append({"computer_id": computer_id, "id": tab_id})
    if saved_rows:
        statement = insert(StoredTab)
        changes = {name: statement.excluded[name] for name in STORED_TAB_FIELDS}
        await connection.execute(
            statement.on_conflict_do_update(index_elements=TAB_KEY, set_=changes), saved_rows
        )
    if deleted_keys:
        has_key = [column == bindparam(column.key) for column in TAB_KEY]
        await connection.execute(delete(StoredTab).where(*has_key), deleted_keys)
