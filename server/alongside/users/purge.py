"""Erases deleted accounts. The media cleanup, which runs afterwards, deletes their files."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.context import AppContext
from alongside.failure_isolation import isolate_failure
from alongside.models.sign_in import ProviderIdentity
from alongside.models.story import Story
from alongside.models.stretch import Stretch
from alongside.models.team import InviteCode, Team
from alongside.models.user import User
from alongside.users.deletion import end_team_participation

# The purge erases Apple's refresh token, so it waits this long for a failing revocation.
REVOCATION_TIMEOUT = timedelta(hours=12)


async def purge_deleted_accounts(context: AppContext) -> None:
    has_pending_revocation = exists().where(ProviderIdentity.user_id == User.id)
    is_overdue = User.deletion_requested_at <= get_current_time() - REVOCATION_TIMEOUT
    async with context.open_transaction() as session:
        result = await session.scalars(
            select(User.id).where(
                User.deletion_requested_at.is_not(None), or_(~has_pending_revocation, is_overdue)
            )
        )
        user_ids = result.all()
    for user_id in user_ids:
        with isolate_failure("account_purge_failed", user_id=str(user_id)):
            async with context.open_transaction() as session:
                await purge_account(session, user_id)


async def purge_account(session: AsyncSession, user_id: UUID) -> None:
    # Repeated for a note or a team from a request that was in progress during the deletion.
    await end_team_participation(session, user_id)
    # The nameless team row stays, so that its senders see that it has closed.
    own_team_id = await session.scalar(
        update(Team).where(Team.goer_user_id == user_id).values(name=None).returning(Team.id)
    )
    if own_team_id is not None:
        # Deleting the stories cascades to their events, and so to the received notes.
        for model in (Story, Stretch, InviteCode):
            await session.execute(delete(model).filter_by(team_id=own_team_id))
    # Cascades to memberships, stretches, sessions, push tokens, identities and reports.
    await session.execute(delete(User).where(User.id == user_id))
