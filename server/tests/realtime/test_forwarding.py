import pytest

from roamtab_relay.realtime.authorization import MAX_STREAMS_PER_PHONE
from roamtab_relay.realtime.frames import MAX_UPLOAD_CHUNK_BYTES, FrameKind
from tests.support.clients import log_in
from tests.support.sockets import address_frame, create_frame, create_tab


async def test_a_request_reaches_the_agent_unchanged(pair):
    request = {"type": "input", "tabId": pair.tab_id, "data": "你好\x03\x00", "requestId": 1}

    assert (await pair.forward_request(request))["message"] == request


async def test_a_reply_reaches_the_phone_unchanged(pair):
    request = {"type": "list_directory", "computerId": pair.computer.computer_id, "path": "/"}
    peer_id = (await pair.forward_request(request | {"requestId": 7}))["peerId"]
    listing = {"path": "/", "parentPath": None, "names": ["home"], "isTruncated": False}
    reply = {"type": "directory_listing", "requestId": 7} | listing

    await pair.agent_socket.send_reply(peer_id, reply)

    assert await pair.phone_socket.receive_message() == reply


async def test_inputs_arrive_in_order(pair):
    texts = [str(index) for index in range(500)]

    for text in texts:
        await pair.phone_socket.send_message({"type": "input", "tabId": pair.tab_id, "data": text})

    assert [message["message"]["data"] for message in await pair.drain_agent()] == texts


async def test_a_new_tab_is_listed_before_it_is_announced_as_opened(pair):
    request = {"type": "open_tab", "computerId": pair.computer.computer_id, "requestId": 1}
    peer_id = (await pair.forward_request(request))["peerId"]
    tab = create_tab()

    await pair.agent_socket.report_tab(tab)
    await pair.agent_socket.send_reply(peer_id, {"type": "tab_opened", "tabId": tab["id"]})

    messages = await pair.phone_socket.receive_until("tab_opened")
    assert [message["type"] for message in messages] == ["state", "tab_opened"]


@pytest.mark.parametrize("kind", [FrameKind.SNAPSHOT, FrameKind.DELTA, FrameKind.HISTORY])
async def test_a_screen_frame_reaches_the_phone_unread(pair, kind):
    peer_id = await pair.open_stream(300)
    frame = create_frame(kind, 300, bytes(range(256)), frame_index=65535)

    await pair.agent_socket.send_message(address_frame(peer_id, frame))

    assert await pair.phone_socket.receive_message() == frame


async def test_a_resume_without_a_stream_id_opens_stream_zero(pair):
    peer_id = (await pair.forward_request({"type": "resume", "tabId": pair.tab_id}))["peerId"]
    frame = create_frame(FrameKind.SNAPSHOT, 0)

    await pair.agent_socket.send_message(address_frame(peer_id, frame))

    assert await pair.phone_socket.receive_message() == frame


async def test_a_resume_discards_frames_of_the_earlier_stream(pair):
    await pair.open_stream(1)
    peer_id = await pair.open_stream(2)

    await pair.agent_socket.send_message(address_frame(peer_id, create_frame(FrameKind.DELTA, 1)))

    assert await pair.drain_phone() == []


async def test_a_closed_stream_carries_no_more_frames(pair):
    peer_id = await pair.open_stream(1)
    await pair.forward_request({"type": "close_stream", "streamId": 1})

    await pair.agent_socket.send_message(address_frame(peer_id, create_frame(FrameKind.DELTA, 1)))

    assert await pair.drain_phone() == []


async def test_two_phones_with_one_stream_id_get_their_own_frames(pair, sockets):
    first_peer_id = await pair.open_stream(1)
    other_phone = await log_in(pair.phone_relay, pair.phone)
    other_socket = await sockets.connect_phone(pair.phone_relay, other_phone)
    await other_socket.send_message({"type": "resume", "tabId": pair.tab_id, "streamId": 1})
    second_peer_id = (await pair.agent_socket.wait_for_message("from_phone"))["peerId"]
    frames = [create_frame(FrameKind.DELTA, 1, body) for body in (b"first", b"second")]

    await pair.agent_socket.send_message(address_frame(first_peer_id, frames[0]))
    await pair.agent_socket.send_message(address_frame(second_peer_id, frames[1]))

    assert [
        await pair.phone_socket.receive_message(),
        await other_socket.receive_message(),
    ] == frames


async def test_an_upload_chunk_reaches_the_agent_with_the_peer_id(pair):
    peer_id = await pair.open_upload(9)
    chunk = create_frame(FrameKind.UPLOAD_CHUNK, 9, b"\xff" * MAX_UPLOAD_CHUNK_BYTES)

    await pair.phone_socket.send_message(chunk)

    assert await pair.agent_socket.receive_message() == address_frame(peer_id, chunk)


async def test_an_oversized_upload_chunk_is_refused(pair):
    await pair.open_upload(9)

    body = bytes(MAX_UPLOAD_CHUNK_BYTES + 1)
    await pair.phone_socket.send_message(create_frame(FrameKind.UPLOAD_CHUNK, 9, body))

    error = await pair.phone_socket.wait_for_message("error")
    assert (error["code"], error["streamId"]) == ("limit_exceeded", 9)


async def test_an_upload_ack_in_flight_arrives_after_the_upload_ends(pair):
    peer_id = await pair.open_upload(9)
    await pair.forward_request({"type": "upload_end", "streamId": 9})
    ack = {"type": "upload_ack", "streamId": 9, "byteCount": 4}

    await pair.agent_socket.send_reply(peer_id, ack)

    assert await pair.phone_socket.receive_message() == ack


async def test_finished_uploads_do_not_count_toward_the_stream_limit(pair):
    for stream_id in range(MAX_STREAMS_PER_PHONE + 1):
        await pair.open_upload(stream_id)
        await pair.forward_request({"type": "upload_end", "streamId": stream_id})

    assert await pair.phone_socket.drain_messages() == []


async def test_a_stream_past_the_limit_is_refused(pair):
    for stream_id in range(MAX_STREAMS_PER_PHONE):
        await pair.open_upload(stream_id)

    await pair.phone_socket.send_message({"type": "resume", "tabId": pair.tab_id, "streamId": 999})

    assert (await pair.phone_socket.wait_for_message("error"))["code"] == "limit_exceeded"


async def test_closing_a_tab_closes_its_stream(pair):
    await pair.open_stream(4)

    await pair.agent_socket.send_message({"type": "tab_closed", "tabId": pair.tab_id})

    assert await pair.phone_socket.receive_until("tab_closed") == [
        {"type": "stream_closed", "streamId": 4, "reason": "tab_closed"},
        {"type": "tab_closed", "tabId": pair.tab_id},
    ]


async def test_the_agent_learns_that_a_phone_left(pair):
    peer_id = await pair.open_stream(1)

    await pair.phone_socket.close()

    assert await pair.agent_socket.receive_message() == {"type": "peer_left", "peerId": peer_id}


async def test_a_lost_agent_closes_its_streams(pair):
    await pair.open_stream(4)

    await pair.agent_socket.close()

    expected = {"type": "stream_closed", "streamId": 4, "reason": "computer_offline"}
    assert await pair.phone_socket.receive_message() == expected


async def test_a_lost_agent_fails_its_pending_requests(pair):
    await pair.forward_request({"type": "close_tab", "tabId": pair.tab_id, "requestId": 3})

    await pair.agent_socket.close()

    error = await pair.phone_socket.wait_for_message("error")
    assert (error["code"], error["requestId"]) == ("computer_offline", 3)


async def test_input_for_an_offline_computer_is_refused(pair):
    await pair.agent_socket.close()
    await pair.phone_socket.wait_for_presence(online=False)

    await pair.phone_socket.send_message({"type": "input", "tabId": pair.tab_id, "data": "y"})

    error = await pair.phone_socket.wait_for_message("error")
    assert (error["code"], error["message"]) == ("computer_offline", "Desk is offline.")
