"""Fixtures of the whole suite: a throwaway migrated database, and real relays on free ports."""

from contextlib import AsyncExitStack

import pytest
from argon2 import PasswordHasher, profiles
from hypothesis import settings as hypothesis_settings

from roamtab_relay.auth import passwords
from roamtab_relay.database import create_engine, create_session_factory
from tests.support.clients import sign_up
from tests.support.databases import create_migrated_database
from tests.support.fake_apple import run_fake_apple
from tests.support.mail import run_mail_server
from tests.support.pairs import connect_pair
from tests.support.redis_server import run_redis_server
from tests.support.relays import run_relay, run_relay_process
from tests.support.sockets import SocketFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def use_cheap_password_hashes(monkeypatch):
    """Nearly every test signs up. Relays in child processes keep the real cost."""
    monkeypatch.setattr(passwords, "HASHER", PasswordHasher.from_parameters(profiles.CHEAPEST))


@pytest.fixture(scope="session")
async def database_url():
    """Tests share one database, and each creates its own accounts for isolation."""
    async with create_migrated_database() as url:
        yield url


@pytest.fixture
async def database(database_url):
    """A SQLAlchemy session, for arranging and inspecting rows."""
    engine = create_engine(database_url)
    async with create_session_factory(engine)() as session:
        yield session
    await engine.dispose()


@pytest.fixture(scope="session")
async def mailbox():
    async with run_mail_server() as running_mailbox:
        yield running_mailbox


@pytest.fixture(scope="session")
async def apple(tmp_path_factory):
    async with run_fake_apple(tmp_path_factory.mktemp("apple")) as fake_apple:
        yield fake_apple


@pytest.fixture(scope="session")
async def relay(database_url, mailbox, apple):
    """A relay in this process, with mail and Apple set up and the rate limits lifted."""
    settings = {"database_url": database_url} | mailbox.relay_settings | apple.relay_settings
    async with run_relay(**settings) as running_relay:
        yield running_relay


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_relay(database_url, exit_stack):
    """Starts another relay in this process. Keyword arguments override its `Settings`."""

    def start_server(**overrides):
        overrides.setdefault("database_url", database_url)
        return exit_stack.enter_async_context(run_relay(**overrides))

    return start_server


@pytest.fixture
def start_relay_process(database_url, exit_stack):
    """Runs `roamtab-relay serve ARGUMENTS`. Keyword arguments are environment variables."""

    def start_server(*arguments, **variables):
        variables.setdefault("DATABASE_URL", database_url)
        return exit_stack.enter_async_context(run_relay_process(*arguments, **variables))

    return start_server


@pytest.fixture
async def phone(relay):
    """The first phone of a new account."""
    return await sign_up(relay)


@pytest.fixture(scope="session")
async def redis_url():
    async with run_redis_server() as server:
        yield server.url


@pytest.fixture(scope="session")
async def linked_relays(database_url, redis_url):
    """Two relays in this process that share only PostgreSQL and Redis."""
    settings = {"database_url": database_url, "redis_url": redis_url}
    async with run_relay(**settings) as first, run_relay(**settings) as second:
        yield first, second


@pytest.fixture(params=["one_process", "two_processes"])
def relays(request, relay):
    """The phone's relay and the agent's. A test that takes this runs with and without Redis."""
    is_alone = request.param == "one_process"
    return (relay, relay) if is_alone else request.getfixturevalue("linked_relays")


@pytest.fixture
async def sockets(exit_stack):
    """Takes `exit_stack`, so that the sockets end before the relays that a test started."""
    factory = SocketFactory()
    yield factory
    factory.abort_sockets()


@pytest.fixture
async def pair(sockets, relays):
    return await connect_pair(sockets, *relays)
