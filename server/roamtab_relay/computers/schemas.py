from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from roamtab_relay.schemas import CamelModel, constrain_line, sanitize_text

MAX_COMPUTERS_PER_ACCOUNT = 200
MAX_TABS_PER_COMPUTER = 500
MAX_GRID_SIZE = 1000
MAX_PATH_LENGTH = 4096
MAX_NAME_LENGTH = 255
MAX_PROMPT_LINE_LENGTH = 2000
MAX_PROMPT_LINE_COUNT = 200
MIN_YEAR = 1000
MAX_YEAR = 9000


def create_text_truncator(max_length: int) -> AfterValidator:
    """Any program can set a title or a directory, so long text is truncated, not refused."""
    return AfterValidator(lambda text: sanitize_text(text[:max_length]))


def convert_to_utc(time: datetime) -> datetime:
    # The years 1 and 9999 can overflow in the conversion, and asyncpg stores them as infinity.
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return time.astimezone(UTC)


ReportedName = Annotated[str, create_text_truncator(MAX_NAME_LENGTH)]
ReportedPath = Annotated[str, create_text_truncator(MAX_PATH_LENGTH)]
PromptLine = Annotated[str, create_text_truncator(MAX_PROMPT_LINE_LENGTH)]
PromptLines = Annotated[list[PromptLine], Field(max_length=MAX_PROMPT_LINE_COUNT)]
GridSize = Annotated[int, Field(ge=1, le=MAX_GRID_SIZE)]
UtcTime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


class OperatingSystem(StrEnum):
    WINDOWS = "windows"
    MACOS = "macos"
    LINUX = "linux"


class TabState(StrEnum):
    RUNNING = "running"
    WAITING = "waiting"
    EXITED = "exited"


class ComputerIdentity(CamelModel):
    installation_id: UUID
    name: Annotated[str, constrain_line(min_length=1, max_length=MAX_NAME_LENGTH)]
    os: OperatingSystem
    agent_version: Annotated[str, constrain_line(min_length=1, max_length=MAX_NAME_LENGTH)]


class Computer(CamelModel):
    id: UUID
    name: str
    os: OperatingSystem
    online: bool
    last_seen_at: UtcTime
    agent_version: str
    home_directory: str | None


class Prompt(CamelModel):
    id: UUID
    is_question: bool
    question: PromptLine
    context_lines: PromptLines
    options: PromptLines


class TabReport(CamelModel):
    id: UUID
    title: ReportedName
    program_name: ReportedName
    cwd: ReportedPath
    launch_command: Annotated[str, Field(max_length=262_144)] | None
    state: TabState
    cols: GridSize
    rows: GridSize
    created_at: UtcTime
    last_activity_at: UtcTime
    waiting_since: UtcTime | None
    prompt: Prompt | None


class Tab(TabReport):
    computer_id: UUID
    is_muted: bool


class RenameComputerRequest(CamelModel):
    name: Annotated[str, constrain_line(min_length=1, max_length=MAX_NAME_LENGTH)]


class UpdateTabRequest(CamelModel):
    is_muted: bool
