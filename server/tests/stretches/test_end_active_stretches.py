import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.stretch import Stretch, StretchState
from alongside.stretches.service import end_active_stretches


@pytest.fixture
async def second_sender(factory, team):
    return await factory.create_sender(team)


@pytest.fixture
async def active_stretches(post_stretch, second_sender, second_team):
    await post_stretch()
    await post_stretch(second_sender)
    await post_stretch(teamId=str(second_team.id))


async def end_stretches(context, **filters):
    async with context.open_transaction() as session:
        await end_active_stretches(session, **filters)


async def list_ended_team_and_sender_ids(factory):
    stretches = await factory.list_rows(Stretch, state=StretchState.ENDED)
    return {(stretch.team_id, stretch.sender_user_id) for stretch in stretches}


async def test_team_filter_ends_the_stretch_of_each_sender(
    context, factory, team, sender, second_sender, active_stretches
):
    await end_stretches(context, team_id=team.id)

    expected = {(team.id, sender.id), (team.id, second_sender.id)}
    assert await list_ended_team_and_sender_ids(factory) == expected


async def test_sender_filter_ends_the_stretch_for_each_team(
    context, factory, team, second_team, sender, active_stretches
):
    await end_stretches(context, sender_user_ids=[sender.id])

    expected = {(team.id, sender.id), (second_team.id, sender.id)}
    assert await list_ended_team_and_sender_ids(factory) == expected


async def test_both_filters_end_one_stretch(context, factory, team, sender, active_stretches):
    await end_stretches(context, team_id=team.id, sender_user_ids=[sender.id])

    assert await list_ended_team_and_sender_ids(factory) == {(team.id, sender.id)}


async def test_empty_sender_filter_ends_nothing(context, factory, team, active_stretches):
    await end_stretches(context, team_id=team.id, sender_user_ids=[])

    assert await list_ended_team_and_sender_ids(factory) == set()


async def test_call_without_a_filter_is_rejected(context):
    with pytest.raises(ValueError, match="team_id or sender_user_ids"):
        await end_stretches(context)


async def test_ended_stretch_signals_its_sender(context, team, sender, stretch, live_update_bus):
    await end_stretches(context, team_id=team.id)

    assert live_update_bus.get_topics(sender.id) == {Topic.STRETCHES}
