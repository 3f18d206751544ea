from enum import IntEnum
from uuid import UUID

from roamtab_relay.realtime.messages.base import ErrorMessage, SocketErrorCode


class CloseCode(IntEnum):
    NORMAL = 1000
    INTERNAL_ERROR = 1011
    TRY_AGAIN_LATER = 1013
    INVALID_TOKEN = 4401
    REVOKED = 4403
    TIMEOUT = 4408
    REPLACED = 4409
    VERSION_MISMATCH = 4426
    RATE_LIMITED = 4429


class SocketError(Exception):
    """Refuses one message with an `error`. With `close_code`, it also ends the socket."""

    def __init__(
        self,
        code: SocketErrorCode,
        text: str,
        *,
        request_id: int | None = None,
        tab_id: UUID | None = None,
        stream_id: int | None = None,
        close_code: CloseCode | None = None,
    ) -> None:
        super().__init__(code)
        self.close_code = close_code
        self.message = ErrorMessage(
            code=code, message=text, request_id=request_id, tab_id=tab_id, stream_id=stream_id
        )
