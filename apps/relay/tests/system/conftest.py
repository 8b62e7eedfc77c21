from contextlib import AsyncExitStack

import pytest

from dev.processes import RelayProcess
from tests.support.devices import RelayClient


@pytest.fixture
def relay_process(database, tmp_path):
    """Not started yet, so that a test can change its settings."""
    return RelayProcess(database.url, tmp_path)


@pytest.fixture
async def start_process(relay_process):
    """Start `relay_process` with the given settings and return a client of it."""
    async with AsyncExitStack() as stack:

        async def start(**settings):
            relay_process.settings |= settings
            stack.enter_context(relay_process)
            return await stack.enter_async_context(RelayClient(relay_process.url))

        yield start
