import asyncio

import pytest

from alongside.models.story import Story
from alongside.models.team import InviteCode, Team
from tests.support.responses import get_error


async def create_team(client, account, **fields):
    body = {"name": "River School", "displayName": "Han", **fields}
    return await client.post("/teams", json=body, headers=account.headers)


async def test_creator_becomes_the_active_goer(client, goer):
    team = (await create_team(client, goer)).json()

    assert (team["name"], team["role"], team["status"]) == ("River School", "goer", "active")


async def test_display_name_replaces_the_name_of_the_account(client, goer):
    response = await create_team(client, goer, displayName="Sparrow")

    assert response.json()["goerName"] == "Sparrow"


async def test_new_team_has_three_draft_starter_stories(client, factory, goer):
    await create_team(client, goer)

    stories = await factory.list_rows(Story)
    assert [(story.kind, story.status) for story in stories] == [("starter", "draft")] * 3


async def test_new_team_has_an_unused_code_for_200_senders(client, factory, goer):
    await create_team(client, goer)

    [invite_code] = await factory.list_rows(InviteCode)
    assert (invite_code.uses, invite_code.max_uses) == (0, 200)


async def test_retried_request_returns_the_same_team(client, goer):
    first_response = await create_team(client, goer)

    second_response = await create_team(client, goer)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_parallel_requests_create_one_team(client, factory, goer):
    responses = await asyncio.gather(*(create_team(client, goer) for _ in range(5)))

    [team] = await factory.list_rows(Team)
    assert {response.json()["id"] for response in responses} == {str(team.id)}


async def test_second_team_is_refused(client, goer, team):
    response = await create_team(client, goer)

    assert get_error(response) == (409, "team_already_exists")


async def test_sender_keeps_the_membership_after_creating_a_team(client, sender):
    await create_team(client, sender)

    response = await client.get("/teams", headers=sender.headers)
    assert [team["role"] for team in response.json()] == ["sender", "goer"]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("  Oak  ", "Oak"), ("O\0ak", "Oak"), ("🌿" * 60, "🌿" * 60)],
    ids=["padded", "nul", "longest"],
)
async def test_valid_name_is_stored_as_trimmed_text(client, goer, name, expected_name):
    response = await create_team(client, goer, name=name)

    assert response.json()["name"] == expected_name


@pytest.mark.parametrize(
    "fields",
    [{"name": " ab "}, {"name": "a" * 61}, {"displayName": " "}, {"displayName": "a" * 41}],
)
async def test_name_outside_its_length_limits_is_refused(client, goer, fields):
    response = await create_team(client, goer, **fields)

    assert response.json()["code"] == "invalid_request"
