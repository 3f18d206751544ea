from fastapi import APIRouter, BackgroundTasks, Depends

from roamtab_relay.auth import device_codes, limits, password_reset, service, sessions
from roamtab_relay.auth.dependencies import CurrentPhone, CurrentSession
from roamtab_relay.auth.mail import send_mail
from roamtab_relay.auth.models import LoginSession
from roamtab_relay.auth.schemas import (
    AppleLoginRequest,
    DeviceCodeRequest,
    DeviceCodeResponse,
    DeviceTokenRequest,
    LoginRequest,
    PendingComputer,
    RefreshRequest,
    ResetConfirmRequest,
    ResetRequest,
    SignupRequest,
    TokenResponse,
    UserCodeRequest,
)
from roamtab_relay.dependencies import ClientAddress, Context, Database, limit_by_address
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.session_events import RevokeReason

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", dependencies=[limit_by_address(limits.SIGNUP_BY_ADDRESS)])
async def sign_up(body: SignupRequest, context: Context, database: Database) -> TokenResponse:
    return await service.sign_up(database, context, body)


@router.post("/login", dependencies=[limit_by_address(limits.LOGIN_BY_ADDRESS)])
async def log_in(
    body: LoginRequest, client_address: ClientAddress, context: Context, database: Database
) -> TokenResponse:
    """Opens a phone's session or, with `computer`, a computer's."""
    limiter = context.rate_limiter
    await limiter.enforce_limit(limits.LOGIN_BY_EMAIL_AND_ADDRESS, (body.email, client_address))
    await limiter.enforce_limit(limits.LOGIN_BY_EMAIL, body.email)
    return await service.log_in(database, context, body)


@router.post("/apple", dependencies=[limit_by_address(limits.LOGIN_BY_ADDRESS)])
async def log_in_with_apple(
    body: AppleLoginRequest, context: Context, database: Database
) -> TokenResponse:
    """Creates the account at the first sign-in. `nonce` is the value before hashing."""
    return await service.log_in_with_apple(database, context, body)


@router.post("/refresh", dependencies=[limit_by_address(limits.REFRESH_BY_ADDRESS)])
async def refresh_tokens(
    body: RefreshRequest, context: Context, database: Database
) -> TokenResponse:
    """Rotates the refresh token. A retry with the same `rotationId` returns the same successor."""
    return await sessions.refresh_session(database, context, body.refresh_token, body.rotation_id)


@router.post("/logout", status_code=204)
async def log_out(principal: CurrentSession, context: Context, database: Database) -> None:
    is_current = LoginSession.id == principal.session_id
    await sessions.end_sessions(
        database, context.session_events, RevokeReason.SIGNED_OUT, is_current
    )


@router.post("/reset", status_code=204, dependencies=[limit_by_address(limits.RESET_BY_ADDRESS)])
async def request_password_reset(
    body: ResetRequest, background_tasks: BackgroundTasks, context: Context, database: Database
) -> None:
    """Mails a 6-digit code. The response is the same whether or not the account exists."""
    if context.settings.smtp_host is None:
        raise ApiError(ErrorCode.RESET_NOT_CONFIGURED)
    await context.rate_limiter.enforce_limit(limits.RESET_MAIL_BY_EMAIL, body.email)
    if mail := await password_reset.issue_code(database, context.settings, body.email):
        background_tasks.add_task(send_mail, context.settings, mail)


@router.post("/reset/confirm", dependencies=[limit_by_address(limits.RESET_BY_ADDRESS)])
async def confirm_password_reset(
    body: ResetConfirmRequest, context: Context, database: Database
) -> TokenResponse:
    """Sets the password, and signs out every other phone and computer."""
    return await password_reset.reset_password(database, context, body)


@router.post("/device/code", dependencies=[limit_by_address(limits.DEVICE_CODE_BY_ADDRESS)])
async def create_device_code(
    body: DeviceCodeRequest, context: Context, database: Database
) -> DeviceCodeResponse:
    return await device_codes.issue_codes(database, context.settings, body.computer)


@router.post("/device/token", dependencies=[limit_by_address(limits.DEVICE_POLL_BY_ADDRESS)])
async def redeem_device_code(
    body: DeviceTokenRequest, context: Context, database: Database
) -> TokenResponse:
    """Refuses with `authorization_pending` or `slow_down` until a phone has approved the code."""
    return await device_codes.redeem_device_code(database, context, body.device_code)


async def limit_user_code_attempts(
    phone: CurrentPhone, client_address: ClientAddress, context: Context
) -> None:
    await context.rate_limiter.enforce_limit(limits.USER_CODE_BY_ACCOUNT, phone.account_id)
    await context.rate_limiter.enforce_limit(limits.USER_CODE_BY_ADDRESS, client_address)


@router.post("/device/lookup", dependencies=[Depends(limit_user_code_attempts)])
async def find_pending_computer(
    body: UserCodeRequest, phone: CurrentPhone, context: Context, database: Database
) -> PendingComputer:
    """Names the computer that shows `userCode`, for the user to check before approving it."""
    return await device_codes.find_pending_computer(
        database, context.settings, phone, body.user_code
    )


@router.post("/device/approve", status_code=204, dependencies=[Depends(limit_user_code_attempts)])
async def approve_computer(
    body: UserCodeRequest, phone: CurrentPhone, context: Context, database: Database
) -> None:
    await device_codes.approve_computer(database, context.settings, phone, body.user_code)
