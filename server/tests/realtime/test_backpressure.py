"""A client that floods or stops reading costs bounded memory and delays nobody else."""

import dataclasses
import sys

import pytest
from sqlalchemy import event
from sqlalchemy.engine import Engine

from roamtab_relay import server
from roamtab_relay.rate_limits import RateLimit
from roamtab_relay.realtime import connection, limits, outbox, throttle
from roamtab_relay.realtime.frames import FrameKind
from tests.support.clients import log_in, sign_up
from tests.support.pairs import connect_pair
from tests.support.programs import reserve_port
from tests.support.sockets import address_frame, create_frame
from tests.support.waiting import wait_until

LARGE_BODY = bytes(1024 * 1024)
# More than the kernel's socket buffers on loopback hold.
SOCKET_BUFFER_MEBIBYTES = 48
FLOOD_MEBIBYTES = SOCKET_BUFFER_MEBIBYTES + outbox.MAX_QUEUED_BYTES // len(LARGE_BODY)


@pytest.fixture(autouse=True)
def disable_throttle(monkeypatch):
    monkeypatch.setattr(throttle, "MAX_BYTES_PER_SECOND", 2**40)


@pytest.fixture
async def pair(sockets, relay):
    return await connect_pair(sockets, relay, relay)


async def flood_stalled_phone(pair, mebibyte_count):
    peer_id = await pair.open_stream(1)
    pair.phone_socket.stop_reading()
    frame = address_frame(peer_id, create_frame(FrameKind.DELTA, 1, LARGE_BODY))
    for _ in range(mebibyte_count):
        await pair.agent_socket.send_message(frame)
    return peer_id


async def test_a_phone_that_stops_reading_is_dropped_when_its_outbox_is_full(pair):
    peer_id = await flood_stalled_phone(pair, FLOOD_MEBIBYTES)

    assert await pair.agent_socket.receive_message() == {"type": "peer_left", "peerId": peer_id}


async def test_a_phone_that_stops_reading_is_dropped_after_the_send_timeout(pair, monkeypatch):
    monkeypatch.setattr(outbox, "MAX_QUEUED_BYTES", 2**30)
    peer_id = await flood_stalled_phone(pair, SOCKET_BUFFER_MEBIBYTES)

    monkeypatch.setattr(connection, "SEND_TIMEOUT_SECONDS", 0.5)

    assert await pair.agent_socket.receive_message() == {"type": "peer_left", "peerId": peer_id}


@pytest.mark.skipif(sys.platform != "linux", reason="TCP_USER_TIMEOUT is Linux's")
async def test_a_dropped_phone_that_never_reads_loses_its_connection(
    start_relay, sockets, monkeypatch
):
    monkeypatch.setattr(server, "UNACKNOWLEDGED_DATA_TIMEOUT_MS", 5000)
    relay = await start_relay()
    pair = await connect_pair(sockets, relay, relay)
    phone_address = pair.phone_socket.connection.local_address

    await flood_stalled_phone(pair, FLOOD_MEBIBYTES)

    await wait_until(lambda: phone_address not in [item.client for item in relay.tcp_connections])


async def test_a_stalled_phone_does_not_block_another_phone(relay, pair, sockets, monkeypatch):
    monkeypatch.setattr(outbox, "MAX_QUEUED_BYTES", 2**30)
    monkeypatch.setattr(connection, "SEND_TIMEOUT_SECONDS", 3600)
    await flood_stalled_phone(pair, SOCKET_BUFFER_MEBIBYTES)
    pair.phone_socket = await sockets.connect_phone(relay, await log_in(relay, pair.phone))
    frame = create_frame(FrameKind.DELTA, 1)

    await pair.agent_socket.send_message(address_frame(await pair.open_stream(1), frame))

    assert await pair.phone_socket.receive_message() == frame


async def test_an_agent_that_stops_reading_goes_offline_and_the_phone_stays(pair):
    pair.agent_socket.stop_reading()
    request = {"type": "input", "tabId": pair.tab_id, "data": "x" * len(LARGE_BODY)}

    for _ in range(FLOOD_MEBIBYTES):
        await pair.phone_socket.send_message(request)

    assert (await pair.phone_socket.wait_for_message("error"))["code"] == "computer_offline"


async def test_too_many_messages_close_the_socket(start_relay, sockets, monkeypatch):
    monkeypatch.setattr(limits, "PHONE_MESSAGE_BATCHES", RateLimit("batches", "1/hour"))
    relay = await start_relay(rate_limit_multiplier=1)
    socket = await sockets.connect_phone(relay, await sign_up(relay))

    # Connecting sent two messages, so the last of these completes the second batch.
    for _ in range(2 * limits.MESSAGES_PER_BATCH - 2):
        await socket.send_message({"type": "ping"})

    messages, close_code = await socket.receive_until_closed()
    assert (messages[-1]["code"], close_code) == ("rate_limited", 4429)


async def test_too_many_sockets_of_one_session_are_refused(start_relay, sockets, monkeypatch):
    monkeypatch.setattr(limits, "SOCKETS", RateLimit("sockets", "1/hour"))
    relay = await start_relay(rate_limit_multiplier=1)
    phone = await sign_up(relay)
    await sockets.connect_phone(relay, phone)

    socket = await sockets.open_socket(relay, phone.access_token)

    [error], close_code = await socket.receive_until_closed()
    assert (error["code"], close_code) == ("rate_limited", 4429)


async def test_limits_apply_while_redis_is_down(start_relay, phone, sockets, monkeypatch):
    monkeypatch.setattr(limits, "SOCKETS", dataclasses.replace(limits.SOCKETS, rates="1/hour"))
    redis_url = f"redis://127.0.0.1:{reserve_port()}"
    relay = await start_relay(rate_limit_multiplier=1, redis_url=redis_url)
    await sockets.connect_phone(relay, phone)

    socket = await sockets.open_socket(relay, phone.access_token)

    assert (await socket.receive_until_closed())[1] == 4429


async def test_keystrokes_and_frames_run_no_database_query(pair):
    exchange_count = 300
    peer_id = await pair.open_stream(1)
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    for _ in range(exchange_count):
        await pair.forward_request({"type": "input", "tabId": pair.tab_id, "data": "x"})
        await pair.agent_socket.send_message(
            address_frame(peer_id, create_frame(FrameKind.DELTA, 1))
        )
        await pair.phone_socket.receive_message()
    event.remove(Engine, "before_cursor_execute", record_statement)

    # The periodic checks may run meanwhile.
    assert len(statements) < exchange_count / 4
