"""A Redis server of the test's own, which it may restart and inspect."""

import asyncio
from contextlib import asynccontextmanager
from tempfile import gettempdir

from tests.support.programs import is_port_open, require_program, reserve_port
from tests.support.waiting import wait_until


class RedisServer:
    def __init__(self):
        self._command = require_program("redis-server")
        self._port = reserve_port()
        self._process = None
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start_process(self):
        self._process = await asyncio.create_subprocess_exec(
            *(self._command, "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""),
            *("--dbfilename", f"roamtab-test-{self._port}.rdb"),
            cwd=gettempdir(),
            stdout=asyncio.subprocess.DEVNULL,
        )
        await wait_until(lambda: is_port_open(self._port))

    async def kill_process(self):
        if self._process.returncode is None:
            self._process.kill()
            await self._process.wait()


@asynccontextmanager
async def run_redis_server():
    server = RedisServer()
    await server.start_process()
    try:
        yield server
    finally:
        await server.kill_process()
