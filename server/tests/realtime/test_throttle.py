import asyncio
from types import SimpleNamespace
from uuid import UUID

import pytest

from roamtab_relay.realtime import throttle
from roamtab_relay.realtime.frames import FrameKind
from roamtab_relay.realtime.throttle import MAX_BURST_BYTES, MAX_BYTES_PER_SECOND, ByteThrottle
from tests.support.pairs import connect_pair
from tests.support.sockets import address_frame, create_frame
from tests.support.waiting import wait_until


@pytest.fixture
def clock(monkeypatch):
    clock = SimpleNamespace(seconds=0, monotonic=lambda: clock.seconds)
    monkeypatch.setattr(throttle, "time", clock)
    return clock


def test_bytes_past_the_burst_wait_in_order_at_the_rate(clock):
    bucket = ByteThrottle()
    byte_counts = [MAX_BURST_BYTES, MAX_BYTES_PER_SECOND, MAX_BYTES_PER_SECOND]

    assert list(map(bucket.reserve_bytes, byte_counts)) == [0, 1, 2]


def test_idle_time_restores_one_burst(clock):
    bucket = ByteThrottle()
    bucket.reserve_bytes(MAX_BYTES_PER_SECOND)

    clock.seconds += 3600

    assert bucket.reserve_bytes(MAX_BURST_BYTES + MAX_BYTES_PER_SECOND) == 1


async def test_a_throttled_account_does_not_delay_another(relays, sockets, monkeypatch):
    throttled_pair, other_pair = [await connect_pair(sockets, *relays) for _ in range(2)]
    peer_id = await throttled_pair.open_stream(1)
    monkeypatch.setattr(throttle, "MAX_BYTES_PER_SECOND", 1)
    frame = create_frame(FrameKind.DELTA, 1, bytes(2 * MAX_BURST_BYTES))

    await throttled_pair.agent_socket.send_message(address_frame(peer_id, frame))

    hub = throttled_pair.agent_relay.app.state.hub
    async with hub.rooms.open_room(UUID(throttled_pair.phone.account_id)) as room:
        await wait_until(lambda: room.throttle.reserve_bytes(0) > 0)
    assert await other_pair.drain_phone() == []
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(throttled_pair.phone_socket.receive_message(), 0.1)
