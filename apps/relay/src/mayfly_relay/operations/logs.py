"""Logging that cannot leak an address, a device ID, a code or ciphertext.

Libraries put such values into their log messages and exception messages. So only the relay's own
messages are printed, and an exception is printed as its type and stack.
"""

import errno
import logging
import traceback
from typing import Any

RELAY_LOGGER = "mayfly_relay"


def describe_exception(error: BaseException) -> str:
    """Return the exception's type, with its SQLSTATE or errno name if it has one."""
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if sqlstate := getattr(error, "sqlstate", None):
        return f"{description} (SQLSTATE {sqlstate})"
    if isinstance(error, OSError) and error.errno:
        return f"{description} ({errno.errorcode.get(error.errno, error.errno)})"
    return description


def format_exception_chain(error: BaseException) -> str:
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\n".join(
        "".join(traceback.format_tb(link.__traceback__)) + describe_exception(link)
        for link in reversed(chain)
    )


class PrivateFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        if record.name.partition(".")[0] == RELAY_LOGGER:
            message = record.getMessage()
        elif isinstance(record.msg, BaseException):
            message = describe_exception(record.msg)
        else:
            message = f"message withheld, logged at {record.filename}:{record.lineno}"
        line = f"{self.formatTime(record)} {record.levelname} {record.name}: {message}"
        if record.exc_info and record.exc_info[1]:
            return f"{line}\n{format_exception_chain(record.exc_info[1])}"
        return line


def build_log_config(level: str) -> dict[str, Any]:
    """Return a `dictConfig` dictionary. `level` applies to the relay; libraries log warnings."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"private": {"()": PrivateFormatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "private"}},
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {
            RELAY_LOGGER: {"level": level},
            # These warn whenever a client disconnects before its acknowledgment.
            "socketio": {"level": "ERROR"},
            "engineio": {"level": "ERROR"},
        },
    }
