"""Alembic runs this module for each of its commands."""

import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

from roamtab_relay.database import create_engine
from roamtab_relay.migrations.tables import metadata
from roamtab_relay.settings import DatabaseSettings

# An arbitrary key. Hosts that start together then migrate one after the other.
ADVISORY_LOCK_KEY = 7_626_822


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url, command_timeout_seconds=None)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
