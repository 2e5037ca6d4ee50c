from uuid import UUID

import pytest

from tests.support.media_files import build_photo


@pytest.fixture
def upload_file(client):
    async def upload_file(account, content, purpose="story"):
        return await client.post(
            "/media", params={"purpose": purpose}, files={"file": content}, headers=account.headers
        )

    return upload_file


@pytest.fixture
def create_media(upload_file):
    """A function that uploads `content`, by default a photo, and returns its key."""

    async def create_media(account, content=None, purpose="story"):
        response = await upload_file(account, content or build_photo(), purpose)
        return UUID(response.raise_for_status().json()["key"])

    return create_media


@pytest.fixture
def convert_file(client, create_media, goer, team):
    """A function that uploads `content` and returns the bytes that are served for `variant`."""

    async def convert_file(content, variant):
        key = await create_media(goer, content)
        response = await client.get(f"/media/{key}/{variant}", headers=goer.headers)
        return response.raise_for_status().content

    return convert_file


@pytest.fixture
def list_media_paths(context):
    return lambda: list(context.settings.media_directory.iterdir())
