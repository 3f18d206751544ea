from uuid import uuid4

import pytest

from roamtab_relay.realtime import hub, offline_monitor
from tests.support.pairs import connect_pair

pytestmark = pytest.mark.usefixtures("no_claim_delay")


@pytest.fixture
async def relays(start_relays, monkeypatch):
    monkeypatch.setattr(offline_monitor, "OFFLINE_DELAY_SECONDS", 0.1)
    monkeypatch.setattr(hub, "OFFLINE_CHECK_INTERVAL_SECONDS", 0.05)
    return await start_relays()


@pytest.fixture
def connect_registered_pair(sockets, relays):
    async def connect_and_register(**tab_overrides):
        pair = await connect_pair(sockets, *relays, **tab_overrides)
        await pair.phone.post("/push/token", json={"token": str(uuid4())})
        return pair

    return connect_and_register


@pytest.fixture
def list_pushes_after_barrier(connect_registered_pair, gateway):
    """Returns a tab's pushes, once a computer that goes offline now has been notified."""

    async def list_pushes(tab_id):
        barrier_pair = await connect_registered_pair()
        await barrier_pair.agent_socket.close()
        await gateway.wait_for_tab_pushes(barrier_pair.tab_id)
        return gateway.list_tab_pushes(tab_id)

    return list_pushes


async def test_a_computer_that_stays_offline_with_a_running_tab_is_notified_once(
    connect_registered_pair, gateway, list_pushes_after_barrier
):
    pair = await connect_registered_pair()

    await pair.agent_socket.close()

    await gateway.wait_for_tab_pushes(pair.tab_id)
    [push] = await list_pushes_after_barrier(pair.tab_id)
    assert push["title"] == "Desk is offline"


async def test_each_absence_is_notified(connect_registered_pair, gateway, sockets):
    pair = await connect_registered_pair()
    await pair.agent_socket.close()
    await gateway.wait_for_tab_pushes(pair.tab_id)

    await (await sockets.connect_agent(pair.agent_relay, pair.computer, pair.tab)).close()

    assert len(await gateway.wait_for_tab_pushes(pair.tab_id, count=2)) == 2


async def test_an_online_computer_is_not_notified(
    connect_registered_pair, list_pushes_after_barrier
):
    pair = await connect_registered_pair()

    assert await list_pushes_after_barrier(pair.tab_id) == []


async def test_a_computer_with_an_idle_shell_is_not_notified(
    connect_registered_pair, list_pushes_after_barrier
):
    pair = await connect_registered_pair(state="exited")

    await pair.agent_socket.close()

    assert await list_pushes_after_barrier(pair.tab_id) == []


async def test_a_computer_whose_running_tab_is_muted_is_not_notified(
    connect_registered_pair, list_pushes_after_barrier
):
    pair = await connect_registered_pair()
    await pair.phone.patch(f"/tabs/{pair.tab_id}", json={"isMuted": True})
    await pair.phone_socket.wait_for_message("state")

    await pair.agent_socket.close()

    assert await list_pushes_after_barrier(pair.tab_id) == []


async def test_a_computer_that_signed_out_is_not_notified(
    connect_registered_pair, list_pushes_after_barrier
):
    pair = await connect_registered_pair()

    await pair.computer.post("/auth/logout")

    assert await list_pushes_after_barrier(pair.tab_id) == []
