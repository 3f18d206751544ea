import pytest

from roamtab_relay.realtime import notifier
from tests.support.databases import create_migrated_database
from tests.support.fake_push_gateway import run_fake_push_gateway


@pytest.fixture(scope="package")
async def private_database_url():
    """Any relay on a database may claim an offline notification, so these tests have their own."""
    async with create_migrated_database() as url:
        yield url


@pytest.fixture
async def gateway(exit_stack):
    return await exit_stack.enter_async_context(run_fake_push_gateway())


@pytest.fixture(params=["one_process", "two_processes"])
def redis_url_or_none(request):
    return request.getfixturevalue("redis_url") if request.param == "two_processes" else None


@pytest.fixture
def start_relays(start_relay, gateway, private_database_url, redis_url_or_none):
    """Starts the phone's relay and the agent's, which are the same one without Redis."""

    async def start_servers():
        settings = {
            "database_url": private_database_url,
            "push_gateway_url": gateway.url,
            "redis_url": redis_url_or_none,
        }
        first = await start_relay(**settings)
        return first, await start_relay(**settings) if redis_url_or_none else first

    return start_servers


@pytest.fixture
async def relays(start_relays):
    return await start_relays()


@pytest.fixture
def no_claim_delay(monkeypatch):
    """Sends each notification to the gateway at once."""
    monkeypatch.setattr(notifier, "CLAIM_TIMEOUT_SECONDS", 0)
