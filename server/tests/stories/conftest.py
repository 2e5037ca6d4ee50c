import pytest

from alongside.models.story import StoryKind
from tests.support.request_bodies import STORY_CONTENT


@pytest.fixture
def put_story(client, goer):
    def put_story(story_id, account=goer, **overrides):
        body = STORY_CONTENT | overrides
        return client.put(f"/stories/{story_id}", json=body, headers=account.headers)

    return put_story


@pytest.fixture
def delete_story(client, goer):
    def delete_story(story_id, account=goer):
        return client.delete(f"/stories/{story_id}", headers=account.headers)

    return delete_story


@pytest.fixture
def list_stories(client):
    async def list_stories(account):
        response = await client.get("/stories", headers=account.headers)
        return response.raise_for_status().json()

    return list_stories


@pytest.fixture
def create_starters(factory, team):
    async def create_starters(count):
        return [await factory.create_story(team, order=order) for order in range(count)]

    return create_starters


@pytest.fixture
async def update(factory, team):
    return await factory.create_story(team, kind=StoryKind.UPDATE, order=None)


@pytest.fixture
def put_starter_order(client, goer, team):
    def put_starter_order(stories, account=goer):
        body = {"storyIds": [str(story.id) for story in stories]}
        return client.put(f"/teams/{team.id}/starter-order", json=body, headers=account.headers)

    return put_starter_order
