from sqlalchemy import select

from mayfly_relay.database import DATABASE_ERRORS, Database
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.notifications import NotificationListener


class HealthService:
    def __init__(
        self, database: Database, listener: NotificationListener, storage: FragmentStorage
    ) -> None:
        self._database = database
        self._listener = listener
        self._storage = storage

    async def check_dependencies(self) -> None:
        try:
            async with self._database.begin() as session:
                await session.execute(select(1))
        except DATABASE_ERRORS:
            raise RelayError(ErrorCode.UNAVAILABLE, "the database is unreachable") from None
        if not self._listener.listening.is_set():
            raise RelayError(ErrorCode.UNAVAILABLE, "the notification listener is reconnecting")
        try:
            await self._storage.check_writable()
        except OSError as error:
            raise RelayError(
                ErrorCode.UNAVAILABLE, f"the fragment storage is not writable: {error.strerror}"
            ) from None
