import gc
import math
import weakref
from unittest.mock import Mock

import pytest

from roamtab_relay.operations import garbage_collection
from roamtab_relay.operations.garbage_collection import HeapMonitor
from tests.support.waiting import wait_until

# Masked with zeros. The first announces 125 bytes and carries none.
INCOMPLETE_FRAME = b"\x82\xfd" + bytes(4)
FIRST_FRAGMENT = b"\x02\x81" + bytes(5)
RESERVED_OPCODE_FRAME = b"\x83\x80" + bytes(4)


@pytest.fixture
def fake_gc(monkeypatch):
    monkeypatch.setattr(garbage_collection, "gc", Mock())
    return garbage_collection.gc


@pytest.fixture
def count_blocks(monkeypatch):
    count_blocks = Mock(return_value=1000)
    monkeypatch.setattr(garbage_collection, "sys", Mock(getallocatedblocks=count_blocks))
    return count_blocks


@pytest.mark.parametrize(
    ("block_counts", "expected_collection_count"),
    [
        pytest.param([1250, 1250], 0, id="steady heap"),
        pytest.param([1300, 1300, 1600], 1, id="more live objects"),
        pytest.param([1100, 1200, 1300], 1, id="slow growth"),
    ],
)
async def test_full_collection_follows_growth_of_the_heap(
    fake_gc, count_blocks, block_counts, expected_collection_count
):
    monitor = HeapMonitor()

    for block_count in block_counts:
        count_blocks.return_value = block_count
        await monitor.collect_if_due()

    assert fake_gc.collect.call_count == expected_collection_count


@pytest.mark.usefixtures("count_blocks")
async def test_steady_heap_is_collected_once_an_hour(fake_gc):
    monitor = HeapMonitor()

    for _minute in range(150):
        await monitor.collect_if_due()

    assert fake_gc.collect.call_count == 2


async def test_running_relay_checks_its_heap(start_relay, fake_gc, count_blocks, monkeypatch):
    monkeypatch.setattr(garbage_collection, "HEAP_CHECK_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(garbage_collection, "MAX_CHECK_COUNT", math.inf)
    await start_relay()

    count_blocks.return_value = 2000

    assert await wait_until(lambda: fake_gc.collect.called)


@pytest.fixture
def disable_gc():
    gc.disable()
    yield
    gc.enable()


def reference_buffer_owners(relay, socket):
    """Returns weak references to uvicorn's protocol of `socket` and to its frame parser."""
    address = socket.connection.local_address
    [protocol] = [item for item in relay.tcp_connections if item.client == address]
    return [weakref.ref(protocol), weakref.ref(protocol.conn)]


@pytest.mark.usefixtures("disable_gc")
@pytest.mark.parametrize(
    "last_bytes",
    [
        pytest.param(b"", id="idle"),
        pytest.param(INCOMPLETE_FRAME, id="incomplete frame"),
        pytest.param(FIRST_FRAGMENT, id="incomplete message"),
        pytest.param(RESERVED_OPCODE_FRAME, id="protocol error"),
    ],
)
async def test_closed_socket_frees_its_buffers_without_a_collection(
    relay, phone, sockets, last_bytes
):
    socket = await sockets.connect_phone(relay, phone)
    references = reference_buffer_owners(relay, socket)

    socket.connection.transport.write(last_bytes)
    socket.connection.transport.close()

    assert await wait_until(lambda: all(reference() is None for reference in references))
