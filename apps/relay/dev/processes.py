"""Runs the production command as a child process, for the tests and the benchmarks."""

import os
import socket
import subprocess
import sys
import time
from pathlib import Path
from typing import Self

import httpx

from dev.settings import DEVELOPMENT_SECRET, RAISED_ADDRESS_LIMITS

RELAY_COMMAND = [sys.executable, "-m", "mayfly_relay"]
START_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return int(server_socket.getsockname()[1])


class RelayProcess:
    """Every rate limiter is active, with a threshold that a load test does not reach."""

    process: subprocess.Popen[bytes]

    def __init__(self, database_url: str, directory: Path) -> None:
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = directory / f"relay-{port}.log"
        self.settings: dict[str, object] = {
            "database_url": database_url,
            "relay_secret": DEVELOPMENT_SECRET,
            "fragment_directory": directory / "fragments",
            "host": "127.0.0.1",
            "port": port,
            "envelope_burst": 10**7,
            "failed_claims_per_device_per_minute": 10**6,
            **RAISED_ADDRESS_LIMITS,
        }

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    def build_environment(self) -> dict[str, str]:
        return os.environ | {name.upper(): str(value) for name, value in self.settings.items()}

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                RELAY_COMMAND, env=self.build_environment(), stdout=log, stderr=log
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        with httpx.Client(trust_env=False) as client:
            while self.process.poll() is None and time.monotonic() < deadline:
                try:
                    client.get(f"{self.url}/health").raise_for_status()
                except httpx.HTTPError:
                    time.sleep(0.1)
                else:
                    return
        self.kill()
        raise RuntimeError(f"the relay did not start:\n{self.log_path.read_text()}")

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def stop(self) -> None:
        self.process.terminate()
        self.process.wait()
