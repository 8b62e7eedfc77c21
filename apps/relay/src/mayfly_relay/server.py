"""uvicorn's configuration, which every entry point shares."""

from typing import Any

from mayfly_relay.operations.logs import build_log_config
from mayfly_relay.settings import Settings
from mayfly_relay.sockets.protocol import RelayWebSocketProtocol
from mayfly_relay.sockets.server import MAX_MESSAGE_BYTES

GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 15
# Longer than the idle timeout of clients and proxies, so none reuses a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def build_server_options(settings: Settings) -> dict[str, Any]:
    return {
        "loop": "uvloop",
        "http": "httptools",
        "ws": RelayWebSocketProtocol,
        "ws_max_size": MAX_MESSAGE_BYTES,
        # Ciphertext does not compress, and Engine.IO sends its own pings.
        "ws_per_message_deflate": False,
        "ws_ping_interval": None,
        "lifespan": "on",
        "proxy_headers": bool(settings.trusted_proxies),
        "forwarded_allow_ips": [str(network) for network in settings.trusted_proxies],
        "server_header": False,
        "access_log": False,
        "log_config": build_log_config(settings.log_level),
        "timeout_keep_alive": KEEP_ALIVE_TIMEOUT_SECONDS,
        "timeout_graceful_shutdown": GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
    }
