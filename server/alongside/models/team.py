from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey, TeamReference, UserReference

DEFAULT_INVITE_MAX_USES = 200


class Role(StrEnum):
    GOER = auto()
    SENDER = auto()


class MembershipStatus(StrEnum):
    ACTIVE = auto()
    PENDING = auto()
    REMOVED = auto()
    LEFT = auto()


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[PrimaryKey]
    # `name` and `goer_user_id` are null once the goer's account is purged.
    name: Mapped[str | None]
    goer_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    requires_approval: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "team_id"),
        Index(None, "team_id", "status", "joined_at", "id"),
    )

    id: Mapped[PrimaryKey]
    team_id: Mapped[TeamReference]
    user_id: Mapped[UserReference]
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    joined_at: Mapped[CreationTime]


class InviteCode(Base):
    __tablename__ = "invite_codes"
    __table_args__ = (
        Index(
            "uq_invite_codes_live",
            "team_id",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    team_id: Mapped[TeamReference]
    max_uses: Mapped[int] = mapped_column(default=DEFAULT_INVITE_MAX_USES)
    uses: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    revoked_at: Mapped[datetime | None]
