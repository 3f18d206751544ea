"""Messages from an agent that the relay forwards to one phone."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

from roamtab_relay.realtime.messages.base import ErrorMessage, Message, Omittable, SafeUint, Uint16


class StreamCloseReason(StrEnum):
    TAB_CLOSED = "tab_closed"
    COMPUTER_OFFLINE = "computer_offline"
    TIMEOUT = "timeout"


class Reply(Message):
    request_id: Omittable[SafeUint] = None


class StreamReply(Reply):
    stream_id: Uint16


class DoneMessage(Message):
    type: Literal["done"] = "done"
    request_id: SafeUint


class TabOpenedMessage(Reply):
    type: Literal["tab_opened"] = "tab_opened"
    tab_id: UUID


class DirectoryListingMessage(Reply):
    type: Literal["directory_listing"] = "directory_listing"
    path: str
    parent_path: str | None
    names: list[str]
    is_truncated: bool


class UploadSavedMessage(Reply):
    type: Literal["upload_saved"] = "upload_saved"
    path: str


class StreamPongMessage(StreamReply):
    type: Literal["stream_pong"] = "stream_pong"
    next_frame_index: Uint16


class UploadAckMessage(StreamReply):
    type: Literal["upload_ack"] = "upload_ack"
    byte_count: SafeUint


class StreamClosedMessage(StreamReply):
    type: Literal["stream_closed"] = "stream_closed"
    reason: StreamCloseReason


AgentReply = (
    DoneMessage
    | TabOpenedMessage
    | DirectoryListingMessage
    | UploadSavedMessage
    | StreamPongMessage
    | UploadAckMessage
    | StreamClosedMessage
    | ErrorMessage
)
