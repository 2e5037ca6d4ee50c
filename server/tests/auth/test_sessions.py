from datetime import timedelta

import pytest
from pydantic import SecretStr

from alongside.gateways.live_update_bus import Topic
from alongside.jobs.service import run_cleanup
from alongside.models.push import PushToken
from alongside.models.user import UserSession
from alongside.signed_tokens import encode_token


async def get_profile_status(client, headers):
    return (await client.get("/me", headers=headers)).status_code


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer not-a-jwt"}, {"Authorization": "Basic YTpi"}]
)
async def test_missing_or_malformed_token_is_an_invalid_session(client, headers):
    response = await client.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session")


async def test_token_signed_with_another_key_is_refused(client, factory, settings, goer):
    [user_session] = await factory.list_rows(UserSession, user_id=goer.id)
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})
    token = encode_token(other_settings, "session", {"sid": str(user_session.id)})

    assert await get_profile_status(client, {"Authorization": f"Bearer {token}"}) == 401


async def test_token_for_another_audience_is_refused(client, factory, settings, goer):
    [user_session] = await factory.list_rows(UserSession, user_id=goer.id)
    token = encode_token(settings, "another-audience", {"sid": str(user_session.id)})

    assert await get_profile_status(client, {"Authorization": f"Bearer {token}"}) == 401


@pytest.mark.parametrize(("idle_days", "expected_status"), [(364, 200), (366, 401)])
async def test_unused_session_expires_after_a_year(
    client, goer, frozen_clock, idle_days, expected_status
):
    frozen_clock.shift(timedelta(days=idle_days))

    assert await get_profile_status(client, goer.headers) == expected_status


async def test_use_renews_the_session(client, goer, frozen_clock):
    frozen_clock.shift(timedelta(days=300))
    await client.get("/me", headers=goer.headers)
    frozen_clock.shift(timedelta(days=300))

    assert await get_profile_status(client, goer.headers) == 200


@pytest.mark.parametrize(
    ("scope", "expected_own_status", "expected_other_status"),
    [("current", 401, 200), ("others", 200, 401)],
)
async def test_revocation_ends_only_the_sessions_in_its_scope(
    client, factory, goer, scope, expected_own_status, expected_other_status
):
    other_device_headers = await factory.create_session_headers(goer.id)

    await client.delete(f"/auth/sessions/{scope}", headers=goer.headers)

    assert await get_profile_status(client, goer.headers) == expected_own_status
    assert await get_profile_status(client, other_device_headers) == expected_other_status


async def test_revoking_other_sessions_does_not_affect_another_account(client, goer, sender):
    await client.delete("/auth/sessions/others", headers=goer.headers)

    assert await get_profile_status(client, sender.headers) == 200


@pytest.mark.parametrize("scope", ["current", "others"])
async def test_revocation_signals_the_users_websockets(client, goer, live_update_bus, scope):
    await client.delete(f"/auth/sessions/{scope}", headers=goer.headers)

    assert live_update_bus.get_topics(goer.id) == {Topic.SESSIONS}


async def test_sign_out_deletes_the_sessions_push_token(client, factory, goer):
    [user_session] = await factory.list_rows(UserSession, user_id=goer.id)
    await factory.insert_row(
        PushToken(session_id=user_session.id, user_id=goer.id, token="device-1", platform="ios")
    )

    await client.delete("/auth/sessions/current", headers=goer.headers)

    assert await factory.list_rows(PushToken) == []


async def test_cleanup_deletes_only_expired_sessions(context, factory, frozen_clock):
    await factory.create_account()
    frozen_clock.shift(timedelta(days=366))
    recent_account = await factory.create_account()

    await run_cleanup(context)

    assert [row.user_id for row in await factory.list_rows(UserSession)] == [recent_account.id]
