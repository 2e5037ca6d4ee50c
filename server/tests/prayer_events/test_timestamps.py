from datetime import date, timedelta
from uuid import uuid4

import pytest
import time_machine
from hypothesis import HealthCheck, given, settings, strategies

from alongside.clock import get_current_time
from alongside.models.prayer_event import PrayerEvent


@pytest.mark.parametrize("sync_delay", [timedelta(hours=7), timedelta(days=90)], ids=str)
async def test_late_event_keeps_its_own_time_and_date(post_event, factory, sync_delay):
    prayed_at = get_current_time() - sync_delay

    await post_event(prayedAt=prayed_at.isoformat(), localDate=prayed_at.date().isoformat())

    [event] = await factory.list_rows(PrayerEvent)
    assert (event.prayed_at, event.local_date) == (prayed_at, prayed_at.date())


@pytest.mark.parametrize(
    "prayed_at",
    [
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00Z",
        "2099-01-01T00:00:00Z",
        "9999-12-31T23:59:59-23:59",
    ],
)
async def test_implausible_time_is_stored_as_the_current_time(post_event, factory, prayed_at):
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        await post_event(prayedAt=prayed_at)

    [event] = await factory.list_rows(PrayerEvent)
    assert event.prayed_at == now


async def test_wrong_clock_keeps_its_local_date(post_event, factory):
    await post_event(prayedAt="2099-01-01T12:00:00Z", localDate="2099-01-01")

    [event] = await factory.list_rows(PrayerEvent)
    assert event.local_date == date(2099, 1, 1)


@settings(
    derandomize=True,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    local_time=strategies.datetimes(),
    utc_offset=strategies.sampled_from(["Z", "-12:00", "+05:45", "+14:00"]),
)
async def test_any_clock_value_is_stored_and_never_in_the_future(
    post_event, factory, local_time, utc_offset
):
    event_id = uuid4()

    await post_event(
        id=str(event_id),
        prayedAt=local_time.isoformat() + utc_offset,
        localDate=local_time.date().isoformat(),
    )

    [event] = await factory.list_rows(PrayerEvent, id=event_id)
    assert event.prayed_at <= get_current_time()
