import os
import re
import subprocess

from tests.device import register_device
from tests.processes import TIMEOUT_SECONDS, connect_client, find_free_port, run_module


def test_dev_server_creates_its_database_and_prints_reset_codes(unused_database_url):
    port = find_free_port()
    environment = os.environ | {"DATABASE_URL": unused_database_url, "API_PORT": str(port)}

    with (
        run_module(["dev"], environment, stdout=subprocess.PIPE, text=True) as process,
        connect_client(port, process) as client,
    ):
        email = register_device(client).email
        client.post("/auth/reset", json={"email": email}).raise_for_status()
        output_line = process.stdout.readline()

    assert re.fullmatch(rf"Password reset code for {email}: \d{{6}}\n", output_line)


def test_dev_server_reports_that_postgresql_is_not_running():
    environment = os.environ | {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/dev"}

    with run_module(["dev"], environment, stderr=subprocess.PIPE, text=True) as process:
        _, error_output = process.communicate(timeout=TIMEOUT_SECONDS)

    assert error_output.startswith("PostgreSQL is not running")
