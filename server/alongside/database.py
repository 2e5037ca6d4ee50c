from typing import Any

from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(
    database_url: str, statement_timeout_seconds: float | None = None, **engine_options: Any
) -> AsyncEngine:
    """Create an engine for any PostgreSQL `database_url`, whichever scheme it names."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    return create_async_engine(
        # asyncpg takes libpq's `sslmode` query parameter under the name `ssl`.
        url.difference_update_query(["sslmode"]),
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds,
            "ssl": url.query.get("sslmode"),
        },
        # Bound parameters include notes and email addresses, which must not reach error messages.
        hide_parameters=True,
        **engine_options,
    )
