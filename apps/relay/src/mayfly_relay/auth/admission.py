"""Decides which requests are served once an address exceeds its rate.

Many people can share an address (NAT, a VPN, Tor). So a request is counted only once its device
is known, and a paired device does not depend on the remaining rate of its address. Issuing a nonce
or refusing invalid credentials costs about as much as a 429, so neither is counted.
"""

import asyncio

from cachetools import TTLCache

from mayfly_relay.clock import MINUTE_MS, Clock
from mayfly_relay.database import Database
from mayfly_relay.errors import RelayError
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.rate_limits import MAX_TRACKED_KEYS, EvictingLimiter, RateLimiter
from mayfly_relay.settings import Settings

PAIRED_CACHE_MS = 10 * MINUTE_MS


class AdmissionService:
    def __init__(self, settings: Settings, clock: Clock, database: Database) -> None:
        self.handshakes = EvictingLimiter(settings.max_handshakes_per_address)
        self._database = database
        self._address_rate = RateLimiter(
            "REQUESTS_PER_ADDRESS_PER_MINUTE",
            settings.requests_per_address_per_minute,
            MINUTE_MS,
            clock,
        )
        self._paired_device_rate = RateLimiter(
            "REQUESTS_PER_PAIRED_DEVICE_PER_MINUTE",
            settings.requests_per_paired_device_per_minute,
            MINUTE_MS,
            clock,
        )
        self._paired_ids: TTLCache[str, None] = TTLCache(
            MAX_TRACKED_KEYS, ttl=PAIRED_CACHE_MS, timer=clock.get_time_ms
        )
        self._lookup_lock = asyncio.Lock()

    def admit_address(self, address: str) -> None:
        self._address_rate.consume(address)

    async def admit_device(self, address: str, device_id: str) -> None:
        """Charge the address or, once its rate is exhausted, the device if it has a pairing."""
        try:
            self.admit_address(address)
        except RelayError:
            if not await self._is_paired(device_id):
                raise
            self._paired_device_rate.consume(device_id)

    async def _is_paired(self, device_id: str) -> bool:
        if device_id in self._paired_ids:
            return True
        # One lookup at a time: a flood of new identities occupies one database connection.
        async with self._lookup_lock, self._database.begin() as session:
            is_paired = await pairing_repository.has_pairing(session, device_id)
        if is_paired:
            self._paired_ids[device_id] = None
        return is_paired
