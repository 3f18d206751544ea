"""Rate limits of the socket, counted per session."""

from roamtab_relay.errors import ApiError
from roamtab_relay.rate_limits import RateLimit, RateLimiter
from roamtab_relay.realtime.errors import CloseCode, SocketError
from roamtab_relay.realtime.messages.base import SocketErrorCode

# The limiter may be in Redis, so it counts batches of messages rather than each one.
MESSAGES_PER_BATCH = 100
# A large message counts once more for each of these.
BYTES_PER_MESSAGE = 32 * 1024

SOCKETS = RateLimit("sockets-by-session", "120/minute", has_local_fallback=True)
# Counted apart, so that whoever holds an expired token cannot use up the session's `SOCKETS`.
REFRESHING_SOCKETS = RateLimit(
    "refreshing-sockets-by-session", "20/minute", has_local_fallback=True
)
PHONE_MESSAGE_BATCHES = RateLimit(
    "phone-message-batches", "100 per 10 seconds", has_local_fallback=True
)
AGENT_MESSAGE_BATCHES = RateLimit(
    "agent-message-batches", "500 per 10 seconds", has_local_fallback=True
)
NOTIFICATIONS = RateLimit("notifications-by-computer", "120/minute", has_local_fallback=True)


async def is_within_limit(rate_limiter: RateLimiter, limit: RateLimit, key: object) -> bool:
    try:
        await rate_limiter.enforce_limit(limit, key)
    except ApiError:
        return False
    return True


async def enforce_limit(rate_limiter: RateLimiter, limit: RateLimit, key: object) -> None:
    if not await is_within_limit(rate_limiter, limit, key):
        text = "Too many requests. Wait a little and try again."
        raise SocketError(SocketErrorCode.RATE_LIMITED, text, close_code=CloseCode.RATE_LIMITED)
