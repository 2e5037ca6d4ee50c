from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from alongside.limits import MAX_TEAM_NAME_LENGTH, MIN_TEAM_NAME_LENGTH
from alongside.models.team import MembershipStatus, Role
from alongside.schemas import STORABLE_TEXT, ApiModel, DisplayName

TeamName = Annotated[
    str, Field(min_length=MIN_TEAM_NAME_LENGTH, max_length=MAX_TEAM_NAME_LENGTH), STORABLE_TEXT
]


class TeamCreate(ApiModel):
    name: TeamName
    display_name: DisplayName


class TeamUpdate(ApiModel):
    name: TeamName


class Team(ApiModel):
    """A team as one member sees it. Archived: no names or avatar. Pending: no avatar."""

    id: UUID
    membership_id: UUID
    role: Role
    status: Literal[MembershipStatus.ACTIVE, MembershipStatus.PENDING]
    archived: bool
    name: str | None
    goer_name: str | None
    goer_avatar_key: UUID | None
    joined_at: datetime


class DailyPrayerCount(ApiModel):
    date: date
    prayer_count: int


class TeamSummary(ApiModel):
    """The weekly figures cover `dailyPrayerCounts`: today and the six dates before it."""

    sender_count: int
    pending_count: int
    weekly_prayer_count: int
    weekly_sender_count: int
    daily_prayer_counts: list[DailyPrayerCount]
    invite_uses: int
    invite_max_uses: int
