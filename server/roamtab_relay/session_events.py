"""What the HTTP API tells open sockets, without depending on the realtime package."""

from collections.abc import Collection
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID


class RevokeReason(StrEnum):
    SIGNED_OUT = auto()
    PASSWORD_RESET = auto()
    COMPUTER_REMOVED = auto()
    ACCOUNT_DELETED = auto()
    TOKEN_REUSED = auto()


class SessionEvents(Protocol):
    """Each method is called after the change is committed, and reaches every relay process."""

    async def revoke_sessions(
        self, account_id: UUID, session_ids: Collection[UUID], reason: RevokeReason
    ) -> None:
        """Sends `revoked` to the sockets of `session_ids`, and closes them."""

    async def publish_computers(self, account_id: UUID) -> None:
        """Sends the current list of computers to the account's phones."""
