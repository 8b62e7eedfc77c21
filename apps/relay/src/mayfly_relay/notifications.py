"""Messages between relay processes, over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from enum import StrEnum

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from mayfly_relay.database import open_connection

logger = logging.getLogger(__name__)

KEEPALIVE_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5
NOTIFY_EACH = select(
    func.pg_notify(bindparam("channel"), func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class Channel(StrEnum):
    """Payloads are fields separated by spaces."""

    # The storing process's ID, then the recipient ID, ID and ciphertext size of each envelope.
    ENVELOPES_STORED = "envelopes_stored"
    # The forwarding process's ID, then the IDs of the recipients whose sockets it reached.
    ENVELOPES_FORWARDED = "envelopes_forwarded"
    # The initiator's ID and the code.
    CODE_CLAIMED = "code_claimed"
    # The ID of a device that can no longer send to one of its peers.
    PAIRING_ENDED = "pairing_ended"
    # The ID of a device whose data is about to be deleted.
    WIPE_STARTED = "wipe_started"
    # The device's ID.
    DEVICE_WIPED = "device_wiped"


async def notify(
    connection: AsyncSession | AsyncConnection, channel: Channel, *fields: str
) -> None:
    """Every process, this one included, receives `fields` when the transaction commits."""
    await notify_each(connection, channel, [" ".join(fields)])


async def notify_each(
    connection: AsyncSession | AsyncConnection, channel: Channel, payloads: Sequence[str]
) -> None:
    """Send one notification for each payload, which must be shorter than 8,000 bytes."""
    await connection.execute(NOTIFY_EACH, {"channel": channel.value, "payloads": payloads})


class NotificationListener:
    """Calls a channel's handler with each payload's fields, and reconnects after a failure.

    Notifications are lost while the connection is down, and `listening` is then clear.
    `on_listening` runs each time it is up.
    """

    def __init__(
        self,
        database_url: str,
        handlers: Mapping[str, Callable[..., None]],
        listening: asyncio.Event,
        on_listening: Callable[[], None],
    ) -> None:
        self._database_url = database_url
        self._handlers = handlers
        self._on_listening = on_listening
        self.listening = listening

    async def run(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception:
                if self.listening.is_set():
                    logger.warning("lost the database connection, reconnecting", exc_info=True)
            self.listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await open_connection(self._database_url)
        terminated = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _connection: terminated.set())
            for channel in self._handlers:
                await connection.add_listener(channel, self._dispatch)
            self._on_listening()
            self.listening.set()
            logger.info("listening for database notifications")
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await terminated.wait()
                # Raises if the connection was terminated or has silently stopped responding.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch(self, _connection: object, _pid: int, channel: str, payload: object) -> None:
        self._handlers[channel](*str(payload).split())
