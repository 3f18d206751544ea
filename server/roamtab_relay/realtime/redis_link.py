"""One pair of Redis connections, which keeps messages in order and fails rather than retries."""

import asyncio
import itertools
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

CONNECT_TIMEOUT_SECONDS = 5
MAX_QUEUED_BYTES = 64 * 1024 * 1024

LINK_ERRORS = (RedisError, OSError)


@dataclass(slots=True)
class Publication:
    channel: str
    line: str
    subscriber_count: asyncio.Future[int] | None = None


class RedisLink:
    def __init__(self, redis: Redis, pubsub: PubSub, receive_line: Callable[[bytes], None]) -> None:
        self.channels: set[str] = set()
        self._redis = redis
        self._pubsub = pubsub
        self._receive_line = receive_line
        self._publications = asyncio.Queue[Publication]()
        self._queued_bytes = 0
        # Each entry is the channels to add with the future of their confirmation, or one to drop.
        self._subscriptions = asyncio.Queue[tuple[tuple[str, ...], asyncio.Future[None] | None]]()
        self._confirmations = asyncio.Queue[None]()
        self._failures = asyncio.Queue[str]()

    async def subscribe_channels(self, *channels: str) -> None:
        """Returns once Redis has confirmed the subscriptions."""
        confirmation = asyncio.Future[None]()
        self.channels.update(channels)
        self._subscriptions.put_nowait((channels, confirmation))
        await asyncio.shield(confirmation)

    def unsubscribe_channel(self, channel: str) -> None:
        self.channels.discard(channel)
        self._subscriptions.put_nowait(((channel,), None))

    def publish_line(self, channel: str, line: str) -> None:
        """`line` must not contain a line feed."""
        self._enqueue_publication(Publication(channel, line))

    async def publish_and_count_subscribers(self, channel: str, line: str) -> int:
        """Returns the number of subscribers that received `line`."""
        subscriber_count = asyncio.Future[int]()
        self._enqueue_publication(Publication(channel, line, subscriber_count))
        return await asyncio.shield(subscriber_count)

    async def flush_publications(self) -> None:
        await self._publications.join()

    def report_failure(self, reason: str) -> None:
        self._failures.put_nowait(reason)

    async def run_loops(self) -> None:
        """Ends only by raising a group of `LINK_ERRORS`."""
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._read_messages())
            tasks.create_task(self._write_publications())
            tasks.create_task(self._write_subscriptions())
            raise ConnectionError(await self._failures.get())

    def _enqueue_publication(self, publication: Publication) -> None:
        self._queued_bytes += len(publication.line)
        if self._queued_bytes > MAX_QUEUED_BYTES:
            self.report_failure(f"more than {MAX_QUEUED_BYTES} bytes are queued for Redis")
        else:
            self._publications.put_nowait(publication)

    async def _read_messages(self) -> None:
        while True:
            message = await self._pubsub.get_message(timeout=None)
            if message and message["type"] == "message":
                for line in message["data"].split(b"\n"):
                    self._receive_line(line)
            elif message and message["type"] == "subscribe":
                self._confirmations.put_nowait(None)

    async def _write_subscriptions(self) -> None:
        while True:
            channels, confirmation = await self._subscriptions.get()
            if confirmation is None:
                await self._pubsub.unsubscribe(*channels)
                continue
            await self._pubsub.subscribe(*channels)
            for _ in channels:
                await self._confirmations.get()
            confirmation.set_result(None)

    async def _write_publications(self) -> None:
        """Sends the whole queue in one round trip, and each run on a channel as one message."""
        while True:
            batch = [await self._publications.get()]
            batch += [self._publications.get_nowait() for _ in range(self._publications.qsize())]
            runs = [list(run) for _, run in itertools.groupby(batch, lambda item: item.channel)]
            pipeline = self._redis.pipeline(transaction=False)
            for run in runs:
                pipeline.publish(run[0].channel, "\n".join(item.line for item in run))
            for run, subscriber_count in zip(runs, await pipeline.execute(), strict=True):
                for publication in run:
                    self._queued_bytes -= len(publication.line)
                    self._publications.task_done()
                    if publication.subscriber_count:
                        publication.subscriber_count.set_result(subscriber_count)


@asynccontextmanager
async def open_link(
    redis_url: str, receive_line: Callable[[bytes], None]
) -> AsyncIterator[RedisLink]:
    """If the link fails, the block is cancelled and a group of `LINK_ERRORS` is raised."""
    redis = Redis.from_url(
        redis_url,
        socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_timeout=None,
        # A silent reconnect would hide lost messages, and a retry could repeat a keystroke.
        retry=Retry(NoBackoff(), retries=0),
    )
    async with redis, redis.pubsub() as pubsub, asyncio.TaskGroup() as tasks:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            await pubsub.connect()  # type: ignore[no-untyped-call]
        link = RedisLink(redis, pubsub, receive_line)
        task = tasks.create_task(link.run_loops())
        yield link
        task.cancel()
