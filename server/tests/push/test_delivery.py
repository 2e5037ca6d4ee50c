from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from alongside.clock import get_current_time
from alongside.gateways.push import PushPayload
from alongside.models.job import Job
from alongside.models.push import PushMessageKind
from alongside.models.team import MembershipStatus
from dev.server.fakes.push import FakePushGateway, PushDelivery
from tests.support.jobs import run_due_jobs


@pytest.fixture
def push_gateway(replace_gateways):
    push_gateway = FakePushGateway()
    replace_gateways(push=push_gateway)
    return push_gateway


@pytest.fixture
async def update_id(post_story):
    """The id of an update that was just posted, and whose job has not run."""
    return UUID((await post_story()).raise_for_status().json()["id"])


@pytest.fixture
async def approved_sender(client, factory, goer, team):
    sender = await factory.create_sender(team, MembershipStatus.PENDING)
    response = await client.post(
        f"/teams/{team.id}/members/approve",
        json={"membershipIds": [str(sender.membership_id)]},
        headers=goer.headers,
    )
    response.raise_for_status()
    return sender


async def test_token_is_registered_with_the_gateway(client, push_gateway, sender):
    registration = {"token": "device-token", "platform": "android"}

    await client.put("/push/token", json=registration, headers=sender.headers)

    [token] = push_gateway.tokens
    assert (token.user_id, token.token, token.platform) == (sender.id, "device-token", "android")


async def test_update_is_delivered_to_the_active_senders_of_its_team_only(
    context, factory, push_gateway, team, sender, update_id
):
    for status in [MembershipStatus.PENDING, MembershipStatus.REMOVED, MembershipStatus.LEFT]:
        await factory.create_sender(team, status)
    await factory.create_sender(await factory.create_team(await factory.create_account()))

    await run_due_jobs(context)

    payload = PushPayload(PushMessageKind.UPDATE, team.id, update_id)
    assert push_gateway.deliveries == [PushDelivery({sender.id}, payload)]


async def test_update_deleted_before_its_job_runs_is_not_delivered(
    client, context, factory, push_gateway, goer, sender, update_id
):
    await client.delete(f"/stories/{update_id}", headers=goer.headers)

    await run_due_jobs(context)

    assert (push_gateway.deliveries, await factory.list_rows(Job)) == ([], [])


async def test_update_stays_published_when_delivery_fails(
    client, context, push_gateway, sender, update_id
):
    push_gateway.is_failing = True

    await run_due_jobs(context)

    response = await client.get("/stories", headers=sender.headers)
    assert [story["id"] for story in response.json()] == [str(update_id)]


async def test_failed_delivery_is_retried(context, push_gateway, sender, update_id):
    push_gateway.is_failing = True
    await run_due_jobs(context)
    push_gateway.is_failing = False

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        await run_due_jobs(context)

    assert len(push_gateway.deliveries) == 1


async def test_approval_is_delivered_to_the_approved_sender_only(
    context, push_gateway, team, sender, approved_sender
):
    await run_due_jobs(context)

    payload = PushPayload(PushMessageKind.APPROVAL, team.id)
    assert push_gateway.deliveries == [PushDelivery({approved_sender.id}, payload)]


async def test_approval_is_not_delivered_after_removal(
    client, context, factory, push_gateway, goer, approved_sender
):
    await client.delete(f"/memberships/{approved_sender.membership_id}", headers=goer.headers)

    await run_due_jobs(context)

    assert (push_gateway.deliveries, await factory.list_rows(Job)) == ([], [])
