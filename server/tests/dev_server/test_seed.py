import pytest

from alongside.models.story import Story
from alongside.models.team import Team
from alongside.models.user import User
from alongside.stories.schemas import StoryUpdate
from dev.server.seed.database import seed_empty_database


@pytest.fixture(autouse=True)
async def seeded_database(context):
    await seed_empty_database(context.settings.database_url)


async def create_headers(factory, email):
    [user] = await factory.list_rows(User, email=email)
    return await factory.create_session_headers(user.id)


async def test_second_run_adds_no_team(context, factory):
    await seed_empty_database(context.settings.database_url)

    assert len(await factory.list_rows(Team)) == 3


@pytest.mark.parametrize(
    ("email", "expected_roles"),
    [
        ("goer@example.org", {"goer"}),
        ("sender@example.org", {"sender"}),
        ("both@example.org", {"goer", "sender"}),
    ],
)
async def test_login_has_the_roles_that_it_is_named_for(client, factory, email, expected_roles):
    response = await client.get("/teams", headers=await create_headers(factory, email))

    assert {team["role"] for team in response.json()} == expected_roles


async def test_sender_login_has_an_active_stretch(client, factory):
    headers = await create_headers(factory, "sender@example.org")

    response = await client.get("/stretches", headers=headers)

    assert [stretch["state"] for stretch in response.json()["stretches"]] == ["active"]


async def test_api_accepts_every_seeded_story(client, factory):
    statuses = set()
    for team in await factory.list_rows(Team):
        headers = await factory.create_session_headers(team.goer_user_id)
        for story in await factory.list_rows(Story, team_id=team.id):
            body = StoryUpdate.model_validate(story).model_dump(mode="json", by_alias=True)
            response = await client.put(f"/stories/{story.id}", headers=headers, json=body)
            statuses.add(response.status_code)

    assert statuses == {200}
