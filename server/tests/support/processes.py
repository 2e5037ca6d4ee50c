"""Runs the production API and worker as real processes on the loopback interface."""

import asyncio
import socket
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from subprocess import Popen
from tempfile import TemporaryDirectory

from httpx import AsyncClient

from alongside.gateways.job_queue import create_celery_app
from dev.server.mailbox import find_free_port
from dev.server.processes import run_process
from tests.support.polling import wait_until

API_ARGUMENTS = ("-m", "uvicorn", "alongside.main:app")
WORKER_ARGUMENTS = ("-m", "celery", "--app=alongside.worker", "worker", "--without-mingle")
PROCESS_TIMEOUT_SECONDS = 90


@dataclass
class ApiProcess:
    base_url: str
    process: Popen

    def open_client(self, headers=None):
        return AsyncClient(
            base_url=self.base_url,
            headers=headers,
            timeout=PROCESS_TIMEOUT_SECONDS,
            trust_env=False,
        )


@asynccontextmanager
async def run_ready_process(command, settings, check_readiness, output_file=None):
    """Run `command` outside the checkout, and wait until `check_readiness()` is truthy."""
    with (
        TemporaryDirectory() as directory,
        run_process(command, settings, directory, output_file) as process,
    ):

        async def check_process():
            assert process.poll() is None, f"{command[0]} exited with {process.returncode}"
            return await asyncio.to_thread(check_readiness)

        await wait_until(check_process, PROCESS_TIMEOUT_SECONDS)
        yield process


def is_port_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@asynccontextmanager
async def run_api_process(settings, python_path=sys.executable, output_file=None):
    port = find_free_port()
    command = [python_path, *API_ARGUMENTS, f"--port={port}"]
    async with run_ready_process(
        command, settings, lambda: is_port_listening(port), output_file
    ) as process:
        yield ApiProcess(f"http://127.0.0.1:{port}", process)


@asynccontextmanager
async def run_worker_process(settings, python_path=sys.executable):
    """Run a worker with its periodic tasks. Yields a Celery client of the same broker."""
    command = [python_path, *WORKER_ARGUMENTS, "--beat", "--concurrency=1", "--without-gossip"]
    with create_celery_app(settings) as client:
        async with run_ready_process(command, settings, lambda: client.control.ping(timeout=0.2)):
            yield client
