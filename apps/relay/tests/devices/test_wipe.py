import asyncio

import pytest

from tests.support.devices import build_refusal, get_error
from tests.support.partial_upload import start_upload
from tests.support.waiting import wait_until


def build_purge_headers(device, signer=None):
    return {
        "X-Device-Id": device.id,
        "X-Signing-Key": (signer or device).signing_key,
        "X-Purge-Signature": (signer or device).sign(f"mayfly/v1/purge|{device.id}"),
    }


@pytest.mark.parametrize("party_index", [0, 1], ids=["initiator", "joiner"])
async def test_leaves_no_row_and_no_file(pair, party_index, third_device, database, list_files):
    device, peer = pair[party_index], pair[1 - party_index]
    await device.claim(await third_device.create_code())
    await device.create_code()
    await device.register_push_token("token")
    for sender, recipient in ((device, peer), (peer, device)):
        await sender.send_to(recipient)
        await sender.create_media(recipient)
    await device.wipe()
    assert (await database.dump_rows(), list_files()) == ([], [])


async def test_deletes_envelopes_that_outlived_their_pairing(sender, recipient):
    await sender.send_to(recipient)
    await sender.unpair(recipient)
    await sender.wipe()
    assert await recipient.pull() == []


async def test_keeps_the_peers_other_conversations(sender, recipient, third_device):
    await recipient.pair_with(third_device)
    envelope = await third_device.send_to(recipient)
    await sender.wipe()
    assert await recipient.pull() == [envelope]


async def test_refuses_envelopes_to_the_old_id(sender, recipient):
    socket = await sender.connect()
    await recipient.wipe()
    assert await socket.send(sender.build_envelope(recipient)) == build_refusal("not_paired")


async def test_disconnects_the_devices_sockets(sender):
    socket = await sender.connect()
    await sender.wipe()
    await wait_until(lambda: socket.is_closed)
    assert socket.received_server_disconnect


async def test_deletes_the_envelopes_of_a_batch_that_it_waited_for(sender, recipient, database):
    socket = await sender.connect()
    async with database.hold_lock("SELECT FROM pairings FOR UPDATE"):
        ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
        await database.wait_for_blocked_statements(1)
        wipe = asyncio.create_task(recipient.wipe())
        await database.wait_for_blocked_statements(2)
    await asyncio.gather(ack, wipe)
    assert await database.dump_rows() == []


async def test_refuses_a_batch_that_waited_for_it(sender, recipient, database):
    socket = await sender.connect()
    async with database.hold_lock("LOCK TABLE push_tokens"):
        wipe = asyncio.create_task(recipient.wipe())
        await database.wait_for_blocked_statements(1)
        ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
        await database.wait_for_blocked_statements(2)
    await wipe
    assert await ack == build_refusal("not_paired")


async def test_refuses_an_upload_that_was_in_flight(sender, recipient, database, list_files):
    async with start_upload(sender, recipient) as upload:
        await sender.wipe()
        await upload.finish()
    assert (await database.dump_rows(), list_files()) == ([], [])


async def test_accepts_a_purge_signature_without_a_nonce(relay, sender, database):
    response = await relay.http.delete("/device", headers=build_purge_headers(sender))
    assert (response.status_code, await database.dump_rows()) == (204, [])


async def test_refuses_another_devices_purge_signature(relay, sender, third_device):
    response = await relay.http.delete("/device", headers=build_purge_headers(sender, third_device))
    assert get_error(response) == (401, "unauthenticated")


async def test_a_purge_signature_authorizes_nothing_else(relay, sender):
    response = await relay.http.get("/device", headers=build_purge_headers(sender))
    assert get_error(response) == (401, "unauthenticated")
