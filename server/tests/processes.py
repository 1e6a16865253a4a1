"""Runs the production entry points as child processes."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


@contextmanager
def run_module(arguments, environment, **options):
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


def is_listening(port, process):
    assert process.poll() is None, f"the server exited with status {process.returncode}"
    with socket.socket() as client_socket:
        return client_socket.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def connect_client(port, process):
    wait_until(lambda: is_listening(port, process))
    base_url = f"http://127.0.0.1:{port}"
    with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


@contextmanager
def run_api(environment):
    """Yield an HTTP client of a new API process, and the process."""
    port = find_free_port()
    arguments = ["uvicorn", "app.main:api", "--port", str(port), "--log-level", "warning"]
    with run_module(arguments, environment) as process, connect_client(port, process) as client:
        yield client, process
