"""Uploads to a real API process."""

import asyncio
import sys
from contextlib import suppress

import pytest
from httpx import AsyncClient

from tests.support.media_files import build_large_video
from tests.support.multipart import MULTIPART_HEADERS, PART_START
from tests.support.observed_process import run_observed_api_process
from tests.support.processes import wait_until

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")


@pytest.fixture(scope="module")
async def api(settings, tmp_path_factory):
    # With one connection, an upload that held it would block every other request.
    api_settings = settings.model_copy(update={"database_pool_size": 1})
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    async with run_observed_api_process(api_settings, log_path) as api:
        yield api


@pytest.fixture
async def goer_client(api, goer, team):
    async with AsyncClient(
        base_url=api.base_url, headers=goer.headers, timeout=90, trust_env=False
    ) as client:
        yield client


@pytest.fixture
async def unfinished_upload(api, goer_client, settings):
    """The task of an upload that has sent 1 MB and sends no more."""

    async def generate_body():
        yield PART_START + bytes(1_000_000)
        await asyncio.Event().wait()

    task = asyncio.create_task(
        goer_client.post("/media?purpose=story", content=generate_body(), headers=MULTIPART_HEADERS)
    )
    await wait_until(lambda: api.count_open_files(settings.media_directory))
    yield task
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


async def test_95_mb_upload_raises_peak_memory_by_under_50_mb(api, goer_client):
    video = build_large_video(95_000_000)
    initial_bytes = api.read_memory_bytes("VmRSS")

    response = await goer_client.post("/media?purpose=story", files={"file": video})

    assert response.status_code == 200
    assert api.read_memory_bytes("VmHWM") - initial_bytes < 50_000_000


async def test_other_request_is_answered_during_an_upload(goer_client, unfinished_upload):
    response = await goer_client.get("/teams")

    assert (response.status_code, unfinished_upload.done()) == (200, False)


async def test_disconnect_leaves_nothing_on_disk(
    api, settings, unfinished_upload, list_media_paths
):
    unfinished_upload.cancel()

    await wait_until(lambda: api.count_open_files(settings.media_directory) == 0)
    assert list_media_paths() == []
