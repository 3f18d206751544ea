import asyncio
import secrets
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import asyncpg
import pytest

from roamtab_relay.operations.schema import migrate_database
from roamtab_relay.settings import DatabaseSettings


def get_database_url(database_name):
    """Returns the URL of another database on the server that DATABASE_URL names."""
    parts = urlsplit(DatabaseSettings().database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"postgresql://{parts.netloc}/{database_name}{query}"


async def execute_on_server(statement):
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database():
    name = f"roamtab_test_{secrets.token_hex(6)}"
    try:
        await execute_on_server(f"CREATE DATABASE {name}")
    except (OSError, asyncpg.PostgresError) as error:
        pytest.exit(f"Cannot create a database: {error}. Check PostgreSQL and DATABASE_URL.")
    try:
        # The data is thrown away, so commits need not wait for the disk.
        await execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield get_database_url(name)
    finally:
        await execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


@asynccontextmanager
async def create_migrated_database():
    async with create_temporary_database() as url:
        await asyncio.to_thread(migrate_database, url)
        yield url


async def dump_rows(database_url):
    """Returns every row of every table as text."""
    connection = await asyncpg.connect(database_url)
    try:
        tables = await connection.fetch(
            "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        )
        rows = []
        for (table_name,) in tables:
            rows += await connection.fetch(f"SELECT row::text FROM {table_name} AS row")
        return "\n".join(row[0] for row in rows)
    finally:
        await connection.close()
