from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, NotFoundError
from alongside.memberships.name_search import build_search_conditions
from alongside.memberships.schemas import Member, MemberFilter, MemberPage
from alongside.models.team import Membership, MembershipStatus, Role
from alongside.models.user import User
from alongside.pagination import build_page_parameters, paginate_query, split_page

MEMBERS_QUERY = (
    select(
        Membership.id.label("membership_id"),
        Membership.status,
        Membership.joined_at,
        User.display_name,
        User.avatar_key,
    )
    .join(User)
    .where(Membership.role == Role.SENDER, User.deletion_requested_at.is_(None))
)


async def list_members(
    session: AsyncSession, team_id: UUID, member_filter: MemberFilter
) -> MemberPage:
    query = MEMBERS_QUERY.where(
        Membership.team_id == team_id,
        Membership.status == member_filter.status,
        *build_search_conditions(member_filter.search),
    )
    result = await session.execute(
        paginate_query(query, (Membership.joined_at, Membership.id)),
        build_page_parameters(member_filter.cursor, member_filter.limit),
    )
    members, next_cursor = split_page(
        Member.validate_rows(result),
        member_filter.limit,
        lambda member: (member.joined_at, member.membership_id),
    )
    return MemberPage(items=members, next_cursor=next_cursor)


async def list_member_user_ids(
    session: AsyncSession, team_id: UUID, statuses: Sequence[MembershipStatus]
) -> Sequence[UUID]:
    """Includes the goer. One array loads faster than a row per member."""
    user_ids = await session.scalar(
        select(func.array_agg(Membership.user_id)).where(
            Membership.team_id == team_id, Membership.status.in_(statuses)
        )
    )
    return user_ids or []


async def get_member(session: AsyncSession, membership_id: UUID) -> Member:
    result = await session.execute(MEMBERS_QUERY.where(Membership.id == membership_id))
    row = result.first()
    if row is None:
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"membership_id={membership_id} is a goer or a deleted account"
        )
    return Member.model_validate(row)
