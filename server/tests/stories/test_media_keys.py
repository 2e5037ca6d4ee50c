from uuid import uuid4

import pytest

from alongside.models.media import MediaPurpose, MediaType
from alongside.models.story import Story, StoryStatus
from tests.support.responses import get_error

KINDS_AND_KEY_FIELDS = [("starter", "coverKey"), ("update", "mediaKey")]


async def create_media_key(factory, uploader, **overrides):
    media = await factory.create_media(uploader, **overrides)
    return str(media.key)


@pytest.mark.parametrize("media_type", [MediaType.PHOTO, MediaType.VIDEO])
async def test_update_has_the_media_type_of_its_upload(post_story, factory, goer, media_type):
    key = await create_media_key(factory, goer, media_type=media_type)

    story = (await post_story(mediaKey=key)).json()

    assert (story["mediaKey"], story["mediaType"]) == (key, media_type)


async def test_retry_without_media_resets_the_media_type(post_story, factory, goer):
    first_response = await post_story(mediaKey=await create_media_key(factory, goer))

    story = (await post_story(id=first_response.json()["id"])).json()

    assert (story["mediaKey"], story["mediaType"]) == (None, "none")


async def test_starter_takes_a_photo_as_cover_image(put_story, factory, goer, story):
    key = await create_media_key(factory, goer)

    response = await put_story(story.id, coverKey=key)

    assert response.json()["coverKey"] == key


async def test_video_as_cover_image_is_refused(put_story, factory, goer, story):
    key = await create_media_key(factory, goer, media_type=MediaType.VIDEO)

    response = await put_story(story.id, coverKey=key)

    assert get_error(response) == (422, "media_unsupported")


@pytest.mark.parametrize(("kind", "field"), KINDS_AND_KEY_FIELDS)
async def test_upload_of_another_user_is_refused(post_story, factory, sender, kind, field):
    key = await create_media_key(factory, sender)

    response = await post_story(kind=kind, **{field: key})

    assert get_error(response) == (422, "media_not_found")


async def test_avatar_upload_is_refused(post_story, factory, goer):
    key = await create_media_key(factory, goer, purpose=MediaPurpose.AVATAR)

    assert get_error(await post_story(mediaKey=key)) == (422, "media_not_found")


async def test_unknown_key_is_refused(post_story):
    assert get_error(await post_story(mediaKey=str(uuid4()))) == (422, "media_not_found")


@pytest.mark.parametrize(("kind", "field"), [("starter", "mediaKey"), ("update", "coverKey")])
async def test_key_field_of_the_other_kind_is_refused(post_story, factory, goer, kind, field):
    key = await create_media_key(factory, goer)

    response = await post_story(kind=kind, **{field: key})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("kind", "field"), KINDS_AND_KEY_FIELDS)
async def test_deletion_releases_the_key(
    post_story, delete_story, create_starters, factory, goer, kind, field
):
    await create_starters(3)
    response = await post_story(kind=kind, **{field: await create_media_key(factory, goer)})

    await delete_story(response.json()["id"])

    [story] = await factory.list_rows(Story, status=StoryStatus.DELETED)
    assert (story.cover_key, story.media_key) == (None, None)
