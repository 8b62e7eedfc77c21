import logging
import os

import pytest
from websockets.frames import Frame, Opcode

from mayfly_relay.sockets import transport
from mayfly_relay.sockets.protocol import MAX_OVERHEAD_FRAMES, MAX_QUEUED_MESSAGES
from tests.support.devices import ACCEPTED, build_refusal
from tests.support.socket_client import SocketClient, open_websocket
from tests.support.waiting import wait_until

with_each_malformed_message = pytest.mark.parametrize(
    "message",
    [
        "",
        "x",
        "9",
        "4",
        "4{}",
        "40{",
        "42not json",
        "42",
        "42{}",
        "42[]",
        "421[[]]",
        '42["connect",{},{}]',
        '42["disconnect"]',
        "431{}",
        "430[]",
        "44",
        '451-["event"]',
        "49",
        "b====",
        b"\x00",
        pytest.param("42" + "[" * 100_000, id="deep nesting"),
        pytest.param("40" + " " * 200_000, id="oversized handshake"),
    ],
    ids=repr,
)


def get_logged_errors(caplog):
    return [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR]


def write_frames(socket, frames):
    """Write in one call, bypassing the client library's validation."""
    socket.websocket.transport.write(b"".join(frame.serialize(mask=True) for frame in frames))


@with_each_malformed_message
async def test_closes_at_the_first_malformed_message_before_authentication(
    relay, message, caplog, monkeypatch
):
    monkeypatch.setattr(transport, "AUTHENTICATION_TIMEOUT_SECONDS", 600)
    socket = SocketClient(await open_websocket(relay.url))
    await socket.websocket.send(message)
    await wait_until(lambda: socket.is_closed)
    assert get_logged_errors(caplog) == []


@with_each_malformed_message
async def test_skips_a_malformed_message_after_authentication(initiator, message, caplog):
    socket = await initiator.connect()
    await socket.websocket.send(message)
    assert (await socket.pull(), get_logged_errors(caplog)) == ([], [])


async def test_refuses_an_event_that_is_larger_than_any_valid_one(sender, recipient):
    envelope = sender.build_envelope(recipient, size=500_000)
    assert await (await sender.connect()).send(envelope) == build_refusal("invalid_envelope")


async def test_ignores_an_unknown_field(initiator):
    ack = await (await initiator.connect()).call("envelope:pull", {"limit": 1, "x": "x" * 100_000})
    assert ack["accepted"]


@pytest.mark.parametrize(
    "frames",
    [
        [Frame(Opcode.TEXT, b"", fin=False)] + [Frame(Opcode.CONT, b"", fin=False)] * 1000,
        [Frame(Opcode.TEXT, b"", fin=False)] + [Frame(Opcode.CONT, b"x", fin=False)] * 1000,
        [Frame(Opcode.PING, bytes(125))] * 1000,
        [Frame(Opcode.PONG, b"")] * 1000,
        [Frame(Opcode.TEXT, b"3")] * 4 * MAX_QUEUED_MESSAGES,
    ],
    ids=["empty continuations", "short continuations", "pings", "pongs", "short messages"],
)
async def test_closes_a_socket_that_floods_frames(relay, initiator, frames):
    socket = await initiator.connect()
    socket.websocket.transport.pause_reading()
    write_frames(socket, frames)
    assert await wait_until(lambda: not relay.services.sockets.has_device(initiator.id))
    socket.websocket.transport.abort()


async def test_answers_pings_below_the_frame_limit(initiator):
    socket = await initiator.connect()
    for _ in range(MAX_OVERHEAD_FRAMES // 2):
        await (await socket.websocket.ping(os.urandom(4)))
    assert await socket.pull() == []


async def test_accepts_messages_in_fragments(sender, recipient):
    socket = await sender.connect()
    send_message = socket.websocket.send
    socket.websocket.send = lambda text: send_message(
        text[start : start + 1024] for start in range(0, len(text), 1024)
    )
    envelopes = sender.build_envelopes(recipient, 5, size=60_000)
    assert await socket.send_all(envelopes) == [ACCEPTED] * 5
