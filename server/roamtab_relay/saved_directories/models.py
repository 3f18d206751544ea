from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roamtab_relay.database import Base


class SavedDirectory(Base):
    __tablename__ = "saved_directories"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    # Null means any computer.
    computer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("computers.id", ondelete="CASCADE"), index=True
    )
    label: Mapped[str]
    path: Mapped[str]
    command: Mapped[str | None]
    sort_order: Mapped[int]
