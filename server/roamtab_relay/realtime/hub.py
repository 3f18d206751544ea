"""Assembles the realtime relay of one process, and runs its periodic checks."""

import itertools
import time
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from uuid import UUID

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine

from roamtab_relay.auth.sessions import (
    Principal,
    find_live_session_ids,
    load_principal,
    save_device_name,
)
from roamtab_relay.auth.tokens import AccessClaims
from roamtab_relay.computers.writer import ComputerWriter
from roamtab_relay.database import SessionFactory, open_read_connection
from roamtab_relay.push.gateway import PushGateway
from roamtab_relay.rate_limits import RateLimiter
from roamtab_relay.realtime import events
from roamtab_relay.realtime.agent_connection import AgentConnection
from roamtab_relay.realtime.bus import Bus
from roamtab_relay.realtime.connection import Connection
from roamtab_relay.realtime.errors import CloseCode
from roamtab_relay.realtime.notifier import Notifier
from roamtab_relay.realtime.offline_monitor import OfflineMonitor
from roamtab_relay.realtime.outbox import Outbox
from roamtab_relay.realtime.phone_connection import PhoneConnection
from roamtab_relay.realtime.redis_bus import RedisBus
from roamtab_relay.realtime.registry import RoomRegistry
from roamtab_relay.realtime.room import Room
from roamtab_relay.realtime.throttle import ByteThrottle
from roamtab_relay.session_events import RevokeReason
from roamtab_relay.settings import Settings
from roamtab_relay.tasks import BackgroundTasks

# Each check visits every socket.
TIMEOUT_CHECK_INTERVAL_SECONDS = 3.0
SESSION_CHECK_INTERVAL_SECONDS = 15.0
OFFLINE_CHECK_INTERVAL_SECONDS = 5.0
TAB_WRITE_INTERVAL_SECONDS = 5.0
LAST_SEEN_WRITE_INTERVAL_SECONDS = 20.0


class Hub:
    """Implements `SessionEvents` for the HTTP API."""

    def __init__(
        self,
        bus: Bus,
        engine: AsyncEngine,
        create_database_session: SessionFactory,
        rate_limiter: RateLimiter,
        gateway: PushGateway,
    ) -> None:
        self._bus = bus
        self._engine = engine
        self._create_database_session = create_database_session
        self._tasks = BackgroundTasks()
        self._writer = ComputerWriter(engine)
        self._notifier = Notifier(create_database_session, rate_limiter, gateway, self._tasks)
        self._socket_counter = itertools.count()
        self.rooms = RoomRegistry(bus, self._create_room)

    async def start_tasks(self) -> None:
        tasks = self._tasks
        monitor = OfflineMonitor(self._create_database_session, self.rooms, self._notifier, tasks)
        await self._bus.start_listening(self.rooms)
        tasks.start_periodic_task(self._close_timed_out_sockets, TIMEOUT_CHECK_INTERVAL_SECONDS)
        tasks.start_periodic_task(self._check_open_sessions, SESSION_CHECK_INTERVAL_SECONDS)
        tasks.start_periodic_task(monitor.check_computers, OFFLINE_CHECK_INTERVAL_SECONDS)
        tasks.start_periodic_task(self._writer.flush_writes, TAB_WRITE_INTERVAL_SECONDS)
        tasks.start_periodic_task(self._writer.write_last_seen, LAST_SEEN_WRITE_INTERVAL_SECONDS)

    async def stop_tasks(self) -> None:
        await self._tasks.cancel_tasks()
        await self._bus.stop_listening()

    async def revoke_sessions(
        self, account_id: UUID, session_ids: Collection[UUID], reason: RevokeReason
    ) -> None:
        event = events.SessionsRevoked(session_ids=set(session_ids), reason=reason)
        self.rooms.publish_event(account_id, event)

    async def publish_computers(self, account_id: UUID) -> None:
        self.rooms.publish_event(account_id, events.StoredStateChanged())

    @asynccontextmanager
    async def register_socket(
        self, claims: AccessClaims, outbox: Outbox
    ) -> AsyncIterator[tuple[Connection, ByteThrottle]]:
        """Registers a socket during the block. Raises `unauthorized` if its session has ended."""
        async with self.rooms.open_room(claims.account_id) as room:
            connection = self._create_connection(
                room, await self._load_principal(room, claims), outbox
            )
            room.add_connection(connection)
            try:
                yield connection, room.throttle
            finally:
                room.remove_connection(connection.address)
                await connection.announce_disconnection()

    async def _load_principal(self, room: Room, claims: AccessClaims) -> Principal:
        """Queries again after a revocation during the query, which found no socket to close."""
        while True:
            revocation_count = room.revocation_count
            async with open_read_connection(self._engine) as database:
                principal = await load_principal(database, claims)
            if room.revocation_count == revocation_count:
                return principal

    def _create_room(self, account_id: UUID) -> Room:
        return Room(account_id, self._bus, self._engine, self._notifier, self._tasks)

    def _create_connection(
        self, room: Room, principal: Principal, outbox: Outbox
    ) -> PhoneConnection | AgentConnection:
        address = events.Address(self._bus.process_id, next(self._socket_counter))
        if principal.computer_id is None:
            return PhoneConnection(
                address,
                principal,
                outbox,
                room.router,
                room.inventory,
                lambda name: self._tasks.start_task(
                    self._save_device_name(principal.session_id, name)
                ),
            )
        return AgentConnection(
            address, principal, outbox, room.router, room.inventory, self._writer, self._notifier
        )

    async def _save_device_name(self, session_id: UUID, device_name: str) -> None:
        async with self._create_database_session() as database:
            await save_device_name(database, session_id, device_name)

    async def _close_timed_out_sockets(self) -> None:
        now = time.monotonic()
        for connection in self.rooms.list_connections():
            if connection.has_timed_out(now):
                connection.outbox.close_socket(CloseCode.TIMEOUT)

    async def _check_open_sessions(self) -> None:
        """Closes the sockets of sessions that expired, or whose revocation Redis lost."""
        connections = self.rooms.list_connections()
        if not connections:
            return
        session_ids = {connection.principal.session_id for connection in connections}
        async with self._create_database_session() as database:
            live_session_ids = await find_live_session_ids(database, session_ids)
        for connection in connections:
            if connection.principal.session_id not in live_session_ids:
                connection.close_as_revoked(RevokeReason.SIGNED_OUT)


@asynccontextmanager
async def run_hub(
    settings: Settings,
    engine: AsyncEngine,
    create_database_session: SessionFactory,
    rate_limiter: RateLimiter,
    http_client: httpx.AsyncClient,
) -> AsyncIterator[Hub]:
    bus = RedisBus(str(settings.redis_url)) if settings.redis_url else Bus()
    gateway = PushGateway(settings, create_database_session, http_client)
    hub = Hub(bus, engine, create_database_session, rate_limiter, gateway)
    await hub.start_tasks()
    try:
        yield hub
    finally:
        await hub.stop_tasks()
