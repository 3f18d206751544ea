"""A socket may open with an expired token while its client refreshes it."""

import pytest

from roamtab_relay.auth.tokens import create_access_token, verify_access_token
from roamtab_relay.realtime import authentication, limits
from tests.support.clients import log_in, sign_up
from tests.support.rate_limits import exhaust_limit
from tests.support.sockets import PHONE_HELLO


def create_expired_token(relay, client):
    claims = verify_access_token(relay.settings, client.access_token)
    settings = relay.settings.model_copy(update={"access_token_lifetime_seconds": -1})
    return create_access_token(settings, claims.account_id, claims.session_id)


@pytest.fixture
async def socket(relay, phone, sockets):
    """Waits for the refreshed token of `phone`."""
    return await sockets.open_socket(relay, create_expired_token(relay, phone), is_refreshing=True)


async def send_token_and_hello(socket, access_token):
    await socket.send_message({"type": "authenticate", "accessToken": access_token})
    await socket.send_message(PHONE_HELLO)


async def test_a_valid_token_of_the_same_session_is_accepted(socket, phone):
    await send_token_and_hello(socket, phone.access_token)

    assert await socket.receive_message() == {"type": "hello_ack", "accountId": phone.account_id}


async def test_a_client_whose_clock_is_ahead_is_accepted(relay, phone, sockets):
    socket = await sockets.open_socket(relay, phone.access_token, is_refreshing=True)

    await send_token_and_hello(socket, phone.access_token)

    assert (await socket.receive_message())["type"] == "hello_ack"


async def test_an_expired_token_is_refused_without_is_refreshing(relay, phone, sockets):
    socket = await sockets.open_socket(relay, create_expired_token(relay, phone))

    assert await socket.receive_until_closed() == ([], 4401)


async def test_a_wrong_signature_is_refused_at_once(relay, phone, sockets):
    token = phone.access_token.rpartition(".")[0] + ".AAAA"

    socket = await sockets.open_socket(relay, token, is_refreshing=True)

    assert await socket.receive_until_closed() == ([], 4401)


async def test_a_second_expired_token_is_refused(relay, socket, phone):
    await socket.send_message(
        {"type": "authenticate", "accessToken": create_expired_token(relay, phone)}
    )

    assert await socket.receive_until_closed() == ([], 4401)


async def test_another_sessions_token_is_refused(relay, socket, phone):
    other_phone = await log_in(relay, phone)

    await socket.send_message({"type": "authenticate", "accessToken": other_phone.access_token})

    assert await socket.receive_until_closed() == ([], 4401)


async def test_a_session_that_ended_meanwhile_is_refused(socket, phone):
    await phone.post("/auth/logout")

    await socket.send_message({"type": "authenticate", "accessToken": phone.access_token})

    assert await socket.receive_until_closed() == ([], 4401)


@pytest.mark.parametrize(
    "message",
    [PHONE_HELLO, "", b"\x04", {"type": "authenticate", "accessToken": "\x00\u7ec8\ud800"}],
    ids=ascii,
)
async def test_any_other_first_message_is_refused(socket, message):
    await socket.send_message(message)

    assert await socket.receive_until_closed() == ([], 4401)


async def test_a_socket_without_a_first_message_times_out(relay, phone, sockets, monkeypatch):
    monkeypatch.setattr(authentication, "AUTHENTICATE_TIMEOUT_SECONDS", 0)

    socket = await sockets.open_socket(
        relay, create_expired_token(relay, phone), is_refreshing=True
    )

    [error], close_code = await socket.receive_until_closed()
    assert (error["code"], close_code) == ("invalid_message", 4408)


async def test_the_limit_on_expired_tokens_excludes_a_valid_one(start_relay, sockets):
    relay = await start_relay(rate_limit_multiplier=1)
    phone = await sign_up(relay)
    session_id = verify_access_token(relay.settings, phone.access_token).session_id
    await exhaust_limit(relay, limits.REFRESHING_SOCKETS, session_id)

    refused = await sockets.open_socket(
        relay, create_expired_token(relay, phone), is_refreshing=True
    )
    accepted = await sockets.connect_phone(relay, phone)

    assert (await refused.receive_until_closed())[1] == 4429
    assert await accepted.drain_messages() == []
