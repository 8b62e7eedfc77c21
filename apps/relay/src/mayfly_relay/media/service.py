"""Downloading, counting and deleting fragments."""

from contextlib import suppress

from mayfly_relay.clock import Clock
from mayfly_relay.database import Database
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.media import repository
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.retention.deletion import ChunkedDeleter
from mayfly_relay.retention.repository import select_own_media


class MediaNotFoundError(RelayError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.MEDIA_NOT_FOUND, "the media or fragment does not exist")


class MediaService:
    def __init__(
        self, clock: Clock, database: Database, storage: FragmentStorage, deleter: ChunkedDeleter
    ) -> None:
        self._clock = clock
        self._database = database
        self._storage = storage
        self._deleter = deleter

    async def read_fragment(self, recipient_id: str, media_id: str, fragment_index: int) -> bytes:
        async with self._database.begin() as session:
            file_name = await repository.get_file_name(
                session, recipient_id, media_id, fragment_index, self._clock.get_time_ms()
            )
        if file_name is not None:
            # The media can be deleted between the query and the read.
            with suppress(FileNotFoundError):
                return await self._storage.read_file(file_name)
        raise MediaNotFoundError

    async def count_fragments(self, device_id: str, media_id: str) -> int:
        now = self._clock.get_time_ms()
        async with self._database.begin() as session:
            return await repository.count_fragments(session, device_id, media_id, now)

    async def delete_media(self, device_id: str, media_id: str) -> None:
        await self._deleter.delete_media(select_own_media(device_id, media_id))
