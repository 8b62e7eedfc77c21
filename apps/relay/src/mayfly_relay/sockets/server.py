"""The Socket.IO server's configuration."""

import json
import logging
from typing import Any

from pydantic_core import to_json
from socketio import AsyncServer
from socketio.packet import Packet

# Far above the largest envelope, because a larger message closes the socket unacknowledged.
MAX_MESSAGE_BYTES = 1024 * 1024


class PacketJson:
    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_options: Any) -> str:
        return to_json(value).decode()


class TextPacket(Packet):  # type: ignore[misc]
    """The relay emits no binary data, so packets skip the recursive search for it."""

    uses_binary_events = False
    json = PacketJson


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
