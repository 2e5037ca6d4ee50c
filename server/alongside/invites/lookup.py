"""Decides whether a code is active for a user."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, NotFoundError
from alongside.invites.codes import IS_LIVE_CODE
from alongside.invites.schemas import TeamRelation
from alongside.invites.service import HAS_PUBLISHED_STORY
from alongside.memberships.access import CURRENT_STATUSES
from alongside.models.team import InviteCode, Membership, MembershipStatus, Role, Team
from alongside.models.user import User

INVITATION_QUERY = (
    select(
        Team.id.label("team_id"),
        Team.name.label("team_name"),
        Team.goer_user_id,
        Team.requires_approval,
        User.display_name.label("goer_name"),
        HAS_PUBLISHED_STORY,
        (InviteCode.uses < InviteCode.max_uses).label("has_remaining_uses"),
        Membership.role,
        Membership.status,
        Membership.joined_at,
    )
    .join_from(InviteCode, Team)
    .join(User, User.id == Team.goer_user_id)
    .outerjoin(
        Membership, and_(Membership.team_id == Team.id, Membership.user_id == bindparam("user_id"))
    )
    .where(InviteCode.code == bindparam("code"), IS_LIVE_CODE, ~Team.archived)
)


class CodeNotActiveError(NotFoundError):
    """Identical for every cause, so that a refusal reveals nothing about the code or team."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.INVITE_CODE_NOT_ACTIVE, "invite code is not active")


@dataclass(frozen=True)
class Invitation:
    """A live code's team. `role`, `status` and `joined_at` are the user's membership, if any."""

    team_id: UUID
    team_name: str
    goer_user_id: UUID
    goer_name: str
    requires_approval: bool
    has_published_story: bool
    has_remaining_uses: bool
    role: Role | None
    status: MembershipStatus | None
    joined_at: datetime | None

    @property
    def is_active(self) -> bool:
        if self.status == MembershipStatus.REMOVED:
            return False
        if self.status in CURRENT_STATUSES:
            return True
        return self.has_published_story and self.has_remaining_uses

    @property
    def relation(self) -> TeamRelation:
        if self.status == MembershipStatus.PENDING:
            return TeamRelation.PENDING
        if self.status == MembershipStatus.ACTIVE:
            return TeamRelation.GOER if self.role == Role.GOER else TeamRelation.SENDER
        return TeamRelation.NONE


async def require_active_invitation(session: AsyncSession, user_id: UUID, code: str) -> Invitation:
    result = await session.execute(INVITATION_QUERY, {"user_id": user_id, "code": code})
    row = result.mappings().first()
    if row is None:
        raise CodeNotActiveError
    invitation = Invitation(**row)
    if not invitation.is_active:
        raise CodeNotActiveError
    return invitation
