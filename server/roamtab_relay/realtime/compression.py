"""Compresses a phone's JSON messages, which mostly repeat the ids and fields of earlier ones."""

import zlib

from roamtab_relay.realtime.frames import HEADER, FrameKind

DICTIONARY_BYTES = 2048
# Below this, the frame's header and zlib's own cost more than compression saves.
MIN_COMPRESSED_LENGTH = 48
# A context is created for each message, so it is kept small: a 4 KiB window and a small table.
WINDOW_BITS = 12
MEMORY_LEVEL = 4


class MessageCompressor:
    """Keeps only a dictionary between messages: a streaming context would cost 256 KiB a socket."""

    def __init__(self) -> None:
        self._dictionary = b""

    def compress_message(self, text: str) -> str | bytes:
        """Every returned frame must be sent, in order, or the phone's dictionary differs."""
        if len(text) < MIN_COMPRESSED_LENGTH:
            return text
        data = text.encode()
        context = zlib.compressobj(wbits=WINDOW_BITS, memLevel=MEMORY_LEVEL, zdict=self._dictionary)
        self._dictionary = (self._dictionary + data)[-DICTIONARY_BYTES:]
        return HEADER.pack(FrameKind.MESSAGE, 0, 0) + context.compress(data) + context.flush()
