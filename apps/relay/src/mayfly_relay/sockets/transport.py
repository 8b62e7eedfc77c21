"""Flow control for one WebSocket, applied between the ASGI server and Socket.IO."""

import asyncio

from starlette.types import Message, Receive, Send

MAX_EVENTS_IN_FLIGHT = 32
MAX_BLOCKED_PUSHES = 100
AUTHENTICATION_TIMEOUT_SECONDS = 10


class Transport:
    """Stops reading while too many events are in flight or the client is not reading.

    Socket.IO starts a task per event and queues output without bound. Pausing the input bounds
    both, and TCP passes the backpressure on to the client.
    """

    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._loop = asyncio.get_running_loop()
        self._event_count = 0
        self._blocked_push_count = 0
        self._state_changed = asyncio.Event()
        # Reads and writes have no deadline until `close` gives them one.
        self._closed_at: float | None = None
        self._receive_timeout: asyncio.Timeout | None = None
        self._send_timeout: asyncio.Timeout | None = None
        self._authentication_timer = self._loop.call_later(
            AUTHENTICATION_TIMEOUT_SECONDS, self.close
        )

    @property
    def _is_write_blocked(self) -> bool:
        """Other tasks see a write in progress only if it is waiting for the client to read."""
        return self._send_timeout is not None

    async def receive(self) -> Message:
        try:
            if self._closed_at is None:
                async with asyncio.timeout(None) as self._receive_timeout:
                    while self._event_count >= MAX_EVENTS_IN_FLIGHT or self._is_write_blocked:
                        await self._wait_for_state_change()
                    return await self._receive()
        except TimeoutError:
            pass
        finally:
            self._receive_timeout = None
        return {"type": "websocket.disconnect", "code": 1001}

    async def send(self, message: Message) -> None:
        try:
            async with asyncio.timeout_at(self._closed_at) as self._send_timeout:
                await self._send(message)
        finally:
            self._send_timeout = None
            self._blocked_push_count = 0
            self._state_changed.set()

    def close(self) -> None:
        """Stop reading, write what can be written without waiting, and close the WebSocket."""
        if self._closed_at is not None:
            return
        self._closed_at = self._loop.time()
        self._authentication_timer.cancel()
        for timeout in (self._receive_timeout, self._send_timeout):
            if timeout is not None:
                timeout.reschedule(self._closed_at)

    def mark_authenticated(self) -> None:
        self._authentication_timer.cancel()

    def begin_event(self) -> None:
        self._event_count += 1

    def end_event(self) -> None:
        self._event_count -= 1
        self._state_changed.set()

    def count_push(self) -> None:
        """Close the transport if pushes pile up. The client pulls them after reconnecting."""
        if self._is_write_blocked:
            self._blocked_push_count += 1
            if self._blocked_push_count > MAX_BLOCKED_PUSHES:
                self.close()

    async def wait_until_writable(self) -> None:
        while self._is_write_blocked:
            await self._wait_for_state_change()

    async def _wait_for_state_change(self) -> None:
        self._state_changed.clear()
        await self._state_changed.wait()
