from enum import StrEnum
from typing import Annotated
from uuid import UUID

from roamtab_relay.schemas import CamelModel, constrain_line


class NotificationKind(StrEnum):
    WAITING = "waiting"
    COMPUTER_OFFLINE = "computer_offline"


class Notification(CamelModel):
    """Names the computer and the directory, never terminal text."""

    kind: NotificationKind
    computer_id: UUID
    computer_name: str
    tab_id: UUID
    directory: str


class PushTokenRequest(CamelModel):
    token: Annotated[str, constrain_line(min_length=1, max_length=512)]
    language: Annotated[str, constrain_line(min_length=1, max_length=64)] = "en"
