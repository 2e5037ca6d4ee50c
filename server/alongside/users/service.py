from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.commit_effects import queue_live_update
from alongside.gateways.live_update_bus import Topic
from alongside.media.access import require_own_media
from alongside.memberships.access import CURRENT_STATUSES
from alongside.models.media import MediaPurpose
from alongside.models.team import Membership, Role, Team
from alongside.models.user import User
from alongside.row_locks import lock_user
from alongside.users.schemas import Profile, ProfileUpdate

PROFILE_QUERY = select(
    User.id,
    User.email,
    User.display_name,
    User.avatar_key,
    exists().where(Membership.user_id == User.id).label("has_membership_history"),
).where(User.id == bindparam("user_id"))


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    result = await session.execute(PROFILE_QUERY, {"user_id": user_id})
    return Profile.model_validate(result.one())


async def update_profile(session: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> Profile:
    user = await lock_user(session, user_id)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.avatar_key is not None:
        await require_own_media(session, user_id, changes.avatar_key, MediaPurpose.AVATAR)
    if "avatar_key" in changes.model_fields_set:
        user.avatar_key = changes.avatar_key
    await queue_profile_live_updates(session, user_id)
    return await get_profile(session, user_id)


async def queue_profile_live_updates(session: AsyncSession, user_id: UUID) -> None:
    """Signal everyone who sees the user: their own team's members, and their goers."""
    member_user_ids = await session.scalars(
        select(Membership.user_id)
        .join(Team)
        .where(Team.goer_user_id == user_id, Membership.status.in_(CURRENT_STATUSES))
    )
    queue_live_update(session, Topic.TEAMS, member_user_ids)

    result = await session.scalars(
        select(Team.goer_user_id)
        .join(Membership)
        .where(Membership.user_id == user_id, Membership.role == Role.SENDER)
    )
    goer_user_ids = [goer_user_id for goer_user_id in result if goer_user_id is not None]
    queue_live_update(session, Topic.MEMBERSHIPS, goer_user_ids)
    queue_live_update(session, Topic.ACTIVITY, goer_user_ids)
