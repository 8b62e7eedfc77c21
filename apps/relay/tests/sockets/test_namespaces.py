import asyncio
import json

import pytest

from mayfly_relay.sockets.server import NAMESPACE_COUNT
from tests.support.devices import ACCEPTED
from tests.support.socket_client import open_websocket


@pytest.fixture
async def websocket(relay):
    async with await open_websocket(relay.url) as websocket:
        yield websocket


async def connect_namespace(websocket, index, device, **options):
    """Return whether the relay accepts `device` on the namespace `/{index}`."""
    await websocket.send(f"40/{index},{json.dumps(await device.fetch_auth() | options)}")
    return (await websocket.recv()).startswith(f"40/{index},")


async def call_event(websocket, index, event, payload):
    await websocket.send(f"42/{index},1{json.dumps([event, payload])}")
    return json.loads((await websocket.recv()).removeprefix(f"43/{index},1"))[0]


async def test_accepts_a_device_on_every_namespace(relay, websocket):
    for index in range(1, NAMESPACE_COUNT):
        assert await connect_namespace(websocket, index, relay.create_device())


async def test_refuses_a_namespace_beyond_the_bound(relay, websocket):
    assert not await connect_namespace(websocket, NAMESPACE_COUNT, relay.create_device())


async def test_a_namespace_pulls_only_its_own_envelopes(websocket, sender, recipient, third_device):
    envelope = await sender.send_to(recipient)
    await connect_namespace(websocket, 1, recipient)
    await connect_namespace(websocket, 2, third_device)

    acks = [await call_event(websocket, index, "envelope:pull", {"limit": 9}) for index in (1, 2)]

    assert [ack["envelopes"] for ack in acks] == [[envelope], []]


async def test_a_namespace_cannot_send_as_another_namespaces_device(
    websocket, sender, recipient, third_device
):
    await connect_namespace(websocket, 1, sender)
    await connect_namespace(websocket, 2, third_device)

    ack = await call_event(websocket, 2, "envelope:send", sender.build_envelope(recipient))

    assert ack["code"] == "invalid_envelope"


async def test_announces_an_envelope_on_its_recipients_namespace(websocket, sender, recipient):
    await connect_namespace(websocket, 7, recipient)
    await sender.send_to(recipient)
    assert (await websocket.recv()).startswith('42/7,["envelope:new"')


async def test_delivers_directly_on_a_namespace(websocket, sender, recipient, database):
    await connect_namespace(websocket, 7, recipient, acknowledgesEnvelopes=True)
    sending = asyncio.create_task(sender.send_to(recipient))

    ack_id = (await websocket.recv()).removeprefix("42/7,").partition("[")[0]
    await websocket.send(f"43/7,{ack_id}{json.dumps([ACCEPTED])}")
    await sending

    assert await database.count_rows("envelopes") == 0


async def test_a_wipe_ends_only_its_devices_namespace(websocket, initiator, third_device):
    await connect_namespace(websocket, 1, initiator)
    await connect_namespace(websocket, 2, third_device)

    await initiator.wipe()

    assert (await websocket.recv()).startswith("41/1")
    assert (await call_event(websocket, 2, "envelope:pull", {"limit": 9}))["accepted"]
