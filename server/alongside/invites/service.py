"""The goer's side of an invitation: the team's live code and its settings."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.commit_effects import queue_live_update
from alongside.errors import ConflictError, ErrorCode
from alongside.gateways.live_update_bus import Topic
from alongside.invites.codes import IS_LIVE_CODE, generate_code
from alongside.invites.schemas import Invite, InviteUpdate
from alongside.memberships.access import TeamAccess
from alongside.models.story import Story, StoryStatus
from alongside.models.team import DEFAULT_INVITE_MAX_USES, InviteCode, Team
from alongside.row_locks import lock_team
from alongside.settings import Settings

HAS_PUBLISHED_STORY = (
    exists()
    .where(Story.team_id == Team.id, Story.status == StoryStatus.PUBLISHED)
    .label("has_published_story")
)


async def get_invite(session: AsyncSession, settings: Settings, team_id: UUID) -> Invite:
    """Raise ConflictError until the team has a published story."""
    result = await session.execute(
        select(InviteCode, Team.requires_approval, HAS_PUBLISHED_STORY)
        .join_from(InviteCode, Team)
        .where(Team.id == team_id, IS_LIVE_CODE)
    )
    invite_code, requires_approval, has_published_story = result.one()
    if not has_published_story:
        raise ConflictError(
            ErrorCode.NO_PUBLISHED_STORY, f"team_id={team_id} has no published story"
        )
    return Invite(
        code=invite_code.code,
        # Browsers do not send the fragment, so the code reaches no access log.
        url=f"{settings.public_url}/join#{invite_code.code}",
        uses=invite_code.uses,
        max_uses=invite_code.max_uses,
        requires_approval=requires_approval,
    )


async def create_invite_code(
    session: AsyncSession, team_id: UUID, max_uses: int = DEFAULT_INVITE_MAX_USES
) -> None:
    """Insert a live code, generating again if the value was ever issued before."""
    inserted_code = None
    while inserted_code is None:
        inserted_code = await session.scalar(
            insert(InviteCode)
            .values(code=generate_code(), team_id=team_id, max_uses=max_uses)
            .on_conflict_do_nothing(index_elements=[InviteCode.code])
            .returning(InviteCode.code)
        )


async def update_invite(session: AsyncSession, goer: TeamAccess, changes: InviteUpdate) -> None:
    team, invite_code = await lock_invite(session, goer.team_id)
    if changes.max_uses is not None:
        invite_code.max_uses = changes.max_uses
    if changes.requires_approval is not None:
        team.requires_approval = changes.requires_approval
    queue_live_update(session, Topic.MEMBERSHIPS, [goer.user_id])


async def regenerate_invite_code(session: AsyncSession, goer: TeamAccess) -> None:
    _, invite_code = await lock_invite(session, goer.team_id)
    invite_code.revoked_at = get_current_time()
    await create_invite_code(session, goer.team_id, invite_code.max_uses)
    queue_live_update(session, Topic.MEMBERSHIPS, [goer.user_id])


async def lock_invite(session: AsyncSession, team_id: UUID) -> tuple[Team, InviteCode]:
    """Serialize changes on the team's row, since regenerating replaces the code's row."""
    team = await lock_team(session, team_id)
    invite_codes = await session.scalars(
        select(InviteCode).where(InviteCode.team_id == team_id, IS_LIVE_CODE)
    )
    return team, invite_codes.one()
