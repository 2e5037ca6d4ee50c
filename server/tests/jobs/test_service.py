import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from alongside.clock import get_current_time
from alongside.jobs.handlers import JOB_HANDLERS
from alongside.jobs.service import MAX_FAILURE_COUNT, run_job, submit_due_jobs
from alongside.models.job import Job, JobKind
from alongside.models.user import User

JOB_KIND = JobKind.DELIVER_UPDATE


async def create_job(factory, **overrides):
    return await factory.insert_row(Job(kind=JOB_KIND, subject_id=uuid4(), **overrides))


@pytest.fixture
def handled_subject_ids(monkeypatch):
    subject_ids = []

    async def record_subject_id(context, session, subject_id):
        subject_ids.append(subject_id)

    monkeypatch.setitem(JOB_HANDLERS, JOB_KIND, record_subject_id)
    return subject_ids


@pytest.fixture
def failing_handler(monkeypatch):
    async def insert_user_and_fail(context, session, subject_id):
        session.add(User())
        await session.flush()
        raise ConnectionError("ruth@example.org was refused")

    monkeypatch.setitem(JOB_HANDLERS, JOB_KIND, insert_user_and_fail)


async def test_job_passes_its_subject_id_to_the_handler(context, factory, handled_subject_ids):
    job = await create_job(factory)

    await run_job(context, job.id)

    assert handled_subject_ids == [job.subject_id]


async def test_successful_job_is_deleted(context, factory, handled_subject_ids):
    job = await create_job(factory)

    await run_job(context, job.id)

    assert await factory.list_rows(Job) == []


async def test_job_given_to_several_workers_runs_once(context, factory, handled_subject_ids):
    job = await create_job(factory)

    await asyncio.gather(*(run_job(context, job.id) for _ in range(5)))

    assert handled_subject_ids == [job.subject_id]


async def test_job_that_is_not_due_does_not_run(context, factory, handled_subject_ids):
    job = await create_job(factory, due_at=get_current_time() + timedelta(hours=1))

    await run_job(context, job.id)

    assert handled_subject_ids == []


async def test_failed_job_is_postponed(context, factory, failing_handler):
    job = await create_job(factory)

    await run_job(context, job.id)

    [postponed_job] = await factory.list_rows(Job, failure_count=1)
    assert postponed_job.due_at > job.due_at


async def test_failed_job_rolls_back_its_writes(context, factory, failing_handler):
    job = await create_job(factory)

    await run_job(context, job.id)

    assert await factory.list_rows(User) == []


async def test_job_is_discarded_at_the_failure_limit(context, factory, failing_handler):
    job = await create_job(factory, failure_count=MAX_FAILURE_COUNT - 1)

    await run_job(context, job.id)

    assert await factory.list_rows(Job) == []


async def test_sweep_submits_only_due_jobs(context, factory):
    due_job = await create_job(factory)
    await create_job(factory, due_at=get_current_time() + timedelta(hours=1))

    await submit_due_jobs(context)

    assert context.gateways.job_queue.job_ids == [due_job.id]
