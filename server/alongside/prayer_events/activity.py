from sqlalchemy import and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership
from alongside.models.user import User
from alongside.pagination import paginate_query, split_page
from alongside.prayer_events.schemas import ActivityItem, ActivityPage, ActivityQuery

IS_ACCOUNT_ACTIVE = User.deletion_requested_at.is_(None)

# An account that awaits its purge is left out of the join, which hides its name, avatar and notes.
ACTIVITY_STATEMENT = (
    select(
        PrayerEvent.id,
        Membership.id.label("membership_id"),
        User.display_name.label("sender_name"),
        User.avatar_key.label("sender_avatar_key"),
        PrayerEvent.story_id,
        # As a join condition, this comparison makes PostgreSQL's generic plan scan every story.
        case((Story.status != StoryStatus.DELETED, Story.title)).label("story_title"),
        case((User.id.is_not(None), PrayerEvent.note)).label("note"),
        PrayerEvent.prayed_at,
    )
    .select_from(PrayerEvent)
    .outerjoin(Story, Story.id == PrayerEvent.story_id)
    .outerjoin(User, and_(User.id == PrayerEvent.sender_user_id, IS_ACCOUNT_ACTIVE))
    .outerjoin(
        Membership, and_(Membership.user_id == User.id, Membership.team_id == PrayerEvent.team_id)
    )
)


async def list_activity(session: AsyncSession, query: ActivityQuery) -> ActivityPage:
    statement = ACTIVITY_STATEMENT.where(PrayerEvent.team_id == query.team_id)
    if query.story_id:
        statement = statement.where(PrayerEvent.story_id == query.story_id)
    if query.membership_id:
        # Unlike a condition on the joined row, a subquery lets the sender's index give the order.
        sender_user_id = (
            select(User.id)
            .join(Membership)
            .where(Membership.id == query.membership_id, IS_ACCOUNT_ACTIVE)
            .where(Membership.team_id == query.team_id)
            .scalar_subquery()
        )
        statement = statement.where(PrayerEvent.sender_user_id == sender_user_id)

    sort_columns = (PrayerEvent.prayed_at, PrayerEvent.id)
    result = await session.execute(
        paginate_query(statement, sort_columns, query.cursor, query.limit)
    )
    rows, next_cursor = split_page(
        result.mappings().all(), query.limit, lambda row: (row["prayed_at"], row["id"])
    )
    return ActivityPage(items=[ActivityItem(**row) for row in rows], next_cursor=next_cursor)
