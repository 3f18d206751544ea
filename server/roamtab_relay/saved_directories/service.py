"""Each change locks the account, so that the count limit and the order hold under concurrency."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.auth.sessions import lock_account
from roamtab_relay.computers.service import lock_computer
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.saved_directories.models import SavedDirectory
from roamtab_relay.saved_directories.schemas import MAX_SAVED_DIRECTORY_COUNT, SavedDirectoryRequest


async def list_saved_directories(
    database: AsyncSession, account_id: UUID
) -> Sequence[SavedDirectory]:
    statement = select(SavedDirectory).where(SavedDirectory.account_id == account_id)
    return (await database.scalars(statement.order_by(SavedDirectory.sort_order))).all()


async def create_saved_directory(
    database: AsyncSession, account_id: UUID, request: SavedDirectoryRequest
) -> SavedDirectory:
    await lock_account(database, account_id)
    await lock_computer(database, account_id, request.computer_id)
    totals = select(func.count(), func.coalesce(func.max(SavedDirectory.sort_order) + 1, 0))
    result = await database.execute(totals.where(SavedDirectory.account_id == account_id))
    row_count, next_sort_order = result.one()
    if row_count >= MAX_SAVED_DIRECTORY_COUNT:
        raise ApiError(ErrorCode.SAVED_DIRECTORY_LIMIT_REACHED)

    directory = SavedDirectory(
        account_id=account_id, sort_order=next_sort_order, **request.model_dump(by_alias=False)
    )
    database.add(directory)
    await database.commit()
    return directory


async def update_saved_directory(
    database: AsyncSession, account_id: UUID, directory_id: UUID, request: SavedDirectoryRequest
) -> SavedDirectory:
    await lock_account(database, account_id)
    await lock_computer(database, account_id, request.computer_id)
    [directory] = await lock_saved_directories(database, account_id, [directory_id])
    directory.computer_id = request.computer_id
    directory.label = request.label
    directory.path = request.path
    directory.command = request.command
    await database.commit()
    return directory


async def delete_saved_directory(
    database: AsyncSession, account_id: UUID, directory_id: UUID
) -> None:
    await lock_account(database, account_id)
    [directory] = await lock_saved_directories(database, account_id, [directory_id])
    await database.delete(directory)
    await database.commit()


async def reorder_saved_directories(
    database: AsyncSession, account_id: UUID, directory_ids: list[UUID]
) -> None:
    """The listed directories permute their sort orders, and all others keep theirs."""
    await lock_account(database, account_id)
    directories = await lock_saved_directories(database, account_id, directory_ids)
    sort_orders = sorted(directory.sort_order for directory in directories)
    for directory, sort_order in zip(directories, sort_orders, strict=True):
        directory.sort_order = sort_order
    await database.commit()


async def lock_saved_directories(
    database: AsyncSession, account_id: UUID, directory_ids: list[UUID]
) -> list[SavedDirectory]:
    """Returns them in the order of `directory_ids`, or raises `not_found`."""
    directories = await database.scalars(
        select(SavedDirectory)
        .where(SavedDirectory.account_id == account_id, SavedDirectory.id.in_(directory_ids))
        .with_for_update()
    )
    directories_by_id = {directory.id: directory for directory in directories}
    if len(directories_by_id) < len(directory_ids):
        raise ApiError(ErrorCode.NOT_FOUND, "This folder no longer exists.")
    return [directories_by_id[directory_id] for directory_id in directory_ids]
