"""An upload whose last byte is withheld until the test sends it."""

import asyncio
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

from dev.identity import build_auth_headers
from tests.support.devices import create_uuid


class PartialUpload:
    def __init__(self, reader, writer):
        self._reader = reader
        self._writer = writer

    async def read_status(self):
        head = await self._reader.readuntil(b"\r\n\r\n")
        return int(head.split()[1])

    async def finish(self):
        self._writer.write(b"\0")
        return await self.read_status()


@asynccontextmanager
async def start_upload(sender, recipient, content=b"fragment"):
    """Enters once the relay has authorized the upload and is reading its body."""
    url = urlsplit(sender.client.url)
    headers = build_auth_headers(await sender.fetch_auth()) | {
        "Host": url.netloc,
        "Content-Length": len(content) + 1,
        "Expect": "100-continue",
    }
    lines = [f"PUT /media/{create_uuid()}/0?to={recipient.id} HTTP/1.1"]
    lines += [f"{name}: {value}" for name, value in headers.items()]
    reader, writer = await asyncio.open_connection(url.hostname, url.port)
    try:
        writer.write("\r\n".join([*lines, "", ""]).encode())
        upload = PartialUpload(reader, writer)
        assert await upload.read_status() == 100
        writer.write(content)
        yield upload
    finally:
        writer.close()
