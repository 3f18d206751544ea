"""Creates the initial tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("encrypted_apple_grant", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("accounts_pkey")),
        sa.UniqueConstraint("apple_subject", name=op.f("accounts_apple_subject_key")),
        sa.UniqueConstraint("email", name=op.f("accounts_email_key")),
    )
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_grant", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("apple_revocations_pkey")),
    )
    op.create_table(
        "computers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("os", sa.Text(), nullable=False),
        sa.Column("agent_version", sa.Text(), nullable=False),
        sa.Column("home_directory", sa.Text(), nullable=True),
        sa.Column(
            "last_seen_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "connected_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "is_offline_notification_armed",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("computers_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("computers_pkey")),
        sa.UniqueConstraint(
            "account_id", "installation_id", name=op.f("computers_account_id_installation_id_key")
        ),
    )
    op.create_index(
        op.f("computers_last_seen_at_idx"),
        "computers",
        ["last_seen_at"],
        unique=False,
        postgresql_where=sa.text("is_offline_notification_armed"),
    )
    op.create_table(
        "reset_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("reset_codes_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reset_codes_pkey")),
    )
    op.create_index(op.f("reset_codes_account_id_idx"), "reset_codes", ["account_id"], unique=False)
    op.create_table(
        "saved_directories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("computer_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("command", sa.Text(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("saved_directories_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["computer_id"],
            ["computers.id"],
            name=op.f("saved_directories_computer_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("saved_directories_pkey")),
    )
    op.create_index(
        op.f("saved_directories_account_id_idx"), "saved_directories", ["account_id"], unique=False
    )
    op.create_index(
        op.f("saved_directories_computer_id_idx"),
        "saved_directories",
        ["computer_id"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("computer_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("refresh_family_hash", sa.LargeBinary(), nullable=False),
        sa.Column("refresh_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "superseded_token_hashes",
            postgresql.ARRAY(sa.LargeBinary()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "last_seen_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("sessions_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["computer_id"],
            ["computers.id"],
            name=op.f("sessions_computer_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sessions_pkey")),
        sa.UniqueConstraint("computer_id", name=op.f("sessions_computer_id_key")),
        sa.UniqueConstraint("refresh_family_hash", name=op.f("sessions_refresh_family_hash_key")),
    )
    op.create_index(op.f("sessions_account_id_idx"), "sessions", ["account_id"], unique=False)
    op.create_table(
        "tabs",
        sa.Column("computer_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("program_name", sa.Text(), nullable=False),
        sa.Column("cwd", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("cols", sa.Integer(), nullable=False),
        sa.Column("rows", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_muted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("notified_prompt_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["computer_id"],
            ["computers.id"],
            name=op.f("tabs_computer_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("computer_id", "id", name=op.f("tabs_pkey")),
    )
    op.create_table(
        "device_authorizations",
        sa.Column("device_code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("computer_identity", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("approving_session_id", sa.Uuid(), nullable=True),
        sa.Column("last_polled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["approving_session_id"],
            ["sessions.id"],
            name=op.f("device_authorizations_approving_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_code_hash", name=op.f("device_authorizations_pkey")),
        sa.UniqueConstraint(
            "user_code_hash", name=op.f("device_authorizations_user_code_hash_key")
        ),
    )
    op.create_index(
        op.f("device_authorizations_approving_session_id_idx"),
        "device_authorizations",
        ["approving_session_id"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("push_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("push_tokens_pkey")),
        sa.UniqueConstraint("token", name=op.f("push_tokens_token_key")),
    )


def downgrade() -> None:
    op.drop_table("push_tokens")
    op.drop_index(
        op.f("device_authorizations_approving_session_id_idx"), table_name="device_authorizations"
    )
    op.drop_table("device_authorizations")
    op.drop_table("tabs")
    op.drop_index(op.f("sessions_account_id_idx"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("saved_directories_computer_id_idx"), table_name="saved_directories")
    op.drop_index(op.f("saved_directories_account_id_idx"), table_name="saved_directories")
    op.drop_table("saved_directories")
    op.drop_index(op.f("reset_codes_account_id_idx"), table_name="reset_codes")
    op.drop_table("reset_codes")
    op.drop_index(
        op.f("computers_last_seen_at_idx"),
        table_name="computers",
        postgresql_where=sa.text("is_offline_notification_armed"),
    )
    op.drop_table("computers")
    op.drop_table("apple_revocations")
    op.drop_table("accounts")
