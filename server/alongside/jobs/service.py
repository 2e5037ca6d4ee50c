from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from alongside.clock import get_current_time
from alongside.context import AppContext
from alongside.failure_isolation import isolate_failure
from alongside.jobs.handlers import CLEANUP_STEPS, JOB_HANDLERS
from alongside.models.job import Job

logger = structlog.get_logger()

RETRY_DELAY_STEP = timedelta(seconds=10)
# The delay grows by one step per failure, so this many failures span about five days.
MAX_FAILURE_COUNT = 300


async def run_job(context: AppContext, job_id: UUID) -> None:
    """Run the job unless it has finished or another worker holds it. A failure postpones it."""
    try:
        async with context.open_transaction() as session:
            job = await session.get(Job, job_id, with_for_update={"skip_locked": True})
            if job is not None and job.due_at <= get_current_time():
                await JOB_HANDLERS[job.kind](context, session, job.subject_id)
                await session.delete(job)
    except Exception as error:
        # The message of an SMTP error can contain the recipient's address.
        logger.error("job_failed", job_id=str(job_id), error_type=type(error).__name__)
        await postpone_job(context, job_id)


async def postpone_job(context: AppContext, job_id: UUID) -> None:
    async with context.open_transaction() as session:
        job = await session.get(Job, job_id, with_for_update=True)
        if job is None:
            return
        job.failure_count += 1
        job.due_at = get_current_time() + RETRY_DELAY_STEP * job.failure_count
        if job.failure_count >= MAX_FAILURE_COUNT:
            logger.error("job_discarded", job_id=str(job_id), kind=job.kind)
            await session.delete(job)


async def list_due_job_ids(context: AppContext) -> list[UUID]:
    async with context.open_transaction() as session:
        return list(
            await session.scalars(
                select(Job.id).where(Job.due_at <= get_current_time()).order_by(Job.due_at)
            )
        )


async def submit_due_jobs(context: AppContext) -> None:
    await context.gateways.job_queue.submit_jobs(await list_due_job_ids(context))


async def run_cleanup(context: AppContext) -> None:
    for run_step in CLEANUP_STEPS:
        with isolate_failure("cleanup_step_failed", step=run_step.__name__):
            await run_step(context)
