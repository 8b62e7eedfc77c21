"""Direct access to the test's own database, to inspect it and to inject faults."""

from contextlib import asynccontextmanager

import asyncpg

from dev.databases import execute_statement, get_quoted_database_name, replace_database_name
from mayfly_relay.database import Base
from tests.support.waiting import wait_until

RELAY_BACKENDS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'mayfly-relay'"
)


class DatabaseInspector:
    def __init__(self, url, connection):
        self.url = url
        self.connection = connection

    async def delete_all_rows(self):
        await self.connection.execute(
            "".join(f"DELETE FROM {name};" for name in Base.metadata.tables)
        )

    async def count_rows(self, table_name):
        return await self.connection.fetchval(f"SELECT count(*) FROM {table_name}")

    async def dump_rows(self):
        """Return every row of every table as text."""
        query = " UNION ALL ".join(f"SELECT t::text FROM {name} t" for name in Base.metadata.tables)
        return [row[0] for row in await self.connection.fetch(query)]

    async def terminate_relay_connections(self):
        rows = await self.connection.fetch(
            f"SELECT pid, pg_terminate_backend(pid) {RELAY_BACKENDS}"
        )
        query = "SELECT count(*) = 0 FROM pg_stat_activity WHERE pid = ANY($1)"
        await wait_until(lambda: self.connection.fetchval(query, [row["pid"] for row in rows]))

    async def wait_for_blocked_statements(self, count=1):
        query = f"SELECT count(*) >= $1 {RELAY_BACKENDS} AND wait_event_type = 'Lock'"
        await wait_until(lambda: self.connection.fetchval(query, count))

    @asynccontextmanager
    async def hold_lock(self, statement):
        """Run `statement` in a transaction that lasts as long as the context."""
        connection = await asyncpg.connect(self.url)
        try:
            async with connection.transaction():
                await connection.execute(statement)
                yield
        finally:
            await connection.close()

    @asynccontextmanager
    async def refuse_connections(self):
        """To the relay, this looks like a restart of PostgreSQL."""
        server_url = replace_database_name(self.url, "postgres")
        statement = f"ALTER DATABASE {get_quoted_database_name(self.url)} ALLOW_CONNECTIONS"
        await execute_statement(server_url, f"{statement} false")
        try:
            await self.terminate_relay_connections()
            yield
        finally:
            await execute_statement(server_url, f"{statement} true")

    @asynccontextmanager
    async def refuse_inserts(self, *table_names):
        for name in table_names:
            await self.connection.execute(
                f"ALTER TABLE {name} ADD CONSTRAINT refusal CHECK (false) NOT VALID"
            )
        try:
            yield
        finally:
            for name in table_names:
                await self.connection.execute(f"ALTER TABLE {name} DROP CONSTRAINT refusal")
