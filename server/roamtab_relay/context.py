"""The resources that live as long as one relay process."""

from dataclasses import dataclass

import httpx

from roamtab_relay.database import SessionFactory
from roamtab_relay.rate_limits import RateLimiter
from roamtab_relay.session_events import SessionEvents
from roamtab_relay.settings import Settings


@dataclass(frozen=True)
class RelayContext:
    settings: Settings
    create_database_session: SessionFactory
    rate_limiter: RateLimiter
    session_events: SessionEvents
    http_client: httpx.AsyncClient
