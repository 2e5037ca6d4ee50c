from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey


class MediaType(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    NONE = auto()


class MediaPurpose(StrEnum):
    AVATAR = auto()
    STORY = auto()


class Media(Base):
    """An upload. Story media belongs to the one team whose goer uploaded it."""

    __tablename__ = "media"

    key: Mapped[PrimaryKey]
    # Not a foreign key: the row must outlive a purged user until its files are deleted.
    uploader_user_id: Mapped[UUID] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    media_type: Mapped[MediaType]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
