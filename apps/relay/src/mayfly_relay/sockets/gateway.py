"""Connects WebSockets to Socket.IO, and Socket.IO's events to the relay's services."""

import logging
from typing import Any

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from starlette.types import ASGIApp, Receive, Scope, Send

from mayfly_relay.auth.schemas import ConnectErrorData
from mayfly_relay.batching import BatchUnavailableError
from mayfly_relay.envelopes.events import EVENT_HANDLERS, Ack, build_refusal
from mayfly_relay.envelopes.schemas import RefusalCode
from mayfly_relay.errors import RelayError
from mayfly_relay.rate_limits import get_address_key
from mayfly_relay.relay import Relay
from mayfly_relay.sockets.registry import DeviceSocket
from mayfly_relay.sockets.transport import Transport

logger = logging.getLogger(__name__)

SOCKET_PATH = "/socket.io"
TRANSPORT_SCOPE_KEY = "mayfly.transport"


class SocketGateway:
    """ASGI middleware that takes every WebSocket and passes the rest on."""

    def __init__(self, app: ASGIApp, relay: Relay) -> None:
        self._app = app
        self._relay = relay
        relay.socket_server.on("connect", self._handle_connect)
        relay.socket_server.on("disconnect", self._handle_disconnect)
        relay.socket_server.on("*", self._handle_event)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            await self._app(scope, receive, send)
        elif self._admit_websocket(scope):
            transport = scope[TRANSPORT_SCOPE_KEY] = Transport(receive, send)
            try:
                await self._relay.socket_server.handle_request(
                    scope, transport.receive, transport.send
                )
            finally:
                transport.close()
        else:
            await send({"type": "websocket.close"})

    def _admit_websocket(self, scope: Scope) -> bool:
        try:
            self._relay.request_rate.consume(get_address_key(scope))
        except RelayError:
            return False
        return bool(scope["path"].rstrip("/") == SOCKET_PATH)

    async def _handle_connect(self, sid: str, *arguments: Any) -> Ack | None:
        if self._relay.sockets.get_socket(sid):
            # Socket.IO also routes a client's event named "connect" here.
            return build_refusal(RefusalCode.INVALID_REQUEST)
        environ, auth = arguments
        try:
            device = self._relay.auth.authenticate_device(auth)
        except RelayError as error:
            data = ConnectErrorData(code=error.body.code).model_dump()
            raise HandshakeRefusedError(error.body.message, data) from None
        transport: Transport = environ["asgi.scope"][TRANSPORT_SCOPE_KEY]
        transport.mark_authenticated()
        self._relay.sockets.add_socket(DeviceSocket(sid, device.device_id, transport))
        self._relay.push.cancel_wakes(device.device_id)
        return None

    async def _handle_disconnect(self, sid: str, reason: object = None, *_: object) -> None:
        socket = self._relay.sockets.get_socket(sid)
        if socket is None:
            return
        self._relay.sockets.remove_socket(socket)
        socket.transport.close()
        # A dead socket suppressed the wakes for the envelopes that were pushed into it.
        is_abrupt = reason != self._relay.socket_server.reason.CLIENT_DISCONNECT
        if is_abrupt and not self._relay.sockets.has_device(socket.device_id):
            self._relay.push.schedule_wake(socket.device_id)

    async def _handle_event(self, event: str, sid: str, *payloads: object) -> Ack:
        socket = self._relay.sockets.get_socket(sid)
        if socket is None:
            return build_refusal(RefusalCode.UNAVAILABLE)
        if event not in EVENT_HANDLERS:
            return build_refusal(RefusalCode.INVALID_REQUEST)
        payload = payloads[0] if len(payloads) == 1 else None
        socket.transport.begin_event()
        try:
            return await EVENT_HANDLERS[event](self._relay.envelopes, socket, payload)
        except BatchUnavailableError:
            return build_refusal(RefusalCode.UNAVAILABLE)
        except Exception:
            logger.exception("%s failed", event)
            return build_refusal(RefusalCode.UNAVAILABLE)
        finally:
            socket.transport.end_event()
