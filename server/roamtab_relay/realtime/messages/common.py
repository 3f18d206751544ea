"""Messages that both the phone's and the agent's socket carry."""

from typing import Literal
from uuid import UUID

from roamtab_relay.realtime.messages.base import Message
from roamtab_relay.session_events import RevokeReason


class AuthenticateMessage(Message):
    """Precedes `hello` on a socket that was opened with `isRefreshing`, and is valid only there."""

    type: Literal["authenticate"] = "authenticate"
    access_token: str


class PingMessage(Message):
    type: Literal["ping"] = "ping"


class PongMessage(Message):
    type: Literal["pong"] = "pong"


class RevokedMessage(Message):
    type: Literal["revoked"] = "revoked"
    reason: RevokeReason


class TabClosedMessage(Message):
    type: Literal["tab_closed"] = "tab_closed"
    tab_id: UUID
