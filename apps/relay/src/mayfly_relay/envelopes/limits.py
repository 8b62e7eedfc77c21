"""What may be stored: the quota of a queue, the byte rate of an address and the relay's total."""

import asyncio
import logging

from mayfly_relay.clock import HOUR_MS, Clock
from mayfly_relay.database import Database
from mayfly_relay.envelopes import repository
from mayfly_relay.envelopes.repository import Queue
from mayfly_relay.envelopes.schemas import MAX_CIPHERTEXT_BYTES, RefusalCode
from mayfly_relay.errors import RelayError
from mayfly_relay.operations.alerts import AlertMailer
from mayfly_relay.rate_limits import RateLimiter
from mayfly_relay.settings import Settings

logger = logging.getLogger(__name__)

# A row's other columns and index entries.
ROW_OVERHEAD_BYTES = 512
# The start of each queue is exempt from the address's rate, so that a client which exhausts a
# shared address does not block the other clients of that address.
EXEMPT_QUEUE_BYTES = 128 * 1024
TOTAL_CHECK_INTERVAL_SECONDS = 30


def get_disk_bytes(row_count: int, ciphertext_bytes: int) -> int:
    return row_count * ROW_OVERHEAD_BYTES + ciphertext_bytes


class TotalSize:
    """An upper bound of the disk space that all envelopes use.

    It is the last measurement plus what every process has stored since. A measurement reads the
    whole table, so it is repeated only while the bound is at the alert threshold.
    """

    def __init__(self, settings: Settings, database: Database, alerts: AlertMailer) -> None:
        self._database = database
        self._alerts = alerts
        self._max_bytes = settings.max_total_envelope_bytes
        self._alert_bytes = self._max_bytes * settings.storage_alert_percent // 100
        self._used_bytes = 0
        self._is_outdated = False

    def has_capacity(self, ciphertext_size: int) -> bool:
        return self._used_bytes + get_disk_bytes(1, ciphertext_size) <= self._max_bytes

    def count_envelope(self, ciphertext_size: int) -> None:
        self._used_bytes += get_disk_bytes(1, ciphertext_size)

    def mark_outdated(self) -> None:
        """Other processes' envelopes may have gone uncounted."""
        self._is_outdated = True

    async def run(self) -> None:
        await self.measure_table()
        while True:
            await asyncio.sleep(TOTAL_CHECK_INTERVAL_SECONDS)
            if self._is_outdated or self._is_near_limit():
                await self.measure_table()

    async def measure_table(self) -> None:
        self._is_outdated = False
        bytes_at_start = self._used_bytes
        async with self._database.begin_scan() as connection:
            measured_bytes = get_disk_bytes(*await repository.get_total_size(connection))
        self._used_bytes += measured_bytes - bytes_at_start
        if measured_bytes and self._is_near_limit():
            logger.warning("stored envelopes use %d bytes", measured_bytes)
            await self._alerts.send_alert(
                "envelope storage is nearly full",
                f"Stored envelopes use {measured_bytes} bytes. At MAX_TOTAL_ENVELOPE_BYTES="
                f"{self._max_bytes}, envelopes that need storing are refused.",
            )

    def _is_near_limit(self) -> bool:
        return self._used_bytes >= self._alert_bytes or not self.has_capacity(MAX_CIPHERTEXT_BYTES)


class StorageLimits:
    def __init__(self, settings: Settings, clock: Clock, total_size: TotalSize) -> None:
        self._max_row_count = settings.max_queued_envelopes
        self._max_byte_count = settings.max_queued_bytes
        self._total_size = total_size
        self._address_rate = RateLimiter(
            "ENVELOPE_BYTES_PER_ADDRESS_PER_HOUR",
            settings.envelope_bytes_per_address_per_hour,
            HOUR_MS,
            clock,
        )

    def reserve_space(self, queue: Queue, address: str, ciphertext_size: int) -> RefusalCode | None:
        """Count one more envelope in `queue` and in the limits, or return why it does not fit."""
        row_count, byte_count = queue.row_count + 1, queue.byte_count + ciphertext_size
        if row_count > self._max_row_count or byte_count > self._max_byte_count:
            return RefusalCode.QUEUE_FULL
        if not self._total_size.has_capacity(ciphertext_size):
            return RefusalCode.UNAVAILABLE
        if get_disk_bytes(row_count, byte_count) > EXEMPT_QUEUE_BYTES:
            try:
                self._address_rate.consume(address, get_disk_bytes(1, ciphertext_size))
            except RelayError:
                return RefusalCode.RATE_LIMITED
        queue.row_count, queue.byte_count = row_count, byte_count
        self._total_size.count_envelope(ciphertext_size)
        return None
