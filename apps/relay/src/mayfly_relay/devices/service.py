from mayfly_relay.database import Database, lock_devices
from mayfly_relay.devices import repository
from mayfly_relay.devices.schemas import DeviceReport
from mayfly_relay.envelopes import repository as envelope_repository
from mayfly_relay.media import repository as media_repository
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.notifications import Channel, notify
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.push import repository as push_repository


class DeviceService:
    def __init__(self, database: Database, storage: FragmentStorage) -> None:
        self._database = database
        self._storage = storage

    async def get_report(self, device_id: str) -> DeviceReport:
        async with self._database.begin() as session:
            return await repository.get_report(session, device_id)

    async def wipe_device(self, device_id: str) -> None:
        async with self._database.begin() as session:
            await lock_devices(session, device_id)
            # Pairings go first: without them, no batch can add an envelope behind the wipe.
            await pairing_repository.delete_for_device(session, device_id)
            await envelope_repository.delete_for_device(session, device_id)
            await push_repository.delete_for_device(session, device_id)
            file_names = await media_repository.delete_for_device(session, device_id)
            await notify(session, Channel.DEVICE_WIPED, device_id)
        await self._storage.remove_files(file_names)
