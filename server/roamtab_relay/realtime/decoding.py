"""Turns a client's text into a validated message, or a `SocketError` that names the fault."""

import re
from contextlib import suppress
from typing import Annotated, Literal, TypeVar

from pydantic import Field, TypeAdapter, ValidationError

from roamtab_relay.realtime.errors import CloseCode, SocketError
from roamtab_relay.realtime.messages.agent import AgentMessage
from roamtab_relay.realtime.messages.base import PROTOCOL_VERSION, SocketErrorCode
from roamtab_relay.realtime.messages.phone import PhoneMessage
from roamtab_relay.realtime.messages.requests import Request
from roamtab_relay.schemas import CamelModel

MAX_ERROR_TEXT_LENGTH = 200

# Escaped backslashes and surrogate pairs are matched too, so that they are skipped whole.
SURROGATE_ESCAPE = re.compile(
    r"\\(?:\\|ud[89ab][0-9a-f]{2}\\ud[c-f][0-9a-f]{2}|(?P<lone>ud[89a-f][0-9a-f]{2}))",
    re.IGNORECASE,
)

MessageT = TypeVar("MessageT")

PHONE_MESSAGES = TypeAdapter[PhoneMessage](Annotated[PhoneMessage, Field(discriminator="type")])
AGENT_MESSAGES = TypeAdapter[AgentMessage](Annotated[AgentMessage, Field(discriminator="type")])


class HelloOfAnyVersion(CamelModel):
    type: Literal["hello"]
    protocol_version: int


def check_protocol_version(text: str) -> None:
    """Runs before `hello` is validated, because another version may have other fields."""
    try:
        version = HelloOfAnyVersion.model_validate_json(
            replace_lone_surrogates(text)
        ).protocol_version
    except ValidationError:
        return
    if version != PROTOCOL_VERSION:
        code, advice = (
            (SocketErrorCode.UPDATE_CLIENT, "This version of Roamtab is too old. Update it.")
            if version < PROTOCOL_VERSION
            else (SocketErrorCode.UPDATE_RELAY, "The Roamtab server is too old. Update it.")
        )
        raise SocketError(code, advice, close_code=CloseCode.VERSION_MISMATCH)


def decode_message(adapter: TypeAdapter[MessageT], text: str) -> MessageT:
    with suppress(ValidationError):
        return adapter.validate_json(text)
    # JSON.stringify escapes half of a surrogate pair, which Pydantic's parser refuses.
    text = replace_lone_surrogates(text)
    try:
        return adapter.validate_json(text)
    except ValidationError as error:
        raise SocketError(
            SocketErrorCode.INVALID_MESSAGE,
            describe_validation_error(error),
            request_id=read_request_id(text),
        ) from None


def replace_lone_surrogates(text: str) -> str:
    return SURROGATE_ESCAPE.sub(lambda match: "\ufffd" if match["lone"] else match[0], text)


def describe_validation_error(error: ValidationError) -> str:
    first_error = error.errors(include_input=False, include_url=False)[0]
    location = ".".join(map(str, first_error["loc"])) or "message"
    return f"Invalid {location}: {first_error['msg']}"[:MAX_ERROR_TEXT_LENGTH]


def read_request_id(text: str) -> int | None:
    try:
        return Request.model_validate_json(text).request_id
    except ValidationError:
        return None
