import asyncio

from roamtab_relay.computers.schemas import MAX_TABS_PER_COMPUTER
from roamtab_relay.computers.writer import ComputerWriter
from roamtab_relay.realtime import agent_connection, inventory
from tests.support.clients import sign_in_computer, sign_up
from tests.support.sockets import HOME_DIRECTORY, create_agent_hello, create_tab, create_waiting_tab


async def test_a_computer_appears_online_when_its_agent_connects(relays, sockets):
    phone_relay, agent_relay = relays
    phone = await sign_up(phone_relay)
    phone_socket = await sockets.connect_phone(phone_relay, phone)

    await sockets.connect_agent(agent_relay, await sign_in_computer(agent_relay, phone))

    message = await phone_socket.wait_for_message(
        "computers", lambda message: message["computers"][0]["online"]
    )
    [computer] = message["computers"]
    assert (computer["agentVersion"], computer["homeDirectory"]) == ("1.2.3", HOME_DIRECTORY)


async def test_a_changed_tab_is_sent_as_a_whole_record(pair):
    tab = create_waiting_tab(pair.tab)

    await pair.agent_socket.report_tab(tab)

    record = tab | {"computerId": pair.computer.computer_id, "isMuted": False}
    expected = {"type": "state", "tabId": pair.tab_id, "state": "waiting", "tab": record}
    assert await pair.phone_socket.receive_message() == expected


async def test_an_unchanged_report_is_not_sent(pair):
    await pair.agent_socket.report_tab(pair.tab)

    assert await pair.drain_phone() == []


async def test_an_offline_tab_has_no_title_command_or_prompt(pair):
    await pair.agent_socket.report_tab(create_waiting_tab(pair.tab))

    await pair.agent_socket.close()

    [tab] = (await pair.phone_socket.wait_for_message("tabs"))["tabs"]
    assert (tab["title"], tab["launchCommand"], tab["prompt"]) == ("claude", None, None)


async def test_a_silent_agent_goes_offline(pair, monkeypatch):
    pair.agent_socket.stop_reading()

    monkeypatch.setattr(agent_connection, "IDLE_TIMEOUT_SECONDS", 0)

    [computer] = (await pair.phone_socket.wait_for_message("computers"))["computers"]
    assert not computer["online"]


async def test_a_computer_stays_online_when_its_old_socket_ends(pair, sockets):
    old_socket = pair.agent_socket

    pair.agent_socket = await sockets.connect_agent(pair.phone_relay, pair.computer, pair.tab)

    assert await old_socket.receive_until_closed() == ([], 4409)
    lists = [message for message in await pair.drain_phone() if message["type"] == "computers"]
    assert [message["computers"][0]["online"] for message in lists] == [True]
    assert (await pair.phone.get("/computers")).json()[0]["online"]


async def test_an_older_hello_that_completes_last_does_not_break_the_newer_socket(
    relay, phone, sockets, monkeypatch
):
    record_connection, barrier = ComputerWriter.record_connection, asyncio.Barrier(2)

    async def record_and_pause(*arguments):
        monkeypatch.setattr(ComputerWriter, "record_connection", record_connection)
        result = await record_connection(*arguments)
        await barrier.wait()
        await barrier.wait()
        return result

    monkeypatch.setattr(ComputerWriter, "record_connection", record_and_pause)
    computer = await sign_in_computer(relay, phone)
    older_socket = await sockets.open_socket(relay, computer.access_token, is_agent=True)
    await older_socket.send_message(create_agent_hello())
    await barrier.wait()
    newer_socket = await sockets.connect_agent(relay, computer)
    await barrier.wait()
    await older_socket.receive_until_closed()

    await newer_socket.report_tab(create_tab())

    assert await newer_socket.drain_messages() == []


async def test_a_replaced_agent_socket_makes_the_phone_resume(pair, sockets):
    await pair.open_stream(1)

    await sockets.connect_agent(pair.agent_relay, pair.computer, pair.tab)

    assert (await pair.phone_socket.wait_for_message("stream_closed"))["reason"] == "timeout"


async def test_a_reconnected_agent_replaces_the_tab_list(pair, sockets):
    new_tab = create_tab()

    await sockets.connect_agent(pair.agent_relay, pair.computer, new_tab)

    tabs = (await pair.phone_socket.wait_for_message("tabs"))["tabs"]
    assert [tab["id"] for tab in tabs] == [new_tab["id"]]


async def test_nul_and_lone_surrogates_in_a_report_are_replaced(pair):
    await pair.agent_socket.report_tab(pair.tab | {"title": "a\x00b\ud83d", "cwd": "/\udc00😀"})

    tab = (await pair.phone_socket.wait_for_message("state"))["tab"]
    assert (tab["title"], tab["cwd"]) == ("a\ufffdb\ufffd", "/\ufffd😀")


async def test_a_long_title_is_truncated(pair):
    await pair.agent_socket.report_tab(pair.tab | {"title": "x" * 10_000})

    assert (await pair.phone_socket.wait_for_message("state"))["tab"]["title"] == "x" * 255


async def test_a_tab_past_the_computers_limit_is_refused(relay, phone, sockets):
    tabs = [create_tab() for _ in range(MAX_TABS_PER_COMPUTER)]
    socket = await sockets.connect_agent(relay, await sign_in_computer(relay, phone), *tabs)

    await socket.report_tab(create_tab())

    assert [error["code"] for error in await socket.drain_messages()] == ["limit_exceeded"]


async def test_a_tab_past_the_accounts_size_limit_is_refused(relay, phone, sockets, monkeypatch):
    monkeypatch.setattr(inventory, "MAX_ACCOUNT_TAB_SIZE", 5000)
    socket = await sockets.connect_agent(relay, await sign_in_computer(relay, phone), create_tab())

    await socket.report_tab(create_tab(launchCommand="x" * 4000))

    assert [error["code"] for error in await socket.drain_messages()] == ["limit_exceeded"]
