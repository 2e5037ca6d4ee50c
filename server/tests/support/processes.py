"""Runs the production API and worker as real processes on the loopback interface."""

import asyncio
import inspect
import sys
from contextlib import asynccontextmanager
from tempfile import TemporaryDirectory

import httpx

from alongside.gateways.job_queue import create_celery_app
from dev.server.mailbox import find_free_port
from dev.server.processes import run_process

POLL_INTERVAL_SECONDS = 0.05
STARTUP_TIMEOUT_SECONDS = 90


async def wait_until(get_result, timeout_seconds=30):
    """Poll `get_result`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def run_ready_process(command, settings, check_readiness):
    """Run `command` outside the checkout, and wait until `check_readiness()` is truthy."""
    with TemporaryDirectory() as directory, run_process(command, settings, directory) as process:

        async def check_process():
            assert process.poll() is None, f"{command[0]} exited with {process.returncode}"
            return await asyncio.to_thread(check_readiness)

        await wait_until(check_process, STARTUP_TIMEOUT_SECONDS)
        yield


def is_api_healthy(base_url):
    try:
        return httpx.get(f"{base_url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False


@asynccontextmanager
async def run_api_process(settings, python_path=sys.executable):
    """Yield the base URL of a new API process, such as http://127.0.0.1:41234."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    command = [python_path, "-m", "uvicorn", "alongside.main:app", f"--port={port}"]
    async with run_ready_process(command, settings, lambda: is_api_healthy(base_url)):
        yield base_url


@asynccontextmanager
async def run_worker_process(settings, python_path=sys.executable):
    """Run a worker with its periodic tasks. Yields a Celery client of the same broker."""
    command = [python_path, "-m", "celery", "--app=alongside.worker", "worker", "--beat"]
    command += ["--concurrency=1", "--without-mingle", "--without-gossip"]
    with create_celery_app(settings) as client:
        async with run_ready_process(command, settings, lambda: client.control.ping(timeout=0.2)):
            yield client
