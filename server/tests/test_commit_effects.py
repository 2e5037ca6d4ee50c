from contextlib import suppress
from uuid import uuid4

from alongside.commit_effects import queue_job
from alongside.models.job import Job, JobKind


async def test_committed_job_is_submitted_to_the_queue(context, factory):
    async with context.open_transaction() as session:
        queue_job(session, JobKind.DELIVER_UPDATE, uuid4())

    [job] = await factory.list_rows(Job)
    assert context.gateways.job_queue.job_ids == [job.id]


async def test_rolled_back_job_is_not_submitted(context):
    with suppress(RuntimeError):
        async with context.open_transaction() as session:
            queue_job(session, JobKind.DELIVER_UPDATE, uuid4())
            raise RuntimeError

    assert context.gateways.job_queue.job_ids == []
