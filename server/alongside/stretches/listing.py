from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.memberships.access import select_readable_team_ids
from alongside.models.prayer_event import PrayerEvent
from alongside.models.stretch import Stretch
from alongside.stretches import schemas

# Long enough to include every event of the current date, in any time zone.
RECENT_EVENT_PERIOD = timedelta(days=2)

NEWEST_STRETCHES_QUERY = (
    select(Stretch.__table__)
    .where(
        Stretch.sender_user_id == bindparam("user_id"),
        Stretch.team_id.in_(select_readable_team_ids(bindparam("user_id"))),
    )
    .ext(distinct_on(Stretch.team_id))
    .order_by(Stretch.team_id, Stretch.created_at.desc())
)
NEWEST_STRETCH = NEWEST_STRETCHES_QUERY.subquery()

DAILY_EVENTS_QUERY = (
    select(
        PrayerEvent.id,
        PrayerEvent.team_id,
        PrayerEvent.story_id,
        PrayerEvent.prayed_at,
        PrayerEvent.local_date,
    )
    .outerjoin(NEWEST_STRETCH, NEWEST_STRETCH.c.team_id == PrayerEvent.team_id)
    .where(
        PrayerEvent.sender_user_id == bindparam("user_id"),
        PrayerEvent.team_id.in_(select_readable_team_ids(bindparam("user_id"))),
        or_(
            PrayerEvent.prayed_at >= bindparam("recent_cutoff"),
            PrayerEvent.local_date.between(NEWEST_STRETCH.c.start_date, NEWEST_STRETCH.c.end_date),
        ),
    )
    .ext(distinct_on(PrayerEvent.team_id, PrayerEvent.local_date))
    .order_by(PrayerEvent.team_id, PrayerEvent.local_date, PrayerEvent.prayed_at.desc())
)


async def list_newest_stretches(session: AsyncSession, user_id: UUID) -> list[schemas.Stretch]:
    result = await session.execute(NEWEST_STRETCHES_QUERY, {"user_id": user_id})
    return schemas.Stretch.validate_rows(result)


async def list_daily_prayer_events(
    session: AsyncSession, user_id: UUID
) -> list[schemas.PrayerEvent]:
    """Return the latest event per team and date, if recent or inside the team's newest stretch."""
    parameters = {"user_id": user_id, "recent_cutoff": get_current_time() - RECENT_EVENT_PERIOD}
    return schemas.PrayerEvent.validate_rows(await session.execute(DAILY_EVENTS_QUERY, parameters))
