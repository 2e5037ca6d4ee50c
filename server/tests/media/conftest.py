import pytest


@pytest.fixture
def upload_file(client):
    async def upload_file(account, content, purpose="story"):
        return await client.post(
            "/media", params={"purpose": purpose}, files={"file": content}, headers=account.headers
        )

    return upload_file


@pytest.fixture
def convert_file(client, upload_file, goer, team):
    """A function that uploads `content` and returns the bytes that are served for `variant`."""

    async def convert_file(content, variant):
        key = (await upload_file(goer, content)).raise_for_status().json()["key"]
        response = await client.get(f"/media/{key}/{variant}", headers=goer.headers)
        return response.raise_for_status().content

    return convert_file


@pytest.fixture
def list_media_paths(context):
    return lambda: list(context.settings.media_directory.iterdir())
