"""One account's computers and tabs, in memory. Messages are authorized against it."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from roamtab_relay.computers.schemas import MAX_TABS_PER_COMPUTER, Computer, Tab, TabReport
from roamtab_relay.realtime.errors import SocketError
from roamtab_relay.realtime.events import Address
from roamtab_relay.realtime.messages.base import SocketErrorCode

# Bounds an account's memory, and keeps its lists within an outbox.
MAX_ACCOUNT_TAB_SIZE = 8_000_000
TAB_OVERHEAD_SIZE = 1000


def measure_tab(tab: TabReport) -> int:
    """Returns the length of the tab's text, plus a constant for its other fields."""
    texts = [tab.title, tab.program_name, tab.cwd, tab.launch_command or ""]
    if tab.prompt:
        texts += [tab.prompt.question, *tab.prompt.context_lines, *tab.prompt.options]
    return TAB_OVERHEAD_SIZE + sum(map(len, texts))


@dataclass(slots=True)
class ComputerEntry:
    record: Computer
    tabs: dict[UUID, TabReport] = field(default_factory=dict)
    agent: Address | None = None
    connected_at: datetime | None = None


def measure_growth(computer: ComputerEntry, tab: TabReport) -> int:
    previous_tab = computer.tabs.get(tab.id)
    return measure_tab(tab) - (measure_tab(previous_tab) if previous_tab else 0)


class Inventory:
    def __init__(self) -> None:
        self.computers: dict[UUID, ComputerEntry] = {}
        self.computers_by_tab_id: dict[UUID, ComputerEntry] = {}
        self.muted_tab_ids: Collection[UUID] = ()
        self._total_tab_size = 0

    def list_computers(self) -> list[Computer]:
        records = [computer.record for computer in self.computers.values()]
        return sorted(records, key=lambda record: (record.name.casefold(), record.id))

    def list_tabs(self, computer: ComputerEntry) -> list[Tab]:
        return [self.create_tab_record(computer, tab) for tab in computer.tabs.values()]

    def find_tab(self, tab_id: UUID) -> Tab | None:
        computer = self.computers_by_tab_id.get(tab_id)
        return self.create_tab_record(computer, computer.tabs[tab_id]) if computer else None

    def create_tab_record(self, computer: ComputerEntry, tab: TabReport) -> Tab:
        is_muted = tab.id in self.muted_tab_ids
        return Tab.model_construct(**vars(tab), computer_id=computer.record.id, is_muted=is_muted)

    def check_tab(self, computer: ComputerEntry, tab: TabReport) -> None:
        """Raises a `SocketError` if the tab is another computer's or exceeds a limit."""
        if self.computers_by_tab_id.get(tab.id, computer) is not computer:
            text = "The tab belongs to another computer."
            raise SocketError(SocketErrorCode.NOT_FOUND, text, tab_id=tab.id)
        if tab.id not in computer.tabs and len(computer.tabs) >= MAX_TABS_PER_COMPUTER:
            text = f"A computer can share at most {MAX_TABS_PER_COMPUTER} tabs."
            raise SocketError(SocketErrorCode.LIMIT_EXCEEDED, text, tab_id=tab.id)
        if self._total_tab_size + measure_growth(computer, tab) > MAX_ACCOUNT_TAB_SIZE:
            text = "This account has too many tabs. Close some."
            raise SocketError(SocketErrorCode.LIMIT_EXCEEDED, text, tab_id=tab.id)

    def put_tab(self, computer: ComputerEntry, tab: TabReport) -> None:
        self._total_tab_size += measure_growth(computer, tab)
        computer.tabs[tab.id] = tab
        self.computers_by_tab_id[tab.id] = computer

    def replace_tabs(
        self, computer: ComputerEntry, tabs: Collection[TabReport]
    ) -> list[SocketError]:
        """Returns the error of each tab that was left out."""
        for tab_id in list(computer.tabs):
            self.remove_tab(tab_id)
        errors = []
        for tab in tabs:
            try:
                self.check_tab(computer, tab)
                self.put_tab(computer, tab)
            except SocketError as error:
                errors.append(error)
        return errors

    def remove_tab(self, tab_id: UUID) -> None:
        if computer := self.computers_by_tab_id.pop(tab_id, None):
            self._total_tab_size -= measure_tab(computer.tabs.pop(tab_id))

    def remove_computer(self, computer_id: UUID) -> None:
        self.replace_tabs(self.computers.pop(computer_id), ())
