import asyncio
from uuid import uuid4

import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.job import Job, JobKind
from alongside.models.story import Story
from alongside.models.team import MembershipStatus
from tests.support.responses import get_error

STORY_ID = str(uuid4())


async def list_notified_story_ids(factory):
    jobs = await factory.list_rows(Job, kind=JobKind.DELIVER_UPDATE)
    return [str(job.subject_id) for job in jobs]


async def test_sender_reads_a_posted_update(post_story, list_stories, sender):
    response = await post_story()

    assert await list_stories(sender) == [response.json()]


async def test_posted_update_queues_a_notification(post_story, factory):
    await post_story(id=STORY_ID)

    assert await list_notified_story_ids(factory) == [STORY_ID]


@pytest.mark.parametrize("fields", [{"kind": "starter"}, {"status": "draft"}])
async def test_starter_or_draft_queues_no_notification(post_story, factory, fields):
    (await post_story(**fields)).raise_for_status()

    assert await list_notified_story_ids(factory) == []


async def test_draft_update_notifies_when_it_is_published(post_story, put_story, factory):
    await post_story(id=STORY_ID, status="draft")

    await put_story(STORY_ID, status="published")

    assert await list_notified_story_ids(factory) == [STORY_ID]


async def test_retry_returns_the_same_story(post_story):
    first_response = await post_story(id=STORY_ID)

    second_response = await post_story(id=STORY_ID)

    assert second_response.raise_for_status().json() == first_response.json()


async def test_parallel_retries_notify_once(post_story, factory):
    responses = await asyncio.gather(*(post_story(id=STORY_ID) for _ in range(8)))

    assert {response.status_code for response in responses} == {200}
    assert await list_notified_story_ids(factory) == [STORY_ID]


async def test_retry_with_corrected_text_keeps_the_correction(post_story, list_stories, sender):
    await post_story(id=STORY_ID, title="The clinik opened")

    await post_story(id=STORY_ID, title="The clinic opened")

    assert [item["title"] for item in await list_stories(sender)] == ["The clinic opened"]


async def test_retry_does_not_restore_a_deleted_story(post_story, delete_story):
    await post_story(id=STORY_ID)
    await delete_story(STORY_ID)

    response = await post_story(id=STORY_ID)

    assert get_error(response) == (404, "story_not_found")


async def test_id_of_another_teams_story_does_not_overwrite_it(post_story, factory):
    other_team = await factory.create_team(await factory.create_account())
    other_story = await factory.create_story(other_team, title="Original")

    response = await post_story(id=str(other_story.id), kind="starter")

    assert get_error(response) == (409, "id_conflict")
    assert [story.title for story in await factory.list_rows(Story)] == ["Original"]


async def test_id_of_a_story_of_another_kind_is_a_conflict(post_story, update):
    response = await post_story(id=str(update.id), kind="starter")

    assert get_error(response) == (409, "id_conflict")


async def test_correction_queues_no_notification(put_story, factory, update):
    (await put_story(update.id, title="Corrected")).raise_for_status()

    assert await list_notified_story_ids(factory) == []


async def test_correction_keeps_the_publication_time(post_story, put_story):
    posted_story = (await post_story(id=STORY_ID)).json()

    response = await put_story(STORY_ID, title="Corrected")

    assert response.json() == posted_story | {"title": "Corrected"}


async def test_publishing_again_queues_no_notification(put_story, factory, update):
    await put_story(update.id, status="draft")

    (await put_story(update.id, status="published")).raise_for_status()

    assert await list_notified_story_ids(factory) == []


async def test_publishing_signals_active_senders(post_story, sender, live_update_bus):
    await post_story()

    assert live_update_bus.get_topics(sender.id) == {Topic.STORIES}


async def test_unpublishing_signals_active_senders(put_story, story, sender, live_update_bus):
    await put_story(story.id, status="draft")

    assert live_update_bus.get_topics(sender.id) == {Topic.STORIES}


async def test_publishing_signals_no_removed_sender(post_story, factory, team, live_update_bus):
    removed_sender = await factory.create_sender(team, MembershipStatus.REMOVED)

    (await post_story()).raise_for_status()

    assert live_update_bus.get_topics(removed_sender.id) == set()


async def test_saving_a_draft_signals_no_sender(post_story, sender, live_update_bus):
    (await post_story(status="draft")).raise_for_status()

    assert live_update_bus.get_topics(sender.id) == set()
