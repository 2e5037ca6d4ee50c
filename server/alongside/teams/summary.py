from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, ScalarSelect, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.invites.codes import IS_LIVE_CODE
from alongside.models.prayer_event import PrayerEvent
from alongside.models.team import InviteCode, Membership, MembershipStatus, Role
from alongside.teams.schemas import DailyPrayerCount, TeamSummary
from alongside.time_zones import get_local_date

SUMMARY_DAY_COUNT = 7


async def compute_team_summary(session: AsyncSession, team_id: UUID, timezone: str) -> TeamSummary:
    zone = ZoneInfo(timezone)
    today = get_local_date(timezone)
    dates = [today - timedelta(days=offset) for offset in reversed(range(SUMMARY_DAY_COUNT))]

    prayer_result = await session.execute(
        select(
            func.count(PrayerEvent.sender_user_id.distinct()),
            *(func.count().filter(build_date_filter(day, day, zone)) for day in dates),
        ).where(PrayerEvent.team_id == team_id, build_date_filter(dates[0], today, zone))
    )
    weekly_sender_count, *prayer_counts = prayer_result.one()

    team_result = await session.execute(
        select(
            select_sender_count(team_id, MembershipStatus.ACTIVE),
            select_sender_count(team_id, MembershipStatus.PENDING),
            InviteCode.uses,
            InviteCode.max_uses,
        ).where(InviteCode.team_id == team_id, IS_LIVE_CODE)
    )
    sender_count, pending_count, invite_uses, invite_max_uses = team_result.one()

    return TeamSummary(
        sender_count=sender_count,
        pending_count=pending_count,
        weekly_prayer_count=sum(prayer_counts),
        weekly_sender_count=weekly_sender_count,
        daily_prayer_counts=[
            DailyPrayerCount(date=day, prayer_count=prayer_count)
            for day, prayer_count in zip(dates, prayer_counts, strict=True)
        ],
        invite_uses=invite_uses,
        invite_max_uses=invite_max_uses,
    )


def build_date_filter(first_date: date, last_date: date, zone: ZoneInfo) -> ColumnElement[bool]:
    """Match the events from `first_date` through `last_date` on the calendar of `zone`."""
    return and_(
        PrayerEvent.prayed_at >= datetime.combine(first_date, time.min, zone),
        PrayerEvent.prayed_at < datetime.combine(last_date + timedelta(days=1), time.min, zone),
    )


def select_sender_count(team_id: UUID, status: MembershipStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            Membership.team_id == team_id,
            Membership.role == Role.SENDER,
            Membership.status == status,
        )
        .scalar_subquery()
    )
