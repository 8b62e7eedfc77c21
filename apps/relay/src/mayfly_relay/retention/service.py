import logging

from mayfly_relay.clock import HOUR_MS, Clock
from mayfly_relay.database import Database, lock_devices, try_lock_purge
from mayfly_relay.media import repository as media_repository
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.pairing.models import CodeRow
from mayfly_relay.pairing.service import end_pairing
from mayfly_relay.push import repository as push_repository
from mayfly_relay.retention import repository
from mayfly_relay.retention.deletion import ChunkedDeleter

logger = logging.getLogger(__name__)

# Each chunk is its own transaction, so that locks are brief.
CHUNK_SIZE = 500
# A newer file without a row may belong to an upload that is about to commit.
MIN_ORPHAN_AGE_MS = HOUR_MS


class RetentionService:
    def __init__(
        self, clock: Clock, database: Database, storage: FragmentStorage, deleter: ChunkedDeleter
    ) -> None:
        self._clock = clock
        self._database = database
        self._storage = storage
        self._deleter = deleter

    async def purge_expired_data(self) -> bool:
        """Return False, without purging, if another process is purging."""
        async with self._database.begin() as lock_session:
            if not await try_lock_purge(lock_session):
                return False
            await self.delete_expired_rows(device_id=None)
            await self._purge_orphaned_files()
        logger.debug("purged expired data")
        return True

    async def delete_expired_rows(self, device_id: str | None) -> None:
        """Delete the expired data of one device, or of all devices if `device_id` is None."""
        now = self._clock.get_time_ms()
        # The steps that remove files come last, so a failing disk delays nothing else.
        await self._deleter.delete_envelopes(repository.select_expired_envelopes(now, device_id))
        for purge_chunk in (self._purge_codes, self._purge_tokens, self._purge_uncollected_claims):
            while await purge_chunk(now, device_id):
                pass
        await self._deleter.delete_media(repository.select_expired_media(now, device_id))

    async def _purge_codes(self, now: int, device_id: str | None) -> int:
        async with self._database.begin() as session:
            return await pairing_repository.delete_expired_codes(
                session, now, device_id, CHUNK_SIZE
            )

    async def _purge_tokens(self, now: int, device_id: str | None) -> int:
        async with self._database.begin() as session:
            return await push_repository.delete_expired_tokens(session, now, device_id, CHUNK_SIZE)

    async def _purge_uncollected_claims(self, now: int, device_id: str | None) -> int:
        async with self._database.begin() as session:
            claims = await pairing_repository.get_expired_claims(
                session, now, device_id, CHUNK_SIZE
            )
        for claim in claims:
            await self._delete_claim(claim, now)
        return len(claims)

    async def _delete_claim(self, claim: CodeRow, now: int) -> None:
        assert claim.joiner_id is not None
        async with self._database.begin() as session:
            await lock_devices(session, claim.initiator_id, claim.joiner_id)
            current = await pairing_repository.get_code(session, claim.code)
            if current is None or current.is_collected:
                return
            await end_pairing(session, claim.initiator_id, claim.joiner_id, now)
        await self._deleter.delete_unpaired_data(claim.initiator_id, claim.joiner_id)

    async def _purge_orphaned_files(self) -> None:
        created_before = self._clock.get_time_ms() - MIN_ORPHAN_AGE_MS
        file_names = await self._storage.list_files_created_before(created_before)
        for start in range(0, len(file_names), CHUNK_SIZE):
            chunk = file_names[start : start + CHUNK_SIZE]
            async with self._database.begin() as session:
                referenced = await media_repository.get_referenced_file_names(session, chunk)
            await self._storage.remove_files([name for name in chunk if name not in referenced])
