"""Creates or drops the database of DATABASE_URL.

It uses the relay's driver, so an address resolves here exactly as it does in the relay.
"""

import asyncio
import os
import sys
from urllib.parse import unquote, urlsplit

import asyncpg

CONNECT_TIMEOUT_SECONDS = 10
SETUP_ERROR_EXIT_CODE = 3
CREATE_ROLE_REMEDY = "run: sudo -u postgres createuser --createdb $USER (or set DATABASE_URL)"
GRANT_REMEDY = 'run: sudo -u postgres psql -c "ALTER ROLE $USER CREATEDB"'


async def execute_on_server(database_url: str, statement_template: str) -> None:
    database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        identifier = await connection.fetchval("SELECT quote_ident($1)", database_name)
        await connection.execute(statement_template.format(identifier))
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        await execute_on_server(database_url, "CREATE DATABASE {}")


async def drop_database(database_url: str) -> None:
    await execute_on_server(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def run_action(action_name: str, database_url: str) -> str | None:
    """Returns a one-line description of the failure, with its remedy."""
    action = {"create": create_database, "drop": drop_database}[action_name]
    try:
        asyncio.run(action(database_url))
    except (OSError, asyncpg.CannotConnectNowError):
        return "PostgreSQL is unreachable: start it, or set DATABASE_URL to a running server"
    except asyncpg.InsufficientPrivilegeError:
        return f"The PostgreSQL role cannot create databases: {GRANT_REMEDY}"
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        return f"PostgreSQL refused the login ({error.args[0]}): {CREATE_ROLE_REMEDY}"
    except (ValueError, asyncpg.InterfaceError) as error:
        return f"DATABASE_URL is invalid ({error}): use postgresql://user:password@host/database"
    return None


if __name__ == "__main__":
    if failure := run_action(sys.argv[1], os.environ["DATABASE_URL"]):
        sys.stdout.write(failure)
        sys.exit(SETUP_ERROR_EXIT_CODE)
