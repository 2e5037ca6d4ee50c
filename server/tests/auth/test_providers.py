import asyncio
from http import HTTPStatus
from urllib.parse import parse_qsl

import pytest

from alongside.models.sign_in import ProviderIdentity
from tests.support.sign_in import build_session_headers


def get_user_id(sign_in_response):
    return sign_in_response.json()["profile"]["id"]


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_valid_id_token_returns_a_working_session(client, provider_sign_in, provider):
    response = await provider_sign_in.post_credential(provider, {"email": "Ruth@example.org"})

    profile_response = await client.get("/me", headers=build_session_headers(response))
    assert profile_response.json()["email"] == "ruth@example.org"


@pytest.mark.parametrize(
    ("email_verified", "is_link_expected"),
    [(True, True), ("true", True), (False, False), ("false", False), (None, False)],
)
async def test_only_a_verified_email_links_to_an_existing_account(
    provider_sign_in, goer, email_verified, is_link_expected
):
    claims = {"email": goer.email, "email_verified": email_verified}

    response = await provider_sign_in.post_credential("apple", claims)

    assert (get_user_id(response) == str(goer.id)) is is_link_expected


@pytest.mark.parametrize(
    "claims",
    [{"email_verified": False}, {"email": None}, {"email": "\N{KELVIN SIGN}ate@example.org"}],
)
async def test_unverified_or_ambiguous_email_is_not_stored(provider_sign_in, claims):
    response = await provider_sign_in.post_credential(claims=claims)

    assert response.json()["profile"]["email"] is None


async def test_subject_keeps_its_account_when_its_email_changes(provider_sign_in, goer):
    first_response = await provider_sign_in.post_credential()

    second_response = await provider_sign_in.post_credential(claims={"email": goer.email})

    assert get_user_id(second_response) == get_user_id(first_response)


async def test_equal_subjects_of_two_providers_are_separate_accounts(provider_sign_in):
    claims = {"sub": "1234", "email": None}

    apple_response = await provider_sign_in.post_credential("apple", claims)
    google_response = await provider_sign_in.post_credential("google", claims)

    assert get_user_id(apple_response) != get_user_id(google_response)


async def test_parallel_first_sign_ins_create_one_account(provider_sign_in):
    responses = await asyncio.gather(
        *(provider_sign_in.post_credential(claims={"email": None}) for _ in range(6))
    )

    assert len({get_user_id(response) for response in responses}) == 1


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [(" Ruth Miller ", "Ruth Miller"), ("R" * 41, "R" * 40), (" ", None), (None, None)],
)
async def test_new_account_takes_the_providers_name(provider_sign_in, display_name, expected_name):
    response = await provider_sign_in.post_credential("apple", displayName=display_name)

    assert response.json()["profile"]["displayName"] == expected_name


async def test_providers_name_does_not_replace_a_chosen_name(provider_sign_in, goer):
    response = await provider_sign_in.post_credential(
        "apple", {"email": goer.email}, displayName="Johanna Legal-Name"
    )

    assert response.json()["profile"]["displayName"] == "Hannah"


async def test_code_exchange_names_the_callback_url(provider_sign_in, identity_server):
    await provider_sign_in.post_credential("apple", authorizationCode="code-1")

    form = identity_server.forms_by_path["/auth/token"]
    assert form["grant_type"] == "authorization_code"
    assert form["redirect_uri"] == "https://alongside.example/auth/oauth/callback"


async def test_newest_refresh_token_is_stored(provider_sign_in, factory):
    await provider_sign_in.post_credential("apple", authorizationCode="code-1")
    await provider_sign_in.post_credential("apple", authorizationCode="code-2")
    await provider_sign_in.post_credential("apple")

    [identity] = await factory.list_rows(ProviderIdentity)
    assert identity.refresh_token == "refresh-code-2"


async def test_failed_code_exchange_does_not_prevent_sign_in(provider_sign_in, identity_server):
    await provider_sign_in.post_credential("apple")
    identity_server.outage_response = (HTTPStatus.BAD_REQUEST, '{"error": "invalid_grant"}')

    response = await provider_sign_in.post_credential("apple", authorizationCode="expired")

    assert response.status_code == 200


async def test_provider_without_a_client_id_is_refused(provider_sign_in, replace_gateways):
    replace_gateways(identity_providers={})

    response = await provider_sign_in.post_credential()

    assert response.json()["detail"] == "provider=google is not configured"


@pytest.mark.parametrize(
    "form",
    [
        {"id_token": "a.b.c", "state": "1", "code": "2", "user": '{"name": "Zoë & Tom #1"}'},
        {"error": "user_cancelled_authorize", "state": "1\r\nSet-Cookie: a=b"},
    ],
)
async def test_callback_redirects_the_form_to_the_app(client, form):
    response = await client.post("/auth/oauth/callback", data=form | {"authuser": "0"})

    url, query = response.headers["Location"].split("?")
    assert (response.status_code, url) == (303, "alongside://oauth")
    assert dict(parse_qsl(query)) == form
