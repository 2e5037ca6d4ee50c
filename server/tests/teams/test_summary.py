from datetime import datetime

import pytest
import time_machine

from alongside.models.team import MembershipStatus

# Daylight saving time started in New York on the day before.
CURRENT_TIME = datetime.fromisoformat("2027-03-15T12:00Z")


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(CURRENT_TIME):
        yield


@pytest.fixture
async def get_summary(client, factory, goer, team):
    await factory.create_invite_code(team, uses=45, max_uses=50)

    async def get_summary(timezone="UTC"):
        response = await client.get(
            f"/teams/{team.id}/summary", params={"timezone": timezone}, headers=goer.headers
        )
        return response.json()

    return get_summary


def list_dates_with_prayers(summary):
    return [day["date"] for day in summary["dailyPrayerCounts"] if day["prayerCount"]]


async def test_member_counts_exclude_the_goer_and_former_senders(
    get_summary, factory, team, sender
):
    for status in MembershipStatus:
        await factory.create_sender(team, status)

    summary = await get_summary()

    assert (summary["senderCount"], summary["pendingCount"]) == (2, 1)


async def test_invite_figures_come_from_the_live_code(get_summary, factory, team):
    await factory.create_invite_code(team, uses=7, revoked_at=CURRENT_TIME)

    summary = await get_summary()

    assert (summary["inviteUses"], summary["inviteMaxUses"]) == (45, 50)


async def test_team_without_prayers_has_seven_empty_days(get_summary):
    summary = await get_summary()

    assert summary["dailyPrayerCounts"] == [
        {"date": f"2027-03-{day:02}", "prayerCount": 0} for day in range(9, 16)
    ]


async def test_sender_who_prayed_twice_counts_as_one_sender(get_summary, factory, story, sender):
    await factory.create_prayer_event(story, sender)
    await factory.create_prayer_event(story, sender)

    summary = await get_summary()

    assert (summary["weeklyPrayerCount"], summary["weeklySenderCount"]) == (2, 1)


async def test_prayers_for_another_team_are_not_counted(get_summary, factory, sender):
    other_team = await factory.create_team(await factory.create_account())
    await factory.create_prayer_event(await factory.create_story(other_team), sender)

    assert (await get_summary())["weeklyPrayerCount"] == 0


@pytest.mark.parametrize(
    ("timezone", "prayed_at", "expected_dates"),
    [
        ("America/New_York", "2027-03-09T04:59Z", []),
        ("America/New_York", "2027-03-09T05:00Z", ["2027-03-09"]),
        ("America/New_York", "2027-03-15T03:59Z", ["2027-03-14"]),
        ("America/New_York", "2027-03-15T04:00Z", ["2027-03-15"]),
        ("Pacific/Kiritimati", "2027-03-15T10:00Z", ["2027-03-16"]),
    ],
)
async def test_days_follow_the_requested_time_zone(
    get_summary, factory, story, sender, timezone, prayed_at, expected_dates
):
    await factory.create_prayer_event(story, sender, prayed_at=datetime.fromisoformat(prayed_at))

    assert list_dates_with_prayers(await get_summary(timezone)) == expected_dates


async def test_unknown_time_zone_is_refused(get_summary):
    assert (await get_summary("Mars/Olympus"))["code"] == "invalid_request"
