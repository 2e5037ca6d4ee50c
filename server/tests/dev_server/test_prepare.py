import subprocess
import sys
from pathlib import Path

import pytest

from dev.server.mailbox import find_free_port
from dev.server.processes import build_environment

REPOSITORY_DIRECTORY = Path(__file__).parents[3]


@pytest.mark.parametrize(
    ("variable_name", "url_template"),
    [
        ("DATABASE_URL", "postgresql://127.0.0.1:{port}/alongside"),
        ("REDIS_URL", "redis://127.0.0.1:{port}"),
    ],
)
def test_unreachable_service_gives_one_line_with_its_variable(
    settings, variable_name, url_template
):
    unreachable_url = url_template.format(port=find_free_port())

    result = subprocess.run(
        [sys.executable, "-m", "dev.server.prepare"],
        cwd=REPOSITORY_DIRECTORY,
        env=build_environment(settings) | {variable_name: unreachable_url},
        capture_output=True,
        text=True,
    )

    [error_line] = result.stderr.splitlines()
    assert variable_name in error_line
