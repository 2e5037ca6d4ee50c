import asyncio
from datetime import timedelta
from http import HTTPStatus

import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.stretch import Stretch, StretchState
from alongside.models.team import MembershipStatus
from alongside.models.user import UserSession
from alongside.users.delete_command import delete_account_by_email
from tests.support.jobs import run_due_jobs
from tests.support.sign_in import build_session_headers


async def test_deletion_revokes_every_session(client, factory, sender):
    other_device_headers = await factory.create_session_headers(sender.id)

    await client.delete("/me", headers=sender.headers)

    assert (await client.get("/me", headers=sender.headers)).status_code == 401
    assert (await client.get("/me", headers=other_device_headers)).status_code == 401


async def test_deletion_signals_the_users_websockets(client, sender, live_update_bus):
    await client.delete("/me", headers=sender.headers)

    assert Topic.SESSIONS in live_update_bus.get_topics(sender.id)


async def test_same_email_creates_a_new_account(client, email_sign_in, sender):
    await client.delete("/me", headers=sender.headers)

    response = await email_sign_in.create_session(sender.email)

    assert response.json()["profile"]["id"] != str(sender.id)


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_same_provider_subject_creates_a_new_account(client, provider_sign_in, provider):
    first_response = await provider_sign_in.post_credential(provider, authorizationCode="code-1")
    await client.delete("/me", headers=build_session_headers(first_response))

    second_response = await provider_sign_in.post_credential(provider)

    assert second_response.json()["profile"]["id"] != first_response.json()["profile"]["id"]


async def test_account_without_an_email_can_be_deleted(client, factory):
    account = await factory.create_account(email=None)

    response = await client.delete("/me", headers=account.headers)

    assert response.status_code == 204


async def test_concurrent_sign_in_leaves_no_session_on_the_deleted_account(
    client, factory, email_sign_in, sender
):
    received_email = await email_sign_in.receive_email(sender.email)

    await asyncio.gather(
        email_sign_in.verify_token(received_email.token),
        client.delete("/me", headers=sender.headers),
    )

    assert await factory.list_rows(UserSession, user_id=sender.id) == []


async def test_senders_events_lose_name_and_note_at_once(client, factory, goer, story, sender):
    await factory.create_prayer_event(story, sender, note="Praying for the clinic")

    await client.delete("/me", headers=sender.headers)

    response = await client.get(f"/activity?teamId={story.team_id}", headers=goer.headers)
    [item] = response.json()["items"]
    assert (item["senderName"], item["membershipId"], item["note"]) == (None, None, None)


@pytest.mark.parametrize(
    "status", [MembershipStatus.ACTIVE, MembershipStatus.PENDING, MembershipStatus.REMOVED]
)
async def test_deleted_sender_is_in_no_member_list(client, factory, goer, team, status):
    account = await factory.create_sender(team, status)

    await client.delete("/me", headers=account.headers)

    response = await client.get(f"/teams/{team.id}/members?status={status}", headers=goer.headers)
    assert response.json()["items"] == []


async def test_senders_see_a_deleted_goers_team_as_closed_and_nameless(client, goer, sender):
    await client.delete("/me", headers=goer.headers)

    [team] = (await client.get("/teams", headers=sender.headers)).json()
    assert (team["archived"], team["name"], team["goerName"]) == (True, None, None)


@pytest.mark.usefixtures("story")
async def test_deleted_goers_stories_are_hidden_at_once(client, goer, sender):
    await client.delete("/me", headers=goer.headers)

    assert (await client.get("/stories", headers=sender.headers)).json() == []


async def test_goers_deletion_signals_the_senders(client, goer, sender, live_update_bus):
    await client.delete("/me", headers=goer.headers)

    assert Topic.TEAMS in live_update_bus.get_topics(sender.id)


@pytest.mark.parametrize("role", ["goer", "sender"])
async def test_deletion_ends_the_stretch(client, factory, goer, sender, stretch, role):
    account = {"goer": goer, "sender": sender}[role]

    await client.delete("/me", headers=account.headers)

    [row] = await factory.list_rows(Stretch, id=stretch.id)
    assert row.state == StretchState.ENDED


async def test_apples_refresh_token_is_revoked(client, context, identity_server, apple_sender):
    await client.delete("/me", headers=apple_sender.headers)
    await run_due_jobs(context)

    assert identity_server.forms_by_path["/auth/revoke"]["token"] == "refresh-code-1"


async def test_revocation_is_retried_after_an_outage(
    client, context, identity_server, apple_sender, frozen_clock
):
    identity_server.outage_response = (HTTPStatus.BAD_GATEWAY, "")
    await client.delete("/me", headers=apple_sender.headers)
    await run_due_jobs(context)
    identity_server.outage_response = None
    frozen_clock.shift(timedelta(minutes=1))

    await run_due_jobs(context)

    assert "/auth/revoke" in identity_server.forms_by_path


async def test_delete_command_deletes_the_account_with_that_email(client, settings, sender):
    await delete_account_by_email(settings, f" {sender.email.upper()}")

    assert (await client.get("/me", headers=sender.headers)).status_code == 401


async def test_delete_command_returns_false_for_an_unknown_email(context):
    assert await delete_account_by_email(context.settings, "unknown@example.org") is False
