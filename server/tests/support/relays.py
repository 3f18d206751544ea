"""Runs real relays on free ports: in the test's event loop, or as child processes."""

import asyncio
import json
import os
import secrets
import signal
import sys
from contextlib import asynccontextmanager, nullcontext, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx
import uvicorn
from fastapi import FastAPI

from roamtab_relay.app import create_app
from roamtab_relay.server import create_server_config, open_listener
from roamtab_relay.settings import Settings
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

JWT_SECRET = secrets.token_hex(32)
RATE_LIMIT_MULTIPLIER = 1_000_000
# `poetry -C server install` can write a relative shebang, which fails in another directory.
RELAY_COMMAND = (sys.executable, Path(sys.executable).with_name("roamtab-relay"))


class IsolatedSettings(Settings):
    """Ignores the developer's environment."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **_):
        return (init_settings,)


class EmbeddedServer(uvicorn.Server):
    port: int

    def capture_signals(self):
        """Leaves Ctrl+C to pytest."""
        return nullcontext()


@dataclass
class RelayAddress:
    port: int
    client: httpx.AsyncClient

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def ws_url(self):
        return f"ws://127.0.0.1:{self.port}/ws"


@dataclass
class Relay(RelayAddress):
    app: FastAPI
    settings: Settings
    tcp_connections: set


@dataclass
class RelayProcess(RelayAddress):
    process: asyncio.subprocess.Process
    log_path: Path

    def read_log(self):
        return self.log_path.read_text()


def create_http_client(port):
    base_url = f"http://127.0.0.1:{port}"
    return httpx.AsyncClient(
        base_url=base_url, timeout=TIMEOUT_SECONDS, verify=False, trust_env=False
    )


def create_environment(**variables):
    """Returns this process's environment with the relay's settings replaced."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    defaults = {"JWT_SECRET": JWT_SECRET, "RATE_LIMIT_MULTIPLIER": str(RATE_LIMIT_MULTIPLIER)}
    return inherited | defaults | variables


@asynccontextmanager
async def run_embedded_server(config):
    """Yields a uvicorn server that runs in this event loop."""
    server = EmbeddedServer(config)
    listener = open_listener("127.0.0.1", 0)
    server.port = listener.getsockname()[1]
    task = asyncio.create_task(server.serve([listener]))
    try:
        await wait_until(lambda: server.started or task.done())
        assert server.started, "the server's start-up failed"
        yield server
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def run_relay(**overrides):
    defaults = {"jwt_secret": JWT_SECRET, "rate_limit_multiplier": RATE_LIMIT_MULTIPLIER}
    settings = IsolatedSettings(**defaults | overrides)
    app = create_app(settings)
    async with (
        run_embedded_server(create_server_config(app, settings)) as server,
        create_http_client(server.port) as client,
    ):
        yield Relay(server.port, client, app, settings, server.server_state.connections)


@asynccontextmanager
async def run_relay_process(*arguments, command=RELAY_COMMAND, **variables):
    with NamedTemporaryFile(prefix="roamtab-relay-", suffix=".log") as log_file:
        log_path = Path(log_file.name)
        process = await asyncio.create_subprocess_exec(
            *(*command, "serve", "--port", "0", *arguments),
            env=create_environment(**variables),
            cwd=log_path.parent,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
        try:
            port = await wait_until(lambda: read_port(process, log_path))
            async with create_http_client(port) as client:
                # The socket already listens, so this waits until a worker accepts.
                (await client.get("/health")).raise_for_status()
                yield RelayProcess(port, client, process, log_path)
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            await process.wait()


def read_port(process, log_path):
    log_text = log_path.read_text()
    assert process.returncode is None, f"the relay exited: {log_text}"
    lines = (line for line in log_text.splitlines() if '"listening"' in line)
    return next((json.loads(line)["port"] for line in lines), None)
