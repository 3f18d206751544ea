"""Messages between a phone and the relay."""

from typing import Literal
from uuid import UUID

from roamtab_relay.auth.schemas import DeviceName
from roamtab_relay.computers.schemas import Computer, Tab, TabState
from roamtab_relay.push.schemas import Notification
from roamtab_relay.realtime.messages.base import Message, Omittable, SafeUint
from roamtab_relay.realtime.messages.common import (
    PingMessage,
    PongMessage,
    RevokedMessage,
    TabClosedMessage,
)
from roamtab_relay.realtime.messages.replies import AgentReply
from roamtab_relay.realtime.messages.requests import PhoneRequest


class PhoneHelloMessage(Message):
    type: Literal["hello"] = "hello"
    protocol_version: SafeUint
    device_name: Omittable[DeviceName] = None
    should_compress_messages: Omittable[bool] = None


class NotificationClaimMessage(Message):
    type: Literal["notification_claim"] = "notification_claim"
    notification_id: UUID


class PhoneHelloAckMessage(Message):
    type: Literal["hello_ack"] = "hello_ack"
    account_id: UUID


class ComputersMessage(Message):
    type: Literal["computers"] = "computers"
    computers: list[Computer]


class TabsMessage(Message):
    type: Literal["tabs"] = "tabs"
    computer_id: UUID
    tabs: list[Tab]


class StateMessage(Message):
    type: Literal["state"] = "state"
    tab_id: UUID
    state: TabState
    tab: Tab


class NotificationOfferMessage(Message):
    type: Literal["notification_offer"] = "notification_offer"
    notification_id: UUID


class NotificationMessage(Message, Notification):
    type: Literal["notification"] = "notification"


PhoneMessage = PhoneHelloMessage | PingMessage | NotificationClaimMessage | PhoneRequest

RelayToPhoneMessage = (
    PhoneHelloAckMessage
    | PongMessage
    | RevokedMessage
    | ComputersMessage
    | TabsMessage
    | StateMessage
    | TabClosedMessage
    | NotificationOfferMessage
    | NotificationMessage
    | AgentReply
)
