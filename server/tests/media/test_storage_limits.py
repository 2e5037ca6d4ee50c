import asyncio

import pytest

from alongside.media.service import MAX_STORED_AVATAR_COUNT
from alongside.models.media import Media, MediaPurpose
from tests.support.media_files import build_photo
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("team")


async def fill_team_storage(factory, goer, free_byte_count):
    byte_count = factory.context.settings.team_storage_limit_bytes - free_byte_count
    await factory.create_media(goer, purpose=MediaPurpose.STORY, byte_count=byte_count)


async def test_upload_beyond_the_team_limit_is_refused_and_not_stored(
    factory, upload_file, goer, list_media_paths
):
    await fill_team_storage(factory, goer, free_byte_count=10)

    response = await upload_file(goer, build_photo())

    assert get_error(response) == (409, "storage_limit_reached")
    assert list_media_paths() == []


async def test_concurrent_uploads_cannot_exceed_the_team_limit(factory, upload_file, goer):
    await upload_file(goer, build_photo(), purpose="avatar")
    [stored_photo] = await factory.list_rows(Media)
    await fill_team_storage(factory, goer, free_byte_count=stored_photo.byte_count + 1)

    responses = await asyncio.gather(*(upload_file(goer, build_photo()) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_full_team_does_not_limit_another_team(factory, upload_file, goer):
    await fill_team_storage(factory, goer, free_byte_count=0)
    other_goer = await factory.create_account()
    await factory.create_team(other_goer)

    assert (await upload_file(other_goer, build_photo())).status_code == 200


async def test_account_without_a_team_can_upload_an_avatar(factory, upload_file):
    account = await factory.create_account()

    assert (await upload_file(account, build_photo(), purpose="avatar")).status_code == 200


async def test_avatar_upload_beyond_the_count_limit_is_refused(factory, upload_file, sender):
    for _ in range(MAX_STORED_AVATAR_COUNT):
        await factory.create_media(sender, purpose=MediaPurpose.AVATAR)

    response = await upload_file(sender, build_photo(), purpose="avatar")

    assert response.json()["code"] == "storage_limit_reached"
