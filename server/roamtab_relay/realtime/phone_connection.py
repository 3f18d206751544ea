"""The relay's end of a phone's socket."""

from collections.abc import Callable
from uuid import UUID

from roamtab_relay.auth.sessions import Principal
from roamtab_relay.realtime import events
from roamtab_relay.realtime.authorization import PhoneAuthorizer
from roamtab_relay.realtime.compression import MessageCompressor
from roamtab_relay.realtime.connection import Connection
from roamtab_relay.realtime.decoding import PHONE_MESSAGES, decode_message
from roamtab_relay.realtime.errors import SocketError
from roamtab_relay.realtime.events import Address
from roamtab_relay.realtime.frames import decode_phone_frame, encode_list_frame, read_stream_id
from roamtab_relay.realtime.inventory import Inventory
from roamtab_relay.realtime.messages.base import ErrorMessage, SocketErrorCode
from roamtab_relay.realtime.messages.common import PingMessage, PongMessage
from roamtab_relay.realtime.messages.phone import (
    ComputersMessage,
    NotificationClaimMessage,
    NotificationOfferMessage,
    PhoneHelloAckMessage,
    PhoneHelloMessage,
    TabsMessage,
)
from roamtab_relay.realtime.messages.replies import (
    AgentReply,
    StreamClosedMessage,
    StreamCloseReason,
)
from roamtab_relay.realtime.outbox import Outbox
from roamtab_relay.realtime.routing import EventRouter

MAX_PENDING_OFFERS = 256


class PhoneConnection(Connection):
    def __init__(
        self,
        address: Address,
        principal: Principal,
        outbox: Outbox,
        router: EventRouter,
        inventory: Inventory,
        save_device_name: Callable[[str], None],
    ) -> None:
        super().__init__(address, principal, outbox)
        self._router = router
        self._inventory = inventory
        self._save_device_name = save_device_name
        self._authorizer = PhoneAuthorizer(inventory)
        self._process_ids_by_offer: dict[UUID, str] = {}

    async def handle_text(self, text: str) -> None:
        message = decode_message(PHONE_MESSAGES, text)
        self.check_message_order(is_hello=message.type == "hello")
        match message:
            case PhoneHelloMessage():
                self._acknowledge_hello(message)
            case PingMessage():
                self.outbox.put_message(PongMessage())
            case NotificationClaimMessage():
                self._claim_notification(message.notification_id)
            case _:
                agent = self._authorizer.authorize_request(message)
                event = events.RequestForwarded(phone=self.address, agent=agent, request=message)
                self._router.send_event(agent.process_id, event)

    def handle_binary(self, data: bytes) -> None:
        agent = self._authorizer.authorize_upload_chunk(decode_phone_frame(data))
        self._router.send_frame(self.address, agent, data)

    async def announce_disconnection(self) -> None:
        if self.is_ready:
            self._router.publish_event(events.PhoneDisconnected(phone=self.address))

    def deliver_frame(self, source: Address, frame: bytes) -> None:
        if self._authorizer.is_screen_frame_allowed(source, read_stream_id(frame)):
            self.outbox.put_payload(frame)

    def deliver_reply(self, agent: Address, reply: AgentReply) -> None:
        if self._authorizer.accept_reply(agent, reply):
            self.outbox.put_message(reply)

    def offer_notification(self, offer: events.NotificationOffered) -> None:
        self._process_ids_by_offer[offer.notification_id] = offer.process_id
        if len(self._process_ids_by_offer) > MAX_PENDING_OFFERS:
            del self._process_ids_by_offer[next(iter(self._process_ids_by_offer))]
        self.outbox.put_message(NotificationOfferMessage(notification_id=offer.notification_id))

    def close_tab_streams(self, tab_id: UUID) -> None:
        stream_ids = self._authorizer.remove_streams(lambda stream: stream.tab_id == tab_id)
        self._send_streams_closed(stream_ids, StreamCloseReason.TAB_CLOSED)

    def detach_agent(self, agent: Address, computer_name: str, reason: StreamCloseReason) -> None:
        stream_ids = self._authorizer.remove_streams(lambda stream: stream.agent == agent)
        self._send_streams_closed(stream_ids, reason)
        code = SocketErrorCode.COMPUTER_OFFLINE
        text = f"The connection to {computer_name} was lost."
        for request_id in self._authorizer.remove_requests(agent):
            self.outbox.put_message(ErrorMessage(code=code, message=text, request_id=request_id))

    def _send_streams_closed(self, stream_ids: list[int], reason: StreamCloseReason) -> None:
        for stream_id in stream_ids:
            self.outbox.put_message(StreamClosedMessage(stream_id=stream_id, reason=reason))

    def _acknowledge_hello(self, hello: PhoneHelloMessage) -> None:
        self.is_ready = True
        if hello.should_compress_messages:
            self.outbox.compressor = MessageCompressor()
        if hello.device_name and hello.device_name != self.principal.device_name:
            self._save_device_name(hello.device_name)
        session_id = self.principal.session_id
        self._router.publish_event(events.PhoneConnected(phone=self.address, session_id=session_id))
        self.outbox.put_message(PhoneHelloAckMessage(account_id=self.principal.account_id))
        computers = self._inventory.list_computers()
        self.outbox.put_payload(encode_list_frame(ComputersMessage(computers=computers)))
        for computer_id, computer in self._inventory.computers.items():
            tabs = self._inventory.list_tabs(computer)
            self.outbox.put_payload(
                encode_list_frame(TabsMessage(computer_id=computer_id, tabs=tabs))
            )

    def _claim_notification(self, notification_id: UUID) -> None:
        process_id = self._process_ids_by_offer.pop(notification_id, None)
        if process_id is None:
            raise SocketError(SocketErrorCode.NOT_FOUND, "No such notification.")
        claim = events.NotificationClaimed(
            notification_id=notification_id,
            phone=self.address,
            session_id=self.principal.session_id,
        )
        self._router.send_event(process_id, claim)
