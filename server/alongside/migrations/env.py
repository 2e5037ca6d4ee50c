import asyncio
import os

from alembic import context
from sqlalchemy import Connection, NullPool

from alongside.database import create_database_engine
from alongside.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    # `alongside.migrate` passes the address; the `alembic` command takes it from the environment.
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    async with create_database_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(main())
