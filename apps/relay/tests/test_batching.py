import asyncio

import pytest

from mayfly_relay import batching
from mayfly_relay.batching import MAX_FILL_INTERVALS, take_batch


@pytest.fixture
def queue():
    return asyncio.Queue()


@pytest.fixture
def arrivals(queue, monkeypatch):
    """Each fill interval moves the first of these items to `queue`, and takes no time."""
    items = []

    async def receive_item(_seconds):
        if items:
            queue.put_nowait(items.pop(0))

    monkeypatch.setattr(batching.asyncio, "sleep", receive_item)
    return items


def put_items(queue, items):
    for item in items:
        queue.put_nowait(item)


async def test_a_single_item_does_not_wait(queue, arrivals):
    put_items(queue, [1])
    arrivals.append(2)
    assert await take_batch(queue, max_size=100) == [1]


async def test_a_growing_batch_waits_for_more_items(queue, arrivals):
    put_items(queue, [1, 2])
    arrivals.extend([3, 4])
    assert await take_batch(queue, max_size=100) == [1, 2, 3, 4]


async def test_a_full_batch_does_not_wait(queue, arrivals):
    put_items(queue, [1, 2, 3])
    arrivals.append(4)
    assert (await take_batch(queue, max_size=2), arrivals) == ([1, 2], [4])


async def test_the_wait_is_bounded(queue, arrivals):
    put_items(queue, [1, 2])
    arrivals.extend(range(50))
    assert len(await take_batch(queue, max_size=100)) == 2 + MAX_FILL_INTERVALS


async def test_returns_no_items_after_the_timeout(queue):
    assert await take_batch(queue, max_size=100, timeout_seconds=0) == []
