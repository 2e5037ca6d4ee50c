import pytest

from alongside.gateways.live_update_bus import Topic


async def rename_team(client, goer, team, name):
    return await client.patch(f"/teams/{team.id}", json={"name": name}, headers=goer.headers)


async def test_sender_sees_the_new_name(client, goer, team, sender):
    await rename_team(client, goer, team, "Valley Clinic")

    response = await client.get("/teams", headers=sender.headers)
    assert response.json()[0]["name"] == "Valley Clinic"


async def test_name_below_the_minimum_length_is_refused(client, goer, team):
    response = await rename_team(client, goer, team, "ab")

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("status", "expected_topics"),
    [("active", {Topic.TEAMS}), ("pending", {Topic.TEAMS}), ("left", set()), ("removed", set())],
)
async def test_rename_signals_current_members_only(
    client, factory, goer, team, live_update_bus, status, expected_topics
):
    sender = await factory.create_sender(team, status)

    await rename_team(client, goer, team, "Valley Clinic")

    assert live_update_bus.get_topics(sender.id) == expected_topics
