import asyncio
import inspect

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.05
BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(get_result, timeout_seconds=30):
    """Poll `get_result`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def start_blocked_task(context, coroutine):
    """Return the task of `coroutine` once it waits for a row lock that the test holds."""

    async def count_blocked_queries():
        async with context.open_session() as session:
            return await session.scalar(BLOCKED_QUERY_COUNT)

    task = asyncio.create_task(coroutine)
    await wait_until(count_blocked_queries)
    return task
