import asyncio

import pytest
from fastapi import FastAPI, Request, Response

from mayfly_relay.envelopes import announcer
from mayfly_relay.notifications import notify
from tests.support.devices import ACCEPTED
from tests.support.servers import serve_app
from tests.support.waiting import wait_until

# For tests in which something must happen within the delay, on a slow machine too.
with_long_delay = pytest.mark.relay_settings(push_wake_delay_ms=4000)


class FakeGateway:
    def __init__(self):
        self.bodies = []
        self.status_code = 204
        self.can_respond = asyncio.Event()
        self.can_respond.set()
        self.app = FastAPI()
        self.app.post("/")(self.receive_wake)

    async def receive_wake(self, request: Request):
        self.bodies.append(await request.json())
        await self.can_respond.wait()
        return Response(status_code=self.status_code)

    async def wait_for_token(self, token):
        await wait_until(lambda: {"token": token} in self.bodies)


@pytest.fixture
async def gateway():
    gateway = FakeGateway()
    async with serve_app(gateway.app) as gateway.url:
        yield gateway
        gateway.can_respond.set()


@pytest.fixture
def relay_settings(relay_settings, gateway):
    return {"push_gateway_url": gateway.url, "push_wake_delay_ms": 50} | relay_settings


@pytest.fixture(autouse=True)
async def _register_token(recipient):
    await recipient.register_push_token("recipient")


@pytest.fixture
def get_earlier_wakes(relay, gateway):
    """Wakes are posted in order, so once a new one arrives, no earlier one is still pending."""

    async def get_wakes():
        sender, recipient = await relay.create_pair()
        await recipient.register_push_token("sentinel")
        await sender.send_to(recipient)
        await gateway.wait_for_token("sentinel")
        return [body for body in gateway.bodies if body != {"token": "sentinel"}]

    return get_wakes


async def test_a_wake_holds_only_the_token(sender, recipient, gateway):
    await sender.send_to(recipient)
    assert await wait_until(lambda: gateway.bodies) == [{"token": "recipient"}]


async def test_uses_the_latest_token(sender, recipient, gateway):
    await recipient.register_push_token("replacement")
    await sender.send_to(recipient)
    assert await wait_until(lambda: gateway.bodies) == [{"token": "replacement"}]


@with_long_delay
async def test_coalesces_a_burst(sender, recipient, get_earlier_wakes):
    await (await sender.connect()).send_all(sender.build_envelopes(recipient, 20))
    assert await get_earlier_wakes() == [{"token": "recipient"}]


async def test_does_not_wake_a_connected_recipient(sender, recipient, get_earlier_wakes):
    await recipient.connect()
    await sender.send_to(recipient)
    assert await get_earlier_wakes() == []


@with_long_delay
async def test_does_not_wake_a_recipient_on_another_process(
    sender, recipient, start_relay, gateway, get_earlier_wakes
):
    other_relay = await start_relay(push_gateway_url=gateway.url)
    await recipient.route_to(other_relay).connect()
    await sender.send_to(recipient)
    assert await get_earlier_wakes() == []


async def test_wakes_a_recipient_whose_socket_was_aborted_with_envelopes_waiting(
    sender, recipient, gateway
):
    socket = await recipient.connect()
    await sender.send_to(recipient)
    socket.websocket.transport.abort()
    assert await wait_until(lambda: gateway.bodies) == [{"token": "recipient"}]


async def test_wakes_for_an_envelope_between_the_last_pull_and_a_clean_disconnect(
    sender, recipient, gateway
):
    socket = await recipient.connect()
    await socket.pull()
    await sender.send_to(recipient)
    await socket.websocket.send("41")
    assert await wait_until(lambda: gateway.bodies) == [{"token": "recipient"}]


@with_long_delay
async def test_wakes_a_recipient_that_disconnects_while_its_process_reports_the_forwarding(
    sender, recipient, start_relay, relay_settings, gateway, monkeypatch
):
    other_relay = await start_relay(**relay_settings)
    socket = await recipient.route_to(other_relay).connect()

    async def disconnect_and_notify(*arguments):
        await socket.websocket.send("41")
        await wait_until(lambda: not other_relay.services.sockets.has_device(recipient.id))
        await notify(*arguments)

    monkeypatch.setattr(announcer, "notify", disconnect_and_notify)
    await sender.send_to(recipient)
    assert await wait_until(lambda: gateway.bodies) == [{"token": "recipient"}]


async def test_does_not_wake_again_for_a_backlog_that_the_recipient_left(
    sender, recipient, gateway, get_earlier_wakes
):
    await sender.send_to(recipient)
    await gateway.wait_for_token("recipient")
    socket = await recipient.connect()
    await socket.websocket.send("41")
    await wait_until(lambda: socket.is_closed)
    assert await get_earlier_wakes() == [{"token": "recipient"}]


async def test_does_not_wake_a_recipient_whose_socket_was_aborted_with_nothing_waiting(
    recipient, get_earlier_wakes
):
    (await recipient.connect()).websocket.transport.abort()
    assert await get_earlier_wakes() == []


async def test_a_slow_gateway_does_not_delay_envelopes(sender, recipient, gateway):
    gateway.can_respond.clear()
    await sender.send_to(recipient)
    await gateway.wait_for_token("recipient")
    assert await (await sender.connect()).send(sender.build_envelope(recipient)) == ACCEPTED


async def test_keeps_waking_after_a_gateway_error(sender, recipient, gateway):
    gateway.status_code = 500
    await sender.send_to(recipient)
    await gateway.wait_for_token("recipient")
    await sender.send_to(recipient)
    assert await wait_until(lambda: gateway.bodies[1:]) == [{"token": "recipient"}]
