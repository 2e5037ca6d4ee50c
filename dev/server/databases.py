"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from alongside.database import create_database_engine
from alongside.migrate import upgrade_database

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/alongside_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def build_database_url(database_name: str) -> str:
    return make_url(DATABASE_URL).set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database() -> AsyncConnection:
    return create_database_engine(
        build_database_url("postgres"), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect()


async def execute_maintenance_statement(statement: str) -> None:
    async with connect_to_maintenance_database() as connection:
        await connection.execute(text(statement))


async def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("the address has no database name")
    async with connect_to_maintenance_database() as connection:
        if database_name not in await connection.scalars(text("SELECT datname FROM pg_database")):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the address of a new database, and drop it on exit."""
    database_name = f"alongside_test_{uuid4().hex}"
    asyncio.run(execute_maintenance_statement(f"CREATE DATABASE {database_name}"))
    try:
        # Temporary data need not survive a crash of PostgreSQL, so no commit waits for the disk.
        statement = f"ALTER DATABASE {database_name} SET synchronous_commit = off"
        asyncio.run(execute_maintenance_statement(statement))
        yield build_database_url(database_name)
    finally:
        asyncio.run(execute_maintenance_statement(f"DROP DATABASE {database_name} WITH (FORCE)"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Like `create_empty_database`, with the migrations applied."""
    with create_empty_database() as database_url:
        upgrade_database(database_url)
        yield database_url
