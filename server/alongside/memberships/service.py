"""Status changes of sender memberships. A change from any other source status is a no-op."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.commit_effects import queue_job, queue_live_update
from alongside.errors import ErrorCode, ForbiddenError
from alongside.gateways.live_update_bus import Topic
from alongside.memberships.access import CURRENT_STATUSES
from alongside.models.job import JobKind
from alongside.models.team import Membership, MembershipStatus, Role
from alongside.row_locks import lock_team
from alongside.stretches.service import end_active_stretches


@dataclass(frozen=True)
class Transition:
    source_statuses: Sequence[MembershipStatus]
    target_status: MembershipStatus


LEAVE = Transition(CURRENT_STATUSES, MembershipStatus.LEFT)
APPROVE = Transition([MembershipStatus.PENDING], MembershipStatus.ACTIVE)
REMOVE = Transition([*CURRENT_STATUSES, MembershipStatus.LEFT], MembershipStatus.REMOVED)
ALLOW_BACK = Transition([MembershipStatus.REMOVED], MembershipStatus.LEFT)

# "raw" skips the bulk-insert processing that the ORM applies to a dictionary of parameters.
INSERT_MEMBERSHIP = insert(Membership).execution_options(dml_strategy="raw")
ADD_SENDER_STATEMENT = INSERT_MEMBERSHIP.on_conflict_do_update(
    index_elements=[Membership.user_id, Membership.team_id],
    set_={
        "status": INSERT_MEMBERSHIP.excluded.status,
        "joined_at": INSERT_MEMBERSHIP.excluded.joined_at,
    },
    where=Membership.status == MembershipStatus.LEFT,
).returning(Membership.id)


async def add_sender(
    session: AsyncSession, team_id: UUID, user_id: UUID, status: MembershipStatus
) -> bool:
    """Give `status` to a user who has no membership or has left. Return whether a row changed."""
    parameters = {"team_id": team_id, "user_id": user_id, "role": Role.SENDER, "status": status}
    return await session.scalar(ADD_SENDER_STATEMENT, parameters) is not None


async def leave_team(session: AsyncSession, membership: Membership) -> None:
    if membership.role == Role.GOER:
        raise ForbiddenError(ErrorCode.SENDER_ROLE_REQUIRED, "role=goer cannot leave its team")
    await apply_transition(session, membership.team_id, [membership.id], LEAVE)
    await end_active_stretches(
        session, team_id=membership.team_id, sender_user_ids=[membership.user_id]
    )


async def remove_members(
    session: AsyncSession, team_id: UUID, membership_ids: Sequence[UUID]
) -> None:
    memberships = await apply_transition(session, team_id, membership_ids, REMOVE)
    user_ids = [membership.user_id for membership in memberships]
    await end_active_stretches(session, team_id=team_id, sender_user_ids=user_ids)


async def approve_members(
    session: AsyncSession, team_id: UUID, membership_ids: Sequence[UUID]
) -> None:
    for membership in await apply_transition(session, team_id, membership_ids, APPROVE):
        queue_job(session, JobKind.DELIVER_APPROVAL, membership.id)


async def allow_member_back(session: AsyncSession, membership: Membership) -> None:
    await apply_transition(session, membership.team_id, [membership.id], ALLOW_BACK)


async def apply_transition(
    session: AsyncSession, team_id: UUID, membership_ids: Sequence[UUID], transition: Transition
) -> Sequence[Membership]:
    """Return the memberships that changed. Ids outside `team_id` are ignored."""
    # The lock serializes overlapping selections, which could otherwise deadlock.
    team = await lock_team(session, team_id)
    result = await session.scalars(
        update(Membership)
        .where(
            Membership.id.in_(membership_ids),
            Membership.team_id == team_id,
            Membership.role == Role.SENDER,
            Membership.status.in_(transition.source_statuses),
        )
        .values(status=transition.target_status)
        .returning(Membership)
    )
    memberships = result.all()
    if memberships:
        user_ids = [membership.user_id for membership in memberships]
        queue_membership_updates(session, team.goer_user_id, user_ids)
    return memberships


def queue_membership_updates(
    session: AsyncSession, goer_user_id: UUID | None, sender_user_ids: Sequence[UUID]
) -> None:
    """`goer_user_id` is None for a closed team whose goer is purged."""
    queue_live_update(session, Topic.TEAMS, sender_user_ids)
    if goer_user_id is not None:
        queue_live_update(session, Topic.MEMBERSHIPS, [goer_user_id])
