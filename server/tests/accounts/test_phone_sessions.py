from tests.support.clients import get_refusal, log_in, sign_in_computer, sign_up


async def test_list_has_the_phones_with_the_current_one_first(relay):
    phone = await sign_up(relay, deviceName="Pixel")
    await log_in(relay, phone, deviceName="iPad")
    await sign_in_computer(relay, phone)
    sessions = (await phone.get("/sessions")).json()
    assert [(session["deviceName"], session["isCurrent"]) for session in sessions] == [
        ("Pixel", True),
        ("iPad", False),
    ]


async def test_lost_phone_can_be_signed_out(relay, phone):
    lost_phone = await log_in(relay, phone)
    current_session, lost_session = (await phone.get("/sessions")).json()
    assert (await phone.delete(f"/sessions/{lost_session['id']}")).status_code == 204
    assert get_refusal(await lost_phone.get("/account")) == (401, "unauthorized")
    assert (await phone.get("/sessions")).json() == [current_session]


async def test_login_past_the_limit_ends_the_least_recently_seen_phone(
    relay, phone, sockets, monkeypatch
):
    monkeypatch.setattr("roamtab_relay.auth.sessions.MAX_PHONE_SESSIONS_PER_ACCOUNT", 2)
    idle_socket = await sockets.connect_phone(relay, await log_in(relay, phone))
    await relay.client.post("/auth/refresh", json={"refreshToken": phone.refresh_token})

    await log_in(relay, phone)

    assert (await idle_socket.receive_until_closed())[1] == 4403
    assert len((await phone.get("/sessions")).json()) == 2


async def test_computer_is_not_ended_by_the_limit_on_phones(relay, phone, monkeypatch):
    monkeypatch.setattr("roamtab_relay.auth.sessions.MAX_PHONE_SESSIONS_PER_ACCOUNT", 1)
    computer = await sign_in_computer(relay, phone)

    await log_in(relay, phone)

    assert (await computer.post("/auth/logout")).status_code == 204
