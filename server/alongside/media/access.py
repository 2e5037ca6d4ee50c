from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, InvalidInputError, NotFoundError
from alongside.memberships.access import GRANTS_TEAM_ACCESS
from alongside.models.media import Media, MediaPurpose
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership, Team
from alongside.models.user import User


async def require_own_media(
    session: AsyncSession, user_id: UUID, key: UUID, purpose: MediaPurpose
) -> Media:
    """Return the user's upload, locked so that cleanup cannot delete it before the commit."""
    media = await session.scalar(
        select(Media)
        .filter_by(key=key, uploader_user_id=user_id, purpose=purpose)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise InvalidInputError(
            ErrorCode.MEDIA_NOT_FOUND, f"key={key} is not the caller's upload for purpose={purpose}"
        )
    return media


def build_read_condition(user_id: BindParameter[UUID]) -> ColumnElement[bool]:
    is_active_member = (
        Membership.team_id == Team.id,
        Membership.user_id == user_id,
        GRANTS_TEAM_ACCESS,
    )
    is_in_readable_story = exists().where(
        or_(Story.cover_key == Media.key, Story.media_key == Media.key),
        Story.status == StoryStatus.PUBLISHED,
        Story.team_id == Team.id,
        *is_active_member,
    )
    is_avatar_of_own_goer = exists().where(
        User.avatar_key == Media.key, Team.goer_user_id == User.id, *is_active_member
    )
    # Any status, because the goer's member list and activity include pending and former senders.
    is_avatar_of_own_sender = exists().where(
        User.avatar_key == Media.key,
        User.deletion_requested_at.is_(None),
        Membership.user_id == User.id,
        Membership.team_id == Team.id,
        Team.goer_user_id == user_id,
    )
    return or_(
        Media.uploader_user_id == user_id,
        is_in_readable_story,
        is_avatar_of_own_goer,
        is_avatar_of_own_sender,
    )


READABLE_KEY_QUERY = select(Media.key).where(
    Media.key == bindparam("key"), build_read_condition(bindparam("user_id"))
)


async def require_readable_media(session: AsyncSession, user_id: UUID, key: UUID) -> None:
    """Raise NotFoundError unless the user may read `key`. An unknown `key` reads the same."""
    if await session.scalar(READABLE_KEY_QUERY, {"key": key, "user_id": user_id}) is None:
        raise NotFoundError(ErrorCode.MEDIA_NOT_FOUND, f"key={key} is unknown or not readable")
