"""Runs the server's commands as child processes."""

import os
import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO

from pydantic import SecretStr
from redis import Redis

from alongside.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 10


def build_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment, with the variables that reproduce `settings`."""
    environment = dict(os.environ)
    for name, value in settings.model_dump(exclude_none=True).items():
        text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        environment[name.upper()] = text
    return environment


@contextmanager
def run_process(
    command: Sequence[str | Path],
    settings: Settings,
    working_directory: str | Path | None = None,
    output_file: BinaryIO | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        command,
        env=build_environment(settings),
        cwd=working_directory,
        stdout=output_file,
        stderr=output_file,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def delete_redis_keys(settings: Settings) -> None:
    """Delete the keys whose name contains `settings.redis_key_prefix`."""
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"*{settings.redis_key_prefix}*"):
            redis.delete(key)
