from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from roamtab_relay.database import Base


class Account(Base):
    """Has a password or an Apple identity. Deleting it cascades to all of its rows."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Normalized. Null when Apple gave no verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    # Apple's refresh token, kept only to revoke the grant when the account is deleted.
    encrypted_apple_grant: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
