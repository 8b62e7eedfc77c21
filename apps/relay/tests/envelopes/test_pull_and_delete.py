import asyncio

import pytest

from mayfly_relay.envelopes.schemas import MAX_CIPHERTEXT_BYTES
from mayfly_relay.retention import RETENTION_MS
from tests.support.devices import ACCEPTED, build_refusal, create_uuid


@pytest.mark.parametrize(("limit", "expected_has_more"), [(2, True), (3, False), (4, False)])
async def test_pulls_the_oldest_envelopes(sender, recipient, limit, expected_has_more):
    envelopes = sender.build_envelopes(recipient, 3)
    await (await sender.connect()).send_all(envelopes)
    ack = await (await recipient.connect()).call("envelope:pull", {"limit": limit})
    assert ack == {"accepted": True, "envelopes": envelopes[:limit], "hasMore": expected_has_more}


async def test_cuts_a_page_of_large_envelopes_at_one_mebibyte(sender, recipient):
    envelopes = sender.build_envelopes(recipient, 17, size=MAX_CIPHERTEXT_BYTES)
    await (await sender.connect()).send_all(envelopes)
    ack = await (await recipient.connect()).call("envelope:pull", {"limit": 100})
    assert (len(ack["envelopes"]), ack["hasMore"]) == (16, True)


async def test_gives_each_concurrent_pull_its_own_page(sender, recipient, third_device):
    to_recipient = [await sender.send_to(recipient), await sender.send_to(recipient)]
    to_sender = [await recipient.send_to(sender)]
    pulls = [(recipient, 1), (third_device, 2), (sender, 2), (recipient, 2)]
    sockets = [(await device.connect(), limit) for device, limit in pulls]
    pages = await asyncio.gather(*(socket.pull(limit) for socket, limit in sockets))
    assert pages == [to_recipient[:1], [], to_sender, to_recipient]


async def test_omits_an_expired_envelope_before_the_purge(sender, recipient, clock):
    await sender.send_to(recipient)
    clock.advance(RETENTION_MS)
    assert await recipient.pull() == []


async def test_deletes_only_the_named_envelopes(sender, recipient):
    deleted, kept = await sender.send_to(recipient), await sender.send_to(recipient)
    socket = await recipient.connect()
    assert await socket.delete(deleted) == ACCEPTED
    assert await socket.pull() == [kept]


@pytest.mark.parametrize("ids", [[], [create_uuid()]], ids=["no ID", "unknown ID"])
async def test_accepts_a_delete_that_matches_nothing(recipient, ids):
    assert await (await recipient.connect()).call("envelope:delete", {"ids": ids}) == ACCEPTED


async def test_the_sender_cannot_delete_its_envelope(sender, recipient):
    envelope = await sender.send_to(recipient)
    await (await sender.connect()).delete(envelope)
    assert await recipient.pull() == [envelope]


@pytest.mark.parametrize(
    ("event", "payloads"),
    [
        ("envelope:pull", []),
        ("envelope:pull", [{"limit": 0}]),
        ("envelope:pull", [{"limit": 1001}]),
        ("envelope:pull", [{"limit": 1}, {"limit": 1}]),
        ("envelope:delete", [{"ids": ["not a uuid"]}]),
        ("envelope:delete", [{"ids": [create_uuid()] * 1001}]),
        ("envelope:unknown", [{}]),
    ],
)
async def test_refuses_a_malformed_request(third_device, event, payloads):
    socket = await third_device.connect()
    assert await socket.call(event, *payloads) == build_refusal("invalid_request")
