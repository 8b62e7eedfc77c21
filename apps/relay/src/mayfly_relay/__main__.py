"""The production command: `python -m mayfly_relay` migrates the database and serves."""

import sys
import tempfile

import uvicorn
from pydantic import ValidationError

from mayfly_relay.migrate import upgrade_database
from mayfly_relay.operations.logs import describe_exception
from mayfly_relay.operations.startup import MIGRATION_ERRORS, describe_migration_error
from mayfly_relay.server import build_server_options
from mayfly_relay.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}"
                if detail["loc"]
                else f"invalid settings: {detail['msg']}"
                for detail in error.errors()
            )
        )


def main() -> None:
    settings = load_settings()
    try:
        settings.fragment_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=settings.fragment_directory).close()
    except OSError as error:
        sys.exit(f"cannot write to FRAGMENT_DIRECTORY: {describe_exception(error)}")
    try:
        upgrade_database(settings.database_url.get_secret_value())
    except MIGRATION_ERRORS as error:
        sys.exit(f"cannot migrate the database at DATABASE_URL: {describe_migration_error(error)}")
    uvicorn.run(
        "mayfly_relay.app:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.workers,
        **build_server_options(settings),
    )


if __name__ == "__main__":
    main()
