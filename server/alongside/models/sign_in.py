from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey, UserReference


class Provider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class ProviderIdentity(Base):
    __tablename__ = "provider_identities"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    provider: Mapped[Provider]
    # Null after account deletion, while `refresh_token` awaits revocation.
    subject: Mapped[str | None]
    refresh_token: Mapped[str | None]


class SignInEmail(Base):
    __tablename__ = "sign_in_emails"
    __table_args__ = (Index(None, "email", "created_at"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    created_at: Mapped[CreationTime]
    # The worker sets the hashes and `expires_at` as it sends the email.
    code_hash: Mapped[str | None]
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set on first use, and when a newer email replaces this one.
    invalidated_at: Mapped[datetime | None]


class SignInFailureCounter(Base):
    """Consecutive wrong sign-in codes for one address, across its emails."""

    __tablename__ = "sign_in_failure_counters"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
