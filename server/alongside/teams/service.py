from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.commit_effects import queue_live_update
from alongside.errors import ConflictError, ErrorCode
from alongside.gateways.live_update_bus import Topic
from alongside.invites.service import create_invite_code
from alongside.memberships.access import CURRENT_STATUSES
from alongside.memberships.queries import list_member_user_ids
from alongside.models.team import Membership, MembershipStatus, Role, Team
from alongside.row_locks import lock_user
from alongside.stories.starter_set import create_starter_drafts
from alongside.teams.schemas import TeamCreate


async def create_team(session: AsyncSession, user_id: UUID, request: TeamCreate) -> UUID:
    """Return the team's id. A repeated request returns the team that the first one created."""
    goer = await lock_user(session, user_id)
    goer.display_name = request.display_name

    team = await session.scalar(select(Team).where(Team.goer_user_id == user_id))
    if team is None:
        team = await insert_team(session, user_id, request.name)
    elif team.name != request.name:
        raise ConflictError(
            ErrorCode.TEAM_ALREADY_EXISTS, f"user is already the goer of team_id={team.id}"
        )
    queue_live_update(session, Topic.TEAMS, [user_id])
    return team.id


async def insert_team(session: AsyncSession, goer_user_id: UUID, name: str) -> Team:
    team = Team(name=name, goer_user_id=goer_user_id)
    session.add(team)
    await session.flush()
    session.add(
        Membership(
            team_id=team.id, user_id=goer_user_id, role=Role.GOER, status=MembershipStatus.ACTIVE
        )
    )
    await create_starter_drafts(session, team.id)
    await create_invite_code(session, team.id)
    return team


async def rename_team(session: AsyncSession, team_id: UUID, name: str) -> None:
    await session.execute(update(Team).where(Team.id == team_id).values(name=name))
    member_user_ids = await list_member_user_ids(session, team_id, CURRENT_STATUSES)
    queue_live_update(session, Topic.TEAMS, member_user_ids)
