"""Writes that overlap a sign-out or an account deletion which has not committed yet."""

import pytest

from alongside.auth.sessions import revoke_sessions
from alongside.users.deletion import deactivate_account
from tests.support.media_files import build_photo
from tests.support.polling import start_blocked_task
from tests.support.push import register_token
from tests.support.responses import get_error


async def test_push_registration_that_overlaps_a_sign_out_is_refused(client, context, sender):
    async with context.open_session() as session:
        await revoke_sessions(session, sender.id)
        request = await start_blocked_task(context, register_token(client, sender))

    assert get_error(await request) == (401, "invalid_session")


async def test_delivery_that_overlaps_a_sign_out_reaches_the_other_senders(
    client, context, factory, team, post_story, deliver_notifications
):
    other_sender = await factory.create_sender(team)
    await register_token(client, other_sender)
    update = (await post_story()).json()

    async with context.open_session() as session:
        await revoke_sessions(session, other_sender.id)
        delivery = await start_blocked_task(context, deliver_notifications())

    assert await delivery == [update["id"]]


@pytest.mark.parametrize(
    ("method", "path", "content"),
    [
        ("PATCH", "/me", {"json": {"displayName": "Mary"}}),
        ("POST", "/teams", {"json": {"name": "Harbor School", "displayName": "Mary"}}),
        ("POST", "/media?purpose=avatar", {"files": {"file": build_photo()}}),
    ],
)
async def test_write_that_overlaps_account_deletion_is_refused(
    client, context, sender, method, path, content
):
    async with context.open_session() as session:
        await deactivate_account(session, context.settings, sender.id)
        request = await start_blocked_task(
            context, client.request(method, path, headers=sender.headers, **content)
        )

    assert get_error(await request) == (401, "invalid_session")


async def test_note_that_overlaps_account_deletion_is_hidden_from_the_goer(
    client, context, post_event, goer, team, sender
):
    async with context.open_session() as session:
        await deactivate_account(session, context.settings, sender.id)
        request = await start_blocked_task(context, post_event(note="A late note"))
    await request

    response = await client.get(f"/activity?teamId={team.id}", headers=goer.headers)

    [item] = response.json()["items"]
    assert (item["senderName"], item["note"]) == (None, None)
