from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from alongside.clock import get_current_time
from alongside.jobs.service import run_cleanup
from alongside.media.access import require_own_media
from alongside.models.media import Media, MediaPurpose
from alongside.models.story import StoryKind

pytestmark = pytest.mark.usefixtures("team")


async def run_cleanup_after(context, delay):
    with time_machine.travel(get_current_time() + delay):
        await run_cleanup(context)


def create_directory(context, name):
    directory = context.settings.media_directory / name
    directory.mkdir()
    (directory / "video.mp4").write_bytes(b"partial")
    return directory


async def test_unreferenced_upload_is_deleted_after_a_day(context, factory, goer, list_media_paths):
    await factory.store_media(goer)

    await run_cleanup_after(context, timedelta(hours=25))

    assert (list_media_paths(), await factory.list_rows(Media)) == ([], [])


async def test_recent_unreferenced_upload_is_retained(context, factory, goer, list_media_paths):
    await factory.store_media(goer)

    await run_cleanup_after(context, timedelta(hours=23))

    assert len(list_media_paths()) == 1


@pytest.mark.parametrize("column_name", ["cover_key", "media_key"])
async def test_story_media_is_retained(context, factory, goer, team, list_media_paths, column_name):
    await factory.create_story(team, **{column_name: await factory.store_media(goer)})

    await run_cleanup_after(context, timedelta(days=30))

    assert len(list_media_paths()) == 1


async def test_current_avatar_is_retained(context, factory, goer, list_media_paths):
    await factory.create_avatar(goer)

    await run_cleanup_after(context, timedelta(days=30))

    assert len(list_media_paths()) == 1


async def test_upload_that_is_being_attached_is_retained(context, factory, goer, list_media_paths):
    key = await factory.store_media(goer)

    async with context.open_session() as session:
        await require_own_media(session, goer.id, key, MediaPurpose.STORY)
        await run_cleanup_after(context, timedelta(hours=25))

    assert len(list_media_paths()) == 1


async def test_files_of_a_deleted_story_are_deleted(
    client, context, factory, goer, team, list_media_paths
):
    key = await factory.store_media(goer)
    update = await factory.create_story(team, kind=StoryKind.UPDATE, media_key=key)
    await client.delete(f"/stories/{update.id}", headers=goer.headers)

    await run_cleanup_after(context, timedelta(hours=25))

    assert list_media_paths() == []


async def test_files_of_a_deleted_account_are_deleted_with_its_purge(
    client, context, factory, goer, team, list_media_paths
):
    await factory.create_story(team, cover_key=await factory.store_media(goer))
    await factory.create_avatar(goer)
    await client.delete("/me", headers=goer.headers)

    await run_cleanup_after(context, timedelta(hours=2))

    assert (list_media_paths(), await factory.list_rows(Media)) == ([], [])


async def test_directory_without_a_row_is_deleted(context, list_media_paths):
    create_directory(context, str(uuid4()))

    await run_cleanup_after(context, timedelta(hours=1))

    assert list_media_paths() == []


async def test_directory_of_a_conversion_in_progress_is_retained(context, list_media_paths):
    directory = create_directory(context, str(uuid4()))

    await run_cleanup(context)

    assert list_media_paths() == [directory]


async def test_directory_whose_name_is_not_a_key_is_retained(context, list_media_paths):
    directory = create_directory(context, "lost+found")

    await run_cleanup_after(context, timedelta(days=30))

    assert list_media_paths() == [directory]
