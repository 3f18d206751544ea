"""What the sockets of one account tell each other, within a relay process and across processes."""

from datetime import datetime
from typing import Annotated, Literal, NamedTuple
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from roamtab_relay.computers.schemas import Computer, TabReport
from roamtab_relay.push.schemas import Notification
from roamtab_relay.realtime.messages.replies import AgentReply
from roamtab_relay.realtime.messages.requests import PhoneRequest
from roamtab_relay.session_events import RevokeReason


class Address(NamedTuple):
    """Identifies one socket among all relay processes. It is never reused or shown to a client."""

    process_id: str
    socket_index: int


class AgentConnected(BaseModel):
    type: Literal["agent_connected"] = "agent_connected"
    agent: Address
    connected_at: datetime
    computer: Computer
    tabs: list[TabReport]


class AgentDisconnected(BaseModel):
    type: Literal["agent_disconnected"] = "agent_disconnected"
    agent: Address
    computer_id: UUID


class TabReported(BaseModel):
    type: Literal["tab_reported"] = "tab_reported"
    agent: Address
    computer_id: UUID
    tab: TabReport


class TabClosed(BaseModel):
    type: Literal["tab_closed"] = "tab_closed"
    agent: Address
    tab_id: UUID


class PhoneConnected(BaseModel):
    type: Literal["phone_connected"] = "phone_connected"
    phone: Address
    session_id: UUID


class PhoneDisconnected(BaseModel):
    type: Literal["phone_disconnected"] = "phone_disconnected"
    phone: Address


class SessionsRevoked(BaseModel):
    type: Literal["sessions_revoked"] = "sessions_revoked"
    session_ids: set[UUID]
    reason: RevokeReason


class StoredStateChanged(BaseModel):
    """A computer was added, renamed or removed, or a tab was muted."""

    type: Literal["stored_state_changed"] = "stored_state_changed"


class NotificationOffered(BaseModel):
    type: Literal["notification_offered"] = "notification_offered"
    notification_id: UUID
    process_id: str


class NotificationClaimed(BaseModel):
    type: Literal["notification_claimed"] = "notification_claimed"
    notification_id: UUID
    phone: Address
    session_id: UUID


class NotificationGranted(BaseModel):
    type: Literal["notification_granted"] = "notification_granted"
    phone: Address
    notification: Notification


class RequestForwarded(BaseModel):
    type: Literal["request_forwarded"] = "request_forwarded"
    phone: Address
    agent: Address
    request: Annotated[PhoneRequest, Field(discriminator="type")]


class ReplyForwarded(BaseModel):
    type: Literal["reply_forwarded"] = "reply_forwarded"
    agent: Address
    phone: Address
    reply: Annotated[AgentReply, Field(discriminator="type")]


class FrameForwarded(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    type: Literal["frame_forwarded"] = "frame_forwarded"
    source: Address
    target: Address
    frame: bytes


Event = (
    AgentConnected
    | AgentDisconnected
    | TabReported
    | TabClosed
    | PhoneConnected
    | PhoneDisconnected
    | SessionsRevoked
    | StoredStateChanged
    | NotificationOffered
    | NotificationClaimed
    | NotificationGranted
    | RequestForwarded
    | ReplyForwarded
    | FrameForwarded
)
