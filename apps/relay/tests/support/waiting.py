import asyncio
import inspect

WAIT_TIMEOUT_SECONDS = 60


async def wait_until(get_value):
    """Poll `get_value`, which may be asynchronous, until its result is truthy, and return that."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(0.01)
