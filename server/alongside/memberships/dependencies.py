from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships.access import TeamAccess, require_membership_access, require_team_access
from alongside.models.team import Membership, Role


async def get_goer_membership(
    team_id: Annotated[UUID, Path(alias="teamId")], user: CurrentUser, session: DbSession
) -> TeamAccess:
    return await require_team_access(session, user.id, team_id, Role.GOER)


GoerMembership = Annotated[TeamAccess, Depends(get_goer_membership)]


async def get_accessible_membership(
    membership_id: Annotated[UUID, Path(alias="membershipId")],
    user: CurrentUser,
    session: DbSession,
) -> Membership:
    return await require_membership_access(session, user.id, membership_id)


# The membership in the path, for its own user or its team's goer.
AccessibleMembership = Annotated[Membership, Depends(get_accessible_membership)]


async def get_managed_membership(
    membership: AccessibleMembership, user: CurrentUser, session: DbSession
) -> Membership:
    await require_team_access(session, user.id, membership.team_id, Role.GOER)
    return membership


# The membership in the path, for its team's goer only.
ManagedMembership = Annotated[Membership, Depends(get_managed_membership)]
