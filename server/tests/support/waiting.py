import asyncio
import inspect

# Long, because it only bounds a failing test.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate):
    """Returns the first truthy result of `predicate`, which may be async."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
