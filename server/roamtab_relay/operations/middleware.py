"""Plain ASGI middleware, which adds no work to the frames of a WebSocket."""

import re
import time
from dataclasses import dataclass

import structlog
from fastapi.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roamtab_relay.error_handlers import create_error_response
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.operations.metrics import HTTP_REQUEST_SECONDS

logger = structlog.get_logger(__name__)

# The largest real body, the order of 1,000 saved directories, has 39 kB.
MAX_BODY_BYTES = 64 * 1024
PORT_SUFFIX = re.compile(r":\d+$")
POLLED_ROUTES = {"get_health", "get_readiness", "get_metrics"}


@dataclass
class RequestGuardMiddleware:
    """Refuses a request or a WebSocket handshake by its headers alone."""

    app: ASGIApp
    allowed_hosts: list[str]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        error = None if scope["type"] == "lifespan" else self._find_error(HTTPConnection(scope))
        handler = create_error_response(error) if error else self.app
        await handler(scope, receive, send)

    def _find_error(self, connection: HTTPConnection) -> ApiError | None:
        # Starlette's own limit counts streamed bodies, but refuses a declared length in plain text.
        if int(connection.headers.get("content-length", 0)) > MAX_BODY_BYTES:
            return ApiError(ErrorCode.BODY_TOO_LARGE)
        if not self.allowed_hosts:
            return None
        host = connection.headers.get("host", "").lower()
        if PORT_SUFFIX.sub("", host).strip("[]") not in self.allowed_hosts:
            return ApiError(ErrorCode.FORBIDDEN, "The server does not answer at this address.")
        # React Native sends the relay's own address as the Origin, and the agent sends none.
        origin = connection.headers.get("origin")
        if origin is not None and origin.partition("://")[2].lower() != host:
            return ApiError(ErrorCode.FORBIDDEN, "The server does not answer other websites.")
        return None


@dataclass
class RequestLogMiddleware:
    """Logs and times each HTTP request by its route's name: the URL may hold a token."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()

        async def send_and_record(message: Message) -> None:
            if message["type"] == "http.response.start":
                record_request(scope, message["status"], time.perf_counter() - start_time)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except Exception:
            record_request(scope, 500, time.perf_counter() - start_time)
            raise


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    route = scope["route"].name if "route" in scope else "unmatched"
    HTTP_REQUEST_SECONDS.labels(route, status).observe(duration_seconds)
    log = logger.debug if route in POLLED_ROUTES else logger.info
    log("request", route=route, status=status, duration_ms=round(duration_seconds * 1000, 1))
