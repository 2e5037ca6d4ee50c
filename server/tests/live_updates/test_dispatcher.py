from uuid import uuid4

from alongside.gateways.live_update_bus import LiveUpdate, Topic
from alongside.live_updates.dispatcher import LiveUpdateDispatcher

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
