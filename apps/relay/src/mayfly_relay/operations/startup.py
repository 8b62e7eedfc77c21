"""One-line explanations of why the relay cannot use its database at start-up."""

import socket

import asyncpg
from alembic.util import CommandError

from mayfly_relay.database import DATABASE_ERRORS
from mayfly_relay.operations.logs import describe_exception

# asyncpg raises ValueError or OverflowError for a URL that it cannot use.
MIGRATION_ERRORS = (*DATABASE_ERRORS, CommandError, ValueError, OverflowError)


def describe_migration_error(error: BaseException) -> str:
    """Quotes only messages that cannot hold the password or a row."""
    match error:
        case asyncpg.PostgresError() | asyncpg.ClientConfigurationError() | CommandError():
            # The detail, which can quote a row, is on the later lines.
            return str(error).partition("\n")[0]
        case TimeoutError():
            return "the server did not answer in time"
        case socket.gaierror():
            return "cannot resolve the host name"
        case OSError():
            return f"cannot connect: {describe_exception(error)}"
        case ValueError() | OverflowError():
            return "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE?NAME=VALUE"
    # SQLAlchemy wraps the driver's exception.
    if error.__cause__:
        return describe_migration_error(error.__cause__)
    return describe_exception(error)
