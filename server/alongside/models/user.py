from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey, UserReference


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # Lower case. Null after deletion, and when the provider gave no verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    avatar_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"), index=True)
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
