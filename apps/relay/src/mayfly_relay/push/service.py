import asyncio
import logging
from itertools import islice, takewhile

import httpx

from mayfly_relay.clock import HOUR_MS, SECOND_MS, Clock
from mayfly_relay.database import DATABASE_ERRORS, Database, lock_devices
from mayfly_relay.devices.recent_wipes import RecentWipes
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.push import repository
from mayfly_relay.rate_limits import RateLimiter
from mayfly_relay.settings import Settings

logger = logging.getLogger(__name__)

MAX_PENDING_WAKES = 100_000
MAX_CONCURRENT_WAKES = 50
GATEWAY_TIMEOUT_SECONDS = 5


class PushService:
    """Posts wakes from a task of its own, so a slow gateway delays only other wakes.

    A wake waits for `PUSH_WAKE_DELAY_MS`. Envelopes in that interval share it, and the process that
    holds the recipient's socket, if there is one, has time to cancel it.
    """

    def __init__(
        self, settings: Settings, clock: Clock, database: Database, recent_wipes: RecentWipes
    ) -> None:
        self.is_enabled = settings.push_gateway_url is not None
        self._gateway_url = str(settings.push_gateway_url)
        self._delay_seconds = settings.push_wake_delay_ms / SECOND_MS
        self._clock = clock
        self._database = database
        self._recent_wipes = recent_wipes
        self._address_rate = RateLimiter(
            "PUSH_TOKENS_PER_ADDRESS_PER_HOUR",
            settings.push_tokens_per_address_per_hour,
            HOUR_MS,
            clock,
        )
        # Event loop times by device ID. The delay is constant, so insertion order is due order.
        self._due_times: dict[str, float] = {}
        self._wake_scheduled = asyncio.Event()

    async def register_token(self, device_id: str, address: str, token: str) -> None:
        async with self._database.begin() as session:
            await lock_devices(session, device_id)
            self._recent_wipes.refuse_if_wiped(device_id)
            # The pairing rate already bounds the number of paired devices.
            is_paired = await pairing_repository.has_pairing(session, device_id)
            if not is_paired:
                self._address_rate.consume(address)
            now = self._clock.get_time_ms()
            code_expiry_times = await pairing_repository.get_open_code_expiry_times(
                session, device_id, now
            )
            # The end of the last pairing sets a paired device's expiry, so it stores no time yet.
            needed_until = max(code_expiry_times, default=0 if is_paired else now)
            await repository.save_token(session, device_id, token, needed_until)

    def schedule_wake(self, device_id: str) -> None:
        if self.is_enabled and len(self._due_times) < MAX_PENDING_WAKES:
            due_time = asyncio.get_running_loop().time() + self._delay_seconds
            self._due_times.setdefault(device_id, due_time)
            self._wake_scheduled.set()

    def cancel_wakes(self, *device_ids: str) -> None:
        for device_id in device_ids:
            self._due_times.pop(device_id, None)

    async def run(self) -> None:
        if not self.is_enabled:
            return
        async with httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS, trust_env=False) as client:
            while True:
                tokens = await self._load_tokens(await self._take_due_devices())
                await asyncio.gather(*(self._post_wake(client, token) for token in tokens))

    async def _take_due_devices(self) -> list[str]:
        loop = asyncio.get_running_loop()
        while not self._due_times:
            self._wake_scheduled.clear()
            await self._wake_scheduled.wait()
        await asyncio.sleep(next(iter(self._due_times.values())) - loop.time())
        due_ids = takewhile(lambda key: self._due_times[key] <= loop.time(), self._due_times)
        device_ids = list(islice(due_ids, MAX_CONCURRENT_WAKES))
        self.cancel_wakes(*device_ids)
        return device_ids

    async def _load_tokens(self, device_ids: list[str]) -> list[str]:
        if not device_ids:
            return []
        try:
            async with self._database.begin() as session:
                return list(await repository.get_tokens_with_waiting_envelopes(session, device_ids))
        except DATABASE_ERRORS:
            logger.warning("postponing %d wakes", len(device_ids), exc_info=True)
            for device_id in device_ids:
                self.schedule_wake(device_id)
            return []

    async def _post_wake(self, client: httpx.AsyncClient, token: str) -> None:
        try:
            response = await client.post(self._gateway_url, json={"token": token})
        except httpx.HTTPError as error:
            logger.warning("the push gateway is unreachable: %s", type(error).__name__)
            return
        if not response.is_success:
            logger.warning("the push gateway answered with status=%d", response.status_code)
