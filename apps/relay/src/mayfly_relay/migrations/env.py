"""Alembic's entry point. From the command line, it migrates the database at DATABASE_URL."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection, func, select

# Importing the models registers their tables.
import mayfly_relay.envelopes.models
import mayfly_relay.media.models
import mayfly_relay.pairing.models
import mayfly_relay.push.models  # noqa: F401
from mayfly_relay.database import STATEMENT_TIMEOUT_SECONDS, Base, LockSpace, create_engine


def run_migrations(connection: Connection) -> None:
    # Hosts that start at the same time migrate one after the other.
    connection.execute(select(func.pg_advisory_xact_lock(LockSpace.MIGRATION.value, 0)))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database() -> None:
    url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_engine(url, STATEMENT_TIMEOUT_SECONDS)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
