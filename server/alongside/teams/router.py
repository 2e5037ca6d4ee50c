from fastapi import APIRouter

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships.dependencies import GoerMembership
from alongside.teams import service
from alongside.teams.queries import get_user_team, list_user_teams
from alongside.teams.schemas import Team, TeamCreate, TeamSummary, TeamUpdate
from alongside.teams.summary import compute_team_summary
from alongside.time_zones import TimeZoneName

# The app's cache follows the tags, so a route also lists the other data that it reads or changes.
router = APIRouter(tags=["teams"])


@router.get("/teams")
async def list_teams(user: CurrentUser, session: DbSession) -> list[Team]:
    return await list_user_teams(session, user.id)


@router.post("/teams", tags=["stories", "profile"])
async def create_team(body: TeamCreate, user: CurrentUser, session: DbSession) -> Team:
    team_id = await service.create_team(session, user.id, body)
    return await get_user_team(session, user.id, team_id)


@router.patch("/teams/{teamId}")
async def rename_team(body: TeamUpdate, goer: GoerMembership, session: DbSession) -> Team:
    await service.rename_team(session, goer.team_id, body.name)
    return await get_user_team(session, goer.user_id, goer.team_id)


@router.get("/teams/{teamId}/summary", tags=["activity", "invites", "memberships"])
async def get_team_summary(
    goer: GoerMembership, session: DbSession, timezone: TimeZoneName = "UTC"
) -> TeamSummary:
    return await compute_team_summary(session, goer.team_id, timezone)
