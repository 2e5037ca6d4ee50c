from datetime import timedelta
from http import HTTPStatus

import pytest

from alongside.auth.hashing import compute_keyed_hash
from alongside.jobs.service import run_cleanup
from alongside.models.base import Base
from alongside.models.prayer_event import PrayerEvent
from alongside.models.user import User
from tests.support.jobs import run_due_jobs
from tests.support.sign_in import build_session_headers


async def find_stored_values(context, values):
    """Return those of `values` that occur in any column of any table."""
    async with context.open_session() as session:
        results = [await session.execute(table.select()) for table in Base.metadata.sorted_tables]
    stored_text = "\n".join(str(cell) for result in results for row in result for cell in row)
    return [value for value in values if str(value) in stored_text]


def list_media_keys(context):
    return [path.name for path in context.settings.media_directory.iterdir()]


@pytest.fixture
def purge_account(client, context):
    async def purge_account(account):
        (await client.delete("/me", headers=account.headers)).raise_for_status()
        await run_due_jobs(context)
        await run_cleanup(context)

    return purge_account


@pytest.fixture
async def sender_values(client, factory, email_sign_in, apple_sender, story, stretch):
    """Gives the sender a row in every table that can hold one, and returns identifying values."""
    sender = apple_sender
    avatar_key = await factory.create_avatar(sender)
    push_token = {"token": "senders-device-token", "platform": "ios"}
    await client.put("/push/token", json=push_token, headers=sender.headers)
    await client.post("/reports", json={"storyId": str(story.id)}, headers=sender.headers)
    await factory.create_prayer_event(story, sender, note="Praying for the clinic")
    received_email = await email_sign_in.receive_email(sender.email)
    await email_sign_in.verify_code(received_email.wrong_code, sender.email)
    return [
        sender.id,
        sender.email,
        compute_keyed_hash(factory.context.settings, sender.email),
        sender.membership_id,
        avatar_key,
        stretch.timezone,
        "Ruth",
        "Praying for the clinic",
        "senders-device-token",
        "apple-subject-1",
        "refresh-code-1",
    ]


@pytest.fixture
async def goer_values(client, factory, goer, team, sender):
    avatar_key = await factory.create_avatar(goer)
    story = await factory.create_story(team, cover_key=await factory.store_media(goer))
    unattached_key = await factory.store_media(goer)
    await factory.create_prayer_event(story, sender, note="A received note")
    await factory.create_invite_code(team, code="K7MQ4XRA")
    return [
        goer.id,
        goer.email,
        goer.membership_id,
        avatar_key,
        unattached_key,
        team.name,
        story.cover_key,
        story.title,
        story.steps[0],
        story.prayer_prompt,
        "Hannah",
        "A received note",
        "K7MQ4XRA",
    ]


async def test_purged_sender_is_in_no_table(context, purge_account, sender, sender_values):
    await purge_account(sender)

    assert await find_stored_values(context, sender_values) == []


async def test_purged_goer_is_in_no_table(context, purge_account, goer, goer_values):
    await purge_account(goer)

    assert await find_stored_values(context, goer_values) == []


async def test_purge_keeps_the_data_of_other_accounts(
    context, factory, purge_account, team, goer_values, sender_values
):
    other_account = await factory.create_sender(team, display_name="Tom")
    await factory.create_team(other_account, name="Harbor School")

    await purge_account(other_account)

    expected_values = goer_values + sender_values
    assert await find_stored_values(context, expected_values) == expected_values


@pytest.mark.usefixtures("sender_values")
async def test_purged_senders_avatar_is_not_on_disk(context, purge_account, sender):
    await purge_account(sender)

    assert list_media_keys(context) == []


@pytest.mark.usefixtures("goer_values")
async def test_purge_deletes_all_and_only_the_goers_files(
    context, purge_account, factory, goer, sender
):
    sender_key = str(await factory.store_media(sender, purpose="avatar"))

    await purge_account(goer)

    assert list_media_keys(context) == [sender_key]


async def test_purged_senders_event_remains(factory, purge_account, story, sender):
    prayer_event = await factory.create_prayer_event(story, sender)

    await purge_account(sender)

    assert [row.id for row in await factory.list_rows(PrayerEvent)] == [prayer_event.id]


async def test_senders_still_see_the_closed_team(client, purge_account, goer, sender):
    await purge_account(goer)

    [team] = (await client.get("/teams", headers=sender.headers)).json()
    assert team["archived"] is True


async def test_note_committed_after_the_deletion_is_erased(client, context, factory, story, sender):
    await client.delete("/me", headers=sender.headers)
    await factory.create_prayer_event(story, sender, note="A late note")

    await run_cleanup(context)

    assert await find_stored_values(context, ["A late note"]) == []


async def test_purge_keeps_a_new_account_with_the_same_email(client, context, email_sign_in, goer):
    await client.delete("/me", headers=goer.headers)
    headers = build_session_headers(await email_sign_in.create_session(goer.email))
    await client.post("/teams", json={"name": "New Clinic", "displayName": "H."}, headers=headers)

    await run_cleanup(context)

    [team] = (await client.get("/teams", headers=headers)).json()
    assert (team["name"], team["goerName"]) == ("New Clinic", "H.")
    assert (await client.get("/me", headers=headers)).json()["email"] == goer.email


@pytest.mark.parametrize(("elapsed_hours", "expected_row_count"), [(11, 1), (12, 0)])
async def test_purge_waits_12_hours_for_a_failing_revocation(
    factory,
    purge_account,
    identity_server,
    apple_sender,
    frozen_clock,
    elapsed_hours,
    expected_row_count,
):
    identity_server.outage_response = (HTTPStatus.BAD_GATEWAY, "")
    await purge_account(apple_sender)
    frozen_clock.shift(timedelta(hours=elapsed_hours))

    await run_cleanup(factory.context)

    assert len(await factory.list_rows(User, id=apple_sender.id)) == expected_row_count
