"""Decides which agent a phone may address, and which agent may address that phone."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from roamtab_relay.realtime.errors import SocketError
from roamtab_relay.realtime.events import Address
from roamtab_relay.realtime.inventory import ComputerEntry, Inventory
from roamtab_relay.realtime.messages.base import ErrorMessage, SocketErrorCode
from roamtab_relay.realtime.messages.replies import (
    AgentReply,
    StreamClosedMessage,
    StreamReply,
    TabOpenedMessage,
)
from roamtab_relay.realtime.messages.requests import (
    CloseStreamMessage,
    ComputerRequest,
    PhoneRequest,
    Request,
    ResumeMessage,
    StreamRequest,
    UploadBeginMessage,
    UploadEndMessage,
)

MAX_STREAMS_PER_PHONE = 64
MAX_PENDING_REQUESTS = 1024


@dataclass(slots=True)
class Stream:
    agent: Address
    tab_id: UUID
    is_upload: bool
    is_finished: bool = False
    """A finished upload stays until the next stream opens, for the acks that are in flight."""


class PhoneAuthorizer:
    """Holds one phone socket's streams and pending requests. It never queries the database."""

    def __init__(self, inventory: Inventory) -> None:
        self._inventory = inventory
        self._streams: dict[int, Stream] = {}
        self._agents_by_request_id: dict[int, Address] = {}

    def authorize_request(self, request: PhoneRequest) -> Address:
        """Returns the agent that receives `request`, and records what the request opens."""
        if isinstance(request, StreamRequest):
            agent = self._use_stream(request)
        elif isinstance(request, ComputerRequest):
            agent = get_agent(self._inventory.computers.get(request.computer_id), request)
        else:
            agent = get_agent(self._inventory.computers_by_tab_id.get(request.tab_id), request)
            if isinstance(request, ResumeMessage | UploadBeginMessage):
                self._open_stream(request, agent)
        if request.request_id is not None:
            self._record_request(request.request_id, agent)
        return agent

    def authorize_upload_chunk(self, stream_id: int) -> Address:
        stream = self._streams.get(stream_id)
        if stream is None or not stream.is_upload or stream.is_finished:
            raise SocketError(SocketErrorCode.NOT_FOUND, "No such upload.", stream_id=stream_id)
        return stream.agent

    def is_screen_frame_allowed(self, agent: Address, stream_id: int) -> bool:
        stream = self._streams.get(stream_id)
        return stream is not None and stream.agent == agent and not stream.is_upload

    def accept_reply(self, agent: Address, reply: AgentReply) -> bool:
        """Returns False if `reply` concerns another agent's request, stream or tab."""
        if not self._is_reply_allowed(agent, reply):
            return False
        if reply.request_id is not None:
            self._agents_by_request_id.pop(reply.request_id, None)
        if isinstance(reply, StreamClosedMessage):
            del self._streams[reply.stream_id]
        elif isinstance(reply, ErrorMessage) and reply.stream_id in self._streams:
            stream = self._streams[reply.stream_id]
            stream.is_finished = stream.is_upload
        return True

    def remove_streams(self, should_remove: Callable[[Stream], bool]) -> list[int]:
        """Returns the ids of the removed streams that had not finished."""
        removed = {key: stream for key, stream in self._streams.items() if should_remove(stream)}
        for stream_id in removed:
            del self._streams[stream_id]
        return [stream_id for stream_id, stream in removed.items() if not stream.is_finished]

    def remove_requests(self, agent: Address) -> list[int]:
        request_ids = [key for key, owner in self._agents_by_request_id.items() if owner == agent]
        for request_id in request_ids:
            del self._agents_by_request_id[request_id]
        return request_ids

    def _use_stream(self, request: StreamRequest) -> Address:
        stream = self._streams.get(request.stream_id)
        if stream is None:
            raise create_request_error(request, SocketErrorCode.NOT_FOUND, "No such stream.")
        if isinstance(request, CloseStreamMessage):
            del self._streams[request.stream_id]
        elif isinstance(request, UploadEndMessage):
            stream.is_finished = stream.is_upload
        return stream.agent

    def _open_stream(self, request: ResumeMessage | UploadBeginMessage, agent: Address) -> None:
        is_upload = isinstance(request, UploadBeginMessage)
        self.remove_streams(lambda stream: stream.is_finished)
        if not is_upload:
            self.remove_streams(
                lambda stream: not stream.is_upload and stream.tab_id == request.tab_id
            )
        if len(self._streams) >= MAX_STREAMS_PER_PHONE:
            text = f"At most {MAX_STREAMS_PER_PHONE} tabs and uploads can be open at once."
            raise create_request_error(request, SocketErrorCode.LIMIT_EXCEEDED, text)
        self._streams[request.stream_id or 0] = Stream(agent, request.tab_id, is_upload)

    def _record_request(self, request_id: int, agent: Address) -> None:
        self._agents_by_request_id[request_id] = agent
        # Some requests have no reply, so the oldest are evicted.
        if len(self._agents_by_request_id) > MAX_PENDING_REQUESTS:
            del self._agents_by_request_id[next(iter(self._agents_by_request_id))]

    def _is_reply_allowed(self, agent: Address, reply: AgentReply) -> bool:
        owners: list[Address | None] = []
        if reply.request_id is not None:
            owners.append(self._agents_by_request_id.get(reply.request_id, agent))
        if isinstance(reply, StreamReply):
            owners.append(self._find_stream_agent(reply.stream_id))
        elif isinstance(reply, TabOpenedMessage):
            owners.append(self._find_tab_agent(reply.tab_id))
        elif isinstance(reply, ErrorMessage):
            # An error may concern a stream or a tab that no longer exists.
            if reply.stream_id in self._streams:
                owners.append(self._find_stream_agent(reply.stream_id))
            if reply.tab_id in self._inventory.computers_by_tab_id:
                owners.append(self._find_tab_agent(reply.tab_id))
        return all(owner == agent for owner in owners)

    def _find_stream_agent(self, stream_id: int) -> Address | None:
        stream = self._streams.get(stream_id)
        return stream.agent if stream else None

    def _find_tab_agent(self, tab_id: UUID) -> Address | None:
        computer = self._inventory.computers_by_tab_id.get(tab_id)
        return computer.agent if computer else None


def get_agent(computer: ComputerEntry | None, request: PhoneRequest) -> Address:
    if computer is None:
        subject = "computer" if isinstance(request, ComputerRequest) else "tab"
        text = f"This {subject} no longer exists."
        raise create_request_error(request, SocketErrorCode.NOT_FOUND, text)
    if computer.agent is None:
        text = f"{computer.record.name} is offline."
        raise create_request_error(request, SocketErrorCode.COMPUTER_OFFLINE, text)
    return computer.agent


def create_request_error(request: Request, code: SocketErrorCode, text: str) -> SocketError:
    return SocketError(
        code,
        text,
        request_id=request.request_id,
        tab_id=getattr(request, "tab_id", None),
        stream_id=getattr(request, "stream_id", None),
    )
