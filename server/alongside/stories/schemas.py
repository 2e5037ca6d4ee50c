from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from alongside.limits import (
    MAX_PRAYER_PROMPT_LENGTH,
    MAX_STARTER_STORY_COUNT,
    MAX_STEP_COUNT,
    MAX_STEP_LENGTH,
    MAX_STORY_TITLE_LENGTH,
)
from alongside.models.media import MediaType
from alongside.models.story import Scene, StoryKind, StoryStatus, StoryTemplate
from alongside.schemas import STORABLE_TEXT, ApiModel

VisibleStatus = Literal[StoryStatus.DRAFT, StoryStatus.PUBLISHED]
Step = Annotated[str, Field(max_length=MAX_STEP_LENGTH), STORABLE_TEXT]


class StoryUpdate(ApiModel):
    """A starter takes `coverKey`. An update takes `mediaKey`, and its caption is its one step."""

    status: VisibleStatus
    title: Annotated[str, Field(max_length=MAX_STORY_TITLE_LENGTH), STORABLE_TEXT]
    steps: Annotated[list[Step], Field(max_length=MAX_STEP_COUNT)]
    prayer_prompt: Annotated[str, Field(max_length=MAX_PRAYER_PROMPT_LENGTH), STORABLE_TEXT]
    scene: Scene
    cover_key: UUID | None = None
    media_key: UUID | None = None


class StoryCreate(StoryUpdate):
    id: UUID
    team_id: UUID
    kind: StoryKind


class StarterOrder(ApiModel):
    story_ids: Annotated[list[UUID], Field(max_length=MAX_STARTER_STORY_COUNT)]


class Story(ApiModel):
    """`prayerCount` and `lastPrayedAt` cover the caller's own prayer events only."""

    id: UUID
    team_id: UUID
    kind: StoryKind
    status: VisibleStatus
    title: str
    steps: list[str]
    prayer_prompt: str
    scene: Scene
    cover_key: UUID | None
    media_key: UUID | None
    media_type: MediaType
    order: int | None
    template: StoryTemplate | None
    published_at: datetime | None
    prayer_count: int = 0
    last_prayed_at: datetime | None = None
