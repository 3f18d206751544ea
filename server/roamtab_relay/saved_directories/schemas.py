from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from roamtab_relay.schemas import CamelModel, constrain_line

MAX_SAVED_DIRECTORY_COUNT = 1000


class SavedDirectoryRequest(CamelModel):
    computer_id: UUID | None = None
    label: Annotated[str, constrain_line(min_length=1, max_length=40)]
    # Stored as typed. The agent resolves `~` and quotes, which depend on its computer.
    path: Annotated[str, constrain_line(min_length=1, max_length=1024)]
    command: Annotated[str, constrain_line(min_length=0, max_length=500)] | None = None

    @field_validator("command")
    @classmethod
    def drop_blank_command(cls, command: str | None) -> str | None:
        return command or None


class SavedDirectoryOrderRequest(CamelModel):
    ids: list[UUID] = Field(max_length=MAX_SAVED_DIRECTORY_COUNT)

    @field_validator("ids")
    @classmethod
    def refuse_repeated_ids(cls, ids: list[UUID]) -> list[UUID]:
        if len(set(ids)) < len(ids):
            raise ValueError("Each id may appear only once")
        return ids


class SavedDirectory(CamelModel):
    id: UUID
    computer_id: UUID | None
    label: str
    path: str
    command: str | None
    sort_order: int
