from datetime import datetime, timedelta

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.commit_effects import queue_live_update
from alongside.errors import ConflictError, ErrorCode, NotFoundError
from alongside.gateways.live_update_bus import Topic
from alongside.memberships.access import TeamAccess
from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story
from alongside.prayer_events.schemas import PrayerEventCreate

MAX_SYNC_DELAY = timedelta(days=365)


def build_insert_statement() -> Select[bool, bool]:
    """Check the story and insert the event in one statement, with a parameter per column.

    The statement selects `(is_story_found, is_stored)`.
    """
    columns = PrayerEvent.__table__.columns
    # Any story that was ever published: an offline phone may hold one that is deleted by now.
    is_story_found = exists().where(
        Story.id == bindparam("story_id"),
        Story.team_id == bindparam("team_id"),
        Story.published_at.is_not(None),
    )
    values = select(*(bindparam(column.key, type_=column.type) for column in columns))
    stored_event = (
        insert(PrayerEvent)
        .from_select(columns.keys(), values.where(is_story_found))
        # Changes no value, but makes RETURNING include an existing row of the same sender.
        .on_conflict_do_update(
            index_elements=[PrayerEvent.id],
            set_={"note": PrayerEvent.note},
            where=PrayerEvent.sender_user_id == bindparam("sender_user_id"),
        )
        .returning(PrayerEvent.id)
        .cte()
    )
    return select(is_story_found, select(stored_event).exists())


INSERT_STATEMENT = build_insert_statement()


async def create_prayer_event(
    session: AsyncSession, sender: TeamAccess, event: PrayerEventCreate
) -> None:
    column_values = event.model_dump() | {
        "sender_user_id": sender.user_id,
        "note": event.note or None,
        "prayed_at": correct_prayed_at(event.prayed_at),
    }
    result = await session.execute(INSERT_STATEMENT, column_values)
    is_story_found, is_stored = result.one()
    if not is_story_found:
        raise NotFoundError(
            ErrorCode.STORY_NOT_FOUND,
            f"story_id={event.story_id} was never published in team_id={event.team_id}",
        )
    if not is_stored:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={event.id} belongs to another event")
    queue_live_update(session, Topic.ACTIVITY, [sender.goer_user_id])
    queue_live_update(session, Topic.STRETCHES, [sender.user_id])


def correct_prayed_at(prayed_at: datetime) -> datetime:
    """Replace a wrong clock's timestamp with the current time. The app drops a refused event."""
    now = get_current_time()
    return prayed_at if now - MAX_SYNC_DELAY <= prayed_at <= now else now
