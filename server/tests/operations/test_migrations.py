import asyncio

import asyncpg
from alembic import command

from roamtab_relay.operations.schema import (
    create_alembic_config,
    has_pending_migrations,
    migrate_database,
)
from tests.support.databases import create_migrated_database


async def test_migrations_produce_the_schema_of_the_models(database_url):
    # Raises with the list of differences.
    await asyncio.to_thread(command.check, create_alembic_config(database_url))


async def test_migrations_can_be_reverted_and_applied_again():
    async with create_migrated_database() as url:
        await asyncio.to_thread(command.downgrade, create_alembic_config(url), "base")
        assert await has_pending_migrations(url)
        await asyncio.to_thread(migrate_database, url)
        assert not await has_pending_migrations(url)


async def test_schema_of_a_newer_release_is_left_unchanged():
    async with create_migrated_database() as url:
        connection = await asyncpg.connect(url)
        await connection.execute("UPDATE alembic_version SET version_num = 'newer'")

        await asyncio.to_thread(migrate_database, url)

        assert await connection.fetchval("SELECT version_num FROM alembic_version") == "newer"
        await connection.close()
