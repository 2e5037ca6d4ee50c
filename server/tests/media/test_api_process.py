"""Uploads to a real API process."""

import asyncio
import sys
from contextlib import suppress
from pathlib import Path

import pytest

from tests.support.media_files import build_large_video
from tests.support.multipart import MULTIPART_HEADERS, PART_START
from tests.support.polling import wait_until

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")


def read_memory_bytes(api_process, field_name):
    status_lines = Path(f"/proc/{api_process.process.pid}/status").read_text().splitlines()
    [line] = [line for line in status_lines if line.startswith(field_name)]
    return int(line.split()[1]) * 1024


def count_open_files(api_process, directory):
    file_count = 0
    for descriptor_path in Path(f"/proc/{api_process.process.pid}/fd").iterdir():
        with suppress(FileNotFoundError):
            file_count += descriptor_path.readlink().is_relative_to(directory)
    return file_count


@pytest.fixture
async def goer_client(api_process, goer, team):
    async with api_process.open_client(goer.headers) as client:
        yield client


@pytest.fixture
async def unfinished_upload(api_process, goer_client, settings):
    """The task of an upload that has sent 1 MB and sends no more."""

    async def generate_body():
        yield PART_START + bytes(1_000_000)
        await asyncio.Event().wait()

    task = asyncio.create_task(
        goer_client.post("/media?purpose=story", content=generate_body(), headers=MULTIPART_HEADERS)
    )
    await wait_until(lambda: count_open_files(api_process, settings.media_directory))
    yield task
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


async def test_95_mb_upload_raises_peak_memory_by_under_50_mb(api_process, goer_client):
    video = build_large_video(95_000_000)
    initial_bytes = read_memory_bytes(api_process, "VmRSS")

    response = await goer_client.post("/media?purpose=story", files={"file": video})

    assert response.status_code == 200
    assert read_memory_bytes(api_process, "VmHWM") - initial_bytes < 50_000_000


async def test_other_request_is_answered_during_an_upload(goer_client, unfinished_upload):
    response = await goer_client.get("/teams")

    assert (response.status_code, unfinished_upload.done()) == (200, False)


async def test_disconnect_leaves_nothing_on_disk(
    api_process, settings, unfinished_upload, list_media_paths
):
    unfinished_upload.cancel()

    await wait_until(lambda: count_open_files(api_process, settings.media_directory) == 0)
    assert list_media_paths() == []
