"""No message reaches another account, and no computer acts as a phone or as another computer."""

from typing import get_args
from uuid import uuid4

import pytest

from roamtab_relay.realtime.frames import FrameKind
from roamtab_relay.realtime.messages.agent import AgentMessage
from roamtab_relay.realtime.messages.phone import PhoneMessage
from roamtab_relay.realtime.messages.replies import AgentReply
from tests.support.clients import sign_in_computer
from tests.support.pairs import connect_pair
from tests.support.sockets import (
    address_frame,
    create_agent_hello,
    create_frame,
    create_tab,
    create_waiting_tab,
)

SCREEN_STREAM_ID = 1
UPLOAD_STREAM_ID = 2
REQUEST_ID = 3
# These name no computer, tab, stream or notification.
TYPES_WITHOUT_IDENTIFIERS = {"hello", "ping"}


def list_types(union):
    return {model.model_fields["type"].default for model in get_args(union)}


def create_phone_cases(owner, notification_id):
    computer, tab = {"computerId": owner.computer.computer_id}, {"tabId": owner.tab_id}
    stream = {"streamId": SCREEN_STREAM_ID}
    return {
        "open_tab": computer,
        "list_directory": computer | {"path": "/"},
        "close_tab": tab,
        "resume": tab | stream,
        "resize": tab | {"cols": 80, "rows": 24},
        "input": tab | {"data": "y"},
        "answer": tab | {"expectedPromptId": str(uuid4()), "optionIndex": 0},
        "upload_begin": tab | {"streamId": UPLOAD_STREAM_ID, "byteCount": 1},
        "ack": stream | {"frameIndex": 0},
        "history": stream | {"epoch": 0, "startIndex": 0, "lineCount": 1},
        "stream_ping": stream,
        "close_stream": stream,
        "upload_end": {"streamId": UPLOAD_STREAM_ID},
        "notification_claim": {"notificationId": notification_id},
    }


def create_agent_cases(owner, peer_id):
    return {
        "tab_report": {"tab": owner.tab | {"title": "forged"}},
        "tab_closed": {"tabId": owner.tab_id},
        "attention": {"tabId": owner.tab_id, "promptId": str(uuid4())},
        "to_phone": {"peerId": peer_id, "message": {"type": "done", "requestId": REQUEST_ID}},
    }


def create_reply_cases(owner):
    request = {"requestId": REQUEST_ID}
    return {
        "done": request,
        "tab_opened": {"tabId": owner.tab_id},
        "directory_listing": request
        | {"path": "/", "parentPath": None, "names": [], "isTruncated": False},
        "upload_saved": request | {"path": "/forged"},
        "stream_pong": {"streamId": SCREEN_STREAM_ID, "nextFrameIndex": 0},
        "upload_ack": {"streamId": UPLOAD_STREAM_ID, "byteCount": 1},
        "stream_closed": {"streamId": SCREEN_STREAM_ID, "reason": "timeout"},
        "error": {"code": "disk_full", "message": "forged", "streamId": UPLOAD_STREAM_ID},
    }


@pytest.fixture
async def peer_id(pair):
    """Gives `pair` a screen stream, an upload and a pending request."""
    await pair.open_upload(UPLOAD_STREAM_ID)
    await pair.forward_request({"type": "close_tab", "tabId": pair.tab_id, "requestId": REQUEST_ID})
    return await pair.open_stream(SCREEN_STREAM_ID)


@pytest.fixture
async def foreign_pair(sockets, relays):
    return await connect_pair(sockets, *relays)


@pytest.fixture
async def sibling(pair, sockets):
    """The socket of a second computer in the account of `pair`, and the phone's peer id on it."""
    computer = await sign_in_computer(pair.agent_relay, pair.phone)
    tab = create_tab()
    socket = await sockets.connect_agent(pair.agent_relay, computer, tab)
    await pair.drain_phone()
    await pair.phone_socket.send_message({"type": "close_tab", "tabId": tab["id"]})
    return socket, (await socket.wait_for_message("from_phone"))["peerId"]


async def send_cases(socket, cases):
    """Returns the error code, or None, that each message type gets."""
    codes = {}
    for message_type, fields in cases.items():
        await socket.send_message({"type": message_type} | fields)
        errors = [
            message for message in await socket.drain_messages() if message["type"] == "error"
        ]
        codes[message_type] = errors[0]["code"] if errors else None
    return codes


async def test_every_phone_message_refuses_another_accounts_ids(pair, peer_id, foreign_pair):
    await pair.agent_socket.request_attention(pair.tab)
    offer = await pair.phone_socket.wait_for_message("notification_offer")

    cases = create_phone_cases(pair, offer["notificationId"])
    codes = await send_cases(foreign_pair.phone_socket, cases)

    assert codes == dict.fromkeys(list_types(PhoneMessage) - TYPES_WITHOUT_IDENTIFIERS, "not_found")
    assert await pair.drain_agent() == []


async def test_an_upload_chunk_for_another_accounts_stream_is_refused(pair, peer_id, foreign_pair):
    await foreign_pair.phone_socket.send_message(
        create_frame(FrameKind.UPLOAD_CHUNK, UPLOAD_STREAM_ID)
    )

    assert (await foreign_pair.phone_socket.receive_message())["code"] == "not_found"
    assert await pair.drain_agent() == []


async def test_no_agent_message_affects_another_account(pair, peer_id, foreign_pair):
    cases = create_agent_cases(pair, peer_id)
    frame = address_frame(peer_id, create_frame(FrameKind.DELTA, SCREEN_STREAM_ID))

    await send_cases(foreign_pair.agent_socket, cases)
    await foreign_pair.agent_socket.send_message(frame)
    await foreign_pair.agent_socket.drain_messages()

    assert cases.keys() == list_types(AgentMessage) - TYPES_WITHOUT_IDENTIFIERS
    assert await pair.drain_phone() == []
    assert [tab["title"] for tab in (await pair.phone.get("/tabs")).json()] == [pair.tab["title"]]


async def test_a_tab_id_from_another_account_routes_to_its_own_computer(pair, foreign_pair):
    await foreign_pair.agent_socket.report_tab(pair.tab)
    await foreign_pair.phone_socket.wait_for_message("state")

    await pair.phone_socket.send_message({"type": "input", "tabId": pair.tab_id, "data": "secret"})

    assert len(await pair.drain_agent()) == 1
    assert await foreign_pair.drain_agent() == []


async def test_a_computer_cannot_send_a_phones_messages(pair, sibling):
    socket, _ = sibling

    codes = await send_cases(socket, create_phone_cases(pair, str(uuid4())))

    assert set(codes.values()) == {"invalid_message"}
    assert await pair.drain_agent() == []


async def test_a_phone_cannot_send_an_agents_messages(pair):
    codes = await send_cases(pair.phone_socket, create_agent_cases(pair, 1))

    assert set(codes.values()) == {"invalid_message"}


async def test_a_computer_receives_no_report_of_another_computer(pair, sibling):
    socket, _ = sibling

    await pair.agent_socket.report_tab(create_waiting_tab(pair.tab))
    await pair.phone_socket.wait_for_message("state")

    assert await socket.drain_messages() == []


async def test_a_computer_cannot_change_another_computers_tab(pair, peer_id, sibling):
    socket, sibling_peer_id = sibling

    codes = await send_cases(socket, create_agent_cases(pair, sibling_peer_id))

    assert codes == dict.fromkeys(codes, "not_found") | {"to_phone": None}
    assert await pair.drain_phone() == []


async def test_a_computer_cannot_take_over_a_tab_in_its_hello(pair, sockets):
    computer = await sign_in_computer(pair.agent_relay, pair.phone)
    socket = await sockets.open_socket(pair.agent_relay, computer.access_token, is_agent=True)

    await socket.send_message(create_agent_hello(pair.tab))

    assert (await socket.wait_for_message("error"))["tabId"] == pair.tab_id
    [tab] = (await pair.phone.get("/tabs")).json()
    assert tab["computerId"] == pair.computer.computer_id


async def test_a_computer_cannot_impersonate_another_in_a_reply(pair, peer_id, sibling):
    socket, sibling_peer_id = sibling
    cases = create_reply_cases(pair)

    for message_type, fields in cases.items():
        await socket.send_reply(sibling_peer_id, {"type": message_type} | fields)
    await socket.drain_messages()

    assert cases.keys() == list_types(AgentReply)
    assert await pair.drain_phone() == []


async def test_a_computer_cannot_write_to_another_computers_stream(pair, peer_id, sibling):
    socket, sibling_peer_id = sibling

    frame = create_frame(FrameKind.DELTA, SCREEN_STREAM_ID)
    await socket.send_message(address_frame(sibling_peer_id, frame))
    await socket.drain_messages()

    assert await pair.drain_phone() == []


async def test_a_computer_cannot_forge_a_list(pair, peer_id):
    frame = create_frame(FrameKind.LIST, SCREEN_STREAM_ID)

    await pair.agent_socket.send_message(address_frame(peer_id, frame))

    assert (await pair.agent_socket.receive_message())["code"] == "invalid_message"
    assert await pair.drain_phone() == []
