"""uvicorn's WebSocket protocol, with limits on the frames that never reach the application."""

import time

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.frames import Frame
from websockets.http11 import Request

# The key, in the ASGI scope's `extensions`, of `{"disconnect": RelayWebSocketProtocol.disconnect}`.
DISCONNECT_EXTENSION = "mayfly.disconnect"
CLOSE_TIMEOUT_SECONDS = 2
# One read can hold 40,000 empty frames. Parsing it in slices finds a flood after a few hundred.
SLICE_BYTES = 4096
MAX_QUEUED_MESSAGES = 2048
# Pings, pongs, short fragments of a message, and messages that follow the relay's close frame.
MAX_OVERHEAD_FRAMES = 100
OVERHEAD_PERIOD_SECONDS = 60
MIN_FRAGMENT_BYTES = 1000


class RelayWebSocketProtocol(WebSocketsSansIOProtocol):
    """Drops a connection that floods the parser, and lets the application end a blocked one."""

    _overhead_frame_count = 0
    _overhead_period_end = 0.0

    def disconnect(self) -> None:
        """End the application's `receive` now, and its `send` after `CLOSE_TIMEOUT_SECONDS`."""
        self.queue.put_nowait({"type": "websocket.disconnect", "code": 1001})
        if not self.disconnected:
            self.loop.call_later(CLOSE_TIMEOUT_SECONDS, self.transport.abort)

    def data_received(self, data: bytes) -> None:
        for start in range(0, len(data), SLICE_BYTES):
            super().data_received(data[start : start + SLICE_BYTES])
            if (
                self._overhead_frame_count > MAX_OVERHEAD_FRAMES
                or self.queue.qsize() > MAX_QUEUED_MESSAGES
            ):
                self.transport.abort()
            if self.transport.is_closing():
                return

    def handle_connect(self, event: Request) -> None:
        super().handle_connect(event)
        if not self.transport.is_closing():
            self.scope["extensions"][DISCONNECT_EXTENSION] = {"disconnect": self.disconnect}

    def handle_cont(self, event: Frame) -> None:
        if not event.fin and len(event.data) < MIN_FRAGMENT_BYTES:
            self._count_overhead_frame()
        super().handle_cont(event)

    def handle_ping(self) -> None:
        self._count_overhead_frame()
        super().handle_ping()

    def handle_pong(self, event: Frame) -> None:
        self._count_overhead_frame()
        super().handle_pong(event)

    def send_receive_event_to_app(self) -> None:
        if self.close_sent:
            self._count_overhead_frame()
        super().send_receive_event_to_app()

    def _count_overhead_frame(self) -> None:
        now = time.monotonic()
        if now >= self._overhead_period_end:
            self._overhead_period_end = now + OVERHEAD_PERIOD_SECONDS
            self._overhead_frame_count = 0
        self._overhead_frame_count += 1
