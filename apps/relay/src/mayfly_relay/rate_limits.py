"""Per-process limits. Their keys, client addresses included, exist only in memory."""

import math
from collections import Counter, OrderedDict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from ipaddress import IPv6Address, IPv6Network

from starlette.types import Scope

from mayfly_relay.clock import SECOND_MS, Clock
from mayfly_relay.errors import ErrorCode, RelayError

MAX_TRACKED_KEYS = 100_000


def get_address_key(scope: Scope) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, since one subscriber owns all of that."""
    host: str = scope["client"][0] if scope.get("client") else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


class RateLimiter:
    """A token bucket per key: `limit` tokens per `period_ms`, holding at most `burst`."""

    def __init__(
        self, setting_name: str, limit: int, period_ms: int, clock: Clock, burst: int | None = None
    ) -> None:
        self._message = f"rate exceeds {setting_name}={limit}"
        self._limit = limit
        self._period_ms = period_ms
        self._capacity = burst or limit
        self._clock = clock
        self._refill_ms = self._capacity * period_ms / limit
        # Each key's tokens and the time of their update, in the order of the updates.
        self._buckets: OrderedDict[str, tuple[float, int]] = OrderedDict()

    def consume(self, key: str, cost: int = 1) -> None:
        """Take `cost` tokens or raise `rate_limited`. A negative cost returns tokens."""
        now = self._clock.get_time_ms()
        tokens, updated_at = self._buckets.get(key, (self._capacity, now))
        added_tokens = max(0, now - updated_at) * self._limit / self._period_ms
        tokens = min(self._capacity, tokens + added_tokens)
        if tokens < cost:
            retry_after_ms = (cost - tokens) * self._period_ms / self._limit
            retry_after_seconds = math.ceil(retry_after_ms / SECOND_MS)
            raise RelayError(
                ErrorCode.RATE_LIMITED, self._message, retry_after_seconds=retry_after_seconds
            )
        self._buckets[key] = (tokens - cost, now)
        self._buckets.move_to_end(key)
        self._evict_buckets(now)

    @contextmanager
    def count_failure(self, key: str) -> Iterator[None]:
        """Charge a token if the block is refused.

        The token is taken in advance, so that concurrent attempts cannot overdraw the bucket.
        """
        self.consume(key)
        is_refused = False
        try:
            yield
        except RelayError as error:
            is_refused = error.body.code is not ErrorCode.RATE_LIMITED
            raise
        finally:
            if not is_refused:
                self.consume(key, -1)

    def _evict_buckets(self, now: int) -> None:
        """A bucket that has had time to refill equals a missing one."""
        while True:
            _, updated_at = next(iter(self._buckets.values()))
            if now - updated_at < self._refill_ms and len(self._buckets) <= MAX_TRACKED_KEYS:
                return
            self._buckets.popitem(last=False)


class ConcurrencyLimiter:
    """Allows `limit` simultaneous operations per key."""

    def __init__(self, setting_name: str, limit: int) -> None:
        self._message = f"concurrency exceeds {setting_name}={limit}"
        self._limit = limit
        self._active_counts: Counter[str] = Counter()

    @contextmanager
    def hold_slot(self, key: str = "") -> Iterator[None]:
        if self._active_counts[key] >= self._limit:
            raise RelayError(ErrorCode.RATE_LIMITED, self._message, retry_after_seconds=1)
        self._active_counts[key] += 1
        try:
            yield
        finally:
            self._active_counts[key] -= 1
            if not self._active_counts[key]:
                del self._active_counts[key]


class EvictingLimiter:
    """Allows `limit` entries per key. A further entry closes the oldest.

    Refusing the newest would let one client keep every slot.
    """

    def __init__(self, limit: int) -> None:
        self._limit = limit
        self._close_callbacks: dict[str, list[Callable[[], None]]] = {}

    def add_entry(self, key: str, close: Callable[[], None]) -> None:
        callbacks = self._close_callbacks.setdefault(key, [])
        callbacks.append(close)
        if len(callbacks) > self._limit:
            close_oldest = callbacks.pop(0)
            close_oldest()

    def remove_entry(self, key: str, close: Callable[[], None]) -> None:
        """Does nothing if the entry is already gone."""
        callbacks = self._close_callbacks.get(key, [])
        if close in callbacks:
            callbacks.remove(close)
        if not callbacks:
            self._close_callbacks.pop(key, None)
