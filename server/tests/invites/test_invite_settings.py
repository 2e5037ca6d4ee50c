import re

import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.invites.codes import generate_code
from alongside.models.story import Story, StoryStatus
from tests.support.invites import list_membership_statuses, redeem_code, regenerate_invite
from tests.support.responses import get_error


@pytest.fixture
def request_invite(client, goer, team, invite_code):
    return lambda method, body=None: client.request(
        method, f"/teams/{team.id}/invite", json=body, headers=goer.headers
    )


def test_generated_codes_have_eight_characters_and_no_look_alikes():
    codes = [generate_code() for _ in range(200)]

    assert all(re.fullmatch(r"[A-Z2-9]{8}", code) for code in codes)
    assert set("".join(codes)).isdisjoint("IOS5Z2B8")


async def test_invite_has_the_code_its_link_and_default_settings(request_invite):
    response = await request_invite("GET")

    assert response.json() == {
        "code": "K7MQ4XRA",
        "url": "https://alongside.example/join#K7MQ4XRA",
        "uses": 0,
        "maxUses": 200,
        "requiresApproval": False,
    }


@pytest.mark.parametrize("story_status", [StoryStatus.DRAFT, StoryStatus.DELETED])
@pytest.mark.parametrize(
    ("method", "path"), [("GET", "invite"), ("PATCH", "invite"), ("POST", "invite/regenerate")]
)
async def test_code_is_withheld_without_a_published_story(
    client, factory, goer, team, story, invite_code, story_status, method, path
):
    await factory.update_row(Story, story.id, status=story_status)

    response = await client.request(
        method, f"/teams/{team.id}/{path}", json={}, headers=goer.headers
    )

    assert get_error(response) == (409, "no_published_story")


@pytest.mark.parametrize("changes", [{"maxUses": 1}, {"maxUses": 2000}, {"requiresApproval": True}])
async def test_update_changes_only_the_given_setting(request_invite, changes):
    original_invite = (await request_invite("GET")).json()

    await request_invite("PATCH", changes)

    assert (await request_invite("GET")).json() == original_invite | changes


@pytest.mark.parametrize("max_uses", [0, 2001, 1.5])
async def test_invalid_limit_is_refused(request_invite, max_uses):
    response = await request_invite("PATCH", {"maxUses": max_uses})

    assert response.json()["code"] == "invalid_request"


async def test_update_signals_the_other_devices_of_the_goer(request_invite, goer, live_update_bus):
    await request_invite("PATCH", {"maxUses": 300})

    assert live_update_bus.get_topics(goer.id) == {Topic.MEMBERSHIPS}


async def test_raising_the_limit_reactivates_a_used_up_code(
    request_invite, client, factory, invitee, invite_code
):
    await request_invite("PATCH", {"maxUses": 1})
    await redeem_code(client, await factory.create_account(), invite_code)

    await request_invite("PATCH", {"maxUses": 2})

    assert (await redeem_code(client, invitee, invite_code)).status_code == 200


async def test_disabling_approval_does_not_approve_pending_senders(
    request_invite, client, factory, invitee, invite_code
):
    await request_invite("PATCH", {"requiresApproval": True})
    await redeem_code(client, invitee, invite_code)

    await request_invite("PATCH", {"requiresApproval": False})

    assert await list_membership_statuses(factory, invitee) == ["pending"]


async def test_regenerate_revokes_the_old_code(client, goer, team, invitee, invite_code):
    await regenerate_invite(client, goer, team)

    response = await redeem_code(client, invitee, invite_code)
    assert response.json()["code"] == "invite_code_not_active"


async def test_regenerated_code_is_active(client, goer, team, invitee, invite_code):
    invite = (await regenerate_invite(client, goer, team)).json()

    assert (await redeem_code(client, invitee, invite["code"])).status_code == 200


async def test_regenerate_resets_uses_and_keeps_the_limit(client, factory, goer, team, story):
    await factory.create_invite_code(team, uses=40, max_uses=500)

    invite = (await regenerate_invite(client, goer, team)).json()

    assert (invite["uses"], invite["maxUses"]) == (0, 500)


async def test_regenerate_keeps_members(client, factory, goer, team, sender, invite_code):
    await regenerate_invite(client, goer, team)

    assert await list_membership_statuses(factory, sender) == ["active"]


async def test_regenerate_skips_a_code_that_was_issued_before(
    client, goer, team, invite_code, monkeypatch
):
    characters = iter(f"{invite_code}CDEFGHJK")
    monkeypatch.setattr("secrets.choice", lambda alphabet: next(characters))

    response = await regenerate_invite(client, goer, team)

    assert response.json()["code"] == "CDEFGHJK"
