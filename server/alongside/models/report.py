from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey, TeamReference, UserReference


class Report(Base):
    """A report on a story (`story_id`) or on a note (`prayer_event_id`)."""

    __tablename__ = "reports"

    id: Mapped[PrimaryKey]
    reporter_user_id: Mapped[UserReference] = mapped_column(index=True)
    team_id: Mapped[TeamReference]
    story_id: Mapped[UUID | None]
    prayer_event_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
