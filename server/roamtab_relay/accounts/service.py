from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.accounts import schemas
from roamtab_relay.accounts.models import Account
from roamtab_relay.auth import apple, sessions
from roamtab_relay.auth.models import AppleRevocation, LoginSession
from roamtab_relay.context import RelayContext
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.session_events import RevokeReason

APPLE_REVOCATION_RETRY_PERIOD = timedelta(days=7)


async def get_account(database: AsyncSession, account_id: UUID) -> Account:
    account = await database.get(Account, account_id)
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return account


async def delete_account(database: AsyncSession, context: RelayContext, account_id: UUID) -> None:
    """Succeeds while Apple is unreachable too: the clean-up job then retries the revocation."""
    account = await sessions.lock_account(database, account_id)
    encrypted_grant = account.encrypted_apple_grant
    ended_ids = await sessions.delete_sessions(database, account_id)
    await database.delete(account)
    if encrypted_grant:
        expires_at = datetime.now(UTC) + APPLE_REVOCATION_RETRY_PERIOD
        database.add(AppleRevocation(encrypted_grant=encrypted_grant, expires_at=expires_at))
    await database.commit()

    await context.session_events.revoke_sessions(
        account_id, ended_ids, RevokeReason.ACCOUNT_DELETED
    )
    if encrypted_grant:
        await complete_apple_revocation(database, context, encrypted_grant)


async def complete_apple_revocation(
    database: AsyncSession, context: RelayContext, encrypted_grant: bytes
) -> None:
    if await apple.revoke_grant(context, encrypted_grant):
        await database.execute(
            delete(AppleRevocation).where(AppleRevocation.encrypted_grant == encrypted_grant)
        )
        await database.commit()


async def list_phone_sessions(
    database: AsyncSession, phone: sessions.Principal
) -> list[schemas.PhoneSession]:
    """Lists the current session first, then the others from the most recently seen."""
    is_current = (LoginSession.id == phone.session_id).label("is_current")
    rows = await database.execute(
        select(LoginSession.id, LoginSession.device_name, LoginSession.last_seen_at, is_current)
        .where(sessions.match_phone_sessions(phone.account_id))
        .order_by(is_current.desc(), LoginSession.last_seen_at.desc())
    )
    return [schemas.PhoneSession.model_validate(row) for row in rows]


async def end_phone_session(
    database: AsyncSession, context: RelayContext, account_id: UUID, session_id: UUID
) -> None:
    ended_count = await sessions.end_sessions(
        database,
        context.session_events,
        RevokeReason.SIGNED_OUT,
        sessions.match_phone_sessions(account_id),
        LoginSession.id == session_id,
    )
    if ended_count == 0:
        raise ApiError(ErrorCode.NOT_FOUND)
