"""JSON logs, one object per line, for structlog and for every library that uses `logging`.

Exception messages are never logged, because they can quote a note, a name or an email address.
"""

import logging
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# Below WARNING these log client addresses, query strings or request URLs.
RESTRICTED_LOGGER_NAMES = ("uvicorn", "uvicorn.access", "uvicorn.error", "httpx")
# Exception attributes that identify a failure and cannot hold user data.
LOGGED_ERROR_ATTRIBUTES = ("errno", "sqlstate", "constraint_name")


def format_exception_stack(error: BaseException) -> str:
    attributes = "".join(
        f" {name}={value}"
        for name in LOGGED_ERROR_ATTRIBUTES
        if (value := getattr(error, name, None))
    )
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}{attributes}\n{stack}"


def format_exception_chain(exc_info: ExcInfo) -> str:
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return "Caused by ".join(map(format_exception_stack, errors))


def remove_interpolated_exception(
    logger: WrappedLogger, method_name: str, event_dict: EventDict
) -> EventDict:
    """Celery interpolates the exception into its log message, and asyncio appends it as a line."""
    record: logging.LogRecord = event_dict["_record"]
    if "exc_info" in event_dict:
        event_dict["event"] = str(record.msg).partition("\n")[0]
    return event_dict


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[remove_interpolated_exception],
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(format_exception_chain),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def configure_logging(level: int = logging.INFO) -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for logger_name in RESTRICTED_LOGGER_NAMES:
        library_logger = logging.getLogger(logger_name)
        library_logger.setLevel(logging.WARNING)
        # uvicorn installs its own plain-text handlers, which print exception messages.
        library_logger.handlers.clear()
        library_logger.propagate = True
