from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey, TeamReference, UserReference


class Cadence(StrEnum):
    DAILY = auto()
    EVERY2 = auto()
    WEEKLY = auto()


class StretchState(StrEnum):
    ACTIVE = auto()
    COMPLETED = auto()
    ENDED = auto()


class Stretch(Base):
    __tablename__ = "stretches"
    __table_args__ = (
        Index(None, "sender_user_id", "team_id", "created_at"),
        Index(
            "uq_stretches_active",
            "team_id",
            "sender_user_id",
            unique=True,
            postgresql_where=text("state = 'active'"),
        ),
    )

    id: Mapped[PrimaryKey]
    team_id: Mapped[TeamReference]
    sender_user_id: Mapped[UserReference]
    start_date: Mapped[date]
    end_date: Mapped[date]
    cadence: Mapped[Cadence]
    # HH:mm on the wall clock of `timezone`.
    reminder_time: Mapped[str]
    timezone: Mapped[str]
    snoozed_until: Mapped[datetime | None]
    state: Mapped[StretchState] = mapped_column(default=StretchState.ACTIVE)
    # Whether the sender has seen the completion screen, on any device.
    is_acknowledged: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
