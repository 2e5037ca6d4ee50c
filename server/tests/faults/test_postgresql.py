import asyncio
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story
from dev.server.databases import execute_maintenance_statement
from tests.support.loopback_server import create_app_with_overrides
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy

UNAVAILABLE = (503, "service_unavailable")


async def retry_until_success(send_request):
    async def is_request_successful():
        return (await send_request()).is_success

    await wait_until(is_request_successful)


@pytest.fixture
async def database_proxy(settings):
    async with TcpProxy(settings.database_url) as proxy:
        yield proxy


@pytest.fixture
async def proxied_app(settings, database_proxy):
    app = create_app_with_overrides(
        settings, database_url=database_proxy.url, database_pool_size=1, database_timeout_seconds=1
    )
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(proxied_app, settings):
    """A client of `proxied_app`, whose pool holds an open connection."""
    transport = ASGITransport(proxied_app)
    async with AsyncClient(transport=transport, base_url=settings.public_url) as client:
        await retry_until_success(lambda: client.get("/ready"))
        yield client


async def test_running_and_queued_requests_answer_503(database_proxy, start_outage, post_event):
    start_outage(database_proxy)

    async with asyncio.timeout(30):
        responses = await asyncio.gather(*(post_event() for _ in range(20)))

    assert set(map(get_error, responses)) == {UNAVAILABLE}


async def test_prayer_retried_after_an_outage_is_stored_once(
    database_proxy, start_outage, post_event, factory
):
    event_id = uuid4()
    start_outage(database_proxy)
    await post_event(id=str(event_id))

    await database_proxy.start_forwarding()
    await retry_until_success(lambda: post_event(id=str(event_id)))

    assert [row.id for row in await factory.list_rows(PrayerEvent)] == [event_id]


async def test_write_is_not_acknowledged_when_the_connection_drops_at_commit(
    proxied_app, database_proxy, post_story, factory
):
    engine = proxied_app.state.context.engine.sync_engine
    event.listen(engine, "commit", lambda connection: database_proxy.stop_forwarding())

    response = await post_story()

    assert get_error(response) == UNAVAILABLE
    assert await factory.list_rows(Story) == []


async def test_server_that_rejects_new_sessions_answers_503(proxied_app, client):
    engine = proxied_app.state.context.engine
    statement = f"ALTER DATABASE {engine.url.database} ALLOW_CONNECTIONS"
    await engine.dispose()

    await execute_maintenance_statement(f"{statement} false")
    try:
        response = await client.get("/ready")
    finally:
        await execute_maintenance_statement(f"{statement} true")

    assert get_error(response) == UNAVAILABLE
