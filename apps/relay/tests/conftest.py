from contextlib import AsyncExitStack

import asyncpg
import pytest

from dev.databases import create_temporary_database
from dev.settings import DEVELOPMENT_SECRET
from mayfly_relay.app import create_app
from mayfly_relay.relay import Relay
from mayfly_relay.server import build_server_options
from mayfly_relay.settings import Settings
from tests.support.database import DatabaseInspector
from tests.support.devices import RelayClient
from tests.support.servers import serve_app


class FakeClock:
    def __init__(self):
        self.time_ms = 1_800_000_000_000

    def get_time_ms(self):
        return self.time_ms

    def advance(self, duration_ms):
        self.time_ms += duration_ms


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("mayfly_test") as url:
        yield url


@pytest.fixture
async def database(database_url):
    connection = await asyncpg.connect(database_url)
    inspector = DatabaseInspector(database_url, connection)
    await inspector.delete_all_rows()
    yield inspector
    await connection.close()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def fragment_directory(tmp_path):
    return tmp_path / "fragments"


@pytest.fixture
def list_files(fragment_directory):
    return lambda: sorted(fragment_directory.iterdir())


@pytest.fixture
async def start_relay(database, clock, fragment_directory):
    """Start a relay with the given settings. Several share storage, as processes do."""
    async with AsyncExitStack() as stack:

        async def start(**overrides):
            defaults = {
                "database_url": database.url,
                "relay_secret": DEVELOPMENT_SECRET,
                "fragment_directory": fragment_directory,
                "database_pool_size": 4,
            }
            settings = Settings(**defaults | overrides)
            services = Relay(settings, clock)
            server = serve_app(create_app(services), **build_server_options(settings))
            client = RelayClient(await stack.enter_async_context(server))
            # Tests run the maintenance job themselves.
            services.scheduler.pause()
            client.services = services
            return await stack.enter_async_context(client)

        yield start


@pytest.fixture
def relay_settings(request):
    mark = request.node.get_closest_marker("relay_settings")
    return mark.kwargs if mark else {}


@pytest.fixture
async def relay(start_relay, relay_settings):
    return await start_relay(**relay_settings)


@pytest.fixture
async def pair(relay):
    return await relay.create_pair()


@pytest.fixture
def sender(pair):
    return pair[0]


@pytest.fixture
def recipient(pair):
    return pair[1]


@pytest.fixture
def initiator(relay):
    return relay.create_device()


@pytest.fixture
def joiner(relay):
    return relay.create_device()


@pytest.fixture
def third_device(relay):
    return relay.create_device()


@pytest.fixture
def purge_after(relay, clock):
    async def advance_and_purge(duration_ms):
        clock.advance(duration_ms)
        return await relay.services.retention.purge_expired_data()

    return advance_and_purge
