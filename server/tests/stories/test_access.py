from uuid import uuid4

import pytest

from alongside.models.team import Team
from tests.support.responses import get_error


@pytest.fixture(params=["create", "update", "delete", "reorder"])
def send_story_write(request, post_story, put_story, delete_story, put_starter_order, update):
    """Each route that changes stories, as a function of the calling account."""
    functions_by_name = {
        "create": post_story,
        "update": lambda account: put_story(update.id, account),
        "delete": lambda account: delete_story(update.id, account),
        "reorder": lambda account: put_starter_order([], account),
    }
    return functions_by_name[request.param]


async def test_sender_cannot_change_stories(send_story_write, sender):
    assert get_error(await send_story_write(sender)) == (403, "goer_role_required")


async def test_goer_of_another_team_cannot_change_stories(send_story_write, factory):
    other_goer = await factory.create_account()
    await factory.create_team(other_goer)

    assert get_error(await send_story_write(other_goer)) == (403, "membership_not_active")


async def test_archived_team_refuses_story_changes(send_story_write, factory, team, goer):
    await factory.update_row(Team, team.id, archived=True)

    assert get_error(await send_story_write(goer)) == (403, "membership_not_active")


async def test_unknown_story_is_not_found(put_story):
    assert get_error(await put_story(uuid4())) == (404, "story_not_found")
