from uuid import uuid4

import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.job import Job, JobKind
from alongside.models.prayer_event import PrayerEvent
from alongside.models.stretch import Stretch, StretchState
from alongside.models.team import MembershipStatus, Team
from tests.support.invites import list_membership_statuses
from tests.support.responses import get_error

# Each action maps a source status to its target status. It leaves every other status unchanged.
TRANSITIONS = {
    "leave": {"active": "left", "pending": "left"},
    "approve": {"pending": "active"},
    "remove": {"active": "removed", "pending": "removed", "left": "removed"},
    "decline": {"active": "removed", "pending": "removed", "left": "removed"},
    "allow_back": {"removed": "left"},
}


@pytest.fixture
def apply_action(client, goer, team):
    async def apply_action(action, account):
        membership_path = f"/memberships/{account.membership_id}"
        selection = {"membershipIds": [str(account.membership_id)]}
        caller, method, path, body = {
            "leave": (account, "DELETE", membership_path, None),
            "approve": (goer, "POST", f"/teams/{team.id}/members/approve", selection),
            "remove": (goer, "DELETE", membership_path, None),
            "decline": (goer, "POST", f"/teams/{team.id}/members/decline", selection),
            "allow_back": (goer, "POST", f"{membership_path}/allow-back", None),
        }[action]
        return await client.request(method, path, json=body, headers=caller.headers)

    return apply_action


@pytest.mark.parametrize("status", MembershipStatus)
@pytest.mark.parametrize("action", TRANSITIONS)
async def test_action_follows_the_transition_table(apply_action, factory, team, action, status):
    sender = await factory.create_sender(team, status)
    expected_status = TRANSITIONS[action].get(status, status)

    response = await apply_action(action, sender)

    assert response.status_code == 204
    assert await list_membership_statuses(factory, sender) == [expected_status]


@pytest.mark.parametrize("action", TRANSITIONS)
async def test_action_never_changes_the_goer_membership(apply_action, factory, goer, action):
    await apply_action(action, goer)

    assert await list_membership_statuses(factory, goer) == ["active"]


async def test_goer_cannot_leave(apply_action, goer):
    response = await apply_action("leave", goer)

    assert get_error(response) == (403, "sender_role_required")


@pytest.mark.parametrize(
    ("action", "status"),
    [
        ("approve", "pending"),
        ("decline", "pending"),
        ("remove", "active"),
        ("allow_back", "removed"),
    ],
)
async def test_goer_cannot_change_a_membership_of_another_team(
    apply_action, factory, action, status
):
    other_team = await factory.create_team(await factory.create_account())
    sender = await factory.create_sender(other_team, status)

    await apply_action(action, sender)

    assert await list_membership_statuses(factory, sender) == [status]


async def test_removed_sender_cannot_allow_themselves_back(client, factory, team):
    sender = await factory.create_sender(team, MembershipStatus.REMOVED)

    await client.post(f"/memberships/{sender.membership_id}/allow-back", headers=sender.headers)

    assert await list_membership_statuses(factory, sender) == ["removed"]


async def test_unknown_membership_is_not_found(client, goer, team):
    response = await client.delete(f"/memberships/{uuid4()}", headers=goer.headers)

    assert get_error(response) == (404, "not_found")


async def test_sender_dismisses_a_closed_team_whose_goer_is_purged(
    apply_action, client, factory, team, sender
):
    await factory.update_row(Team, team.id, archived=True, name=None, goer_user_id=None)

    await apply_action("leave", sender)

    assert (await client.get("/teams", headers=sender.headers)).json() == []


@pytest.mark.parametrize("action", ["leave", "remove"])
async def test_ended_membership_ends_only_its_own_stretch(
    apply_action, factory, team, sender, action
):
    stretch = await factory.create_stretch(team, sender)
    await factory.create_stretch(team, await factory.create_sender(team))
    await factory.create_stretch(await factory.create_team(await factory.create_account()), sender)

    await apply_action(action, sender)

    [ended_stretch] = await factory.list_rows(Stretch, state=StretchState.ENDED)
    assert ended_stretch.id == stretch.id


async def test_repeated_removal_ends_no_stretch(apply_action, factory, team, sender):
    await factory.create_stretch(team, sender)

    await apply_action("remove", await factory.create_sender(team, MembershipStatus.REMOVED))

    assert await factory.list_rows(Stretch, state=StretchState.ENDED) == []


async def test_removal_keeps_past_events(apply_action, factory, story, sender):
    await factory.create_prayer_event(story, sender, note="Praying for the clinic")

    await apply_action("remove", sender)

    [event] = await factory.list_rows(PrayerEvent, sender_user_id=sender.id)
    assert event.note == "Praying for the clinic"


async def test_repeated_approval_queues_one_notification(apply_action, factory, team):
    sender = await factory.create_sender(team, MembershipStatus.PENDING)

    await apply_action("approve", sender)
    await apply_action("approve", sender)

    [job] = await factory.list_rows(Job)
    assert (job.kind, job.subject_id) == (JobKind.DELIVER_APPROVAL, sender.membership_id)


@pytest.mark.parametrize("action", ["leave", "approve", "remove", "decline"])
async def test_change_signals_the_goer_and_the_sender(
    apply_action, factory, goer, team, live_update_bus, action
):
    sender = await factory.create_sender(team, MembershipStatus.PENDING)

    await apply_action(action, sender)

    assert live_update_bus.get_topics(goer.id) == {Topic.MEMBERSHIPS}
    assert live_update_bus.get_topics(sender.id) == {Topic.TEAMS}
