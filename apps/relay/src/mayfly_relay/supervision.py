import asyncio
import logging
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)

RESTART_DELAY_SECONDS = 1


async def supervise_task(run: Callable[[], Awaitable[None]]) -> None:
    """Call `run` again after each exception, so that no background task ends unnoticed."""
    while True:
        try:
            return await run()
        except Exception:
            logger.exception("%s failed, restarting it", run.__qualname__)
        await asyncio.sleep(RESTART_DELAY_SECONDS)
