import asyncio

from tests.support.devices import ACCEPTED, build_refusal, get_error
from tests.support.partial_upload import start_upload


async def test_refuses_envelopes_in_both_directions(sender, recipient):
    await sender.unpair(recipient)
    for device, peer in ((sender, recipient), (recipient, sender)):
        ack = await (await device.connect()).send(device.build_envelope(peer))
        assert ack == build_refusal("not_paired")


async def test_keeps_the_callers_last_envelopes(sender, recipient):
    envelope = await sender.send_to(recipient)
    await sender.unpair(recipient)
    assert await recipient.pull() == [envelope]


async def test_the_peer_can_delete_the_callers_last_envelopes(sender, recipient):
    envelope = await sender.send_to(recipient)
    await sender.unpair(recipient)
    await (await recipient.connect()).delete(envelope)
    assert await recipient.pull() == []


async def test_deletes_the_peers_envelopes(sender, recipient):
    await sender.send_to(recipient)
    await recipient.unpair(sender)
    assert await recipient.pull() == []


async def test_deletes_media_in_both_directions(sender, recipient, list_files):
    await sender.create_media(recipient)
    await recipient.create_media(sender)
    await sender.unpair(recipient)
    assert list_files() == []


async def test_keeps_other_pairings(sender, recipient, third_device):
    await sender.pair_with(third_device)
    await sender.unpair(recipient)
    assert await (await sender.connect()).send(sender.build_envelope(third_device)) == ACCEPTED


async def test_is_idempotent(sender, recipient):
    await sender.unpair(recipient)
    assert (await sender.unpair(recipient)).status_code == 204


async def test_withdraws_an_uncollected_claim(initiator, joiner):
    code = await initiator.create_code()
    await joiner.claim(code)
    await joiner.unpair(initiator)
    assert get_error(await initiator.request("GET", f"/codes/{code}")) == (404, "code_not_found")


async def test_leaves_no_envelope_of_a_concurrent_stream(sender, recipient):
    recipient_socket = await recipient.connect()
    envelopes = sender.build_envelopes(recipient, 500)
    stream = asyncio.create_task((await sender.connect()).send_all(envelopes))
    await recipient_socket.wait_for_payloads("envelope:new")
    await recipient.unpair(sender)
    await stream
    assert await recipient_socket.pull() == []


async def test_refuses_an_upload_that_was_in_flight(sender, recipient, list_files):
    async with start_upload(sender, recipient) as upload:
        await recipient.unpair(sender)
        assert (await upload.finish(), list_files()) == (403, [])


async def test_lists_only_the_remaining_peers(sender, recipient, third_device):
    await sender.pair_with(third_device)
    await recipient.unpair(sender)
    assert await sender.list_peers() == [third_device.id]


async def test_notifies_the_peers_socket(sender, recipient):
    socket = await sender.connect()
    await recipient.unpair(sender)
    assert await socket.wait_for_payloads("pairing:ended") == [{}]
