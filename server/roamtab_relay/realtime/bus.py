"""The link to the other relay processes."""

import secrets
from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from roamtab_relay.realtime.events import Event


class BusListener(Protocol):
    def receive_event(self, account_id: UUID, event: Event) -> None: ...

    def describe_local_agents(self, account_id: UUID) -> Iterable[Event]:
        """Returns the events from which another process learns this one's part of the account."""

    def detach_process(self, process_id: str) -> None:
        """The process died, or messages to or from it may have been lost."""


class Bus:
    """The bus of a relay that runs alone, where there is no other process to tell."""

    def __init__(self) -> None:
        self.process_id = secrets.token_hex(8)

    async def start_listening(self, listener: BusListener) -> None:
        """Begins to deliver the events of other processes to `listener`."""

    async def stop_listening(self) -> None:
        """Sends what is still queued, and disconnects."""

    async def join_account(self, account_id: UUID) -> None:
        """Returns once the listener has received the account's agents on other processes."""

    def leave_account(self, account_id: UUID) -> None:
        """Stops the delivery of the account's events."""

    def broadcast_event(self, account_id: UUID, event: Event) -> None:
        """Sends `event` to every other process that has joined the account."""

    def send_event(self, process_id: str, account_id: UUID, event: Event) -> None:
        """Sends `event` to one other process, in order with this process's broadcasts."""
