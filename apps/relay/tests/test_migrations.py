import asyncio
import time
from pathlib import Path

import asyncpg
import pytest

from dev.databases import create_temporary_database
from mayfly_relay.database import Base
from mayfly_relay.migrate import upgrade_database
from mayfly_relay.retention import RETENTION_MS

RELEASED_ROWS = (Path(__file__).parent / "fixtures" / "database_0001.sql").read_text()
SELECT_STATISTICS = """
    SELECT tablename, attname FROM pg_stats
    WHERE schemaname = current_schema() AND tablename != 'alembic_version'
"""
SELECT_COLUMNS = """
    SELECT attrelid::regclass::text AS table_name, attname, attstattarget, attstorage, attcollation
    FROM pg_attribute WHERE attrelid = ANY($1::text[]::regclass[]) AND attnum > 0
    AND NOT attisdropped
"""


@pytest.fixture
def released_url():
    with create_temporary_database("mayfly_test", revision="0001") as url:
        yield url


@pytest.fixture
async def connection(released_url):
    connection = await asyncpg.connect(released_url, statement_cache_size=0)
    await connection.execute(f"{RELEASED_ROWS} ANALYZE")
    yield connection
    await connection.close()


@pytest.fixture
def migrate(released_url):
    return lambda revision="head": asyncio.to_thread(upgrade_database, released_url, revision)


@pytest.mark.parametrize(
    "table_name", ["codes", "pairings", "envelopes", "media", "fragments", "push_tokens"]
)
async def test_keeps_every_value_of_revision_0001(connection, migrate, table_name):
    expected_rows = await connection.fetch(f"SELECT * FROM {table_name} ORDER BY 1")
    await migrate()
    column_names = ", ".join(expected_rows[0].keys())
    query = f"SELECT {column_names} FROM {table_name} ORDER BY 1"
    assert await connection.fetch(query) == expected_rows


async def test_clears_the_statistics_of_revision_0001(connection, migrate):
    assert await connection.fetch(SELECT_STATISTICS) != []
    await migrate()
    assert await connection.fetch(SELECT_STATISTICS) == []


async def test_clearing_statistics_keeps_collations_and_storage_modes(connection, migrate):
    async def describe_columns():
        rows = await connection.fetch(SELECT_COLUMNS, ["envelopes", "pairings", "codes", "media"])
        return {(*row[:2], row["attstorage"], row["attcollation"]) for row in rows}

    expected_columns = await describe_columns()
    await migrate("0002")
    assert await describe_columns() == expected_columns


async def test_an_existing_push_token_gets_the_whole_retention_period(connection, migrate):
    started_at = int(time.time() * 1000)
    await migrate()
    expires_at = await connection.fetchval("SELECT min(expires_at) FROM push_tokens")
    assert expires_at >= started_at + RETENTION_MS


async def test_analyze_samples_no_value(connection, migrate):
    """Also fails for an expression index, which has statistics of its own."""
    await migrate()
    await connection.execute("ANALYZE")
    assert await connection.fetch(SELECT_STATISTICS) == []


async def test_every_column_has_statistics_disabled(database):
    """A migration that adds a column must run `ALTER COLUMN ... SET STATISTICS 0`."""
    rows = await database.connection.fetch(SELECT_COLUMNS, list(Base.metadata.tables))
    assert [row[:2] for row in rows if row["attstattarget"] != 0] == []
