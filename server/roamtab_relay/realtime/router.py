"""The life cycle of a socket: authenticate, read until it ends, unregister, and close."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Annotated

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect

from roamtab_relay.auth.tokens import AccessClaims
from roamtab_relay.dependencies import Context
from roamtab_relay.errors import ApiError
from roamtab_relay.failures import is_outage, log_failure
from roamtab_relay.rate_limits import RateLimiter
from roamtab_relay.realtime import limits, metrics
from roamtab_relay.realtime.authentication import authenticate_socket
from roamtab_relay.realtime.connection import Connection
from roamtab_relay.realtime.decoding import check_protocol_version
from roamtab_relay.realtime.dependencies import RealtimeHub
from roamtab_relay.realtime.errors import CloseCode, SocketError
from roamtab_relay.realtime.hub import Hub
from roamtab_relay.realtime.outbox import Outbox
from roamtab_relay.realtime.throttle import ByteThrottle

CLOSE_TIMEOUT_SECONDS = 1

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(
    websocket: WebSocket,
    context: Context,
    hub: RealtimeHub,
    token: str = "",
    is_refreshing: Annotated[bool, Query(alias="isRefreshing")] = False,
) -> None:
    # A phone sees a refused handshake only as code 1006, so every refusal follows an accept.
    await websocket.accept()
    outbox = Outbox()
    writer = asyncio.create_task(write_messages(websocket, outbox))
    try:
        with close_on_failure(outbox):
            claims = await authenticate_socket(
                websocket, context, token, is_refreshing=is_refreshing
            )
            await run_connection(websocket, outbox, context.rate_limiter, hub, claims)
    finally:
        outbox.close_socket(CloseCode.NORMAL)
        metrics.CLOSED_SOCKETS.labels(outbox.close_code.result().name.lower()).inc()
        # A client that has stopped reading blocks the close frame too.
        with suppress(TimeoutError):
            await asyncio.wait_for(writer, CLOSE_TIMEOUT_SECONDS)


async def run_connection(
    websocket: WebSocket, outbox: Outbox, rate_limiter: RateLimiter, hub: Hub, claims: AccessClaims
) -> None:
    async with hub.register_socket(claims, outbox) as (connection, throttle):
        gauge = metrics.OPEN_SOCKETS.labels(
            "agent" if connection.principal.computer_id else "phone"
        )
        reader = asyncio.create_task(read_messages(websocket, connection, rate_limiter, throttle))
        try:
            with gauge.track_inprogress():
                await asyncio.shield(outbox.close_code)
        finally:
            reader.cancel()


async def read_messages(
    websocket: WebSocket, connection: Connection, rate_limiter: RateLimiter, throttle: ByteThrottle
) -> None:
    outbox = connection.outbox
    principal = connection.principal
    limit = limits.AGENT_MESSAGE_BATCHES if principal.computer_id else limits.PHONE_MESSAGE_BATCHES
    message_count = 0
    with close_on_failure(outbox):
        while True:
            event = await websocket.receive()
            payload: str | bytes = event.get("bytes") or event.get("text") or ""
            byte_count = len(payload if isinstance(payload, bytes) else payload.encode())
            if delay_seconds := throttle.reserve_bytes(byte_count):
                await asyncio.sleep(delay_seconds)
            if event["type"] == "websocket.disconnect" or outbox.is_closed:
                break
            try:
                if isinstance(payload, bytes):
                    connection.handle_binary(payload)
                else:
                    if not connection.is_ready:
                        check_protocol_version(payload)
                    await connection.handle_text(payload)
            except SocketError as error:
                send_error(outbox, error)
            message_count += 1 + byte_count // limits.BYTES_PER_MESSAGE
            while message_count >= limits.MESSAGES_PER_BATCH:
                message_count -= limits.MESSAGES_PER_BATCH
                await limits.enforce_limit(rate_limiter, limit, principal.session_id)
                # Receiving a buffered message does not suspend, so this yields to other sockets.
                await asyncio.sleep(0)
        outbox.close_socket(CloseCode.NORMAL)


async def write_messages(websocket: WebSocket, outbox: Outbox) -> None:
    # uvicorn raises RuntimeError for a send after it has itself failed the connection.
    with suppress(WebSocketDisconnect, RuntimeError):
        await outbox.drain_into(websocket)
    outbox.close_socket(CloseCode.NORMAL)


def send_error(outbox: Outbox, error: SocketError) -> None:
    outbox.put_message(error.message)
    if error.close_code:
        outbox.close_socket(error.close_code)


@contextmanager
def close_on_failure(outbox: Outbox) -> Iterator[None]:
    """Only a refused token gives 4401: an outage must not make a client sign out."""
    try:
        yield
    except SocketError as error:
        send_error(outbox, error)
    except ApiError:
        outbox.close_socket(CloseCode.INVALID_TOKEN)
    except Exception as error:
        log_failure("socket", error)
        outbox.close_socket(
            CloseCode.TRY_AGAIN_LATER if is_outage(error) else CloseCode.INTERNAL_ERROR
        )
