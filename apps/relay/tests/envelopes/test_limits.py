import asyncio

import pytest

from mayfly_relay.clock import SECOND_MS
from mayfly_relay.retention import RETENTION_MS
from tests.support.devices import ACCEPTED, build_refusal

QUEUE_FULL = build_refusal("queue_full")


@pytest.mark.relay_settings(max_queued_envelopes=3)
async def test_refuses_envelopes_beyond_the_count_quota(sender, recipient):
    acks = await (await sender.connect()).send_all(sender.build_envelopes(recipient, 5))
    assert acks == [ACCEPTED] * 3 + [QUEUE_FULL] * 2


@pytest.mark.relay_settings(max_queued_bytes=200)
async def test_refuses_envelopes_beyond_the_byte_quota(sender, recipient):
    acks = await (await sender.connect()).send_all(sender.build_envelopes(recipient, 3, size=100))
    assert acks == [ACCEPTED, ACCEPTED, QUEUE_FULL]


@pytest.mark.relay_settings(max_queued_envelopes=1)
class TestFullQueue:
    @pytest.fixture
    async def queued_envelope(self, sender, recipient):
        return await sender.send_to(recipient)

    async def test_accepts_a_retry_of_a_stored_envelope(self, sender, queued_envelope):
        assert await (await sender.connect()).send(queued_envelope) == ACCEPTED

    async def test_a_delete_releases_the_quota(self, sender, recipient, queued_envelope):
        await (await recipient.connect()).delete(queued_envelope)
        assert await (await sender.connect()).send(sender.build_envelope(recipient)) == ACCEPTED

    async def test_a_repeated_delete_releases_it_once(self, sender, recipient, queued_envelope):
        await (await recipient.connect()).delete(queued_envelope, queued_envelope)
        acks = await (await sender.connect()).send_all(sender.build_envelopes(recipient, 2))
        assert acks == [ACCEPTED, QUEUE_FULL]

    @pytest.mark.usefixtures("queued_envelope")
    async def test_the_purge_releases_the_quota(self, relay, sender, recipient, clock):
        clock.advance(RETENTION_MS)
        await relay.services.retention.purge_expired_data()
        assert await (await sender.connect()).send(sender.build_envelope(recipient)) == ACCEPTED

    @pytest.mark.usefixtures("queued_envelope")
    async def test_another_sender_has_its_own_quota(self, recipient, third_device):
        await recipient.pair_with(third_device)
        socket = await third_device.connect()
        assert await socket.send(third_device.build_envelope(recipient)) == ACCEPTED


async def test_two_processes_cannot_exceed_the_quota_together(start_relay):
    relays = [await start_relay(max_queued_envelopes=50) for _ in range(2)]
    sender, recipient = await relays[0].create_pair()
    sockets = [await sender.route_to(relay).connect() for relay in relays]
    await asyncio.gather(
        *(socket.send_all(sender.build_envelopes(recipient, 60)) for socket in sockets)
    )
    assert len(await recipient.pull()) == 50


async def test_limits_a_burst_to_a_thousand_envelopes(sender, recipient):
    acks = await (await sender.connect()).send_all(sender.build_envelopes(recipient, 1001))
    assert acks == [ACCEPTED] * 1000 + [build_refusal("rate_limited")]


@pytest.mark.relay_settings(envelopes_per_second=2, envelope_burst=4)
async def test_refills_the_rate_limit_over_time(sender, recipient, clock):
    socket = await sender.connect()
    await socket.send_all(sender.build_envelopes(recipient, 4))
    clock.advance(SECOND_MS)
    acks = await socket.send_all(sender.build_envelopes(recipient, 3))
    assert acks == [ACCEPTED, ACCEPTED, build_refusal("rate_limited")]


@pytest.mark.relay_settings(envelope_burst=1)
async def test_a_rate_limited_device_does_not_limit_others(sender, recipient):
    await (await sender.connect()).send_all(sender.build_envelopes(recipient, 5))
    assert await (await recipient.connect()).send(recipient.build_envelope(sender)) == ACCEPTED
