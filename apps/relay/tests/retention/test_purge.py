import pytest

from mayfly_relay.clock import DAY_MS, MINUTE_MS
from mayfly_relay.database import LockSpace
from mayfly_relay.retention import deletion, service
from tests.support.devices import ACCEPTED


async def test_only_the_pairing_remains_after_seven_days(
    sender, recipient, purge_after, database, list_files, monkeypatch
):
    monkeypatch.setattr(service, "CHUNK_SIZE", 2)
    monkeypatch.setattr(deletion, "ENVELOPE_CHUNK_SIZE", 2)
    monkeypatch.setattr(deletion, "MEDIA_CHUNK_SIZE", 2)
    for _ in range(3):
        await sender.create_code()
        await sender.send_to(recipient)
        await sender.create_media(recipient)
    await purge_after(7 * DAY_MS)
    assert len(await database.dump_rows()) == await database.count_rows("pairings") == 2
    assert list_files() == []


async def test_keeps_an_envelope_until_seven_days_have_passed(sender, recipient, purge_after):
    envelope = await sender.send_to(recipient)
    await purge_after(7 * DAY_MS - 1)
    assert await recipient.pull() == [envelope]


async def test_keeps_a_fragment_until_seven_days_have_passed(sender, recipient, purge_after):
    media_id = await sender.create_media(recipient, b"content")
    await purge_after(7 * DAY_MS - 1)
    assert (await recipient.download(media_id)).content == b"content"


@pytest.mark.usefixtures("pair")
async def test_deletes_a_collected_code_when_it_expires(purge_after, database):
    await purge_after(10 * MINUTE_MS)
    assert await database.count_rows("codes") == 0


async def test_keeps_an_uncollected_claim_for_seven_days(initiator, joiner, purge_after):
    code = await initiator.create_code()
    await joiner.claim(code)
    await purge_after(7 * DAY_MS - 1)
    assert (await initiator.request("GET", f"/codes/{code}")).json()["state"] == "claimed"


async def test_deletes_an_uncollected_claim_with_its_pairing(
    initiator, joiner, purge_after, database, clock
):
    await joiner.claim(await initiator.create_code())
    clock.advance(DAY_MS)
    await joiner.send_to(initiator)
    await purge_after(6 * DAY_MS)
    assert await database.dump_rows() == []


async def test_an_earlier_uncollected_claim_does_not_end_a_later_pairing(
    initiator, joiner, purge_after
):
    await joiner.claim(await initiator.create_code())
    await joiner.unpair(initiator)
    await initiator.pair_with(joiner)
    await purge_after(7 * DAY_MS)
    assert await (await joiner.connect()).send(joiner.build_envelope(initiator)) == ACCEPTED


@pytest.mark.parametrize(("age_ms", "expected_count"), [(MINUTE_MS, 1), (DAY_MS, 0)])
async def test_removes_a_file_without_a_row_once_no_upload_can_own_it(
    relay, purge_after, list_files, age_ms, expected_count
):
    await relay.services.storage.write_file(b"orphan")
    await purge_after(age_ms)
    assert len(list_files()) == expected_count


async def test_leaves_files_that_the_relay_did_not_write(purge_after, fragment_directory):
    foreign_file = fragment_directory / "notes.txt"
    foreign_file.touch()
    await purge_after(30 * DAY_MS)
    assert foreign_file.exists()


async def test_skips_the_purge_while_another_process_runs_it(initiator, purge_after, database):
    await initiator.create_code()
    async with database.hold_lock(f"SELECT pg_advisory_xact_lock({LockSpace.PURGE}, 0)"):
        await purge_after(DAY_MS)
    assert await database.count_rows("codes") == 1
