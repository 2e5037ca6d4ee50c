from tests.support.statements import record_statements


async def test_listing_six_teams_takes_at_most_three_statements(client, context, factory, sender):
    for _ in range(5):
        other_team = await factory.create_team(await factory.create_account())
        await factory.create_membership(other_team, sender)

    with record_statements(context) as statements:
        response = await client.get("/teams", headers=sender.headers)

    assert len(response.json()) == 6
    assert len(statements) <= 3
