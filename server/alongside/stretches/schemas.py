from datetime import UTC, date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from alongside.limits import MAX_STRETCH_LENGTH_DAYS, MIN_STRETCH_LENGTH_DAYS
from alongside.models.stretch import Cadence, StretchState
from alongside.schemas import ApiModel
from alongside.time_zones import TimeZoneName, get_local_date

ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
# The bounds exclude values that overflow when they are converted to UTC.
SnoozeTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]


class StretchCreate(ApiModel):
    id: UUID
    team_id: UUID
    start_date: date
    end_date: date
    cadence: Cadence
    reminder_time: ReminderTime
    timezone: TimeZoneName

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        length_days = (self.end_date - self.start_date).days + 1
        if not MIN_STRETCH_LENGTH_DAYS <= length_days <= MAX_STRETCH_LENGTH_DAYS:
            raise ValueError(
                f"startDate to endDate gives length_days={length_days}, "
                f"expected {MIN_STRETCH_LENGTH_DAYS} to {MAX_STRETCH_LENGTH_DAYS}"
            )
        return self


class StretchUpdate(ApiModel):
    """An absent or null field is left unchanged, except that null clears `snoozedUntil`."""

    reminder_time: ReminderTime | None = None
    timezone: TimeZoneName | None = None
    snoozed_until: SnoozeTime | None = None
    state: Literal[StretchState.ENDED] | None = None
    is_acknowledged: bool | None = None


class Stretch(ApiModel):
    id: UUID
    team_id: UUID
    start_date: date
    end_date: date
    cadence: Cadence
    reminder_time: str
    timezone: str
    snoozed_until: datetime | None
    state: StretchState
    is_acknowledged: bool
    created_at: datetime

    @model_validator(mode="after")
    def derive_completed_state(self) -> Self:
        """The stored state stays active after `end_date`, until the next stretch is created."""
        if self.state == StretchState.ACTIVE and self.end_date < get_local_date(self.timezone):
            self.state = StretchState.COMPLETED
        return self


class PrayerEvent(ApiModel):
    id: UUID
    team_id: UUID
    story_id: UUID
    prayed_at: datetime
    local_date: date


class StretchList(ApiModel):
    stretches: list[Stretch]
    prayer_events: list[PrayerEvent]
