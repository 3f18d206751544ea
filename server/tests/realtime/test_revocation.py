from sqlalchemy import delete

from roamtab_relay.auth.models import LoginSession
from roamtab_relay.auth.sessions import load_principal
from roamtab_relay.realtime import hub
from tests.support.clients import log_in, sign_in_computer, sign_up


async def get_revocation(socket):
    """Returns the reason in the socket's last message, and the close code."""
    messages, close_code = await socket.receive_until_closed()
    return messages[-1]["reason"], close_code


async def test_signing_out_closes_the_phones_socket(pair):
    await pair.phone.post("/auth/logout")

    assert await get_revocation(pair.phone_socket) == ("signed_out", 4403)


async def test_signing_out_leaves_other_sessions_connected(pair):
    other_phone = await log_in(pair.phone_relay, pair.phone)

    await other_phone.post("/auth/logout")

    assert await pair.drain_phone() == []


async def test_removing_a_computer_closes_its_socket(pair):
    await pair.phone.delete(f"/computers/{pair.computer.computer_id}")

    assert await get_revocation(pair.agent_socket) == ("computer_removed", 4403)


async def test_a_removed_computers_tokens_stop_working(relay, phone, sockets):
    computer = await sign_in_computer(relay, phone)

    await phone.delete(f"/computers/{computer.computer_id}")

    socket = await sockets.open_socket(relay, computer.access_token)
    assert await socket.receive_until_closed() == ([], 4401)
    body = {"refreshToken": computer.refresh_token}
    assert (await relay.client.post("/auth/refresh", json=body)).status_code == 401


async def test_signing_out_a_lost_phone_closes_its_socket(pair):
    [session] = (await pair.phone.get("/sessions")).json()
    other_phone = await log_in(pair.agent_relay, pair.phone)

    await other_phone.delete(f"/sessions/{session['id']}")

    assert await get_revocation(pair.phone_socket) == ("signed_out", 4403)


async def test_reusing_a_refresh_token_closes_the_sessions_socket(pair):
    body = {"refreshToken": pair.phone.refresh_token}

    for _ in range(2):
        await pair.agent_relay.client.post("/auth/refresh", json=body)

    assert await get_revocation(pair.phone_socket) == ("token_reused", 4403)


async def test_deleting_the_account_closes_every_socket(pair):
    await pair.phone.delete("/account")

    assert await get_revocation(pair.agent_socket) == ("account_deleted", 4403)
    assert await get_revocation(pair.phone_socket) == ("account_deleted", 4403)


async def test_a_password_reset_closes_every_socket(relay, pair, mailbox):
    email = pair.phone.email
    await relay.client.post("/auth/reset", json={"email": email})
    body = {"email": email, "code": await mailbox.take_code(email), "password": "another password"}

    await pair.phone_relay.client.post("/auth/reset/confirm", json=body)

    assert await get_revocation(pair.agent_socket) == ("password_reset", 4403)
    assert await get_revocation(pair.phone_socket) == ("password_reset", 4403)


async def test_a_revoked_token_opens_no_socket(relay, phone, sockets):
    await phone.post("/auth/logout")

    socket = await sockets.open_socket(relay, phone.access_token)

    assert await socket.receive_until_closed() == ([], 4401)


async def test_a_socket_that_has_not_sent_hello_is_revoked_too(relay, phone, sockets):
    socket = await sockets.open_socket(relay, phone.access_token)
    await socket.send_message({"type": "ping"})
    await socket.wait_for_message("error")

    await phone.post("/auth/logout")

    assert await get_revocation(socket) == ("signed_out", 4403)


async def test_a_sign_out_during_authentication_opens_no_socket(relay, phone, sockets, monkeypatch):
    async def load_and_sign_out(*arguments):
        principal = await load_principal(*arguments)
        await phone.post("/auth/logout")
        return principal

    monkeypatch.setattr(hub, "load_principal", load_and_sign_out)

    socket = await sockets.open_socket(relay, phone.access_token)

    assert await socket.receive_until_closed() == ([], 4401)


async def test_the_periodic_check_closes_a_socket_whose_revocation_was_lost(
    start_relay, sockets, database, monkeypatch
):
    monkeypatch.setattr(hub, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    relay = await start_relay()
    phone = await sign_up(relay)
    socket = await sockets.connect_phone(relay, phone)

    await database.execute(delete(LoginSession).where(LoginSession.account_id == phone.account_id))
    await database.commit()

    assert await get_revocation(socket) == ("signed_out", 4403)
