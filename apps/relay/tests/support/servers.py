"""Runs ASGI applications on loopback, inside the test's event loop."""

import asyncio
from contextlib import asynccontextmanager, nullcontext

import uvicorn

from tests.support.waiting import wait_until


class EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def serve_app(app, **options):
    """Yield the base URL."""
    server = EmbeddedServer(uvicorn.Config(app, port=0, **options | {"log_config": None}))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task
