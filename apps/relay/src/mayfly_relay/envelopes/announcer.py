"""Tells recipients about stored envelopes, whichever process stored them."""

import asyncio
import logging
import secrets
from collections.abc import Sequence
from functools import partial

from sqlalchemy.ext.asyncio import AsyncConnection

from mayfly_relay.batching import MAX_QUEUE_SIZE, take_batch
from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.limits import TotalSize
from mayfly_relay.envelopes.repository import EnvelopeKey
from mayfly_relay.envelopes.schemas import Envelope
from mayfly_relay.notifications import Channel, notify, notify_each
from mayfly_relay.push.service import PushService
from mayfly_relay.sockets.registry import SocketRegistry

logger = logging.getLogger(__name__)

# A notification describes an envelope in at most 108 bytes, and must stay under 8,000.
MAX_ENVELOPES_PER_NOTIFICATION = 70


class EnvelopeAnnouncer:
    """When a push cannot be made, the recipient's transport is closed: it reconnects and pulls."""

    def __init__(
        self, database: Database, sockets: SocketRegistry, push: PushService, total_size: TotalSize
    ) -> None:
        self._process_id = secrets.token_hex(8)
        self._database = database
        self._sockets = sockets
        self._push = push
        self._total_size = total_size
        self._forward_queue: asyncio.Queue[EnvelopeKey] = asyncio.Queue(MAX_QUEUE_SIZE)

    async def announce_envelope(self, envelope: Envelope) -> None:
        """Announce an envelope that this process has committed."""
        if self._sockets.has_device(envelope.recipient_id):
            await self._emit_envelope(envelope)
        else:
            # If another process holds the recipient, its ENVELOPES_FORWARDED cancels the wake.
            self._push.schedule_wake(envelope.recipient_id)

    async def notify_processes(
        self, connection: AsyncConnection, envelopes: Sequence[Envelope]
    ) -> None:
        """Tell the other processes about `envelopes` when `connection` commits."""
        fields = [f"{item.recipient_id},{item.id},{item.ciphertext_size}" for item in envelopes]
        payloads = [
            " ".join([self._process_id, *fields[start : start + MAX_ENVELOPES_PER_NOTIFICATION]])
            for start in range(0, len(fields), MAX_ENVELOPES_PER_NOTIFICATION)
        ]
        await notify_each(connection, Channel.ENVELOPES_STORED, payloads)

    def handle_stored_notification(self, process_id: str, *fields: str) -> None:
        if process_id == self._process_id:
            return
        for field in fields:
            recipient_id, envelope_id, ciphertext_size = field.split(",")
            self._total_size.count_envelope(int(ciphertext_size))
            if not self._sockets.has_device(recipient_id):
                continue
            if self._forward_queue.full():
                self._sockets.close_device_transports(recipient_id)
            else:
                self._forward_queue.put_nowait(EnvelopeKey(recipient_id, envelope_id))

    def handle_forwarded_notification(self, process_id: str, *recipient_ids: str) -> None:
        # The forwarding process keeps its own wakes: the socket may have closed since.
        if process_id != self._process_id:
            self._push.cancel_wakes(*recipient_ids)

    async def run(self) -> None:
        while True:
            keys = set(await take_batch(self._forward_queue, MAX_ENVELOPES_PER_NOTIFICATION))
            try:
                await self._forward_envelopes(keys)
            except Exception:
                logger.exception("forwarding %d envelopes failed", len(keys))
                for key in keys:
                    self._sockets.close_device_transports(key.recipient_id)

    async def _forward_envelopes(self, keys: set[EnvelopeKey]) -> None:
        envelopes = await self._database.run_statement(partial(repository.get_envelopes, keys=keys))
        await asyncio.gather(*map(self._emit_envelope, envelopes))
        if self._push.is_enabled:
            reached_ids = set(filter(self._sockets.has_device, (key.recipient_id for key in keys)))
            fields = [self._process_id, *reached_ids]
            await self._database.run_statement(
                lambda connection: notify(connection, Channel.ENVELOPES_FORWARDED, *fields)
            )

    async def _emit_envelope(self, envelope: Envelope) -> None:
        for socket in self._sockets.get_device_sockets(envelope.recipient_id):
            socket.has_suppressed_wake = True
        await self._sockets.emit(envelope.recipient_id, "envelope:new", envelope)
