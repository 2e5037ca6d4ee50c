import resource
import sys
from contextlib import contextmanager
from io import BytesIO

import pytest
from structlog.testing import capture_logs

from alongside.media import conversion
from alongside.media.videos import convert_video
from alongside.models.media import Media
from tests.support.media_files import build_photo, build_video
from tests.support.responses import get_error

CRASHING_CONVERTER = "import os, sys; os.mkdir(sys.argv[-1]); os.kill(os.getpid(), 9)"

pytestmark = pytest.mark.usefixtures("team")


@contextmanager
def limit_file_size(byte_count):
    """Make every write beyond `byte_count` fail, as on a full disk."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, hard_limit))
    try:
        # The limit also applies to the file in which pytest captures output.
        with capture_logs():
            yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: build_video(duration_seconds=10), id="original"),
        # The PNG is smaller than the limit, and its JPEG variant is larger.
        pytest.param(lambda: build_photo((2048, 2048), "PNG"), id="variant"),
    ],
)
async def test_disk_write_error_answers_503_and_stores_nothing(
    upload_file, goer, factory, list_media_paths, build_content
):
    content = build_content()

    with limit_file_size(22_000):
        response = await upload_file(goer, content)

    assert get_error(response) == (503, "service_unavailable")
    assert (list_media_paths(), await factory.list_rows(Media)) == ([], [])


def test_disk_write_error_while_remuxing_is_not_reported_as_a_corrupt_video(tmp_path):
    video = BytesIO(build_video(duration_seconds=10))

    with limit_file_size(22_000), pytest.raises(OSError, match="File too large"):
        convert_video(video, tmp_path / "video.mp4")


async def test_converter_crash_answers_503_and_stores_nothing(
    upload_file, goer, list_media_paths, monkeypatch
):
    monkeypatch.setattr(conversion, "CONVERTER_COMMAND", (sys.executable, "-c", CRASHING_CONVERTER))

    response = await upload_file(goer, build_photo())

    assert get_error(response) == (503, "service_unavailable")
    assert list_media_paths() == []


async def test_converter_timeout_answers_503(upload_file, goer, monkeypatch):
    monkeypatch.setattr(conversion, "CONVERSION_TIMEOUT_SECONDS", 0)

    response = await upload_file(goer, build_photo())

    assert get_error(response) == (503, "service_unavailable")
