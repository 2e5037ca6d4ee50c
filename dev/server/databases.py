"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, make_url, text

from alongside.database import create_database_engine
from alongside.migrate import upgrade_database

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/alongside_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def build_database_url(database_name: str) -> str:
    return make_url(DATABASE_URL).set(database=database_name).render_as_string(hide_password=False)


async def execute_maintenance_statement(statement: str) -> None:
    engine = create_database_engine(
        build_database_url("postgres"), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    )
    async with engine.connect() as connection:
        await connection.execute(text(statement))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it on exit."""
    database_name = f"alongside_test_{uuid4().hex}"
    asyncio.run(execute_maintenance_statement(f"CREATE DATABASE {database_name}"))
    try:
        database_url = build_database_url(database_name)
        upgrade_database(database_url)
        yield database_url
    finally:
        asyncio.run(execute_maintenance_statement(f"DROP DATABASE {database_name} WITH (FORCE)"))
