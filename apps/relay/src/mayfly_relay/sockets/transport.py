"""Flow control for one WebSocket, applied between the ASGI server and Socket.IO."""

import asyncio

from starlette.types import Message, Receive, Send

MAX_EVENTS_IN_FLIGHT = 32
MAX_BLOCKED_PUSHES = 100
AUTHENTICATION_TIMEOUT_SECONDS = 10
DISCONNECT_MESSAGE = {"type": "websocket.disconnect", "code": 1001}


class Transport:
    """Stops reading while too many events are in flight or the client is not reading.

    Socket.IO starts a task per event and queues output without bound. Pausing the input bounds
    both, and TCP passes the backpressure on to the client.
    """

    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._is_closed = False
        self._event_count = 0
        self._blocked_push_count = 0
        self._state_changed = asyncio.Event()
        # The tasks inside `receive` and `send`, which `close` interrupts.
        self._receiving_task: asyncio.Task[object] | None = None
        self._sending_task: asyncio.Task[object] | None = None
        self._authentication_timer = asyncio.get_running_loop().call_later(
            AUTHENTICATION_TIMEOUT_SECONDS, self.close
        )

    @property
    def _is_write_blocked(self) -> bool:
        """Other tasks see a write in progress only if it is waiting for the client to read."""
        return self._sending_task is not None

    async def receive(self) -> Message:
        if self._is_closed:
            return DISCONNECT_MESSAGE
        self._receiving_task = asyncio.current_task()
        try:
            while self._event_count >= MAX_EVENTS_IN_FLIGHT or self._is_write_blocked:
                await self._wait_for_state_change()
            return await self._receive()
        except asyncio.CancelledError:
            if self._is_interrupted_by_close(self._receiving_task):
                return DISCONNECT_MESSAGE
            raise
        finally:
            self._receiving_task = None

    async def send(self, message: Message) -> None:
        if self._is_closed:
            async with asyncio.timeout(0):
                return await self._send(message)
        self._sending_task = asyncio.current_task()
        try:
            return await self._send(message)
        except asyncio.CancelledError:
            if self._is_interrupted_by_close(self._sending_task):
                raise ConnectionAbortedError from None
            raise
        finally:
            self._sending_task = None
            self._blocked_push_count = 0
            self._state_changed.set()

    def close(self) -> None:
        """Stop reading, write what can be written without waiting, and close the WebSocket."""
        if self._is_closed:
            return
        self._is_closed = True
        self._authentication_timer.cancel()
        for task in (self._receiving_task, self._sending_task):
            if task is not None:
                task.cancel()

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

    def _is_interrupted_by_close(self, task: asyncio.Task[object] | None) -> bool:
        """Withdraw the cancellation that `close` requested, and say whether it was the only one."""
        return self._is_closed and task is not None and task.uncancel() == 0

    async def _wait_for_state_change(self) -> None:
        self._state_changed.clear()
        await self._state_changed.wait()
