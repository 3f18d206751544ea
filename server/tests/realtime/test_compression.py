import json
import zlib

from hypothesis import given
from hypothesis import strategies as st

from roamtab_relay.realtime.compression import DICTIONARY_BYTES, MessageCompressor
from roamtab_relay.realtime.frames import HEADER, FrameKind
from tests.support.sockets import PHONE_HELLO, create_tab


def inflate_messages(payloads):
    """As a phone reads the messages of one socket."""
    texts, history = [], b""
    for payload in payloads:
        if isinstance(payload, bytes):
            context = zlib.decompressobj(zdict=history[-DICTIONARY_BYTES:])
            data = context.decompress(payload[HEADER.size :])
            history += data
            payload = data.decode()
        texts.append(payload)
    return texts


@given(st.lists(st.builds(str.__mul__, st.text(), st.integers(1, 200))))
def test_a_phone_can_inflate_every_message(texts):
    compressor = MessageCompressor()

    assert inflate_messages(map(compressor.compress_message, texts)) == texts


def test_a_changed_tab_costs_a_fraction_of_its_json():
    compressor = MessageCompressor()
    tab = create_tab()
    compressor.compress_message(json.dumps(tab))
    text = json.dumps(tab | {"state": "exited"})

    assert len(compressor.compress_message(text)) < len(text) / 5


async def test_a_phone_that_asks_gets_compressed_messages(relay, phone, sockets):
    socket = await sockets.open_socket(relay, phone.access_token)

    await socket.send_message(PHONE_HELLO | {"shouldCompressMessages": True})

    frame = await socket.receive_message()
    assert frame[0] == FrameKind.MESSAGE
    assert json.loads(inflate_messages([frame])[0])["type"] == "hello_ack"
