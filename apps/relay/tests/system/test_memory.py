"""What one device can make a relay process hold."""

import asyncio
import json
from contextlib import suppress

import psutil
import pytest
import websockets

from mayfly_relay.envelopes.schemas import MAX_CIPHERTEXT_BYTES
from mayfly_relay.settings import MIB
from tests.support.socket_client import open_authenticated_websocket

SOCKET_COUNT = 4
PULLS_PER_SOCKET = 48
# The test stops sending, and fails, at this growth.
MAX_GROWTH_BYTES = 100 * MIB
BLOCKED_WRITE_SECONDS = 2


@pytest.mark.parametrize("list_count", [40_000, 330_000], ids=["120 kB", "990 kB"])
async def test_bounds_the_memory_for_padded_pulls_of_a_client_that_does_not_read(
    relay_process, start_process, database, list_count
):
    relay = await start_process()
    sender, recipient = await relay.create_pair()
    envelopes = sender.build_envelopes(recipient, 16, size=MAX_CIPHERTEXT_BYTES)
    await (await sender.connect()).send_all(envelopes)
    # An empty list takes 3 bytes in JSON and 64 in Python.
    payload = {"limit": 16, "padding": [[]] * list_count}
    event = json.dumps(["envelope:pull", payload], separators=(",", ":"))
    process = psutil.Process(relay_process.process.pid)
    start_bytes = process.memory_info().rss
    growth_samples = []

    async def send_pulls(websocket):
        with suppress(TimeoutError, websockets.ConnectionClosed):
            for ack_id in range(PULLS_PER_SOCKET):
                await asyncio.wait_for(websocket.send(f"42{ack_id}{event}"), BLOCKED_WRITE_SECONDS)
                # A round trip gives the relay time to read the pull.
                await relay.is_healthy()
                growth_samples.append(process.memory_info().rss - start_bytes)
                if growth_samples[-1] >= MAX_GROWTH_BYTES:
                    return

    auth = await recipient.fetch_auth()
    sockets = [await open_authenticated_websocket(relay.url, auth) for _ in range(SOCKET_COUNT)]
    for websocket in sockets:
        websocket.transport.pause_reading()
    # The pulls wait as they would behind a slow database.
    async with database.hold_lock("LOCK TABLE envelopes"):
        await asyncio.gather(*map(send_pulls, sockets))
    await asyncio.gather(*map(send_pulls, sockets))
    for websocket in sockets:
        websocket.transport.abort()
    assert max(growth_samples) < MAX_GROWTH_BYTES
