from alongside.gateways.live_update_bus import Topic
from alongside.models.story import Story, StoryStatus
from tests.support.responses import get_error


async def test_deleted_story_is_listed_for_nobody(delete_story, list_stories, goer, sender, update):
    await delete_story(update.id)

    assert await list_stories(sender) == []
    assert await list_stories(goer) == []


async def test_deletion_erases_the_text(delete_story, factory, update):
    await delete_story(update.id)

    [story] = await factory.list_rows(Story, status=StoryStatus.DELETED)
    assert (story.title, story.steps, story.prayer_prompt) == ("", [], "")


async def test_deleted_story_cannot_be_edited(delete_story, put_story, update):
    await delete_story(update.id)

    assert get_error(await put_story(update.id)) == (404, "story_not_found")


async def test_deletion_signals_senders(delete_story, sender, update, live_update_bus):
    await delete_story(update.id)

    assert live_update_bus.get_topics(sender.id) == {Topic.STORIES}


async def test_deletion_signals_the_goers_activity(delete_story, goer, update, live_update_bus):
    await delete_story(update.id)

    assert Topic.ACTIVITY in live_update_bus.get_topics(goer.id)
