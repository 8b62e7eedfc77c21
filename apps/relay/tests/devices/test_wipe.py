import asyncio

import pytest

from mayfly_relay.devices.recent_wipes import WIPED_ID_TTL_MS
from mayfly_relay.devices.schemas import MAX_KEPT_ENVELOPES
from mayfly_relay.retention import RETENTION_MS
from tests.support.devices import build_refusal, create_uuid, get_error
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
    async with database.hold_lock("LOCK TABLE envelopes IN EXCLUSIVE MODE"):
        ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
        await database.wait_for_blocked_statements(1)
        wipe = asyncio.create_task(recipient.wipe())
        await database.wait_for_blocked_statements(2)
    await asyncio.gather(ack, wipe)
    assert await database.dump_rows() == []


async def test_refuses_an_envelope_that_waited_for_it(sender, recipient, database):
    socket = await sender.connect()
    async with database.hold_lock("LOCK TABLE codes"):
        wipe = asyncio.create_task(recipient.wipe())
        await database.wait_for_blocked_statements(1)
        ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
        await socket.pull()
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


def build_wipe_body(*envelopes):
    return {"keepEnvelopeIds": [envelope["id"] for envelope in envelopes]}


class TestKeptEnvelopes:
    async def test_the_recipient_pulls_only_the_named_envelopes(self, sender, recipient):
        await sender.send_to(recipient)
        envelope = await sender.send_to(recipient)
        await sender.wipe(json=build_wipe_body(envelope))
        assert await recipient.pull() == [envelope]

    async def test_works_with_a_purge_signature(self, relay, sender, recipient):
        envelope = await sender.send_to(recipient)
        await relay.http.request(
            "DELETE", "/device", headers=build_purge_headers(sender), json=build_wipe_body(envelope)
        )
        assert await recipient.pull() == [envelope]

    async def test_nothing_stays_after_their_delivery(self, sender, recipient, database):
        envelope = await sender.send_to(recipient)
        await sender.wipe(json=build_wipe_body(envelope))
        await (await recipient.connect()).call("envelope:delete", {"ids": [envelope["id"]]})
        assert await database.dump_rows() == []

    async def test_they_keep_their_expiry_time(self, relay, sender, recipient, clock, database):
        envelope = await sender.send_to(recipient)
        clock.advance(RETENTION_MS - 1)
        await sender.wipe(json=build_wipe_body(envelope))
        clock.advance(1)
        await relay.services.retention.purge_expired_data()
        assert await database.dump_rows() == []

    async def test_an_incoming_envelope_cannot_be_kept(self, sender, recipient, database):
        await recipient.wipe(json=build_wipe_body(await sender.send_to(recipient)))
        assert await database.dump_rows() == []

    @pytest.mark.parametrize(
        ("id_count", "expected_status"), [(MAX_KEPT_ENVELOPES, 204), (MAX_KEPT_ENVELOPES + 1, 422)]
    )
    async def test_limits_the_number_of_ids(self, sender, id_count, expected_status):
        body = {"keepEnvelopeIds": [create_uuid() for _ in range(id_count)]}
        assert (await sender.wipe(json=body)).status_code == expected_status


class TestLateRequests:
    async def test_a_push_token_leaves_nothing(self, sender, database):
        await sender.wipe()
        assert get_error(await sender.register_push_token("token")) == (401, "unauthenticated")
        assert await database.dump_rows() == []

    async def test_a_push_token_that_waited_on_another_process_leaves_nothing(
        self, sender, start_relay, database
    ):
        other_relay = await start_relay()
        async with database.hold_lock("LOCK TABLE push_tokens"):
            wipe = asyncio.create_task(sender.wipe())
            await database.wait_for_blocked_statements(1)
            request = asyncio.create_task(sender.route_to(other_relay).register_push_token("token"))
            await database.wait_for_blocked_statements(2)
        await asyncio.gather(wipe, request)
        assert await database.dump_rows() == []

    async def test_a_code_leaves_nothing(self, sender, database):
        await sender.wipe()
        await sender.post_code()
        assert await database.dump_rows() == []

    async def test_a_claim_leaves_the_code_open(self, initiator, joiner, third_device):
        code = await initiator.create_code()
        await joiner.wipe()
        await joiner.claim(code)
        assert (await third_device.claim(code)).status_code == 200

    async def test_the_wiped_id_is_accepted_after_its_ttl(self, sender, clock):
        await sender.wipe()
        clock.advance(WIPED_ID_TTL_MS)
        assert (await sender.post_code()).status_code == 201
