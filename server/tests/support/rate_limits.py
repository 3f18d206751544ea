from contextlib import suppress

from limits import parse_many

from roamtab_relay.errors import ApiError


def get_allowance(limit):
    return parse_many(limit.rates)[0].amount


async def exhaust_limit(relay, limit, key):
    """Uses up `limit` without the cost of that many requests."""
    with suppress(ApiError):
        for _ in range(get_allowance(limit)):
            await relay.app.state.context.rate_limiter.enforce_limit(limit, key)
