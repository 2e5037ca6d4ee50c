"""JSON logs, one object per line, for structlog and for every library that uses `logging`."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo, Processor

# Below WARNING these log client addresses, query strings or request URLs.
QUIET_LOGGER_NAMES = ("uvicorn", "uvicorn.access", "uvicorn.error", "httpx")


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Format the type and stack of each chained exception. A message can quote user data."""
    sections = []
    summary: traceback.TracebackException | None = traceback.TracebackException(*exc_info)
    error: BaseException | None = exc_info[1]
    while summary is not None and error is not None:
        error_type = type(error)
        stack = "".join(summary.stack.format())
        sections.append(f"{error_type.__module__}.{error_type.__qualname__}\n{stack}")
        summary = summary.__cause__ or summary.__context__
        error = error.__cause__ or error.__context__
    return "Caused by ".join(sections)


def create_log_formatter() -> logging.Formatter:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        structlog.processors.JSONRenderer(),
    ]
    return structlog.stdlib.ProcessorFormatter(processors=processors)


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
    for logger_name in QUIET_LOGGER_NAMES:
        library_logger = logging.getLogger(logger_name)
        library_logger.setLevel(logging.WARNING)
        # uvicorn installs its own plain-text handlers, which print exception messages.
        library_logger.handlers.clear()
        library_logger.propagate = True
