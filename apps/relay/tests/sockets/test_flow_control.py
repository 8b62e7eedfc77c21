import asyncio
import json

from mayfly_relay import batching
from mayfly_relay.envelopes.schemas import MAX_CIPHERTEXT_BYTES
from mayfly_relay.sockets import transport
from mayfly_relay.sockets.registry import MAX_SOCKETS_PER_DEVICE
from mayfly_relay.sockets.server import MAX_MESSAGE_BYTES
from tests.support.devices import build_refusal
from tests.support.socket_client import SocketClient, open_authenticated_websocket, open_websocket
from tests.support.waiting import wait_until


async def test_closes_a_transport_that_never_authenticates(relay, monkeypatch):
    monkeypatch.setattr(transport, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    socket = SocketClient(await open_websocket(relay.url))
    assert await wait_until(lambda: socket.is_closed)


async def test_closes_the_oldest_socket_beyond_the_device_limit(initiator):
    sockets = [await initiator.connect() for _ in range(MAX_SOCKETS_PER_DEVICE + 1)]
    await wait_until(lambda: sockets[0].is_closed)
    assert not any(socket.is_closed for socket in sockets[1:])


async def test_closes_a_socket_that_sends_an_oversized_message(initiator):
    socket = await initiator.connect()
    assert await socket.call("envelope:send", "x" * MAX_MESSAGE_BYTES) is None


async def test_accepts_any_origin(initiator):
    socket = await initiator.connect(origin="https://relay.example")
    assert await socket.pull() == []


async def test_a_flooding_device_does_not_starve_others(sender, recipient, database):
    flooding_socket, other_socket = await sender.connect(), await recipient.connect()
    other_envelope = recipient.build_envelope(sender)
    async with database.hold_lock("LOCK TABLE envelopes IN EXCLUSIVE MODE"):
        flood = asyncio.create_task(
            flooding_socket.send_all(sender.build_envelopes(recipient, 900))
        )
        await database.wait_for_blocked_statements()
        # The pull's acknowledgment shows that the relay has read the envelope before it.
        ack = await other_socket.emit("envelope:send", other_envelope)
        await other_socket.pull()
    await asyncio.gather(ack, flood)
    earlier_row_count = await database.connection.fetchval(
        "SELECT count(*) FROM envelopes "
        "WHERE sequence < (SELECT sequence FROM envelopes WHERE id = $1)",
        other_envelope["id"],
    )
    assert earlier_row_count <= 2 * transport.MAX_EVENTS_IN_FLIGHT


async def test_refuses_at_once_when_the_batch_queue_is_full(start_relay, database, monkeypatch):
    monkeypatch.setattr(batching, "MAX_QUEUE_SIZE", 1)
    sender, recipient = await (await start_relay()).create_pair()
    socket = await sender.connect()
    async with database.hold_lock("LOCK TABLE envelopes IN EXCLUSIVE MODE"):
        await socket.emit("envelope:send", sender.build_envelope(recipient))
        await database.wait_for_blocked_statements()
        await socket.emit("envelope:send", sender.build_envelope(recipient))
        assert await socket.send(sender.build_envelope(recipient)) == build_refusal("unavailable")


async def open_stalled_websocket(device):
    """Return an authenticated WebSocket whose client has stopped reading."""
    websocket = await open_authenticated_websocket(device.client.url, await device.fetch_auth())
    websocket.transport.pause_reading()
    return websocket


async def test_disconnects_a_recipient_that_stops_reading(relay, sender, recipient):
    websocket = await open_stalled_websocket(recipient)
    envelopes = sender.build_envelopes(recipient, 400, size=MAX_CIPHERTEXT_BYTES)
    await (await sender.connect()).send_all(envelopes)
    assert await wait_until(lambda: not relay.services.sockets.has_device(recipient.id))
    websocket.transport.abort()


async def test_answers_every_pull_once_a_stalled_client_reads_again(sender, recipient):
    envelopes = sender.build_envelopes(recipient, 16, size=MAX_CIPHERTEXT_BYTES)
    await (await sender.connect()).send_all(envelopes)
    websocket = await open_stalled_websocket(recipient)
    for ack_id in range(20):
        await websocket.send(f"42{ack_id}" + json.dumps(["envelope:pull", {"limit": 16}]))
    await sender.get_report()
    websocket.transport.resume_reading()
    acks = [await websocket.recv() for _ in range(20)]
    await websocket.close()
    assert [ack.partition("[")[0] for ack in acks] == [f"43{ack_id}" for ack_id in range(20)]
