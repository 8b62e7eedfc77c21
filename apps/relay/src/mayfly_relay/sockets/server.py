"""The Socket.IO server's configuration."""

import logging

from socketio import AsyncServer

from mayfly_relay.sockets.packets import TextPacket

# Far above the largest envelope, because a larger message closes the socket unacknowledged.
MAX_MESSAGE_BYTES = 1024 * 1024


def create_socket_server() -> AsyncServer:
    return AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        serializer=TextPacket,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # No origin check: a handshake is authorized by its signature, never by a cookie, and
        # Android derives an Origin header that does not match behind a TLS proxy.
        cors_allowed_origins=[],
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
