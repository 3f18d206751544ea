from enum import StrEnum
from typing import Annotated, Any, Literal, TypeVar
from uuid import UUID

from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema

from roamtab_relay.schemas import CamelModel

PROTOCOL_VERSION = 1

ValueT = TypeVar("ValueT")

# A field that is absent from the JSON, rather than null, when it has no value.
Omittable = Annotated[ValueT | SkipJsonSchema[None], Field(exclude_if=lambda value: value is None)]

Uint16 = Annotated[int, Field(ge=0, le=0xFFFF)]
PeerId = Annotated[int, Field(ge=0, le=0xFFFFFFFF)]
# Up to JavaScript's Number.MAX_SAFE_INTEGER.
SafeUint = Annotated[int, Field(ge=0, le=2**53 - 1)]


def require_type_field(schema: dict[str, Any]) -> None:
    """`type` has a default for Python's constructors, but is always present on the wire."""
    del schema["properties"]["type"]["default"]
    schema["required"] = ["type", *schema.get("required", [])]


class Message(CamelModel):
    model_config = ConfigDict(json_schema_extra=require_type_field)


class SocketErrorCode(StrEnum):
    INVALID_MESSAGE = "invalid_message"
    NOT_FOUND = "not_found"
    COMPUTER_OFFLINE = "computer_offline"
    DIRECTORY_NOT_FOUND = "directory_not_found"
    PERMISSION_DENIED = "permission_denied"
    SHELL_FAILED = "shell_failed"
    INPUT_GAP = "input_gap"
    INPUT_OVERFLOW = "input_overflow"
    PROMPT_CHANGED = "prompt_changed"
    DESKTOP_ACTIVE = "desktop_active"
    LIMIT_EXCEEDED = "limit_exceeded"
    RATE_LIMITED = "rate_limited"
    UPLOAD_TOO_LARGE = "upload_too_large"
    UPLOAD_UNSUPPORTED_TYPE = "upload_unsupported_type"
    UPLOAD_INCOMPLETE = "upload_incomplete"
    DISK_FULL = "disk_full"
    UPLOAD_FAILED = "upload_failed"
    UPDATE_CLIENT = "update_client"
    UPDATE_RELAY = "update_relay"
    INTERNAL_ERROR = "internal_error"


class ErrorMessage(Message):
    type: Literal["error"] = "error"
    code: SocketErrorCode
    message: str
    request_id: Omittable[SafeUint] = None
    tab_id: Omittable[UUID] = None
    stream_id: Omittable[Uint16] = None
