"""The Socket.IO server's configuration."""

import logging

from socketio import AsyncServer

from mayfly_relay.sockets.packets import TextPacket

# Far above the largest envelope, because a larger message closes the socket unacknowledged.
MAX_MESSAGE_BYTES = 1024 * 1024
# Each device on a WebSocket authenticates on its own namespace. The names are fixed, which bounds
# the devices per WebSocket, and the namespaces that Socket.IO iterates when a WebSocket closes.
NAMESPACE_COUNT = 256
NAMESPACES = ["/", *(f"/{index}" for index in range(1, NAMESPACE_COUNT))]


def create_socket_server() -> AsyncServer:
    return AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        namespaces=NAMESPACES,
        serializer=TextPacket,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # No origin check: a handshake is authorized by its signature, never by a cookie, and
        # Android derives an Origin header that does not match behind a TLS proxy.
        cors_allowed_origins=[],
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
