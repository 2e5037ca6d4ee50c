from uuid import uuid4

import pytest

from alongside.models.story import StoryStatus
from alongside.models.team import MembershipStatus
from tests.support.jobs import run_due_jobs


@pytest.fixture
async def prayer_event(factory, story, sender):
    return await factory.create_prayer_event(story, sender, note="An abusive note")


async def post_report(client, account, **target_ids):
    body = {name: str(target_id) for name, target_id in target_ids.items()}
    return await client.post("/reports", json=body, headers=account.headers)


async def test_story_report_emails_its_id_to_the_operator(client, context, mailbox, story, sender):
    await post_report(client, sender, storyId=story.id)
    await run_due_jobs(context)

    [message] = mailbox.messages
    assert message["To"] == "support@alongside.example"
    assert f"Story id: {story.id}" in message.get_content()


async def test_note_report_emails_the_event_id(client, context, mailbox, goer, prayer_event):
    await post_report(client, goer, prayerEventId=prayer_event.id)
    await run_due_jobs(context)

    assert f"Event id: {prayer_event.id}" in mailbox.messages[0].get_content()


async def test_report_email_holds_no_user_text(client, context, mailbox, goer, prayer_event):
    await post_report(client, goer, prayerEventId=prayer_event.id)
    await run_due_jobs(context)

    user_texts = ["An abusive note", "Who I am", "Highland Clinic", "Hannah", "Ruth", goer.email]
    assert [text for text in user_texts if text in mailbox.messages[0].as_string()] == []


async def test_repeated_report_sends_one_email(client, context, mailbox, story, sender):
    await post_report(client, sender, storyId=story.id)

    response = await post_report(client, sender, storyId=story.id)
    await run_due_jobs(context)

    assert (response.status_code, len(mailbox.messages)) == (204, 1)


@pytest.mark.parametrize(
    "status", [MembershipStatus.PENDING, MembershipStatus.REMOVED, MembershipStatus.LEFT]
)
async def test_inactive_member_cannot_report_a_story(client, factory, team, story, status):
    account = await factory.create_sender(team, status)

    response = await post_report(client, account, storyId=story.id)

    assert response.status_code == 404


async def test_draft_cannot_be_reported(client, factory, team, sender):
    draft = await factory.create_story(team, status=StoryStatus.DRAFT)

    response = await post_report(client, sender, storyId=draft.id)

    assert response.status_code == 404


async def test_another_senders_note_reads_like_an_unknown_one(client, factory, team, prayer_event):
    other_sender = await factory.create_sender(team)
    await factory.create_team(other_sender)

    existing_response = await post_report(client, other_sender, prayerEventId=prayer_event.id)
    unknown_response = await post_report(client, other_sender, prayerEventId=uuid4())

    assert existing_response.json() == unknown_response.json()


@pytest.mark.parametrize("field_names", [[], ["storyId", "prayerEventId"]])
async def test_report_requires_exactly_one_target(client, sender, field_names):
    response = await post_report(client, sender, **dict.fromkeys(field_names, uuid4()))

    assert response.json()["code"] == "invalid_request"
