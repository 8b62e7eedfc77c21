"""Receiving and storing fragments."""

import asyncio
import errno
from collections.abc import AsyncIterator
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from mayfly_relay.clock import HOUR_MS, Clock
from mayfly_relay.database import Database, lock_devices
from mayfly_relay.errors import ErrorCode, RelayError
from mayfly_relay.media import repository
from mayfly_relay.media.models import FragmentRow, MediaRow
from mayfly_relay.media.schemas import MAX_FRAGMENT_BYTES
from mayfly_relay.media.service import MediaNotFoundError
from mayfly_relay.media.storage import FragmentStorage
from mayfly_relay.pairing import repository as pairing_repository
from mayfly_relay.rate_limits import ConcurrencyLimiter, RateLimiter
from mayfly_relay.retention import compute_expiry
from mayfly_relay.settings import Settings

UPLOAD_TIMEOUT_SECONDS = 120
# A small fragment still costs an inode and a row, so the address rate charges at least this much.
MIN_CHARGED_BYTES = 64 * 1024


@dataclass(frozen=True)
class FragmentUpload:
    media_id: str
    fragment_index: int
    owner_id: str
    recipient_id: str


class UploadService:
    def __init__(
        self, settings: Settings, clock: Clock, database: Database, storage: FragmentStorage
    ) -> None:
        self._clock = clock
        self._database = database
        self._storage = storage
        self._max_media_bytes = settings.max_media_bytes
        self._address_byte_rate = RateLimiter(
            "MEDIA_BYTES_PER_ADDRESS_PER_HOUR",
            settings.media_bytes_per_address_per_hour,
            HOUR_MS,
            clock,
        )
        self._device_concurrency = ConcurrencyLimiter(
            "MAX_CONCURRENT_UPLOADS_PER_DEVICE", settings.max_concurrent_uploads_per_device
        )
        self._address_concurrency = ConcurrencyLimiter(
            "MAX_CONCURRENT_UPLOADS_PER_ADDRESS", settings.max_concurrent_uploads_per_address
        )
        self._total_concurrency = ConcurrencyLimiter(
            "MAX_CONCURRENT_UPLOADS", settings.max_concurrent_uploads
        )

    async def store_fragment(
        self, upload: FragmentUpload, address: str, body: AsyncIterator[bytes]
    ) -> None:
        with (
            self._device_concurrency.hold_slot(upload.owner_id),
            self._address_concurrency.hold_slot(address),
            self._total_concurrency.hold_slot(),
        ):
            # Refuse early what the commit would refuse, and hold no lock while the body arrives.
            async with self._database.begin() as session:
                media = await repository.get_media(session, upload.media_id)
                used_bytes = await self._authorize_upload(session, upload, media)
            content = await self._read_body(body, used_bytes)
            self._address_byte_rate.consume(address, max(len(content), MIN_CHARGED_BYTES))
            file_name = await self._write_file(content)
            try:
                replaced_names = await self._commit_fragment(upload, file_name, len(content))
            except RelayError:
                # Any other error may have followed a commit, so it leaves the file to the purge.
                await self._storage.remove_files([file_name])
                raise
            await self._storage.remove_files(replaced_names)

    async def _authorize_upload(
        self, session: AsyncSession, upload: FragmentUpload, media: MediaRow | None
    ) -> int:
        """Check the pairing and the media's parties, and return the quota already in use."""
        if not await pairing_repository.is_paired(session, upload.owner_id, upload.recipient_id):
            raise RelayError(ErrorCode.NOT_PAIRED, "the caller is not paired with `to`")
        if media is not None and (
            media.owner_id != upload.owner_id
            or media.recipient_id != upload.recipient_id
            or media.expires_at <= self._clock.get_time_ms()
        ):
            raise MediaNotFoundError
        return await repository.sum_other_fragment_bytes(
            session, upload.owner_id, upload.media_id, upload.fragment_index
        )

    def _check_quota(self, total_bytes: int) -> None:
        if total_bytes > self._max_media_bytes:
            raise RelayError(
                ErrorCode.MEDIA_QUOTA_EXCEEDED,
                f"stored media would exceed MAX_MEDIA_BYTES={self._max_media_bytes}",
            )

    async def _read_body(self, body: AsyncIterator[bytes], used_bytes: int) -> bytes:
        chunks: list[bytes] = []
        size_bytes = 0
        try:
            async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
                async for chunk in body:
                    size_bytes += len(chunk)
                    if size_bytes > MAX_FRAGMENT_BYTES:
                        raise RelayError(
                            ErrorCode.PAYLOAD_TOO_LARGE,
                            f"the body exceeds MAX_FRAGMENT_BYTES={MAX_FRAGMENT_BYTES}",
                        )
                    self._check_quota(used_bytes + size_bytes)
                    chunks.append(chunk)
        except TimeoutError:
            raise RelayError(
                ErrorCode.REQUEST_TIMEOUT,
                f"the upload exceeded UPLOAD_TIMEOUT_SECONDS={UPLOAD_TIMEOUT_SECONDS}",
            ) from None
        if size_bytes == 0:
            raise RelayError(ErrorCode.INVALID_REQUEST, "the body is empty")
        return b"".join(chunks)

    async def _write_file(self, content: bytes) -> str:
        try:
            return await self._storage.write_file(content)
        except OSError as error:
            if error.errno in (errno.ENOSPC, errno.EDQUOT):
                raise RelayError(ErrorCode.STORAGE_FULL, "the fragment storage is full") from None
            raise

    async def _commit_fragment(
        self, upload: FragmentUpload, file_name: str, size_bytes: int
    ) -> list[str]:
        async with self._database.begin() as session:
            # Excludes the owner's other uploads, and an unpairing or wipe by either device.
            await lock_devices(session, upload.owner_id, upload.recipient_id)
            media = await repository.lock_or_create_media(
                session,
                media_id=upload.media_id,
                owner_id=upload.owner_id,
                recipient_id=upload.recipient_id,
                expires_at=compute_expiry(self._clock.get_time_ms()),
            )
            self._check_quota(await self._authorize_upload(session, upload, media) + size_bytes)
            fragment = FragmentRow(
                media_id=upload.media_id,
                fragment_index=upload.fragment_index,
                file_name=file_name,
                size_bytes=size_bytes,
            )
            return await repository.replace_fragment(session, fragment)
