from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from alongside.limits import MAX_NOTE_LENGTH
from alongside.schemas import STORABLE_TEXT, ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), STORABLE_TEXT]


class PrayerEventCreate(ApiModel):
    id: UUID
    team_id: UUID
    story_id: UUID
    note: Note | None = None
    prayed_at: AwareDatetime
    local_date: date


class ActivityQuery(ApiModel):
    team_id: UUID
    story_id: UUID | None = None
    membership_id: UUID | None = None
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class ActivityItem(ApiModel):
    """A deleted story has no `storyTitle`. A deleted account has no sender fields and no `note`."""

    id: UUID
    membership_id: UUID | None
    sender_name: str | None
    sender_avatar_key: UUID | None
    story_id: UUID
    story_title: str | None
    note: str | None
    prayed_at: datetime


class ActivityPage(ApiModel):
    items: list[ActivityItem]
    next_cursor: str | None
