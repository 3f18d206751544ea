"""The relay's end of a desktop agent's socket."""

import itertools
import time
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from roamtab_relay.auth.sessions import Principal
from roamtab_relay.computers.schemas import TabReport
from roamtab_relay.computers.writer import ComputerWriter
from roamtab_relay.realtime import events
from roamtab_relay.realtime.connection import Connection
from roamtab_relay.realtime.decoding import AGENT_MESSAGES, decode_message
from roamtab_relay.realtime.errors import SocketError
from roamtab_relay.realtime.events import Address
from roamtab_relay.realtime.frames import decode_agent_frame, encode_agent_frame
from roamtab_relay.realtime.inventory import ComputerEntry, Inventory
from roamtab_relay.realtime.messages.agent import (
    AgentHelloAckMessage,
    AgentHelloMessage,
    AttentionMessage,
    FromPhoneMessage,
    PeerLeftMessage,
    TabReportMessage,
    ToPhoneMessage,
)
from roamtab_relay.realtime.messages.base import SocketErrorCode
from roamtab_relay.realtime.messages.common import PingMessage, PongMessage, TabClosedMessage
from roamtab_relay.realtime.messages.requests import PhoneRequest
from roamtab_relay.realtime.notifier import Notifier
from roamtab_relay.realtime.outbox import Outbox
from roamtab_relay.realtime.routing import EventRouter
from roamtab_relay.session_events import RevokeReason

# An agent pings every 10 s. With the check's interval, a lost computer is offline within 30 s.
IDLE_TIMEOUT_SECONDS = 25


class AgentConnection(Connection):
    _connected_at: datetime

    def __init__(
        self,
        address: Address,
        principal: Principal,
        outbox: Outbox,
        router: EventRouter,
        inventory: Inventory,
        writer: ComputerWriter,
        notifier: Notifier,
    ) -> None:
        super().__init__(address, principal, outbox)
        assert principal.computer_id is not None
        self.computer_id = principal.computer_id
        self._router = router
        self._inventory = inventory
        self._writer = writer
        self._notifier = notifier
        self._last_received_at = time.monotonic()
        self._peer_id_counter = itertools.count(1)
        self._phones_by_peer_id: dict[int, Address] = {}
        self._peer_ids_by_phone: dict[Address, int] = {}

    async def handle_text(self, text: str) -> None:
        self._last_received_at = time.monotonic()
        message = decode_message(AGENT_MESSAGES, text)
        self.check_message_order(is_hello=message.type == "hello")
        match message:
            case ToPhoneMessage():
                self._forward_reply(message)
            case PingMessage():
                self.outbox.put_message(PongMessage())
            case TabReportMessage():
                self._report_tab(message.tab)
            case TabClosedMessage():
                self._close_tab(message.tab_id)
            case AttentionMessage():
                self._check_tab_ownership(message.tab_id)
                self._notifier.notify_waiting(self._router, self._inventory, message)
            case AgentHelloMessage():
                await self._acknowledge_hello(message)

    def handle_binary(self, data: bytes) -> None:
        self._last_received_at = time.monotonic()
        peer_id, frame = decode_agent_frame(data)
        # A frame for a phone that has just left is normal, and gets no error.
        if phone := self._phones_by_peer_id.get(peer_id):
            self._router.send_frame(self.address, phone, frame)

    async def announce_disconnection(self) -> None:
        if self.is_ready:
            event = events.AgentDisconnected(agent=self.address, computer_id=self.computer_id)
            self._router.publish_event(event)
            await self._writer.release_computer(self.computer_id, self._connected_at)

    def has_timed_out(self, now: float) -> bool:
        return now - self._last_received_at > IDLE_TIMEOUT_SECONDS or super().has_timed_out(now)

    def deliver_frame(self, source: Address, frame: bytes) -> None:
        if peer_id := self._peer_ids_by_phone.get(source):
            self.outbox.put_payload(encode_agent_frame(peer_id, frame))

    def deliver_request(self, phone: Address, request: PhoneRequest) -> None:
        peer_id = self._peer_ids_by_phone.get(phone)
        if peer_id is None:
            peer_id = self._peer_ids_by_phone[phone] = next(self._peer_id_counter)
            self._phones_by_peer_id[peer_id] = phone
        self.outbox.put_message(FromPhoneMessage(peer_id=peer_id, message=request))

    def detach_phones(self, should_detach: Callable[[Address], bool]) -> None:
        for phone in list(filter(should_detach, self._peer_ids_by_phone)):
            peer_id = self._peer_ids_by_phone.pop(phone)
            del self._phones_by_peer_id[peer_id]
            self.outbox.put_message(PeerLeftMessage(peer_id=peer_id))

    @property
    def _computer(self) -> ComputerEntry:
        return self._inventory.computers[self.computer_id]

    async def _acknowledge_hello(self, hello: AgentHelloMessage) -> None:
        connection = await self._writer.record_connection(
            self.computer_id,
            hello.agent_version,
            hello.home_directory,
            [tab.id for tab in hello.tabs],
        )
        if connection is None:
            self.close_as_revoked(RevokeReason.COMPUTER_REMOVED)
        if connection is None or self.outbox.is_closed:
            return
        computer, self._connected_at = connection
        self.is_ready = True
        account_id = self.principal.account_id
        self.outbox.put_message(
            AgentHelloAckMessage(account_id=account_id, computer_name=computer.name)
        )
        self._router.publish_event(
            events.AgentConnected(
                agent=self.address,
                connected_at=self._connected_at,
                computer=computer,
                tabs=hello.tabs,
            )
        )
        # A newer socket's hello can complete first, and that socket then keeps the writer.
        if self._computer.agent == self.address:
            self._writer.track_computer(
                self.computer_id, self._connected_at, self._computer.tabs.values()
            )

    def _forward_reply(self, message: ToPhoneMessage) -> None:
        if phone := self._phones_by_peer_id.get(message.peer_id):
            event = events.ReplyForwarded(agent=self.address, phone=phone, reply=message.message)
            self._router.send_event(phone.process_id, event)

    def _report_tab(self, tab: TabReport) -> None:
        previous_tab = self._computer.tabs.get(tab.id)
        if tab != previous_tab:
            self._inventory.check_tab(self._computer, tab)
            event = events.TabReported(agent=self.address, computer_id=self.computer_id, tab=tab)
            self._router.publish_event(event)
            self._writer.save_tab(self.computer_id, tab, previous_tab)

    def _close_tab(self, tab_id: UUID) -> None:
        self._check_tab_ownership(tab_id)
        self._router.publish_event(events.TabClosed(agent=self.address, tab_id=tab_id))
        self._writer.delete_tab(self.computer_id, tab_id)

    def _check_tab_ownership(self, tab_id: UUID) -> None:
        if tab_id not in self._computer.tabs:
            raise SocketError(SocketErrorCode.NOT_FOUND, "No such tab.", tab_id=tab_id)
