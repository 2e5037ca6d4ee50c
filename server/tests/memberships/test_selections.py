import asyncio
from uuid import uuid4

import pytest

from alongside.models.team import Membership, MembershipStatus, Role


@pytest.fixture
async def pending_ids(factory, team):
    senders = [await factory.create_sender(team, MembershipStatus.PENDING) for _ in range(3)]
    return [sender.membership_id for sender in senders]


@pytest.fixture
def submit_selection(client, goer, team):
    return lambda action, membership_ids: client.post(
        f"/teams/{team.id}/members/{action}",
        json={"membershipIds": list(map(str, membership_ids))},
        headers=goer.headers,
    )


async def get_membership_ids(factory, status):
    return {row.id for row in await factory.list_rows(Membership, role=Role.SENDER, status=status)}


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "active"), ("decline", "removed")]
)
async def test_only_the_selected_senders_change(
    submit_selection, factory, pending_ids, action, expected_status
):
    await submit_selection(action, pending_ids[:2])

    assert await get_membership_ids(factory, expected_status) == set(pending_ids[:2])


async def test_unknown_id_does_not_prevent_the_other_approvals(
    submit_selection, factory, pending_ids
):
    await submit_selection("approve", [uuid4(), *pending_ids])

    assert await get_membership_ids(factory, "active") == set(pending_ids)


async def test_parallel_approval_and_decline_leave_the_senders_removed(
    submit_selection, factory, pending_ids
):
    await asyncio.gather(
        submit_selection("decline", pending_ids), submit_selection("approve", pending_ids[::-1])
    )

    assert await get_membership_ids(factory, "removed") == set(pending_ids)


@pytest.mark.parametrize(("id_count", "expected_status"), [(0, 204), (2000, 204), (2001, 422)])
async def test_selection_holds_at_most_2000_ids(submit_selection, id_count, expected_status):
    response = await submit_selection("approve", [uuid4() for _ in range(id_count)])

    assert response.status_code == expected_status
