"""Messages from a phone that the relay forwards to an agent."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from roamtab_relay.computers.schemas import MAX_PATH_LENGTH, GridSize
from roamtab_relay.realtime.messages.base import Message, Omittable, SafeUint, Uint16

MAX_INPUT_LENGTH = 1_048_576
MAX_COMMAND_LENGTH = 4096
MAX_HISTORY_PAGE_LINE_COUNT = 500

Path = Annotated[str, Field(max_length=MAX_PATH_LENGTH)]


class InputKind(StrEnum):
    RAW = "raw"
    TEXT = "text"
    PASTE = "paste"
    PATH = "path"
    KEY = "key"
    SCROLL = "scroll"


class Request(Message):
    request_id: Omittable[SafeUint] = None


class ComputerRequest(Request):
    computer_id: UUID


class TabRequest(Request):
    tab_id: UUID


class StreamRequest(Request):
    stream_id: Uint16


class OpenTabMessage(ComputerRequest):
    type: Literal["open_tab"] = "open_tab"
    cwd: Omittable[Path] = None
    command: Omittable[Annotated[str, Field(max_length=MAX_COMMAND_LENGTH)]] = None
    cols: Omittable[GridSize] = None
    rows: Omittable[GridSize] = None


class ListDirectoryMessage(ComputerRequest):
    type: Literal["list_directory"] = "list_directory"
    path: Path


class CloseTabMessage(TabRequest):
    type: Literal["close_tab"] = "close_tab"


class ResumeMessage(TabRequest):
    type: Literal["resume"] = "resume"
    seq: Omittable[SafeUint] = None
    stream_id: Omittable[Uint16] = None
    cols: Omittable[GridSize] = None
    rows: Omittable[GridSize] = None


class ResizeMessage(TabRequest):
    type: Literal["resize"] = "resize"
    cols: GridSize
    rows: GridSize
    should_take_size: Omittable[bool] = None


class InputMessage(TabRequest):
    type: Literal["input"] = "input"
    data: Annotated[str, Field(max_length=MAX_INPUT_LENGTH)]
    kind: Omittable[InputKind] = None
    input_id: Omittable[Annotated[str, Field(max_length=64)]] = None
    input_index: Omittable[SafeUint] = None
    is_run_start: Omittable[bool] = None
    sender_id: Omittable[Annotated[str, Field(max_length=64)]] = None


class AnswerMessage(TabRequest):
    type: Literal["answer"] = "answer"
    expected_prompt_id: UUID
    option_index: Uint16


class UploadBeginMessage(TabRequest):
    type: Literal["upload_begin"] = "upload_begin"
    stream_id: Uint16
    byte_count: SafeUint


class AckMessage(StreamRequest):
    type: Literal["ack"] = "ack"
    frame_index: Uint16


class HistoryMessage(StreamRequest):
    type: Literal["history"] = "history"
    epoch: SafeUint
    start_index: SafeUint
    line_count: Annotated[int, Field(ge=1, le=MAX_HISTORY_PAGE_LINE_COUNT)]


class StreamPingMessage(StreamRequest):
    type: Literal["stream_ping"] = "stream_ping"


class CloseStreamMessage(StreamRequest):
    type: Literal["close_stream"] = "close_stream"


class UploadEndMessage(StreamRequest):
    type: Literal["upload_end"] = "upload_end"


PhoneRequest = (
    OpenTabMessage
    | ListDirectoryMessage
    | CloseTabMessage
    | ResumeMessage
    | ResizeMessage
    | InputMessage
    | AnswerMessage
    | UploadBeginMessage
    | AckMessage
    | HistoryMessage
    | StreamPingMessage
    | CloseStreamMessage
    | UploadEndMessage
)
