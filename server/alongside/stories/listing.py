from uuid import UUID

from sqlalchemy import and_, func, or_, select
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


async def list_stories(session: AsyncSession, user_id: UUID) -> list[schemas.Story]:
    """Per team, return the starters in their order, then the updates, newest first."""
    prayer_totals = (
        select(
            PrayerEvent.story_id,
            func.count().label("prayer_count"),
            func.max(PrayerEvent.prayed_at).label("last_prayed_at"),
        )
        .where(PrayerEvent.sender_user_id == user_id)
        .group_by(PrayerEvent.story_id)
        .subquery()
    )
    result = await session.execute(
        select(
            Story.__table__,
            func.coalesce(prayer_totals.c.prayer_count, 0).label("prayer_count"),
            prayer_totals.c.last_prayed_at,
        )
        .join_from(Story, Team)
        .join(Membership)
        .outerjoin(prayer_totals, prayer_totals.c.story_id == Story.id)
        .where(Membership.user_id == user_id, GRANTS_TEAM_ACCESS, IS_VISIBLE_TO_MEMBER)
        .order_by(Story.team_id, Story.order.nulls_last(), Story.published_at.desc())
    )
    return [schemas.Story(**row) for row in result.mappings()]
