import sys
from uuid import uuid4

import pytest
from httpx import TransportError

from alongside.gateways.job_queue import CeleryJobQueue
from alongside.row_locks import lock_team
from tests.support.jobs import run_due_jobs
from tests.support.polling import start_blocked_task, wait_until
from tests.support.processes import WORKER_ARGUMENTS, run_api_process, run_ready_process
from tests.support.request_bodies import build_story_body


@pytest.fixture
def process_settings(settings):
    """Keeps the tasks that a killed process leaves in Redis from the workers of other tests."""
    redis_key_prefix = f"{settings.redis_key_prefix}_{uuid4().hex}"
    return settings.model_copy(update={"redis_key_prefix": redis_key_prefix})


async def test_api_killed_mid_request_loses_and_doubles_no_update(
    process_settings, context, goer, team, post_story, deliver_notifications
):
    acknowledged_body, interrupted_body = build_story_body(team.id), build_story_body(team.id)
    async with (
        run_api_process(process_settings) as api,
        api.open_client(goer.headers) as client,
        context.open_session() as session,
    ):
        (await client.post("/stories", json=acknowledged_body)).raise_for_status()
        await lock_team(session, team.id)
        request = await start_blocked_task(context, client.post("/stories", json=interrupted_body))
        api.process.kill()
        with pytest.raises(TransportError):
            await request

    await post_story(**interrupted_body)

    expected_story_ids = [acknowledged_body["id"], interrupted_body["id"]]
    assert sorted(await deliver_notifications()) == sorted(expected_story_ids)


async def test_email_of_a_worker_killed_mid_task_is_sent_once_by_another(
    process_settings, context, smtp_proxy, email_sign_in, mailbox, replace_gateways
):
    replace_gateways(job_queue=CeleryJobQueue(process_settings))
    await email_sign_in.request_email()
    smtp_proxy.discard_traffic()
    async with run_ready_process(
        [sys.executable, *WORKER_ARGUMENTS, "--pool=solo"],
        process_settings.model_copy(update={"smtp_port": smtp_proxy.port}),
        smtp_proxy.has_accepted_connection,
    ) as worker_process:
        worker_process.kill()

    async def send_due_emails():
        await run_due_jobs(context)
        return mailbox.messages

    # PostgreSQL releases the job's lock only after it has detected the closed connection.
    assert len(await wait_until(send_due_emails)) == 1
