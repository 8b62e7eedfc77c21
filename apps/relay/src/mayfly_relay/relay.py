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
from mayfly_relay.envelopes.delivery import EnvelopeDelivery
from mayfly_relay.envelopes.service import EnvelopeService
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
        self.delivery = EnvelopeDelivery(database, self.sockets, self.push)
        self.envelopes = EnvelopeService(settings, clock, database, self.delivery)
        self.media = MediaService(clock, database, storage, deleter)
        self.uploads = UploadService(settings, clock, database, storage)
        self.retention = RetentionService(clock, database, storage, deleter)
        self.devices = DeviceService(clock, database, deleter, self.retention, recent_wipes)

        self.listener = NotificationListener(
            database_url,
            handlers={
                Channel.ENVELOPES_STORED: self.delivery.handle_stored_notification,
                Channel.ENVELOPES_FORWARDED: self.push.cancel_wakes,
                Channel.CODE_CLAIMED: self.sockets.handle_claim_notification,
                Channel.WIPE_STARTED: recent_wipes.add_device,
                Channel.DEVICE_WIPED: self.sockets.handle_wipe_notification,
            },
            # Sockets that were open while the listener was down may have missed pushes.
            on_listening=self.sockets.close_all_transports,
        )
        self.health = HealthService(database, self.listener, storage)
        self.maintenance = Maintenance(
            self.retention, storage, AlertMailer(settings, clock), settings.storage_alert_percent
        )
        self.scheduler = self.maintenance.create_scheduler()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """The server finishes its requests and closes its sockets before this context exits."""
        await self.storage.create_directory()
        tasks = [
            asyncio.create_task(service.run())
            for service in (self.listener, self.envelopes, self.delivery, self.push)
        ]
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
