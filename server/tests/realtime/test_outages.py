"""A killed relay, or a restart of Redis or PostgreSQL, costs a reconnect and signs nobody out."""

import asyncio
import signal

import pytest

from roamtab_relay.operations.schema import migrate_database
from roamtab_relay.realtime import hub, redis_bus
from roamtab_relay.realtime.frames import FrameKind
from tests.support.databases import dump_rows
from tests.support.pairs import connect_pair
from tests.support.postgres_server import run_postgres_server
from tests.support.redis_server import run_redis_server
from tests.support.sockets import address_frame, create_frame
from tests.support.waiting import wait_until


@pytest.fixture
async def redis_server(exit_stack):
    return await exit_stack.enter_async_context(run_redis_server())


@pytest.fixture
async def postgres_server(exit_stack):
    server = await exit_stack.enter_async_context(run_postgres_server())
    await asyncio.to_thread(migrate_database, server.url)
    return server


@pytest.fixture
async def cross_process_pair(start_relay, start_relay_process, redis_url, sockets, monkeypatch):
    """The agent's relay is a child process, which the phone's relay presumes dead after 5 s."""
    monkeypatch.setattr(redis_bus, "PROCESS_TIMEOUT_SECONDS", 5)
    agent_relay = await start_relay_process(REDIS_URL=redis_url)
    return await connect_pair(sockets, await start_relay(redis_url=redis_url), agent_relay)


async def assert_frame_is_forwarded(pair):
    frame = create_frame(FrameKind.SNAPSHOT, 77)
    await pair.agent_socket.send_message(address_frame(await pair.open_stream(77), frame))
    assert frame in await pair.drain_phone()


async def test_a_killed_relay_leaves_no_computer_online(start_relay_process, relay, sockets):
    killed_relay = await start_relay_process()
    pair = await connect_pair(sockets, killed_relay, killed_relay)

    killed_relay.process.kill()
    await killed_relay.process.wait()

    pair.phone.http = relay.client
    assert not (await pair.phone.get("/computers")).json()[0]["online"]


async def test_killing_one_of_two_processes_costs_its_clients_a_reconnect(
    cross_process_pair, sockets
):
    pair = cross_process_pair

    pair.agent_relay.process.kill()

    await pair.phone_socket.wait_for_presence(online=False)
    pair.agent_socket = await sockets.connect_agent(pair.phone_relay, pair.computer, pair.tab)
    await assert_frame_is_forwarded(pair)


async def test_a_process_that_was_presumed_dead_is_used_again(cross_process_pair):
    pair = cross_process_pair
    pair.agent_relay.process.send_signal(signal.SIGSTOP)
    await pair.phone_socket.wait_for_presence(online=False)

    pair.agent_relay.process.send_signal(signal.SIGCONT)

    await pair.phone_socket.wait_for_presence(online=True)
    await assert_frame_is_forwarded(pair)


async def test_a_process_that_shuts_down_reports_its_computers_offline(
    start_relay, start_relay_process, redis_url, sockets, monkeypatch
):
    monkeypatch.setattr(redis_bus, "PROCESS_TIMEOUT_SECONDS", 3600)
    agent_relay = await start_relay_process(REDIS_URL=redis_url)
    pair = await connect_pair(sockets, await start_relay(redis_url=redis_url), agent_relay)

    agent_relay.process.terminate()

    assert not (await pair.phone_socket.wait_for_message("computers"))["computers"][0]["online"]


async def test_sockets_survive_a_redis_restart(start_relay, redis_server, sockets):
    relays = [await start_relay(redis_url=redis_server.url) for _ in range(2)]
    pair = await connect_pair(sockets, *relays)
    await redis_server.kill_process()
    await pair.phone_socket.wait_for_presence(online=False)
    await pair.agent_socket.report_tab(pair.tab | {"title": "changed meanwhile"})
    await pair.agent_socket.drain_messages()

    await redis_server.start_process()

    await pair.phone_socket.wait_for_presence(online=True)
    assert (await pair.phone_socket.wait_for_message("tabs"))["tabs"][0][
        "title"
    ] == "changed meanwhile"
    await assert_frame_is_forwarded(pair)


async def test_one_process_keeps_routing_while_redis_is_down(start_relay, redis_server, sockets):
    relay = await start_relay(redis_url=redis_server.url)
    pair = await connect_pair(sockets, relay, relay)

    await redis_server.kill_process()

    pair.phone_socket = await sockets.connect_phone(relay, pair.phone)
    await assert_frame_is_forwarded(pair)


async def test_sockets_and_tab_writes_survive_a_postgresql_restart(
    start_relay, postgres_server, sockets, monkeypatch
):
    monkeypatch.setattr(hub, "SESSION_CHECK_INTERVAL_SECONDS", 0.02)
    monkeypatch.setattr(hub, "TAB_WRITE_INTERVAL_SECONDS", 0.02)
    relay = await start_relay(database_url=postgres_server.url)
    pair = await connect_pair(sockets, relay, relay)

    await postgres_server.stop_process()
    await pair.agent_socket.report_tab(pair.tab | {"cwd": "/during-the-outage"})
    await assert_frame_is_forwarded(pair)
    await postgres_server.start_process()

    async def is_tab_written():
        return "/during-the-outage" in await dump_rows(postgres_server.url)

    await wait_until(is_tab_written)
    await assert_frame_is_forwarded(pair)


async def test_a_new_socket_is_told_to_retry_while_postgresql_is_down(
    start_relay, postgres_server, sockets
):
    relay = await start_relay(database_url=postgres_server.url)
    pair = await connect_pair(sockets, relay, relay)
    await postgres_server.stop_process()

    socket = await sockets.open_socket(relay, pair.phone.access_token)

    assert await socket.receive_until_closed() == ([], 1013)
