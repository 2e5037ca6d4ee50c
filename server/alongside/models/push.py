from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, TeamReference, UserReference


class Platform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushMessageKind(StrEnum):
    UPDATE = auto()
    APPROVAL = auto()


class PushToken(Base):
    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(index=True)
    token: Mapped[str]
    platform: Mapped[Platform]
    updated_at: Mapped[CreationTime]


class PushMessage(Base):
    __tablename__ = "push_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_tokens.session_id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[PushMessageKind]
    team_id: Mapped[TeamReference]
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
