"""Refuses requests that a wiped device sent before its wipe and that arrive after it."""

from cachetools import TTLCache

from mayfly_relay.auth.service import NONCE_LIFETIME_MS
from mayfly_relay.clock import Clock
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.rate_limits import MAX_TRACKED_KEYS

# Exceeds the lifetime of every nonce that the device obtained before or during its wipe.
WIPED_ID_TTL_MS = 2 * NONCE_LIFETIME_MS


class RecentWipes:
    """Kept in each process's memory, because a row would be a record of the wiped ID."""

    def __init__(self, clock: Clock) -> None:
        self._device_ids: TTLCache[str, None] = TTLCache(
            MAX_TRACKED_KEYS, ttl=WIPED_ID_TTL_MS, timer=clock.get_time_ms
        )

    def add_device(self, device_id: str) -> None:
        self._device_ids[device_id] = None

    def refuse_if_wiped(self, device_id: str) -> None:
        """Call this under the device's lock, before creating a row that needs no pairing."""
        if device_id in self._device_ids:
            raise RelayError(ErrorCode.UNAUTHENTICATED, "the device has been wiped")
