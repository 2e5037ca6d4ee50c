from dataclasses import replace
from datetime import timedelta
from unittest.mock import ANY

import pytest
import time_machine

from alongside.clock import get_current_time
from alongside.gateways.live_update_bus import Topic
from alongside.jobs.service import run_cleanup
from alongside.models.job import Job, JobKind
from alongside.models.push import PushMessage, PushToken
from alongside.models.story import Story, StoryKind, StoryStatus
from alongside.models.team import Membership, MembershipStatus, Team
from tests.support.jobs import run_due_jobs
from tests.support.push import register_token


async def list_messages(client, account):
    return (await client.get("/push/messages", headers=account.headers)).raise_for_status().json()


async def list_story_ids(client, account):
    return [message["storyId"] for message in await list_messages(client, account)]


async def acknowledge_messages(client, account, messages):
    body = {"messageIds": [message["id"] for message in messages]}
    response = await client.post("/push/messages/acknowledge", json=body, headers=account.headers)
    response.raise_for_status()


async def deliver_update(factory, team):
    update = await factory.create_story(team, kind=StoryKind.UPDATE)
    await factory.insert_row(Job(kind=JobKind.DELIVER_UPDATE, subject_id=update.id))
    await run_due_jobs(factory.context)
    return update


@pytest.fixture(autouse=True)
async def sender_token(client, sender):
    await register_token(client, sender)


@pytest.fixture
async def second_device(client, factory, sender):
    device = replace(sender, headers=await factory.create_session_headers(sender.id))
    await register_token(client, device)
    return device


async def test_registering_again_replaces_the_token_of_the_session(client, factory, sender):
    await register_token(client, sender, token="new-token")

    assert [token.token for token in await factory.list_rows(PushToken)] == ["new-token"]


@pytest.mark.parametrize("overrides", [{"token": ""}, {"token": "\0"}, {"platform": "web"}])
async def test_invalid_registration_is_refused(client, sender, overrides):
    assert (await register_token(client, sender, **overrides)).status_code == 422


async def test_update_message_holds_ids_only(client, factory, team, sender):
    update = await deliver_update(factory, team)

    assert await list_messages(client, sender) == [
        {"id": ANY, "kind": "update", "teamId": str(team.id), "storyId": str(update.id)}
    ]


async def test_approval_message_names_no_story(client, context, factory, team, sender):
    await factory.insert_row(Job(kind=JobKind.DELIVER_APPROVAL, subject_id=sender.membership_id))

    await run_due_jobs(context)

    assert await list_messages(client, sender) == [
        {"id": ANY, "kind": "approval", "teamId": str(team.id), "storyId": None}
    ]


async def test_delivery_signals_the_websocket(factory, live_update_bus, team, sender):
    await deliver_update(factory, team)

    assert live_update_bus.get_topics(sender.id) == {Topic.PUSH}


async def test_only_the_newest_message_per_team_is_listed(
    client, factory, team, second_team, sender
):
    await deliver_update(factory, team)
    updates = [await deliver_update(factory, team), await deliver_update(factory, second_team)]

    story_ids = await list_story_ids(client, sender)

    assert sorted(story_ids) == sorted(str(update.id) for update in updates)


async def test_previous_message_is_listed_if_the_newest_update_is_deleted(
    client, factory, team, sender
):
    previous_update = await deliver_update(factory, team)
    deleted_update = await deliver_update(factory, team)

    await factory.update_row(Story, deleted_update.id, status=StoryStatus.DELETED)

    assert await list_story_ids(client, sender) == [str(previous_update.id)]


async def test_update_that_the_user_prayed_over_is_not_listed(client, factory, team, sender):
    await factory.create_prayer_event(await deliver_update(factory, team), sender)

    assert await list_messages(client, sender) == []


async def test_update_that_another_sender_prayed_over_is_listed(client, factory, team, sender):
    update = await deliver_update(factory, team)

    await factory.create_prayer_event(update, await factory.create_sender(team))

    assert await list_story_ids(client, sender) == [str(update.id)]


@pytest.mark.parametrize(
    "status", [MembershipStatus.PENDING, MembershipStatus.REMOVED, MembershipStatus.LEFT]
)
async def test_message_is_not_listed_without_an_active_membership(
    client, factory, team, sender, status
):
    await deliver_update(factory, team)

    await factory.update_row(Membership, sender.membership_id, status=status)

    assert await list_messages(client, sender) == []


async def test_message_of_a_closed_team_is_not_listed(client, factory, team, sender):
    await deliver_update(factory, team)

    await factory.update_row(Team, team.id, archived=True)

    assert await list_messages(client, sender) == []


async def test_acknowledging_also_discards_older_messages_of_the_team(
    client, factory, team, sender
):
    await deliver_update(factory, team)
    await deliver_update(factory, team)

    await acknowledge_messages(client, sender, await list_messages(client, sender))

    assert await list_messages(client, sender) == []


async def test_acknowledging_retains_a_newer_message(client, factory, team, sender):
    await deliver_update(factory, team)
    messages = await list_messages(client, sender)
    newer_update = await deliver_update(factory, team)

    await acknowledge_messages(client, sender, messages)

    assert await list_story_ids(client, sender) == [str(newer_update.id)]


async def test_acknowledging_retains_an_older_message_of_another_team(
    client, factory, team, second_team, sender
):
    older_update = await deliver_update(factory, second_team)
    await deliver_update(factory, team)
    [message] = await factory.list_rows(PushMessage, team_id=team.id)

    await acknowledge_messages(client, sender, [{"id": str(message.id)}])

    assert await list_story_ids(client, sender) == [str(older_update.id)]


async def test_acknowledging_retains_the_message_of_another_device(
    client, factory, team, sender, second_device
):
    update = await deliver_update(factory, team)

    await acknowledge_messages(client, sender, await list_messages(client, sender))

    assert await list_story_ids(client, second_device) == [str(update.id)]


async def test_another_user_cannot_acknowledge_a_message(client, factory, goer, team, sender):
    update = await deliver_update(factory, team)

    await acknowledge_messages(client, goer, await list_messages(client, sender))

    assert await list_story_ids(client, sender) == [str(update.id)]


async def test_signing_out_deletes_the_token_and_its_messages(client, factory, team, sender):
    await deliver_update(factory, team)

    await client.delete("/auth/sessions/current", headers=sender.headers)

    assert (await factory.list_rows(PushToken), await factory.list_rows(PushMessage)) == ([], [])


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
async def test_cleanup_deletes_messages_after_a_week(
    context, factory, team, age_days, expected_count
):
    await deliver_update(factory, team)

    with time_machine.travel(get_current_time() + timedelta(days=age_days)):
        await run_cleanup(context)

    assert len(await factory.list_rows(PushMessage)) == expected_count
