"""The steps that every sign-in method shares."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.hashing import compute_keyed_hash
from alongside.auth.schemas import SignInResponse
from alongside.auth.sessions import create_session_token
from alongside.models.sign_in import SignInFailureCounter
from alongside.models.user import User
from alongside.settings import Settings
from alongside.users.service import get_profile


async def lock_sign_in_identifier(session: AsyncSession, identifier: str) -> None:
    """Serialize transactions on an email address or provider subject, which may have no row yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(identifier, 0))))


async def get_or_create_user(session: AsyncSession, verified_email: str | None) -> User:
    """Return the locked user with `verified_email`. None always creates a user."""
    result = await session.scalars(
        insert(User)
        .values(email=verified_email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": verified_email})
        .returning(User)
    )
    return result.one()


async def reset_failure_count(session: AsyncSession, settings: Settings, email: str) -> None:
    await session.execute(
        delete(SignInFailureCounter).where(
            SignInFailureCounter.email_hash == compute_keyed_hash(settings, email)
        )
    )


async def complete_sign_in(session: AsyncSession, settings: Settings, user: User) -> SignInResponse:
    if user.email:
        await reset_failure_count(session, settings, user.email)
    return SignInResponse(
        token=await create_session_token(session, settings, user.id),
        profile=await get_profile(session, user.id),
    )
