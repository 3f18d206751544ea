"""Gives each notification to each phone once: over its socket, or else through the gateway."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from roamtab_relay.computers.schemas import Computer, Tab, TabState
from roamtab_relay.computers.storage import claim_prompt_notification
from roamtab_relay.database import SessionFactory
from roamtab_relay.push.gateway import PushGateway
from roamtab_relay.push.schemas import Notification, NotificationKind
from roamtab_relay.push.text import abbreviate_directory
from roamtab_relay.rate_limits import RateLimiter
from roamtab_relay.realtime import events, limits
from roamtab_relay.realtime.inventory import Inventory
from roamtab_relay.realtime.messages.agent import AttentionMessage
from roamtab_relay.realtime.routing import EventRouter
from roamtab_relay.tasks import BackgroundTasks

CLAIM_TIMEOUT_SECONDS = 3.0


@dataclass
class Offer:
    notification: Notification
    claiming_session_ids: set[UUID] = field(default_factory=set)


def create_notification(kind: NotificationKind, computer: Computer, tab: Tab) -> Notification:
    return Notification(
        kind=kind,
        computer_id=computer.id,
        computer_name=computer.name,
        tab_id=tab.id,
        directory=abbreviate_directory(tab.cwd, computer.home_directory),
    )


class Notifier:
    """The process that makes an offer decides every claim on it, so no phone is notified twice."""

    def __init__(
        self,
        create_database_session: SessionFactory,
        rate_limiter: RateLimiter,
        gateway: PushGateway,
        tasks: BackgroundTasks,
    ) -> None:
        self._create_database_session = create_database_session
        self._rate_limiter = rate_limiter
        self._gateway = gateway
        self._tasks = tasks
        self._offers: dict[UUID, Offer] = {}

    def notify_waiting(
        self, router: EventRouter, inventory: Inventory, attention: AttentionMessage
    ) -> None:
        self._tasks.start_task(self._deliver_waiting(router, inventory, attention))

    async def notify_offline(self, router: EventRouter, computer: Computer, tab: Tab) -> None:
        notification = create_notification(NotificationKind.COMPUTER_OFFLINE, computer, tab)
        claiming_session_ids = await self._offer_notification(router, notification)
        await self._gateway.send_notification(router.account_id, notification, claiming_session_ids)

    def grant_claim(self, router: EventRouter, claim: events.NotificationClaimed) -> None:
        """A late claim gets nothing, because the notification has gone to the gateway."""
        offer = self._offers.get(claim.notification_id)
        if offer and claim.session_id not in offer.claiming_session_ids:
            offer.claiming_session_ids.add(claim.session_id)
            grant = events.NotificationGranted(phone=claim.phone, notification=offer.notification)
            router.send_event(claim.phone.process_id, grant)

    async def _deliver_waiting(
        self, router: EventRouter, inventory: Inventory, attention: AttentionMessage
    ) -> None:
        tab = inventory.find_tab(attention.tab_id)
        if tab is None:
            return
        computer = inventory.computers[tab.computer_id].record
        if not await limits.is_within_limit(self._rate_limiter, limits.NOTIFICATIONS, computer.id):
            return
        async with self._create_database_session() as database:
            if not await claim_prompt_notification(database, tab, attention.prompt_id):
                return
        notification = create_notification(NotificationKind.WAITING, computer, tab)
        claiming_session_ids = await self._offer_notification(router, notification)
        if is_still_waiting(inventory.find_tab(tab.id), attention.prompt_id):
            await self._gateway.send_notification(
                router.account_id, notification, claiming_session_ids
            )

    async def _offer_notification(
        self, router: EventRouter, notification: Notification
    ) -> set[UUID]:
        """Returns the sessions that claimed the notification in time."""
        notification_id = uuid4()
        self._offers[notification_id] = Offer(notification)
        router.publish_event(
            events.NotificationOffered(
                notification_id=notification_id, process_id=router.process_id
            )
        )
        await asyncio.sleep(CLAIM_TIMEOUT_SECONDS)
        return self._offers.pop(notification_id).claiming_session_ids


def is_still_waiting(tab: Tab | None, prompt_id: UUID) -> bool:
    if tab is None or tab.state != TabState.WAITING:
        return False
    return tab.prompt is None or tab.prompt.id == prompt_id
