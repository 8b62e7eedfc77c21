from mayfly_relay.clock import Clock
from mayfly_relay.database import Database, lock_devices
from mayfly_relay.devices import repository
from mayfly_relay.devices.recent_wipes import RecentWipes
from mayfly_relay.devices.schemas import DeviceReport, WipeRequest
from mayfly_relay.notifications import Channel, notify
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.push import repository as push_repository
from mayfly_relay.retention.deletion import ChunkedDeleter
from mayfly_relay.retention.repository import (
    select_device_envelopes,
    select_device_media,
    select_incoming_envelopes,
)
from mayfly_relay.retention.service import RetentionService


class DeviceService:
    def __init__(
        self,
        clock: Clock,
        database: Database,
        deleter: ChunkedDeleter,
        retention: RetentionService,
        recent_wipes: RecentWipes,
    ) -> None:
        self._clock = clock
        self._database = database
        self._deleter = deleter
        self._retention = retention
        self._recent_wipes = recent_wipes

    async def get_report(self, device_id: str) -> DeviceReport:
        await self._retention.delete_expired_rows(device_id)
        async with self._database.begin() as session:
            return await repository.get_report(session, device_id)

    async def wipe_device(self, device_id: str, request: WipeRequest) -> None:
        await self._announce_wipe(device_id)
        # Pairings are deleted first: without them, no envelope or media is added during the wipe.
        async with self._database.begin() as session:
            await lock_devices(session, device_id)
            peer_ids = await pairing_repository.delete_for_device(
                session, device_id, keep_needed_claims=request.keep_sent_envelopes
            )
            await push_repository.extend_tokens(session, peer_ids, self._clock.get_time_ms())
            await push_repository.delete_for_device(session, device_id)
            await notify(session, Channel.DEVICE_WIPED, device_id)
        await self._deleter.delete_envelopes(
            select_incoming_envelopes(device_id)
            if request.keep_sent_envelopes
            else select_device_envelopes(device_id, request.keep_envelope_ids)
        )
        await self._deleter.delete_media(select_device_media(device_id))

    async def _announce_wipe(self, device_id: str) -> None:
        """Commits separately, so that other processes are notified before the deletion starts."""
        self._recent_wipes.add_device(device_id)
        async with self._database.begin() as session:
            await notify(session, Channel.WIPE_STARTED, device_id)
