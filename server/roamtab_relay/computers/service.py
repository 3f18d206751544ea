from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.computers.models import StoredComputer
from roamtab_relay.computers.schemas import MAX_COMPUTERS_PER_ACCOUNT, ComputerIdentity
from roamtab_relay.errors import ApiError, ErrorCode


async def register_computer(
    database: AsyncSession, account_id: UUID, identity: ComputerIdentity
) -> UUID:
    """Returns the id of the installation's computer, which keeps a name that the user gave it.

    The caller has locked the account, and commits.
    """
    other_computer_count = await database.execute(
        select(func.count()).where(
            StoredComputer.account_id == account_id,
            StoredComputer.installation_id != identity.installation_id,
        )
    )
    if other_computer_count.scalar_one() >= MAX_COMPUTERS_PER_ACCOUNT:
        raise ApiError(ErrorCode.COMPUTER_LIMIT_REACHED)
    result = await database.execute(
        insert(StoredComputer)
        .values(account_id=account_id, **identity.model_dump(by_alias=False))
        .on_conflict_do_update(
            index_elements=[StoredComputer.account_id, StoredComputer.installation_id],
            set_={"os": identity.os, "agent_version": identity.agent_version},
        )
        .returning(StoredComputer.id)
    )
    return result.scalar_one()


async def rename_computer(
    database: AsyncSession, account_id: UUID, computer_id: UUID, name: str
) -> None:
    await database.execute(
        update(StoredComputer)
        .where(StoredComputer.account_id == account_id, StoredComputer.id == computer_id)
        .values(name=name)
    )
    await database.commit()


async def delete_computer(database: AsyncSession, account_id: UUID, computer_id: UUID) -> None:
    """Deletes its tabs and saved directories too, and commits."""
    deleted_id = await database.scalar(
        delete(StoredComputer)
        .where(StoredComputer.account_id == account_id, StoredComputer.id == computer_id)
        .returning(StoredComputer.id)
    )
    if deleted_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await database.commit()


async def lock_computer(database: AsyncSession, account_id: UUID, computer_id: UUID | None) -> None:
    """Keeps the computer from being removed until the commit, or raises `not_found`."""
    if computer_id is None:
        return
    statement = select(StoredComputer.id).where(
        StoredComputer.id == computer_id, StoredComputer.account_id == account_id
    )
    if await database.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, "This computer is no longer in your account.")
