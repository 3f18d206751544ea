"""Every refusal of the HTTP API: a stable code, a status, and a message for users."""

from enum import StrEnum, auto

from roamtab_relay.schemas import CamelModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    INVALID_CREDENTIALS = auto()
    REFRESH_SUPERSEDED = auto()
    EMAIL_TAKEN = auto()
    INVALID_RESET_CODE = auto()
    RESET_NOT_CONFIGURED = auto()
    INVALID_APPLE_TOKEN = auto()
    APPLE_NOT_CONFIGURED = auto()
    APPLE_UNAVAILABLE = auto()
    INVALID_USER_CODE = auto()
    AUTHORIZATION_PENDING = auto()
    SLOW_DOWN = auto()
    EXPIRED_TOKEN = auto()
    COMPUTER_LIMIT_REACHED = auto()
    SAVED_DIRECTORY_LIMIT_REACHED = auto()


# Clients refresh on 401 and sign out when the refresh gets 401 too, so an outage never has it.
STATUSES_AND_MESSAGES: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.INVALID_REQUEST: (422, "The request is not valid."),
    ErrorCode.UNAUTHORIZED: (401, "Your session has ended. Sign in again."),
    ErrorCode.FORBIDDEN: (403, "This is not allowed from here."),
    ErrorCode.NOT_FOUND: (404, "This no longer exists."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The server does not support this request."),
    ErrorCode.BODY_TOO_LARGE: (413, "The request is too large."),
    ErrorCode.RATE_LIMITED: (429, "Too many attempts. Wait a little and try again."),
    ErrorCode.INTERNAL_ERROR: (500, "Something went wrong on the server. Try again."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "The server is unavailable. Try again in a moment."),
    ErrorCode.INVALID_CREDENTIALS: (401, "Wrong e-mail address or password."),
    ErrorCode.REFRESH_SUPERSEDED: (409, "Your session could not be renewed. Try again."),
    ErrorCode.EMAIL_TAKEN: (409, "An account with this e-mail address already exists."),
    ErrorCode.INVALID_RESET_CODE: (400, "This code is wrong or has expired."),
    ErrorCode.RESET_NOT_CONFIGURED: (503, "Password reset is not set up on this server."),
    ErrorCode.INVALID_APPLE_TOKEN: (401, "Apple could not confirm your sign-in. Try again."),
    ErrorCode.APPLE_NOT_CONFIGURED: (503, "Sign in with Apple is not set up on this server."),
    ErrorCode.APPLE_UNAVAILABLE: (503, "Apple cannot be reached. Try again in a moment."),
    ErrorCode.INVALID_USER_CODE: (400, "This code is wrong or has expired."),
    ErrorCode.AUTHORIZATION_PENDING: (400, "The code has not been entered in the app yet."),
    ErrorCode.SLOW_DOWN: (400, "The code is being checked too often."),
    ErrorCode.EXPIRED_TOKEN: (400, "The code has expired. Sign in again for a new one."),
    ErrorCode.COMPUTER_LIMIT_REACHED: (409, "This account has too many computers. Remove one."),
    ErrorCode.SAVED_DIRECTORY_LIMIT_REACHED: (409, "You have too many folders. Delete one."),
}


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Raised anywhere below a route, to answer it with an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str | None = None, *, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.status_code, default_message = STATUSES_AND_MESSAGES[code]
        self.message = message or default_message
        self.headers = headers or {}
