import asyncio
from functools import partial

from mayfly_relay.batching import Batcher
from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.repository import Direction
from mayfly_relay.sockets.registry import DeviceSocket, SocketRegistry

MAX_BATCH_SIZE = 100


class PairingCache:
    """Caches on each socket the peers that it may send to, until PAIRING_ENDED names its device.

    While `listening` is clear, that notification could be missed, so every check reads the table.
    When the listener reconnects, the relay closes all sockets, which discards their entries.
    """

    def __init__(
        self, database: Database, sockets: SocketRegistry, listening: asyncio.Event
    ) -> None:
        self._database = database
        self._sockets = sockets
        self._listening = listening
        self.batcher = Batcher(self._check_batch, MAX_BATCH_SIZE)

    async def is_paired(self, socket: DeviceSocket, recipient_id: str) -> bool:
        """The calls of one socket return in order: a hit waits for an earlier miss."""
        async with socket.pairing_lock:
            peer_ids = socket.peer_ids
            if recipient_id in peer_ids and self._listening.is_set():
                return True
            is_paired = await self.batcher.submit(Direction(socket.device_id, recipient_id))
            if is_paired:
                peer_ids.add(recipient_id)
            return is_paired

    def handle_ended_notification(self, device_id: str) -> None:
        for socket in self._sockets.get_device_sockets(device_id):
            # A new set: a check that is in flight adds its outdated result to the old one.
            socket.peer_ids = set()

    async def _check_batch(self, directions: list[Direction]) -> list[bool]:
        paired_directions = await self._database.run_statement(
            partial(repository.get_paired_directions, directions=directions)
        )
        return [direction in paired_directions for direction in directions]
