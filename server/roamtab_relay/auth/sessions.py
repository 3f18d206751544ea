"""Opens, checks, refreshes and ends sessions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from roamtab_relay.accounts.models import Account
from roamtab_relay.auth import tokens
from roamtab_relay.auth.models import LoginSession
from roamtab_relay.auth.schemas import TokenResponse
from roamtab_relay.computers.schemas import ComputerIdentity
from roamtab_relay.computers.service import register_computer
from roamtab_relay.context import RelayContext
from roamtab_relay.database import match_ids
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.session_events import RevokeReason, SessionEvents
from roamtab_relay.settings import Settings

SESSION_IDLE_LIFETIME = timedelta(days=180)
LAST_SEEN_RESOLUTION = timedelta(minutes=5)
MAX_SUPERSEDED_TOKEN_COUNT = 8
MAX_PHONE_SESSIONS_PER_ACCOUNT = 100

IS_SESSION_LIVE = LoginSession.last_seen_at > func.now() - SESSION_IDLE_LIFETIME

# The queries that open a socket are built once, because building one costs more than running it.
SELECT_PRINCIPAL = select(
    LoginSession.id, LoginSession.account_id, LoginSession.computer_id, LoginSession.device_name
).filter_by(id=bindparam("session_id"), account_id=bindparam("account_id"))


@dataclass(frozen=True, slots=True)
class Principal:
    """The holder of a valid access token. `computer_id` is None for a phone."""

    session_id: UUID
    account_id: UUID
    computer_id: UUID | None
    device_name: str | None


async def load_principal(database: AsyncConnection, claims: tokens.AccessClaims) -> Principal:
    """Raises `unauthorized` if the session has ended."""
    row = (await database.execute(SELECT_PRINCIPAL, vars(claims))).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return Principal(*row)


async def find_live_session_ids(database: AsyncSession, session_ids: Collection[UUID]) -> set[UUID]:
    """Returns those of `session_ids` that still exist, and commits that they were seen now."""
    is_listed = match_ids(LoginSession.id, session_ids)
    stale_ids = (
        select(LoginSession.id)
        .where(is_listed, LoginSession.last_seen_at < func.now() - LAST_SEEN_RESOLUTION)
        .with_for_update(skip_locked=True)
    )
    await database.execute(
        update(LoginSession).where(LoginSession.id.in_(stale_ids)).values(last_seen_at=func.now())
    )
    live_ids = set(await database.scalars(select(LoginSession.id).where(is_listed)))
    await database.commit()
    return live_ids


async def save_device_name(database: AsyncSession, session_id: UUID, device_name: str) -> None:
    await database.execute(
        update(LoginSession).where(LoginSession.id == session_id).values(device_name=device_name)
    )
    await database.commit()


async def lock_account(database: AsyncSession, account_id: UUID) -> Account:
    """Serializes changes to one account until the commit. Raises `unauthorized` if it is gone."""
    account = await database.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return account


async def lock_session(database: AsyncSession, session_id: UUID) -> None:
    """Keeps the session from ending until the commit. Raises `unauthorized` if it has ended."""
    statement = select(LoginSession.id).where(LoginSession.id == session_id)
    if await database.scalar(statement.with_for_update(key_share=True)) is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)


async def open_phone_session(
    database: AsyncSession, context: RelayContext, account_id: UUID, device_name: str | None
) -> TokenResponse:
    """Commits. The caller has locked the account.

    Past the limit, the least recently seen session ends: a refusal could lock the owner out.
    """
    excess_ids = (
        select(LoginSession.id)
        .where(match_phone_sessions(account_id))
        .order_by(LoginSession.last_seen_at.desc())
        .offset(MAX_PHONE_SESSIONS_PER_ACCOUNT - 1)
    )
    ended_ids = await delete_sessions(database, account_id, LoginSession.id.in_(excess_ids))
    session = LoginSession(account_id=account_id, device_name=device_name or None)
    response = await add_session(database, context.settings, session)
    await database.commit()
    if ended_ids:
        await context.session_events.revoke_sessions(account_id, ended_ids, RevokeReason.SIGNED_OUT)
    return response


async def open_computer_session(
    database: AsyncSession, context: RelayContext, account_id: UUID, identity: ComputerIdentity
) -> TokenResponse:
    """Replaces the computer's earlier session, and commits. The caller has locked the account."""
    computer_id = await register_computer(database, account_id, identity)
    replaced_ids = await delete_sessions(
        database, account_id, LoginSession.computer_id == computer_id
    )
    session = LoginSession(account_id=account_id, computer_id=computer_id)
    response = await add_session(database, context.settings, session)
    await database.commit()
    if replaced_ids:
        await context.session_events.revoke_sessions(
            account_id, replaced_ids, RevokeReason.SIGNED_OUT
        )
    await context.session_events.publish_computers(account_id)
    return response


async def refresh_session(
    database: AsyncSession, context: RelayContext, refresh_token: str, rotation_id: str | None
) -> TokenResponse:
    family_hash = tokens.hash_secret(tokens.get_refresh_family(refresh_token))
    session = await database.scalar(
        select(LoginSession)
        .where(LoginSession.refresh_family_hash == family_hash, IS_SESSION_LIVE)
        .with_for_update(key_share=True)
    )
    if session is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)

    successor = tokens.derive_successor(context.settings, refresh_token, rotation_id)
    successor_hash = tokens.hash_secret(successor)
    if session.refresh_token_hash == tokens.hash_secret(refresh_token):
        superseded_hashes = [session.refresh_token_hash, *session.superseded_token_hashes]
        session.superseded_token_hashes = superseded_hashes[:MAX_SUPERSEDED_TOKEN_COUNT]
    elif successor_hash in session.superseded_token_hashes:
        # A request that the client abandoned and retried has arrived late. It gains nothing.
        raise ApiError(ErrorCode.REFRESH_SUPERSEDED)
    elif successor_hash != session.refresh_token_hash:
        await end_sessions(
            database,
            context.session_events,
            RevokeReason.TOKEN_REUSED,
            LoginSession.id == session.id,
        )
        raise ApiError(ErrorCode.UNAUTHORIZED)

    session.refresh_token_hash = successor_hash
    session.last_seen_at = func.now()
    await database.commit()
    return create_token_response(context.settings, session, successor)


async def end_sessions(
    database: AsyncSession,
    events: SessionEvents,
    reason: RevokeReason,
    *conditions: ColumnElement[bool],
) -> int:
    """Deletes the matching sessions of one account, commits, and closes their sockets.

    Returns the number of ended sessions.
    """
    result = await database.execute(
        delete(LoginSession).where(*conditions).returning(LoginSession.account_id, LoginSession.id)
    )
    rows = result.all()
    await database.commit()
    if rows:
        await events.revoke_sessions(rows[0].account_id, [row.id for row in rows], reason)
    return len(rows)


async def delete_sessions(
    database: AsyncSession, account_id: UUID, *conditions: ColumnElement[bool]
) -> list[UUID]:
    """For a larger transaction, whose owner revokes the returned ids after the commit."""
    statement = delete(LoginSession).where(LoginSession.account_id == account_id, *conditions)
    return list(await database.scalars(statement.returning(LoginSession.id)))


def match_phone_sessions(account_id: UUID) -> ColumnElement[bool]:
    return (LoginSession.account_id == account_id) & LoginSession.computer_id.is_(None)


async def add_session(
    database: AsyncSession, settings: Settings, session: LoginSession
) -> TokenResponse:
    refresh_token = tokens.create_refresh_token()
    session.refresh_family_hash = tokens.hash_secret(tokens.get_refresh_family(refresh_token))
    session.refresh_token_hash = tokens.hash_secret(refresh_token)
    database.add(session)
    await database.flush()
    return create_token_response(settings, session, refresh_token)


def create_token_response(
    settings: Settings, session: LoginSession, refresh_token: str
) -> TokenResponse:
    return TokenResponse(
        access_token=tokens.create_access_token(settings, session.account_id, session.id),
        refresh_token=refresh_token,
        account_id=session.account_id,
    )
