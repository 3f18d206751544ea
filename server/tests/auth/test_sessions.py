import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
import pytest
from sqlalchemy import select, update

from roamtab_relay.auth.models import LoginSession
from roamtab_relay.auth.sessions import SESSION_IDLE_LIFETIME, find_live_session_ids
from tests.support.clients import create_client, get_refusal, log_in, sign_in_computer
from tests.support.relays import JWT_SECRET

UNAUTHORIZED = (401, "unauthorized")


def post_refresh(relay, client, **fields):
    return relay.client.post("/auth/refresh", json={"refreshToken": client.refresh_token} | fields)


async def refresh_client(relay, client, **fields):
    return create_client(relay, await post_refresh(relay, client, **fields))


async def set_last_seen(database, phone, age):
    statement = update(LoginSession).where(LoginSession.account_id == phone.account_id)
    session_id = await database.scalar(
        statement.values(last_seen_at=datetime.now(UTC) - age).returning(LoginSession.id)
    )
    await database.commit()
    return session_id


async def test_refresh_rotates_the_token(relay, phone):
    refreshed = await refresh_client(relay, phone)
    assert refreshed.refresh_token != phone.refresh_token
    assert (await refreshed.get("/account")).status_code == 200


async def test_computer_can_refresh(relay, phone):
    computer = await sign_in_computer(relay, phone)
    assert (await refresh_client(relay, computer)).account_id == phone.account_id


async def test_retry_with_the_same_rotation_id_returns_the_same_successor(relay, phone):
    clients = await asyncio.gather(
        *(refresh_client(relay, phone, rotationId="a") for _ in range(4))
    )
    assert len({client.refresh_token for client in clients}) == 1
    assert (await post_refresh(relay, clients[0])).status_code == 200


@pytest.mark.parametrize(("first_id", "second_id"), [(None, None), ("a", "b"), ("a", None)])
async def test_reuse_revokes_the_session(relay, phone, first_id, second_id):
    successor = await refresh_client(relay, phone, rotationId=first_id)
    assert get_refusal(await post_refresh(relay, phone, rotationId=second_id)) == UNAUTHORIZED
    assert get_refusal(await successor.get("/account")) == UNAUTHORIZED
    assert get_refusal(await post_refresh(relay, successor)) == UNAUTHORIZED


async def test_late_duplicate_of_a_refresh_is_refused_and_keeps_the_session(relay, phone):
    latest = phone
    for rotation_id in ("a", "b", "c"):
        latest = await refresh_client(relay, latest, rotationId=rotation_id)
    response = await post_refresh(relay, phone, rotationId="a")
    assert get_refusal(response) == (409, "refresh_superseded")
    assert (await post_refresh(relay, latest)).status_code == 200


async def test_reuse_after_the_successor_was_used_revokes_the_session(relay, phone):
    successor = await refresh_client(relay, phone, rotationId="a")
    latest = await refresh_client(relay, successor, rotationId="b")
    assert get_refusal(await post_refresh(relay, phone, rotationId="c")) == UNAUTHORIZED
    assert get_refusal(await latest.get("/account")) == UNAUTHORIZED


async def test_reuse_leaves_other_sessions_open(relay, phone):
    other_phone = await log_in(relay, phone)
    await post_refresh(relay, phone)
    await post_refresh(relay, phone)
    assert (await other_phone.get("/account")).status_code == 200


async def test_access_token_is_not_a_refresh_token(relay, phone):
    response = await post_refresh(relay, phone, refreshToken=phone.access_token)
    assert get_refusal(response) == UNAUTHORIZED


async def test_idle_session_cannot_refresh(relay, phone, database):
    await set_last_seen(database, phone, SESSION_IDLE_LIFETIME + timedelta(hours=1))
    assert get_refusal(await post_refresh(relay, phone)) == UNAUTHORIZED


async def test_logout_ends_both_tokens(relay, phone):
    assert (await phone.post("/auth/logout")).status_code == 204
    assert get_refusal(await phone.get("/account")) == UNAUTHORIZED
    assert get_refusal(await post_refresh(relay, phone)) == UNAUTHORIZED


@pytest.mark.parametrize(
    ("overrides", "key", "algorithm", "expected_status"),
    [
        pytest.param({}, JWT_SECRET, "HS256", 200, id="unchanged"),
        pytest.param({"exp": 1}, JWT_SECRET, "HS256", 401, id="expired"),
        pytest.param({"aud": "other"}, JWT_SECRET, "HS256", 401, id="other audience"),
        pytest.param({"sub": str(UUID(int=0))}, JWT_SECRET, "HS256", 401, id="other account"),
        pytest.param({}, "k" * 64, "HS256", 401, id="other key"),
        pytest.param({}, None, "none", 401, id="unsigned"),
    ],
)
async def test_access_token_is_verified(phone, overrides, key, algorithm, expected_status):
    claims = jwt.decode(phone.access_token, options={"verify_signature": False})
    phone.access_token = jwt.encode(claims | overrides, key and jwt.Key.from_secret(key), algorithm)
    assert (await phone.get("/account")).status_code == expected_status


async def test_live_session_check_takes_more_ids_than_a_statement_has_parameters(phone, database):
    [session] = (await phone.get("/sessions")).json()
    session_ids = [UUID(session["id"]), *(uuid4() for _ in range(33_000))]
    assert await find_live_session_ids(database, session_ids) == {UUID(session["id"])}


async def test_live_session_check_records_that_the_session_was_seen(phone, database):
    session_id = await set_last_seen(database, phone, timedelta(days=30))
    await find_live_session_ids(database, [session_id])
    last_seen_at = await database.scalar(select(LoginSession.last_seen_at).filter_by(id=session_id))
    assert last_seen_at > datetime.now(UTC) - timedelta(days=1)
