"""The headers of binary frames. The relay never reads the body of a frame that it forwards."""

import struct
import zlib
from enum import IntEnum

from roamtab_relay.realtime.errors import SocketError
from roamtab_relay.realtime.messages.base import Message, SocketErrorCode

MAX_UPLOAD_CHUNK_BYTES = 64 * 1024

# Kind, stream id, frame index.
HEADER = struct.Struct("!BHH")
PEER_ID = struct.Struct("!I")


class FrameKind(IntEnum):
    SNAPSHOT = 1
    DELTA = 2
    HISTORY = 3
    UPLOAD_CHUNK = 4
    LIST = 5
    MESSAGE = 6


SCREEN_FRAME_KINDS = frozenset((FrameKind.SNAPSHOT, FrameKind.DELTA, FrameKind.HISTORY))


def read_stream_id(frame: bytes) -> int:
    return frame[1] << 8 | frame[2]


def decode_phone_frame(frame: bytes) -> int:
    """Validates an upload chunk, and returns its stream id."""
    if len(frame) < HEADER.size or frame[0] != FrameKind.UPLOAD_CHUNK:
        raise SocketError(SocketErrorCode.INVALID_MESSAGE, "The frame is not an upload chunk.")
    stream_id = read_stream_id(frame)
    if len(frame) > HEADER.size + MAX_UPLOAD_CHUNK_BYTES:
        raise SocketError(
            SocketErrorCode.LIMIT_EXCEEDED,
            f"An upload chunk holds at most {MAX_UPLOAD_CHUNK_BYTES} bytes.",
            stream_id=stream_id,
        )
    return stream_id


def decode_agent_frame(data: bytes) -> tuple[int, bytes]:
    """Validates a screen frame, and splits it into the peer id and the phone's frame."""
    if len(data) < PEER_ID.size + HEADER.size or data[PEER_ID.size] not in SCREEN_FRAME_KINDS:
        raise SocketError(SocketErrorCode.INVALID_MESSAGE, "The frame is not a screen frame.")
    return PEER_ID.unpack_from(data)[0], data[PEER_ID.size :]


def encode_agent_frame(peer_id: int, frame: bytes) -> bytes:
    return PEER_ID.pack(peer_id) + frame


def encode_list_frame(message: Message) -> bytes:
    return HEADER.pack(FrameKind.LIST, 0, 0) + zlib.compress(message.model_dump_json().encode())
