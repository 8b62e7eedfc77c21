"""Whatever was acknowledged before a fault is still delivered after it."""

import asyncio
import os
from contextlib import suppress

import httpx
import pytest
import websockets

from tests.support.devices import ACCEPTED, create_uuid
from tests.support.waiting import wait_until

CONVERSATION_COUNT = 4
FAULT_COUNT = 2
CONNECTION_ERRORS = (httpx.TransportError, websockets.WebSocketException, OSError)


class Conversation:
    """Streams envelopes and fragments through faults, recording what was acknowledged."""

    def __init__(self, sender, recipient):
        self.sender = sender
        self.recipient = recipient
        self.acknowledged_envelopes = []
        self.acknowledged_fragments = {}
        self.is_running = True

    async def run(self):
        await asyncio.gather(self._repeat(self._send_envelopes), self._repeat(self._upload))

    async def wait_for_progress(self):
        envelope_count = len(self.acknowledged_envelopes)
        fragment_count = len(self.acknowledged_fragments)
        await wait_until(lambda: len(self.acknowledged_envelopes) > envelope_count + 30)
        await wait_until(lambda: len(self.acknowledged_fragments) > fragment_count + 1)

    async def receive_envelopes(self):
        socket = await self.recipient.connect()
        envelopes = []
        while page := await socket.pull():
            envelopes += page
            await socket.delete(*page)
        return envelopes

    async def _repeat(self, operation):
        while self.is_running:
            try:
                await operation()
            except CONNECTION_ERRORS:
                await asyncio.sleep(0.05)

    async def _send_envelopes(self):
        socket = await self.sender.connect()
        while self.is_running and not socket.is_closed:
            pending = []
            with suppress(websockets.ConnectionClosed):
                for envelope in self.sender.build_envelopes(self.recipient, 10):
                    pending.append((envelope, await socket.emit("envelope:send", envelope)))
            self.acknowledged_envelopes += [item for item, ack in pending if await ack == ACCEPTED]
            await asyncio.sleep(0)

    async def _upload(self):
        media_id, content = create_uuid(), os.urandom(50_000)
        if (await self.sender.upload(self.recipient, media_id, content=content)).is_success:
            self.acknowledged_fragments[media_id] = content


async def kill_relay(relay_process, _database):
    relay_process.kill()
    await asyncio.to_thread(relay_process.start)


async def cut_database_connections(_relay_process, database):
    await database.terminate_relay_connections()


async def restart_database(_relay_process, database):
    async with database.refuse_connections():
        await asyncio.sleep(0.3)


@pytest.mark.parametrize("inject_fault", [kill_relay, cut_database_connections, restart_database])
async def test_delivers_everything_acknowledged_in_order(
    relay_process, start_process, database, inject_fault
):
    relay = await start_process()
    conversations = [Conversation(*await relay.create_pair()) for _ in range(CONVERSATION_COUNT)]
    async with asyncio.TaskGroup() as tasks:
        for conversation in conversations:
            tasks.create_task(conversation.run())
        for _ in range(FAULT_COUNT):
            await asyncio.gather(*(item.wait_for_progress() for item in conversations))
            await inject_fault(relay_process, database)
        await wait_until(relay.is_healthy)
        for conversation in conversations:
            await conversation.wait_for_progress()
            conversation.is_running = False

    for conversation in conversations:
        # An envelope whose acknowledgment was lost may have been stored too.
        acknowledged_ids = {item["id"] for item in conversation.acknowledged_envelopes}
        received = await conversation.receive_envelopes()
        received = [item for item in received if item["id"] in acknowledged_ids]
        assert received == conversation.acknowledged_envelopes
        for media_id, content in conversation.acknowledged_fragments.items():
            assert (await conversation.recipient.download(media_id)).content == content
