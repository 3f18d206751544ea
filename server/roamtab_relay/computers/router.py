from uuid import UUID

from fastapi import APIRouter

from roamtab_relay.auth.dependencies import CurrentPhone
from roamtab_relay.auth.models import LoginSession
from roamtab_relay.auth.sessions import delete_sessions, lock_account
from roamtab_relay.computers import service
from roamtab_relay.computers.schemas import Computer, RenameComputerRequest, Tab, UpdateTabRequest
from roamtab_relay.computers.storage import save_tab_mute
from roamtab_relay.dependencies import Database
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.realtime.dependencies import RealtimeHub
from roamtab_relay.realtime.hub import Hub
from roamtab_relay.realtime.inventory import Inventory
from roamtab_relay.session_events import RevokeReason

router = APIRouter(tags=["computers"])


async def load_inventory(database: Database, hub: Hub, account_id: UUID) -> Inventory:
    """Returns the same live records that the account's sockets receive."""
    # The room takes a connection of its own, and two for each request could exhaust the pool.
    await database.close()
    async with hub.rooms.open_room(account_id, should_reload=True) as room:
        return room.inventory


@router.get("/computers")
async def list_computers(
    phone: CurrentPhone, database: Database, hub: RealtimeHub
) -> list[Computer]:
    inventory = await load_inventory(database, hub, phone.account_id)
    return inventory.list_computers()


@router.patch("/computers/{computer_id}")
async def rename_computer(
    computer_id: UUID,
    body: RenameComputerRequest,
    phone: CurrentPhone,
    database: Database,
    hub: RealtimeHub,
) -> Computer:
    await service.rename_computer(database, phone.account_id, computer_id, body.name)
    await hub.publish_computers(phone.account_id)
    inventory = await load_inventory(database, hub, phone.account_id)
    if computer_id not in inventory.computers:
        raise ApiError(ErrorCode.NOT_FOUND)
    return inventory.computers[computer_id].record


@router.delete("/computers/{computer_id}", status_code=204)
async def remove_computer(
    computer_id: UUID, phone: CurrentPhone, database: Database, hub: RealtimeHub
) -> None:
    await lock_account(database, phone.account_id)
    session_ids = await delete_sessions(
        database, phone.account_id, LoginSession.computer_id == computer_id
    )
    await service.delete_computer(database, phone.account_id, computer_id)
    await hub.revoke_sessions(phone.account_id, session_ids, RevokeReason.COMPUTER_REMOVED)
    await hub.publish_computers(phone.account_id)


@router.get("/tabs")
async def list_tabs(phone: CurrentPhone, database: Database, hub: RealtimeHub) -> list[Tab]:
    inventory = await load_inventory(database, hub, phone.account_id)
    computers = inventory.computers.values()
    return [tab for computer in computers for tab in inventory.list_tabs(computer)]


@router.patch("/tabs/{tab_id}", status_code=204)
async def update_tab(
    tab_id: UUID,
    body: UpdateTabRequest,
    phone: CurrentPhone,
    database: Database,
    hub: RealtimeHub,
) -> None:
    inventory = await load_inventory(database, hub, phone.account_id)
    tab = inventory.find_tab(tab_id)
    if tab is None or not await save_tab_mute(database, tab, is_muted=body.is_muted):
        raise ApiError(ErrorCode.NOT_FOUND)
    await hub.publish_computers(phone.account_id)
