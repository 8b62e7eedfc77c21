"""Runs Alembic from Python, for the entry points."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
