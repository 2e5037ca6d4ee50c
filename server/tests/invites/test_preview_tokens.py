from datetime import timedelta

import pytest
import time_machine

from alongside.clock import get_current_time
from tests.support.invites import (
    UNKNOWN_CODE,
    get_preview_token,
    get_use_count,
    redeem_code,
    regenerate_invite,
    submit_unknown_codes,
)


@pytest.fixture
async def tenth_attempt_token(client, invitee, invite_code):
    """The token of the invitee's last allowed attempt. Any counted request after it gets 429."""
    await submit_unknown_codes(client, invitee, 9)
    return await get_preview_token(client, invitee, invite_code)


async def join_and_leave_team(client, account, code, preview_token):
    response = await redeem_code(client, account, code, previewToken=preview_token)
    if response.is_success:
        membership_id = response.json()["team"]["membershipId"]
        await client.delete(f"/memberships/{membership_id}", headers=account.headers)


async def test_join_after_the_tenth_attempt_succeeds(
    client, invitee, invite_code, tenth_attempt_token
):
    response = await redeem_code(client, invitee, invite_code, previewToken=tenth_attempt_token)

    assert response.json()["isNewMembership"] is True


async def test_retried_join_is_not_counted(client, invitee, invite_code, tenth_attempt_token):
    await redeem_code(client, invitee, invite_code, previewToken=tenth_attempt_token)

    response = await redeem_code(client, invitee, invite_code, previewToken=tenth_attempt_token)

    assert response.json()["team"]["status"] == "active"


async def test_token_matches_the_code_in_another_spelling(client, invitee, tenth_attempt_token):
    response = await redeem_code(client, invitee, "k7mq-4xra", previewToken=tenth_attempt_token)

    assert response.status_code == 200


async def test_rejoin_of_a_sender_who_left_before_the_preview_is_not_counted(
    client, factory, team, invite_code
):
    sender = await factory.create_sender(team, "left")
    await submit_unknown_codes(client, sender, 9)
    preview_token = await get_preview_token(client, sender, invite_code)

    response = await redeem_code(client, sender, invite_code, previewToken=preview_token)

    assert response.status_code == 200


async def test_token_does_not_exempt_another_code(client, invitee, tenth_attempt_token):
    response = await redeem_code(client, invitee, UNKNOWN_CODE, previewToken=tenth_attempt_token)

    assert response.status_code == 429


async def test_token_does_not_exempt_another_user(
    client, factory, invite_code, tenth_attempt_token
):
    account = await factory.create_account()
    await submit_unknown_codes(client, account, 10)

    response = await redeem_code(client, account, invite_code, previewToken=tenth_attempt_token)

    assert response.status_code == 429


async def test_expired_token_is_counted(client, invitee, invite_code, tenth_attempt_token):
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        response = await redeem_code(client, invitee, invite_code, previewToken=tenth_attempt_token)

    assert response.status_code == 429


@pytest.mark.parametrize("preview_token", ["", "a.b.c", "é\0"])
async def test_invalid_token_does_not_prevent_a_join_within_the_limit(
    client, invitee, invite_code, preview_token
):
    response = await redeem_code(client, invitee, invite_code, previewToken=preview_token)

    assert response.status_code == 200


async def test_token_does_not_reactivate_a_code_revoked_after_the_preview(
    client, goer, team, invitee, invite_code, tenth_attempt_token
):
    await regenerate_invite(client, goer, team)

    response = await redeem_code(client, invitee, invite_code, previewToken=tenth_attempt_token)

    assert response.json()["code"] == "invite_code_not_active"


async def test_rejoining_with_one_token_spends_at_most_ten_uses_an_hour(
    client, factory, invitee, invite_code
):
    preview_token = await get_preview_token(client, invitee, invite_code)

    for _ in range(12):
        await join_and_leave_team(client, invitee, invite_code, preview_token)

    assert await get_use_count(factory, invite_code) == 10


async def test_token_is_not_a_session_token(client, tenth_attempt_token):
    headers = {"Authorization": f"Bearer {tenth_attempt_token}"}

    assert (await client.get("/teams", headers=headers)).status_code == 401
