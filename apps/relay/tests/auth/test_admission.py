"""Every client here shares the loopback address, as the clients behind one NAT do."""

import asyncio

import pytest

from tests.support.devices import ACCEPTED, create_uuid, get_error
from tests.support.socket_client import HandshakeRefusedError, SocketClient, open_websocket

ADDRESS_LIMIT = 10
DEVICE_LIMIT = 3


@pytest.fixture
def relay_settings():
    return {
        "requests_per_address_per_minute": ADDRESS_LIMIT,
        "requests_per_paired_device_per_minute": DEVICE_LIMIT,
        "push_tokens_per_address_per_hour": 1,
        "max_handshakes_per_address": 2,
    }


async def test_unauthenticated_requests_do_not_consume_the_address_rate(relay, third_device):
    for _ in range(ADDRESS_LIMIT):
        await third_device.fetch_auth()
        await relay.http.get("/device")
        await (await open_websocket(relay.url)).close()
    assert (await third_device.post_code()).status_code == 201


class TestAfterAFlood:
    @pytest.fixture(autouse=True)
    async def _flood_with_new_identities(self, relay, pair):
        for _ in range(ADDRESS_LIMIT):
            await relay.create_device().register_push_token("token")

    async def test_an_unpaired_device_is_refused(self, third_device):
        assert get_error(await third_device.post_code()) == (429, "rate_limited")

    async def test_an_unpaired_device_cannot_connect(self, third_device):
        with pytest.raises(HandshakeRefusedError) as refusal:
            await third_device.connect()
        assert refusal.value.data == {"code": "rate_limited"}

    async def test_paired_devices_exchange_envelopes(self, sender, recipient):
        envelope = await sender.send_to(recipient)
        assert await recipient.pull() == [envelope]

    async def test_a_paired_device_uploads(self, sender, recipient):
        assert (await sender.upload(recipient, create_uuid())).status_code == 204

    async def test_a_paired_device_registers_its_push_token(self, sender):
        assert (await sender.register_push_token("token")).status_code == 204

    async def test_a_paired_device_wipes(self, sender):
        assert (await sender.wipe()).status_code == 204

    async def test_a_paired_device_repeats_its_wipe(self, sender):
        await sender.wipe()
        assert (await sender.wipe()).status_code == 204

    async def test_a_paired_device_is_refused_beyond_its_own_rate(self, sender):
        for _ in range(DEVICE_LIMIT):
            await sender.get_report()
        assert get_error(await sender.request("GET", "/device")) == (429, "rate_limited")

    async def test_a_paired_device_does_not_consume_its_peers_rate(self, sender, recipient):
        for _ in range(DEVICE_LIMIT):
            await sender.get_report()
        assert (await recipient.request("GET", "/device")).status_code == 200

    async def test_a_handshake_is_refused_while_the_database_is_down(self, sender, database):
        async with database.refuse_connections():
            with pytest.raises(HandshakeRefusedError) as refusal:
                await sender.connect()
        assert refusal.value.data == {"code": "unavailable"}


class TestUnauthenticatedSockets:
    async def test_a_new_socket_closes_the_oldest(self, relay):
        oldest, *others = [await open_websocket(relay.url) for _ in range(3)]
        # Shorter than the authentication timeout, which would close all three.
        await asyncio.wait_for(oldest.wait_closed(), 5)
        relay.sockets += map(SocketClient, others)
        assert [websocket.close_code for websocket in others] == [None, None]

    async def test_do_not_block_a_devices_connection(self, relay, sender, recipient):
        relay.sockets += [SocketClient(await open_websocket(relay.url)) for _ in range(2)]
        assert await (await sender.connect()).send(sender.build_envelope(recipient)) == ACCEPTED

    async def test_do_not_close_an_authenticated_socket(self, relay, sender, recipient):
        socket = await sender.connect()
        relay.sockets += [SocketClient(await open_websocket(relay.url)) for _ in range(3)]
        assert await socket.send(sender.build_envelope(recipient)) == ACCEPTED
