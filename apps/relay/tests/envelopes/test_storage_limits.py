"""The byte rate of an address, and the total of the relay."""

import asyncio

import pytest

from mayfly_relay.clock import HOUR_MS
from mayfly_relay.envelopes.limits import EXEMPT_QUEUE_BYTES, ROW_OVERHEAD_BYTES
from tests.support.devices import ACCEPTED, build_refusal

ENVELOPE_DISK_BYTES = EXEMPT_QUEUE_BYTES // 2
CIPHERTEXT_SIZE = ENVELOPE_DISK_BYTES - ROW_OVERHEAD_BYTES


async def send_large_envelopes(sender, recipient, count):
    socket = await sender.connect()
    return await socket.send_all(sender.build_envelopes(recipient, count, CIPHERTEXT_SIZE))


@pytest.mark.relay_settings(envelope_bytes_per_address_per_hour=ENVELOPE_DISK_BYTES)
class TestExhaustedAddress:
    @pytest.fixture(autouse=True)
    async def exhaust_address(self, sender, recipient):
        assert await send_large_envelopes(sender, recipient, 3) == [ACCEPTED] * 3

    async def test_a_new_pair_stores_only_the_exempt_bytes(self, relay):
        acks = await send_large_envelopes(*await relay.create_pair(), 3)
        assert acks == [ACCEPTED, ACCEPTED, build_refusal("rate_limited")]

    async def test_the_rate_refills(self, sender, recipient, clock):
        clock.advance(HOUR_MS)
        assert await send_large_envelopes(sender, recipient, 1) == [ACCEPTED]

    async def test_direct_delivery_is_not_charged(self, sender, recipient):
        await recipient.connect_directly()
        assert await send_large_envelopes(sender, recipient, 1) == [ACCEPTED]


@pytest.mark.relay_settings(max_total_envelope_bytes=2 * ENVELOPE_DISK_BYTES)
class TestFullRelay:
    @pytest.fixture(autouse=True)
    async def fill_relay(self, sender, recipient):
        assert await send_large_envelopes(sender, recipient, 2) == [ACCEPTED] * 2

    async def test_refuses_to_store_for_any_pair(self, relay):
        acks = await send_large_envelopes(*await relay.create_pair(), 1)
        assert acks == [build_refusal("unavailable")]

    async def test_still_delivers_directly(self, sender, recipient):
        await recipient.connect_directly()
        assert await send_large_envelopes(sender, recipient, 1) == [ACCEPTED]

    async def test_a_pull_and_a_delete_free_capacity(self, relay, sender, recipient):
        socket = await recipient.connect()
        await socket.delete(*await socket.pull())
        await relay.services.total_size.measure_table()
        assert await send_large_envelopes(sender, recipient, 1) == [ACCEPTED]

    async def test_a_wipe_frees_capacity(self, relay, recipient):
        await recipient.wipe()
        await relay.services.total_size.measure_table()
        assert await send_large_envelopes(*await relay.create_pair(), 1) == [ACCEPTED]

    async def test_counts_envelopes_that_outlived_their_pairing(self, relay, sender, recipient):
        await sender.unpair(recipient)
        await relay.services.total_size.measure_table()
        acks = await send_large_envelopes(*await relay.create_pair(), 1)
        assert acks == [build_refusal("unavailable")]


async def test_the_total_includes_other_processes(start_relay):
    relays = [await start_relay(max_total_envelope_bytes=ENVELOPE_DISK_BYTES) for _ in range(2)]
    sender, recipient = await relays[0].create_pair()
    remote_socket = await recipient.route_to(relays[1]).connect()
    await send_large_envelopes(sender, recipient, 1)
    await remote_socket.wait_for_payloads("envelope:new")
    assert await remote_socket.send(recipient.build_envelope(sender)) == build_refusal(
        "unavailable"
    )


async def test_a_measurement_may_exceed_the_statement_timeout(start_relay, database, monkeypatch):
    """A table at the default limit takes longer than that to read."""
    monkeypatch.setattr("mayfly_relay.database.STATEMENT_TIMEOUT_SECONDS", 1)
    relay = await start_relay()
    async with database.hold_lock("LOCK TABLE envelopes"):
        measurement = asyncio.create_task(relay.services.total_size.measure_table())
        await database.wait_for_blocked_statements()
        await asyncio.wait([measurement], timeout=1.5)
        assert not measurement.done()
    await measurement
