import errno
import logging

from mayfly_relay.operations.logs import PrivateFormatter, describe_exception

SENSITIVE_VALUE = "203.0.113.7"


def format_record(logger_name, message, error=None):
    exc_info = (type(error), error, error.__traceback__) if error else None
    record = logging.LogRecord(logger_name, logging.ERROR, "module.py", 12, message, (), exc_info)
    return PrivateFormatter().format(record)


def create_chained_error():
    try:
        try:
            raise KeyError(SENSITIVE_VALUE)
        except KeyError as cause:
            raise ValueError(SENSITIVE_VALUE) from cause
    except ValueError as error:
        return error


def test_prints_the_relays_own_message():
    assert format_record("mayfly_relay.batching", "batch failed").endswith("batch failed")


def test_replaces_a_librarys_message_with_its_location():
    line = format_record("uvicorn.error", SENSITIVE_VALUE)
    assert line.endswith("uvicorn.error: message withheld, logged at module.py:12")


def test_omits_exception_messages_from_a_traceback():
    assert SENSITIVE_VALUE not in format_record("mayfly_relay", "failed", create_chained_error())


def test_keeps_the_types_and_frames_of_a_traceback():
    text = format_record("mayfly_relay", "failed", create_chained_error())
    assert all(name in text for name in ("KeyError", "ValueError", "create_chained_error"))


def test_names_an_errno_without_the_path():
    error = OSError(errno.ENOSPC, "No space left on device", SENSITIVE_VALUE)
    assert describe_exception(error) == "builtins.OSError (ENOSPC)"
