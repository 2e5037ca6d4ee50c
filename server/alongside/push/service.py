"""Collection of the messages that `DatabasePushGateway` stores."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from alongside.auth.sessions import AuthenticatedUser
from alongside.clock import get_current_time
from alongside.context import AppContext
from alongside.memberships.access import GRANTS_TEAM_ACCESS
from alongside.models.prayer_event import PrayerEvent
from alongside.models.push import PushMessage
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership, Team
from alongside.push import schemas

MESSAGE_LIFETIME = timedelta(days=7)

HAS_PRAYED = exists().where(
    PrayerEvent.sender_user_id == bindparam("user_id"),
    PrayerEvent.team_id == PushMessage.team_id,
    PrayerEvent.story_id == PushMessage.story_id,
)

NEWEST_MESSAGES_QUERY = (
    select(PushMessage.id, PushMessage.kind, PushMessage.team_id, PushMessage.story_id)
    .ext(distinct_on(PushMessage.team_id))
    .join(Team, Team.id == PushMessage.team_id)
    .join(Membership, Membership.team_id == Team.id)
    .outerjoin(Story, Story.id == PushMessage.story_id)
    .where(
        PushMessage.session_id == bindparam("session_id"),
        Membership.user_id == bindparam("user_id"),
        GRANTS_TEAM_ACCESS,
        or_(PushMessage.story_id.is_(None), Story.status == StoryStatus.PUBLISHED),
        ~HAS_PRAYED,
    )
    .order_by(PushMessage.team_id, PushMessage.created_at.desc())
)


async def list_newest_messages(
    session: AsyncSession, user: AuthenticatedUser
) -> list[schemas.PushMessage]:
    """Return, per team, the newest message that the user may read and has not prayed over."""
    parameters = {"user_id": user.id, "session_id": user.session_id}
    result = await session.execute(NEWEST_MESSAGES_QUERY, parameters)
    return schemas.PushMessage.validate_rows(result)


async def acknowledge_messages(
    session: AsyncSession, user: AuthenticatedUser, message_ids: list[UUID]
) -> None:
    """Delete the session's messages in `message_ids`, and the older ones of the same teams."""
    acknowledged = aliased(PushMessage)
    await session.execute(
        delete(PushMessage).where(
            acknowledged.id.in_(message_ids),
            acknowledged.session_id == user.session_id,
            PushMessage.session_id == acknowledged.session_id,
            PushMessage.team_id == acknowledged.team_id,
            PushMessage.created_at <= acknowledged.created_at,
        )
    )


async def delete_expired_push_messages(context: AppContext) -> None:
    expiry_cutoff = get_current_time() - MESSAGE_LIFETIME
    async with context.open_transaction() as session:
        await session.execute(delete(PushMessage).where(PushMessage.created_at < expiry_cutoff))
