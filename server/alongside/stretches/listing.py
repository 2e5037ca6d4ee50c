from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.memberships.access import select_readable_team_ids
from alongside.models.prayer_event import PrayerEvent
from alongside.models.stretch import Stretch
from alongside.stretches import schemas

# Long enough to include every event of the current date, in any time zone.
RECENT_EVENT_PERIOD = timedelta(days=2)


def select_newest_stretches(user_id: UUID) -> Select[Stretch]:
    return (
        select(Stretch)
        .where(
            Stretch.sender_user_id == user_id,
            Stretch.team_id.in_(select_readable_team_ids(user_id)),
        )
        .ext(distinct_on(Stretch.team_id))
        .order_by(Stretch.team_id, Stretch.created_at.desc())
    )


async def list_newest_stretches(session: AsyncSession, user_id: UUID) -> list[schemas.Stretch]:
    stretches = await session.scalars(select_newest_stretches(user_id))
    return [schemas.Stretch.model_validate(stretch) for stretch in stretches]


async def list_daily_prayer_events(
    session: AsyncSession, user_id: UUID
) -> list[schemas.PrayerEvent]:
    """Return the latest event per team and date, if recent or inside the team's newest stretch."""
    stretch = select_newest_stretches(user_id).subquery()
    result = await session.execute(
        select(
            PrayerEvent.id,
            PrayerEvent.team_id,
            PrayerEvent.story_id,
            PrayerEvent.prayed_at,
            PrayerEvent.local_date,
        )
        .outerjoin(stretch, stretch.c.team_id == PrayerEvent.team_id)
        .where(
            PrayerEvent.sender_user_id == user_id,
            PrayerEvent.team_id.in_(select_readable_team_ids(user_id)),
            or_(
                PrayerEvent.prayed_at >= get_current_time() - RECENT_EVENT_PERIOD,
                PrayerEvent.local_date.between(stretch.c.start_date, stretch.c.end_date),
            ),
        )
        .ext(distinct_on(PrayerEvent.team_id, PrayerEvent.local_date))
        .order_by(PrayerEvent.team_id, PrayerEvent.local_date, PrayerEvent.prayed_at.desc())
    )
    return [schemas.PrayerEvent(**row) for row in result.mappings()]
