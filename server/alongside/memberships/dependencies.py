from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships.access import TeamAccess, require_team_access
from alongside.models.team import Role


async def get_goer_membership(
    team_id: Annotated[UUID, Path(alias="teamId")], user: CurrentUser, session: DbSession
) -> TeamAccess:
    return await require_team_access(session, user.id, team_id, Role.GOER)


GoerMembership = Annotated[TeamAccess, Depends(get_goer_membership)]
