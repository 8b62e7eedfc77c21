"""Group commit: many callers share one statement, one round trip and one fsync."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

logger = logging.getLogger(__name__)

MAX_QUEUE_SIZE = 4096
# An event takes several loop iterations from its socket to the queue. Yielding lets the events that
# have already been read join the batch, and takes microseconds when there are none.
YIELD_COUNT = 8

Item = TypeVar("Item")
Result = TypeVar("Result")


class BatchUnavailableError(Exception):
    """The queue is full or the batch failed. The item may or may not have been committed."""


async def take_batch(queue: asyncio.Queue[Item], max_size: int) -> list[Item]:
    """Wait for one item, then take those behind it. No timer delays a lone item."""
    batch = [await queue.get()]
    for _ in range(YIELD_COUNT):
        if queue.qsize() < max_size:
            await asyncio.sleep(0)
    while len(batch) < max_size and not queue.empty():
        batch.append(queue.get_nowait())
    return batch


class Batcher(Generic[Item, Result]):
    """Passes items to `execute_batch` in submission order, one batch at a time."""

    def __init__(
        self, execute_batch: Callable[[list[Item]], Awaitable[Sequence[Result]]], max_size: int
    ) -> None:
        self._execute_batch = execute_batch
        self._max_size = max_size
        self._queue: asyncio.Queue[tuple[Item, asyncio.Future[Result]]] = asyncio.Queue(
            MAX_QUEUE_SIZE
        )

    def submit(self, item: Item) -> asyncio.Future[Result]:
        if self._queue.full():
            raise BatchUnavailableError
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self._queue.put_nowait((item, future))
        return future

    async def run(self) -> None:
        while True:
            batch = await take_batch(self._queue, self._max_size)
            try:
                results = await self._execute_batch([item for item, _ in batch])
            except Exception:
                logger.exception("batch of %d items failed", len(batch))
                results = None
            for index, (_, future) in enumerate(batch):
                if future.cancelled():
                    continue
                if results is None:
                    future.set_exception(BatchUnavailableError())
                else:
                    future.set_result(results[index])
