from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.commit_effects import queue_live_update
from alongside.context import AppContext
from alongside.errors import ErrorCode, UnauthorizedError
from alongside.gateways.live_update_bus import Topic
from alongside.models.user import UserSession
from alongside.settings import Settings
from alongside.signed_tokens import decode_token, encode_token

SESSION_AUDIENCE = "session"
SESSION_LIFETIME = timedelta(days=365)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

SESSION_QUERY = select(UserSession.user_id, UserSession.expires_at).where(
    UserSession.id == bindparam("session_id")
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID


async def create_session_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Store a session row and return the JWT that names it. The row holds the expiry."""
    user_session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return encode_token(settings, SESSION_AUDIENCE, {"sid": str(user_session.id)})


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str
) -> AuthenticatedUser:
    try:
        claims = decode_token(settings, SESSION_AUDIENCE, token)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(
            ErrorCode.INVALID_SESSION, "bearer token is not a session JWT"
        ) from error

    session_id = UUID(claims["sid"])
    now = get_current_time()
    result = await session.execute(SESSION_QUERY, {"session_id": session_id})
    row = result.first()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError(ErrorCode.INVALID_SESSION, "session is revoked or expired")

    if row.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        await session.execute(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
    return AuthenticatedUser(id=row.user_id, session_id=session_id)


async def verify_session(context: AppContext, token: str) -> AuthenticatedUser:
    """Authenticate `token` on a database connection that is released on return."""
    async with context.open_session(autocommit=True) as session:
        return await authenticate_token(session, context.settings, token)


async def revoke_sessions(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Delete the user's sessions that meet `conditions`, with their push tokens and WebSockets."""
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
    queue_live_update(session, Topic.SESSIONS, [user_id])


async def delete_expired_sessions(context: AppContext) -> None:
    async with context.open_transaction() as session:
        await session.execute(
            delete(UserSession).where(UserSession.expires_at <= get_current_time())
        )
