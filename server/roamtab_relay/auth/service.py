"""Sign-up and login."""

from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.accounts.models import Account
from roamtab_relay.auth import apple, sessions
from roamtab_relay.auth.passwords import hash_password, verify_password
from roamtab_relay.auth.schemas import AppleLoginRequest, LoginRequest, SignupRequest, TokenResponse
from roamtab_relay.context import RelayContext
from roamtab_relay.errors import ApiError, ErrorCode


async def sign_up(
    database: AsyncSession, context: RelayContext, request: SignupRequest
) -> TokenResponse:
    password_hash = await hash_password(request.password)
    account_id = await database.scalar(
        insert(Account)
        .values(id=uuid4(), email=request.email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(Account.id)
    )
    if account_id is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN)
    return await sessions.open_phone_session(database, context, account_id, request.device_name)


async def log_in(
    database: AsyncSession, context: RelayContext, request: LoginRequest
) -> TokenResponse:
    has_email = Account.email == request.email
    password_hash = await database.scalar(select(Account.password_hash).where(has_email))
    # Returns the connection to the pool while the hash is computed.
    await database.rollback()
    if not await verify_password(password_hash, request.password):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)

    # A reset or deletion during the verification must not leave this session behind.
    account_id = await database.scalar(
        select(Account.id)
        .where(has_email, Account.password_hash == password_hash)
        .with_for_update(key_share=True)
    )
    if account_id is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    if request.computer:
        return await sessions.open_computer_session(database, context, account_id, request.computer)
    return await sessions.open_phone_session(database, context, account_id, request.device_name)


async def log_in_with_apple(
    database: AsyncSession, context: RelayContext, request: AppleLoginRequest
) -> TokenResponse:
    identity = await apple.verify_login(context, request)
    await database.execute(
        insert(Account)
        .values(id=uuid4(), email=identity.email, apple_subject=identity.subject)
        .on_conflict_do_nothing()
    )
    account = await database.scalar(
        select(Account)
        .where(Account.apple_subject == identity.subject)
        .with_for_update(key_share=True)
    )
    if account is None:
        # Never linked by e-mail alone: sign-up does not verify who owns an address.
        raise ApiError(
            ErrorCode.EMAIL_TAKEN,
            "An account with this e-mail address already exists. Sign in with its password.",
        )
    account.encrypted_apple_grant = identity.encrypted_grant
    return await sessions.open_phone_session(database, context, account.id, request.device_name)
