"""Password reset by a 6-digit code."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.accounts.models import Account
from roamtab_relay.auth import mail, sessions
from roamtab_relay.auth.models import ResetCode
from roamtab_relay.auth.passwords import hash_password
from roamtab_relay.auth.schemas import ResetConfirmRequest, TokenResponse
from roamtab_relay.auth.tokens import compute_keyed_hash
from roamtab_relay.context import RelayContext
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.session_events import RevokeReason
from roamtab_relay.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_FAILURES_PER_CODE = 5
# Ten guesses a day give a 0.4% chance of a takeover in a year. The limit per code alone gives 16%.
MAX_FAILURES_PER_WINDOW = 10
FAILURE_WINDOW = timedelta(days=1)


async def issue_code(database: AsyncSession, settings: Settings, email: str) -> mail.Mail | None:
    """Replaces the account's code. Returns the mail to send, or None without an account."""
    account = await lock_account_by_email(database, email)
    if account is None:
        return None
    if account.password_hash is None:
        return mail.compose_apple_account_mail(email)
    recent_codes = await list_recent_codes(database, account)
    if has_too_many_failures(recent_codes):
        return mail.compose_reset_paused_mail(email)

    now = datetime.now(UTC)
    for earlier_code in recent_codes:
        earlier_code.expires_at = min(earlier_code.expires_at, now)
    code = f"{secrets.randbelow(10**6):06d}"
    database.add(
        ResetCode(
            account_id=account.id,
            code_hash=hash_code(settings, account, code),
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    await database.commit()
    return mail.compose_reset_mail(email, code, CODE_LIFETIME_MINUTES)


async def reset_password(
    database: AsyncSession, context: RelayContext, request: ResetConfirmRequest
) -> TokenResponse:
    """Sets the password, ends every session of the account, and opens a new one."""
    password_hash = await hash_password(request.password)
    account = await lock_account_by_email(database, request.email)
    if account is None:
        raise ApiError(ErrorCode.INVALID_RESET_CODE)
    await consume_code(database, context.settings, account, request.code)

    account.password_hash = password_hash
    ended_ids = await sessions.delete_sessions(database, account.id)
    response = await sessions.open_phone_session(database, context, account.id, request.device_name)
    await context.session_events.revoke_sessions(account.id, ended_ids, RevokeReason.PASSWORD_RESET)
    return response


async def consume_code(
    database: AsyncSession, settings: Settings, account: Account, code: str
) -> None:
    """Raises `invalid_reset_code` for every cause alike, after committing a wrong guess."""
    now = datetime.now(UTC)
    recent_codes = await list_recent_codes(database, account)
    current = next((row for row in recent_codes if row.expires_at > now), None)
    if (
        current is None
        or current.failure_count >= MAX_FAILURES_PER_CODE
        or has_too_many_failures(recent_codes)
    ):
        raise ApiError(ErrorCode.INVALID_RESET_CODE)
    if not hmac.compare_digest(current.code_hash, hash_code(settings, account, code)):
        current.failure_count += 1
        await database.commit()
        raise ApiError(ErrorCode.INVALID_RESET_CODE)
    await database.delete(current)


async def lock_account_by_email(database: AsyncSession, email: str) -> Account | None:
    """The lock makes concurrent guesses count one by one."""
    statement = select(Account).where(Account.email == email).with_for_update(key_share=True)
    return (await database.scalars(statement)).one_or_none()


async def list_recent_codes(database: AsyncSession, account: Account) -> Sequence[ResetCode]:
    statement = select(ResetCode).where(
        ResetCode.account_id == account.id,
        ResetCode.expires_at > datetime.now(UTC) - FAILURE_WINDOW,
    )
    return (await database.scalars(statement)).all()


def has_too_many_failures(recent_codes: Sequence[ResetCode]) -> bool:
    return sum(code.failure_count for code in recent_codes) >= MAX_FAILURES_PER_WINDOW


def hash_code(settings: Settings, account: Account, code: str) -> bytes:
    return compute_keyed_hash(settings, "reset-code", f"{account.id} {code}")
