"""Runs the production entry as a real process."""

import json
import re
import subprocess
import sys
from dataclasses import dataclass

import aiofiles
import pytest
from httpx import Response

from dev.server.processes import build_environment
from tests.support.factory import Factory
from tests.support.live_updates import open_websocket
from tests.support.processes import API_ARGUMENTS, run_api_process
from tests.support.responses import get_error
from tests.support.statements import execute_statement

DISPLAY_NAME = "Wilhelmina"
EMAIL = "wilhelmina@example.org"
INVITE_CODE = "K7MQ4XRA"
SIGN_IN_TOKEN = "one-time-token"


@dataclass
class LoggedTraffic:
    log_text: str
    session_token: str
    search_response: Response
    failed_response: Response

    def list_entries(self, response):
        entries = map(json.loads, self.log_text.splitlines())
        request_id = response.headers["X-Request-ID"]
        return [entry for entry in entries if entry.get("request_id") == request_id]


async def send_failing_request(client, context):
    """Violate a constraint, for which PostgreSQL's error quotes the row's name and email."""
    await execute_statement(context, "ALTER TABLE users ADD CONSTRAINT ck CHECK (false) NOT VALID")
    try:
        return await client.patch("/me", json={"displayName": DISPLAY_NAME})
    finally:
        await execute_statement(context, "ALTER TABLE users DROP CONSTRAINT ck")


@pytest.fixture(scope="module")
async def traffic(app, settings, tmp_path_factory):
    """The output of one API process after requests that carry private values."""
    factory = Factory(app.state.context)
    goer = await factory.create_account(email=EMAIL)
    team = await factory.create_team(goer)
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    async with (
        aiofiles.open(log_path, "wb") as log_file,
        run_api_process(settings, output_file=log_file) as api,
        api.open_client(goer.headers) as client,
        open_websocket(api.base_url, goer.headers),
    ):
        await client.post("/codes/preview", json={"code": INVITE_CODE})
        await client.post("/auth/email/verify", json={"token": SIGN_IN_TOKEN})
        await client.get(f"/join/{INVITE_CODE}")
        search_response = await client.get(f"/teams/{team.id}/members?search={DISPLAY_NAME}")
        failed_response = await send_failing_request(client, factory.context)
    session_token = goer.headers["Authorization"].removeprefix("Bearer ")
    return LoggedTraffic(log_path.read_text(), session_token, search_response, failed_response)


def run_api_until_exit(environment):
    command = [sys.executable, *API_ARGUMENTS, "--port=0"]
    return subprocess.run(command, env=environment, capture_output=True, text=True, timeout=90)


def test_request_is_logged_as_json_under_its_request_id(traffic):
    [entry] = traffic.list_entries(traffic.search_response)

    assert (entry["operation_id"], entry["status"]) == ("list_members", 200)


@pytest.mark.parametrize("value", [DISPLAY_NAME, EMAIL, INVITE_CODE, SIGN_IN_TOKEN, "127.0.0.1"])
def test_logs_hold_no_private_value(traffic, value):
    assert value not in traffic.log_text


def test_logs_hold_no_session_token(traffic):
    assert traffic.session_token not in traffic.log_text


def test_unhandled_exception_answers_with_a_json_error(traffic):
    assert get_error(traffic.failed_response) == (500, "service_unavailable")


def test_unhandled_exception_is_logged_under_its_request_id(traffic):
    entries = traffic.list_entries(traffic.failed_response)

    assert any("CheckViolationError" in entry.get("exception", "") for entry in entries)


def test_startup_fails_with_one_line_that_names_the_invalid_variables(settings):
    environment = build_environment(settings) | {"SECRET_KEY": "short"}
    del environment["DATABASE_URL"]

    result = run_api_until_exit(environment)

    assert result.returncode == 1
    assert re.fullmatch(r".*DATABASE_URL.*SECRET_KEY.*\n", result.stderr)
