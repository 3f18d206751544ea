"""Messages between an agent and the relay."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from roamtab_relay.computers.schemas import (
    MAX_TABS_PER_COMPUTER,
    ReportedName,
    ReportedPath,
    TabReport,
)
from roamtab_relay.realtime.messages.base import ErrorMessage, Message, PeerId, SafeUint
from roamtab_relay.realtime.messages.common import (
    PingMessage,
    PongMessage,
    RevokedMessage,
    TabClosedMessage,
)
from roamtab_relay.realtime.messages.replies import AgentReply
from roamtab_relay.realtime.messages.requests import PhoneRequest


class AgentHelloMessage(Message):
    type: Literal["hello"] = "hello"
    protocol_version: SafeUint
    agent_version: ReportedName
    home_directory: ReportedPath
    tabs: Annotated[list[TabReport], Field(max_length=MAX_TABS_PER_COMPUTER)]


class TabReportMessage(Message):
    type: Literal["tab_report"] = "tab_report"
    tab: TabReport


class AttentionMessage(Message):
    type: Literal["attention"] = "attention"
    tab_id: UUID
    prompt_id: UUID


class ToPhoneMessage(Message):
    type: Literal["to_phone"] = "to_phone"
    peer_id: PeerId
    message: Annotated[AgentReply, Field(discriminator="type")]


class AgentHelloAckMessage(Message):
    type: Literal["hello_ack"] = "hello_ack"
    account_id: UUID
    computer_name: str


class FromPhoneMessage(Message):
    type: Literal["from_phone"] = "from_phone"
    peer_id: PeerId
    message: Annotated[PhoneRequest, Field(discriminator="type")]


class PeerLeftMessage(Message):
    type: Literal["peer_left"] = "peer_left"
    peer_id: PeerId


class RenamedMessage(Message):
    type: Literal["renamed"] = "renamed"
    computer_name: str


AgentMessage = (
    AgentHelloMessage
    | PingMessage
    | TabReportMessage
    | TabClosedMessage
    | AttentionMessage
    | ToPhoneMessage
)

RelayToAgentMessage = (
    AgentHelloAckMessage
    | PongMessage
    | RevokedMessage
    | FromPhoneMessage
    | PeerLeftMessage
    | RenamedMessage
    | ErrorMessage
)
