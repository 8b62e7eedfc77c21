"""A minimal Socket.IO client that also exposes its WebSocket, for transport-level tests."""

import asyncio
import itertools
import json
import re
from contextlib import suppress

import websockets

from tests.support.waiting import wait_until

CALL_PATTERN = re.compile(r"42(\d+)(\[.*)", re.DOTALL)
ACK_PATTERN = re.compile(r"43(\d+)(\[.*)", re.DOTALL)


class HandshakeRefusedError(Exception):
    def __init__(self, data):
        super().__init__(data)
        self.data = data


def encode_handshake(auth):
    return "40" + ("" if auth is None else json.dumps(auth))


async def open_websocket(base_url, **options):
    url = base_url.replace("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
    websocket = await websockets.connect(url, max_size=None, proxy=None, open_timeout=60, **options)
    await websocket.recv()
    return websocket


async def open_authenticated_websocket(base_url, auth, **options):
    websocket = await open_websocket(base_url, **options)
    await websocket.send(encode_handshake(auth))
    reply = await websocket.recv()
    if reply.startswith("44"):
        await websocket.close()
        raise HandshakeRefusedError(json.loads(reply[2:])["data"])
    return websocket


class SocketClient:
    """`get_answer` takes the payload of each call from the relay. None leaves it unanswered."""

    def __init__(self, websocket, get_answer=None):
        self.websocket = websocket
        self.get_answer = get_answer
        self.events = []
        self.called_payloads = []
        self.received_server_disconnect = False
        self._ack_ids = itertools.count()
        self._pending_acks = {}
        self._reader = asyncio.create_task(self._read_messages())

    @property
    def is_closed(self):
        return self._reader.done()

    async def send_handshake(self, auth):
        await self.websocket.send(encode_handshake(auth))

    async def emit(self, event, *payloads):
        """Write the event and return a future of its acknowledgment, or of None after a close."""
        ack_id = next(self._ack_ids)
        ack = self._pending_acks[ack_id] = asyncio.get_running_loop().create_future()
        await self.websocket.send(f"42{ack_id}{json.dumps([event, *payloads])}")
        return ack

    async def call(self, event, *payloads):
        return await (await self.emit(event, *payloads))

    async def send(self, envelope):
        return await self.call("envelope:send", envelope)

    async def send_all(self, envelopes):
        """Send without waiting for acknowledgments in between."""
        acks = [await self.emit("envelope:send", envelope) for envelope in envelopes]
        return await asyncio.gather(*acks)

    async def pull(self, limit=1000):
        return (await self.call("envelope:pull", {"limit": limit}))["envelopes"]

    async def delete(self, *envelopes):
        return await self.call("envelope:delete", {"ids": [item["id"] for item in envelopes]})

    def get_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    async def wait_for_payloads(self, event, count=1):
        await wait_until(lambda: len(self.get_payloads(event)) >= count)
        return self.get_payloads(event)

    async def close(self):
        await self.websocket.close()
        await self._reader

    async def _answer_call(self, ack_id, payload):
        self.called_payloads.append(payload)
        if (answer := self.get_answer(payload)) is not None:
            await self.websocket.send(f"43{ack_id}{json.dumps([answer])}")

    async def _read_messages(self):
        with suppress(websockets.ConnectionClosed):
            async for message in self.websocket:
                if message == "2":
                    await self.websocket.send("3")
                elif message == "41":
                    self.received_server_disconnect = True
                elif match := CALL_PATTERN.fullmatch(message):
                    await self._answer_call(match[1], json.loads(match[2])[1])
                elif message.startswith("42"):
                    self.events.append(json.loads(message[2:]))
                elif match := ACK_PATTERN.fullmatch(message):
                    self._pending_acks.pop(int(match[1])).set_result(json.loads(match[2])[0])
        for ack in self._pending_acks.values():
            if not ack.done():
                ack.set_result(None)
