from unittest.mock import Mock

import pytest

from roamtab_relay.operations import garbage_collection
from roamtab_relay.operations.garbage_collection import HeapMonitor
from tests.support.waiting import wait_until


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
        await monitor.collect_if_grown()

    assert fake_gc.collect.call_count == expected_collection_count


async def test_running_relay_checks_its_heap(start_relay, fake_gc, count_blocks, monkeypatch):
    monkeypatch.setattr(garbage_collection, "HEAP_CHECK_INTERVAL_SECONDS", 0.01)
    await start_relay()

    count_blocks.return_value = 2000

    assert await wait_until(lambda: fake_gc.collect.called)
