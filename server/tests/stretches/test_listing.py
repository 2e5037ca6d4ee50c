from datetime import datetime

import pytest

from alongside.models.team import Membership, MembershipStatus, Team
from tests.support.statements import record_statements

EMPTY_LIST = {"stretches": [], "prayerEvents": []}


@pytest.fixture
def create_event(factory, story, sender):
    def create_event(local_time, **overrides):
        prayed_at = datetime.fromisoformat(local_time)
        return factory.create_prayer_event(
            story, sender, prayed_at=prayed_at, local_date=prayed_at.date(), **overrides
        )

    return create_event


@pytest.fixture
async def event(create_event):
    return await create_event("2027-02-28T23:50-05:00", note="Private")


async def get_stretch_list(client, account):
    response = await client.get("/stretches", headers=account.headers)
    return response.raise_for_status().json()


async def list_prayed_dates(client, account):
    stretch_list = await get_stretch_list(client, account)
    return [event["localDate"] for event in stretch_list["prayerEvents"]]


async def test_list_has_a_stretch_per_team(post_stretch, list_stretches, stretch, second_team):
    second_stretch = (await post_stretch(teamId=str(second_team.id))).json()

    stretch_ids = {item["id"] for item in await list_stretches()}

    assert stretch_ids == {stretch["id"], second_stretch["id"]}


async def test_recent_event_is_listed_with_its_local_date_and_no_note(client, sender, event):
    stretch_list = await get_stretch_list(client, sender)

    assert stretch_list["prayerEvents"] == [
        {
            "id": str(event.id),
            "teamId": str(event.team_id),
            "storyId": str(event.story_id),
            "prayedAt": "2027-03-01T04:50:00Z",
            "localDate": "2027-02-28",
        }
    ]


async def test_event_older_than_two_days_needs_a_stretch(client, sender, create_event):
    await create_event("2027-02-27T11:00Z")

    assert await list_prayed_dates(client, sender) == []


async def test_older_events_are_limited_to_the_dates_of_the_stretch(
    client, sender, stretch, create_event, time_machine
):
    for local_date in ["2027-02-28", "2027-03-01", "2027-03-07", "2027-03-08"]:
        await create_event(f"{local_date}T23:50-05:00")

    time_machine.move_to("2027-04-01T12:00:00Z")

    assert await list_prayed_dates(client, sender) == ["2027-03-01", "2027-03-07"]


async def test_stretch_does_not_include_older_events_of_another_team(
    client, sender, post_stretch, second_team, create_event, time_machine
):
    await post_stretch(teamId=str(second_team.id))
    await create_event("2027-03-01T12:00Z")

    time_machine.move_to("2027-03-06T12:00:00Z")

    assert await list_prayed_dates(client, sender) == []


async def test_only_the_latest_event_of_a_date_is_listed(client, sender, create_event):
    await create_event("2027-03-01T08:00Z")
    latest_event = await create_event("2027-03-01T11:00Z")
    await create_event("2027-03-01T09:00Z")

    stretch_list = await get_stretch_list(client, sender)

    assert [event["id"] for event in stretch_list["prayerEvents"]] == [str(latest_event.id)]


async def test_goer_gets_nothing_of_a_sender(client, goer, stretch, event):
    assert await get_stretch_list(client, goer) == EMPTY_LIST


async def test_removed_sender_gets_nothing(client, factory, sender, stretch, event):
    await factory.update_row(Membership, sender.membership_id, status=MembershipStatus.REMOVED)

    assert await get_stretch_list(client, sender) == EMPTY_LIST


async def test_archived_team_is_not_listed(client, factory, team, sender, stretch, event):
    await factory.update_row(Team, team.id, archived=True)

    assert await get_stretch_list(client, sender) == EMPTY_LIST


async def test_several_teams_take_three_statements(
    client, context, sender, post_stretch, stretch, second_team
):
    await post_stretch(teamId=str(second_team.id))

    with record_statements(context) as statements:
        await get_stretch_list(client, sender)

    assert len(statements) == 3
