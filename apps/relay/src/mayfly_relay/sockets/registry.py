"""The authenticated sockets that this process holds."""

import asyncio
from dataclasses import dataclass, field

from socketio import AsyncServer
from socketio.packet import EVENT

from mayfly_relay.pairing.schemas import CodeClaimedEvent
from mayfly_relay.sockets.server import TextPacket
from mayfly_relay.sockets.transport import Transport

# A device needs one socket, but a dead one lingers until its ping times out.
MAX_SOCKETS_PER_DEVICE = 8


@dataclass(eq=False, slots=True)
class DeviceSocket:
    sid: str
    device_id: str
    transport: Transport
    pull_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class SocketRegistry:
    def __init__(self, server: AsyncServer) -> None:
        self._server = server
        self._sockets_by_sid: dict[str, DeviceSocket] = {}
        self._sockets_by_device: dict[str, list[DeviceSocket]] = {}
        self._background_tasks: set[asyncio.Task[None]] = set()

    def add_socket(self, socket: DeviceSocket) -> None:
        self._sockets_by_sid[socket.sid] = socket
        device_sockets = self._sockets_by_device.setdefault(socket.device_id, [])
        device_sockets.append(socket)
        for old_socket in device_sockets[:-MAX_SOCKETS_PER_DEVICE]:
            old_socket.transport.close()

    def remove_socket(self, socket: DeviceSocket) -> None:
        del self._sockets_by_sid[socket.sid]
        self._sockets_by_device[socket.device_id].remove(socket)
        if not self._sockets_by_device[socket.device_id]:
            del self._sockets_by_device[socket.device_id]

    def get_socket(self, sid: str) -> DeviceSocket | None:
        return self._sockets_by_sid.get(sid)

    def has_device(self, device_id: str) -> bool:
        return device_id in self._sockets_by_device

    async def emit(self, device_id: str, event: str, payload: object) -> None:
        """Queue the event without yielding. `AsyncServer.emit` would start a task per packet."""
        packet = TextPacket(EVENT, [event, payload]).encode()
        for socket in self._get_device_sockets(device_id):
            socket.transport.count_push()
            engine_sid = self._server.manager.eio_sid_from_sid(socket.sid, "/")
            await self._server.eio.send(engine_sid, packet)

    def close_device_transports(self, device_id: str) -> None:
        """Make the device reconnect and pull."""
        for socket in self._get_device_sockets(device_id):
            socket.transport.close()

    def close_all_transports(self) -> None:
        """Make every device reconnect and pull."""
        for socket in self._sockets_by_sid.values():
            socket.transport.close()

    def handle_claim_notification(self, initiator_id: str, code: str) -> None:
        payload = CodeClaimedEvent(code=code).model_dump()
        self._keep_task(asyncio.create_task(self.emit(initiator_id, "code:claimed", payload)))

    def handle_wipe_notification(self, device_id: str) -> None:
        """Unlike a closed transport, a Socket.IO disconnect tells the client not to reconnect."""
        for socket in self._get_device_sockets(device_id):
            self._keep_task(asyncio.create_task(self._server.disconnect(socket.sid)))

    def _get_device_sockets(self, device_id: str) -> tuple[DeviceSocket, ...]:
        return tuple(self._sockets_by_device.get(device_id, ()))

    def _keep_task(self, task: asyncio.Task[None]) -> None:
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)
