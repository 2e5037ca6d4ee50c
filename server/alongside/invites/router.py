from contextlib import suppress

from fastapi import APIRouter

from alongside.auth.dependencies import DetachedUser
from alongside.dependencies import Context, DbSession
from alongside.invites import service
from alongside.invites.lookup import require_active_invitation
from alongside.invites.preview_tokens import create_preview_token, read_preview_time
from alongside.invites.redemption import PreviewTokenReusedError, redeem_code
from alongside.invites.schemas import (
    Invite,
    InvitePreview,
    InvitePreviewRequest,
    InviteRedemption,
    InviteUpdate,
    RedemptionResult,
)
from alongside.memberships.dependencies import GoerMembership

router = APIRouter()


@router.get("/teams/{teamId}/invite", tags=["invites", "memberships", "stories"])
async def get_invite(goer: GoerMembership, session: DbSession, context: Context) -> Invite:
    return await service.get_invite(session, context.settings, goer.team_id)


@router.patch("/teams/{teamId}/invite", tags=["invites"])
async def update_invite(
    body: InviteUpdate, goer: GoerMembership, session: DbSession, context: Context
) -> Invite:
    await service.update_invite(session, goer, body)
    return await service.get_invite(session, context.settings, goer.team_id)


@router.post("/teams/{teamId}/invite/regenerate", tags=["invites"])
async def regenerate_invite(goer: GoerMembership, session: DbSession, context: Context) -> Invite:
    await service.regenerate_invite_code(session, goer)
    return await service.get_invite(session, context.settings, goer.team_id)


# The two routes below open their own transactions, to hold no connection while waiting for Redis.


@router.post("/codes/preview", tags=["codes"])
async def preview_invite_code(
    body: InvitePreviewRequest, user: DetachedUser, context: Context
) -> InvitePreview:
    await context.gateways.invite_rate_limiter.count_attempt(user.id)
    async with context.open_session() as session:
        invitation = await require_active_invitation(session, user.id, body.code)
    return InvitePreview(
        relation=invitation.relation,
        team_name=invitation.team_name,
        goer_name=invitation.goer_name,
        requires_approval=invitation.requires_approval,
        preview_token=create_preview_token(context.settings, user.id, body.code),
    )


@router.post("/codes/redeem", tags=["codes", "stories", "teams", "profile"])
async def redeem_invite_code(
    body: InviteRedemption, user: DetachedUser, context: Context
) -> RedemptionResult:
    """`previewToken` exempts one join, and its retries, from the attempt limit."""
    previewed_at = read_preview_time(context.settings, user.id, body)
    if previewed_at is not None:
        with suppress(PreviewTokenReusedError):
            async with context.open_transaction() as session:
                return await redeem_code(session, user.id, body, previewed_at)

    await context.gateways.invite_rate_limiter.count_attempt(user.id)
    async with context.open_transaction() as session:
        return await redeem_code(session, user.id, body)
