"""The fragment directory, which all relay processes share."""

import asyncio
import errno
import os
import re
import secrets
import shutil
import tempfile
from collections.abc import Sequence
from pathlib import Path

import aiofiles
import aiofiles.os

from mayfly_relay.clock import Clock
from mayfly_relay.media.schemas import MAX_FRAGMENT_BYTES

FILE_NAME_PATTERN = re.compile(r"(?P<created_at>\d+)-[0-9a-f]{32}")


class FragmentStorage:
    """Files are named by creation time and a random suffix, and are never overwritten.

    A file is durable before a row refers to it, and is removed before the deletion of its media
    commits. So a crash leaves at worst an unreferenced file, which the purge finds, or media with
    missing files, whose deletion the client repeats.
    """

    def __init__(self, directory: Path, clock: Clock) -> None:
        self._directory = directory
        self._clock = clock

    async def create_directory(self) -> None:
        await aiofiles.os.makedirs(self._directory, mode=0o700, exist_ok=True)

    async def write_file(self, content: bytes) -> str:
        file_name = f"{self._clock.get_time_ms()}-{secrets.token_hex(16)}"
        try:
            async with aiofiles.open(self._directory / file_name, "xb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(self._sync_to_disk, file.fileno())
        except OSError:
            await self.remove_files([file_name])
            raise
        return file_name

    async def read_file(self, file_name: str) -> bytes:
        async with aiofiles.open(self._directory / file_name, "rb") as file:
            return await file.read()

    async def remove_files(self, file_names: Sequence[str]) -> None:
        def remove_all() -> None:
            for file_name in file_names:
                (self._directory / file_name).unlink(missing_ok=True)

        if file_names:
            await asyncio.to_thread(remove_all)

    async def list_files_created_before(self, time_ms: int) -> list[str]:
        """Ignores files that the relay did not name."""

        def list_files() -> list[str]:
            with os.scandir(self._directory) as entries:
                matches = (FILE_NAME_PATTERN.fullmatch(entry.name) for entry in entries)
                return [
                    match[0] for match in matches if match and int(match["created_at"]) < time_ms
                ]

        return await asyncio.to_thread(list_files)

    async def check_writable(self) -> None:
        """Raise OSError unless the directory can take a fragment of the largest size."""

        def write_probe() -> None:
            with tempfile.TemporaryFile(dir=self._directory) as file:
                file.write(b"\0")
            if shutil.disk_usage(self._directory).free < MAX_FRAGMENT_BYTES:
                raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

        await asyncio.to_thread(write_probe)

    async def get_used_percent(self) -> float:
        usage = await asyncio.to_thread(shutil.disk_usage, self._directory)
        return 100 * usage.used / (usage.used + usage.free)

    def _sync_to_disk(self, file_descriptor: int) -> None:
        """Flush the file and its directory entry."""
        os.fsync(file_descriptor)
        directory_descriptor = os.open(self._directory, os.O_RDONLY)
        try:
            os.fsync(directory_descriptor)
        finally:
            os.close(directory_descriptor)
