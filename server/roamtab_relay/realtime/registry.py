"""The rooms of this process. A room exists while a socket or a request of its account uses it."""

from collections import Counter
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

from roamtab_relay.realtime.bus import Bus
from roamtab_relay.realtime.connection import Connection
from roamtab_relay.realtime.events import Event
from roamtab_relay.realtime.room import Room


class RoomRegistry:
    def __init__(self, bus: Bus, create_room: Callable[[UUID], Room]) -> None:
        self._bus = bus
        self._create_room = create_room
        self._rooms: dict[UUID, Room] = {}
        self._reference_counts = Counter[UUID]()

    @asynccontextmanager
    async def open_room(
        self, account_id: UUID, *, should_reload: bool = False
    ) -> AsyncIterator[Room]:
        if account_id not in self._rooms:
            self._rooms[account_id] = self._create_room(account_id)
        room = self._rooms[account_id]
        self._reference_counts[account_id] += 1
        try:
            await room.load_state(should_reload=should_reload)
            yield room
        finally:
            self._reference_counts[account_id] -= 1
            if self._reference_counts[account_id] == 0:
                del self._reference_counts[account_id], self._rooms[account_id]
                self._bus.leave_account(account_id)

    def list_connections(self) -> list[Connection]:
        rooms = self._rooms.values()
        return [connection for room in rooms for connection in room.router.connections.values()]

    def publish_event(self, account_id: UUID, event: Event) -> None:
        """Reaches the account's sockets on every process, whether or not it has a room here."""
        self.receive_event(account_id, event)
        self._bus.broadcast_event(account_id, event)

    def receive_event(self, account_id: UUID, event: Event) -> None:
        if room := self._rooms.get(account_id):
            room.apply_event(event)

    def describe_local_agents(self, account_id: UUID) -> Iterable[Event]:
        room = self._rooms.get(account_id)
        return room.describe_local_agents() if room else ()

    def detach_process(self, process_id: str) -> None:
        for room in self._rooms.values():
            room.detach_process(process_id)
