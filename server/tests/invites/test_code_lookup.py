"""Preview and redeem accept and refuse the same codes."""

import pytest

from alongside.clock import get_current_time
from alongside.models.story import Story, StoryStatus
from alongside.models.team import MembershipStatus, Team
from tests.support.invites import UNKNOWN_CODE, preview_code, redeem_code, regenerate_invite

NOT_ACTIVE_BODY = {"code": "invite_code_not_active", "detail": "invite code is not active"}

pytestmark = pytest.mark.parametrize("submit_code", [preview_code, redeem_code])


def assert_not_active(response):
    assert (response.status_code, response.json()) == (404, NOT_ACTIVE_BODY)


@pytest.mark.parametrize(
    "typed_code",
    [
        "k7mq4xra",
        " K7MQ 4XRA\n",
        "k7mq-4XRA",
        "K7MQ\N{EN DASH}4XRA",
        "\N{ZERO WIDTH SPACE}K7MQ\N{NO-BREAK SPACE}4XRA",
        "\N{FULLWIDTH LATIN SMALL LETTER K}\N{FULLWIDTH DIGIT SEVEN}MQ4XRA",
    ],
)
async def test_code_is_accepted_as_typed(client, invitee, invite_code, submit_code, typed_code):
    response = await submit_code(client, invitee, typed_code)

    assert response.status_code == 200


@pytest.mark.parametrize("code", [UNKNOWN_CODE, "", "K7MQ4XR", "K7MQ4XRAA", "K7MQ%", "\0"])
async def test_unknown_code_is_not_active(client, invitee, invite_code, submit_code, code):
    assert_not_active(await submit_code(client, invitee, code))


async def test_oversized_code_is_an_invalid_request(client, invitee, submit_code):
    response = await submit_code(client, invitee, "A" * 101)

    assert response.json()["code"] == "invalid_request"


async def test_revoked_code_is_not_active(client, factory, team, story, invitee, submit_code):
    invite_code = await factory.create_invite_code(team, revoked_at=get_current_time())

    assert_not_active(await submit_code(client, invitee, invite_code.code))


async def test_used_up_code_is_not_active(client, factory, team, story, invitee, submit_code):
    invite_code = await factory.create_invite_code(team, uses=200)

    assert_not_active(await submit_code(client, invitee, invite_code.code))


async def test_used_up_code_is_not_active_for_a_sender_who_left(
    client, factory, team, story, submit_code
):
    invite_code = await factory.create_invite_code(team, uses=200)
    sender = await factory.create_sender(team, MembershipStatus.LEFT)

    assert_not_active(await submit_code(client, sender, invite_code.code))


async def test_code_is_not_active_for_a_removed_sender(
    client, factory, team, invite_code, submit_code
):
    sender = await factory.create_sender(team, MembershipStatus.REMOVED)

    assert_not_active(await submit_code(client, sender, invite_code))


async def test_regenerated_code_is_not_active_for_a_removed_sender(
    client, factory, goer, team, invite_code, submit_code
):
    sender = await factory.create_sender(team, MembershipStatus.REMOVED)
    invite = (await regenerate_invite(client, goer, team)).json()

    assert_not_active(await submit_code(client, sender, invite["code"]))


async def test_code_of_an_archived_team_is_not_active_even_for_its_sender(
    client, factory, team, sender, invite_code, submit_code
):
    await factory.update_row(Team, team.id, archived=True)

    assert_not_active(await submit_code(client, sender, invite_code))


async def test_code_is_not_active_when_only_another_team_has_a_published_story(
    client, factory, story, invitee, invite_code, submit_code
):
    await factory.create_story(await factory.create_team(invitee))
    await factory.update_row(Story, story.id, status=StoryStatus.DRAFT)

    assert_not_active(await submit_code(client, invitee, invite_code))
