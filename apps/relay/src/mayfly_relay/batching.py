"""Group commit: many callers share one transaction and one fsync."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

logger = logging.getLogger(__name__)

MAX_QUEUE_SIZE = 4096
# A batch that is still growing waits for more items, which share its fixed cost. A single
# item does not wait.
FILL_INTERVAL_SECONDS = 0.01
MAX_FILL_INTERVALS = 5
POSTPONED_RETRY_SECONDS = 0.02
# Below the 10 s after which the app replaces its socket.
POSTPONED_TIMEOUT_SECONDS = 8

Item = TypeVar("Item")
Result = TypeVar("Result")


class BatchUnavailableError(Exception):
    """The queue is full or the batch failed. The item may or may not have been committed."""


class Postponed:
    """The result of an item that needs a lock which another transaction holds."""


@dataclass(slots=True)
class Entry(Generic[Item, Result]):
    item: Item
    future: asyncio.Future[Result]
    deadline: float


async def take_batch(
    queue: asyncio.Queue[Item], max_size: int, timeout_seconds: float | None = None
) -> list[Item]:
    """Wait up to `timeout_seconds` for one item, then take it and those behind it."""
    try:
        async with asyncio.timeout(timeout_seconds):
            first_item = await queue.get()
    except TimeoutError:
        return []
    await wait_while_growing(queue, max_size - 1)
    return [first_item, *(queue.get_nowait() for _ in range(min(queue.qsize(), max_size - 1)))]


async def wait_while_growing(queue: asyncio.Queue[Item], max_size: int) -> None:
    """Return once `queue` is empty, has `max_size` items, or gains none in one interval."""
    previous_size = 0
    for _ in range(MAX_FILL_INTERVALS):
        if not previous_size < queue.qsize() < max_size:
            return
        previous_size = queue.qsize()
        await asyncio.sleep(FILL_INTERVAL_SECONDS)


class Batcher(Generic[Item, Result]):
    """Passes items to `execute_batch` in submission order, one batch at a time.

    Postponed items start the next batch and do not count towards its `max_size`, so they keep their
    order and delay no other item.
    """

    def __init__(
        self,
        execute_batch: Callable[[list[Item]], Awaitable[Sequence[Result | Postponed]]],
        max_size: int,
    ) -> None:
        self._execute_batch = execute_batch
        self._max_size = max_size
        self._queue: asyncio.Queue[Entry[Item, Result]] = asyncio.Queue(MAX_QUEUE_SIZE)

    def submit(self, item: Item) -> asyncio.Future[Result]:
        if self._queue.full():
            raise BatchUnavailableError
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self._queue.put_nowait(Entry(item, future, time.monotonic() + POSTPONED_TIMEOUT_SECONDS))
        return future

    async def run(self) -> None:
        postponed: list[Entry[Item, Result]] = []
        while True:
            timeout_seconds = POSTPONED_RETRY_SECONDS if postponed else None
            entries = await take_batch(self._queue, self._max_size, timeout_seconds)
            postponed = await self._execute_entries(postponed + entries)

    async def _execute_entries(
        self, entries: list[Entry[Item, Result]]
    ) -> list[Entry[Item, Result]]:
        """Execute one batch, resolve its futures and return the entries to repeat."""
        try:
            results = await self._execute_batch([entry.item for entry in entries])
        except Exception:
            logger.exception("batch of %d items failed", len(entries))
            for entry in entries:
                if not entry.future.cancelled():
                    entry.future.set_exception(BatchUnavailableError())
            return []
        postponed = []
        for entry, result in zip(entries, results, strict=True):
            if entry.future.cancelled():
                continue
            if not isinstance(result, Postponed):
                entry.future.set_result(result)
            elif time.monotonic() < entry.deadline:
                postponed.append(entry)
            else:
                entry.future.set_exception(BatchUnavailableError())
        return postponed
