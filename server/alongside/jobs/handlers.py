from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from alongside.context import AppContext
from alongside.models.job import JobKind

# Takes `Job.subject_id`. A handler can run again after a failure, and its subject may be deleted.
JobHandler = Callable[[AppContext, AsyncSession, UUID], Awaitable[None]]

JOB_HANDLERS: dict[JobKind, JobHandler] = {}

# Run hourly, in this order. Each opens its own transactions.
CLEANUP_STEPS: list[Callable[[AppContext], Awaitable[None]]] = []
