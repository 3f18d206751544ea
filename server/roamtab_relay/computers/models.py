from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from roamtab_relay.database import Base


class StoredComputer(Base):
    """Presence is not stored, so a killed relay leaves no computer online."""

    __tablename__ = "computers"
    __table_args__ = (
        UniqueConstraint("account_id", "installation_id"),
        Index(None, "last_seen_at", postgresql_where=text("is_offline_notification_armed")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    installation_id: Mapped[UUID]
    name: Mapped[str]
    os: Mapped[str]
    agent_version: Mapped[str]
    home_directory: Mapped[str | None]
    last_seen_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The time of the agent's latest hello, which orders its sockets across relay processes.
    connected_at: Mapped[datetime] = mapped_column(server_default=func.now())
    is_offline_notification_armed: Mapped[bool] = mapped_column(server_default=false())


class StoredTab(Base):
    """What the offline list shows. Titles, launch commands and prompts are never stored."""

    __tablename__ = "tabs"

    # The agent chooses `id`, so it is unique only within one computer.
    computer_id: Mapped[UUID] = mapped_column(
        ForeignKey("computers.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    program_name: Mapped[str]
    cwd: Mapped[str]
    state: Mapped[str]
    cols: Mapped[int]
    rows: Mapped[int]
    created_at: Mapped[datetime]
    last_activity_at: Mapped[datetime]
    waiting_since: Mapped[datetime | None]
    is_muted: Mapped[bool] = mapped_column(server_default=false())
    notified_prompt_id: Mapped[UUID | None]
