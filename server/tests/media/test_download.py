from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.responses import get_error


@pytest.fixture
async def video_key(factory, goer, team):
    return await factory.store_media(goer, media_type="video")


async def test_range_request_returns_the_requested_bytes(client, goer, video_key):
    response = await client.get(
        f"/media/{video_key}/video.mp4", headers=goer.headers | {"Range": "bytes=0-1"}
    )

    assert (response.status_code, len(response.content)) == (206, 2)
    assert response.headers["Content-Type"] == "video/mp4"


async def test_range_beyond_the_end_is_refused(client, goer, video_key):
    response = await client.get(
        f"/media/{video_key}/video.mp4", headers=goer.headers | {"Range": "bytes=999999999-"}
    )

    assert response.status_code == 416


async def test_media_is_not_cacheable(client, goer, video_key):
    response = await client.get(f"/media/{video_key}/card.jpg", headers=goer.headers)

    assert response.headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize("variant", ["full.jpg", "video.mp4"])
async def test_media_is_not_compressed(client, goer, video_key, variant):
    response = await client.get(
        f"/media/{video_key}/{variant}", headers=goer.headers | {"Accept-Encoding": "gzip"}
    )

    assert "Content-Encoding" not in response.raise_for_status().headers


async def test_photo_has_no_video_variant(client, factory, goer, team):
    key = await factory.store_media(goer, variants=["full.jpg", "card.jpg"])

    response = await client.get(f"/media/{key}/video.mp4", headers=goer.headers)

    assert get_error(response) == (404, "media_not_found")


async def test_unknown_key_is_not_found(client, goer):
    response = await client.get(f"/media/{uuid4()}/full.jpg", headers=goer.headers)

    assert get_error(response) == (404, "media_not_found")


async def test_unknown_variant_is_refused(client, goer, video_key):
    response = await client.get(f"/media/{video_key}/original", headers=goer.headers)

    assert response.status_code == 422


async def test_no_database_connection_is_held_while_the_file_is_sent(app, context, goer, video_key):
    connection_counts = set()

    async def run_observed_app(scope, receive, send):
        async def send_and_count(message):
            connection_counts.add(context.engine.pool.checkedout())
            await send(message)

        await app(scope, receive, send_and_count)

    async with AsyncClient(transport=ASGITransport(run_observed_app)) as client:
        url = f"{context.settings.public_url}/media/{video_key}/video.mp4"
        response = await client.get(url, headers=goer.headers)

    assert (response.status_code, connection_counts) == (200, {0})
