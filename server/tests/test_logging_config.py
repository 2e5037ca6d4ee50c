import json
import logging

import pytest

from alongside.logging_config import create_log_formatter

NOTE = "Praying for the clinic"


def format_record(error, message="task failed", *message_arguments):
    exc_info = (type(error), error, error.__traceback__)
    record = logging.LogRecord("celery", logging.ERROR, "", 0, message, message_arguments, exc_info)
    return create_log_formatter().format(record)


def build_chained_error():
    error = RuntimeError(NOTE)
    error.__cause__ = OSError(28, NOTE)
    return error


def test_chained_exceptions_are_logged_by_type_and_error_number():
    entry = json.loads(format_record(build_chained_error()))

    assert entry["exception"] == "builtins.RuntimeError\nCaused by builtins.OSError errno=28\n"


@pytest.mark.parametrize(
    ("message", "message_arguments"),
    [
        ("task failed", []),
        ("task raised %r", [RuntimeError(NOTE)]),
        (f"task exception was never retrieved\nfuture: {RuntimeError(NOTE)!r}", []),
    ],
)
def test_exception_message_is_not_logged(message, message_arguments):
    assert NOTE not in format_record(build_chained_error(), message, *message_arguments)


def test_exception_that_is_its_own_cause_is_logged_once():
    error = RuntimeError()
    error.__cause__ = error

    assert json.loads(format_record(error))["exception"] == "builtins.RuntimeError\n"
