"""Runs the app on uvicorn."""

import os
import socket
import sys
from tempfile import TemporaryDirectory

import structlog
import uvicorn
from fastapi import FastAPI
from prometheus_client.multiprocess import mark_process_dead
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from uvicorn.supervisors import Multiprocess

from roamtab_relay.app import create_app
from roamtab_relay.operations.logs import configure_logging
from roamtab_relay.operations.metrics import MULTIPROCESS_DIRECTORY_VARIABLE
from roamtab_relay.settings import Settings

logger = structlog.get_logger(__name__)

MAX_MESSAGE_BYTES = 4 * 1024 * 1024
# These find a phone that is gone; an agent has its own idle timeout. Pings are most of what an
# idle socket costs, so they are only frequent enough for a reverse proxy's 60 s timeout.
PING_INTERVAL_SECONDS = 30
PING_TIMEOUT_SECONDS = 10
# Longer than a reverse proxy keeps an idle connection, so that the proxy closes it first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than the timeouts of a socket, which close it with a code first.
UNACKNOWLEDGED_DATA_TIMEOUT_MS = 30_000


class WorkerSupervisor(Multiprocess):
    """uvicorn replaces a dead worker silently, and its sockets would stay in the gauges."""

    def keep_subprocess_alive(self) -> None:
        earlier_workers = set(self.processes)
        super().keep_subprocess_alive()
        for worker in earlier_workers.difference(self.processes):
            mark_process_dead(worker.pid)  # type: ignore[no-untyped-call]
            logger.error("worker_replaced", pid=worker.pid, exit_code=worker.exitcode)


class BufferReleasingProtocol(WebSocketsSansIOProtocol):
    """Breaks the frame parser's reference cycles when its socket closes.

    They hold up to `MAX_MESSAGE_BYTES` in a single block, which `HeapMonitor` would not notice.
    """

    def connection_lost(self, exc: Exception | None) -> None:
        super().connection_lost(exc)
        self.conn.parser.close()
        self.conn.parser_exc = None


def create_worker_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    logger.info("worker_started", pid=os.getpid())
    return create_app(settings)


def create_server_config(
    app: FastAPI | str, settings: Settings, worker_count: int = 1
) -> uvicorn.Config:
    """`app` is the application, or the import path of its factory."""
    return uvicorn.Config(
        app,
        factory=isinstance(app, str),
        workers=worker_count,
        lifespan="on",
        loop="uvloop",
        http="httptools",
        ws=BufferReleasingProtocol,
        # Frames are compressed end to end already, and inflation would bypass ws_max_size.
        ws_per_message_deflate=False,
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_ping_interval=PING_INTERVAL_SECONDS,
        ws_ping_timeout=PING_TIMEOUT_SECONDS,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=30,
        server_header=False,
        access_log=False,
        log_config=None,
    )


def open_listener(host: str, port: int) -> socket.socket:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    listener = socket.create_server((host, port), family=family)
    # Accepted sockets inherit this, so a keystroke's echo never waits for an acknowledgement.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    if sys.platform == "linux":
        # uvicorn closes a connection only once its buffer is sent, so a peer that never reads
        # again would keep the buffer and the descriptor forever.
        listener.setsockopt(
            socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, UNACKNOWLEDGED_DATA_TIMEOUT_MS
        )
    return listener


def run_server(settings: Settings, listener: socket.socket, worker_count: int) -> None:
    """Returns after SIGINT or SIGTERM, once requests have finished and sockets are closed."""
    config = create_server_config(f"{__name__}:create_worker_app", settings, worker_count)
    if worker_count == 1:
        uvicorn.Server(config).run([listener])
        return
    with TemporaryDirectory(prefix="roamtab-metrics-") as metrics_directory:
        os.environ[MULTIPROCESS_DIRECTORY_VARIABLE] = metrics_directory
        WorkerSupervisor(config, sockets=[listener]).run()
