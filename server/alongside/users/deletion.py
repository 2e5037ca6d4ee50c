"""What account deletion changes at once. `purge.py` erases the rest."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.accounts import reset_failure_count
from alongside.auth.providers import detach_provider_identities
from alongside.auth.sessions import revoke_sessions
from alongside.clock import get_current_time
from alongside.models.prayer_event import PrayerEvent
from alongside.models.sign_in import SignInEmail
from alongside.models.team import Membership, MembershipStatus, Team
from alongside.models.user import User
from alongside.settings import Settings
from alongside.stretches.service import end_active_stretches
from alongside.users.service import queue_profile_live_updates


async def deactivate_account(session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    user = await session.get_one(User, user_id)
    await detach_email(session, settings, user)
    user.deletion_requested_at = get_current_time()
    await detach_provider_identities(session, user_id)
    # After the detaching, so that it includes the session of a concurrent sign-in.
    await revoke_sessions(session, user_id)
    await end_team_participation(session, user_id)


async def detach_email(session: AsyncSession, settings: Settings, user: User) -> None:
    """Locks rows in the order that a sign-in does: sign-in emails, user, failure counter."""
    email = user.email
    if email is None:
        return
    await session.execute(delete(SignInEmail).where(SignInEmail.email == email))
    user.email = None
    await reset_failure_count(session, settings, email)


async def end_team_participation(session: AsyncSession, user_id: UUID) -> None:
    """Archive the user's team, end their memberships and stretches, and anonymize their events."""
    await queue_profile_live_updates(session, user_id)
    own_team_id = await session.scalar(
        update(Team).where(Team.goer_user_id == user_id).values(archived=True).returning(Team.id)
    )
    if own_team_id is not None:
        await end_active_stretches(session, team_id=own_team_id)
    await session.execute(
        update(Membership).where(Membership.user_id == user_id).values(status=MembershipStatus.LEFT)
    )
    await end_active_stretches(session, sender_user_ids=[user_id])
    await session.execute(
        update(PrayerEvent)
        .where(PrayerEvent.sender_user_id == user_id)
        .values(sender_user_id=None, note=None)
    )
