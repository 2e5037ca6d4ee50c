from functools import cache
from typing import Any

from sqlalchemy import Select, and_, bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership
from alongside.models.user import User
from alongside.pagination import build_page_parameters, paginate_query, split_page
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


@cache
def build_page_statement(
    has_story_filter: bool, has_sender_filter: bool
) -> Select[*tuple[Any, ...]]:
    statement = ACTIVITY_STATEMENT.where(PrayerEvent.team_id == bindparam("team_id"))
    if has_story_filter:
        statement = statement.where(PrayerEvent.story_id == bindparam("story_id"))
    if has_sender_filter:
        # Unlike a condition on the joined row, a subquery lets the sender's index give the order.
        sender_user_id = (
            select(User.id)
            .join(Membership)
            .where(Membership.id == bindparam("membership_id"), IS_ACCOUNT_ACTIVE)
            .where(Membership.team_id == bindparam("team_id"))
            .scalar_subquery()
        )
        statement = statement.where(PrayerEvent.sender_user_id == sender_user_id)
    return paginate_query(statement, (PrayerEvent.prayed_at, PrayerEvent.id))


async def list_activity(session: AsyncSession, query: ActivityQuery) -> ActivityPage:
    statement = build_page_statement(query.story_id is not None, query.membership_id is not None)
    filter_ids = query.model_dump(include={"team_id", "story_id", "membership_id"})
    parameters = filter_ids | build_page_parameters(query.cursor, query.limit)
    items, next_cursor = split_page(
        ActivityItem.validate_rows(await session.execute(statement, parameters)),
        query.limit,
        lambda item: (item.prayed_at, item.id),
    )
    return ActivityPage(items=items, next_cursor=next_cursor)
