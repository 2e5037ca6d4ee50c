"""Signals that a transaction collects, to be sent through Redis only if it commits."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from alongside.gateways.live_update_bus import LiveUpdate, Topic
from alongside.models.job import Job, JobKind


@dataclass
class CommitEffects:
    live_updates: list[LiveUpdate] = field(default_factory=list)
    job_ids: list[UUID] = field(default_factory=list)


def get_commit_effects(session: AsyncSession) -> CommitEffects:
    effects: CommitEffects = session.info.setdefault("commit_effects", CommitEffects())
    return effects


def queue_live_update(session: AsyncSession, topic: Topic, user_ids: Iterable[UUID]) -> None:
    get_commit_effects(session).live_updates.append(
        LiveUpdate(topic=topic, user_ids=list(user_ids))
    )


def queue_job(session: AsyncSession, kind: JobKind, subject_id: UUID) -> None:
    job = Job(id=uuid4(), kind=kind, subject_id=subject_id)
    session.add(job)
    get_commit_effects(session).job_ids.append(job.id)
