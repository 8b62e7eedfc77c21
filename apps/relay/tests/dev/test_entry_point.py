import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest

from dev.processes import find_free_port
from mayfly_relay.clock import DAY_MS
from tests.support.devices import RelayClient
from tests.support.waiting import wait_until

# One worker runs the whole module, so its relay starts once.
pytestmark = pytest.mark.xdist_group("dev")

PROJECT_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_dev_relay(**environment):
    with subprocess.Popen(
        [sys.executable, "-m", "dev", "--port", "0", "--temporary"],
        cwd=PROJECT_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def dev_url():
    with run_dev_relay() as process:
        yield process.stdout.readline().removeprefix("relay ready ").strip()


@pytest.fixture
async def relay(dev_url):
    async with RelayClient(dev_url) as client:
        yield client


async def test_lists_stored_envelopes(relay, sender, recipient):
    envelope = await sender.send_to(recipient)
    assert (await relay.http.get(f"/dev/envelopes?to={recipient.id}")).json() == [envelope]


async def test_advancing_the_clock_runs_the_purge(relay, sender, recipient):
    media_id = await sender.create_media(recipient)
    assert (await relay.http.get(f"/dev/media/{media_id}")).json() == {"fragmentCount": 1}
    await relay.http.post("/dev/clock", json={"advanceMs": 7 * DAY_MS})
    assert (await relay.http.get(f"/dev/media/{media_id}")).json() == {"fragmentCount": 0}


async def test_counts_the_relays_own_wakes(relay, sender, recipient):
    async def get_wake_count():
        return (await relay.http.get("/dev/wakes/token")).json()["wakeCount"]

    await recipient.register_push_token("token")
    await sender.send_to(recipient)
    assert await wait_until(get_wake_count) == 1


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://example.com", False)]
)
def test_allows_only_loopback_origins(dev_url, origin, is_allowed):
    response = httpx.get(f"{dev_url}/health", headers={"Origin": origin}, trust_env=False)
    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_deletes_temporary_storage_on_interrupt(tmp_path):
    with run_dev_relay(TMPDIR=str(tmp_path)) as process:
        process.stdout.readline()
        assert len(list(tmp_path.glob("mayfly-*"))) == 1
        process.send_signal(signal.SIGINT)
        assert (process.wait(), list(tmp_path.glob("mayfly-*"))) == (0, [])


def test_names_the_fix_when_postgresql_is_unreachable():
    with run_dev_relay(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/x") as process:
        [line] = process.stdout.readlines()
        assert process.wait() == 1
    assert "Start it, or set DATABASE_URL" in line
