import pytest

from roamtab_relay.realtime import connection
from roamtab_relay.realtime.messages.base import PROTOCOL_VERSION
from roamtab_relay.server import MAX_MESSAGE_BYTES
from tests.support.clients import sign_in_computer
from tests.support.sockets import PHONE_HELLO, create_agent_hello, create_tab
from tests.support.waiting import wait_until


async def test_a_phones_hello_is_answered_with_its_computers_and_their_tabs(relay, phone, sockets):
    computer = await sign_in_computer(relay, phone)
    tab = create_tab()
    await sockets.connect_agent(relay, computer, tab)
    socket = await sockets.open_socket(relay, phone.access_token)

    await socket.send_message(PHONE_HELLO)

    hello_ack, computers, tabs = await socket.drain_messages()
    assert hello_ack == {"type": "hello_ack", "accountId": phone.account_id}
    assert [record["id"] for record in computers["computers"]] == [computer.computer_id]
    assert tabs["tabs"] == [tab | {"computerId": computer.computer_id, "isMuted": False}]


async def test_an_agents_hello_is_answered_with_its_computers_name(relay, phone, sockets):
    computer = await sign_in_computer(relay, phone, name="Studio")
    socket = await sockets.open_socket(relay, computer.access_token, is_agent=True)

    await socket.send_message(create_agent_hello())

    assert (await socket.wait_for_message("hello_ack"))["computerName"] == "Studio"


@pytest.mark.parametrize("token", ["", "not-a-token", "%00%ff"])
async def test_an_invalid_token_is_accepted_and_closed_with_4401(relay, sockets, token):
    socket = await sockets.open_socket(relay, token)

    assert await socket.receive_until_closed() == ([], 4401)


@pytest.mark.parametrize(
    ("version", "expected_code"),
    [(PROTOCOL_VERSION - 1, "update_client"), (PROTOCOL_VERSION + 1, "update_relay")],
)
async def test_another_protocol_version_names_what_to_update(
    relay, phone, sockets, version, expected_code
):
    computer = await sign_in_computer(relay, phone)
    socket = await sockets.open_socket(relay, computer.access_token, is_agent=True)

    await socket.send_message(
        {"type": "hello", "protocolVersion": version, "tabs": "another shape"}
    )

    [error], close_code = await socket.receive_until_closed()
    assert (error["code"], close_code) == (expected_code, 4426)


async def test_a_message_before_hello_is_refused(relay, phone, sockets):
    socket = await sockets.open_socket(relay, phone.access_token)

    await socket.send_message({"type": "ping"})

    assert (await socket.receive_message())["code"] == "invalid_message"


async def test_a_second_hello_is_refused(relay, phone, sockets):
    socket = await sockets.connect_phone(relay, phone)

    await socket.send_message(PHONE_HELLO)

    assert (await socket.receive_message())["code"] == "invalid_message"


async def test_a_socket_without_hello_times_out(relay, phone, sockets, monkeypatch):
    monkeypatch.setattr(connection, "HELLO_TIMEOUT_SECONDS", 0)

    socket = await sockets.open_socket(relay, phone.access_token)

    assert await socket.receive_until_closed() == ([], 4408)


@pytest.mark.parametrize(
    "message",
    ["", "{", "[]", "[" * 100_000, '{"type":"unknown"}', '{"type":"input"}', b"", b"\x01"],
    ids=lambda message: repr(message[:20]),
)
async def test_a_malformed_message_gets_an_error_and_keeps_the_socket(
    relay, phone, sockets, message
):
    socket = await sockets.connect_phone(relay, phone)

    await socket.send_message(message)

    assert [error["code"] for error in await socket.drain_messages()] == ["invalid_message"]


async def test_an_oversized_message_closes_the_socket_with_1009(relay, phone, sockets):
    socket = await sockets.connect_phone(relay, phone)

    # The relay refuses on the frame's header: text, masked, with a 64-bit length.
    header = b"\x81\xff" + (MAX_MESSAGE_BYTES + 1).to_bytes(8)
    socket.connection.transport.write(header)

    assert await socket.receive_until_closed() == ([], 1009)


async def test_a_phones_new_socket_replaces_its_old_one(pair, sockets):
    await sockets.connect_phone(pair.agent_relay, pair.phone)

    assert await pair.phone_socket.receive_until_closed() == ([], 4409)


async def test_hello_updates_the_phones_name(relay, phone, sockets):
    socket = await sockets.open_socket(relay, phone.access_token)

    await socket.send_message(PHONE_HELLO | {"deviceName": "Pixel"})

    async def get_device_name():
        return (await phone.get("/sessions")).json()[0]["deviceName"]

    assert await wait_until(get_device_name) == "Pixel"
