import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("timezone", "current_time", "expected_state"),
    [
        ("America/New_York", "2027-03-08T04:59:00Z", "active"),
        ("America/New_York", "2027-03-08T05:00:00Z", "completed"),
        ("Pacific/Kiritimati", "2027-03-07T09:59:00Z", "active"),
        ("Pacific/Kiritimati", "2027-03-07T10:00:00Z", "completed"),
        ("Asia/Calcutta", "2027-03-07T18:29:00Z", "active"),
        ("Asia/Calcutta", "2027-03-07T18:30:00Z", "completed"),
    ],
)
async def test_stretch_completes_at_midnight_in_its_zone(
    post_stretch, list_stretches, time_machine, timezone, current_time, expected_state
):
    await post_stretch(endDate="2027-03-07", timezone=timezone)

    time_machine.move_to(current_time)

    assert [item["state"] for item in await list_stretches()] == [expected_state]


async def test_ended_stretch_never_completes(patch_stretch, list_stretches, time_machine):
    await patch_stretch(state="ended")

    time_machine.move_to("2027-03-10T12:00:00Z")

    assert [item["state"] for item in await list_stretches()] == ["ended"]


@pytest.mark.parametrize(
    ("end_date", "expected_state"), [("2027-03-01", "active"), ("2027-02-28", "completed")]
)
async def test_stretch_that_started_offline_is_accepted(post_stretch, end_date, expected_state):
    response = await post_stretch(startDate="2027-02-20", endDate=end_date)

    assert response.json()["state"] == expected_state


async def test_stretch_that_finished_offline_does_not_block_the_next(post_stretch, list_stretches):
    await post_stretch(startDate="2027-02-20", endDate="2027-02-26")

    response = await post_stretch(startDate="2027-02-27")

    assert await list_stretches() == [response.json()]


@pytest.mark.parametrize("start_date", ["2027-03-05", "2027-03-08"])
async def test_completed_stretch_does_not_block_the_next(
    post_stretch, stretch, time_machine, start_date
):
    time_machine.move_to("2027-03-08T05:00:00Z")

    response = await post_stretch(startDate=start_date, endDate="2027-03-14")

    assert response.json()["state"] == "active"


async def test_stretch_blocks_the_next_on_its_last_day(post_stretch, stretch, time_machine):
    time_machine.move_to("2027-03-08T04:00:00Z")

    response = await post_stretch(startDate="2027-03-07", endDate="2027-03-13")

    assert get_error(response) == (409, "stretch_already_active")


async def test_stretch_completed_in_the_phones_new_zone_does_not_block_the_next(
    post_stretch, stretch, time_machine
):
    time_machine.move_to("2027-03-07T23:00:00Z")

    response = await post_stretch(
        startDate="2027-03-08", endDate="2027-03-14", timezone="Asia/Tokyo"
    )

    assert response.json()["state"] == "active"
