from datetime import timedelta

import pytest

from alongside.clock import get_current_time
from alongside.models.stretch import Cadence, Stretch
from tests.support.media_files import build_photo


@pytest.fixture
def upload_photo(client):
    """A function that uploads a photo and returns its key."""

    async def upload_photo(account, purpose):
        response = await client.post(
            f"/media?purpose={purpose}", files={"file": build_photo()}, headers=account.headers
        )
        return response.raise_for_status().json()["key"]

    return upload_photo


@pytest.fixture
async def stretch(factory, team, sender):
    today = get_current_time().date()
    return await factory.insert_row(
        Stretch(
            team_id=team.id,
            sender_user_id=sender.id,
            start_date=today,
            end_date=today + timedelta(days=6),
            cadence=Cadence.DAILY,
            reminder_time="08:00",
            timezone="Asia/Kathmandu",
        )
    )


@pytest.fixture
async def apple_sender(provider_sign_in, sender):
    """`sender`, linked to an Apple identity whose refresh token is `refresh-code-1`."""
    claims = {"sub": "apple-subject-1", "email": sender.email}
    await provider_sign_in.post_credential("apple", claims, authorizationCode="code-1")
    return sender
