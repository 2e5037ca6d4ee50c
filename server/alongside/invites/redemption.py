"""The sender's side of an invitation: joining with a code."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, InvalidInputError
from alongside.invites.codes import IS_LIVE_CODE
from alongside.invites.lookup import CodeNotActiveError, require_active_invitation
from alongside.invites.schemas import InviteRedemption, RedemptionResult
from alongside.memberships.service import add_sender, queue_membership_updates
from alongside.models.team import InviteCode, MembershipStatus
from alongside.models.user import User
from alongside.row_locks import lock_user
from alongside.teams.queries import list_user_teams

# Checks and increments in one statement, so that concurrent joins cannot exceed `max_uses`.
INCREMENT_USES_STATEMENT = (
    update(InviteCode)
    .where(
        InviteCode.code == bindparam("redeemed_code"),
        IS_LIVE_CODE,
        InviteCode.uses < InviteCode.max_uses,
    )
    .values(uses=InviteCode.uses + 1)
    .returning(InviteCode.uses)
    .execution_options(synchronize_session=False)
)


class PreviewTokenReusedError(Exception):
    """The user has joined and left since the preview, so this join is a new attempt."""


async def redeem_code(
    session: AsyncSession,
    user_id: UUID,
    request: InviteRedemption,
    previewed_at: datetime | None = None,
) -> RedemptionResult:
    """Join the code's team. The caller must roll the transaction back on any error.

    `previewed_at` is set when a preview token exempted the request from the attempt limit.
    """
    user = await lock_user(session, user_id)
    invitation = await require_active_invitation(session, user_id, request.code)
    status = MembershipStatus.PENDING if invitation.requires_approval else MembershipStatus.ACTIVE
    is_new_membership = await add_sender(session, invitation.team_id, user_id, status)

    teams_by_id = {team.id: team for team in await list_user_teams(session, user_id)}
    if invitation.team_id not in teams_by_id:
        # The goer removed the user after the lookup.
        raise CodeNotActiveError

    if is_new_membership:
        if previewed_at and invitation.joined_at and invitation.joined_at >= previewed_at:
            raise PreviewTokenReusedError
        set_display_name(user, request.display_name)
        queue_membership_updates(session, invitation.goer_user_id, [user_id])
        # Last, because every other join waits for the code's row lock until this commit.
        await increment_uses(session, request.code)
    return RedemptionResult(
        is_new_membership=is_new_membership, team=teams_by_id[invitation.team_id]
    )


def set_display_name(user: User, display_name: str | None) -> None:
    user.display_name = display_name or user.display_name
    if user.display_name is None:
        raise InvalidInputError(
            ErrorCode.DISPLAY_NAME_REQUIRED, "displayName is required when the account has none"
        )


async def increment_uses(session: AsyncSession, code: str) -> None:
    if await session.scalar(INCREMENT_USES_STATEMENT, {"redeemed_code": code}) is None:
        raise CodeNotActiveError
