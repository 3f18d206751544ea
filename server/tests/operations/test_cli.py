import asyncio
import secrets
import socket

import pytest
from click.testing import CliRunner

from roamtab_relay.cli import main
from roamtab_relay.settings import Settings
from tests.support.databases import create_temporary_database, get_database_url
from tests.support.programs import reserve_port
from tests.support.relays import JWT_SECRET


@pytest.fixture
def get_error_line(database_url):
    """Runs a command that must fail, and returns its one line of output."""

    async def run_command(*arguments, **variables):
        unset = {name.upper(): None for name in Settings.model_fields}
        environment = unset | {"JWT_SECRET": JWT_SECRET, "DATABASE_URL": database_url} | variables
        result = await asyncio.to_thread(CliRunner().invoke, main, arguments, env=environment)
        assert result.exit_code == 1
        [line] = result.stderr.splitlines()
        return line

    return run_command


@pytest.mark.parametrize(
    ("secret", "cause"),
    [
        (None, "is not set"),
        ("", "is not set"),
        ("too short", "must have at least 32 characters"),
        ("x" * 64, "must be random, not a placeholder"),
        ("please-change-me-before-production-use", "must be random, not a placeholder"),
    ],
)
async def test_serve_refuses_a_weak_jwt_secret(get_error_line, secret, cause):
    expected = f"Error: JWT_SECRET {cause}. Generate one with: openssl rand -hex 32"
    assert await get_error_line("serve", JWT_SECRET=secret) == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/roamtab"),
        ("DATABASE_URL", "postgresql://localhost:port/roamtab"),
        ("REDIS_URL", "localhost"),
        ("REDIS_URL", "redis://localhost:port"),
        ("SMTP_HOST", "localhost:587"),
        ("SMTP_PORT", "mail"),
        ("SMTP_SENDER", "Roamtab"),
        ("SMTP_USERNAME", "without a password"),
        ("TRUSTED_PROXIES", "*"),
        ("TRUSTED_PROXIES", "0.0.0.0/0"),
        ("TRUSTED_PROXIES", "127.0.0.1, nginx"),
        ("ALLOWED_HOSTS", "https://relay.example.com"),
        ("ALLOWED_HOSTS", "relay.example.com:443"),
        ("PUSH_GATEWAY_URL", "localhost:8088"),
        ("APPLE_BASE_URL", "localhost"),
        ("APPLE_CLIENT_ID", "app.roamtab"),
    ],
)
async def test_serve_names_an_invalid_setting(get_error_line, name, value):
    assert name in await get_error_line("serve", **{name: value})


async def test_serve_refuses_a_file_that_is_not_an_apple_key(get_error_line):
    line = await get_error_line("serve", APPLE_PRIVATE_KEY_FILE=__file__)
    assert line == "Error: APPLE_PRIVATE_KEY_FILE must be a readable .p8 key from Apple."


async def test_serve_refuses_several_workers_without_redis(get_error_line):
    assert "needs REDIS_URL" in await get_error_line("serve", "--workers", "2")


@pytest.mark.parametrize("command", ["serve", "migrate"])
async def test_unreachable_database_is_reported_without_its_password(get_error_line, command):
    url = f"postgresql://roamtab:hunter2@127.0.0.1:{reserve_port()}/roamtab"
    line = await get_error_line(command, DATABASE_URL=url)
    assert line.startswith("Error: Cannot use PostgreSQL")
    assert "hunter2" not in line


async def test_missing_database_is_named(get_error_line):
    name = f"missing_{secrets.token_hex(4)}"
    assert name in await get_error_line("migrate", DATABASE_URL=get_database_url(name))


async def test_serve_refuses_a_database_that_is_not_migrated(get_error_line):
    async with create_temporary_database() as url:
        assert "roamtab-relay migrate" in await get_error_line("serve", DATABASE_URL=url)


async def test_serve_reports_a_port_in_use(get_error_line):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        assert "the port is in use" in await get_error_line("serve", "--port", str(port))
