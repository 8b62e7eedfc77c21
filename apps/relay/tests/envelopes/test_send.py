import asyncio

import pytest

from dev.identity import encode_base64
from mayfly_relay import database as database_module
from mayfly_relay.envelopes.schemas import MAX_CIPHERTEXT_BYTES
from tests.support.devices import ACCEPTED, build_refusal


async def test_pushes_an_envelope_unchanged_to_a_connected_recipient(sender, recipient):
    socket = await recipient.connect()
    envelope = await sender.send_to(recipient)
    assert await socket.wait_for_payloads("envelope:new") == [envelope]


async def test_pushes_to_every_socket_of_the_recipient(sender, recipient):
    sockets = [await recipient.connect(), await recipient.connect()]
    envelope = await sender.send_to(recipient)
    for socket in sockets:
        assert await socket.wait_for_payloads("envelope:new") == [envelope]


async def test_keeps_an_envelope_for_an_offline_recipient(sender, recipient):
    envelope = await sender.send_to(recipient)
    assert await recipient.pull() == [envelope]


async def test_acknowledges_only_after_the_commit(sender, recipient, database):
    socket = await sender.connect()
    async with database.hold_lock("LOCK TABLE envelopes IN EXCLUSIVE MODE"):
        ack = await socket.emit("envelope:send", sender.build_envelope(recipient))
        await database.wait_for_blocked_statements()
        assert not ack.done()
    assert await ack == ACCEPTED


async def test_stores_a_repeated_envelope_once(sender, recipient):
    socket = await sender.connect()
    envelope = sender.build_envelope(recipient)
    assert await socket.send_all([envelope] * 10) == [ACCEPTED] * 10
    assert await recipient.pull() == [envelope]


async def test_does_not_push_a_retried_envelope_again(sender, recipient):
    recipient_socket = await recipient.connect()
    first = await sender.send_to(recipient)
    await (await sender.connect()).send(first)
    second = await sender.send_to(recipient)
    assert await recipient_socket.wait_for_payloads("envelope:new", 2) == [first, second]


async def test_stores_pipelined_envelopes_in_order(sender, recipient):
    envelopes = sender.build_envelopes(recipient, 300)
    await (await sender.connect()).send_all(envelopes)
    assert await recipient.pull() == envelopes


async def test_pushes_pipelined_envelopes_in_order(sender, recipient):
    socket = await recipient.connect()
    envelopes = sender.build_envelopes(recipient, 300)
    await (await sender.connect()).send_all(envelopes)
    assert await socket.wait_for_payloads("envelope:new", 300) == envelopes


async def test_commits_concurrent_envelopes_together(sender, recipient, database):
    await (await sender.connect()).send_all(sender.build_envelopes(recipient, 200))
    query = "SELECT count(DISTINCT xmin::text) FROM envelopes"
    assert await database.connection.fetchval(query) < 200


async def test_delivers_an_envelope_whose_commit_succeeded_but_whose_reply_was_lost(
    sender, recipient, database, monkeypatch
):
    run_operation = database_module.run_operation
    faults = [ConnectionResetError()]

    async def commit_and_lose_first_reply(engine, operation):
        result = await run_operation(engine, operation)
        if faults and await database.count_rows("envelopes"):
            raise faults.pop()
        return result

    monkeypatch.setattr(database_module, "run_operation", commit_and_lose_first_reply)
    socket = await recipient.connect()
    envelope = await sender.send_to(recipient)
    assert await socket.wait_for_payloads("envelope:new") == [envelope]


async def test_refuses_as_unavailable_while_the_database_is_down(sender, recipient, database):
    socket = await sender.connect()
    async with database.refuse_connections():
        assert await socket.send(sender.build_envelope(recipient)) == build_refusal("unavailable")


async def test_refuses_an_unpaired_sender(third_device, recipient):
    socket = await third_device.connect()
    assert await socket.send(third_device.build_envelope(recipient)) == build_refusal("not_paired")
    assert await recipient.pull() == []


async def test_refuses_a_forged_sender(third_device, sender, recipient):
    socket = await third_device.connect()
    assert await socket.send(sender.build_envelope(recipient)) == build_refusal("invalid_envelope")


async def test_accepts_the_largest_ciphertext(sender, recipient):
    envelope = await sender.send_to(recipient, size=MAX_CIPHERTEXT_BYTES)
    assert await recipient.pull() == [envelope]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"id": "not a uuid"}, id="malformed id"),
        pytest.param({"id": "09BFE305-72CC-4AED-BE85-98D3F95DB98A"}, id="uppercase id"),
        pytest.param({"to": "\0" * 64}, id="NUL"),
        pytest.param({"to": "\ud800"}, id="lone surrogate"),
        pytest.param({"nonce": encode_base64(bytes(23))}, id="short nonce"),
        pytest.param({"ciphertext": ""}, id="empty ciphertext"),
        pytest.param({"ciphertext": "AAAA\n"}, id="trailing newline"),
        pytest.param({"ciphertext": "@@@@"}, id="not base64"),
        pytest.param({"ciphertext": encode_base64(bytes(MAX_CIPHERTEXT_BYTES + 1))}, id="too long"),
        pytest.param({"sentAt": 2**63}, id="sentAt overflow"),
        pytest.param({"sentAt": -1}, id="negative sentAt"),
        pytest.param({"sentAt": "1"}, id="sentAt as text"),
    ],
)
async def test_refuses_a_malformed_envelope_without_failing_its_batch(sender, recipient, fields):
    before, malformed, after = sender.build_envelopes(recipient, 3)
    acks = await (await sender.connect()).send_all([before, malformed | fields, after])
    assert acks == [ACCEPTED, build_refusal("invalid_envelope"), ACCEPTED]


async def test_gives_each_sender_in_a_batch_its_own_result(sender, recipient, third_device):
    paired_socket, unpaired_socket = await sender.connect(), await third_device.connect()
    paired_acks, unpaired_acks = await asyncio.gather(
        paired_socket.send_all(sender.build_envelopes(recipient, 50)),
        unpaired_socket.send_all(third_device.build_envelopes(recipient, 50)),
    )
    assert paired_acks == [ACCEPTED] * 50
    assert unpaired_acks == [build_refusal("not_paired")] * 50
