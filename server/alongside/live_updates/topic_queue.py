import asyncio
from collections.abc import AsyncIterator

from alongside.gateways.live_update_bus import Topic


class TopicQueue:
    """The topics that one WebSocket has yet to send.

    A topic is queued at most once, so adding never blocks and a slow client uses bounded memory.
    """

    def __init__(self) -> None:
        self._queue: asyncio.Queue[Topic | None] = asyncio.Queue()
        self._queued_topics: set[Topic] = set()

    def add_topic(self, topic: Topic) -> None:
        if topic not in self._queued_topics:
            self._queued_topics.add(topic)
            self._queue.put_nowait(topic)

    def stop_iteration(self) -> None:
        self._queue.put_nowait(None)

    async def __aiter__(self) -> AsyncIterator[Topic]:
        while topic := await self._queue.get():
            self._queued_topics.remove(topic)
            yield topic
