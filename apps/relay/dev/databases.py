"""Creates and drops databases on the developer's PostgreSQL server."""

import asyncio
import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import unquote, urlsplit

import asyncpg

from mayfly_relay.database import DATABASE_ERRORS, open_connection
from mayfly_relay.migrate import upgrade_database

# No host or user: the PG* variables and libpq's defaults apply.
DEFAULT_DATABASE_URL = "postgresql:///mayfly_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(url: str, name: str) -> str:
    components = urlsplit(url)
    return f"{components.scheme}://{components.netloc}/{name}?{components.query}".removesuffix("?")


def get_quoted_database_name(url: str) -> str:
    name = unquote(urlsplit(url).path.removeprefix("/"))
    return '"' + name.replace('"', '""') + '"'


async def execute_statement(url: str, statement: str) -> None:
    connection = await open_connection(url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def execute_on_server(url: str, statement: str) -> None:
    asyncio.run(execute_statement(replace_database_name(url, "postgres"), statement))


def prepare_database(url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        asyncio.run(execute_statement(url, "SELECT 1"))
    except asyncpg.InvalidCatalogNameError:
        with suppress(asyncpg.DuplicateDatabaseError):
            execute_on_server(url, f"CREATE DATABASE {get_quoted_database_name(url)}")
    upgrade_database(url)


@contextmanager
def create_temporary_database(prefix: str, revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    name = f"{prefix}_{secrets.token_hex(6)}"
    url = replace_database_name(get_database_url(), name)
    try:
        execute_on_server(url, f"CREATE DATABASE {name}")
        upgrade_database(url, revision)
        yield url
    finally:
        execute_on_server(url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (*DATABASE_ERRORS, ValueError) as error:
        cause = str(error).partition("\n")[0] or type(error).__name__
        sys.exit(
            f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/mayfly_dev with a user that may create databases."
        )
