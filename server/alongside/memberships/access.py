from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, ForbiddenError, NotFoundError
from alongside.models.team import Membership, MembershipStatus, Role, Team

# The one definition of who may read a team, for queries that join Membership and Team.
GRANTS_TEAM_ACCESS = and_(Membership.status == MembershipStatus.ACTIVE, ~Team.archived)

# The statuses in which a team appears in the user's list.
CURRENT_STATUSES = (MembershipStatus.ACTIVE, MembershipStatus.PENDING)

TEAM_ACCESS_QUERY = (
    select(Membership.role, Team.goer_user_id)
    .join(Team)
    .where(
        Membership.user_id == bindparam("user_id"),
        Membership.team_id == bindparam("team_id"),
        GRANTS_TEAM_ACCESS,
    )
)

ROLE_ERROR_CODES = {
    Role.GOER: ErrorCode.GOER_ROLE_REQUIRED,
    Role.SENDER: ErrorCode.SENDER_ROLE_REQUIRED,
}


@dataclass(frozen=True)
class TeamAccess:
    team_id: UUID
    user_id: UUID
    role: Role
    goer_user_id: UUID


def select_readable_team_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    return select(Team.id).join(Membership).where(Membership.user_id == user_id, GRANTS_TEAM_ACCESS)


async def require_team_access(
    session: AsyncSession, user_id: UUID, team_id: UUID, role: Role
) -> TeamAccess:
    """Raise ForbiddenError unless the user holds `role`. An unknown `team_id` reads the same."""
    result = await session.execute(TEAM_ACCESS_QUERY, {"user_id": user_id, "team_id": team_id})
    row = result.first()
    if row is None:
        raise ForbiddenError(
            ErrorCode.MEMBERSHIP_NOT_ACTIVE, f"no active membership in team_id={team_id}"
        )
    if row.role != role:
        raise ForbiddenError(ROLE_ERROR_CODES[role], f"role={row.role} but role={role} is required")
    return TeamAccess(team_id, user_id, row.role, row.goer_user_id)


async def require_membership_access(
    session: AsyncSession, user_id: UUID, membership_id: UUID
) -> Membership:
    """Return a membership to its own user or its team's goer. To others it does not exist."""
    membership = await session.scalar(
        select(Membership)
        .join(Team)
        .where(
            Membership.id == membership_id,
            or_(Membership.user_id == user_id, and_(Team.goer_user_id == user_id, ~Team.archived)),
        )
    )
    if membership is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"membership_id={membership_id} not found")
    return membership
