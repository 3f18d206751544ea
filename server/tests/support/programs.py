import atexit
import errno
import os
import secrets
import shutil
import socket

import pytest

# Below the ephemeral range, which starts at 32,768 on Linux and at 49,152 on macOS and Windows.
TEST_PORT_RANGE = range(20_000, 32_768)


def require_program(name):
    """Returns the path of an optional program. Without it, skips the test, or fails it in CI."""
    path = shutil.which(name) or shutil.which(name, path="/usr/sbin")
    if path is None:
        stop_test = pytest.fail if os.environ.get("CI") == "true" else pytest.skip
        stop_test(f"{name} is not installed")
    return path


def reserve_port():
    """Returns a TCP port that stays free while its server starts or restarts.

    The system assigns no port of this range, and a UDP socket on the same number locks it against
    other test processes.
    """
    while True:
        address = ("127.0.0.1", secrets.choice(TEST_PORT_RANGE))
        lock_socket = socket.socket(type=socket.SOCK_DGRAM)
        atexit.register(lock_socket.close)
        try:
            lock_socket.bind(address)
            socket.create_server(address).close()
        except OSError as error:
            if error.errno != errno.EADDRINUSE:
                raise
        else:
            return address[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
