"""Rate limits, counted in this process or, with REDIS_URL, across all of them."""

import hmac
import math
import time
from dataclasses import dataclass

from limits import parse_many
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from redis.asyncio import BlockingConnectionPool

from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.settings import Settings

REDIS_TIMEOUT_SECONDS = 2
# MemoryStorage scans all of its keys for expired ones after every use, so the keys are spread out.
MEMORY_SHARD_COUNT = 256


@dataclass(frozen=True)
class RateLimit:
    name: str
    rates: str
    """In the notation of the limits package, such as "10/minute; 100/day"."""
    has_local_fallback: bool = False
    """Whether each process counts alone while Redis is down. Never for a limit on guesses."""


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._pool = create_redis_pool(str(settings.redis_url)) if settings.redis_url else None
        self._redis_counter = create_redis_counter(self._pool) if self._pool else None
        self._local_counters = [
            FixedWindowRateLimiter(MemoryStorage()) for _ in range(MEMORY_SHARD_COUNT)
        ]
        self._multiplier = settings.rate_limit_multiplier
        self._hash_key = f"rate-limit {settings.jwt_secret.get_secret_value()}".encode()

    async def close_pool(self) -> None:
        if self._pool:
            await self._pool.aclose()

    async def is_storage_reachable(self) -> bool:
        return self._redis_counter is None or await self._redis_counter.storage.check()

    async def enforce_limit(self, limit: RateLimit, key: object) -> None:
        """Counts one use of `limit` by `key`, and raises `rate_limited` past any of its rates."""
        # A keyed hash, so that no e-mail or network address can be recovered from Redis.
        digest = hmac.digest(self._hash_key, str(key).encode(), "sha256")
        local_counter = self._local_counters[digest[0] % MEMORY_SHARD_COUNT]
        try:
            await self._count_use(self._redis_counter or local_counter, limit, digest)
        except StorageError:
            if not limit.has_local_fallback:
                raise
            await self._count_use(local_counter, limit, digest)

    async def _count_use(
        self, counter: FixedWindowRateLimiter, limit: RateLimit, digest: bytes
    ) -> None:
        identifiers = (limit.name, digest.hex())
        for base_rate in parse_many(limit.rates):
            rate = type(base_rate)(base_rate.amount * self._multiplier, base_rate.multiples)
            if not await counter.hit(rate, *identifiers):
                window = await counter.get_window_stats(rate, *identifiers)
                delay_seconds = max(1, math.ceil(window.reset_time - time.time()))
                raise ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(delay_seconds)})


def create_redis_pool(redis_url: str) -> BlockingConnectionPool:
    """The default pool fails when it is exhausted, so a burst would look like an outage."""
    return BlockingConnectionPool.from_url(
        redis_url,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def create_redis_counter(pool: BlockingConnectionPool) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        "async+redis://",
        implementation="redispy",
        wrap_exceptions=True,
        connection_pool=pool,  # type: ignore[arg-type]
    )
    return FixedWindowRateLimiter(storage)
