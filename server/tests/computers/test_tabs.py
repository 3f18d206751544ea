from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from roamtab_relay.computers.models import StoredTab
from roamtab_relay.computers.schemas import Tab, TabReport
from roamtab_relay.computers.storage import save_tab_mute
from roamtab_relay.computers.writer import ComputerWriter
from roamtab_relay.database import create_engine
from roamtab_relay.realtime import hub
from tests.support.clients import sign_in_computer
from tests.support.pairs import connect_pair
from tests.support.sockets import create_tab, create_waiting_tab
from tests.support.waiting import wait_until


async def list_stored_directories(database, computer):
    statement = select(StoredTab.cwd).where(StoredTab.computer_id == computer.computer_id)
    return list(await database.scalars(statement))


async def wait_for_stored_directories(database, computer, expected):
    async def is_stored():
        return await list_stored_directories(database, computer) == expected

    await wait_until(is_stored)


@pytest.fixture
async def writer(database_url):
    engine = create_engine(database_url)
    yield ComputerWriter(engine)
    await engine.dispose()


async def connect_writer(writer, computer, tab):
    computer_id = UUID(computer.computer_id)
    _, connected_at = await writer.record_connection(computer_id, "1.0.0", "/home/ada", [tab.id])
    writer.track_computer(computer_id, connected_at, [tab])
    return computer_id


async def test_the_http_list_has_the_sockets_live_records(pair):
    await pair.agent_socket.report_tab(create_waiting_tab(pair.tab))
    record = (await pair.phone_socket.wait_for_message("state"))["tab"]
    await pair.phone_socket.close()

    assert (await pair.phone.get("/tabs")).json() == [record]


async def test_an_offline_computer_keeps_its_last_known_tabs(pair, start_relay, database):
    await pair.agent_socket.report_tab(pair.tab | {"cwd": "/srv/\x00项目"})
    await pair.agent_socket.close()
    await wait_for_stored_directories(database, pair.computer, ["/srv/\ufffd项目"])

    pair.phone.http = (await start_relay()).client

    live_fields = {"title": "claude", "launchCommand": None, "cwd": "/srv/\ufffd项目"}
    expected = pair.tab | live_fields | {"computerId": pair.computer.computer_id, "isMuted": False}
    assert (await pair.phone.get("/tabs")).json() == [expected]


async def test_a_closed_tab_is_deleted_by_the_periodic_write(
    start_relay, sockets, database, monkeypatch
):
    monkeypatch.setattr(hub, "TAB_WRITE_INTERVAL_SECONDS", 0.05)
    relay = await start_relay()
    pair = await connect_pair(sockets, relay, relay)
    await wait_for_stored_directories(database, pair.computer, [pair.tab["cwd"]])

    await pair.agent_socket.send_message({"type": "tab_closed", "tabId": pair.tab_id})

    await wait_for_stored_directories(database, pair.computer, [])


async def test_muting_a_tab_reaches_the_phone(pair):
    await pair.phone.patch(f"/tabs/{pair.tab_id}", json={"isMuted": True})

    assert (await pair.phone_socket.wait_for_message("state"))["tab"]["isMuted"]


async def test_muting_a_tab_whose_computer_was_just_removed_writes_nothing(database):
    tab = Tab(**create_tab(), computer_id=uuid4(), is_muted=False)

    assert not await save_tab_mute(database, tab, is_muted=True)


async def test_a_tab_stays_muted_when_its_agent_reconnects(pair, sockets):
    await pair.phone.patch(f"/tabs/{pair.tab_id}", json={"isMuted": True})
    await pair.agent_socket.close()
    await pair.phone_socket.wait_for_presence(online=False)

    await sockets.connect_agent(pair.agent_relay, pair.computer, pair.tab)

    assert (await pair.phone.get("/tabs")).json()[0]["isMuted"]


async def test_reports_are_not_written_before_a_flush(relay, phone, writer, database):
    computer = await sign_in_computer(relay, phone)

    await connect_writer(writer, computer, TabReport(**create_tab()))

    assert await list_stored_directories(database, computer) == []


async def test_a_write_from_an_earlier_connection_is_dropped(relay, phone, writer, database):
    computer = await sign_in_computer(relay, phone)
    computer_id = await connect_writer(writer, computer, TabReport(**create_tab()))
    await writer.record_connection(computer_id, "1.0.0", "/home/ada", [])

    await writer.flush_writes()

    assert await list_stored_directories(database, computer) == []


async def test_a_removed_computer_does_not_fail_the_batch(relay, phone, writer, database):
    removed, kept = await sign_in_computer(relay, phone), await sign_in_computer(relay, phone)
    await connect_writer(writer, removed, TabReport(**create_tab()))
    await connect_writer(writer, kept, TabReport(**create_tab(cwd="/kept")))
    await phone.delete(f"/computers/{removed.computer_id}")

    await writer.flush_writes()

    assert await list_stored_directories(database, kept) == ["/kept"]
