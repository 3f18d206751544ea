"""After a full run, no terminal text and no secret is in a log, in PostgreSQL or in Redis."""

import base64
import re
import secrets

from redis.asyncio import Redis

from roamtab_relay.realtime.frames import FrameKind
from tests.support.clients import PASSWORD
from tests.support.databases import dump_rows
from tests.support.fake_push_gateway import run_fake_push_gateway
from tests.support.pairs import connect_pair
from tests.support.sockets import address_frame, create_frame

MARKER = f"marker{secrets.token_hex(8)}"


async def dump_redis(redis_url):
    async with Redis.from_url(redis_url) as redis:
        await redis.config_set("rdbcompression", "no")
        return repr([(key, await redis.dump(key)) async for key in redis.scan_iter()])


async def send_marker_in_every_field(pair):
    body = MARKER.encode()
    peer_id = await pair.open_stream(1)
    await pair.open_upload(2)
    await pair.phone_socket.send_message(create_frame(FrameKind.UPLOAD_CHUNK, 2, body))
    await pair.agent_socket.send_message(
        address_frame(peer_id, create_frame(FrameKind.DELTA, 1, body))
    )
    await pair.forward_request({"type": "input", "tabId": pair.tab_id, "data": MARKER})
    await pair.forward_request(
        {"type": "open_tab", "computerId": pair.computer.computer_id, "command": MARKER}
    )
    await pair.agent_socket.send_reply(peer_id, {"type": "upload_saved", "path": MARKER})
    await pair.agent_socket.request_attention(
        pair.tab, question=MARKER, contextLines=[MARKER], options=[MARKER]
    )
    for socket in (pair.phone_socket, pair.agent_socket):
        await socket.send_message(f"malformed {MARKER}")
        await socket.send_message({"type": MARKER})
        await socket.drain_messages()


async def test_a_full_run_stores_and_logs_no_terminal_text_or_secret(
    start_relay_process, exit_stack, sockets, mailbox, database_url, redis_url
):
    gateway = await exit_stack.enter_async_context(run_fake_push_gateway())
    variables = {"REDIS_URL": redis_url, "PUSH_GATEWAY_URL": gateway.url, "LOG_LEVEL": "DEBUG"}
    relays = [await start_relay_process(**variables, **mailbox.relay_variables) for _ in range(2)]
    pair = await connect_pair(sockets, *relays, title=MARKER, launchCommand=MARKER)
    await pair.phone.post("/push/token", json={"token": secrets.token_hex()})

    await send_marker_in_every_field(pair)
    pushes = await gateway.wait_for_tab_pushes(pair.tab_id)
    await sockets.open_socket(relays[0], MARKER)
    await relays[0].client.post("/auth/reset", json={"email": pair.phone.email})
    reset_code = await mailbox.take_code(pair.phone.email)
    redis_text = await dump_redis(redis_url)
    for relay in relays:
        relay.process.terminate()
        await relay.process.wait()

    database_text = await dump_rows(database_url)
    texts = [redis_text, database_text, repr(pushes), *(relay.read_log() for relay in relays)]
    secret_values = [MARKER, base64.b64encode(MARKER.encode()).decode(), PASSWORD]
    for client in (pair.phone, pair.computer):
        secret_values += [client.access_token, client.refresh_token]
    assert pair.tab_id in database_text
    assert [value for value in secret_values if any(value in text for text in texts)] == []
    # Six digits also occur by chance, as the microseconds of a time or within hexadecimal text.
    assert not re.search(rf"(?<![\w.]){reset_code}(?!\w)", "\n".join(texts))
