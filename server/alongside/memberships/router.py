from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships import queries, service
from alongside.memberships.dependencies import (
    AccessibleMembership,
    GoerMembership,
    ManagedMembership,
)
from alongside.memberships.schemas import Member, MemberFilter, MemberPage, MembershipSelection

router = APIRouter(tags=["memberships"])


@router.get("/teams/{teamId}/members")
async def list_members(
    member_filter: Annotated[MemberFilter, Query()], goer: GoerMembership, session: DbSession
) -> MemberPage:
    return await queries.list_members(session, goer.team_id, member_filter)


@router.post("/teams/{teamId}/members/approve", status_code=HTTPStatus.NO_CONTENT)
async def approve_members(
    body: MembershipSelection, goer: GoerMembership, session: DbSession
) -> None:
    await service.approve_members(session, goer.team_id, body.membership_ids)


@router.post("/teams/{teamId}/members/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_members(
    body: MembershipSelection, goer: GoerMembership, session: DbSession
) -> None:
    await service.remove_members(session, goer.team_id, body.membership_ids)


@router.get("/memberships/{membershipId}")
async def get_member(membership: ManagedMembership, session: DbSession) -> Member:
    return await queries.get_member(session, membership.id)


@router.delete("/memberships/{membershipId}", status_code=HTTPStatus.NO_CONTENT, tags=["teams"])
async def end_membership(
    membership: AccessibleMembership, user: CurrentUser, session: DbSession
) -> None:
    """A sender leaves a team or dismisses a closed one. A goer removes or declines a sender."""
    if membership.user_id == user.id:
        await service.leave_team(session, membership)
    else:
        await service.remove_members(session, membership.team_id, [membership.id])


@router.post("/memberships/{membershipId}/allow-back", status_code=HTTPStatus.NO_CONTENT)
async def allow_member_back(membership: ManagedMembership, session: DbSession) -> None:
    await service.allow_member_back(session, membership)
