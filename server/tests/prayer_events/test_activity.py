from datetime import UTC, datetime
from uuid import uuid4

import pytest

from alongside.clock import get_current_time
from alongside.models.media import MediaPurpose
from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership, MembershipStatus
from alongside.models.user import User
from tests.support.responses import get_error

ANONYMOUS_FIELDS = {"membershipId": None, "senderName": None, "senderAvatarKey": None, "note": None}


@pytest.fixture
async def avatar_key(factory, sender):
    avatar = await factory.create_media(sender, purpose=MediaPurpose.AVATAR)
    await factory.update_row(User, sender.id, avatar_key=avatar.key)
    return avatar.key


@pytest.fixture
async def event(factory, story, sender, avatar_key):
    prayed_at = datetime(2026, 3, 1, 9, tzinfo=UTC)
    return await factory.create_prayer_event(story, sender, note="Amen", prayed_at=prayed_at)


async def test_item_describes_the_event(list_activity_items, event, sender, story, avatar_key):
    assert await list_activity_items() == [
        {
            "id": str(event.id),
            "membershipId": str(sender.membership_id),
            "senderName": "Ruth",
            "senderAvatarKey": str(avatar_key),
            "storyId": str(story.id),
            "storyTitle": "Who I am",
            "note": "Amen",
            "prayedAt": "2026-03-01T09:00:00Z",
        }
    ]


async def test_sender_cannot_read_activity(get_activity, sender):
    assert get_error(await get_activity(sender)) == (403, "goer_role_required")


async def test_goer_of_another_team_cannot_read_activity(get_activity, factory):
    other_goer = await factory.create_account()
    await factory.create_team(other_goer)

    assert get_error(await get_activity(other_goer)) == (403, "membership_not_active")


async def test_senders_events_for_another_team_are_excluded(
    list_activity_items, factory, sender, event
):
    other_team = await factory.create_team(await factory.create_account())
    await factory.create_membership(other_team, sender)
    await factory.create_prayer_event(await factory.create_story(other_team), sender)

    assert [item["id"] for item in await list_activity_items()] == [str(event.id)]


async def test_story_filter_excludes_other_stories(
    list_activity_items, factory, team, sender, event
):
    await factory.create_prayer_event(await factory.create_story(team), sender)

    items = await list_activity_items(storyId=event.story_id)

    assert [item["id"] for item in items] == [str(event.id)]


async def test_story_of_another_team_matches_nothing(list_activity_items, factory, sender):
    other_team = await factory.create_team(await factory.create_account())
    other_story = await factory.create_story(other_team)
    await factory.create_prayer_event(other_story, sender)

    assert await list_activity_items(storyId=other_story.id) == []


async def test_membership_filter_excludes_other_senders(
    list_activity_items, factory, team, sender, story, event
):
    await factory.create_prayer_event(story, await factory.create_sender(team))

    items = await list_activity_items(membershipId=sender.membership_id)

    assert [item["id"] for item in items] == [str(event.id)]


async def test_membership_in_another_team_matches_nothing(
    list_activity_items, factory, sender, event
):
    other_team = await factory.create_team(await factory.create_account())
    other_membership = await factory.create_membership(other_team, sender)

    assert await list_activity_items(membershipId=other_membership.id) == []


async def test_unknown_membership_matches_no_purged_sender(list_activity_items, factory, event):
    await factory.update_row(PrayerEvent, event.id, sender_user_id=None)

    assert await list_activity_items(membershipId=uuid4()) == []


async def test_event_of_a_deleted_story_has_no_title(list_activity_items, factory, event):
    await factory.update_row(Story, event.story_id, status=StoryStatus.DELETED)

    assert [item["storyTitle"] for item in await list_activity_items()] == [None]


@pytest.mark.parametrize("status", [MembershipStatus.REMOVED, MembershipStatus.LEFT])
async def test_former_senders_event_is_unchanged(
    list_activity_items, factory, sender, event, status
):
    [original_item] = await list_activity_items()

    await factory.update_row(Membership, sender.membership_id, status=status)

    assert await list_activity_items() == [original_item]


async def test_deleted_account_is_anonymous_before_the_purge(
    list_activity_items, factory, sender, event
):
    [original_item] = await list_activity_items()

    await factory.update_row(User, sender.id, deletion_requested_at=get_current_time())

    assert await list_activity_items() == [original_item | ANONYMOUS_FIELDS]


async def test_membership_of_a_deleted_account_matches_nothing(
    list_activity_items, factory, sender, event
):
    await factory.update_row(User, sender.id, deletion_requested_at=get_current_time())

    assert await list_activity_items(membershipId=sender.membership_id) == []


async def test_purged_accounts_event_stays_anonymous(list_activity_items, factory, event):
    [original_item] = await list_activity_items()

    await factory.update_row(PrayerEvent, event.id, sender_user_id=None)

    assert await list_activity_items() == [original_item | ANONYMOUS_FIELDS]
