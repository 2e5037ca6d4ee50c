from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.memberships.access import GRANTS_TEAM_ACCESS
from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership, Role, Team
from alongside.stories import schemas

IS_VISIBLE_TO_MEMBER = or_(
    Story.status == StoryStatus.PUBLISHED,
    and_(Story.status == StoryStatus.DRAFT, Membership.role == Role.GOER),
)

PRAYER_TOTALS = (
    select(
        PrayerEvent.story_id,
        func.count().label("prayer_count"),
        func.max(PrayerEvent.prayed_at).label("last_prayed_at"),
    )
    .where(PrayerEvent.sender_user_id == bindparam("user_id"))
    .group_by(PrayerEvent.story_id)
    .subquery()
)

STORIES_QUERY = (
    select(
        Story.__table__,
        func.coalesce(PRAYER_TOTALS.c.prayer_count, 0).label("prayer_count"),
        PRAYER_TOTALS.c.last_prayed_at,
    )
    .join_from(Story, Team)
    .join(Membership)
    .outerjoin(PRAYER_TOTALS, PRAYER_TOTALS.c.story_id == Story.id)
    .where(Membership.user_id == bindparam("user_id"), GRANTS_TEAM_ACCESS, IS_VISIBLE_TO_MEMBER)
    .order_by(Story.team_id, Story.order.nulls_last(), Story.published_at.desc())
)


async def list_stories(session: AsyncSession, user_id: UUID) -> list[schemas.Story]:
    """Per team, return the starters in their order, then the updates, newest first."""
    return schemas.Story.validate_rows(await session.execute(STORIES_QUERY, {"user_id": user_id}))
