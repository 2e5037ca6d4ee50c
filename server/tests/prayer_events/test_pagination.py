from datetime import timedelta
from uuid import UUID

import pytest

from alongside.clock import get_current_time
from tests.support.responses import get_error


@pytest.fixture
def create_event_ids(factory, story, sender):
    """A function that creates `count` events, `interval` apart, and returns them newest first."""

    async def create_event_ids(count, interval=timedelta(microseconds=1)):
        now = get_current_time()
        events = [
            await factory.create_prayer_event(story, sender, prayed_at=now - index * interval)
            for index in range(count)
        ]
        return [str(event.id) for event in events]

    return create_event_ids


async def collect_event_ids(get_activity, **query):
    page = (await get_activity(**query)).json()
    event_ids = [item["id"] for item in page["items"]]
    if page["nextCursor"]:
        event_ids += await collect_event_ids(get_activity, **query | {"cursor": page["nextCursor"]})
    return event_ids


@pytest.mark.parametrize("limit", [1, 2, 5, 6])
async def test_pages_hold_every_event_newest_first(get_activity, create_event_ids, limit):
    event_ids = await create_event_ids(5)

    assert await collect_event_ids(get_activity, limit=limit) == event_ids


async def test_events_with_equal_timestamps_appear_once(get_activity, create_event_ids):
    event_ids = await create_event_ids(5, interval=timedelta(0))

    assert sorted(await collect_event_ids(get_activity, limit=2)) == sorted(event_ids)


async def test_new_event_does_not_shift_later_pages(get_activity, post_event, create_event_ids):
    event_ids = await create_event_ids(4)
    cursor = (await get_activity(limit=2)).json()["nextCursor"]

    await post_event()

    assert await collect_event_ids(get_activity, cursor=cursor) == event_ids[2:]


async def test_full_last_page_has_no_cursor(get_activity, create_event_ids):
    await create_event_ids(2)

    assert (await get_activity(limit=2)).json()["nextCursor"] is None


async def test_default_page_size_is_50(list_activity_items, create_event_ids):
    await create_event_ids(51)

    assert len(await list_activity_items()) == 50


@pytest.mark.parametrize(
    "query",
    [
        {"cursor": "undefined"},
        {"cursor": "\0"},
        {"cursor": "20260301T090000000000_1"},
        {"cursor": f"20261301T090000000000_{UUID(int=1)}"},
        {"limit": 0},
        {"limit": 201},
    ],
)
async def test_malformed_page_parameter_is_refused(get_activity, query):
    assert get_error(await get_activity(**query)) == (422, "invalid_request")
