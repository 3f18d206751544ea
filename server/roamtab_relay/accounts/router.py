from uuid import UUID

from fastapi import APIRouter

from roamtab_relay.accounts import service
from roamtab_relay.accounts.schemas import Account, PhoneSession
from roamtab_relay.auth.dependencies import CurrentPhone
from roamtab_relay.dependencies import Context, Database

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(phone: CurrentPhone, database: Database) -> Account:
    return Account.model_validate(await service.get_account(database, phone.account_id))


@router.delete("/account", status_code=204)
async def delete_account(phone: CurrentPhone, context: Context, database: Database) -> None:
    """Removes every row of the account, and signs out all of its phones and computers."""
    await service.delete_account(database, context, phone.account_id)


@router.get("/sessions")
async def list_phone_sessions(phone: CurrentPhone, database: Database) -> list[PhoneSession]:
    return await service.list_phone_sessions(database, phone)


@router.delete("/sessions/{session_id}", status_code=204)
async def end_phone_session(
    session_id: UUID, phone: CurrentPhone, context: Context, database: Database
) -> None:
    await service.end_phone_session(database, context, phone.account_id, session_id)
