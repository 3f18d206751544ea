"""Runs a full garbage collection only after the heap has grown, or once an hour.

A full collection visits every socket's objects, and all traffic waits for it. Python schedules
one by the number of objects that reach the oldest generation, which the timers and futures of
idle sockets do all the time, although reference counting frees them.
"""

import gc
import sys

from roamtab_relay.tasks import BackgroundTasks

# At Python's default of 700, thousands of sockets make collections a sixth of the work.
YOUNG_GENERATION_THRESHOLD = 10_000
MIDDLE_GENERATION_THRESHOLD = 10
UNREACHABLE_THRESHOLD = 2**31 - 1
# Bounds the reference cycles that closed sockets leave, relative to the last live heap.
MAX_HEAP_GROWTH_FACTOR = 1.25
HEAP_CHECK_INTERVAL_SECONDS = 60
# The block count does not show a few cycles that hold large buffers.
MAX_CHECK_COUNT = 60


class HeapMonitor:
    def __init__(self) -> None:
        self._baseline_block_count = sys.getallocatedblocks()
        self._check_count = 0

    async def collect_if_due(self) -> None:
        self._check_count += 1
        has_grown = sys.getallocatedblocks() > self._baseline_block_count * MAX_HEAP_GROWTH_FACTOR
        if has_grown or self._check_count >= MAX_CHECK_COUNT:
            gc.collect()
            self._baseline_block_count = sys.getallocatedblocks()
            self._check_count = 0


def schedule_garbage_collection(tasks: BackgroundTasks) -> None:
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD, MIDDLE_GENERATION_THRESHOLD, UNREACHABLE_THRESHOLD)
    tasks.start_periodic_task(HeapMonitor().collect_if_due, HEAP_CHECK_INTERVAL_SECONDS)
