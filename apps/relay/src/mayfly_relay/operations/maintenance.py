"""The periodic job: purge expired data, and alert the operator about problems."""

import logging
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.operations.alerts import AlertMailer
from mayfly_relay.operations.logs import describe_exception
from mayfly_relay.retention.service import RetentionService

logger = logging.getLogger(__name__)


class Maintenance:
    def __init__(
        self,
        retention: RetentionService,
        storage: FragmentStorage,
        alerts: AlertMailer,
        storage_alert_percent: int,
    ) -> None:
        self._retention = retention
        self._storage = storage
        self._alerts = alerts
        self._storage_alert_percent = storage_alert_percent

    def create_scheduler(self) -> AsyncIOScheduler:
        scheduler = AsyncIOScheduler(timezone=UTC)
        # A cron trigger fires in every process at once. Only the purge lock's holder purges.
        scheduler.add_job(self.run_job, "cron", minute="*/5", misfire_grace_time=None)
        return scheduler

    async def run_job(self) -> None:
        try:
            if await self._retention.purge_expired_data():
                await self._check_storage()
        except Exception as error:
            logger.exception("the purge failed")
            await self._alerts.send_alert(
                "the purge failed",
                f"Expired data stays until a purge succeeds. Cause: {describe_exception(error)}",
            )

    async def _check_storage(self) -> None:
        used_percent = await self._storage.get_used_percent()
        if used_percent >= self._storage_alert_percent:
            logger.warning("the fragment storage is %.0f%% full", used_percent)
            await self._alerts.send_alert(
                "storage is nearly full",
                f"The file system of FRAGMENT_DIRECTORY is {used_percent:.0f}% full "
                f"(STORAGE_ALERT_PERCENT={self._storage_alert_percent}).",
            )
