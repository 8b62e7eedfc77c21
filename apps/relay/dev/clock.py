from mayfly_relay.clock import SystemClock


class AdjustableClock(SystemClock):
    """The system's time plus an offset."""

    def __init__(self) -> None:
        self.offset_ms = 0

    def get_time_ms(self) -> int:
        return super().get_time_ms() + self.offset_ms
