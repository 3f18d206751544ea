"""Applies the migrations that ship inside the package, and checks that they were applied."""

import asyncio

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from roamtab_relay.database import create_engine


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "roamtab_relay:migrations")
    return config


def migrate_database(database_url: str) -> None:
    # Alembic would fail on a newer release's revision, and keep this host from restarting.
    if asyncio.run(has_pending_migrations(database_url)):
        command.upgrade(create_alembic_config(database_url), "head")


async def has_pending_migrations(database_url: str) -> bool:
    """A revision from a newer release counts as current, so that upgrades can be rolling."""
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            revision = await connection.run_sync(read_revision)
    finally:
        await engine.dispose()
    older_revisions = {script.down_revision for script in scripts.walk_revisions()}
    return revision in older_revisions


def read_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()
