from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, NotFoundError
from alongside.memberships.schemas import Member, MemberFilter, MemberPage
from alongside.models.team import Membership, Role
from alongside.models.user import User
from alongside.pagination import paginate_query, split_page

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
        Membership.team_id == team_id, Membership.status == member_filter.status
    )
    for word in member_filter.search.split():
        query = query.where(User.display_name.icontains(word, autoescape=True))

    result = await session.execute(
        paginate_query(
            query, (Membership.joined_at, Membership.id), member_filter.cursor, member_filter.limit
        )
    )
    rows, next_cursor = split_page(
        result.all(), member_filter.limit, lambda row: (row.joined_at, row.membership_id)
    )
    return MemberPage(items=[Member.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_member(session: AsyncSession, membership_id: UUID) -> Member:
    result = await session.execute(MEMBERS_QUERY.where(Membership.id == membership_id))
    row = result.first()
    if row is None:
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"membership_id={membership_id} is a goer or a deleted account"
        )
    return Member.model_validate(row)
