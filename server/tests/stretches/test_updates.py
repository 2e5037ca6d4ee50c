import pytest

from alongside.gateways.live_update_bus import LiveUpdate, Topic
from alongside.models.team import Membership, MembershipStatus
from tests.support.responses import get_error

SNOOZE_TIME = "2027-03-01T14:00:00Z"
CHANGES = [
    {"reminderTime": "00:00"},
    {"timezone": "America/Los_Angeles"},
    {"snoozedUntil": SNOOZE_TIME},
    {"state": "ended"},
    {"isAcknowledged": True},
]


@pytest.mark.parametrize("change", CHANGES, ids=str)
async def test_update_changes_only_the_given_field(patch_stretch, list_stretches, stretch, change):
    await patch_stretch(**change)

    assert await list_stretches() == [stretch | change]


@pytest.mark.parametrize("change", CHANGES, ids=str)
async def test_repeated_update_has_the_same_result(patch_stretch, stretch, change):
    await patch_stretch(**change)

    assert (await patch_stretch(**change)).json() == stretch | change


@pytest.mark.parametrize("change", CHANGES, ids=str)
async def test_update_is_applied_after_the_end_date(patch_stretch, stretch, time_machine, change):
    time_machine.move_to("2027-03-10T12:00:00Z")

    response = await patch_stretch(**change)

    assert response.json() == stretch | {"state": "completed"} | change


@pytest.mark.parametrize("change", CHANGES, ids=str)
async def test_late_update_does_not_affect_the_next_stretch(
    patch_stretch, post_stretch, list_stretches, change
):
    await patch_stretch(state="ended")
    next_stretch = (await post_stretch()).json()

    (await patch_stretch(**change)).raise_for_status()

    assert await list_stretches() == [next_stretch]


async def test_null_clears_the_snooze(patch_stretch):
    await patch_stretch(snoozedUntil=SNOOZE_TIME)

    assert (await patch_stretch(snoozedUntil=None)).json()["snoozedUntil"] is None


async def test_null_leaves_other_fields_unchanged(patch_stretch, stretch):
    response = await patch_stretch(
        reminderTime=None, timezone=None, state=None, isAcknowledged=None
    )

    assert response.json() == stretch


async def test_schedule_change_keeps_the_snooze(patch_stretch):
    await patch_stretch(snoozedUntil=SNOOZE_TIME)

    response = await patch_stretch(reminderTime="19:30", timezone="Europe/London")

    assert response.json()["snoozedUntil"] == SNOOZE_TIME


async def test_past_snooze_is_retained(patch_stretch, list_stretches, time_machine):
    await patch_stretch(snoozedUntil=SNOOZE_TIME)

    time_machine.move_to("2027-03-03T12:00:00Z")

    assert [item["snoozedUntil"] for item in await list_stretches()] == [SNOOZE_TIME]


async def test_acknowledgement_cannot_be_undone(patch_stretch):
    await patch_stretch(isAcknowledged=True)

    assert (await patch_stretch(isAcknowledged=False)).json()["isAcknowledged"] is True


@pytest.mark.parametrize(
    "change",
    [
        {"state": "active"},
        {"state": "completed"},
        {"reminderTime": "8am"},
        {"timezone": "Mars/Olympus"},
        {"snoozedUntil": "2027-03-01T14:00:00"},
        {"snoozedUntil": "0001-01-01T00:00:00+14:00"},
        {"snoozedUntil": "9999-12-31T23:59:59-12:00"},
    ],
    ids=str,
)
async def test_invalid_update_is_refused(patch_stretch, change):
    assert get_error(await patch_stretch(**change)) == (422, "invalid_request")


async def test_stretch_of_another_sender_is_not_found(patch_stretch, factory, team):
    response = await patch_stretch(await factory.create_sender(team), state="ended")

    assert get_error(response) == (404, "stretch_not_found")


async def test_removed_sender_is_refused(patch_stretch, factory, sender):
    await factory.update_row(Membership, sender.membership_id, status=MembershipStatus.REMOVED)

    assert get_error(await patch_stretch(state="ended")) == (403, "membership_not_active")


async def test_update_signals_only_its_sender(patch_stretch, sender, live_update_bus):
    await patch_stretch(state="ended")

    assert live_update_bus.updates == [LiveUpdate(topic=Topic.STRETCHES, user_ids=[sender.id])]
