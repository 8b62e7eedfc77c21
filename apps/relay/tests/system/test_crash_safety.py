"""Whatever was acknowledged before a fault is still delivered after it."""

import asyncio
import itertools
import os
from contextlib import suppress

import httpx
import pytest
import websockets

from tests.support.devices import ACCEPTED, create_uuid
from tests.support.waiting import wait_until

CONVERSATION_COUNT = 4
FAULT_COUNT = 2
DECLINE_INTERVAL = 45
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
        await asyncio.gather(
            self._repeat_operation(self._send_envelopes),
            self._repeat_operation(self._upload_fragment),
        )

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

    async def _repeat_operation(self, operation):
        while self.is_running:
            try:
                await operation()
            except CONNECTION_ERRORS:
                await asyncio.sleep(0.05)

    async def _send_envelopes(self):
        socket = await self.sender.connect()
        while self.is_running and not socket.is_closed:
            await self._send_burst(socket)

    async def _send_burst(self, socket):
        pending = []
        with suppress(websockets.ConnectionClosed):
            for envelope in self.sender.build_envelopes(self.recipient, 10):
                pending.append((envelope, await socket.emit("envelope:send", envelope)))
        self.acknowledged_envelopes += [item for item, ack in pending if await ack == ACCEPTED]
        await asyncio.sleep(0)

    async def _upload_fragment(self):
        media_id, content = create_uuid(), os.urandom(50_000)
        if (await self.sender.upload(self.recipient, media_id, content=content)).is_success:
            self.acknowledged_fragments[media_id] = content


class DirectConversation(Conversation):
    """The recipient is online. It commits most envelopes directly, and declines the others."""

    def __init__(self, sender, recipient):
        super().__init__(sender, recipient)
        self.committed_envelopes = {}
        self.accepted_count = 0
        self._call_counter = itertools.count(1)
        self._empty_pull_count = 0

    async def run(self):
        await asyncio.gather(super().run(), self._repeat_operation(self._receive_continuously))

    async def wait_for_progress(self):
        accepted_count = self.accepted_count
        await wait_until(lambda: self.accepted_count > accepted_count + 30)

    def _answer_call(self, envelope):
        if next(self._call_counter) % DECLINE_INTERVAL == 0:
            return {"accepted": False}
        self.committed_envelopes[envelope["id"]] = envelope
        self.accepted_count += 1
        return ACCEPTED

    async def _send_burst(self, socket):
        await super()._send_burst(socket)
        # Direct delivery resumes only after an empty pull that began after the burst.
        expected_count = self._empty_pull_count + 2
        await wait_until(lambda: self._empty_pull_count >= expected_count or not self.is_running)

    async def _receive_continuously(self):
        socket = await self.recipient.connect_directly(self._answer_call)
        while self.is_running and not socket.is_closed:
            ack = await socket.call("envelope:pull", {"limit": 100}) or {}
            if page := ack.get("envelopes"):
                self.committed_envelopes |= {item["id"]: item for item in page}
                await socket.delete(*page)
            elif ack.get("accepted"):
                self._empty_pull_count += 1
            await asyncio.sleep(0.01)


async def kill_relay(relay_process, _database):
    relay_process.kill()
    await asyncio.to_thread(relay_process.start)


async def terminate_database_connections(_relay_process, database):
    await database.terminate_relay_connections()


async def restart_database(_relay_process, database):
    async with database.refuse_connections():
        await asyncio.sleep(0.3)


@pytest.fixture(params=[kill_relay, terminate_database_connections, restart_database])
def run_with_faults(request, relay_process, start_process, database):
    async def run(conversation_class):
        relay = await start_process()
        pairs = [await relay.create_pair() for _ in range(CONVERSATION_COUNT)]
        conversations = [conversation_class(*pair) for pair in pairs]
        async with asyncio.TaskGroup() as tasks:
            for conversation in conversations:
                tasks.create_task(conversation.run())
            for _ in range(FAULT_COUNT):
                await asyncio.gather(*(item.wait_for_progress() for item in conversations))
                await request.param(relay_process, database)
            await wait_until(relay.is_healthy)
            for conversation in conversations:
                await conversation.wait_for_progress()
                conversation.is_running = False
        return conversations

    return run


async def test_delivers_every_acknowledged_envelope_in_order(run_with_faults):
    for conversation in await run_with_faults(Conversation):
        # An envelope whose acknowledgment was lost may have been stored too.
        acknowledged_ids = {item["id"] for item in conversation.acknowledged_envelopes}
        received = await conversation.receive_envelopes()
        received = [item for item in received if item["id"] in acknowledged_ids]
        assert received == conversation.acknowledged_envelopes


async def test_serves_every_acknowledged_fragment(run_with_faults):
    for conversation in await run_with_faults(Conversation):
        for media_id, content in conversation.acknowledged_fragments.items():
            assert (await conversation.recipient.download(media_id)).content == content


async def test_delivers_every_acknowledged_envelope_with_direct_delivery(run_with_faults):
    for conversation in await run_with_faults(DirectConversation):
        received = [*conversation.committed_envelopes.values()]
        received += await conversation.receive_envelopes()
        assert [item for item in conversation.acknowledged_envelopes if item not in received] == []


async def test_stores_an_envelope_whose_recipient_is_killed_before_its_answer(start_process):
    """The relay cannot know whether the recipient committed, so it delivers the envelope again."""
    sender, recipient = await (await start_process()).create_pair()
    socket = await recipient.connect_directly(lambda _envelope: socket.websocket.transport.abort())
    envelope = await sender.send_to(recipient)
    assert socket.called_payloads == await recipient.pull() == [envelope]


async def test_does_not_acknowledge_when_killed_during_a_call(relay_process, start_process):
    sender, recipient = await (await start_process()).create_pair()
    await recipient.connect_directly(lambda _envelope: relay_process.kill())
    assert await (await sender.connect()).send(sender.build_envelope(recipient)) is None
