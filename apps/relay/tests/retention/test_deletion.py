"""Wipes and unpairings of large queues, and fragment files that cannot be removed."""

import asyncio
import errno
from contextlib import contextmanager
from pathlib import Path

import pytest

from mayfly_relay.retention import RETENTION_MS, deletion
from tests.support.devices import build_refusal, get_error

DELETIONS = {
    "wipe": lambda sender, recipient: recipient.wipe(),
    "unpair": lambda sender, recipient: recipient.unpair(sender),
}


@pytest.fixture(params=DELETIONS)
def delete_conversation(request, sender, recipient):
    return lambda: DELETIONS[request.param](sender, recipient)


@pytest.fixture(autouse=True)
def _use_small_chunks(monkeypatch):
    monkeypatch.setattr(deletion, "ENVELOPE_CHUNK_SIZE", 2)
    monkeypatch.setattr(deletion, "MEDIA_CHUNK_SIZE", 2)


@contextmanager
def refuse_file_removal():
    """Permissions would not stop a test that runs as root."""

    def refuse_unlink(_path, missing_ok):
        raise OSError(errno.EROFS, "Read-only file system")

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(Path, "unlink", refuse_unlink)
        yield


def lock_envelope(database, envelope):
    return database.hold_lock(f"SELECT FROM envelopes WHERE id = '{envelope['id']}' FOR UPDATE")


async def test_deletes_every_chunk(sender, recipient, delete_conversation, database, list_files):
    for _ in range(5):
        await sender.send_to(recipient)
        await sender.create_media(recipient)
    await delete_conversation()
    assert (await database.dump_rows(), list_files()) == ([], [])


async def test_answers_the_contact_while_the_deletion_is_running(
    sender, recipient, delete_conversation, database
):
    socket = await sender.connect()
    async with lock_envelope(database, await sender.send_to(recipient)):
        request = asyncio.create_task(delete_conversation())
        await database.wait_for_blocked_statements()
        assert await socket.send(sender.build_envelope(recipient)) == build_refusal("not_paired")
    await request


async def test_an_unfinished_unpairing_keeps_the_data_of_a_new_pairing(sender, recipient, database):
    async with lock_envelope(database, await sender.send_to(recipient)):
        request = asyncio.create_task(recipient.unpair(sender))
        await database.wait_for_blocked_statements()
        await sender.pair_with(recipient)
        envelope = await sender.send_to(recipient)
        media_id = await sender.create_media(recipient)
    await request
    assert (await recipient.pull(), await recipient.count_fragments(media_id)) == ([envelope], 1)


class TestReadOnlyDirectory:
    @pytest.fixture(autouse=True)
    async def media_id(self, sender, recipient):
        return await sender.create_media(recipient)

    async def test_no_attempt_reports_success(self, delete_conversation):
        with refuse_file_removal():
            errors = [get_error(await delete_conversation()) for _ in range(2)]
        assert errors == [(503, "unavailable")] * 2

    async def test_no_media_deletion_reports_success(self, recipient, media_id):
        with refuse_file_removal():
            responses = [await recipient.request("DELETE", f"/media/{media_id}") for _ in range(2)]
        assert [response.status_code for response in responses] == [503, 503]

    async def test_a_later_attempt_removes_the_file(self, delete_conversation, list_files):
        with refuse_file_removal():
            await delete_conversation()
        assert ((await delete_conversation()).status_code, list_files()) == (204, [])

    async def test_a_wipe_deletes_everything_else(self, sender, recipient):
        await sender.send_to(recipient)
        await sender.register_push_token("token")
        with refuse_file_removal():
            await sender.wipe()
        report = await sender.get_report()
        assert [name for name, items in report.items() if items["count"]] == ["outgoingMedia"]

    async def test_the_purge_still_deletes_envelopes(
        self, sender, recipient, purge_after, database
    ):
        await sender.send_to(recipient)
        with refuse_file_removal(), pytest.raises(OSError, match="Read-only"):
            await purge_after(RETENTION_MS)
        assert await database.count_rows("envelopes") == 0
