"""Fixtures of the whole suite: a throwaway migrated database, and real relays on free ports."""

import asyncio
from contextlib import AsyncExitStack

import pytest
from hypothesis import settings as hypothesis_settings

from roamtab_relay.database import create_engine, create_session_factory
from roamtab_relay.operations.schema import migrate_database
from tests.support.clients import sign_up
from tests.support.databases import create_temporary_database
from tests.support.relays import run_relay, run_relay_process

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    """Tests share one database, and stay apart by each creating its own accounts."""
    async with create_temporary_database() as url:
        await asyncio.to_thread(migrate_database, url)
        yield url


@pytest.fixture
async def database(database_url):
    """A SQLAlchemy session, for arranging and inspecting rows."""
    engine = create_engine(database_url)
    async with create_session_factory(engine)() as session:
        yield session
    await engine.dispose()


@pytest.fixture(scope="session")
async def relay(database_url):
    """A relay in this process, with the rate limits lifted."""
    async with run_relay(database_url=database_url) as running_relay:
        yield running_relay


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_relay(database_url, exit_stack):
    """Starts another relay in this process. Keyword arguments override its `Settings`."""

    def start(**overrides):
        overrides.setdefault("database_url", database_url)
        return exit_stack.enter_async_context(run_relay(**overrides))

    return start


@pytest.fixture
def start_relay_process(database_url, exit_stack):
    """Runs `roamtab-relay serve ARGUMENTS`. Keyword arguments are environment variables."""

    def start(*arguments, **variables):
        variables.setdefault("DATABASE_URL", database_url)
        return exit_stack.enter_async_context(run_relay_process(*arguments, **variables))

    return start


@pytest.fixture
async def phone(relay):
    """The first phone of a new account."""
    return await sign_up(relay)
