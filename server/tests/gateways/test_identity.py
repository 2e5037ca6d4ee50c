from datetime import timedelta
from http import HTTPStatus

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from alongside.clock import get_current_time
from alongside.gateways.identity import create_identity_providers, hash_nonce
from alongside.gateways.identity_tokens import AppleTokenClient
from dev.server.fakes.identity_provider import APPLE_TEAM_ID, CLIENT_ID
from tests.support.sign_in import NONCE


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example"},
        {"aud": "another.app"},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": hash_nonce("another-nonce")},
    ],
)
async def test_id_token_with_a_wrong_or_missing_claim_is_refused(provider_sign_in, claims):
    response = await provider_sign_in.post_credential(claims=claims)

    assert (response.status_code, response.json()["code"]) == (422, "id_token_invalid")


async def test_intercepted_id_token_is_refused_without_the_raw_nonce(provider_sign_in):
    response = await provider_sign_in.post_credential(nonce=hash_nonce(NONCE))

    assert response.json()["code"] == "id_token_invalid"


async def test_id_token_of_the_other_provider_is_refused(provider_sign_in, identity_server):
    id_token = identity_server.create_id_token("apple", NONCE)

    response = await provider_sign_in.post_credential("google", idToken=id_token)

    assert response.json()["code"] == "id_token_invalid"


async def test_malformed_id_token_is_refused(provider_sign_in):
    response = await provider_sign_in.post_credential(idToken="not.a.jwt")

    assert response.json()["code"] == "id_token_invalid"


async def test_id_token_with_another_tokens_signature_is_refused(provider_sign_in, identity_server):
    header, payload, _ = identity_server.create_id_token("google", NONCE, sub="first").split(".")
    *_, signature = identity_server.create_id_token("google", NONCE, sub="second").split(".")

    response = await provider_sign_in.post_credential(idToken=f"{header}.{payload}.{signature}")

    assert response.json()["code"] == "id_token_invalid"


async def test_id_token_with_a_symmetric_algorithm_is_refused(provider_sign_in, identity_server):
    claims = jwt.decode(
        identity_server.create_id_token("google", NONCE), options={"verify_signature": False}
    )
    key = jwt.Key.load("k" * 32, "HS256")
    id_token = jwt.encode(claims, key, headers={"kid": identity_server.key_id})

    response = await provider_sign_in.post_credential(idToken=id_token)

    assert response.json()["code"] == "id_token_invalid"


async def test_google_issuer_without_a_scheme_is_accepted(provider_sign_in):
    response = await provider_sign_in.post_credential("google", {"iss": "accounts.google.com"})

    assert response.status_code == 200


async def test_small_clock_skew_is_accepted(provider_sign_in):
    issued_at = get_current_time() + timedelta(seconds=30)

    response = await provider_sign_in.post_credential(claims={"iat": issued_at})

    assert response.status_code == 200


async def test_rotated_key_is_fetched(provider_sign_in, identity_server):
    await provider_sign_in.post_credential()
    identity_server.rotate_signing_key()

    response = await provider_sign_in.post_credential()

    assert response.status_code == 200


async def test_id_token_of_a_withdrawn_key_is_refused(provider_sign_in, identity_server):
    id_token = identity_server.create_id_token("google", NONCE)
    identity_server.rotate_signing_key()

    response = await provider_sign_in.post_credential(idToken=id_token)

    assert response.json()["code"] == "id_token_invalid"


@pytest.mark.parametrize(
    "outage_response",
    [(HTTPStatus.BAD_GATEWAY, ""), (HTTPStatus.OK, "<html>"), (HTTPStatus.OK, '{"keys": []}')],
)
async def test_key_server_outage_is_answered_with_503(
    provider_sign_in, identity_server, outage_response
):
    identity_server.outage_response = outage_response

    response = await provider_sign_in.post_credential()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_cached_key_is_used_during_an_outage(provider_sign_in, identity_server):
    await provider_sign_in.post_credential()
    identity_server.outage_response = (HTTPStatus.BAD_GATEWAY, "")

    response = await provider_sign_in.post_credential()

    assert response.status_code == 200


async def test_sign_in_works_again_after_an_outage(provider_sign_in, identity_server):
    identity_server.outage_response = (HTTPStatus.BAD_GATEWAY, "")
    await provider_sign_in.post_credential()
    identity_server.outage_response = None

    response = await provider_sign_in.post_credential()

    assert response.status_code == 200


def test_only_a_provider_with_a_client_id_is_created(settings):
    google_settings = settings.model_copy(update={"google_client_id": CLIENT_ID})

    assert list(create_identity_providers(google_settings)) == ["google"]


def test_apple_client_id_without_a_private_key_is_an_error(settings):
    with pytest.raises(ValueError, match="APPLE_PRIVATE_KEY"):
        create_identity_providers(settings.model_copy(update={"apple_client_id": CLIENT_ID}))


@pytest.mark.parametrize("line_break", ["\n", "\\n"])
async def test_private_key_setting_signs_the_client_secret(settings, identity_server, line_break):
    pem = identity_server.client_private_key.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    )
    apple_settings = settings.model_copy(
        update={
            "apple_client_id": CLIENT_ID,
            "apple_team_id": APPLE_TEAM_ID,
            "apple_key_id": "KEYID",
            "apple_private_key": SecretStr(pem.decode().replace("\n", line_break)),
        }
    )
    token_client = AppleTokenClient.from_settings(apple_settings, identity_server.origin)

    refresh_token = await token_client.fetch_refresh_token("code-1", settings.public_url)

    assert refresh_token == "refresh-code-1"
