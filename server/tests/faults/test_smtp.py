import pytest

from alongside.gateways import mail
from alongside.jobs.service import RETRY_DELAY_STEP
from tests.support.jobs import run_due_jobs


@pytest.fixture
def run_jobs_across_outage(
    context, smtp_proxy, start_outage, replace_gateways, frozen_clock, monkeypatch
):
    """A function that runs the due jobs during an SMTP outage, and their retries after it."""
    proxy_settings = context.settings.model_copy(update={"smtp_port": smtp_proxy.port})
    replace_gateways(mail=mail.SmtpMailGateway(proxy_settings))

    async def run_jobs_across_outage():
        start_outage(smtp_proxy)
        with monkeypatch.context() as patch:
            patch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
            await run_due_jobs(context)
        await smtp_proxy.start_forwarding()
        frozen_clock.shift(RETRY_DELAY_STEP)
        await run_due_jobs(context)

    return run_jobs_across_outage


async def test_one_working_sign_in_email_arrives(run_jobs_across_outage, email_sign_in, mailbox):
    await email_sign_in.request_email()

    await run_jobs_across_outage()

    response = await email_sign_in.verify_code(email_sign_in.parse_newest_email().code)
    assert (len(mailbox.messages), response.status_code) == (1, 200)


async def test_report_email_arrives_once(run_jobs_across_outage, client, mailbox, sender, story):
    await client.post("/reports", json={"storyId": str(story.id)}, headers=sender.headers)

    await run_jobs_across_outage()

    assert len(mailbox.messages) == 1
