import asyncio
import errno
import os

import pytest

from mayfly_relay.media import uploads
from mayfly_relay.media.schemas import MAX_FRAGMENT_BYTES
from mayfly_relay.retention import RETENTION_MS
from tests.support.devices import create_uuid, get_error
from tests.support.partial_upload import start_upload


@pytest.mark.parametrize("size", [1, MAX_FRAGMENT_BYTES])
async def test_returns_a_fragment_unchanged(sender, recipient, size):
    content = os.urandom(size)
    media_id = await sender.create_media(recipient, content)
    assert (await recipient.download(media_id)).content == content


async def test_counts_fragments_for_both_parties(sender, recipient):
    media_id = create_uuid()
    await asyncio.gather(*(sender.upload(recipient, media_id, index) for index in (0, 1, 99)))
    assert await sender.count_fragments(media_id) == await recipient.count_fragments(media_id) == 3


async def test_a_repeated_upload_leaves_one_file(sender, recipient, list_files):
    media_id = create_uuid()
    responses = await asyncio.gather(*(sender.upload(recipient, media_id) for _ in range(4)))
    assert [response.status_code for response in responses] == [204] * 4
    assert len(list_files()) == 1


async def test_the_owner_cannot_download(sender, recipient):
    media_id = await sender.create_media(recipient)
    assert get_error(await sender.download(media_id)) == (404, "media_not_found")


async def test_the_recipient_cannot_overwrite(sender, recipient):
    media_id = await sender.create_media(recipient)
    assert get_error(await recipient.upload(sender, media_id)) == (404, "media_not_found")


async def test_the_first_upload_fixes_the_recipient(sender, recipient, third_device):
    await sender.pair_with(third_device)
    media_id = await sender.create_media(recipient)
    assert get_error(await sender.upload(third_device, media_id, 1)) == (404, "media_not_found")


async def test_a_missing_fragment_is_not_found(sender, recipient):
    media_id = await sender.create_media(recipient)
    assert get_error(await recipient.download(media_id, 1)) == (404, "media_not_found")


async def test_expired_media_is_not_found_before_the_purge(sender, recipient, clock):
    media_id = await sender.create_media(recipient)
    clock.advance(RETENTION_MS)
    assert get_error(await recipient.download(media_id)) == (404, "media_not_found")


@pytest.mark.parametrize("party_index", [0, 1], ids=["owner", "recipient"])
async def test_either_party_deletes_the_rows_and_files(pair, party_index, list_files):
    media_id = await pair[0].create_media(pair[1])
    await pair[party_index].request("DELETE", f"/media/{media_id}")
    assert (await pair[0].count_fragments(media_id), list_files()) == (0, [])


async def test_deleting_missing_media_succeeds(sender):
    assert (await sender.request("DELETE", f"/media/{create_uuid()}")).status_code == 204


@pytest.mark.parametrize(
    ("media_id", "index", "content"),
    [
        pytest.param(create_uuid(), 100, b"x", id="index above 99"),
        pytest.param(create_uuid(), -1, b"x", id="negative index"),
        pytest.param("%2e%2e", 0, b"x", id="path as ID"),
        pytest.param(create_uuid(), 0, b"", id="empty body"),
    ],
)
async def test_refuses_a_malformed_upload(sender, recipient, media_id, index, content):
    response = await sender.upload(recipient, media_id, index, content)
    assert get_error(response) == (422, "invalid_request")


async def test_refuses_an_oversized_fragment(sender, recipient, list_files):
    response = await sender.upload(recipient, create_uuid(), content=bytes(MAX_FRAGMENT_BYTES + 1))
    assert (get_error(response), list_files()) == ((413, "payload_too_large"), [])


async def test_refuses_an_oversized_fragment_before_its_body_ends(sender, recipient):
    async with start_upload(sender, recipient, bytes(MAX_FRAGMENT_BYTES + 1)) as upload:
        assert await upload.read_status() == 413


async def test_times_out_a_stalled_upload(sender, recipient, monkeypatch):
    monkeypatch.setattr(uploads, "UPLOAD_TIMEOUT_SECONDS", 0.05)
    async with start_upload(sender, recipient) as upload:
        assert await upload.read_status() == 408


async def test_reports_a_full_disk_and_leaves_no_file(sender, recipient, monkeypatch, list_files):
    def raise_no_space(_file_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_no_space)
    response = await sender.upload(recipient, create_uuid())
    assert (get_error(response), list_files()) == ((507, "storage_full"), [])
