import asyncio

import pytest

from alongside.limits import MAX_UPLOAD_BYTES
from alongside.models.media import Media
from tests.support.media_files import build_photo, build_video
from tests.support.multipart import BODY_END, MULTIPART_HEADERS, PART_START
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("team")


@pytest.fixture
def post_body(client, goer):
    async def post_body(content, headers=None):
        all_headers = goer.headers | MULTIPART_HEADERS | (headers or {})
        return await client.post("/media?purpose=story", content=content, headers=all_headers)

    return post_body


class RecordingBody:
    """A request body that counts the chunks that the server has read."""

    def __init__(self, chunks):
        self.chunks = chunks
        self.read_count = 0

    async def __aiter__(self):
        for chunk in self.chunks:
            self.read_count += 1
            yield chunk


async def test_upload_returns_the_key_and_media_type(upload_file, goer, factory):
    response = await upload_file(goer, build_photo())

    [media] = await factory.list_rows(Media)
    assert response.json() == {"key": str(media.key), "mediaType": "photo"}


async def test_media_type_comes_from_the_content_and_not_from_its_label(upload_file, goer):
    response = await upload_file(goer, ("photo.jpg", build_video(), "image/jpeg"))

    assert response.json()["mediaType"] == "video"


async def test_original_is_not_stored(upload_file, goer, list_media_paths):
    await upload_file(goer, build_photo())

    [variant_directory] = list_media_paths()
    assert {path.name for path in variant_directory.iterdir()} == {"full.jpg", "card.jpg"}


async def test_missing_media_directory_is_created(upload_file, goer, context):
    context.settings.media_directory.rmdir()

    assert (await upload_file(goer, build_photo())).status_code == 200


async def test_body_split_into_single_bytes_is_accepted(post_body):
    body = RecordingBody(bytes([byte]) for byte in PART_START + build_photo() + BODY_END)

    assert (await post_body(body)).status_code == 200


async def test_parts_other_than_the_first_file_are_ignored(client, goer):
    parts = [("caption", b"before"), ("file", build_photo()), ("file", b"after")]

    response = await client.post("/media?purpose=story", files=parts, headers=goer.headers)

    assert response.status_code == 200


async def test_invalid_session_is_refused_before_the_body_is_read(post_body):
    body = RecordingBody([PART_START])

    response = await post_body(body, {"Authorization": "Bearer invalid"})

    assert (response.status_code, body.read_count) == (401, 0)


async def test_story_upload_by_a_sender_is_refused_before_the_body_is_read(post_body, sender):
    body = RecordingBody([PART_START])

    response = await post_body(body, sender.headers)

    assert (response.json()["code"], body.read_count) == ("goer_role_required", 0)


async def test_oversized_content_length_is_refused_before_the_body_is_read(post_body):
    body = RecordingBody([PART_START])

    response = await post_body(body, {"Content-Length": "120000000"})

    assert get_error(response) == (413, "request_too_large")
    assert body.read_count == 0


async def test_chunked_upload_is_refused_at_the_first_byte_over_the_limit(
    post_body, list_media_paths
):
    file_chunks = [bytes(MAX_UPLOAD_BYTES // 100)] * 100 + [b"\0"]
    body = RecordingBody([PART_START, *file_chunks, BODY_END])

    response = await post_body(body)

    assert (response.status_code, body.read_count) == (413, len(body.chunks) - 1)
    assert list_media_paths() == []


@pytest.mark.parametrize(
    ("content", "headers"),
    [
        pytest.param(build_photo(), {"Content-Type": "image/jpeg"}, id="raw_body"),
        pytest.param(b"", {"Content-Type": "multipart/form-data"}, id="no_boundary"),
        pytest.param(b"--boundary\r\n\0\r\n\r\n", None, id="malformed_header"),
        pytest.param(PART_START.replace(b'"file"', b'"photo"') + BODY_END, None, id="other_field"),
        pytest.param(PART_START + build_photo(), None, id="unterminated_part"),
    ],
)
async def test_malformed_body_is_refused(post_body, content, headers):
    response = await post_body(content, headers)

    assert get_error(response) == (422, "invalid_request")


async def test_stalled_upload_times_out(post_body, monkeypatch):
    monkeypatch.setattr("alongside.media.multipart.READ_TIMEOUT_SECONDS", 0.01)

    async def generate_stalled_body():
        yield PART_START
        await asyncio.Event().wait()

    response = await post_body(generate_stalled_body())

    assert "TimeoutError" in response.json()["detail"]


async def test_no_database_connection_is_held_while_the_body_arrives(post_body, context):
    connection_counts = []

    async def generate_body():
        for chunk in [PART_START, build_photo(), BODY_END]:
            connection_counts.append(context.engine.pool.checkedout())
            yield chunk

    await post_body(generate_body())

    assert connection_counts == [0, 0, 0]
