"""Signs a computer in by a short code that the user enters on a phone (RFC 8628)."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.auth import sessions, tokens
from roamtab_relay.auth.models import DeviceAuthorization, LoginSession
from roamtab_relay.auth.schemas import DeviceCodeResponse, PendingComputer, TokenResponse
from roamtab_relay.computers.schemas import ComputerIdentity
from roamtab_relay.context import RelayContext
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.settings import Settings

# Consonants only: no code spells a word, and no letter looks like a digit.
USER_CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"
USER_CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
POLL_INTERVAL_SECONDS = 2
# Less than the interval, because the network can shorten the gap between two polls.
MIN_POLL_GAP = timedelta(seconds=1)


async def issue_codes(
    database: AsyncSession, settings: Settings, identity: ComputerIdentity
) -> DeviceCodeResponse:
    device_code = tokens.generate_secret()
    user_code = "".join(secrets.choice(USER_CODE_ALPHABET) for _ in range(USER_CODE_LENGTH))
    database.add(
        DeviceAuthorization(
            device_code_hash=tokens.hash_secret(device_code),
            user_code_hash=hash_user_code(settings, user_code),
            computer_identity=identity.model_dump(mode="json"),
            expires_at=datetime.now(UTC) + CODE_LIFETIME,
        )
    )
    await database.commit()
    return DeviceCodeResponse(
        device_code=device_code,
        user_code=f"{user_code[:4]}-{user_code[4:]}",
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
        interval_seconds=POLL_INTERVAL_SECONDS,
    )


async def find_pending_computer(
    database: AsyncSession, settings: Settings, phone: sessions.Principal, user_code: str
) -> PendingComputer:
    authorization = await lock_by_user_code(database, settings, phone, user_code)
    return PendingComputer.model_validate(authorization.computer_identity)


async def approve_computer(
    database: AsyncSession, settings: Settings, phone: sessions.Principal, user_code: str
) -> None:
    await sessions.lock_session(database, phone.session_id)
    authorization = await lock_by_user_code(database, settings, phone, user_code)
    authorization.approving_session_id = phone.session_id
    await database.commit()


async def redeem_device_code(
    database: AsyncSession, context: RelayContext, device_code: str
) -> TokenResponse:
    now = datetime.now(UTC)
    has_code = DeviceAuthorization.device_code_hash == tokens.hash_secret(device_code)
    account_id = await database.scalar(
        select(LoginSession.account_id).join_from(DeviceAuthorization, LoginSession).where(has_code)
    )
    # The account is locked first, in the same order as a reset that withdraws the approval.
    if account_id is not None:
        await sessions.lock_account(database, account_id)
    authorization = await database.scalar(
        select(DeviceAuthorization)
        .where(has_code, DeviceAuthorization.expires_at > now)
        .with_for_update()
    )
    if authorization is None:
        raise ApiError(ErrorCode.EXPIRED_TOKEN)

    if account_id is None:
        last_polled_at = authorization.last_polled_at
        authorization.last_polled_at = now
        await database.commit()
        is_too_soon = last_polled_at is not None and now - last_polled_at < MIN_POLL_GAP
        raise ApiError(ErrorCode.SLOW_DOWN if is_too_soon else ErrorCode.AUTHORIZATION_PENDING)

    await database.delete(authorization)
    identity = ComputerIdentity.model_validate(authorization.computer_identity)
    return await sessions.open_computer_session(database, context, account_id, identity)


async def lock_by_user_code(
    database: AsyncSession, settings: Settings, phone: sessions.Principal, user_code: str
) -> DeviceAuthorization:
    """An approved code is found only by the phone that approved it, which may be retrying."""
    authorization = await database.scalar(
        select(DeviceAuthorization)
        .where(
            DeviceAuthorization.user_code_hash == hash_user_code(settings, user_code),
            DeviceAuthorization.expires_at > datetime.now(UTC),
        )
        .with_for_update()
    )
    if authorization is None or authorization.approving_session_id not in (None, phone.session_id):
        raise ApiError(ErrorCode.INVALID_USER_CODE)
    return authorization


def hash_user_code(settings: Settings, user_code: str) -> bytes:
    return tokens.compute_keyed_hash(settings, "user-code", user_code)
