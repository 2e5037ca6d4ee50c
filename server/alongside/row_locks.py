"""Row locks that last until the transaction ends.

`key_share` alone selects FOR NO KEY UPDATE, which does not block inserting a referencing row.
"""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, UnauthorizedError
from alongside.models.team import Team
from alongside.models.user import User, UserSession

LOCK_USER_QUERY = select(User).where(User.id == bindparam("id")).with_for_update(key_share=True)


async def lock_team(session: AsyncSession, team_id: UUID) -> Team:
    """Serialize the changes to a team's stories, invite code and membership statuses."""
    return await session.get_one(Team, team_id, with_for_update={"key_share": True})


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialize a user's writes with each other and with account deletion."""
    user = await session.scalar(LOCK_USER_QUERY, {"id": user_id})
    if user is None or user.deletion_requested_at is not None:
        raise UnauthorizedError(ErrorCode.INVALID_SESSION, f"user_id={user_id} is deleted")
    return user


async def lock_user_session(session: AsyncSession, session_id: UUID) -> None:
    """Serialize a write that references `session_id` with its revocation."""
    if await session.get(UserSession, session_id, with_for_update={"key_share": True}) is None:
        raise UnauthorizedError(ErrorCode.INVALID_SESSION, "session is revoked")
