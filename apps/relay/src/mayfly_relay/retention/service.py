import logging

from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.clock import HOUR_MS, Clock
from mayfly_relay.database import Database, lock_devices, try_lock_purge
from mayfly_relay.envelopes import repository as envelope_repository
from mayfly_relay.media import repository as media_repository
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.pairing.models import CodeRow
from mayfly_relay.pairing.service import delete_pairing_rows

logger = logging.getLogger(__name__)

# Each chunk is its own transaction, so that locks are brief.
CHUNK_SIZE = 500
# A younger file without a row may belong to an upload that is about to commit.
MIN_ORPHAN_AGE_MS = HOUR_MS


class RetentionService:
    def __init__(self, clock: Clock, database: Database, storage: FragmentStorage) -> None:
        self._clock = clock
        self._database = database
        self._storage = storage

    async def purge_expired_data(self) -> bool:
        """Return False, without purging, if another process is purging."""
        async with self._database.begin() as lock_session:
            if not await try_lock_purge(lock_session):
                return False
            now = self._clock.get_time_ms()
            for purge_chunk in (
                self._purge_codes,
                self._purge_uncollected_claims,
                self._purge_envelopes,
                self._purge_media,
            ):
                while await purge_chunk(now):
                    pass
            await self._purge_orphaned_files(now)
        logger.debug("purged expired data")
        return True

    async def _purge_codes(self, now: int) -> int:
        async with self._database.begin() as session:
            return await pairing_repository.delete_expired_codes(session, now, CHUNK_SIZE)

    async def _purge_uncollected_claims(self, now: int) -> int:
        async with self._database.begin() as session:
            claims = await pairing_repository.get_expired_claims(session, now, CHUNK_SIZE)
        for claim in claims:
            async with self._database.begin() as session:
                file_names = await self._delete_claim(session, claim)
            await self._storage.remove_files(file_names)
        return len(claims)

    async def _delete_claim(self, session: AsyncSession, claim: CodeRow) -> list[str]:
        assert claim.joiner_id is not None
        await lock_devices(session, claim.initiator_id, claim.joiner_id)
        current = await pairing_repository.get_code(session, claim.code)
        if current is None or current.is_collected:
            return []
        return await delete_pairing_rows(session, claim.initiator_id, claim.joiner_id)

    async def _purge_envelopes(self, now: int) -> int:
        async with self._database.begin() as session:
            keys = await envelope_repository.get_expired_keys(session, now, CHUNK_SIZE)
            await envelope_repository.delete_envelopes(await session.connection(), keys)
        return len(keys)

    async def _purge_media(self, now: int) -> int:
        async with self._database.begin() as session:
            file_names = await media_repository.delete_expired(session, now, CHUNK_SIZE)
        await self._storage.remove_files(file_names)
        return len(file_names)

    async def _purge_orphaned_files(self, now: int) -> None:
        file_names = await self._storage.list_files_created_before(now - MIN_ORPHAN_AGE_MS)
        for start in range(0, len(file_names), CHUNK_SIZE):
            chunk = file_names[start : start + CHUNK_SIZE]
            async with self._database.begin() as session:
                referenced = await media_repository.get_referenced_file_names(session, chunk)
            await self._storage.remove_files([name for name in chunk if name not in referenced])
