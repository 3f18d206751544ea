"""A bounded queue in front of each socket, so that no sender waits for a slow receiver."""

import asyncio
import time
from collections import deque

from fastapi import WebSocket

from roamtab_relay.realtime.compression import MessageCompressor
from roamtab_relay.realtime.errors import CloseCode
from roamtab_relay.realtime.messages.base import Message

# Holds the largest lists and a few of the largest messages.
MAX_QUEUED_BYTES = 16 * 1024 * 1024
# What an entry costs beside its payload, so that tiny messages are bounded too.
ENTRY_OVERHEAD_BYTES = 64


class Outbox:
    def __init__(self) -> None:
        self._entries: deque[str | bytes] = deque()
        self._queued_bytes = 0
        self._has_work = asyncio.Event()
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self.compressor: MessageCompressor | None = None
        self.send_started_at: float | None = None
        """The monotonic time at which the send in progress began."""

    @property
    def is_closed(self) -> bool:
        return self.close_code.done()

    def put_message(self, message: Message) -> None:
        self.put_payload(message.model_dump_json())

    def put_payload(self, payload: str | bytes) -> None:
        """Never blocks. An overflow closes the socket, since dropping a message would go unseen."""
        if self.close_code.done():
            return
        self._queued_bytes += len(payload) + ENTRY_OVERHEAD_BYTES
        if self._queued_bytes > MAX_QUEUED_BYTES:
            self._entries.clear()
            self.close_socket(CloseCode.TRY_AGAIN_LATER)
            return
        self._entries.append(payload)
        self._has_work.set()

    def close_socket(self, code: CloseCode) -> None:
        """The first code wins. What is already queued is still sent."""
        if not self.close_code.done():
            self.close_code.set_result(code)
            self._has_work.set()

    def replace_and_close(self, message: Message, code: CloseCode) -> None:
        """Discards what is queued, so that `message` is the last that the client receives."""
        if not self.is_closed:
            self._entries.clear()
            self._entries.append(message.model_dump_json())
            self.close_socket(code)

    async def drain_into(self, websocket: WebSocket) -> None:
        """Sends entries in order until the outbox is closed and empty, then the close frame."""
        while self._entries or not self.close_code.done():
            if not self._entries:
                self.send_started_at = None
                self._has_work.clear()
                await self._has_work.wait()
                continue
            payload = self._entries.popleft()
            self._queued_bytes -= len(payload) + ENTRY_OVERHEAD_BYTES
            # Compressed only now, because a queued entry can still be discarded.
            if self.compressor and isinstance(payload, str):
                payload = self.compressor.compress_message(payload)
            self.send_started_at = time.monotonic()
            field_name = "bytes" if isinstance(payload, bytes) else "text"
            await websocket.send({"type": "websocket.send", field_name: payload})
        await websocket.close(self.close_code.result())
