from datetime import datetime
from uuid import UUID

from roamtab_relay.schemas import CamelModel


class Account(CamelModel):
    id: UUID
    email: str | None
    created_at: datetime


class PhoneSession(CamelModel):
    id: UUID
    device_name: str | None
    last_seen_at: datetime
    is_current: bool
