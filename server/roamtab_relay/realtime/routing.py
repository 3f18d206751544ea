"""Carries events between the sockets of one account, wherever they are connected.

Sockets are looked up only within the account, so an event cannot reach another account.
"""

from collections.abc import Callable
from uuid import UUID

from roamtab_relay.realtime.bus import Bus
from roamtab_relay.realtime.connection import Connection
from roamtab_relay.realtime.events import Address, Event, FrameForwarded


class EventRouter:
    def __init__(self, account_id: UUID, bus: Bus, apply_event: Callable[[Event], None]) -> None:
        self.account_id = account_id
        self.process_id = bus.process_id
        self.connections: dict[Address, Connection] = {}
        self._bus = bus
        self._apply_event = apply_event

    def publish_event(self, event: Event) -> None:
        """Applies `event` here and in every other process of the account."""
        self._apply_event(event)
        self._bus.broadcast_event(self.account_id, event)

    def send_event(self, process_id: str, event: Event) -> None:
        if process_id == self.process_id:
            self._apply_event(event)
        else:
            self._bus.send_event(process_id, self.account_id, event)

    def send_frame(self, source: Address, target: Address, frame: bytes) -> None:
        """The hot path: within one process, it creates no event."""
        if connection := self.connections.get(target):
            connection.deliver_frame(source, frame)
        elif target.process_id != self.process_id:
            event = FrameForwarded(source=source, target=target, frame=frame)
            self._bus.send_event(target.process_id, self.account_id, event)
