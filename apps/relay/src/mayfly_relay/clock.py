"""The relay's time source. Every timestamp is an integer of milliseconds since the epoch."""

import time
from typing import Protocol

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS


class Clock(Protocol):
    def get_time_ms(self) -> int: ...


class SystemClock:
    def get_time_ms(self) -> int:
        return time.time_ns() // 1_000_000
