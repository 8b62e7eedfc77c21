"""Fails if the models differ from the migrations: `python -m dev.check_migrations`."""

from alembic import command

from dev.databases import create_temporary_database, exit_on_database_error
from mayfly_relay.migrate import create_alembic_config

if __name__ == "__main__":
    with exit_on_database_error(), create_temporary_database("mayfly_check") as database_url:
        command.check(create_alembic_config(database_url))
