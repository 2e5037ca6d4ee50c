from typing import Self
from uuid import UUID

from pydantic import model_validator

from alongside.schemas import ApiModel


class ReportCreate(ApiModel):
    """Either a story, or the event whose note is reported."""

    story_id: UUID | None = None
    prayer_event_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_target(self) -> Self:
        if (self.story_id is None) == (self.prayer_event_id is None):
            raise ValueError("expected exactly one of storyId and prayerEventId")
        return self
