"""Deleting any amount of data without delaying other devices."""

from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository as envelope_repository
from mayfly_relay.envelopes.repository import EnvelopeKey
from mayfly_relay.media import repository as media_repository
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.retention import repository
from mayfly_relay.retention.repository import EnvelopeKeyQuery, MediaIdQuery

ENVELOPE_CHUNK_SIZE = 500
# Each has up to 100 fragment files.
MEDIA_CHUNK_SIZE = 10


class ChunkedDeleter:
    """Each chunk is its own transaction, so locks are brief. A repeated call resumes the work."""

    def __init__(self, database: Database, storage: FragmentStorage) -> None:
        self._database = database
        self._storage = storage

    async def delete_envelopes(self, query: EnvelopeKeyQuery) -> None:
        while True:
            async with self._database.begin() as session:
                rows = await session.execute(query.limit(ENVELOPE_CHUNK_SIZE))
                keys = [EnvelopeKey(*row) for row in rows]
                if not keys:
                    return
                await envelope_repository.delete_envelopes(await session.connection(), keys)

    async def delete_media(self, query: MediaIdQuery) -> None:
        async with self._database.begin() as session:
            media_ids = (await session.scalars(query)).all()
        for start in range(0, len(media_ids), MEDIA_CHUNK_SIZE):
            async with self._database.begin() as session:
                chunk = media_ids[start : start + MEDIA_CHUNK_SIZE]
                file_names = await media_repository.delete_media(session, chunk)
                # If a file cannot be removed, the rollback keeps its row for the next attempt.
                await self._storage.remove_files(file_names)

    async def delete_unpaired_data(self, device_id: str, peer_id: str) -> None:
        """Envelopes from `device_id` stay, so that its last deletion request still arrives."""
        await self.delete_envelopes(
            repository.select_unpaired_envelopes(sender_id=peer_id, recipient_id=device_id)
        )
        await self.delete_media(repository.select_unpaired_media(device_id, peer_id))
