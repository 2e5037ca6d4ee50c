import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from alongside.jobs.service import run_cleanup
from alongside.models.sign_in import SignInEmail
from alongside.models.user import User


async def exhaust_hourly_limit(email_sign_in):
    for _ in range(5):
        (await email_sign_in.request_email()).raise_for_status()


async def test_answer_does_not_reveal_whether_the_address_has_an_account(email_sign_in, goer):
    known_response = await email_sign_in.request_email(goer.email)
    unknown_response = await email_sign_in.request_email("unknown@example.org")

    assert known_response.status_code == unknown_response.status_code == 204


async def test_request_creates_no_account(email_sign_in, factory):
    await email_sign_in.receive_email()

    assert await factory.list_rows(User) == []


@pytest.mark.parametrize("email", [" Ruth@Example.ORG\n", "Ruth Miller <ruth@example.org>"])
async def test_address_is_normalized(email_sign_in, mailbox, email):
    await email_sign_in.receive_email(email)

    assert mailbox.messages[0]["To"] == "ruth@example.org"


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ruth",
        "ruth@example.org, tom@example.org",
        "ruth@example.org\r\nBcc: tom@example.org",
        "=?utf-8?q?tom?=@example.org",
        "ruth\0@example.org",
        pytest.param(f"{'r' * 300}@example.org", id="too long"),
    ],
)
async def test_malformed_address_is_refused(email_sign_in, email):
    response = await email_sign_in.request_email(email)

    assert response.json()["code"] == "invalid_request"


async def test_sixth_email_in_an_hour_is_refused_with_the_delay(email_sign_in, frozen_clock):
    await exhaust_hourly_limit(email_sign_in)
    frozen_clock.shift(timedelta(minutes=20))

    response = await email_sign_in.request_email()

    assert response.json()["code"] == "sign_in_email_rate_limited"
    assert response.json()["retryAfterSeconds"] == 40 * 60


async def test_hourly_limit_ends_after_an_hour(email_sign_in, frozen_clock):
    await exhaust_hourly_limit(email_sign_in)
    frozen_clock.shift(timedelta(hours=1))

    response = await email_sign_in.request_email()

    assert response.status_code == 204


async def test_twenty_first_email_in_a_day_is_refused(email_sign_in, frozen_clock):
    for _ in range(4):
        await exhaust_hourly_limit(email_sign_in)
        frozen_clock.shift(timedelta(hours=1))

    response = await email_sign_in.request_email()

    assert response.json()["retryAfterSeconds"] == 20 * 60 * 60


async def test_limit_holds_under_parallel_requests(email_sign_in):
    responses = await asyncio.gather(*(email_sign_in.request_email() for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 15}


async def test_300_addresses_from_one_client_are_all_accepted(email_sign_in):
    responses = await asyncio.gather(
        *(email_sign_in.request_email(f"member{index}@example.org") for index in range(300))
    )

    assert {response.status_code for response in responses} == {204}


async def test_refused_request_leaves_the_newest_email_valid(email_sign_in):
    for _ in range(5):
        received_email = await email_sign_in.receive_email()
    await email_sign_in.request_email()

    response = await email_sign_in.verify_code(received_email.code)

    assert response.status_code == 200


@pytest.mark.parametrize(("age_hours", "expected_row_count"), [(23, 1), (24, 0)])
async def test_cleanup_deletes_emails_that_no_longer_count_toward_a_limit(
    email_sign_in, context, factory, frozen_clock, age_hours, expected_row_count
):
    await email_sign_in.request_email()
    frozen_clock.shift(timedelta(hours=age_hours))

    await run_cleanup(context)

    assert len(await factory.list_rows(SignInEmail)) == expected_row_count
