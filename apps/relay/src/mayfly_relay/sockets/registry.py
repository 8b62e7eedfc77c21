"""The authenticated sockets that this process holds."""

import asyncio
from dataclasses import dataclass, field

from socketio import AsyncServer

from mayfly_relay.envelopes.direct import DirectChannel
from mayfly_relay.pairing.schemas import CodeClaimedEvent
from mayfly_relay.sockets.transport import Transport

# A device needs one socket, but a broken one stays registered until its ping times out.
MAX_SOCKETS_PER_DEVICE = 8


@dataclass(eq=False, slots=True)
class DeviceSocket:
    """One device's Socket.IO session. `transport` is its WebSocket, which others may share."""

    sid: str
    namespace: str
    device_id: str
    address: str
    transport: Transport
    # None unless the device asked for direct delivery.
    channel: DirectChannel | None
    # Whether a stored envelope was announced here, in place of a push wake.
    has_suppressed_wake: bool = False
    # The entries of `PairingCache`.
    peer_ids: set[str] = field(default_factory=set)
    pairing_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    pull_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class SocketRegistry:
    def __init__(self, server: AsyncServer) -> None:
        self._server = server
        self._sockets_by_sid: dict[str, DeviceSocket] = {}
        self._sockets_by_device: dict[str, list[DeviceSocket]] = {}
        self._background_tasks: set[asyncio.Task[None]] = set()

    def add_socket(self, socket: DeviceSocket) -> None:
        socket.transport.add_device()
        self._sockets_by_sid[socket.sid] = socket
        device_sockets = self._sockets_by_device.setdefault(socket.device_id, [])
        device_sockets.append(socket)
        for old_socket in device_sockets[:-MAX_SOCKETS_PER_DEVICE]:
            old_socket.transport.close()

    def remove_socket(self, socket: DeviceSocket) -> None:
        socket.transport.remove_device()
        del self._sockets_by_sid[socket.sid]
        self._sockets_by_device[socket.device_id].remove(socket)
        if not self._sockets_by_device[socket.device_id]:
            del self._sockets_by_device[socket.device_id]

    def get_socket(self, sid: str) -> DeviceSocket | None:
        return self._sockets_by_sid.get(sid)

    def has_device(self, device_id: str) -> bool:
        return device_id in self._sockets_by_device

    def get_device_sockets(self, device_id: str) -> tuple[DeviceSocket, ...]:
        """Return the device's sockets, oldest first."""
        return tuple(self._sockets_by_device.get(device_id, ()))

    def get_direct_channel(self, device_id: str) -> DirectChannel | None:
        """Return the newest socket's channel, since an older socket is probably broken."""
        for socket in reversed(self.get_device_sockets(device_id)):
            if socket.channel and not socket.transport.is_closed:
                return socket.channel
        return None

    async def emit(self, device_id: str, event: str, payload: object) -> None:
        for socket in self.get_device_sockets(device_id):
            socket.transport.count_push()
            await self._server.emit(event, payload, to=socket.sid, namespace=socket.namespace)

    def close_device_transports(self, device_id: str) -> None:
        """Make the device reconnect and pull."""
        for socket in self.get_device_sockets(device_id):
            socket.transport.close()

    def close_all_transports(self) -> None:
        """Make every device reconnect and pull."""
        for socket in self._sockets_by_sid.values():
            socket.transport.close()

    def announce_ended_pairing(self, device_id: str) -> None:
        if self.has_device(device_id):
            self._track_task(asyncio.create_task(self.emit(device_id, "pairing:ended", {})))

    def handle_claim_notification(self, initiator_id: str, code: str) -> None:
        payload = CodeClaimedEvent(code=code).model_dump()
        self._track_task(asyncio.create_task(self.emit(initiator_id, "code:claimed", payload)))

    def handle_wipe_notification(self, device_id: str) -> None:
        """Unlike a closed transport, a Socket.IO disconnect tells the client not to reconnect."""
        for socket in self.get_device_sockets(device_id):
            disconnection = self._server.disconnect(socket.sid, namespace=socket.namespace)
            self._track_task(asyncio.create_task(disconnection))

    def _track_task(self, task: asyncio.Task[None]) -> None:
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)
