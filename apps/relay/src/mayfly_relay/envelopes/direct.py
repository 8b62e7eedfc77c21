"""Direct delivery: an envelope that its recipient commits at once is never stored."""

import asyncio
from collections.abc import Awaitable, Callable

from socketio import AsyncServer
from socketio.exceptions import TimeoutError as CallTimeoutError

from mayfly_relay.envelopes.schemas import Envelope, PullAck, RefusalCode

ANSWER_TIMEOUT_SECONDS = 2
# Counts calls in flight and calls that timed out. python-socketio keeps the callback of each until
# the socket closes.
MAX_UNANSWERED_CALLS = 100


class DirectChannel:
    """Offers envelopes to one socket whose `auth` has `acknowledgesEnvelopes`.

    Once an envelope has had to be stored, the later ones are stored behind it, until a pull shows
    that the recipient's queue is empty.
    """

    def __init__(self, server: AsyncServer, sid: str, namespace: str) -> None:
        self._server = server
        self._sid = sid
        self._namespace = namespace
        self._unanswered_call_count = 0
        self._is_storing = False
        self._started_store_count = 0
        self._finished_store_count = 0
        # Set when the latest envelope has been accepted or passed to the storage.
        self._latest_routed = asyncio.Event()
        self._latest_routed.set()

    async def deliver_envelope(
        self, envelope: Envelope, store: Callable[[], Awaitable[RefusalCode | None]]
    ) -> RefusalCode | None:
        """Return None if the recipient accepts `envelope`, and otherwise the result of `store`."""
        previous_routed, routed = self._latest_routed, asyncio.Event()
        self._latest_routed = routed
        try:
            if await self._offer_envelope(envelope):
                return None
            self._is_storing = True
            self._started_store_count += 1
            # Earlier calls may be declined too, and their envelopes must be stored first.
            await previous_routed.wait()
        finally:
            routed.set()
        try:
            return await store()
        finally:
            self._finished_store_count += 1

    async def pull_page(self, pull: Callable[[], Awaitable[PullAck]]) -> PullAck:
        """Resume direct delivery if the page is empty and no store was in flight during `pull`."""
        finished_store_count = self._finished_store_count
        page = await pull()
        if not page.envelopes and finished_store_count == self._started_store_count:
            self._is_storing = False
        return page

    async def _offer_envelope(self, envelope: Envelope) -> bool:
        if self._is_storing or self._unanswered_call_count >= MAX_UNANSWERED_CALLS:
            return False
        self._unanswered_call_count += 1
        try:
            answer = await self._server.call(
                "envelope:new",
                envelope,
                to=self._sid,
                namespace=self._namespace,
                timeout=ANSWER_TIMEOUT_SECONDS,
            )
        except CallTimeoutError:
            return False
        self._unanswered_call_count -= 1
        return isinstance(answer, dict) and answer.get("accepted") is True
