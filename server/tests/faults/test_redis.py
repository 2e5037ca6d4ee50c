import pytest

from alongside.gateways.factory import create_gateways
from alongside.models.prayer_event import PrayerEvent
from tests.support.invites import preview_code, submit_unknown_codes
from tests.support.jobs import run_due_jobs
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
async def redis_proxy(settings, replace_gateways):
    """Routes the Redis connections of the app's production gateways through a proxy."""
    async with TcpProxy(settings.redis_url) as proxy:
        gateways = create_gateways(settings.model_copy(update={"redis_url": proxy.url}))
        replace_gateways(**vars(gateways))
        yield proxy
        await gateways.live_update_bus.close_connections()


@pytest.fixture
def redis_outage(redis_proxy, start_outage):
    start_outage(redis_proxy)


async def test_prayer_is_acknowledged_and_stored(redis_outage, post_event, factory):
    response = await post_event()

    assert response.status_code == 204
    assert len(await factory.list_rows(PrayerEvent)) == 1


async def test_stories_are_readable(redis_outage, client, sender, story):
    response = await client.get("/stories", headers=sender.headers)

    assert [item["id"] for item in response.json()] == [str(story.id)]


async def test_update_posted_during_an_outage_notifies_once_after_it(
    redis_outage, redis_proxy, post_story, deliver_notifications
):
    update = (await post_story()).raise_for_status().json()

    await redis_proxy.start_forwarding()

    assert await deliver_notifications() == [update["id"]]


async def test_email_requested_during_an_outage_is_sent_once_after_it(
    redis_outage, redis_proxy, email_sign_in, context, mailbox
):
    (await email_sign_in.request_email()).raise_for_status()

    await redis_proxy.start_forwarding()
    await run_due_jobs(context)

    assert len(mailbox.messages) == 1


async def test_exhausted_code_limit_holds_during_and_after_an_outage(
    redis_proxy, start_outage, client, sender, invite_code
):
    await submit_unknown_codes(client, sender, 10)

    start_outage(redis_proxy)
    outage_response = await preview_code(client, sender, invite_code)
    await redis_proxy.start_forwarding()
    later_response = await preview_code(client, sender, invite_code)

    assert get_error(outage_response) == (503, "service_unavailable")
    assert get_error(later_response) == (429, "invite_code_rate_limited")
