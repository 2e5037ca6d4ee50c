import asyncio
from datetime import timedelta

import pytest
from redis.asyncio import Redis

from alongside.clock import get_current_time
from alongside.gateways.invite_rate_limiter import RedisInviteRateLimiter
from dev.server.mailbox import find_free_port
from tests.support.invites import (
    UNKNOWN_CODE,
    get_preview_token,
    list_membership_statuses,
    preview_code,
    redeem_code,
    submit_unknown_codes,
)
from tests.support.responses import get_error


@pytest.fixture
def set_redis_port(settings, replace_gateways):
    def set_redis_port(port):
        limiter_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}"})
        replace_gateways(invite_rate_limiter=RedisInviteRateLimiter(limiter_settings))

    return set_redis_port


@pytest.fixture
async def unanswered_redis_connection(set_redis_port):
    """A future that resolves when the limiter connects to a server that never answers."""
    connection = asyncio.Future()
    server = await asyncio.start_server(
        lambda reader, writer: connection.set_result(writer), "127.0.0.1", 0
    )
    set_redis_port(server.sockets[0].getsockname()[1])
    yield connection
    connection.result().close()
    server.close()


@pytest.mark.parametrize("submit_code", [preview_code, redeem_code])
async def test_eleventh_attempt_is_refused_even_with_an_active_code(
    client, invitee, invite_code, submit_code
):
    await submit_unknown_codes(client, invitee, 10)

    response = await submit_code(client, invitee, invite_code)

    assert get_error(response) == (429, "invite_code_rate_limited")


async def test_preview_and_redeem_share_one_limit(client, invitee):
    for submit_code in [preview_code, redeem_code] * 5:
        await submit_code(client, invitee, UNKNOWN_CODE)

    assert (await preview_code(client, invitee, UNKNOWN_CODE)).status_code == 429


async def test_new_session_does_not_reset_the_limit(client, factory, invitee):
    await submit_unknown_codes(client, invitee, 10)

    invitee.headers = await factory.create_session_headers(invitee.id)

    assert (await preview_code(client, invitee, UNKNOWN_CODE)).status_code == 429


async def test_attempts_of_another_user_are_not_counted(client, factory, invitee, invite_code):
    await submit_unknown_codes(client, await factory.create_account(), 10)

    assert (await preview_code(client, invitee, invite_code)).status_code == 200


async def test_refusal_gives_the_time_until_the_oldest_attempt_expires(
    client, invitee, frozen_clock
):
    frozen_clock.move_to(get_current_time().replace(microsecond=0))
    await submit_unknown_codes(client, invitee, 1)
    frozen_clock.shift(timedelta(minutes=20))
    await submit_unknown_codes(client, invitee, 9)

    response = await preview_code(client, invitee, UNKNOWN_CODE)

    assert response.json()["retryAfterSeconds"] == 40 * 60


async def test_each_attempt_expires_one_hour_after_it_was_made(client, invitee, frozen_clock):
    await submit_unknown_codes(client, invitee, 1)
    frozen_clock.shift(timedelta(minutes=59))
    await submit_unknown_codes(client, invitee, 9)
    frozen_clock.shift(timedelta(minutes=2))

    responses = [await preview_code(client, invitee, UNKNOWN_CODE) for _ in range(2)]

    assert [response.status_code for response in responses] == [404, 429]


async def test_attempts_are_stored_under_the_key_prefix(client, settings, invitee):
    await submit_unknown_codes(client, invitee, 1)

    async with Redis.from_url(settings.redis_url) as redis:
        assert len(await redis.keys(f"{settings.redis_key_prefix}:*{invitee.id}*")) == 1


async def test_uncounted_attempt_does_not_join_when_redis_refuses(
    client, factory, invitee, invite_code, set_redis_port
):
    set_redis_port(find_free_port())

    response = await redeem_code(client, invitee, invite_code)

    assert get_error(response) == (503, "service_unavailable")
    assert await list_membership_statuses(factory, invitee) == []


async def test_previewed_join_succeeds_when_redis_refuses(
    client, invitee, invite_code, set_redis_port
):
    preview_token = await get_preview_token(client, invitee, invite_code)
    set_redis_port(find_free_port())

    response = await redeem_code(client, invitee, invite_code, previewToken=preview_token)

    assert response.status_code == 200


@pytest.mark.parametrize("submit_code", [preview_code, redeem_code])
async def test_attempt_holds_no_database_connection_while_waiting_for_redis(
    client, context, invitee, unanswered_redis_connection, submit_code
):
    request = asyncio.create_task(submit_code(client, invitee, UNKNOWN_CODE))

    await asyncio.wait_for(unanswered_redis_connection, timeout=30)
    connection_count = context.engine.pool.checkedout()
    await request

    assert connection_count == 0
