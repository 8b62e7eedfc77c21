"""The application factory."""

import gc

from fastapi import FastAPI

from mayfly_relay.api import router
from mayfly_relay.clock import SystemClock
from mayfly_relay.middleware import HttpMiddleware, add_error_handlers
from mayfly_relay.relay import Relay
from mayfly_relay.settings import Settings
from mayfly_relay.sockets.gateway import SocketGateway


def create_app(relay: Relay) -> FastAPI:
    app = FastAPI(
        lifespan=lambda _app: relay.run(),
        openapi_url=None,
        redirect_slashes=False,
        # Spans would record paths and client addresses.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.relay = relay
    app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(HttpMiddleware)
    app.add_middleware(SocketGateway, relay=relay)
    return app


def create_production_app() -> FastAPI:
    """Runs once in each worker process."""
    app = create_app(Relay(Settings(), SystemClock()))
    # Events allocate many short-lived objects. Collect less often, and skip start-up's objects.
    gc.collect()
    gc.freeze()
    gc.set_threshold(20_000)
    return app
