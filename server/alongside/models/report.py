from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from alongside.models.base import Base, CreationTime, PrimaryKey, TeamReference, UserReference


class Report(Base):
    """A report on a story (`story_id`) or on a note (`prayer_event_id`)."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_user_id", "story_id"),
        UniqueConstraint("reporter_user_id", "prayer_event_id"),
    )

    id: Mapped[PrimaryKey]
    reporter_user_id: Mapped[UserReference]
    team_id: Mapped[TeamReference]
    story_id: Mapped[UUID | None]
    prayer_event_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
