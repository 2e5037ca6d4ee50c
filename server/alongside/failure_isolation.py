from collections.abc import Iterator
from contextlib import contextmanager

import structlog

logger = structlog.get_logger()


@contextmanager
def isolate_failure(log_event: str, **log_fields: str) -> Iterator[None]:
    """Log and suppress an exception, so that one failing item does not block the later ones."""
    try:
        yield
    except Exception:
        logger.exception(log_event, **log_fields)
