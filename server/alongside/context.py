import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from alongside.commit_effects import get_commit_effects
from alongside.database import create_database_engine
from alongside.gateways.factory import Gateways
from alongside.settings import Settings

logger = structlog.get_logger()

# Purging a large team takes longer than any statement of a request.
TASK_STATEMENT_TIMEOUT_SECONDS = 300


class AppContext:
    """The settings, gateways and database of one API or worker process."""

    def __init__(self, settings: Settings, gateways: Gateways, engine: AsyncEngine) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = engine
        self._autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        # Unlike the pool's own queue, a semaphore admits waiters in order of arrival.
        self._transaction_semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_session(self, *, autocommit: bool = False) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit. The caller sends its commit effects.

        `autocommit` commits each statement by itself, which saves a read the round trips of BEGIN
        and COMMIT. Results are the same, since each statement has its own snapshot either way.
        """
        engine = self._autocommit_engine if autocommit else self.engine
        async with asyncio.timeout(self.settings.database_timeout_seconds):
            await self._transaction_semaphore.acquire()
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                yield session
        finally:
            self._transaction_semaphore.release()

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit, and then sends its commit effects."""
        async with self.open_session() as session:
            yield session
        await self.send_commit_effects(session)

    async def send_commit_effects(self, session: AsyncSession) -> None:
        """Best effort: the sweep finds unsubmitted jobs, and the app refetches on reconnect."""
        effects = get_commit_effects(session)
        try:
            for update in effects.live_updates:
                await self.gateways.live_update_bus.publish_update(update)
            await self.gateways.job_queue.submit_jobs(effects.job_ids)
        except (RedisError, BrokerError) as error:
            logger.warning("commit_effects_not_sent", error_type=type(error).__name__)


@asynccontextmanager
async def open_task_context(settings: Settings, gateways: Gateways) -> AsyncIterator[AppContext]:
    """Yield the context of one worker task or command. No connection outlives its event loop."""
    engine = create_database_engine(
        settings.database_url,
        statement_timeout_seconds=TASK_STATEMENT_TIMEOUT_SECONDS,
        poolclass=NullPool,
    )
    try:
        yield AppContext(settings, gateways, engine)
    finally:
        await gateways.live_update_bus.close_connections()
