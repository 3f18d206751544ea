"""A PostgreSQL server of the test's own, which it may stop and start."""

import asyncio
import os
import shutil
import signal
import subprocess
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg

from tests.support.programs import require_program, reserve_port
from tests.support.waiting import wait_until

# PostgreSQL refuses to run as root.
USER_NAME = "nobody" if os.geteuid() == 0 else None


def find_server_program(name):
    """Debian keeps the server's programs outside PATH."""
    paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return paths[-1] if paths else require_program(name)


class PostgresServer:
    def __init__(self, directory):
        self._directory = directory
        self._port = reserve_port()
        self._process = None
        self.url = f"postgresql://roamtab@127.0.0.1:{self._port}/postgres"

    async def create_cluster(self):
        if USER_NAME:
            shutil.chown(self._directory, USER_NAME)
        options = ("--auth=trust", "--username=roamtab", "--encoding=UTF8", "--no-locale")
        process = await self._spawn_program("initdb", *options, "--no-sync")
        assert await process.wait() == 0, "initdb failed"

    async def start_process(self):
        options = ("-h", "127.0.0.1", "-p", str(self._port), "-k", self._directory, "-F")
        self._process = await self._spawn_program("postgres", *options)
        await wait_until(self._is_ready)

    async def stop_process(self):
        """A fast shutdown, which aborts open connections."""
        if self._process.returncode is None:
            self._process.send_signal(signal.SIGINT)
            await self._process.wait()

    def _spawn_program(self, name, *options):
        return asyncio.create_subprocess_exec(
            *(find_server_program(name), "-D", self._directory, *options),
            cwd=self._directory,
            user=USER_NAME,
            stdout=subprocess.DEVNULL,
            stderr=subprocess.DEVNULL,
        )

    async def _is_ready(self):
        try:
            connection = await asyncpg.connect(self.url)
        except (OSError, asyncpg.PostgresError):
            return False
        await connection.close()
        return True


@asynccontextmanager
async def run_postgres_server():
    with TemporaryDirectory(prefix="roamtab-postgres-") as directory:
        server = PostgresServer(directory)
        await server.create_cluster()
        await server.start_process()
        try:
            yield server
        finally:
            await server.stop_process()
