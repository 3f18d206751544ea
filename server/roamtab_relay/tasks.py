"""Work that runs beside the requests and sockets. A failure is logged, and stops no other work."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from typing import Any

from roamtab_relay.failures import log_and_suppress


class BackgroundTasks:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._finish_task)

    def start_periodic_task(
        self, run_once: Callable[[], Awaitable[None]], interval_seconds: float
    ) -> None:
        async def run_forever() -> None:
            while True:
                await asyncio.sleep(interval_seconds)
                with log_and_suppress(run_once.__qualname__):
                    await run_once()

        self.start_task(run_forever())

    async def cancel_tasks(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _finish_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled():
            with log_and_suppress("background_task"):
                task.result()
