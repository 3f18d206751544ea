"""Adds the hashes by which a late duplicate of a refresh is recognized."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "sessions",
        sa.Column(
            "superseded_token_hashes",
            postgresql.ARRAY(sa.LargeBinary()),
            server_default="{}",
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("sessions", "superseded_token_hashes")
