"""Everything that one relay process holds for one account."""

import asyncio
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from roamtab_relay.computers.storage import load_stored_state
from roamtab_relay.database import open_read_connection
from roamtab_relay.realtime import events
from roamtab_relay.realtime.agent_connection import AgentConnection
from roamtab_relay.realtime.bus import Bus
from roamtab_relay.realtime.errors import CloseCode
from roamtab_relay.realtime.events import Address, Event
from roamtab_relay.realtime.inventory import Inventory
from roamtab_relay.realtime.messages.phone import NotificationMessage
from roamtab_relay.realtime.notifier import Notifier
from roamtab_relay.realtime.phone_connection import PhoneConnection
from roamtab_relay.realtime.presence import Presence
from roamtab_relay.realtime.routing import EventRouter
from roamtab_relay.realtime.throttle import ByteThrottle
from roamtab_relay.tasks import BackgroundTasks


class Room:
    def __init__(
        self,
        account_id: UUID,
        bus: Bus,
        engine: AsyncEngine,
        notifier: Notifier,
        tasks: BackgroundTasks,
    ) -> None:
        self.inventory = Inventory()
        self.router = EventRouter(account_id, bus, self.apply_event)
        self.throttle = ByteThrottle()
        self.revocation_count = 0
        self._bus = bus
        self._engine = engine
        self._notifier = notifier
        self._tasks = tasks
        self._phones: dict[Address, PhoneConnection] = {}
        self._agents: dict[Address, AgentConnection] = {}
        self._presence = Presence(self.inventory, self._phones, self._agents)
        self._load_lock = asyncio.Lock()
        self._is_loaded = False

    async def load_state(self, *, should_reload: bool) -> None:
        """Reads the live state from the other processes, and the stored state from PostgreSQL."""
        async with self._load_lock:
            if not self._is_loaded:
                await self._bus.join_account(self.router.account_id)
            if should_reload or not self._is_loaded:
                await self._read_stored_state()
            self._is_loaded = True

    def add_connection(self, connection: PhoneConnection | AgentConnection) -> None:
        self.router.connections[connection.address] = connection
        if isinstance(connection, PhoneConnection):
            self._phones[connection.address] = connection
        else:
            self._agents[connection.address] = connection

    def remove_connection(self, address: Address) -> None:
        del self.router.connections[address]
        self._phones.pop(address, None)
        self._agents.pop(address, None)

    def apply_event(self, event: Event) -> None:
        match event:
            case events.RequestForwarded():
                if agent := self._agents.get(event.agent):
                    agent.deliver_request(event.phone, event.request)
            case events.ReplyForwarded():
                if phone := self._phones.get(event.phone):
                    phone.deliver_reply(event.agent, event.reply)
            case events.FrameForwarded():
                self.router.send_frame(event.source, event.target, event.frame)
            case events.TabReported():
                self._presence.report_tab(event)
            case events.TabClosed():
                self._presence.close_tab(event)
            case events.AgentConnected():
                self._presence.connect_agent(event)
            case events.AgentDisconnected():
                self._presence.disconnect_agent(event.computer_id, event.agent)
            case events.PhoneConnected():
                self._close_replaced_phones(event)
            case events.PhoneDisconnected():
                for agent in self._agents.values():
                    agent.detach_phones(lambda address: address == event.phone)
            case events.SessionsRevoked():
                self.revocation_count += 1
                for connection in self.router.connections.values():
                    if connection.principal.session_id in event.session_ids:
                        connection.close_as_revoked(event.reason)
            case events.StoredStateChanged():
                self._tasks.start_task(self._reload_stored_state())
            case events.NotificationOffered():
                for phone in self._phones.values():
                    if phone.is_ready:
                        phone.offer_notification(event)
            case events.NotificationClaimed():
                self._notifier.grant_claim(self.router, event)
            case events.NotificationGranted():
                if phone := self._phones.get(event.phone):
                    phone.outbox.put_message(NotificationMessage(**vars(event.notification)))

    def describe_local_agents(self) -> Iterator[Event]:
        for computer in self.inventory.computers.values():
            if computer.agent in self._agents and computer.connected_at:
                yield events.AgentConnected(
                    agent=computer.agent,
                    connected_at=computer.connected_at,
                    computer=computer.record,
                    tabs=list(computer.tabs.values()),
                )

    def detach_process(self, process_id: str) -> None:
        for computer_id, computer in self.inventory.computers.items():
            if computer.agent and computer.agent.process_id == process_id:
                self._presence.disconnect_agent(computer_id, computer.agent)
        for agent in self._agents.values():
            agent.detach_phones(lambda address: address.process_id == process_id)

    def _close_replaced_phones(self, event: events.PhoneConnected) -> None:
        """Input that lingers in an old socket must not overtake the input of the new one."""
        for address, phone in self._phones.items():
            is_older = phone.is_ready and address != event.phone
            if is_older and phone.principal.session_id == event.session_id:
                phone.outbox.close_socket(CloseCode.REPLACED)

    async def _reload_stored_state(self) -> None:
        async with self._load_lock:
            await self._read_stored_state()

    async def _read_stored_state(self) -> None:
        known_ids = list(self.inventory.computers)
        async with open_read_connection(self._engine) as database:
            state = await load_stored_state(database, self.router.account_id, known_ids)
        self._presence.merge_stored_state(state, known_ids)
