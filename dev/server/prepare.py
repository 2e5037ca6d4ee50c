"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import asyncio
import sys

from redis import Redis, RedisError
from sqlalchemy.exc import SQLAlchemyError

from alongside.database import CONNECT_TIMEOUT_SECONDS
from alongside.migrate import upgrade_database
from dev.server.databases import create_database_if_missing
from dev.server.seed.database import seed_empty_database
from dev.server.settings import DevSettings


def describe_connection_failure(service_name: str, variable_name: str, error: Exception) -> str:
    reason = str(error).partition("\n")[0] or type(error).__name__
    return f"Cannot use {service_name}: start it, or set {variable_name} to its address ({reason})"


def main() -> None:
    settings = DevSettings()
    try:
        asyncio.run(create_database_if_missing(settings.database_url))
    except (OSError, ValueError, SQLAlchemyError) as error:
        sys.exit(describe_connection_failure("PostgreSQL", "DATABASE_URL", error))
    try:
        Redis.from_url(settings.redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (ValueError, RedisError) as error:
        sys.exit(describe_connection_failure("Redis", "REDIS_URL", error))

    settings.media_directory.mkdir(parents=True, exist_ok=True)
    upgrade_database(settings.database_url)
    asyncio.run(seed_empty_database(settings.database_url))


if __name__ == "__main__":
    main()
