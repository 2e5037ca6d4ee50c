from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.commit_effects import queue_live_update
from alongside.gateways.live_update_bus import Topic
from alongside.models.stretch import Stretch, StretchState


async def end_active_stretches(
    session: AsyncSession,
    *,
    team_id: UUID | None = None,
    sender_user_ids: Collection[UUID] | None = None,
) -> None:
    """End the active stretches that match every given filter."""
    if team_id is None and sender_user_ids is None:
        raise ValueError("team_id or sender_user_ids is required")

    statement = update(Stretch).where(Stretch.state == StretchState.ACTIVE)
    if team_id is not None:
        statement = statement.where(Stretch.team_id == team_id)
    if sender_user_ids is not None:
        statement = statement.where(Stretch.sender_user_id.in_(sender_user_ids))
    result = await session.scalars(
        statement.values(state=StretchState.ENDED).returning(Stretch.sender_user_id)
    )
    if affected_user_ids := set(result):
        queue_live_update(session, Topic.STRETCHES, affected_user_ids)
