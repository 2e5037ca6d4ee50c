from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.memberships.access import CURRENT_STATUSES, GRANTS_TEAM_ACCESS
from alongside.models.team import Membership, Team
from alongside.models.user import User
from alongside.teams import schemas

USER_TEAMS_QUERY = (
    select(
        Team.id,
        Team.archived,
        Membership.id.label("membership_id"),
        Membership.role,
        Membership.status,
        Membership.joined_at,
        case((~Team.archived, Team.name)).label("name"),
        case((~Team.archived, User.display_name)).label("goer_name"),
        case((GRANTS_TEAM_ACCESS, User.avatar_key)).label("goer_avatar_key"),
    )
    .join_from(Membership, Team)
    .outerjoin(User, User.id == Team.goer_user_id)
    .where(Membership.user_id == bindparam("user_id"), Membership.status.in_(CURRENT_STATUSES))
    .order_by(Membership.joined_at, Membership.id)
)


async def list_user_teams(session: AsyncSession, user_id: UUID) -> list[schemas.Team]:
    result = await session.execute(USER_TEAMS_QUERY, {"user_id": user_id})
    return schemas.Team.validate_rows(result)


async def get_user_team(session: AsyncSession, user_id: UUID, team_id: UUID) -> schemas.Team:
    """The user must have an active or pending membership in `team_id`."""
    result = await session.execute(USER_TEAMS_QUERY.where(Team.id == team_id), {"user_id": user_id})
    return schemas.Team(**result.mappings().one())
