"""While another transaction holds one pairing's rows, only that pairing waits."""

import pytest

from mayfly_relay import batching
from tests.support.devices import ACCEPTED, build_refusal


@pytest.fixture
def lock_pairing(database, sender, monkeypatch):
    monkeypatch.setattr(batching, "POSTPONED_TIMEOUT_SECONDS", 60)
    statement = f"SELECT FROM pairings WHERE '{sender.id}' IN (sender_id, recipient_id) FOR UPDATE"
    return lambda: database.hold_lock(statement)


@pytest.fixture
async def other_pair(relay):
    return await relay.create_pair()


async def test_a_waiting_send_does_not_delay_other_sends(
    sender, recipient, other_pair, lock_pairing
):
    socket = await sender.connect()
    async with lock_pairing():
        ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
        await other_pair[0].send_to(other_pair[1])
        assert not ack.done()
    assert await ack == ACCEPTED


async def test_a_waiting_delete_does_not_delay_other_deletes(
    sender, recipient, other_pair, lock_pairing
):
    envelope, other_envelope = (
        await sender.send_to(recipient),
        await other_pair[0].send_to(other_pair[1]),
    )
    socket = await recipient.connect()
    async with lock_pairing():
        ack = await socket.emit("envelope:delete", {"ids": [envelope["id"]]})
        await (await other_pair[1].connect()).delete(other_envelope)
        assert not ack.done()
    assert (await ack, await socket.pull()) == (ACCEPTED, [])


async def test_waiting_sends_keep_their_order(sender, recipient, lock_pairing):
    socket = await sender.connect()
    envelopes = sender.build_envelopes(recipient, 40)
    async with lock_pairing():
        for envelope in envelopes[:20]:
            await socket.emit("envelope:send", envelope)
        await socket.pull()
    await socket.send_all(envelopes[20:])
    assert await recipient.pull() == envelopes


async def test_refuses_a_send_after_the_postponed_timeout(
    sender, recipient, lock_pairing, monkeypatch
):
    monkeypatch.setattr(batching, "POSTPONED_TIMEOUT_SECONDS", 0.05)
    socket = await sender.connect()
    async with lock_pairing():
        assert await socket.send(sender.build_envelope(recipient)) == build_refusal("unavailable")
