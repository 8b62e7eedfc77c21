"""Two relays that share only PostgreSQL and the fragment directory."""

import asyncio

import pytest

from tests.support.devices import ACCEPTED, build_refusal
from tests.support.waiting import wait_until


@pytest.fixture
async def other_relay(start_relay):
    return await start_relay()


@pytest.fixture
def remote_recipient(recipient, other_relay):
    return recipient.route_to(other_relay)


async def test_pushes_envelopes_in_order_across_processes(sender, remote_recipient):
    socket = await remote_recipient.connect()
    envelopes = sender.build_envelopes(remote_recipient, 300)
    await (await sender.connect()).send_all(envelopes)
    assert await socket.wait_for_payloads("envelope:new", 300) == envelopes


async def test_pushes_full_batches_across_processes(sender, remote_recipient):
    socket = await remote_recipient.connect()
    sender_sockets = [await sender.connect() for _ in range(8)]
    await asyncio.gather(
        *(item.send_all(sender.build_envelopes(remote_recipient, 60)) for item in sender_sockets)
    )
    assert len(await socket.wait_for_payloads("envelope:new", 480)) == 480


async def test_keeps_a_senders_order_when_it_alternates_processes(sender, recipient, other_relay):
    sockets = [await sender.connect(), await sender.route_to(other_relay).connect()]
    envelopes = sender.build_envelopes(recipient, 20)
    for index, envelope in enumerate(envelopes):
        await sockets[index % 2].send(envelope)
    assert await recipient.pull() == envelopes


async def test_concurrent_sends_and_deletes_keep_the_quota_exact(
    sender, remote_recipient, database
):
    recipient_socket = await remote_recipient.connect()
    envelopes = sender.build_envelopes(remote_recipient, 200)
    stream = asyncio.create_task((await sender.connect()).send_all(envelopes))
    for count, envelope in enumerate(envelopes, start=1):
        await recipient_socket.wait_for_payloads("envelope:new", count)
        assert await recipient_socket.delete(envelope) == ACCEPTED
    await stream
    query = "SELECT max(abs(queued_count) + abs(queued_bytes)) FROM pairings"
    assert await database.connection.fetchval(query) == 0


async def test_notifies_an_initiator_on_another_process(initiator, joiner, other_relay):
    socket = await initiator.connect()
    code = await initiator.create_code()
    await joiner.route_to(other_relay).claim(code)
    assert await socket.wait_for_payloads("code:claimed") == [{"code": code}]


async def test_an_unpairing_takes_effect_on_another_process(sender, remote_recipient):
    socket = await sender.connect()
    await socket.send(sender.build_envelope(remote_recipient))
    await remote_recipient.unpair(sender)
    assert await socket.send(sender.build_envelope(remote_recipient)) == build_refusal("not_paired")


async def test_an_unpairing_on_another_process_ends_direct_delivery(
    sender, recipient, remote_recipient
):
    await recipient.connect_directly()
    socket = await sender.connect()
    await socket.send(sender.build_envelope(recipient))
    await remote_recipient.unpair(sender)
    assert await socket.send(sender.build_envelope(recipient)) == build_refusal("not_paired")


async def test_stores_for_a_direct_recipient_on_another_process(sender, remote_recipient):
    socket = await remote_recipient.connect_directly()
    envelope = await sender.send_to(remote_recipient)
    assert await socket.wait_for_payloads("envelope:new") == await socket.pull() == [envelope]


async def test_a_wipe_closes_sockets_on_another_process(recipient, remote_recipient):
    socket = await remote_recipient.connect()
    await recipient.wipe()
    assert await wait_until(lambda: socket.is_closed)


async def test_serves_a_fragment_uploaded_to_another_process(sender, remote_recipient):
    media_id = await sender.create_media(remote_recipient, b"content")
    assert (await remote_recipient.download(media_id)).content == b"content"


async def test_makes_clients_reconnect_after_notifications_may_have_been_lost(recipient, database):
    socket = await recipient.connect()
    await database.terminate_relay_connections()
    await wait_until(lambda: socket.is_closed)
    assert not socket.received_server_disconnect
