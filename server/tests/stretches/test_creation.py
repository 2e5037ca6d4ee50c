import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from alongside.gateways.live_update_bus import LiveUpdate, Topic
from alongside.models.stretch import Stretch
from alongside.models.team import MembershipStatus
from tests.support.responses import get_error


async def test_new_stretch_is_active_with_the_chosen_schedule(post_stretch):
    schedule = {"endDate": "2027-03-14", "cadence": "every2", "reminderTime": "23:59"}

    response = await post_stretch(**schedule)

    assert response.json().items() >= (schedule | {"state": "active"}).items()


async def test_second_active_stretch_is_refused(post_stretch, stretch):
    assert get_error(await post_stretch()) == (409, "stretch_already_active")


async def test_parallel_starts_admit_one_stretch(post_stretch):
    responses = await asyncio.gather(*(post_stretch() for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 7}


async def test_parallel_retries_store_one_stretch(post_stretch, factory):
    stretch_id = uuid4()

    responses = await asyncio.gather(*(post_stretch(id=str(stretch_id)) for _ in range(8)))

    assert {response.status_code for response in responses} == {200}
    assert [row.id for row in await factory.list_rows(Stretch)] == [stretch_id]


async def test_late_retry_keeps_the_changes_made_since(post_stretch, patch_stretch, stretch):
    await patch_stretch(reminderTime="21:00", state="ended")

    response = await post_stretch(id=stretch["id"])

    assert response.json() == stretch | {"reminderTime": "21:00", "state": "ended"}


async def test_id_of_another_senders_stretch_is_a_conflict(post_stretch, factory, team, stretch):
    response = await post_stretch(await factory.create_sender(team), id=stretch["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_id_of_a_stretch_for_another_team_is_a_conflict(post_stretch, second_team, stretch):
    response = await post_stretch(teamId=str(second_team.id), id=stretch["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_active_stretch_does_not_block_another_team(post_stretch, second_team, stretch):
    assert (await post_stretch(teamId=str(second_team.id))).status_code == 200


async def test_active_stretch_does_not_block_another_sender(post_stretch, factory, team, stretch):
    assert (await post_stretch(await factory.create_sender(team))).status_code == 200


async def test_ended_stretch_is_replaced_by_the_next(post_stretch, patch_stretch, list_stretches):
    await patch_stretch(state="ended")

    response = await post_stretch()

    assert await list_stretches() == [response.json()]


@pytest.mark.parametrize(
    "status", [MembershipStatus.PENDING, MembershipStatus.REMOVED, MembershipStatus.LEFT]
)
async def test_inactive_member_is_refused(post_stretch, factory, team, status):
    response = await post_stretch(await factory.create_sender(team, status))

    assert get_error(response) == (403, "membership_not_active")


async def test_goer_of_the_team_is_refused(post_stretch, goer):
    assert get_error(await post_stretch(goer)) == (403, "sender_role_required")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"endDate": "2027-03-03"}, id="3_days"),
        pytest.param({"endDate": "2027-04-29"}, id="60_days"),
        {"startDate": "0001-01-01", "endDate": "0001-01-07"},
        {"startDate": "9999-12-25", "endDate": "9999-12-31"},
        {"timezone": "Asia/Calcutta"},
        {"timezone": "Europe/Kiev"},
        {"timezone": "US/Pacific"},
        {"timezone": "UTC"},
    ],
    ids=str,
)
async def test_boundary_value_or_zone_alias_is_stored(post_stretch, list_stretches, fields):
    await post_stretch(**fields)

    [stretch] = await list_stretches()
    assert stretch.items() >= fields.items()


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"endDate": "2027-03-02"}, id="2_days"),
        pytest.param({"endDate": "2027-04-30"}, id="61_days"),
        pytest.param({"endDate": "2027-02-20"}, id="end_before_start"),
        {"cadence": "monthly"},
        {"reminderTime": "24:00"},
        {"reminderTime": "08:60"},
        {"reminderTime": "08:00:00"},
        {"timezone": ""},
        {"timezone": "Mars/Olympus"},
        {"timezone": "America"},
        {"timezone": "America/../UTC"},
        {"timezone": "/UTC"},
        {"timezone": "UTC\0"},
        {"timezone": "localtime"},
    ],
    ids=str,
)
async def test_invalid_field_is_refused(post_stretch, fields):
    assert get_error(await post_stretch(**fields)) == (422, "invalid_request")


async def test_new_stretch_signals_only_its_sender(post_stretch, sender, live_update_bus):
    await post_stretch()

    assert live_update_bus.updates == [LiveUpdate(topic=Topic.STRETCHES, user_ids=[sender.id])]
