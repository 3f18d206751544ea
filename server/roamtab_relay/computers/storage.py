"""What PostgreSQL keeps of live computers and tabs."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, all_, bindparam, exists, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from roamtab_relay.auth.models import LoginSession
from roamtab_relay.computers.models import StoredComputer, StoredTab
from roamtab_relay.computers.schemas import Computer, Tab, TabReport, TabState

# The only fields of a tab that are stored. The others can hold terminal text or secrets.
STORED_TAB_FIELDS = (
    "id",
    "program_name",
    "cwd",
    "state",
    "cols",
    "rows",
    "created_at",
    "last_activity_at",
    "waiting_since",
)
TAB_KEY = (StoredTab.computer_id, StoredTab.id)
MAX_OFFLINE_CLAIMS = 1000

KNOWN_COMPUTER_IDS = bindparam("known_computer_ids", type_=ARRAY(Uuid()))
IS_TAB_NEEDED = StoredTab.is_muted | (StoredTab.computer_id != all_(KNOWN_COMPUTER_IDS))
TAB_COLUMNS = [getattr(StoredTab, name).label(f"tab_{name}") for name in STORED_TAB_FIELDS]
SELECT_STORED_STATE = (
    select(StoredComputer, StoredTab.is_muted, *TAB_COLUMNS)
    .outerjoin(StoredTab, (StoredTab.computer_id == StoredComputer.id) & IS_TAB_NEEDED)
    .where(StoredComputer.account_id == bindparam("account_id"))
    .order_by(StoredTab.created_at)
)


@dataclass
class StoredState:
    computers: dict[UUID, Computer]
    tabs_by_computer_id: dict[UUID, list[TabReport]]
    muted_tab_ids: set[UUID]


def get_stored_fields(tab: TabReport) -> dict[str, Any]:
    return {name: getattr(tab, name) for name in STORED_TAB_FIELDS}


def create_offline_tab(stored_fields: dict[str, Any]) -> TabReport:
    title = stored_fields["program_name"]
    return TabReport(**stored_fields, title=title, launch_command=None, prompt=None)


def redact_tab(tab: TabReport) -> TabReport:
    """Returns the tab as it is shown while its computer is offline."""
    return create_offline_tab(get_stored_fields(tab))


def create_computer_record(computer: Row[*tuple[Any, ...]], *, online: bool) -> Computer:
    fields = {name: getattr(computer, name) for name in Computer.model_fields.keys() - {"online"}}
    return Computer(**fields, online=online)


async def load_stored_state(
    connection: AsyncConnection, account_id: UUID, known_computer_ids: Collection[UUID]
) -> StoredState:
    """The caller has the tabs of `known_computer_ids`, so only their muted ones are read."""
    parameters = {"account_id": account_id, "known_computer_ids": list(known_computer_ids)}
    rows = await connection.execute(SELECT_STORED_STATE, parameters)
    state = StoredState({}, defaultdict(list), set())
    for row in rows:
        if row.id not in state.computers:
            state.computers[row.id] = create_computer_record(row, online=False)
        if row.tab_id:
            fields = {name: getattr(row, f"tab_{name}") for name in STORED_TAB_FIELDS}
            state.tabs_by_computer_id[row.id].append(create_offline_tab(fields))
            if row.is_muted:
                state.muted_tab_ids.add(row.tab_id)
    return state


async def save_tab_mute(database: AsyncSession, tab: Tab, *, is_muted: bool) -> bool:
    """Returns False if the tab's computer was removed."""
    return await upsert_tab(database, tab, {"is_muted": is_muted})


async def claim_prompt_notification(database: AsyncSession, tab: Tab, prompt_id: UUID) -> bool:
    """Returns True once for `prompt_id` among all processes, and never for a muted tab."""
    is_due = ~StoredTab.is_muted & StoredTab.notified_prompt_id.is_distinct_from(prompt_id)
    return await upsert_tab(database, tab, {"notified_prompt_id": prompt_id}, is_due)


async def upsert_tab(
    database: AsyncSession,
    tab: Tab,
    changes: dict[str, Any],
    condition: ColumnElement[bool] | None = None,
) -> bool:
    """Inserts the row if its delayed write is still pending. Returns whether it wrote."""
    computer = select(StoredComputer.id).where(StoredComputer.id == tab.computer_id)
    if await database.scalar(computer.with_for_update(read=True, key_share=True)) is None:
        return False
    tab_id = await database.scalar(
        insert(StoredTab)
        .values(**get_stored_fields(tab), **changes, computer_id=tab.computer_id)
        .on_conflict_do_update(index_elements=TAB_KEY, set_=changes, where=condition)
        .returning(StoredTab.id)
    )
    await database.commit()
    return tab_id is not None


async def claim_offline_computers(
    database: AsyncSession, delay: timedelta
) -> list[tuple[UUID, UUID]]:
    """Returns the account and id of each signed-in computer with a running tab that has not been
    seen for `delay`. A computer is returned once per absence, among all processes.
    """
    due_ids = (
        select(StoredComputer.id)
        .where(
            StoredComputer.is_offline_notification_armed,
            StoredComputer.last_seen_at < func.now() - delay,
        )
        .limit(MAX_OFFLINE_CLAIMS)
        .with_for_update(key_share=True, skip_locked=True)
    )
    claimed = (
        update(StoredComputer)
        .where(StoredComputer.id.in_(due_ids))
        .values(is_offline_notification_armed=False)
        .returning(StoredComputer.account_id, StoredComputer.id)
        .cte()
    )
    rows = await database.execute(
        select(claimed.c.account_id, claimed.c.id).where(
            exists().where(LoginSession.computer_id == claimed.c.id),
            exists().where(
                StoredTab.computer_id == claimed.c.id, StoredTab.state == TabState.RUNNING
            ),
        )
    )
    claims = [(row.account_id, row.id) for row in rows]
    await database.commit()
    return claims
