"""Flow control for one WebSocket, applied between the ASGI server and Socket.IO."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from starlette.types import Message, Receive, Send

from mayfly_relay.sockets.packets import filter_message, has_malformed_packet

MAX_EVENTS_IN_FLIGHT = 32
# Further events are read and queued. The client's answers to the relay's calls arrive
# behind them, and the events in flight may depend on those answers.
MAX_PENDING_BYTES = 1024 * 1024
EVENT_OVERHEAD_BYTES = 2048
MAX_BLOCKED_PUSHES = 100
AUTHENTICATION_TIMEOUT_SECONDS = 10
DISCONNECT_MESSAGE = {"type": "websocket.disconnect", "code": 1001}

Result = TypeVar("Result")


class TransportClosedError(Exception):
    """The transport closed while an event waited, so its acknowledgment cannot be sent."""


class Transport:
    """Stops reading while too many events are pending or the client is not reading.

    Socket.IO starts a task per event and queues output without bound. Pausing the input bounds
    both, and TCP passes the backpressure on to the client.
    """

    def __init__(self, receive: Receive, send: Send, disconnect: Callable[[], None]) -> None:
        self.is_closed = False
        self._receive = receive
        self._send = send
        self._disconnect = disconnect
        self._device_count = 0
        self._event_slots = asyncio.Semaphore(MAX_EVENTS_IN_FLIGHT)
        self._pending_bytes = 0
        # Other tasks see a write in progress only if it is waiting for the client to read.
        self._is_write_blocked = False
        self._blocked_push_count = 0
        self._state_changed = asyncio.Event()
        self._authentication_timer = asyncio.get_running_loop().call_later(
            AUTHENTICATION_TIMEOUT_SECONDS, self.close
        )

    async def receive(self) -> Message:
        """Skip malformed messages. Before authentication, the first one closes the transport."""
        while not self.is_closed:
            if self._pending_bytes >= MAX_PENDING_BYTES or self._is_write_blocked:
                await self._wait_for_state_change()
                continue
            message = await self._receive()
            if message["type"] != "websocket.receive":
                return message
            text = filter_message(message.get("text") or "")
            if self._device_count == 0 and (text is None or has_malformed_packet(text)):
                self.close()
            elif text:
                return {"type": "websocket.receive", "text": text}
        return DISCONNECT_MESSAGE

    async def send(self, message: Message) -> None:
        self._is_write_blocked = True
        try:
            await self._send(message)
        finally:
            self._is_write_blocked = False
            self._blocked_push_count = 0
            self._state_changed.set()

    def close(self) -> None:
        """Stop reading. Socket.IO then writes what it has queued and closes the WebSocket."""
        if not self.is_closed:
            self.is_closed = True
            self._authentication_timer.cancel()
            self._state_changed.set()
            self._disconnect()

    def add_device(self) -> None:
        self._device_count += 1
        self._authentication_timer.cancel()

    def remove_device(self) -> None:
        self._device_count -= 1
        if self._device_count == 0:
            self.close()

    async def run_event(
        self, handle: Callable[[], Awaitable[Result]], payload_bytes: int = 0
    ) -> Result:
        """Count the event as pending, and call `handle` once a slot is free, in arrival order."""
        self._pending_bytes += EVENT_OVERHEAD_BYTES + payload_bytes
        try:
            async with self._event_slots:
                self._check_open()
                return await handle()
        finally:
            self._pending_bytes -= EVENT_OVERHEAD_BYTES + payload_bytes
            self._state_changed.set()

    def count_push(self) -> None:
        """Close the transport beyond MAX_BLOCKED_PUSHES. The client reconnects and pulls."""
        if self._is_write_blocked:
            self._blocked_push_count += 1
            if self._blocked_push_count > MAX_BLOCKED_PUSHES:
                self.close()

    async def wait_until_writable(self) -> None:
        while self._is_write_blocked and not self.is_closed:
            await self._wait_for_state_change()
        self._check_open()

    def _check_open(self) -> None:
        if self.is_closed:
            raise TransportClosedError

    async def _wait_for_state_change(self) -> None:
        self._state_changed.clear()
        await self._state_changed.wait()
