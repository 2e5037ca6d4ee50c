import pytest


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
