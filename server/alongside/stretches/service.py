from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.commit_effects import queue_live_update
from alongside.errors import ConflictError, ErrorCode, NotFoundError
from alongside.gateways.live_update_bus import Topic
from alongside.memberships.access import TeamAccess
from alongside.models.stretch import Stretch, StretchState
from alongside.stretches.schemas import StretchCreate, StretchUpdate
from alongside.time_zones import get_local_date


async def create_stretch(
    session: AsyncSession, sender: TeamAccess, values: StretchCreate
) -> Stretch:
    """A repeated `values.id` returns the stored stretch, with any changes made since."""
    await complete_previous_stretch(session, sender, values.start_date)
    # The conflict is either on the id or on the index of active stretches.
    await session.execute(
        insert(Stretch)
        .values(sender_user_id=sender.user_id, **values.model_dump())
        .on_conflict_do_nothing()
    )
    stretch = await session.get(Stretch, values.id)
    if stretch is None:
        raise ConflictError(
            ErrorCode.STRETCH_ALREADY_ACTIVE,
            f"caller already has an active stretch for team_id={sender.team_id}",
        )
    if stretch.sender_user_id != sender.user_id or stretch.team_id != sender.team_id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={values.id} belongs to another stretch")
    queue_live_update(session, Topic.STRETCHES, [sender.user_id])
    return stretch


async def complete_previous_stretch(
    session: AsyncSession, sender: TeamAccess, next_start_date: date
) -> None:
    stretch = await session.scalar(
        select(Stretch)
        .filter_by(team_id=sender.team_id, sender_user_id=sender.user_id, state=StretchState.ACTIVE)
        .with_for_update()
    )
    # `next_start_date` is the phone's date, which is ahead of the stored zone after travel east.
    if stretch and stretch.end_date < max(get_local_date(stretch.timezone), next_start_date):
        stretch.state = StretchState.COMPLETED
        await session.flush()


async def require_own_stretch(session: AsyncSession, user_id: UUID, stretch_id: UUID) -> Stretch:
    stretch = await session.scalar(
        select(Stretch).filter_by(id=stretch_id, sender_user_id=user_id).with_for_update()
    )
    if stretch is None:
        raise NotFoundError(
            ErrorCode.STRETCH_NOT_FOUND, f"stretch_id={stretch_id} is not a stretch of the caller"
        )
    return stretch


def update_stretch(session: AsyncSession, stretch: Stretch, changes: StretchUpdate) -> None:
    """Apply `changes` in any state, because an offline phone can send them after `end_date`."""
    if changes.reminder_time:
        stretch.reminder_time = changes.reminder_time
    if changes.timezone:
        stretch.timezone = changes.timezone
    if "snoozed_until" in changes.model_fields_set:
        stretch.snoozed_until = changes.snoozed_until
    # Ending and acknowledging are irreversible, so a stale device cannot undo them.
    if changes.state:
        stretch.state = changes.state
    if changes.is_acknowledged:
        stretch.is_acknowledged = True
    queue_live_update(session, Topic.STRETCHES, [stretch.sender_user_id])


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
