import pytest

from alongside.gateways.live_update_bus import Topic
from tests.support.live_updates import (
    open_websocket,
    publish_topic,
    receive_close_code,
    receive_topic,
    wait_for_subscription,
)
from tests.support.loopback_server import create_app_with_overrides, serve_app
from tests.support.tcp_proxy import TcpProxy

FORWARDED_TOPICS = {"activity", "memberships", "push", "stories", "stretches", "teams"}


@pytest.fixture
async def redis_proxy(settings):
    proxy = TcpProxy(settings.redis_url)
    yield proxy
    proxy.stop_forwarding()


@pytest.fixture
async def websocket(settings, redis_proxy, goer):
    """A socket to a server that started while Redis refused connections."""
    app = create_app_with_overrides(settings, redis_url=redis_proxy.url)
    async with serve_app(app) as base_url, open_websocket(base_url, goer.headers) as websocket:
        yield websocket


async def receive_all_topics(websocket):
    return {await receive_topic(websocket) for _ in FORWARDED_TOPICS}


async def test_client_refetches_everything_when_redis_first_answers(redis_proxy, websocket):
    await redis_proxy.start_forwarding()

    assert await receive_all_topics(websocket) == FORWARDED_TOPICS


async def test_client_refetches_everything_after_a_dropped_subscription(redis_proxy, websocket):
    await redis_proxy.start_forwarding()
    await receive_all_topics(websocket)

    redis_proxy.stop_forwarding()
    await redis_proxy.start_forwarding()

    assert await receive_all_topics(websocket) == FORWARDED_TOPICS


async def test_updates_are_delivered_after_a_redis_outage(context, redis_proxy, websocket, goer):
    await redis_proxy.start_forwarding()
    await receive_all_topics(websocket)

    await publish_topic(context, Topic.STORIES, goer.id)

    assert await receive_topic(websocket) == "stories"


async def test_session_revoked_during_a_redis_outage_is_closed_after_it(
    client, redis_proxy, websocket, goer
):
    await client.delete("/auth/sessions/current", headers=goer.headers)

    await redis_proxy.start_forwarding()

    assert await receive_close_code(websocket) == 4401


async def test_database_outage_closes_the_socket_with_a_retry_code(context, settings, goer):
    database_proxy = TcpProxy(settings.database_url)
    await database_proxy.start_forwarding()
    app = create_app_with_overrides(settings, database_url=database_proxy.url)

    async with serve_app(app) as base_url, open_websocket(base_url, goer.headers) as websocket:
        await wait_for_subscription(app)
        database_proxy.stop_forwarding()
        await publish_topic(context, Topic.SESSIONS, goer.id)

        assert await receive_close_code(websocket) == 1013
