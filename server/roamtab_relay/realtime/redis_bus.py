"""Links relay processes through Redis pub/sub, which stores nothing.

Each process listens on a channel of its own, on one for heartbeats, and on one for each account
that has a room in it. Pub/sub can lose messages, so a process counts its connections to Redis as
generations. When a generation ends, all processes discard the state that arrived through it, and
the next one announces its agents again.
"""

import asyncio
import time
from contextlib import suppress
from typing import Annotated, Literal
from uuid import UUID

import structlog
from pydantic import BaseModel, Field

from roamtab_relay.failures import log_and_suppress, log_failure
from roamtab_relay.realtime.bus import Bus, BusListener
from roamtab_relay.realtime.events import Event
from roamtab_relay.realtime.process_table import ProcessTable
from roamtab_relay.realtime.redis_link import LINK_ERRORS, RedisLink, open_link
from roamtab_relay.tasks import BackgroundTasks

HEARTBEAT_INTERVAL_SECONDS = 2.0
PROCESS_TIMEOUT_SECONDS = 10.0
RECONNECT_DELAY_SECONDS = 0.5
JOIN_TIMEOUT_SECONDS = 2.0
FLUSH_TIMEOUT_SECONDS = 1.0

HEARTBEAT_CHANNEL = "roamtab:heartbeats"

logger = structlog.get_logger(__name__)


class Signal(BaseModel):
    """A `sync_request` is answered with the account's agents, and then `sync_done`."""

    type: Literal["heartbeat", "sync_request", "sync_done"]


class Envelope(BaseModel):
    process_id: str
    generation: int
    account_id: UUID | None
    payload: Annotated[Event | Signal, Field(discriminator="type")]


def get_account_channel(account_id: UUID) -> str:
    return f"roamtab:account:{account_id}"


def get_process_channel(process_id: str) -> str:
    return f"roamtab:process:{process_id}"


def get_first_error(error: Exception) -> Exception:
    return get_first_error(error.exceptions[0]) if isinstance(error, ExceptionGroup) else error


class RedisBus(Bus):
    _listener: BusListener
    _processes: ProcessTable

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._redis_url = redis_url
        self._link: RedisLink | None = None
        self._generation = 0
        self._account_ids: set[UUID] = set()
        self._sync_answers: dict[UUID, asyncio.Semaphore] = {}
        self._last_echo_at = 0.0
        self._has_tried_to_connect = asyncio.Event()
        self._tasks = BackgroundTasks()

    async def start_listening(self, listener: BusListener) -> None:
        self._listener = listener
        self._processes = ProcessTable(listener.detach_process)
        self._tasks.start_task(self._run_reconnect_loop())
        await self._has_tried_to_connect.wait()

    async def stop_listening(self) -> None:
        if self._link:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._link.flush_publications(), FLUSH_TIMEOUT_SECONDS)
        await self._tasks.cancel_tasks()

    async def join_account(self, account_id: UUID) -> None:
        self._account_ids.add(account_id)
        if (link := self._link) is None:
            return
        channel = get_account_channel(account_id)
        answers = self._sync_answers[account_id] = asyncio.Semaphore(0)
        try:
            async with asyncio.timeout(JOIN_TIMEOUT_SECONDS):
                await link.subscribe_channels(channel)
                request = self._encode_envelope(account_id, Signal(type="sync_request"))
                subscriber_count = await link.publish_and_count_subscribers(channel, request)
                for _ in range(subscriber_count - 1):
                    await answers.acquire()
        except TimeoutError:
            # Late answers still arrive as events, and a new generation asks again.
            logger.warning("account_sync_timed_out")
        finally:
            del self._sync_answers[account_id]

    def leave_account(self, account_id: UUID) -> None:
        self._account_ids.discard(account_id)
        if self._link:
            self._link.unsubscribe_channel(get_account_channel(account_id))

    def broadcast_event(self, account_id: UUID, event: Event) -> None:
        self._publish_payload(get_account_channel(account_id), account_id, event)

    def send_event(self, process_id: str, account_id: UUID, event: Event) -> None:
        self._publish_payload(get_process_channel(process_id), account_id, event)

    def _publish_payload(
        self, channel: str, account_id: UUID | None, payload: Event | Signal
    ) -> None:
        if self._link:
            self._link.publish_line(channel, self._encode_envelope(account_id, payload))

    def _encode_envelope(self, account_id: UUID | None, payload: Event | Signal) -> str:
        return Envelope(
            process_id=self.process_id,
            generation=self._generation,
            account_id=account_id,
            payload=payload,
        ).model_dump_json()

    async def _run_reconnect_loop(self) -> None:
        while True:
            try:
                async with open_link(self._redis_url, self._receive_envelope) as link:
                    await self._run_generation(link)
            except* LINK_ERRORS as errors:
                log_failure("redis_link", get_first_error(errors))
            except* Exception as errors:
                log_failure("redis_link", errors)
            finally:
                self._link = None
                self._processes.detach_processes()
                self._has_tried_to_connect.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _run_generation(self, link: RedisLink) -> None:
        """Returns if its own heartbeats, which test both connections, stop coming back."""
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            await link.subscribe_channels(HEARTBEAT_CHANNEL, get_process_channel(self.process_id))
            while missing_channels := self._list_missing_channels(link):
                await link.subscribe_channels(*missing_channels)
        self._generation += 1
        self._link = link
        for account_id in self._account_ids:
            for event in self._listener.describe_local_agents(account_id):
                self.broadcast_event(account_id, event)
            self._publish_payload(
                get_account_channel(account_id), account_id, Signal(type="sync_request")
            )
        self._has_tried_to_connect.set()
        self._last_echo_at = time.monotonic()
        while time.monotonic() - self._last_echo_at < PROCESS_TIMEOUT_SECONDS:
            self._processes.expire_processes(PROCESS_TIMEOUT_SECONDS)
            self._publish_payload(HEARTBEAT_CHANNEL, None, Signal(type="heartbeat"))
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)

    def _list_missing_channels(self, link: RedisLink) -> set[str]:
        return set(map(get_account_channel, self._account_ids)) - link.channels

    def _receive_envelope(self, data: bytes) -> None:
        with log_and_suppress("receive_envelope"):
            envelope = Envelope.model_validate_json(data)
            if envelope.process_id == self.process_id:
                self._last_echo_at = time.monotonic()
            elif not self._processes.record_message(envelope.process_id, envelope.generation):
                # The sender does not know that it was detached; a new generation tells it.
                if self._link:
                    self._link.report_failure("a process that was presumed dead is alive")
            elif envelope.account_id:
                self._dispatch_payload(envelope.process_id, envelope.account_id, envelope.payload)

    def _dispatch_payload(self, process_id: str, account_id: UUID, payload: Event | Signal) -> None:
        if not isinstance(payload, Signal):
            self._listener.receive_event(account_id, payload)
        elif payload.type == "sync_request":
            for event in self._listener.describe_local_agents(account_id):
                self.send_event(process_id, account_id, event)
            self._publish_payload(
                get_process_channel(process_id), account_id, Signal(type="sync_done")
            )
        elif answers := self._sync_answers.get(account_id):
            answers.release()
