from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, CreationTime, PrimaryKey


class JobKind(StrEnum):
    """The comment on each member names the row that `Job.subject_id` identifies."""

    SEND_SIGN_IN_EMAIL = auto()  # SignInEmail
    SEND_REPORT_EMAIL = auto()  # Report
    REVOKE_PROVIDER_TOKEN = auto()  # ProviderIdentity
    DELIVER_UPDATE = auto()  # Story
    DELIVER_APPROVAL = auto()  # Membership


class Job(Base):
    """Deferred work. It is written in the request's transaction and deleted when it succeeds."""

    __tablename__ = "jobs"

    id: Mapped[PrimaryKey]
    kind: Mapped[JobKind]
    subject_id: Mapped[UUID]
    due_at: Mapped[CreationTime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
