from uuid import uuid4

import pytest

from alongside.clock import get_current_time


@pytest.fixture
def post_event(client, sender, story):
    """A function that posts a prayer event for `story`. Keyword arguments override body fields."""

    def post_event(account=sender, **overrides):
        now = get_current_time()
        defaults = {
            "id": str(uuid4()),
            "teamId": str(story.team_id),
            "storyId": str(story.id),
            "prayedAt": now.isoformat(),
            "localDate": now.date().isoformat(),
        }
        return client.post("/events", json=defaults | overrides, headers=account.headers)

    return post_event


@pytest.fixture
def get_activity(client, goer, team):
    def get_activity(account=goer, **query):
        return client.get("/activity", params={"teamId": team.id} | query, headers=account.headers)

    return get_activity


@pytest.fixture
def list_activity_items(get_activity):
    async def list_activity_items(**query):
        response = await get_activity(**query)
        return response.raise_for_status().json()["items"]

    return list_activity_items
