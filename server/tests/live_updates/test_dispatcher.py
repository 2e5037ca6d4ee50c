import asyncio
from contextlib import suppress
from uuid import uuid4

from alongside.gateways.live_update_bus import LiveUpdate, Topic
from alongside.live_updates.dispatcher import LiveUpdateDispatcher
from tests.support.polling import wait_until

USER_ID = uuid4()


def dispatch_topics(dispatcher, topics):
    for topic in topics:
        dispatcher.dispatch_update(LiveUpdate(topic=topic, user_ids=[USER_ID]))


async def drain_queue(queue):
    queue.stop_iteration()
    return [topic async for topic in queue]


async def test_unread_queue_does_not_block_another_queue():
    dispatcher = LiveUpdateDispatcher()
    received_topics = []

    with dispatcher.open_queue(USER_ID), dispatcher.open_queue(USER_ID) as queue:
        for _ in range(1000):
            dispatch_topics(dispatcher, [Topic.ACTIVITY])
            received_topics += await drain_queue(queue)

    assert len(received_topics) == 1000


async def test_unread_queue_holds_each_topic_once():
    dispatcher = LiveUpdateDispatcher()

    with dispatcher.open_queue(USER_ID) as queue:
        dispatch_topics(dispatcher, [Topic.ACTIVITY, Topic.TEAMS] * 1000)

    assert await drain_queue(queue) == [Topic.ACTIVITY, Topic.TEAMS]


async def test_closed_queue_receives_nothing():
    dispatcher = LiveUpdateDispatcher()
    with dispatcher.open_queue(USER_ID) as queue:
        pass

    dispatch_topics(dispatcher, [Topic.ACTIVITY])

    assert await drain_queue(queue) == []


class CancellationSuppressingBus:
    def __init__(self):
        self.subscription_task = None

    async def receive_updates(self, on_subscribed, on_update):
        self.subscription_task = asyncio.current_task()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()


async def test_subscription_closes_although_its_first_cancellation_is_suppressed():
    bus = CancellationSuppressingBus()

    async with asyncio.timeout(30) as timeout, LiveUpdateDispatcher().open_subscription(bus):
        await wait_until(lambda: bus.subscription_task is not None)

    assert (bus.subscription_task.cancelled(), timeout.expired()) == (True, False)
