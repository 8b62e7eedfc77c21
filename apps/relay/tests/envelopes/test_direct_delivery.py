import asyncio

import pytest

from mayfly_relay.envelopes import direct
from tests.support.devices import ACCEPTED, build_refusal
from tests.support.waiting import wait_until

DECLINED = {"accepted": False}


def decline_envelope(_envelope):
    return DECLINED


def accept_envelope(_envelope):
    return ACCEPTED


def ignore_envelope(_envelope):
    return None


@pytest.fixture(autouse=True)
def long_answer_timeout(monkeypatch):
    """No answer is late because the machine is busy."""
    monkeypatch.setattr(direct, "ANSWER_TIMEOUT_SECONDS", 60)


@pytest.fixture
def short_answer_timeout(monkeypatch):
    monkeypatch.setattr(direct, "ANSWER_TIMEOUT_SECONDS", 0.05)


async def test_writes_nothing_for_accepted_envelopes(sender, recipient, database):
    await recipient.connect_directly()
    envelopes = sender.build_envelopes(recipient, 50)
    async with database.hold_lock("LOCK TABLE envelopes, pairings IN EXCLUSIVE MODE"):
        assert await (await sender.connect()).send_all(envelopes) == [ACCEPTED] * 50
    assert await recipient.pull() == []


async def test_offers_pipelined_envelopes_unchanged_and_in_order(sender, recipient):
    socket = await recipient.connect_directly()
    envelopes = sender.build_envelopes(recipient, 300)
    await (await sender.connect()).send_all(envelopes)
    assert socket.called_payloads == envelopes


async def test_reads_the_pairing_once(sender, recipient, database):
    await recipient.connect_directly()
    socket = await sender.connect()
    await socket.send(sender.build_envelope(recipient))
    async with database.hold_lock("LOCK TABLE pairings"):
        assert await socket.send(sender.build_envelope(recipient)) == ACCEPTED


async def test_acknowledges_the_sender_only_after_the_answer(sender, recipient):
    recipient_socket = await recipient.connect_directly(ignore_envelope)
    socket = await sender.connect()
    ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
    await wait_until(lambda: recipient_socket.called_payloads)
    await socket.pull()
    assert not ack.done()
    await recipient_socket.websocket.send('431[{"accepted":true}]')
    assert await ack == ACCEPTED


async def test_two_bursts_in_opposite_directions_do_not_block_each_other(pair, database):
    first, second = pair
    sockets = [await first.connect_directly(), await second.connect_directly()]
    await asyncio.gather(
        sockets[0].send_all(first.build_envelopes(second, 200)),
        sockets[1].send_all(second.build_envelopes(first, 200)),
    )
    assert await database.count_rows("envelopes") == 0


@pytest.mark.parametrize("answer", [DECLINED, {"accepted": 1}, {}, True, "yes"], ids=repr)
async def test_stores_and_announces_after_any_other_answer(sender, recipient, answer):
    socket = await recipient.connect_directly(lambda _envelope: answer)
    envelope = await sender.send_to(recipient)
    assert await socket.wait_for_payloads("envelope:new") == await socket.pull() == [envelope]


@pytest.mark.usefixtures("short_answer_timeout")
async def test_stores_after_a_timeout(sender, recipient):
    socket = await recipient.connect_directly(ignore_envelope)
    envelope = await sender.send_to(recipient)
    assert await socket.pull() == [envelope]


async def test_stores_declined_envelopes_in_order(sender, recipient):
    socket = await recipient.connect_directly(decline_envelope)
    envelopes = sender.build_envelopes(recipient, 300)
    await (await sender.connect()).send_all(envelopes)
    assert await socket.pull() == envelopes


class TestAfterADecline:
    @pytest.fixture
    async def socket(self, sender, recipient):
        socket = await recipient.connect_directly(decline_envelope)
        await sender.send_to(recipient)
        socket.get_answer = accept_envelope
        return socket

    async def test_keeps_storing_while_pulls_return_envelopes(self, sender, recipient, socket):
        await socket.delete(*await socket.pull())
        envelope = await sender.send_to(recipient)
        assert await socket.pull() == [envelope]

    async def test_resumes_after_an_empty_pull(self, sender, recipient, socket):
        await socket.delete(*await socket.pull())
        await socket.pull()
        envelope = await sender.send_to(recipient)
        assert (socket.called_payloads[-1], await socket.pull()) == (envelope, [])

    async def test_keeps_storing_if_the_empty_pull_ran_during_a_store(
        self, sender, recipient, socket, database
    ):
        await socket.delete(*await socket.pull())
        first, second = sender.build_envelopes(recipient, 2)
        sender_socket = await sender.connect()
        async with database.hold_lock("LOCK TABLE envelopes IN EXCLUSIVE MODE"):
            ack = await sender_socket.emit("envelope:send", first)
            await database.wait_for_blocked_statements()
            await socket.pull()
        await asyncio.gather(ack, sender_socket.send(second))
        assert await socket.pull() == [first, second]


@pytest.mark.usefixtures("short_answer_timeout")
async def test_stops_calling_a_socket_that_leaves_calls_unanswered(sender, recipient, monkeypatch):
    monkeypatch.setattr(direct, "MAX_UNANSWERED_CALLS", 3)
    socket = await recipient.connect_directly(ignore_envelope)
    for _ in range(5):
        await socket.delete(await sender.send_to(recipient))
        await socket.pull()
    assert len(socket.called_payloads) == 3


@pytest.mark.usefixtures("short_answer_timeout")
async def test_bounds_the_calls_in_flight(sender, recipient, monkeypatch):
    monkeypatch.setattr(direct, "MAX_UNANSWERED_CALLS", 1)
    socket = await recipient.connect_directly(ignore_envelope)
    envelopes = sender.build_envelopes(recipient, 10)
    await (await sender.connect()).send_all(envelopes)
    assert (await socket.pull(), socket.called_payloads) == (envelopes, envelopes[:1])


async def test_calls_only_the_newest_socket(sender, recipient):
    old_socket, new_socket = await recipient.connect_directly(), await recipient.connect_directly()
    envelope = await sender.send_to(recipient)
    assert (old_socket.called_payloads, new_socket.called_payloads) == ([], [envelope])


async def test_offers_nothing_from_an_unpaired_sender(third_device, recipient):
    socket = await recipient.connect_directly()
    ack = await (await third_device.connect()).send(third_device.build_envelope(recipient))
    assert (ack, socket.called_payloads) == (build_refusal("not_paired"), [])


async def test_does_not_cache_that_a_sender_was_unpaired(third_device, recipient):
    socket = await third_device.connect()
    await socket.send(third_device.build_envelope(recipient))
    await recipient.pair_with(third_device)
    assert await socket.send(third_device.build_envelope(recipient)) == ACCEPTED


async def test_refuses_the_sender_after_an_unpairing(sender, recipient):
    await recipient.connect_directly()
    socket = await sender.connect()
    await socket.send(sender.build_envelope(recipient))
    await recipient.unpair(sender)
    assert await socket.send(sender.build_envelope(recipient)) == build_refusal("not_paired")


async def test_bypasses_the_cache_while_notifications_are_lost(relay, sender, recipient, database):
    await recipient.connect_directly()
    socket = await sender.connect()
    await socket.send(sender.build_envelope(recipient))
    async with database.refuse_connections():
        await wait_until(lambda: not relay.services.listener.listening.is_set())
        assert await socket.send(sender.build_envelope(recipient)) == build_refusal("unavailable")
