"""Posts notifications to the operator's gateway, in gorush's request format."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

import httpx
import structlog

from roamtab_relay.database import SessionFactory
from roamtab_relay.push.models import PushToken
from roamtab_relay.push.schemas import Notification
from roamtab_relay.push.service import list_push_tokens
from roamtab_relay.push.text import format_notification
from roamtab_relay.settings import Settings

GORUSH_PLATFORM_IOS = 1
GORUSH_PUSH_PATH = "/api/push"

logger = structlog.get_logger(__name__)


class PushGateway:
    def __init__(
        self,
        settings: Settings,
        create_database_session: SessionFactory,
        http_client: httpx.AsyncClient,
    ) -> None:
        self._settings = settings
        self._create_database_session = create_database_session
        self._http_client = http_client

    async def send_notification(
        self, account_id: UUID, notification: Notification, excluded_session_ids: Collection[UUID]
    ) -> None:
        """Makes one attempt, because a retry could notify twice."""
        if not self._settings.push_gateway_url:
            return
        async with self._create_database_session() as database:
            tokens = await list_push_tokens(database, account_id, excluded_session_ids)
        if not tokens:
            return
        base_url = str(self._settings.push_gateway_url).rstrip("/").removesuffix(GORUSH_PUSH_PATH)
        body = {"notifications": [self._create_entry(token, notification) for token in tokens]}
        try:
            response = await self._http_client.post(base_url + GORUSH_PUSH_PATH, json=body)
        except httpx.HTTPError as error:
            logger.warning("push_gateway_unreachable", error_type=type(error).__name__)
            return
        if not response.is_success:
            logger.warning("push_gateway_refused", status_code=response.status_code)

    def _create_entry(self, token: PushToken, notification: Notification) -> dict[str, Any]:
        title, message = format_notification(notification, token.language)
        return {
            "tokens": [token.token],
            "platform": GORUSH_PLATFORM_IOS,
            "topic": self._settings.push_topic,
            "title": title,
            "message": message,
            "sound": "default",
            "data": notification.model_dump(mode="json", include={"computer_id", "tab_id"}),
        }
