import shutil

from mayfly_relay.media.schemas import MAX_FRAGMENT_BYTES
from tests.support.devices import get_error
from tests.support.waiting import wait_until


async def test_is_healthy_without_authentication(relay):
    assert (await relay.http.get("/health")).json() == {"status": "ok"}


async def test_is_unhealthy_without_the_fragment_directory(relay, fragment_directory):
    fragment_directory.rmdir()
    assert get_error(await relay.http.get("/health")) == (503, "unavailable")


async def test_is_unhealthy_without_space_for_a_fragment(relay, fragment_directory, monkeypatch):
    usage = shutil.disk_usage(fragment_directory)._replace(free=MAX_FRAGMENT_BYTES - 1)
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: usage)
    response = await relay.http.get("/health")
    assert get_error(response) == (503, "unavailable")
    assert "No space left" in response.json()["message"]


async def test_is_unhealthy_while_the_database_is_down(relay, database):
    async with database.refuse_connections():
        assert get_error(await relay.http.get("/health")) == (503, "unavailable")


async def test_recovers_after_a_database_restart(relay, database):
    async with database.refuse_connections():
        await relay.http.get("/health")
    assert await wait_until(relay.is_healthy)
