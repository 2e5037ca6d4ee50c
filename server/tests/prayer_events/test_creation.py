import asyncio
from uuid import uuid4

import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story, StoryKind, StoryStatus
from alongside.models.team import MembershipStatus, Team
from tests.support.responses import get_error

EVENT_ID = str(uuid4())


async def test_goer_sees_the_sender_story_and_note(post_event, list_activity_items):
    await post_event(note="Praying for the clinic")

    [item] = await list_activity_items()
    expected = {"senderName": "Ruth", "storyTitle": "Who I am", "note": "Praying for the clinic"}
    assert item.items() >= expected.items()


async def test_parallel_retries_store_one_event(post_event, list_activity_items):
    responses = await asyncio.gather(*(post_event(id=EVENT_ID) for _ in range(8)))

    assert {response.status_code for response in responses} == {204}
    assert [item["id"] for item in await list_activity_items()] == [EVENT_ID]


async def test_retry_leaves_the_event_unchanged(post_event, list_activity_items):
    await post_event(id=EVENT_ID, note="First")
    [original_item] = await list_activity_items()

    await post_event(id=EVENT_ID, note="Second")

    assert await list_activity_items() == [original_item]


async def test_id_of_another_senders_event_does_not_overwrite_it(post_event, factory, team, sender):
    await post_event(id=EVENT_ID, note="Private")

    await post_event(await factory.create_sender(team), id=EVENT_ID, note="Replacement")

    [event] = await factory.list_rows(PrayerEvent)
    assert (event.sender_user_id, event.note) == (sender.id, "Private")


async def test_id_of_another_senders_event_reveals_only_the_conflict(post_event, factory, team):
    await post_event(id=EVENT_ID, note="Private")

    response = await post_event(await factory.create_sender(team), id=EVENT_ID)

    assert get_error(response) == (409, "id_conflict")
    assert "Private" not in response.text


async def test_story_deleted_meanwhile_is_accepted(post_event, client, factory, team, goer):
    update = await factory.create_story(team, kind=StoryKind.UPDATE)
    (await client.delete(f"/stories/{update.id}", headers=goer.headers)).raise_for_status()

    await post_event(storyId=str(update.id))

    assert len(await factory.list_rows(PrayerEvent, story_id=update.id)) == 1


async def test_story_unpublished_meanwhile_is_accepted(post_event, factory, story):
    await factory.update_row(Story, story.id, status=StoryStatus.DRAFT)

    assert (await post_event()).status_code == 204


async def test_never_published_story_is_not_found(post_event, factory, story):
    await factory.update_row(Story, story.id, status=StoryStatus.DRAFT, published_at=None)

    assert get_error(await post_event()) == (404, "story_not_found")


async def test_unknown_story_is_not_found(post_event):
    assert get_error(await post_event(storyId=str(uuid4()))) == (404, "story_not_found")


async def test_story_of_another_joined_team_is_not_found(post_event, factory, sender):
    other_team = await factory.create_team(await factory.create_account())
    await factory.create_membership(other_team, sender)
    other_story = await factory.create_story(other_team)

    response = await post_event(storyId=str(other_story.id))

    assert get_error(response) == (404, "story_not_found")


@pytest.mark.parametrize(
    "status", [MembershipStatus.PENDING, MembershipStatus.REMOVED, MembershipStatus.LEFT]
)
async def test_inactive_member_is_refused(post_event, factory, team, status):
    response = await post_event(await factory.create_sender(team, status))

    assert get_error(response) == (403, "membership_not_active")


async def test_archived_team_is_refused(post_event, factory, team):
    await factory.update_row(Team, team.id, archived=True)

    assert get_error(await post_event()) == (403, "membership_not_active")


async def test_goer_of_the_team_is_refused(post_event, goer):
    assert get_error(await post_event(goer)) == (403, "sender_role_required")


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        pytest.param(None, None, id="null"),
        pytest.param(" \n", None, id="blank"),
        pytest.param(" Am\0en ", "Amen", id="nul_and_padding"),
        pytest.param("🙏" * 500 + "\n", "🙏" * 500, id="500_code_points"),
    ],
)
async def test_note_is_stored_as_trimmed_text(post_event, list_activity_items, note, expected):
    await post_event(note=note)

    assert [item["note"] for item in await list_activity_items()] == [expected]


async def test_note_of_501_characters_is_refused(post_event):
    assert get_error(await post_event(note="a" * 501)) == (422, "invalid_request")


async def test_event_signals_only_the_goer_and_its_sender(
    post_event, factory, team, goer, sender, live_update_bus
):
    await factory.create_sender(team)

    await post_event()

    user_ids_by_topic = {update.topic: update.user_ids for update in live_update_bus.updates}
    assert user_ids_by_topic == {Topic.ACTIVITY: [goer.id], Topic.STRETCHES: [sender.id]}
