"""The `roamtab-relay` command. A fault that an operator can fix is reported in one line."""

import asyncio
import errno
import json
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import TypeVar

import click
import structlog
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from roamtab_relay.app import create_openapi_document
from roamtab_relay.database import DATABASE_ERRORS
from roamtab_relay.operations.logs import configure_logging
from roamtab_relay.operations.schema import has_pending_migrations, migrate_database
from roamtab_relay.server import open_listener, run_server
from roamtab_relay.settings import DatabaseSettings, Settings

logger = structlog.get_logger(__name__)

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


@click.group(context_settings={"show_default": True})
@click.version_option(package_name="roamtab-relay")
def main() -> None:
    """The Roamtab relay. Its settings are environment variables, such as DATABASE_URL."""


@main.command("migrate")
def run_migrations() -> None:
    """Bring the database's schema up to date."""
    settings = load_settings(DatabaseSettings)
    with report_database_errors():
        migrate_database(settings.database_url)
    click.echo("The database's schema is up to date.")


@main.command("serve")
@click.option("--host", default="127.0.0.1", help="Address to listen on.")
@click.option("--port", default=8000, type=click.IntRange(0, 65535), help="0 picks a free port.")
@click.option("--workers", "worker_count", default=1, type=click.IntRange(1), help="Process count.")
def serve_relay(host: str, port: int, worker_count: int) -> None:
    """Serve the HTTP API and the WebSocket."""
    settings = load_settings(Settings)
    if worker_count > 1 and settings.redis_url is None:
        raise click.ClickException(
            f"--workers {worker_count} needs REDIS_URL, through which workers reach each other."
        )
    with report_database_errors():
        if asyncio.run(has_pending_migrations(settings.database_url)):
            raise click.ClickException(
                "The database's schema is out of date. Run: roamtab-relay migrate"
            )
    try:
        listener = open_listener(host, port)
    except OSError as error:
        cause = "the port is in use" if error.errno == errno.EADDRINUSE else error.strerror
        raise click.ClickException(
            f"Cannot listen on {host}:{port}: {cause}. Choose another --port or --host."
        ) from error

    configure_logging(settings.log_level)
    logger.info("listening", host=host, port=listener.getsockname()[1], worker_count=worker_count)
    # uvicorn raises the signal again after its graceful shutdown.
    with listener, suppress(KeyboardInterrupt):
        run_server(settings, listener, worker_count)


@main.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no setting and no database."""
    click.echo(json.dumps(create_openapi_document(), indent=2))


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        first = error.errors()[0]
        name = str(first["loc"][0]).upper() if first["loc"] else ""
        if first["type"] == "missing":
            problem = f"{name} is not set"
        elif first["type"] == "value_error":
            problem = f"{name} {first['ctx']['error']}".strip()
        else:
            problem = f"{name}: {first['msg']}"
        remedy = " Generate one with: openssl rand -hex 32" if name == "JWT_SECRET" else ""
        raise click.ClickException(f"{problem}.{remedy}") from error


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except (*DATABASE_ERRORS, ValueError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        summary = str(cause).partition("\n")[0] or type(cause).__name__
        raise click.ClickException(
            f"Cannot use PostgreSQL: {summary}. Check that it runs, and check DATABASE_URL."
        ) from error
