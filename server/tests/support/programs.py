import os
import shutil
import socket

import pytest


def require_program(name):
    """Returns the path of an optional program. Without it, skips the test, or fails it in CI."""
    path = shutil.which(name) or shutil.which(name, path="/usr/sbin")
    if path is None:
        stop_test = pytest.fail if os.environ.get("CI") == "true" else pytest.skip
        stop_test(f"{name} is not installed")
    return path


def find_free_port():
    """For a program that cannot report the port that it was given for port 0."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
