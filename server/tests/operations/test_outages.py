"""An outage is answered with 503, because a 401 would sign the user out."""

import asyncio
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import pytest

from tests.support.clients import PASSWORD, create_client, get_refusal, sign_up
from tests.support.databases import create_migrated_database, execute_on_server
from tests.support.programs import reserve_port

UNAVAILABLE = (503, "service_unavailable")


@asynccontextmanager
async def refuse_connections(database_url):
    name = urlsplit(database_url).path.removeprefix("/")
    await execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    await execute_on_server(
        f"SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = '{name}'"
    )
    yield
    await execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


async def list_refusals(relay, phone):
    headers = {"Authorization": f"Bearer {phone.access_token}"}
    responses = await asyncio.gather(
        relay.client.get("/ready"),
        relay.client.get("/account", headers=headers),
        relay.client.post("/auth/refresh", json={"refreshToken": phone.refresh_token}),
        relay.client.post("/auth/login", json={"email": phone.email, "password": PASSWORD}),
    )
    return {get_refusal(response) for response in responses}


async def test_session_survives_a_database_restart(start_relay, exit_stack):
    url = await exit_stack.enter_async_context(create_migrated_database())
    relay = await start_relay(database_url=url)
    phone = await sign_up(relay)
    async with refuse_connections(url):
        assert await list_refusals(relay, phone) == {UNAVAILABLE}
    assert await list_refusals(relay, phone) == {(200, None)}


async def test_unreachable_database_gives_503(start_relay, phone):
    relay = await start_relay(database_url=f"postgresql://127.0.0.1:{reserve_port()}/roamtab")
    assert await list_refusals(relay, phone) == {UNAVAILABLE}


@pytest.fixture
async def relay_without_redis(start_relay):
    return await start_relay(redis_url=f"redis://127.0.0.1:{reserve_port()}")


async def test_relay_is_not_ready_while_redis_is_down(relay_without_redis):
    assert get_refusal(await relay_without_redis.client.get("/ready")) == UNAVAILABLE


async def test_password_is_not_checked_while_guesses_cannot_be_counted(relay_without_redis, phone):
    body = {"email": phone.email, "password": PASSWORD}
    assert (
        get_refusal(await relay_without_redis.client.post("/auth/login", json=body)) == UNAVAILABLE
    )


async def test_phone_can_refresh_and_sign_out_while_redis_is_down(relay_without_redis, phone):
    body = {"refreshToken": phone.refresh_token}
    response = await relay_without_redis.client.post("/auth/refresh", json=body)
    client = create_client(relay_without_redis, response)
    assert (await client.post("/auth/logout")).status_code == 204


async def test_health_does_not_depend_on_the_database(start_relay):
    relay = await start_relay(database_url=f"postgresql://127.0.0.1:{reserve_port()}/roamtab")
    assert (await relay.client.get("/health")).status_code == 200
