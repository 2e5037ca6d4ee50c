import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import structlog

from alongside.gateways.live_update_bus import LiveUpdate, RedisLiveUpdateBus, Topic
from alongside.live_updates.topic_queue import TopicQueue

logger = structlog.get_logger()

RESUBSCRIBE_DELAY_SECONDS = 1
CANCELLATION_TIMEOUT_SECONDS = 0.1


class LiveUpdateDispatcher:
    """Fans the process's one Redis subscription out to its WebSockets, by user id."""

    def __init__(self) -> None:
        self._queues_by_user_id: dict[UUID, set[TopicQueue]] = {}

    @contextmanager
    def open_queue(self, user_id: UUID) -> Iterator[TopicQueue]:
        queue = TopicQueue()
        user_queues = self._queues_by_user_id.setdefault(user_id, set())
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self._queues_by_user_id[user_id]

    def dispatch_update(self, update: LiveUpdate) -> None:
        for user_id in update.user_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                queue.add_topic(update.topic)

    @asynccontextmanager
    async def open_subscription(self, bus: RedisLiveUpdateBus) -> AsyncIterator[None]:
        """Subscribe in the background, so that the process starts and serves without Redis."""
        task = asyncio.create_task(self._maintain_subscription(bus))
        try:
            yield
        finally:
            # On Python 3.11, the `asyncio.wait_for` in redis-py can suppress a cancellation.
            while not task.done():
                task.cancel()
                await asyncio.wait([task], timeout=CANCELLATION_TIMEOUT_SECONDS)

    async def _maintain_subscription(self, bus: RedisLiveUpdateBus) -> None:
        while True:
            try:
                await bus.receive_updates(self._dispatch_all_topics, self.dispatch_update)
            except Exception as error:
                logger.warning("live_update_subscription_failed", error_type=type(error).__name__)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _dispatch_all_topics(self) -> None:
        """Make every client refetch, because Redis does not replay what a subscriber missed."""
        for topic in Topic:
            self.dispatch_update(LiveUpdate(topic=topic, user_ids=list(self._queues_by_user_id)))
