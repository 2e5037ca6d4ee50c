from unittest.mock import ANY

import pytest

from tests.support.invites import get_use_count, list_membership_statuses, preview_code


@pytest.fixture
async def used_up_code(factory, team, story):
    return (await factory.create_invite_code(team, uses=200)).code


async def test_preview_reveals_only_the_team_name_and_goer_name(client, invitee, invite_code):
    response = await preview_code(client, invitee, invite_code)

    assert response.json() == {
        "relation": "none",
        "teamName": "Highland Clinic",
        "goerName": "Hannah",
        "requiresApproval": False,
        "previewToken": ANY,
    }


async def test_preview_does_not_join(client, factory, invitee, invite_code):
    await preview_code(client, invitee, invite_code)

    assert await list_membership_statuses(factory, invitee) == []
    assert await get_use_count(factory, invite_code) == 0


@pytest.mark.parametrize(
    ("status", "expected_relation"), [("active", "sender"), ("pending", "pending")]
)
async def test_current_sender_is_recognized_with_a_used_up_code(
    client, factory, team, used_up_code, status, expected_relation
):
    sender = await factory.create_sender(team, status)

    response = await preview_code(client, sender, used_up_code)

    assert response.json()["relation"] == expected_relation


async def test_goer_is_recognized_with_a_used_up_code(client, goer, used_up_code):
    response = await preview_code(client, goer, used_up_code)

    assert response.json()["relation"] == "goer"


async def test_sender_who_left_has_no_relation(client, factory, team, invite_code):
    sender = await factory.create_sender(team, "left")

    response = await preview_code(client, sender, invite_code)

    assert response.json()["relation"] == "none"


async def test_goer_of_another_team_has_no_relation(client, factory, invitee, invite_code):
    await factory.create_team(invitee)

    response = await preview_code(client, invitee, invite_code)

    assert response.json()["relation"] == "none"
