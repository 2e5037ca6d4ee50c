import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.sign_in import EMAIL_ADDRESS, build_session_headers


@pytest.fixture(params=["code", "token"])
def verify_email(request, email_sign_in):
    """A function that submits a received email's code, or its link token."""
    if request.param == "code":
        return lambda received_email: email_sign_in.verify_code(received_email.code)
    return lambda received_email: email_sign_in.verify_token(received_email.token)


async def test_verification_returns_a_working_session(client, email_sign_in, verify_email):
    response = await verify_email(await email_sign_in.receive_email())

    profile_response = await client.get("/me", headers=build_session_headers(response))
    assert profile_response.json()["email"] == EMAIL_ADDRESS


async def test_existing_account_is_found_whatever_the_case(email_sign_in, goer):
    response = await email_sign_in.create_session(f" {goer.email.upper()} ")

    assert response.json()["profile"]["id"] == str(goer.id)


async def test_first_use_invalidates_both_code_and_link(email_sign_in, verify_email):
    received_email = await email_sign_in.receive_email()
    await verify_email(received_email)

    code_response = await email_sign_in.verify_code(received_email.code)
    token_response = await email_sign_in.verify_token(received_email.token)

    assert code_response.json()["code"] == token_response.json()["code"] == "sign_in_expired"


async def test_parallel_verifications_give_one_session(email_sign_in, verify_email):
    received_email = await email_sign_in.receive_email()

    responses = await asyncio.gather(*(verify_email(received_email) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 422)])
async def test_email_expires_after_15_minutes(
    email_sign_in, verify_email, frozen_clock, age_minutes, expected_status
):
    received_email = await email_sign_in.receive_email()
    frozen_clock.shift(timedelta(minutes=age_minutes))

    response = await verify_email(received_email)

    assert response.status_code == expected_status


async def test_newer_request_invalidates_the_email(email_sign_in, verify_email):
    received_email = await email_sign_in.receive_email()
    await email_sign_in.request_email()

    response = await verify_email(received_email)

    assert response.json()["code"] == "sign_in_expired"


async def test_head_and_get_on_the_link_do_not_consume_it(client, email_sign_in):
    received_email = await email_sign_in.receive_email()
    for method in ("HEAD", "GET", "GET"):
        (await client.request(method, f"/sign-in#{received_email.token}")).raise_for_status()

    response = await email_sign_in.verify_token(received_email.token)

    assert response.status_code == 200


async def test_code_does_not_work_for_another_address(email_sign_in, goer):
    received_email = await email_sign_in.receive_email()

    response = await email_sign_in.verify_code(received_email.code, goer.email)

    assert response.json()["code"] == "sign_in_expired"


async def test_unknown_token_is_refused(email_sign_in):
    await email_sign_in.receive_email()

    response = await email_sign_in.verify_token("unknown-token")

    assert response.json()["code"] == "sign_in_expired"


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"code": "123456"},
        {"email": EMAIL_ADDRESS},
        {"email": EMAIL_ADDRESS, "code": "12345"},
        {"token": ""},
    ],
)
async def test_incomplete_verification_is_an_invalid_request(client, body):
    response = await client.post("/auth/email/verify", json=body)

    assert response.json()["code"] == "invalid_request"
