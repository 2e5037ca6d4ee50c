"""Job handlers that pass a published update or an approval to the push gateway."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.context import AppContext
from alongside.gateways.push import PushPayload
from alongside.memberships.access import GRANTS_TEAM_ACCESS
from alongside.models.push import PushMessageKind
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership, Role, Team


async def deliver_update(context: AppContext, session: AsyncSession, story_id: UUID) -> None:
    team_id = await session.scalar(
        select(Story.team_id).where(Story.id == story_id, Story.status == StoryStatus.PUBLISHED)
    )
    if team_id is None:
        return
    sender_user_ids = await session.scalars(
        select(Membership.user_id)
        .join(Team)
        .where(Membership.team_id == team_id, Membership.role == Role.SENDER, GRANTS_TEAM_ACCESS)
    )
    payload = PushPayload(PushMessageKind.UPDATE, team_id, story_id)
    await context.gateways.push.deliver(session, sender_user_ids.all(), payload)


async def deliver_approval(context: AppContext, session: AsyncSession, membership_id: UUID) -> None:
    membership = await session.scalar(
        select(Membership).join(Team).where(Membership.id == membership_id, GRANTS_TEAM_ACCESS)
    )
    if membership is None:
        return
    payload = PushPayload(PushMessageKind.APPROVAL, membership.team_id)
    await context.gateways.push.deliver(session, [membership.user_id], payload)
