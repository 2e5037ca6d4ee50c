"""Installs the package as an operator would, and runs it outside the checkout."""

import re
import subprocess
import sys
import sysconfig
import venv
from pathlib import Path
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.server.databases import create_empty_database
from dev.server.mailbox_router import parse_message
from dev.server.processes import build_environment
from tests.support.polling import wait_until
from tests.support.processes import run_api_process, run_worker_process
from tests.support.request_bodies import build_event_body, build_story_body

SERVER_DIRECTORY = Path(__file__).parents[1]
GIT_URL = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
# Dependencies and the build backend come from the test environment, so nothing is downloaded.
PIP_OPTIONS = ["--quiet", "--no-index", "--no-deps", "--no-build-isolation"]


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = [sys.executable, "-m", "pip", "wheel", *PIP_OPTIONS, SERVER_DIRECTORY]
    subprocess.run(command, cwd=output_directory, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path


@pytest.fixture(scope="module", params=["wheel", "git_url"])
def python_path(request, wheel_path, tmp_path_factory):
    """The interpreter of a new virtual environment in which the package is installed."""
    environment_directory = tmp_path_factory.mktemp("environment")
    venv.create(environment_directory, symlinks=True)
    [site_directory] = environment_directory.glob("lib/*/site-packages")
    # Python skips the .pth files of a directory added this way, so the checkout is not importable.
    (site_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))

    python_path = environment_directory / "bin" / "python"
    source = wheel_path if request.param == "wheel" else GIT_URL
    command = [python_path, "-m", "pip", "install", "--ignore-installed", *PIP_OPTIONS, source]
    subprocess.run(command, check=True)
    return python_path


@pytest.fixture(scope="module")
def installed_settings(python_path, settings):
    """Settings whose database the installed `alongside-migrate` has migrated."""
    with create_empty_database() as database_url:
        installed_settings = settings.model_copy(update={"database_url": database_url})
        subprocess.run(
            [python_path.with_name("alongside-migrate")],
            env=build_environment(installed_settings),
            cwd=python_path.parent,
            check=True,
        )
        yield installed_settings


@pytest.fixture(scope="module")
async def installed_client(python_path, installed_settings):
    async with (
        run_api_process(installed_settings, python_path) as api,
        run_worker_process(installed_settings, python_path),
        api.open_client() as client,
    ):
        yield client


async def send_request(client, endpoint, headers=None, **body):
    method, path = endpoint.split()
    response = await client.request(method, path, headers=headers, json=body or None)
    return response.json() if response.raise_for_status().content else None


async def sign_in_by_email(client, mailbox):
    email = f"{uuid4().hex}@example.org"
    mailbox.messages.clear()
    await send_request(client, "POST /auth/email", email=email)
    [message] = await wait_until(lambda: mailbox.messages)
    code = parse_message(message).code
    session = await send_request(client, "POST /auth/email/verify", email=email, code=code)
    return {"Authorization": f"Bearer {session['token']}"}


async def publish_story_in_new_team(client, goer):
    team = await send_request(client, "POST /teams", goer, name="Clinic", displayName="Hannah")
    return await send_request(client, "POST /stories", goer, **build_story_body(team["id"]))


def test_wheel_holds_nothing_from_dev_or_tests(wheel_path):
    with ZipFile(wheel_path) as wheel:
        path_parts = {part for name in wheel.namelist() for part in Path(name).parts}

    assert path_parts & {"alongside", "dev", "fakes", "tests"} == {"alongside"}


async def test_installed_server_delivers_a_note_to_the_goer(installed_client, mailbox):
    client = installed_client
    goer = await sign_in_by_email(client, mailbox)
    sender = await sign_in_by_email(client, mailbox)
    story = await publish_story_in_new_team(client, goer)
    invite = await send_request(client, f"GET /teams/{story['teamId']}/invite", goer)
    await send_request(client, "POST /codes/redeem", sender, code=invite["code"], displayName="Jo")
    event = build_event_body(story["teamId"], story["id"], note="Praying for the clinic")

    await send_request(client, "POST /events", sender, **event)

    activity = await send_request(client, f"GET /activity?teamId={story['teamId']}", goer)
    assert [item["note"] for item in activity["items"]] == ["Praying for the clinic"]


async def test_installed_server_serves_the_static_files_of_a_page(installed_client):
    page = await installed_client.get("/join")
    static_paths = re.findall(r'"(/static/[^"]+)"', page.text)

    statuses = {(await installed_client.get(path)).status_code for path in static_paths}

    assert statuses == {200}
