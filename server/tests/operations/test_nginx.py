"""Runs deploy/nginx.conf on loopback, with only its addresses and paths replaced."""

import asyncio
import json
import ssl
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest
import trustme
from websockets import InvalidStatus
from websockets.asyncio.client import connect

from roamtab_relay.auth import limits
from tests.support.programs import require_program, reserve_port
from tests.support.rate_limits import exhaust_limit
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

SITE_PATH = Path(__file__).parents[2] / "deploy/nginx.conf"
MAIN_CONFIG = """
daemon off;
master_process off;
pid nginx.pid;
error_log error.log info;
events {}
http {
    access_log access.log;
    client_body_temp_path temp;
    proxy_temp_path temp;
    fastcgi_temp_path temp;
    uwsgi_temp_path temp;
    scgi_temp_path temp;
    include site.conf;
}
"""


@dataclass
class Proxy:
    port: int
    tls_context: ssl.SSLContext
    client: httpx.AsyncClient
    directory: Path

    def connect_socket(self, token):
        url = f"wss://127.0.0.1:{self.port}/ws?token={token}"
        return connect(url, ssl=self.tls_context, proxy=None)

    async def read_logs_after_socket(self):
        await wait_until(lambda: "GET /ws" in (self.directory / "roamtab.log").read_text())
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


def write_config(directory, port, relay_port):
    """Returns a client context that trusts the certificate."""
    authority = trustme.CA()
    certificate = authority.issue_cert("127.0.0.1")
    certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
    certificate.private_key_pem.write_to_path(directory / "privkey.pem")
    site = (
        SITE_PATH.read_text()
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("127.0.0.1:8000", f"127.0.0.1:{relay_port}")
        .replace("/etc/letsencrypt/live/relay.example.com", str(directory))
        .replace("/var/log/nginx", str(directory))
    )
    (directory / "site.conf").write_text(site)
    (directory / "nginx.conf").write_text(MAIN_CONFIG)
    tls_context = ssl.create_default_context()
    authority.configure_trust(tls_context)
    return tls_context


@asynccontextmanager
async def run_nginx(directory, relay_port):
    program, port = require_program("nginx"), reserve_port()
    tls_context = write_config(directory, port, relay_port)
    process = await asyncio.create_subprocess_exec(
        program, "-p", directory, "-c", "nginx.conf", "-e", "error.log"
    )
    try:
        # nginx writes this file once it listens.
        await wait_until((directory / "nginx.pid").exists)
        async with httpx.AsyncClient(
            base_url=f"https://127.0.0.1:{port}",
            verify=tls_context,
            trust_env=False,
            timeout=TIMEOUT_SECONDS,
        ) as client:
            yield Proxy(port, tls_context, client, directory)
    finally:
        process.kill()
        await process.wait()


@pytest.fixture
def start_proxy(tmp_path, exit_stack):
    return lambda relay_port: exit_stack.enter_async_context(run_nginx(tmp_path, relay_port))


async def test_socket_works_over_tls_and_leaves_no_token_in_the_logs(start_proxy, relay, phone):
    proxy = await start_proxy(relay.port)
    async with proxy.connect_socket(phone.access_token) as socket:
        await socket.send(json.dumps({"type": "hello", "protocolVersion": 1}))
        assert json.loads(await socket.recv())["type"] == "hello_ack"
    assert phone.access_token not in await proxy.read_logs_after_socket()


async def test_logs_hold_no_token_while_the_relay_is_down(start_proxy, phone):
    proxy = await start_proxy(reserve_port())
    with pytest.raises(InvalidStatus, match="502"):
        await proxy.connect_socket(phone.access_token)
    assert phone.access_token not in await proxy.read_logs_after_socket()


async def test_client_cannot_choose_its_address(start_proxy, start_relay):
    relay = await start_relay(rate_limit_multiplier=1)
    proxy = await start_proxy(relay.port)
    await exhaust_limit(relay, limits.LOGIN_BY_ADDRESS, "127.0.0.1")
    response = await proxy.client.post("/auth/login", headers={"X-Forwarded-For": "192.0.2.1"})
    assert response.status_code == 429


async def test_metrics_are_not_proxied(start_proxy, start_relay):
    proxy = await start_proxy((await start_relay(metrics_token="token")).port)
    response = await proxy.client.get("/metrics", headers={"Authorization": "Bearer token"})
    assert response.status_code == 404
