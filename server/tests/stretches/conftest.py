from uuid import uuid4

import pytest


@pytest.fixture(autouse=True)
def initial_time(time_machine):
    """Start on the first day of the default stretch, at 07:00 in New York."""
    time_machine.move_to("2027-03-01T12:00:00Z")


@pytest.fixture
def post_stretch(client, sender, team):
    """A function that posts a daily stretch. Keyword arguments override body fields."""

    def post_stretch(account=sender, **overrides):
        defaults = {
            "id": str(uuid4()),
            "teamId": str(team.id),
            "startDate": "2027-03-01",
            "endDate": "2027-03-07",
            "cadence": "daily",
            "reminderTime": "08:00",
            "timezone": "America/New_York",
        }
        return client.post("/stretches", json=defaults | overrides, headers=account.headers)

    return post_stretch


@pytest.fixture
async def stretch(post_stretch):
    return (await post_stretch()).raise_for_status().json()


@pytest.fixture
def patch_stretch(client, sender, stretch):
    def patch_stretch(account=sender, **changes):
        return client.patch(f"/stretches/{stretch['id']}", json=changes, headers=account.headers)

    return patch_stretch


@pytest.fixture
def list_stretches(client, sender):
    async def list_stretches(account=sender):
        response = await client.get("/stretches", headers=account.headers)
        return response.json()["stretches"]

    return list_stretches
