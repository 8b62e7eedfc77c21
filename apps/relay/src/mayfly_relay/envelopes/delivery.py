"""Pushes committed envelopes to their recipients, whichever process stored them."""

import asyncio
import logging
import secrets
from functools import partial

from mayfly_relay.batching import MAX_QUEUE_SIZE, take_batch
from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.repository import EnvelopeKey
from mayfly_relay.envelopes.schemas import Envelope
from mayfly_relay.envelopes.statements.store import MAX_BATCH_SIZE
from mayfly_relay.notifications import Channel, notify
from mayfly_relay.push.service import PushService
from mayfly_relay.sockets.registry import SocketRegistry

logger = logging.getLogger(__name__)


class EnvelopeDelivery:
    """When a push cannot be made, the recipient's transport is closed: it reconnects and pulls."""

    def __init__(self, database: Database, sockets: SocketRegistry, push: PushService) -> None:
        self.process_id = secrets.token_hex(8)
        self._connection = database.create_batch_connection()
        self._sockets = sockets
        self._push = push
        self._forward_queue: asyncio.Queue[EnvelopeKey] = asyncio.Queue(MAX_QUEUE_SIZE)

    async def deliver_envelope(self, envelope: Envelope) -> None:
        """Deliver an envelope that this process stored."""
        if self._sockets.has_device(envelope.recipient_id):
            await self._emit_envelope(envelope)
        else:
            # If another process holds the recipient, its ENVELOPES_FORWARDED cancels the wake.
            self._push.schedule_wake(envelope.recipient_id)

    def handle_stored_notification(self, process_id: str, *key_fields: str) -> None:
        if process_id == self.process_id:
            return
        for recipient_id, envelope_id in zip(key_fields[::2], key_fields[1::2], strict=True):
            if not self._sockets.has_device(recipient_id):
                continue
            if self._forward_queue.full():
                self._sockets.close_device_transports(recipient_id)
            else:
                self._forward_queue.put_nowait(EnvelopeKey(recipient_id, envelope_id))

    async def run(self) -> None:
        while True:
            keys = await take_batch(self._forward_queue, MAX_BATCH_SIZE)
            try:
                await self._forward_envelopes(keys)
            except Exception:
                logger.exception("forwarding %d envelopes failed", len(keys))
                for key in keys:
                    self._sockets.close_device_transports(key.recipient_id)

    async def _forward_envelopes(self, keys: list[EnvelopeKey]) -> None:
        read_envelopes = partial(repository.get_envelopes, keys=keys)
        for envelope in await self._connection.execute_with_retry(read_envelopes):
            await self._emit_envelope(envelope)
        if self._push.is_enabled:
            recipient_ids = filter(self._sockets.has_device, {key.recipient_id for key in keys})
            await self._connection.execute(
                lambda connection: notify(connection, Channel.ENVELOPES_FORWARDED, *recipient_ids)
            )

    async def _emit_envelope(self, envelope: Envelope) -> None:
        await self._sockets.emit(envelope.recipient_id, "envelope:new", envelope.model_dump())
