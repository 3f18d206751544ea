"""Whatever a client sends, a decoder returns a value or raises `SocketError`."""

import json
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roamtab_relay.realtime.decoding import (
    AGENT_MESSAGES,
    PHONE_MESSAGES,
    check_protocol_version,
    decode_message,
)
from roamtab_relay.realtime.errors import SocketError
from roamtab_relay.realtime.frames import (
    FrameKind,
    decode_agent_frame,
    decode_phone_frame,
    encode_agent_frame,
)
from tests.support.sockets import create_frame, create_tab

TAB = create_tab()
INPUT = {"type": "input", "tabId": TAB["id"], "data": "y", "kind": "text", "requestId": 1}

any_text = st.text(st.characters(exclude_categories=()) | st.sampled_from("\\u\x00\ud83d\ude00"))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children) | st.dictionaries(any_text, children),
    max_leaves=5,
)
extreme_times = st.sampled_from(["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])


def decode_or_refuse(adapter, text):
    """Returns the JSON that the relay would send on: the message, or its error."""
    try:
        check_protocol_version(text)
        return decode_message(adapter, text).model_dump_json()
    except SocketError as error:
        return error.message.model_dump_json()


@given(st.text() | json_values.map(json.dumps), st.sampled_from([PHONE_MESSAGES, AGENT_MESSAGES]))
def test_arbitrary_text_is_refused_with_an_error(text, adapter):
    assert json.loads(decode_or_refuse(adapter, text))["code"] == "invalid_message"


@given(st.sampled_from(list(INPUT)), json_values)
def test_a_request_with_an_arbitrary_field_is_decoded_or_refused(field_name, value):
    result = decode_or_refuse(PHONE_MESSAGES, json.dumps(INPUT | {field_name: value}))

    assert json.loads(result)["type"] in ("input", "error")


@given(st.sampled_from(list(TAB)), json_values | extreme_times)
def test_a_report_with_an_arbitrary_field_is_decoded_or_refused(field_name, value):
    text = json.dumps({"type": "tab_report", "tab": TAB | {field_name: value}})

    assert json.loads(decode_or_refuse(AGENT_MESSAGES, text))["type"] in ("tab_report", "error")


@given(any_text)
def test_input_keeps_all_text_but_lone_surrogates(data):
    message = decode_message(PHONE_MESSAGES, json.dumps(INPUT | {"data": data}))

    assert message.data == data.encode("utf-16", "surrogatepass").decode("utf-16", "replace")


def test_an_error_names_the_field_and_repeats_the_request_id():
    text = json.dumps({"type": "resize", "tabId": TAB["id"], "cols": 0, "rows": 1, "requestId": 5})

    with pytest.raises(SocketError) as refusal:
        decode_message(PHONE_MESSAGES, text)

    assert refusal.value.message.request_id == 5
    assert "cols" in refusal.value.message.message


@given(st.binary(max_size=16))
def test_a_phone_frame_is_accepted_only_as_an_upload_chunk(data):
    with suppress(SocketError):
        stream_id = decode_phone_frame(data)
        assert data.startswith(bytes([FrameKind.UPLOAD_CHUNK]) + stream_id.to_bytes(2))


@given(st.binary(max_size=16))
def test_an_agent_frame_is_split_without_loss_or_refused(data):
    with suppress(SocketError):
        assert encode_agent_frame(*decode_agent_frame(data)) == data


@given(st.integers(0, 2**32 - 1), st.integers(0, 2**16 - 1), st.binary())
def test_an_agent_frame_round_trips(peer_id, stream_id, body):
    frame = create_frame(FrameKind.DELTA, stream_id, body)

    assert decode_agent_frame(encode_agent_frame(peer_id, frame)) == (peer_id, frame)
