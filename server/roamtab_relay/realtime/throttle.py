"""Paces what one account's sockets send, because all accounts share the process's Redis link."""

import time

MAX_BYTES_PER_SECOND = 16 * 1024 * 1024
MAX_BURST_BYTES = 1024 * 1024


class ByteThrottle:
    """A token bucket. A delayed socket is not read, so TCP slows its client and nothing is lost."""

    def __init__(self) -> None:
        self._available_bytes: float = MAX_BURST_BYTES
        self._updated_at = time.monotonic()

    def reserve_bytes(self, byte_count: int) -> float:
        """Returns the seconds to wait before handling `byte_count` bytes."""
        now = time.monotonic()
        refill_bytes = (now - self._updated_at) * MAX_BYTES_PER_SECOND
        self._available_bytes = min(self._available_bytes + refill_bytes, MAX_BURST_BYTES)
        self._available_bytes -= byte_count
        self._updated_at = now
        return max(0, -self._available_bytes / MAX_BYTES_PER_SECOND)
