"""Real WebSocket clients that speak the protocol of a phone or of an agent."""

import asyncio
import json
import struct
import zlib
from contextlib import suppress
from dataclasses import dataclass
from uuid import uuid4

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed

from roamtab_relay.realtime.frames import HEADER, FrameKind
from roamtab_relay.realtime.messages.base import PROTOCOL_VERSION
from tests.support.waiting import TIMEOUT_SECONDS

HOME_DIRECTORY = "/home/ada"
KEEP_ALIVE_INTERVAL_SECONDS = 5
PHONE_HELLO = {"type": "hello", "protocolVersion": PROTOCOL_VERSION}


def create_tab(**overrides):
    return {
        "id": str(uuid4()),
        "title": "Fix the login form",
        "programName": "claude",
        "cwd": f"{HOME_DIRECTORY}/shop",
        "launchCommand": "claude --resume",
        "state": "running",
        "cols": 80,
        "rows": 24,
        "createdAt": "2026-01-02T03:04:05.678000Z",
        "lastActivityAt": "2026-01-02T03:14:15Z",
        "waitingSince": None,
        "prompt": None,
    } | overrides


def create_waiting_tab(tab, **prompt_overrides):
    """Returns `tab` as it waits on a new prompt."""
    prompt = {
        "id": str(uuid4()),
        "isQuestion": True,
        "question": "Run this command?",
        "contextLines": ["npm test"],
        "options": ["Yes", "No"],
    } | prompt_overrides
    return tab | {"state": "waiting", "waitingSince": tab["lastActivityAt"], "prompt": prompt}


def create_agent_hello(*tabs):
    return PHONE_HELLO | {"agentVersion": "1.2.3", "homeDirectory": HOME_DIRECTORY, "tabs": tabs}


def create_frame(kind, stream_id, body=b"body", frame_index=0):
    return HEADER.pack(kind, stream_id, frame_index) + body


def address_frame(peer_id, frame):
    return struct.pack("!I", peer_id) + frame


@dataclass
class Socket:
    """Control messages and list frames are received as dicts, and other frames as bytes."""

    connection: ClientConnection
    is_agent: bool

    async def send_message(self, message):
        is_encoded = isinstance(message, str | bytes)
        await self.connection.send(message if is_encoded else json.dumps(message))

    async def receive_message(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            data = await self.connection.recv()
        if isinstance(data, str):
            return json.loads(data)
        if not self.is_agent and data[0] == FrameKind.LIST:
            return json.loads(zlib.decompress(data[HEADER.size :]))
        return data

    async def receive_until(self, message_type, predicate=lambda message: True):
        """Returns every message up to and including the first match."""
        messages = []
        while True:
            message = await self.receive_message()
            messages.append(message)
            if isinstance(message, dict) and message["type"] == message_type and predicate(message):
                return messages

    async def wait_for_message(self, message_type, predicate=lambda message: True):
        return (await self.receive_until(message_type, predicate))[-1]

    async def drain_messages(self):
        """Returns what the relay queued for this socket up to now, using a ping as the barrier."""
        await self.send_message({"type": "ping"})
        return (await self.receive_until("pong"))[:-1]

    async def receive_until_closed(self):
        """Returns the remaining messages and the close code."""
        messages = []
        try:
            while True:
                messages.append(await self.receive_message())
        except ConnectionClosed:
            return messages, self.connection.close_code

    async def wait_for_presence(self, *, online):
        """Waits for a list in which the account's only computer has this presence."""
        await self.wait_for_message(
            "computers", lambda message: [c["online"] for c in message["computers"]] == [online]
        )

    async def send_reply(self, peer_id, message):
        await self.send_message({"type": "to_phone", "peerId": peer_id, "message": message})

    async def report_tab(self, tab):
        await self.send_message({"type": "tab_report", "tab": tab})

    async def request_attention(self, tab, **prompt_overrides):
        """Reports `tab` as waiting on a new prompt, and returns the `attention` message."""
        tab = create_waiting_tab(tab, **prompt_overrides)
        attention = {"type": "attention", "tabId": tab["id"], "promptId": tab["prompt"]["id"]}
        await self.report_tab(tab)
        await self.send_message(attention)
        return attention

    async def claim_offer(self):
        offer = await self.wait_for_message("notification_offer")
        await self.send_message(offer | {"type": "notification_claim"})

    async def close(self):
        await self.connection.close()

    def stop_reading(self):
        self.connection.transport.pause_reading()


async def keep_agent_alive(socket):
    """Sends frames for a phone that does not exist, because pongs would end `drain` early."""
    with suppress(ConnectionClosed):
        while True:
            await asyncio.sleep(KEEP_ALIVE_INTERVAL_SECONDS)
            await socket.send_message(address_frame(0, create_frame(FrameKind.DELTA, 0)))


class SocketFactory:
    def __init__(self):
        self._sockets = []
        self._keep_alive_tasks = []

    async def open_socket(self, relay, token, *, is_agent=False, is_refreshing=False):
        connection = await connect(
            f"{relay.ws_url}?token={token}" + ("&isRefreshing=true" if is_refreshing else ""),
            compression=None,
            max_size=None,
            max_queue=None,
            ping_interval=None,
            open_timeout=TIMEOUT_SECONDS,
            proxy=None,
        )
        self._sockets.append(Socket(connection, is_agent))
        return self._sockets[-1]

    async def connect_phone(self, relay, phone):
        """Returns a socket whose `hello_ack` and initial lists have been read."""
        socket = await self.open_socket(relay, phone.access_token)
        await socket.send_message(PHONE_HELLO)
        await socket.drain_messages()
        return socket

    async def connect_agent(self, relay, computer, *tabs):
        socket = await self.open_socket(relay, computer.access_token, is_agent=True)
        await socket.send_message(create_agent_hello(*tabs))
        await socket.wait_for_message("hello_ack")
        self._keep_alive_tasks.append(asyncio.create_task(keep_agent_alive(socket)))
        return socket

    def abort_sockets(self):
        for task in self._keep_alive_tasks:
            task.cancel()
        for socket in self._sockets:
            socket.connection.transport.abort()
