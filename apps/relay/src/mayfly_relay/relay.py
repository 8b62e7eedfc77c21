"""Creates one process's services and runs their background tasks."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from mayfly_relay.auth.admission import AdmissionService
from mayfly_relay.auth.service import AuthService
from mayfly_relay.clock import Clock
from mayfly_relay.database import Database
from mayfly_relay.devices.recent_wipes import RecentWipes
from mayfly_relay.devices.service import DeviceService
from mayfly_relay.envelopes.announcer import EnvelopeAnnouncer
from mayfly_relay.envelopes.limits import StorageLimits, TotalSize
from mayfly_relay.envelopes.pairing_cache import PairingCache
from mayfly_relay.envelopes.service import EnvelopeService
from mayfly_relay.envelopes.storage import EnvelopeStorage
from mayfly_relay.media.service import MediaService
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.media.uploads import UploadService
from mayfly_relay.notifications import Channel, NotificationListener
from mayfly_relay.operations.alerts import AlertMailer
from mayfly_relay.operations.health import HealthService
from mayfly_relay.operations.maintenance import Maintenance
from mayfly_relay.pairing.codes import CodeService
from mayfly_relay.pairing.service import PairingService
from mayfly_relay.push.service import PushService
from mayfly_relay.retention.deletion import ChunkedDeleter
from mayfly_relay.retention.service import RetentionService
from mayfly_relay.settings import Settings
from mayfly_relay.sockets.registry import SocketRegistry
from mayfly_relay.sockets.server import create_socket_server
from mayfly_relay.supervision import supervise_task

logger = logging.getLogger(__name__)


class Relay:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        database_url = settings.database_url.get_secret_value()
        self.database = database = Database(database_url, settings.database_pool_size)
        self.storage = storage = FragmentStorage(settings.fragment_directory, clock)
        self.socket_server = create_socket_server()
        self.sockets = SocketRegistry(self.socket_server)
        self.admission = AdmissionService(settings, clock, database)

        deleter = ChunkedDeleter(database, storage)
        recent_wipes = RecentWipes(clock)
        self.auth = AuthService(settings.relay_secret.get_secret_value(), clock)
        self.codes = CodeService(settings, clock, database, recent_wipes)
        self.pairings = PairingService(settings, clock, database, deleter, recent_wipes)
        self.push = PushService(settings, clock, database, recent_wipes)
        self.media = MediaService(clock, database, storage, deleter)
        self.uploads = UploadService(settings, clock, database, storage)
        self.retention = RetentionService(clock, database, storage, deleter)
        self.devices = DeviceService(clock, database, deleter, self.retention, recent_wipes)

        alerts = AlertMailer(settings, clock)
        listening = asyncio.Event()
        self.total_size = TotalSize(settings, database, alerts)
        announcer = EnvelopeAnnouncer(database, self.sockets, self.push, self.total_size)
        limits = StorageLimits(settings, clock, self.total_size)
        envelope_storage = EnvelopeStorage(clock, database, limits, announcer)
        pairing_cache = PairingCache(database, self.sockets, listening)
        self.envelopes = EnvelopeService(
            settings, clock, self.sockets, pairing_cache, envelope_storage
        )

        def handle_ended_pairing(device_id: str) -> None:
            pairing_cache.handle_ended_notification(device_id)
            self.sockets.announce_ended_pairing(device_id)

        self.listener = NotificationListener(
            database_url,
            handlers={
                Channel.ENVELOPES_STORED: announcer.handle_stored_notification,
                Channel.ENVELOPES_FORWARDED: announcer.handle_forwarded_notification,
                Channel.CODE_CLAIMED: self.sockets.handle_claim_notification,
                Channel.PAIRING_ENDED: handle_ended_pairing,
                Channel.WIPE_STARTED: recent_wipes.add_device,
                Channel.DEVICE_WIPED: self.sockets.handle_wipe_notification,
            },
            listening=listening,
            on_listening=self._handle_missed_notifications,
        )
        self.health = HealthService(database, self.listener, storage)
        self.maintenance = Maintenance(
            self.retention, storage, alerts, settings.storage_alert_percent
        )
        self.scheduler = self.maintenance.create_scheduler()
        self._background_functions = [
            self.listener.run,
            self.push.run,
            self.total_size.run,
            announcer.run,
            *(batcher.run for batcher in (pairing_cache.batcher, *envelope_storage.batchers)),
        ]

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """The server finishes its requests and closes its sockets before this context exits."""
        await self.storage.create_directory()
        tasks = [asyncio.create_task(supervise_task(run)) for run in self._background_functions]
        self.scheduler.start()
        try:
            await self.listener.listening.wait()
            yield
        finally:
            self.scheduler.shutdown(wait=False)
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
            await self.socket_server.shutdown()
            await self.database.close()
            logger.info("stopped")

    def _handle_missed_notifications(self) -> None:
        # Sockets that were open while the listener was down may have missed pushes and unpairings.
        self.sockets.close_all_transports()
        self.total_size.mark_outdated()
