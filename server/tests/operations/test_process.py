"""The relay as an operator runs it: its logs and its shutdown."""

import asyncio
import json
import re
import signal

import pytest

from roamtab_relay.operations.logs import describe_exception
from tests.support.clients import (
    PASSWORD,
    create_client,
    create_computer_identity,
    log_in,
    sign_up,
)
from tests.support.databases import dump_rows
from tests.support.relays import JWT_SECRET

SERVICE_RESTART = 1012


async def use_every_credential(relay, mailbox, sockets):
    """Returns each secret that passed through the relay."""

    async def post_json(path, **body):
        return (await relay.client.post(path, json=body)).raise_for_status()

    phone = await sign_up(relay)
    await (await sockets.connect_phone(relay, phone)).close()
    await relay.client.get("/unknown", params={"token": phone.access_token})
    await relay.client.post("/auth/signup", json={"email": "invalid", "password": PASSWORD})
    refreshed = create_client(
        relay, await post_json("/auth/refresh", refreshToken=phone.refresh_token)
    )
    codes = (await post_json("/auth/device/code", computer=create_computer_identity())).json()
    await phone.post("/auth/device/approve", json={"userCode": codes["userCode"]})
    await post_json("/auth/reset", email=phone.email)
    reset_code = await mailbox.take_code(phone.email)
    clients = [phone, refreshed, await log_in(relay, phone)]
    tokens = [token for client in clients for token in (client.access_token, client.refresh_token)]
    token_parts = [token.rpartition(".")[2] for token in tokens]
    user_code = codes["userCode"].replace("-", "")
    return reset_code, [PASSWORD, JWT_SECRET, codes["deviceCode"], user_code, *token_parts]


async def test_no_credential_reaches_the_log_or_the_database(
    start_relay_process, mailbox, sockets, database_url
):
    relay = await start_relay_process(LOG_LEVEL="debug", **mailbox.relay_variables)
    reset_code, secrets = await use_every_credential(relay, mailbox, sockets)

    log_text = relay.read_log()
    assert "sign_up" in [json.loads(line).get("route") for line in log_text.splitlines()]
    stored_text = log_text + await dump_rows(database_url)
    # PostgreSQL prints a binary column as hexadecimal.
    encodings = [*secrets, *(secret.encode().hex() for secret in [*secrets, reset_code])]
    assert [encoding for encoding in encodings if encoding in stored_text] == []
    # Six digits also occur by chance, inside a hash or as a timestamp's microseconds.
    assert re.search(rf"(?<![\w.]){reset_code}\b", stored_text) is None


def test_logged_exception_has_its_type_but_not_its_message():
    with pytest.raises(ValueError, match="typed text") as error_info:
        int("typed text")
    description = describe_exception((error_info.type, error_info.value, error_info.tb))
    assert description["type"] == "ValueError"
    assert "typed text" not in str(description)


async def test_sigterm_tells_sockets_to_reconnect(start_relay_process, phone, sockets):
    relay = await start_relay_process()
    socket = await sockets.connect_phone(relay, phone)
    relay.process.send_signal(signal.SIGTERM)
    assert await socket.receive_until_closed() == ([], SERVICE_RESTART)
    await relay.process.wait()
    assert '"level": "error"' not in relay.read_log()


async def test_sigterm_lets_a_running_request_finish(start_relay_process, phone, sockets):
    relay = await start_relay_process()
    socket = await sockets.connect_phone(relay, phone)
    body = json.dumps({"email": phone.email, "password": PASSWORD}).encode()
    reader, writer = await asyncio.open_connection("127.0.0.1", relay.port)
    writer.write(
        b"POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
        b"Expect: 100-continue\r\nContent-Length: %d\r\n\r\n" % len(body)
    )
    # The interim response shows that the route has started.
    await reader.readuntil(b"100 Continue\r\n\r\n")
    relay.process.send_signal(signal.SIGTERM)
    await socket.receive_until_closed()

    writer.write(body)
    assert await reader.readline() == b"HTTP/1.1 200 OK\r\n"
    writer.close()
