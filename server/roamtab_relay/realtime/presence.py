"""Applies changes to an account's inventory, and tells its sockets on this process."""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from roamtab_relay.computers.storage import StoredState, redact_tab
from roamtab_relay.realtime import events
from roamtab_relay.realtime.agent_connection import AgentConnection
from roamtab_relay.realtime.errors import CloseCode
from roamtab_relay.realtime.events import Address
from roamtab_relay.realtime.frames import encode_list_frame
from roamtab_relay.realtime.inventory import ComputerEntry, Inventory
from roamtab_relay.realtime.messages.agent import RenamedMessage
from roamtab_relay.realtime.messages.base import Message
from roamtab_relay.realtime.messages.common import TabClosedMessage
from roamtab_relay.realtime.messages.phone import ComputersMessage, StateMessage, TabsMessage
from roamtab_relay.realtime.messages.replies import StreamCloseReason
from roamtab_relay.realtime.phone_connection import PhoneConnection
from roamtab_relay.session_events import RevokeReason


class Presence:
    def __init__(
        self,
        inventory: Inventory,
        phones: dict[Address, PhoneConnection],
        agents: dict[Address, AgentConnection],
    ) -> None:
        self._inventory = inventory
        self._phones = phones
        self._agents = agents

    def connect_agent(self, event: events.AgentConnected) -> None:
        computers = self._inventory.computers
        computer = computers.setdefault(event.computer.id, ComputerEntry(event.computer))
        if computer.agent and computer.agent != event.agent:
            if computer.connected_at and computer.connected_at > event.connected_at:
                self._close_replaced_agent(event.agent)
                return
            self._close_replaced_agent(computer.agent)
            # The computer stays online, and this reason makes a phone resume at once.
            self._detach_agent(computer, StreamCloseReason.TIMEOUT)
        computer.agent = event.agent
        computer.connected_at = event.connected_at
        computer.record = event.computer
        errors = self._inventory.replace_tabs(computer, event.tabs)
        if agent := self._agents.get(event.agent):
            for error in errors:
                agent.outbox.put_message(error.message)
        self._send_computers()
        self._send_tabs(computer)

    def disconnect_agent(self, computer_id: UUID, agent: Address) -> None:
        computer = self._inventory.computers.get(computer_id)
        if computer is None or computer.agent != agent:
            return
        self._detach_agent(computer, StreamCloseReason.COMPUTER_OFFLINE)
        computer.record = computer.record.model_copy(
            update={"online": False, "last_seen_at": datetime.now(UTC)}
        )
        self._inventory.replace_tabs(computer, [redact_tab(tab) for tab in computer.tabs.values()])
        self._send_computers()
        self._send_tabs(computer)

    def report_tab(self, event: events.TabReported) -> None:
        computer = self._inventory.computers.get(event.computer_id)
        if computer and computer.agent == event.agent:
            self._inventory.put_tab(computer, event.tab)
            self._send_tab(event.tab.id)

    def close_tab(self, event: events.TabClosed) -> None:
        computer = self._inventory.computers_by_tab_id.get(event.tab_id)
        if computer and computer.agent == event.agent:
            self._inventory.remove_tab(event.tab_id)
            for phone in self._phones.values():
                phone.close_tab_streams(event.tab_id)
            self._send_to_phones(TabClosedMessage(tab_id=event.tab_id))

    def merge_stored_state(self, state: StoredState, known_ids: Collection[UUID]) -> None:
        """Only `known_ids`, the computers from before `state` was read, can be found removed."""
        inventory = self._inventory
        previous_records = inventory.list_computers()
        toggled_tab_ids = state.muted_tab_ids.symmetric_difference(inventory.muted_tab_ids)
        inventory.muted_tab_ids = state.muted_tab_ids
        for computer_id in known_ids:
            if computer_id not in state.computers:
                self._remove_computer(inventory.computers[computer_id])
        added_computers = []
        for computer_id, record in state.computers.items():
            if computer := inventory.computers.get(computer_id):
                self._rename_computer(computer, record.name)
            else:
                computer = inventory.computers[computer_id] = ComputerEntry(record)
                inventory.replace_tabs(computer, state.tabs_by_computer_id.get(computer_id, ()))
                added_computers.append(computer)
        if inventory.list_computers() != previous_records:
            self._send_computers()
        for computer in added_computers:
            self._send_tabs(computer)
        for tab_id in toggled_tab_ids:
            self._send_tab(tab_id)

    def _rename_computer(self, computer: ComputerEntry, name: str) -> None:
        if name != computer.record.name:
            computer.record = computer.record.model_copy(update={"name": name})
            if computer.agent in self._agents:
                self._agents[computer.agent].outbox.put_message(RenamedMessage(computer_name=name))

    def _remove_computer(self, computer: ComputerEntry) -> None:
        if computer.agent in self._agents:
            self._agents[computer.agent].close_as_revoked(RevokeReason.COMPUTER_REMOVED)
        self._detach_agent(computer, StreamCloseReason.COMPUTER_OFFLINE)
        self._inventory.remove_computer(computer.record.id)

    def _close_replaced_agent(self, address: Address) -> None:
        if agent := self._agents.get(address):
            agent.outbox.close_socket(CloseCode.REPLACED)

    def _detach_agent(self, computer: ComputerEntry, reason: StreamCloseReason) -> None:
        if computer.agent:
            for phone in self._phones.values():
                phone.detach_agent(computer.agent, computer.record.name, reason)
            computer.agent = None

    def _send_computers(self) -> None:
        if self._phones:
            self._send_to_phones(ComputersMessage(computers=self._inventory.list_computers()))

    def _send_tabs(self, computer: ComputerEntry) -> None:
        if self._phones:
            tabs = self._inventory.list_tabs(computer)
            self._send_to_phones(TabsMessage(computer_id=computer.record.id, tabs=tabs))

    def _send_tab(self, tab_id: UUID) -> None:
        if self._phones and (tab := self._inventory.find_tab(tab_id)):
            self._send_to_phones(StateMessage(tab_id=tab.id, state=tab.state, tab=tab))

    def _send_to_phones(self, message: Message) -> None:
        is_list = isinstance(message, ComputersMessage | TabsMessage)
        payload = encode_list_frame(message) if is_list else message.model_dump_json()
        for phone in self._phones.values():
            if phone.is_ready:
                phone.outbox.put_payload(payload)
