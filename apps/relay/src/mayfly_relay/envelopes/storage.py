"""The queues in PostgreSQL. Concurrent calls of one kind share a transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

from sqlalchemy.ext.asyncio import AsyncConnection

from mayfly_relay.batching import Batcher, Postponed
from mayfly_relay.clock import Clock
from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.announcer import EnvelopeAnnouncer
from mayfly_relay.envelopes.limits import StorageLimits
from mayfly_relay.envelopes.repository import Direction, EnvelopeKey, PageQuery
from mayfly_relay.envelopes.schemas import Envelope, PullAck, RefusalCode
from mayfly_relay.retention import compute_expiry

MAX_BATCH_SIZE = 100
# A page can hold a mebibyte, so this bounds the memory and the duration of a batch of pulls.
MAX_PULL_BATCH_SIZE = 25


@dataclass(slots=True)
class StoreRequest:
    envelope: Envelope
    address: str
    # Stays true when the batch is repeated. An attempt that seemed to fail may have committed, and
    # its envelopes then look like duplicates although they have not been announced.
    is_new: bool = False

    @property
    def key(self) -> EnvelopeKey:
        return EnvelopeKey(self.envelope.recipient_id, self.envelope.id)

    @property
    def direction(self) -> Direction:
        return Direction(self.envelope.sender_id, self.envelope.recipient_id)


class EnvelopeStorage:
    """No batch waits for a pairing's lock. It postpones that pairing's items instead."""

    def __init__(
        self, clock: Clock, database: Database, limits: StorageLimits, announcer: EnvelopeAnnouncer
    ) -> None:
        self._clock = clock
        self._database = database
        self._limits = limits
        self._announcer = announcer
        self._store_batcher = Batcher(self._store_batch, MAX_BATCH_SIZE)
        self._pull_batcher = Batcher(self._pull_batch, MAX_PULL_BATCH_SIZE)
        self._delete_batcher = Batcher(self._delete_batch, MAX_BATCH_SIZE)
        self.batchers = (self._store_batcher, self._pull_batcher, self._delete_batcher)

    async def store_envelope(self, envelope: Envelope, address: str) -> RefusalCode | None:
        """Store and announce `envelope`, in the order of the calls, or return the refusal."""
        request = StoreRequest(envelope, address)
        refusal_code = await self._store_batcher.submit(request)
        if refusal_code is None and request.is_new:
            await self._announcer.announce_envelope(envelope)
        return refusal_code

    async def pull_envelopes(self, recipient_id: str, limit: int) -> PullAck:
        return await self._pull_batcher.submit(PageQuery(recipient_id, limit))

    async def delete_envelopes(self, recipient_id: str, ids: Sequence[str]) -> None:
        await self._delete_batcher.submit(
            {EnvelopeKey(recipient_id, envelope_id) for envelope_id in ids}
        )

    async def _store_batch(
        self, requests: list[StoreRequest]
    ) -> list[RefusalCode | Postponed | None]:
        return await self._database.run_transaction(
            partial(self._insert_requests, requests=requests)
        )

    async def _insert_requests(
        self, connection: AsyncConnection, requests: list[StoreRequest]
    ) -> list[RefusalCode | Postponed | None]:
        directions = {request.direction for request in requests}
        queues = await repository.try_lock_queues(connection, directions)
        busy_directions: set[Direction] = set()
        if other_directions := directions - queues.keys():
            busy_directions = await repository.get_paired_directions(connection, other_directions)
        stored_keys = await repository.get_stored_keys(connection, [item.key for item in requests])

        results: list[RefusalCode | Postponed | None] = []
        envelopes, pairing_ids = [], []
        for request in requests:
            queue = queues.get(request.direction)
            if queue is None:
                is_busy = request.direction in busy_directions
                results.append(Postponed() if is_busy else RefusalCode.NOT_PAIRED)
            elif request.key in stored_keys:
                results.append(None)
            else:
                size = request.envelope.ciphertext_size
                refusal_code = self._limits.reserve_space(queue, request.address, size)
                results.append(refusal_code)
                if refusal_code is None:
                    request.is_new = True
                    stored_keys.add(request.key)
                    envelopes.append(request.envelope)
                    pairing_ids.append(queue.pairing_id)

        if envelopes:
            expires_at = compute_expiry(self._clock.get_time_ms())
            await repository.insert_envelopes(connection, envelopes, pairing_ids, expires_at)
            await self._announcer.notify_processes(connection, envelopes)
        return results

    async def _pull_batch(self, queries: list[PageQuery]) -> list[PullAck]:
        now = self._clock.get_time_ms()
        return await self._database.run_statement(
            partial(repository.get_oldest_pages, queries=queries, now=now)
        )

    async def _delete_batch(self, requests: list[set[EnvelopeKey]]) -> list[Postponed | None]:
        skipped_keys = await self._database.run_transaction(
            partial(repository.try_delete_envelopes, keys=set().union(*requests))
        )
        return [Postponed() if keys & skipped_keys else None for keys in requests]
