from collections.abc import Callable
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from redis.asyncio import Redis

from alongside.settings import Settings

REDIS_TIMEOUT_SECONDS = 1


class Topic(StrEnum):
    """What changed. Except for `SESSIONS`, each value is the OpenAPI tag of the stale queries."""

    ACTIVITY = auto()
    MEMBERSHIPS = auto()
    PUSH = auto()
    STORIES = auto()
    STRETCHES = auto()
    TEAMS = auto()
    # Not forwarded: makes each of the user's WebSockets recheck its session.
    SESSIONS = auto()


class LiveUpdate(BaseModel):
    topic: Topic
    user_ids: list[UUID]


class RedisLiveUpdateBus:
    """Carries live updates from any process to the API processes that hold the WebSockets."""

    def __init__(self, settings: Settings) -> None:
        self._channel = f"{settings.redis_key_prefix}:live_updates"
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    async def publish_update(self, update: LiveUpdate) -> None:
        await self._redis.publish(self._channel, update.model_dump_json())

    async def receive_updates(
        self, on_subscribed: Callable[[], None], on_update: Callable[[LiveUpdate], None]
    ) -> None:
        """Run until the connection fails. `on_subscribed` also follows a silent reconnection."""
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            async for message in subscription.listen():
                if message["type"] == "subscribe":
                    on_subscribed()
                else:
                    on_update(LiveUpdate.model_validate_json(message["data"]))

    async def check_connection(self) -> None:
        await self._redis.ping()

    async def close_connections(self) -> None:
        await self._redis.aclose()
