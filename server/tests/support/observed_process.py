"""Runs the production API as a process whose output and resource use a test can read."""

import asyncio
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from dev.server.mailbox import find_free_port
from dev.server.processes import build_environment
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, is_api_healthy, wait_until

API_COMMAND = (sys.executable, "-m", "uvicorn", "alongside.main:app")


@dataclass
class ObservedApiProcess:
    """The methods read /proc, and so need Linux."""

    base_url: str
    pid: int

    def read_memory_bytes(self, field_name):
        status_lines = Path(f"/proc/{self.pid}/status").read_text().splitlines()
        [line] = [line for line in status_lines if line.startswith(field_name)]
        return int(line.split()[1]) * 1024

    def count_open_files(self, directory):
        file_count = 0
        for descriptor_path in Path(f"/proc/{self.pid}/fd").iterdir():
            with suppress(FileNotFoundError):
                file_count += descriptor_path.readlink().is_relative_to(directory)
        return file_count


@asynccontextmanager
async def run_observed_api_process(settings, log_path):
    port = find_free_port()
    with log_path.open("wb") as log_file:
        process = await asyncio.create_subprocess_exec(
            *API_COMMAND,
            f"--port={port}",
            env=build_environment(settings),
            stdout=log_file,
            stderr=log_file,
        )
    api = ObservedApiProcess(f"http://127.0.0.1:{port}", process.pid)
    try:
        await wait_until(lambda: is_api_healthy(api.base_url), STARTUP_TIMEOUT_SECONDS)
        yield api
    finally:
        process.terminate()
        await process.wait()
