import asyncio
from collections import Counter

import pytest

from tests.support.sign_in import EMAIL_ADDRESS


async def submit_wrong_codes(email_sign_in, attempt_count):
    """Return a new email, after `attempt_count` wrong codes for it."""
    received_email = await email_sign_in.receive_email()
    for _ in range(attempt_count):
        await email_sign_in.verify_code(received_email.wrong_code)
    return received_email


@pytest.fixture
async def locked_address(email_sign_in):
    await submit_wrong_codes(email_sign_in, 5)
    await submit_wrong_codes(email_sign_in, 5)
    return EMAIL_ADDRESS


async def test_wrong_code_does_not_reveal_whether_the_address_has_an_account(email_sign_in, goer):
    known_email = await email_sign_in.receive_email(goer.email)
    unknown_email = await email_sign_in.receive_email()

    known_response = await email_sign_in.verify_code(known_email.wrong_code, goer.email)
    unknown_response = await email_sign_in.verify_code(unknown_email.wrong_code)

    assert known_response.json() == unknown_response.json()


async def test_right_code_works_after_four_wrong_ones(email_sign_in):
    received_email = await submit_wrong_codes(email_sign_in, 4)

    response = await email_sign_in.verify_code(received_email.code)

    assert response.status_code == 200


async def test_right_code_is_refused_after_five_wrong_ones(email_sign_in):
    received_email = await submit_wrong_codes(email_sign_in, 5)

    response = await email_sign_in.verify_code(received_email.code)

    assert response.json()["code"] == "sign_in_expired"


async def test_link_works_after_five_wrong_codes(email_sign_in):
    received_email = await submit_wrong_codes(email_sign_in, 5)

    response = await email_sign_in.verify_token(received_email.token)

    assert response.status_code == 200


async def test_only_five_parallel_guesses_are_compared(email_sign_in):
    received_email = await email_sign_in.receive_email()

    responses = await asyncio.gather(
        *(email_sign_in.verify_code(received_email.wrong_code) for _ in range(30))
    )

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"sign_in_code_incorrect": 5, "sign_in_expired": 25}


async def test_nine_wrong_codes_do_not_lock_the_address(email_sign_in):
    await submit_wrong_codes(email_sign_in, 5)
    await submit_wrong_codes(email_sign_in, 4)

    response = await email_sign_in.create_session()

    assert response.status_code == 200


async def test_locked_address_refuses_the_right_code_of_a_new_email(email_sign_in, locked_address):
    response = await email_sign_in.create_session(locked_address)

    assert response.json()["code"] == "sign_in_code_locked"


@pytest.mark.usefixtures("locked_address")
async def test_lock_does_not_affect_another_address(email_sign_in):
    response = await email_sign_in.create_session("tom@example.org")

    assert response.status_code == 200


async def test_link_sign_in_unlocks_the_address(email_sign_in, locked_address):
    received_email = await email_sign_in.receive_email(locked_address)
    await email_sign_in.verify_token(received_email.token)

    response = await email_sign_in.create_session(locked_address)

    assert response.status_code == 200


async def test_provider_sign_in_unlocks_the_address(
    email_sign_in, provider_sign_in, locked_address
):
    await provider_sign_in.post_credential(claims={"email": locked_address})

    response = await email_sign_in.create_session(locked_address)

    assert response.status_code == 200
