"""Connects WebSockets to Socket.IO, and Socket.IO's events to the relay's services."""

import logging
from typing import Any

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from starlette.types import ASGIApp, Receive, Scope, Send

from mayfly_relay.auth.schemas import ConnectErrorData, SocketAuth
from mayfly_relay.auth.service import Device
from mayfly_relay.batching import BatchUnavailableError
from mayfly_relay.database import DATABASE_ERRORS
from mayfly_relay.envelopes.direct import DirectChannel
from mayfly_relay.envelopes.events import EVENT_HANDLERS, Ack, build_refusal
from mayfly_relay.envelopes.schemas import RefusalCode
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.rate_limits import get_address_key
from mayfly_relay.relay import Relay
from mayfly_relay.sockets.protocol import DISCONNECT_EXTENSION
from mayfly_relay.sockets.registry import DeviceSocket
from mayfly_relay.sockets.transport import Transport, TransportClosedError

logger = logging.getLogger(__name__)

SOCKET_PATH = "/socket.io"
TRANSPORT_SCOPE_KEY = "mayfly.transport"


class SocketGateway:
    """ASGI middleware that handles every WebSocket and passes other requests to `app`."""

    def __init__(self, app: ASGIApp, relay: Relay) -> None:
        self._app = app
        self._relay = relay
        relay.socket_server.on("connect", self._handle_connect, namespace="*")
        relay.socket_server.on("disconnect", self._handle_disconnect, namespace="*")
        relay.socket_server.on("*", self._handle_event, namespace="*")

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            await self._app(scope, receive, send)
        elif scope["path"].rstrip("/") == SOCKET_PATH:
            disconnect = scope["extensions"][DISCONNECT_EXTENSION]["disconnect"]
            transport = scope[TRANSPORT_SCOPE_KEY] = Transport(receive, send, disconnect)
            address = get_address_key(scope)
            self._relay.admission.handshakes.add_entry(address, transport.close)
            try:
                await self._relay.socket_server.handle_request(
                    scope, transport.receive, transport.send
                )
            finally:
                self._relay.admission.handshakes.remove_entry(address, transport.close)
                transport.close()
        else:
            await send({"type": "websocket.close"})

    async def _handle_connect(
        self, namespace: str, sid: str, environ: dict[str, Any], auth: object = None
    ) -> None:
        address = get_address_key(environ["asgi.scope"])
        device = await self._authenticate_handshake(address, auth)
        transport: Transport = environ["asgi.scope"][TRANSPORT_SCOPE_KEY]
        self._relay.admission.handshakes.remove_entry(address, transport.close)
        is_direct = SocketAuth.model_validate(auth).acknowledges_envelopes
        channel = DirectChannel(self._relay.socket_server, sid, namespace) if is_direct else None
        self._relay.sockets.add_socket(
            DeviceSocket(sid, namespace, device.device_id, address, transport, channel)
        )
        self._relay.push.cancel_wakes(device.device_id)

    async def _authenticate_handshake(self, address: str, auth: object) -> Device:
        try:
            device = self._relay.auth.authenticate_device(auth)
            await self._relay.admission.admit_device(address, device.device_id)
        except RelayError as error:
            code, message = error.body.code, error.body.message
        except DATABASE_ERRORS:
            code, message = ErrorCode.UNAVAILABLE, "the relay's storage is unavailable"
        else:
            return device
        raise HandshakeRefusedError(message, ConnectErrorData(code=code).model_dump())

    async def _handle_disconnect(self, _namespace: str, sid: str, reason: str) -> None:
        socket = self._relay.sockets.get_socket(sid)
        if socket is None:
            return
        self._relay.sockets.remove_socket(socket)
        # A wake is sent only if envelopes are waiting. A clean disconnect alone is no reason for
        # one: an app that cannot commit its backlog would be woken repeatedly.
        is_abrupt = reason != self._relay.socket_server.reason.CLIENT_DISCONNECT
        needs_wake = is_abrupt or socket.has_suppressed_wake
        if needs_wake and not self._relay.sockets.has_device(socket.device_id):
            self._relay.push.schedule_wake(socket.device_id)

    async def _handle_event(self, event: str, _namespace: str, sid: str, *payloads: object) -> Ack:
        socket = self._relay.sockets.get_socket(sid)
        if socket is None:
            return build_refusal(RefusalCode.UNAVAILABLE)
        if event not in EVENT_HANDLERS:
            return build_refusal(RefusalCode.INVALID_REQUEST)
        payload = payloads[0] if len(payloads) == 1 else None
        try:
            return await EVENT_HANDLERS[event](self._relay.envelopes, socket, payload)
        except (BatchUnavailableError, TransportClosedError):
            return build_refusal(RefusalCode.UNAVAILABLE)
        except Exception:
            logger.exception("%s failed", event)
            return build_refusal(RefusalCode.UNAVAILABLE)
