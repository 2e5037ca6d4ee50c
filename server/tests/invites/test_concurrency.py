import asyncio
from collections import Counter

from sqlalchemy import update

from alongside.clock import get_current_time
from alongside.invites.service import regenerate_invite_code
from alongside.memberships.access import TeamAccess
from alongside.memberships.service import remove_members
from alongside.models.team import InviteCode, Membership, Role
from alongside.models.user import User
from tests.support.invites import (
    UNKNOWN_CODE,
    get_use_count,
    list_membership_statuses,
    preview_code,
    redeem_code,
    regenerate_invite,
)
from tests.support.polling import start_blocked_task


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def create_accounts(factory, account_count):
    return await asyncio.gather(*(factory.create_account() for _ in range(account_count)))


async def test_last_use_admits_one_of_two_users(client, factory, team, story):
    code = (await factory.create_invite_code(team, uses=199)).code
    accounts = await create_accounts(factory, 2)

    status_counts = await count_statuses(redeem_code(client, account, code) for account in accounts)

    assert status_counts == {200: 1, 404: 1}
    assert await get_use_count(factory, code) == 200


async def test_limit_of_200_admits_exactly_200_of_300_users(client, factory, invite_code):
    accounts = await create_accounts(factory, 300)

    status_counts = await count_statuses(
        redeem_code(client, account, invite_code) for account in accounts
    )

    assert status_counts == {200: 200, 404: 100}
    assert len(await factory.list_rows(Membership, role=Role.SENDER)) == 200


async def test_parallel_requests_of_one_user_spend_one_use(client, factory, invitee, invite_code):
    status_counts = await count_statuses(
        redeem_code(client, invitee, invite_code) for _ in range(5)
    )

    assert status_counts == {200: 5}
    assert await get_use_count(factory, invite_code) == 1


async def test_parallel_requests_of_one_user_all_succeed_on_the_last_use(
    client, factory, team, story, invitee
):
    code = (await factory.create_invite_code(team, uses=199)).code

    status_counts = await count_statuses(redeem_code(client, invitee, code) for _ in range(5))

    assert status_counts == {200: 5}


async def test_parallel_regenerations_leave_one_live_code(client, factory, goer, team, invite_code):
    status_counts = await count_statuses(regenerate_invite(client, goer, team) for _ in range(8))

    assert status_counts == {200: 8}
    assert len(await factory.list_rows(InviteCode, revoked_at=None)) == 1


async def test_join_that_overlaps_a_regeneration_is_refused(
    client, context, goer, team, invitee, invite_code
):
    async with context.open_session() as session:
        await regenerate_invite_code(session, TeamAccess(team.id, goer.id, Role.GOER, goer.id))
        request = await start_blocked_task(context, redeem_code(client, invitee, invite_code))

    assert (await request).json()["code"] == "invite_code_not_active"


async def test_rejoin_that_overlaps_a_removal_is_refused(
    client, context, factory, team, invite_code
):
    sender = await factory.create_sender(team, "left")

    async with context.open_session() as session:
        await remove_members(session, team.id, [sender.membership_id])
        request = await start_blocked_task(context, redeem_code(client, sender, invite_code))

    assert (await request).json()["code"] == "invite_code_not_active"
    assert await list_membership_statuses(factory, sender) == ["removed"]


async def test_join_that_overlaps_account_deletion_is_refused(
    client, context, invitee, invite_code
):
    async with context.open_session() as session:
        await session.execute(
            update(User).filter_by(id=invitee.id).values(deletion_requested_at=get_current_time())
        )
        request = await start_blocked_task(context, redeem_code(client, invitee, invite_code))

    assert (await request).status_code == 401


async def test_two_api_processes_allow_ten_parallel_attempts_in_total(client, api_process, invitee):
    async with api_process.open_client() as second_client:
        status_counts = await count_statuses(
            submit_code(api_client, invitee, UNKNOWN_CODE)
            for submit_code in [preview_code, redeem_code] * 10
            for api_client in [client, second_client]
        )

    assert status_counts == {404: 10, 429: 30}
