"""Finds the valid access token of a new socket. Until then, the socket has no room and no data."""

import asyncio

from fastapi import WebSocket
from pydantic import ValidationError

from roamtab_relay.auth.tokens import AccessClaims, verify_access_token
from roamtab_relay.context import RelayContext
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.realtime import limits
from roamtab_relay.realtime.errors import CloseCode, SocketError
from roamtab_relay.realtime.messages.base import SocketErrorCode
from roamtab_relay.realtime.messages.common import AuthenticateMessage

AUTHENTICATE_TIMEOUT_SECONDS = 10


async def authenticate_socket(
    websocket: WebSocket, context: RelayContext, token: str, *, is_refreshing: bool
) -> AccessClaims:
    """Raises `unauthorized` without a valid token.

    With `is_refreshing`, `token` may have expired, and only names the session whose valid token
    must follow in the first message.
    """
    claims = verify_access_token(context.settings, token, is_expired_allowed=is_refreshing)
    if is_refreshing:
        await limits.enforce_limit(
            context.rate_limiter, limits.REFRESHING_SOCKETS, claims.session_id
        )
        if verify_access_token(context.settings, await receive_token(websocket)) != claims:
            raise ApiError(ErrorCode.UNAUTHORIZED)
    await limits.enforce_limit(context.rate_limiter, limits.SOCKETS, claims.session_id)
    return claims


async def receive_token(websocket: WebSocket) -> str:
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATE_TIMEOUT_SECONDS)
        return AuthenticateMessage.model_validate_json(event.get("text") or "").access_token
    except TimeoutError:
        text = f"Send authenticate within {AUTHENTICATE_TIMEOUT_SECONDS} s."
        raise SocketError(
            SocketErrorCode.INVALID_MESSAGE, text, close_code=CloseCode.TIMEOUT
        ) from None
    except ValidationError:
        raise ApiError(ErrorCode.UNAUTHORIZED) from None
