from datetime import timedelta

import pytest

from alongside.clock import get_current_time
from alongside.gateways.job_queue import CeleryJobQueue
from alongside.models.user import UserSession
from tests.support.polling import wait_until
from tests.support.processes import run_worker_process


@pytest.fixture(scope="module")
async def worker_client(settings):
    async with run_worker_process(settings) as worker_client:
        yield worker_client


async def test_worker_runs_consecutive_jobs(
    worker_client, client, mailbox, replace_gateways, settings
):
    replace_gateways(job_queue=CeleryJobQueue(settings))
    recipients = {"first@example.org", "second@example.org", "third@example.org"}

    for recipient in recipients:
        await client.post("/auth/email", json={"email": recipient})
    await wait_until(lambda: len(mailbox.messages) == len(recipients))

    assert {message["To"] for message in mailbox.messages} == recipients


async def test_periodic_sweep_runs_a_job_that_never_reached_the_broker(
    worker_client, client, mailbox
):
    await client.post("/auth/email", json={"email": "ruth@example.org"})

    [message] = await wait_until(lambda: mailbox.messages)

    assert message["To"] == "ruth@example.org"


async def test_cleanup_task_deletes_an_expired_session(worker_client, factory, goer):
    [user_session] = await factory.list_rows(UserSession)
    expires_at = get_current_time() - timedelta(days=1)
    await factory.update_row(UserSession, user_session.id, expires_at=expires_at)

    async def is_session_deleted():
        return await factory.list_rows(UserSession) == []

    worker_client.send_task("run_cleanup")

    assert await wait_until(is_session_deleted)
