from collections.abc import Sequence
from functools import partial

from mayfly_relay.clock import SECOND_MS, Clock
from mayfly_relay.envelopes.pairing_cache import PairingCache
from mayfly_relay.envelopes.schemas import Envelope, PullAck, RefusalCode
from mayfly_relay.envelopes.storage import EnvelopeStorage
from mayfly_relay.errors import RelayError
from mayfly_relay.rate_limits import RateLimiter
from mayfly_relay.settings import Settings
from mayfly_relay.sockets.registry import DeviceSocket, SocketRegistry


class EnvelopeService:
    def __init__(
        self,
        settings: Settings,
        clock: Clock,
        sockets: SocketRegistry,
        pairings: PairingCache,
        storage: EnvelopeStorage,
    ) -> None:
        self._sockets = sockets
        self._pairings = pairings
        self._storage = storage
        self._send_rate = RateLimiter(
            "ENVELOPES_PER_SECOND",
            settings.envelopes_per_second,
            SECOND_MS,
            clock,
            burst=settings.envelope_burst,
        )

    async def send_envelope(self, socket: DeviceSocket, envelope: Envelope) -> RefusalCode | None:
        """Return None once the recipient or the database has committed `envelope`."""
        if envelope.sender_id != socket.device_id:
            return RefusalCode.INVALID_ENVELOPE
        try:
            self._send_rate.consume(socket.device_id)
        except RelayError:
            return RefusalCode.RATE_LIMITED
        if not await self._pairings.is_paired(socket, envelope.recipient_id):
            return RefusalCode.NOT_PAIRED
        store = partial(self._storage.store_envelope, envelope, socket.address)
        channel = self._sockets.get_direct_channel(envelope.recipient_id)
        return await (channel.deliver_envelope(envelope, store) if channel else store())

    async def pull_envelopes(self, socket: DeviceSocket, limit: int) -> PullAck:
        pull = partial(self._storage.pull_envelopes, socket.device_id, limit)
        # One page at a time, so that a device neither fills the batches nor buffers unread pages.
        async with socket.pull_lock:
            await socket.transport.wait_until_writable()
            return await (socket.channel.pull_page(pull) if socket.channel else pull())

    async def delete_envelopes(self, socket: DeviceSocket, ids: Sequence[str]) -> None:
        await self._storage.delete_envelopes(socket.device_id, ids)
