import asyncio

import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.stories.starter_set import create_starter_drafts
from tests.support.responses import get_error


@pytest.fixture
async def drafts(context, team, goer, list_stories):
    async with context.open_session() as session:
        await create_starter_drafts(session, team.id)
    return await list_stories(goer)


async def test_initial_drafts_follow_the_templates_in_order(drafts):
    assert [draft["template"] for draft in drafts] == ["introduction", "work", "needs"]


async def test_initial_drafts_have_no_publishable_text(drafts):
    contents = [(draft["title"], draft["steps"], draft["prayerPrompt"]) for draft in drafts]

    assert contents == [("", [], "")] * 3


async def test_initial_drafts_have_different_scenes(drafts):
    assert len({draft["scene"] for draft in drafts}) == 3


async def test_sender_gets_only_the_published_starter(put_story, list_stories, sender, drafts):
    await put_story(drafts[1]["id"], status="published")

    assert [item["id"] for item in await list_stories(sender)] == [drafts[1]["id"]]


async def test_new_starter_comes_last_after_a_deletion(post_story, delete_story, create_starters):
    starters = await create_starters(4)
    await delete_story(starters[0].id)

    response = await post_story(kind="starter")

    assert response.json()["order"] > starters[-1].order


async def test_eighth_starter_is_refused(post_story, create_starters):
    await create_starters(7)

    response = await post_story(kind="starter", status="draft")

    assert get_error(response) == (409, "starter_set_full")


async def test_retry_of_the_seventh_starter_succeeds(post_story, create_starters):
    starters = await create_starters(7)

    response = await post_story(kind="starter", id=str(starters[-1].id))

    assert response.status_code == 200


async def test_full_starter_set_does_not_block_an_update(post_story, create_starters):
    await create_starters(7)

    assert (await post_story(kind="update")).status_code == 200


async def test_maximum_excludes_updates_and_deleted_starters(
    post_story, delete_story, create_starters, update
):
    starters = await create_starters(7)
    await delete_story(starters[0].id)

    assert (await post_story(kind="starter")).status_code == 200


async def test_parallel_additions_stop_at_seven(post_story, list_stories, goer, drafts):
    await asyncio.gather(*(post_story(kind="starter") for _ in range(10)))

    assert [item["order"] for item in await list_stories(goer)] == list(range(7))


async def test_deleting_one_of_three_starters_is_refused(delete_story, drafts):
    response = await delete_story(drafts[0]["id"])

    assert get_error(response) == (409, "starter_set_at_minimum")


async def test_retry_of_the_deletion_that_left_three_succeeds(delete_story, create_starters):
    starters = await create_starters(4)
    await delete_story(starters[0].id)

    assert (await delete_story(starters[0].id)).status_code == 204


async def test_parallel_deletions_stop_at_three(delete_story, list_stories, goer, create_starters):
    starters = await create_starters(7)

    await asyncio.gather(*(delete_story(starter.id) for starter in starters))

    assert len(await list_stories(goer)) == 3


async def test_sender_gets_the_new_order(put_starter_order, list_stories, sender, create_starters):
    first, second, third = await create_starters(3)

    await put_starter_order([third, first, second])

    story_ids = [item["id"] for item in await list_stories(sender)]
    assert story_ids == [str(third.id), str(first.id), str(second.id)]


async def test_reordering_signals_senders(put_starter_order, story, sender, live_update_bus):
    await put_starter_order([story])

    assert live_update_bus.get_topics(sender.id) == {Topic.STORIES}


@pytest.mark.parametrize(
    "indexes", [[0, 1], [0, 1, 2, 2], [0, 1, 2, 3]], ids=["missing", "repeated", "not_a_starter"]
)
async def test_order_that_differs_from_the_starter_set_is_refused(
    put_starter_order, create_starters, update, indexes
):
    stories = [*await create_starters(3), update]

    response = await put_starter_order([stories[index] for index in indexes])

    assert get_error(response) == (409, "starter_order_stale")
