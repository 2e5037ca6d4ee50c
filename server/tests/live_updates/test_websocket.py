import asyncio

import pytest
from redis.asyncio import Redis

from alongside.gateways.live_update_bus import Topic
from alongside.models.team import MembershipStatus
from tests.support.live_updates import (
    open_websocket,
    publish_topic,
    receive_close_code,
    receive_topic,
    wait_for_subscription,
)
from tests.support.loopback_server import serve_app
from tests.support.polling import wait_until

# No request in this file publishes this topic, so it can mark the end of a socket's frames.
SENTINEL_TOPIC = Topic.PUSH


@pytest.fixture(scope="module")
async def base_url(app):
    await wait_for_subscription(app)
    async with serve_app(app, lifespan="off") as base_url:
        yield base_url


@pytest.fixture
async def connect_websocket(base_url, context):
    websockets = []

    async def connect_websocket(headers):
        websockets.append(await open_websocket(base_url, headers))
        return websockets[-1]

    yield connect_websocket
    for websocket in websockets:
        await websocket.close()


@pytest.fixture
async def collect_topics(context, factory, connect_websocket, goer, team, sender):
    """Connects each kind of user. Returns a function that lists who has received which topics."""
    accounts = {
        "goer": goer,
        "sender": sender,
        "other_sender": await factory.create_sender(team),
        "pending": await factory.create_sender(team, MembershipStatus.PENDING),
        "removed": await factory.create_sender(team, MembershipStatus.REMOVED),
        "left": await factory.create_sender(team, MembershipStatus.LEFT),
        "non_member": await factory.create_account(),
        "other_team_goer": await factory.create_account(),
    }
    await factory.create_team(accounts["other_team_goer"])
    websockets = {name: await connect_websocket(user.headers) for name, user in accounts.items()}

    async def collect_topics():
        await publish_topic(context, SENTINEL_TOPIC, *(user.id for user in accounts.values()))
        topics_by_name = {}
        for name, websocket in websockets.items():
            while (topic := await receive_topic(websocket)) != SENTINEL_TOPIC:
                topics_by_name.setdefault(name, set()).add(topic)
        return topics_by_name

    return collect_topics


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_socket_without_a_valid_session_is_closed_with_4401(connect_websocket, headers):
    websocket = await connect_websocket(headers)

    assert await receive_close_code(websocket) == 4401


async def test_frame_holds_only_the_topic(post_event, connect_websocket, goer):
    websocket = await connect_websocket(goer.headers)

    await post_event()

    assert await websocket.recv() == '{"topic":"activity"}'


async def test_prayer_signals_the_goer_and_its_author_only(post_event, collect_topics):
    await post_event()

    assert await collect_topics() == {"goer": {"activity"}, "sender": {"stretches"}}


async def test_story_change_signals_active_members_only(
    client, factory, collect_topics, goer, team
):
    update = await factory.create_story(team, kind="update")

    await client.delete(f"/stories/{update.id}", headers=goer.headers)

    assert set(await collect_topics()) == {"goer", "sender", "other_sender"}


async def test_removal_signals_the_goer_and_that_sender_only(client, collect_topics, goer, sender):
    await client.delete(f"/memberships/{sender.membership_id}", headers=goer.headers)

    assert set(await collect_topics()) == {"goer", "sender"}


async def test_every_device_of_the_user_receives_the_frame(
    context, factory, connect_websocket, goer
):
    second_headers = await factory.create_session_headers(goer.id)
    websockets = [await connect_websocket(goer.headers), await connect_websocket(second_headers)]

    await publish_topic(context, Topic.TEAMS, goer.id)

    assert [await receive_topic(websocket) for websocket in websockets] == ["teams", "teams"]


@pytest.mark.parametrize("path", ["/auth/sessions/current", "/me"])
async def test_revoking_the_session_closes_its_socket(client, connect_websocket, goer, path):
    websocket = await connect_websocket(goer.headers)

    await client.delete(path, headers=goer.headers)

    assert await receive_close_code(websocket) == 4401


async def test_revoking_other_sessions_closes_their_sockets_only(
    client, context, factory, connect_websocket, goer
):
    own_websocket = await connect_websocket(goer.headers)
    other_websocket = await connect_websocket(await factory.create_session_headers(goer.id))

    await client.delete("/auth/sessions/others", headers=goer.headers)
    await publish_topic(context, SENTINEL_TOPIC, goer.id)

    assert await receive_close_code(other_websocket) == 4401
    assert await receive_topic(own_websocket) == SENTINEL_TOPIC


@pytest.mark.parametrize("frame", ["text", b"binary"])
async def test_client_frame_is_ignored(context, connect_websocket, goer, frame):
    websocket = await connect_websocket(goer.headers)

    await websocket.send(frame)
    await publish_topic(context, Topic.TEAMS, goer.id)

    assert await receive_topic(websocket) == "teams"


async def test_idle_socket_holds_no_database_connection(context, collect_topics):
    await collect_topics()

    assert context.engine.pool.checkedout() == 0


async def count_subscriptions(settings):
    async with Redis.from_url(settings.redis_url) as redis:
        [(_, count)] = await redis.pubsub_numsub(f"{settings.redis_key_prefix}:live_updates")
    return count


async def test_socket_adds_no_redis_subscription(settings, connect_websocket, goer):
    initial_count = await count_subscriptions(settings)

    await connect_websocket(goer.headers)

    assert await count_subscriptions(settings) == initial_count


async def test_closed_socket_leaves_no_task_running(connect_websocket, goer):
    initial_tasks = asyncio.all_tasks()
    websocket = await connect_websocket(goer.headers)

    await websocket.close()

    assert await wait_until(lambda: asyncio.all_tasks() <= initial_tasks)


async def test_prayer_reaches_a_socket_of_another_process(api_process, post_event, goer):
    async with open_websocket(api_process.base_url, goer.headers) as websocket:
        await post_event()

        assert await receive_topic(websocket) == "activity"
