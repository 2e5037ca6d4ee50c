import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.team import Membership, MembershipStatus, Team
from alongside.models.user import User
from tests.support.invites import (
    get_use_count,
    list_membership_statuses,
    redeem_code,
    regenerate_invite,
)


async def test_redeem_returns_the_team_as_a_new_membership(client, invitee, invite_code):
    response = await redeem_code(client, invitee, invite_code)

    [team] = (await client.get("/teams", headers=invitee.headers)).json()
    assert response.json() == {"isNewMembership": True, "team": team | {"role": "sender"}}


@pytest.mark.parametrize(
    ("initial_status", "requires_approval", "expected_status", "expected_use_count"),
    [
        (None, False, "active", 1),
        (None, True, "pending", 1),
        ("left", False, "active", 1),
        ("left", True, "pending", 1),
        ("active", False, "active", 0),
        ("active", True, "active", 0),
        ("pending", False, "pending", 0),
        ("pending", True, "pending", 0),
        ("removed", False, "removed", 0),
        ("removed", True, "removed", 0),
    ],
)
async def test_redeem_spends_a_use_only_when_it_changes_the_membership(
    client,
    factory,
    team,
    invitee,
    invite_code,
    initial_status,
    requires_approval,
    expected_status,
    expected_use_count,
):
    await factory.update_row(Team, team.id, requires_approval=requires_approval)
    if initial_status:
        await factory.create_membership(team, invitee, status=initial_status)

    await redeem_code(client, invitee, invite_code)

    assert await list_membership_statuses(factory, invitee) == [expected_status]
    assert await get_use_count(factory, invite_code) == expected_use_count


async def test_active_sender_gets_the_existing_membership_from_a_used_up_code(
    client, factory, team, story, sender
):
    invite_code = await factory.create_invite_code(team, uses=200)

    result = (await redeem_code(client, sender, invite_code.code)).json()

    assert result["isNewMembership"] is False
    assert result["team"]["membershipId"] == str(sender.membership_id)


async def test_goer_keeps_the_role_after_redeeming_their_own_code(client, goer, invite_code):
    result = (await redeem_code(client, goer, invite_code)).json()

    assert (result["isNewMembership"], result["team"]["role"]) == (False, "goer")


async def test_goer_spends_no_use_on_their_own_code(client, factory, goer, invite_code):
    await redeem_code(client, goer, invite_code)

    assert await get_use_count(factory, invite_code) == 0


async def test_revoked_code_creates_no_membership(
    client, factory, goer, team, invitee, invite_code
):
    await regenerate_invite(client, goer, team)

    await redeem_code(client, invitee, invite_code)

    assert await list_membership_statuses(factory, invitee) == []


async def test_rejoining_updates_the_join_time(client, factory, team, invitee, invite_code):
    old_membership = await factory.create_membership(team, invitee, status=MembershipStatus.LEFT)

    await redeem_code(client, invitee, invite_code)

    [membership] = await factory.list_rows(Membership, id=old_membership.id)
    assert membership.joined_at > old_membership.joined_at


async def test_removed_sender_cannot_rejoin_by_leaving_first(client, factory, team, invite_code):
    sender = await factory.create_sender(team, MembershipStatus.REMOVED)
    await client.delete(f"/memberships/{sender.membership_id}", headers=sender.headers)

    response = await redeem_code(client, sender, invite_code)

    assert response.json()["code"] == "invite_code_not_active"


async def test_removed_sender_can_rejoin_once_allowed_back(
    client, factory, goer, team, invite_code
):
    sender = await factory.create_sender(team, MembershipStatus.REMOVED)
    await client.post(f"/memberships/{sender.membership_id}/allow-back", headers=goer.headers)

    await redeem_code(client, sender, invite_code)

    assert await list_membership_statuses(factory, sender) == ["active"]


async def test_account_without_a_display_name_cannot_join(client, factory, invite_code):
    invitee = await factory.create_account(display_name=None)

    response = await redeem_code(client, invitee, invite_code)

    assert response.json()["code"] == "display_name_required"
    assert await list_membership_statuses(factory, invitee) == []


async def test_redeem_stores_the_given_display_name(client, factory, invite_code):
    invitee = await factory.create_account(display_name=None)

    await redeem_code(client, invitee, invite_code, displayName=" Mary Ann ")

    [user] = await factory.list_rows(User, id=invitee.id)
    assert user.display_name == "Mary Ann"


async def test_join_signals_the_goer_and_the_sender(
    client, goer, invitee, invite_code, live_update_bus
):
    await redeem_code(client, invitee, invite_code)

    assert live_update_bus.get_topics(goer.id) == {Topic.MEMBERSHIPS}
    assert live_update_bus.get_topics(invitee.id) == {Topic.TEAMS}
