from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, PrimaryKey, TeamReference
from alongside.models.media import MediaType


class StoryKind(StrEnum):
    STARTER = auto()
    UPDATE = auto()


class StoryStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    DELETED = auto()


class Scene(StrEnum):
    """Artwork bundled with the app, shown when a story has no photo."""

    COAST = auto()
    MOUNTAINS = auto()
    TERRACES = auto()
    DESERT = auto()
    SAVANNA = auto()
    CITY = auto()


class StoryTemplate(StrEnum):
    """Selects the guiding questions that the app shows as placeholders."""

    INTRODUCTION = auto()
    WORK = auto()
    NEEDS = auto()


class Story(Base):
    __tablename__ = "stories"

    id: Mapped[PrimaryKey]
    team_id: Mapped[TeamReference] = mapped_column(index=True)
    kind: Mapped[StoryKind]
    status: Mapped[StoryStatus]
    title: Mapped[str] = mapped_column(default="")
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    prayer_prompt: Mapped[str] = mapped_column(default="")
    scene: Mapped[Scene]
    cover_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"), index=True)
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"), index=True)
    media_type: Mapped[MediaType] = mapped_column(default=MediaType.NONE)
    # `order` and `template` apply to starter stories only.
    order: Mapped[int | None]
    template: Mapped[StoryTemplate | None]
    published_at: Mapped[datetime | None]
