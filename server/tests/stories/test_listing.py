from datetime import UTC, datetime

import pytest

from alongside.models.story import StoryKind, StoryStatus
from alongside.models.team import MembershipStatus, Team
from tests.support.statements import record_statements


async def test_sender_gets_the_stories_of_every_joined_team(list_stories, factory, sender, story):
    other_team = await factory.create_team(await factory.create_account())
    await factory.create_membership(other_team, sender)
    other_story = await factory.create_story(other_team)

    stories = await list_stories(sender)

    assert {item["id"] for item in stories} == {str(story.id), str(other_story.id)}


async def test_non_member_gets_no_stories(list_stories, factory, story):
    assert await list_stories(await factory.create_account()) == []


@pytest.mark.parametrize(
    "status", [MembershipStatus.PENDING, MembershipStatus.REMOVED, MembershipStatus.LEFT]
)
async def test_inactive_member_gets_no_stories(list_stories, factory, team, story, status):
    assert await list_stories(await factory.create_sender(team, status)) == []


async def test_archived_team_has_no_stories(list_stories, factory, team, sender, story):
    await factory.update_row(Team, team.id, archived=True)

    assert await list_stories(sender) == []


async def test_goer_gets_drafts(list_stories, factory, team, goer):
    draft = await factory.create_story(team, status=StoryStatus.DRAFT)

    assert [item["id"] for item in await list_stories(goer)] == [str(draft.id)]


async def test_sender_who_is_goer_of_another_team_gets_no_drafts(
    list_stories, factory, team, sender
):
    await factory.create_team(sender)
    await factory.create_story(team, status=StoryStatus.DRAFT)

    assert await list_stories(sender) == []


async def test_starters_in_order_precede_updates_newest_first(list_stories, factory, team, sender):
    await factory.create_story(team, title="Older update", kind=StoryKind.UPDATE, order=None)
    await factory.create_story(team, title="Starter 2", order=1)
    await factory.create_story(team, title="Starter 1", order=0)
    await factory.create_story(team, title="Newer update", kind=StoryKind.UPDATE, order=None)

    titles = [item["title"] for item in await list_stories(sender)]

    assert titles == ["Starter 1", "Starter 2", "Newer update", "Older update"]


async def test_story_has_the_callers_prayer_totals(list_stories, factory, sender, story):
    for day in (2, 1):
        prayed_at = datetime(2026, 3, day, tzinfo=UTC)
        await factory.create_prayer_event(story, sender, prayed_at=prayed_at)

    [item] = await list_stories(sender)

    assert (item["prayerCount"], item["lastPrayedAt"]) == (2, "2026-03-02T00:00:00Z")


async def test_prayer_totals_exclude_other_senders(list_stories, factory, team, sender, story):
    await factory.create_prayer_event(story, await factory.create_sender(team))

    [item] = await list_stories(sender)

    assert (item["prayerCount"], item["lastPrayedAt"]) == (0, None)


async def test_six_teams_take_two_statements(list_stories, context, factory, sender):
    for _ in range(6):
        other_team = await factory.create_team(await factory.create_account())
        await factory.create_membership(other_team, sender)
        await factory.create_story(other_team)

    with record_statements(context) as statements:
        await list_stories(sender)

    assert len(statements) == 2
