from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, LargeBinary, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roamtab_relay.database import Base


class LoginSession(Base):
    """A signed-in phone or computer. Its tokens work for as long as this row exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    # Null for a phone.
    computer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("computers.id", ondelete="CASCADE"), unique=True
    )
    device_name: Mapped[str | None]
    refresh_family_hash: Mapped[bytes] = mapped_column(unique=True)
    refresh_token_hash: Mapped[bytes]
    # The refresh tokens before the current one, newest first.
    superseded_token_hashes: Mapped[list[bytes]] = mapped_column(
        ARRAY(LargeBinary), server_default="{}"
    )
    last_seen_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ResetCode(Base):
    """Outlives its code by a day, because its failures count toward the account's daily limit."""

    __tablename__ = "reset_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[bytes]
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class DeviceAuthorization(Base):
    """A computer that waits for its user code to be entered on a phone (RFC 8628)."""

    __tablename__ = "device_authorizations"

    device_code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_code_hash: Mapped[bytes] = mapped_column(unique=True)
    computer_identity: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # An approval ends with the phone's session, so a password reset withdraws it.
    approving_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    last_polled_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]


class AppleRevocation(Base):
    """The grant of a deleted account, kept until Apple has confirmed its revocation."""

    __tablename__ = "apple_revocations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    encrypted_grant: Mapped[bytes]
    expires_at: Mapped[datetime]
