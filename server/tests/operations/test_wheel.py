import asyncio
import sysconfig
import venv
from pathlib import Path

from poetry.core.masonry.api import build_wheel

from tests.support.clients import sign_up
from tests.support.databases import create_temporary_database
from tests.support.relays import create_environment, run_relay_process

SERVER_DIRECTORY = Path(__file__).parents[2]


async def run_command(*arguments, **options):
    process = await asyncio.create_subprocess_exec(*arguments, **options)
    assert await process.wait() == 0


def create_virtual_environment(environment_directory):
    venv.create(environment_directory, symlinks=True)
    # Reuses the dependencies, so that no index is needed. Python does not read the .pth files of
    # a directory that a .pth file adds, so the checkout's editable install stays invisible.
    site_packages = sysconfig.get_path("purelib", "venv", {"base": str(environment_directory)})
    Path(site_packages, "dependencies.pth").write_text(sysconfig.get_path("purelib"))


async def install_wheel(wheel_path, environment_directory):
    create_virtual_environment(environment_directory)
    await run_command(
        *(environment_directory / "bin/python", "-m", "pip", "install", "--quiet"),
        *("--no-index", "--no-deps", "--ignore-installed", wheel_path),
    )


async def test_wheel_migrates_and_serves_outside_the_checkout(tmp_path, monkeypatch):
    monkeypatch.chdir(SERVER_DIRECTORY)
    await install_wheel(tmp_path / build_wheel(str(tmp_path)), tmp_path / "venv")
    command = tmp_path / "venv/bin/roamtab-relay"

    async with create_temporary_database() as url:
        await run_command(
            command, "migrate", env=create_environment(DATABASE_URL=url), cwd=tmp_path
        )
        async with run_relay_process(command=[command], DATABASE_URL=url) as relay:
            phone = await sign_up(relay)
            assert (await phone.get("/account")).json()["email"] == phone.email
