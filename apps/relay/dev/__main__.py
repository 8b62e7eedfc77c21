"""The development relay: `python -m dev [--port N] [--temporary]`."""

import argparse
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.databases import (
    create_temporary_database,
    exit_on_database_error,
    get_database_url,
    prepare_database,
)
from dev.routes import create_dev_router
from dev.settings import DEVELOPMENT_SECRET, RAISED_ADDRESS_LIMITS
from mayfly_relay.app import create_app
from mayfly_relay.relay import Relay
from mayfly_relay.server import build_server_options
from mayfly_relay.settings import Settings

HOST = "127.0.0.1"
FRAGMENT_DIRECTORY = Path(__file__).parents[1] / ".data" / "fragments"
LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


class AnnouncingServer(uvicorn.Server):
    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        if self.started:
            print(f"relay ready http://{HOST}:{self.config.port}", flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run a development relay.")
    parser.add_argument("--port", type=int, default=8000, help="0 picks a free port")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and fragment directory, and delete them on exit",
    )
    return parser.parse_args()


def exit_once(*_arguments: object) -> None:
    """Unwind normally, and ignore repeated signals, so that temporary storage is deleted."""
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, signal.SIG_IGN)
    sys.exit(0)


def bind_socket(port: int) -> socket.socket:
    try:
        return socket.create_server((HOST, port))
    except (OSError, OverflowError):
        sys.exit(f"Cannot listen on port {port}. Stop the process that uses it, or pass --port.")


def prepare_storage(stack: ExitStack, is_temporary: bool) -> dict[str, Any]:
    """Return the settings that differ between a temporary relay and a persistent one."""
    if is_temporary:
        return {
            "database_url": stack.enter_context(create_temporary_database("mayfly_temporary")),
            "fragment_directory": stack.enter_context(TemporaryDirectory(prefix="mayfly-")),
        }
    prepare_database(get_database_url())
    return {"database_url": get_database_url(), "fragment_directory": FRAGMENT_DIRECTORY}


def create_dev_app(settings: Settings) -> FastAPI:
    clock = AdjustableClock()
    relay = Relay(settings, clock)
    app = create_app(relay)
    app.include_router(create_dev_router(relay, clock))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
        max_age=7200,
    )
    return app


def main() -> None:
    arguments = parse_arguments()
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, exit_once)
    with bind_socket(arguments.port) as server_socket, ExitStack() as stack:
        port = server_socket.getsockname()[1]
        with exit_on_database_error():
            storage_settings = prepare_storage(stack, arguments.temporary)
        settings = Settings(
            relay_secret=DEVELOPMENT_SECRET,
            push_gateway_url=f"http://{HOST}:{port}/dev/wakes",
            log_level="WARNING",
            **RAISED_ADDRESS_LIMITS,
            **storage_settings,
        )
        config = uvicorn.Config(
            create_dev_app(settings), port=port, **build_server_options(settings)
        )
        AnnouncingServer(config).run([server_socket])


if __name__ == "__main__":
    main()
