"""What the phone's and the agent's end of a socket have in common."""

import time
from abc import ABC, abstractmethod

from roamtab_relay.auth.sessions import Principal
from roamtab_relay.realtime.errors import CloseCode, SocketError
from roamtab_relay.realtime.events import Address
from roamtab_relay.realtime.messages.base import SocketErrorCode
from roamtab_relay.realtime.messages.common import RevokedMessage
from roamtab_relay.realtime.outbox import Outbox
from roamtab_relay.session_events import RevokeReason

HELLO_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 20


class Connection(ABC):
    def __init__(self, address: Address, principal: Principal, outbox: Outbox) -> None:
        self.address = address
        self.principal = principal
        self.outbox = outbox
        self.is_ready = False
        """True once `hello` has been acknowledged."""
        self._opened_at = time.monotonic()

    @abstractmethod
    async def handle_text(self, text: str) -> None:
        """Handles a control message from this socket's client."""

    @abstractmethod
    def handle_binary(self, data: bytes) -> None:
        """Handles a frame from this socket's client."""

    @abstractmethod
    def deliver_frame(self, source: Address, frame: bytes) -> None:
        """Passes on a frame from another socket of the account."""

    @abstractmethod
    async def announce_disconnection(self) -> None:
        """Tells the account's other sockets that this one has ended."""

    def has_timed_out(self, now: float) -> bool:
        send_started_at = self.outbox.send_started_at
        if send_started_at is not None and now - send_started_at > SEND_TIMEOUT_SECONDS:
            return True
        return not self.is_ready and now - self._opened_at > HELLO_TIMEOUT_SECONDS

    def close_as_revoked(self, reason: RevokeReason) -> None:
        self.outbox.replace_and_close(RevokedMessage(reason=reason), CloseCode.REVOKED)

    def check_message_order(self, *, is_hello: bool) -> None:
        if is_hello == self.is_ready:
            text = "Send hello once, before any other message."
            raise SocketError(SocketErrorCode.INVALID_MESSAGE, text)
