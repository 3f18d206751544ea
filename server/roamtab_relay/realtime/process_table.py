"""Which other relay processes are alive, judged by the messages that arrive from them."""

import time
from collections import deque
from collections.abc import Callable

MAX_EXPIRED_GENERATIONS = 1000


class ProcessTable:
    def __init__(self, detach_process: Callable[[str], None]) -> None:
        self._detach_process = detach_process
        self._generations: dict[str, int] = {}
        self._last_seen_times: dict[str, float] = {}
        self._expired_generations = deque[tuple[str, int]](maxlen=MAX_EXPIRED_GENERATIONS)

    def record_message(self, process_id: str, generation: int) -> bool:
        """Returns False if this generation of the process has already been expired."""
        if self._generations.get(process_id) != generation:
            if (process_id, generation) in self._expired_generations:
                return False
            if process_id in self._generations:
                self._detach_process(process_id)
            self._generations[process_id] = generation
        self._last_seen_times[process_id] = time.monotonic()
        return True

    def expire_processes(self, timeout_seconds: float) -> None:
        deadline = time.monotonic() - timeout_seconds
        for process_id, last_seen_at in list(self._last_seen_times.items()):
            if last_seen_at < deadline:
                self._expired_generations.append((process_id, self._generations.pop(process_id)))
                del self._last_seen_times[process_id]
                self._detach_process(process_id)

    def detach_processes(self) -> None:
        for process_id in self._generations:
            self._detach_process(process_id)
        self._generations.clear()
        self._last_seen_times.clear()
        self._expired_generations.clear()
