from datetime import timedelta

import pytest

from alongside.gateways.mail import SmtpMailGateway
from alongside.models.job import Job
from alongside.models.sign_in import SignInEmail
from tests.support.jobs import run_due_jobs
from tests.support.sign_in import REVEALING_WORD_PATTERN

each_body_subtype = pytest.mark.parametrize("subtype", ["plain", "html"])


class DisconnectingMailGateway(SmtpMailGateway):
    """Delivers the message but loses the server's confirmation."""

    async def send_message(self, message):
        await super().send_message(message)
        raise ConnectionResetError


@each_body_subtype
async def test_code_precedes_the_https_link(email_sign_in, mailbox, subtype):
    received_email = await email_sign_in.receive_email()

    body = mailbox.messages[0].get_body(subtype).get_content()
    link_url = f"https://alongside.example/sign-in#{received_email.token}"
    assert body.index(received_email.code) < body.index(link_url)


@each_body_subtype
async def test_email_reveals_neither_name_nor_purpose(email_sign_in, mailbox, goer, subtype):
    received_email = await email_sign_in.receive_email(goer.email)

    body = mailbox.messages[0].get_body(subtype).get_content().replace(received_email.token, "")
    assert REVEALING_WORD_PATTERN.findall(body) == []
    assert "Hannah" not in body


async def test_subject_does_not_hold_the_code(email_sign_in, mailbox):
    received_email = await email_sign_in.receive_email()

    assert received_email.code not in mailbox.messages[0]["Subject"]


async def test_message_id_names_the_public_host(email_sign_in, mailbox):
    await email_sign_in.receive_email()

    assert mailbox.messages[0]["Message-ID"].endswith("@alongside.example>")


async def test_neither_code_nor_token_is_stored(email_sign_in, factory):
    received_email = await email_sign_in.receive_email()

    [row] = await factory.list_rows(SignInEmail)
    assert {received_email.code, received_email.token}.isdisjoint(vars(row).values())


async def test_superseded_queued_email_is_not_sent(email_sign_in, context, mailbox):
    await email_sign_in.request_email()
    await email_sign_in.request_email()

    await run_due_jobs(context)

    assert len(mailbox.messages) == 1


async def test_stale_queued_email_is_dropped(email_sign_in, factory, mailbox, frozen_clock):
    await email_sign_in.request_email()
    frozen_clock.shift(timedelta(minutes=16))

    await run_due_jobs(factory.context)

    assert mailbox.messages == []
    assert await factory.list_rows(Job) == []


async def test_delivered_code_works_although_its_job_did_not_commit(
    email_sign_in, settings, replace_gateways
):
    replace_gateways(mail=DisconnectingMailGateway(settings))

    response = await email_sign_in.create_session()

    assert response.status_code == 200


async def test_lifetime_starts_when_the_email_is_sent(email_sign_in, context, frozen_clock):
    await email_sign_in.request_email()
    frozen_clock.shift(timedelta(minutes=10))
    await run_due_jobs(context)
    frozen_clock.shift(timedelta(minutes=10))

    response = await email_sign_in.verify_code(email_sign_in.parse_newest_email().code)

    assert response.status_code == 200
