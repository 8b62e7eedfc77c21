import asyncio
from contextlib import AsyncExitStack

import pytest

from mayfly_relay import middleware
from mayfly_relay.media.schemas import MAX_FRAGMENT_BYTES
from tests.support.devices import create_uuid, get_error
from tests.support.partial_upload import start_upload


@pytest.mark.relay_settings(max_media_bytes=100)
class TestQuota:
    async def test_refuses_the_byte_beyond_the_quota(self, sender, recipient):
        await sender.create_media(recipient, bytes(100))
        response = await sender.upload(recipient, create_uuid(), content=b"x")
        assert get_error(response) == (413, "media_quota_exceeded")

    async def test_refuses_before_the_body_ends(self, sender, recipient):
        async with start_upload(sender, recipient, bytes(101)) as upload:
            assert await upload.read_status() == 413

    async def test_a_repeated_upload_counts_once(self, sender, recipient):
        media_id = await sender.create_media(recipient, bytes(100))
        assert (await sender.upload(recipient, media_id, content=bytes(100))).status_code == 204

    async def test_a_delete_releases_the_quota(self, sender, recipient):
        media_id = await sender.create_media(recipient, bytes(100))
        await recipient.request("DELETE", f"/media/{media_id}")
        assert (await sender.upload(recipient, create_uuid())).status_code == 204

    async def test_concurrent_uploads_cannot_exceed_it(self, sender, recipient, list_files):
        await asyncio.gather(
            *(sender.upload(recipient, create_uuid(), content=bytes(40)) for _ in range(8))
        )
        assert len(list_files()) == 2


@pytest.mark.relay_settings(media_bytes_per_address_per_hour=MAX_FRAGMENT_BYTES)
async def test_limits_bytes_per_address_across_devices(sender, recipient):
    await sender.create_media(recipient, bytes(MAX_FRAGMENT_BYTES))
    assert get_error(await recipient.upload(sender, create_uuid())) == (429, "rate_limited")


@pytest.mark.parametrize(
    "name",
    [
        "max_concurrent_uploads",
        "max_concurrent_uploads_per_address",
        "max_concurrent_uploads_per_device",
    ],
)
async def test_limits_concurrent_uploads(start_relay, name):
    sender, recipient = await (await start_relay(**{name: 1})).create_pair()
    async with start_upload(sender, recipient):
        response = await sender.upload(recipient, create_uuid())
    assert response.json() == {
        "code": "rate_limited",
        "message": f"concurrency exceeds {name.upper()}=1",
    }


@pytest.mark.relay_settings(max_concurrent_uploads=9)
async def test_one_device_cannot_take_every_upload_slot(sender, recipient):
    async with AsyncExitStack() as stack:
        for _ in range(8):
            await stack.enter_async_context(start_upload(sender, recipient, content=b""))
        assert get_error(await sender.upload(recipient, create_uuid())) == (429, "rate_limited")
        assert (await recipient.upload(sender, create_uuid())).status_code == 204


@pytest.mark.relay_settings(max_concurrent_uploads=1)
async def test_a_stalled_upload_releases_its_slot(sender, recipient, monkeypatch):
    monkeypatch.setattr(middleware, "BODY_IDLE_TIMEOUT_SECONDS", 1)
    async with start_upload(sender, recipient, content=b"") as upload:
        assert await upload.read_status() == 408
        monkeypatch.undo()
        assert (await recipient.upload(sender, create_uuid())).status_code == 204
