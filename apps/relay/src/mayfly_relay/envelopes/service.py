import asyncio
from collections.abc import Sequence
from functools import partial

from mayfly_relay.batching import Batcher
from mayfly_relay.clock import SECOND_MS, Clock
from mayfly_relay.database import DATABASE_ERRORS, Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.delivery import EnvelopeDelivery
from mayfly_relay.envelopes.repository import EnvelopeKey, PageQuery, QueueQuota
from mayfly_relay.envelopes.schemas import Envelope, PullAck, RefusalCode
from mayfly_relay.envelopes.statements.store import MAX_BATCH_SIZE, StoreOutcome
from mayfly_relay.errors import RelayError
from mayfly_relay.rate_limits import RateLimiter
from mayfly_relay.retention import RETENTION_MS
from mayfly_relay.settings import Settings

# A page can hold a mebibyte, so this bounds the memory and the duration of a batch of pulls.
MAX_PULL_BATCH_SIZE = 25
REFUSAL_BY_OUTCOME = {
    StoreOutcome.NOT_PAIRED: RefusalCode.NOT_PAIRED,
    StoreOutcome.QUEUE_FULL: RefusalCode.QUEUE_FULL,
}


class EnvelopeService:
    def __init__(
        self, settings: Settings, clock: Clock, database: Database, delivery: EnvelopeDelivery
    ) -> None:
        self._clock = clock
        self._store_connection = database.create_batch_connection()
        self._pull_connection = database.create_batch_connection()
        self._delete_connection = database.create_batch_connection()
        self._delivery = delivery
        self._quota = QueueQuota(settings.max_queued_envelopes, settings.max_queued_bytes)
        self._send_rate = RateLimiter(
            "ENVELOPES_PER_SECOND",
            settings.envelopes_per_second,
            SECOND_MS,
            clock,
            burst=settings.envelope_burst,
        )
        self._store_batcher = Batcher(self._store_batch, MAX_BATCH_SIZE)
        self._pull_batcher = Batcher(self._pull_batch, MAX_PULL_BATCH_SIZE)
        self._delete_batcher = Batcher(self._delete_batch, MAX_BATCH_SIZE)

    async def run(self) -> None:
        await asyncio.gather(
            self._store_batcher.run(), self._pull_batcher.run(), self._delete_batcher.run()
        )

    async def send_envelope(self, sender_id: str, envelope: Envelope) -> RefusalCode | None:
        """Store and deliver `envelope`, or return the reason for refusing it.

        Nothing is awaited before `submit`, which preserves each connection's order.
        """
        if envelope.sender_id != sender_id:
            return RefusalCode.INVALID_ENVELOPE
        try:
            self._send_rate.consume(sender_id)
        except RelayError:
            return RefusalCode.RATE_LIMITED
        outcome = await self._store_batcher.submit(envelope)
        if outcome is StoreOutcome.STORED:
            await self._delivery.deliver_envelope(envelope)
        return REFUSAL_BY_OUTCOME.get(outcome)

    async def pull_envelopes(self, recipient_id: str, limit: int) -> PullAck:
        return await self._pull_batcher.submit(PageQuery(recipient_id, limit))

    async def delete_envelopes(self, recipient_id: str, ids: Sequence[str]) -> None:
        await self._delete_batcher.submit(
            [EnvelopeKey(recipient_id, envelope_id) for envelope_id in ids]
        )

    async def _store_batch(self, envelopes: list[Envelope]) -> list[StoreOutcome]:
        store = partial(
            repository.store_envelopes,
            envelopes=envelopes,
            quota=self._quota,
            expires_at=self._clock.get_time_ms() + RETENTION_MS,
            process_id=self._delivery.process_id,
        )
        try:
            return await self._store_connection.execute(store)
        except DATABASE_ERRORS:
            outcomes = await self._store_connection.execute(store)
        # The failed attempt may have committed, and then its envelopes still need delivering.
        return [
            StoreOutcome.STORED if outcome is StoreOutcome.DUPLICATE else outcome
            for outcome in outcomes
        ]

    async def _pull_batch(self, queries: list[PageQuery]) -> list[PullAck]:
        now = self._clock.get_time_ms()
        return await self._pull_connection.execute_with_retry(
            partial(repository.get_oldest_pages, queries=queries, now=now)
        )

    async def _delete_batch(self, requests: list[list[EnvelopeKey]]) -> list[None]:
        keys = [key for request in requests for key in request]
        await self._delete_connection.execute_with_retry(
            partial(repository.delete_envelopes, keys=keys)
        )
        return [None] * len(requests)
