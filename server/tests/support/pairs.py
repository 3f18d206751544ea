"""A phone and an agent of one account, both connected, with one tab."""

from dataclasses import dataclass

from tests.support.clients import Client, ComputerClient, sign_in_computer, sign_up
from tests.support.relays import RelayAddress
from tests.support.sockets import Socket, create_tab


@dataclass
class Pair:
    phone_relay: RelayAddress
    agent_relay: RelayAddress
    phone: Client
    computer: ComputerClient
    phone_socket: Socket
    agent_socket: Socket
    tab: dict

    @property
    def tab_id(self):
        return self.tab["id"]

    async def forward_request(self, request):
        """Sends `request` from the phone, and returns the agent's `from_phone` message."""
        await self.phone_socket.send_message(request)
        return await self.agent_socket.wait_for_message("from_phone")

    async def open_stream(self, stream_id):
        """Returns the phone's peer id."""
        request = {"type": "resume", "tabId": self.tab_id, "streamId": stream_id}
        return (await self.forward_request(request))["peerId"]

    async def open_upload(self, stream_id):
        request = {"type": "upload_begin", "tabId": self.tab_id, "byteCount": 4}
        return (await self.forward_request(request | {"streamId": stream_id}))["peerId"]

    async def drain_agent(self):
        """Returns what reached the agent before a request that the phone sends now."""
        await self.phone_socket.send_message(
            {"type": "list_directory", "computerId": self.computer.computer_id, "path": "barrier"}
        )
        messages = await self.agent_socket.receive_until(
            "from_phone", lambda message: message["message"].get("path") == "barrier"
        )
        return messages[:-1]

    async def drain_phone(self):
        """Returns what reached the phone before a report that the agent sends now."""
        barrier_tab = create_tab()
        await self.agent_socket.report_tab(barrier_tab)
        messages = await self.phone_socket.receive_until(
            "state", lambda message: message["tabId"] == barrier_tab["id"]
        )
        await self.agent_socket.send_message({"type": "tab_closed", "tabId": barrier_tab["id"]})
        await self.phone_socket.wait_for_message("tab_closed")
        return messages[:-1]


async def connect_pair(sockets, phone_relay, agent_relay, **tab_overrides):
    phone = await sign_up(phone_relay)
    computer = await sign_in_computer(agent_relay, phone)
    tab = create_tab(**tab_overrides)
    agent_socket = await sockets.connect_agent(agent_relay, computer, tab)
    phone_socket = await sockets.connect_phone(phone_relay, phone)
    return Pair(phone_relay, agent_relay, phone, computer, phone_socket, agent_socket, tab)
