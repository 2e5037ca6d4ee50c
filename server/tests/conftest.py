import gc
import logging
import shutil
from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from alongside.application import create_app
from alongside.clock import get_current_time
from alongside.gateways.factory import create_gateways
from alongside.logging_config import configure_logging
from alongside.settings import Settings
from dev.server.databases import REDIS_URL, create_temporary_database
from dev.server.fakes.identity_provider import get_shared_server
from dev.server.fakes.job_queue import FakeJobQueue
from dev.server.fakes.live_update_bus import FakeLiveUpdateBus
from dev.server.mailbox import find_free_port, run_mailbox
from dev.server.processes import delete_redis_keys
from tests.support.factory import Factory
from tests.support.processes import run_api_process
from tests.support.request_bodies import build_event_body, build_story_body
from tests.support.sign_in import EmailSignIn, ProviderSignIn
from tests.support.statements import delete_all_rows


def pytest_configure():
    # structlog's default renderer takes seconds to format one traceback.
    configure_logging(logging.WARNING)


def pytest_collection_finish():
    # Otherwise every full garbage collection traverses all imported modules and collected tests.
    gc.freeze()


@pytest.fixture(scope="session")
def mailbox():
    with run_mailbox(find_free_port()) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(mailbox, tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
            database_timeout_seconds=120,
            redis_url=REDIS_URL,
            redis_key_prefix=f"alongside_test_{uuid4().hex}",
            secret_key=uuid4().hex,
            public_url="https://alongside.example",
            support_email="support@alongside.example",
            media_directory=tmp_path_factory.mktemp("media"),
            smtp_host="127.0.0.1",
            smtp_port=mailbox.port,
            smtp_security="none",
            mail_from="Alongside <no-reply@alongside.example>",
        )
        yield settings
        delete_redis_keys(settings)


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, replace(create_gateways(settings), job_queue=FakeJobQueue()))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
async def api_process(settings):
    """A second API. It has one database connection, so a request that held it would block all."""
    async with run_api_process(settings.model_copy(update={"database_pool_size": 1})) as api:
        yield api


@pytest.fixture
async def context(app, mailbox):
    """The app's AppContext, with an empty database, mailbox, job queue and media directory."""
    context = app.state.context
    await delete_all_rows(context)
    mailbox.messages.clear()
    context.gateways.job_queue.job_ids.clear()
    shutil.rmtree(context.settings.media_directory)
    context.settings.media_directory.mkdir()
    return context


@pytest.fixture
def replace_gateways(context, monkeypatch):
    """A function that replaces the named gateways for one test."""
    return lambda **gateways: monkeypatch.setattr(
        context, "gateways", replace(context.gateways, **gateways)
    )


@pytest.fixture
async def client(app, context):
    async with AsyncClient(
        transport=ASGITransport(app), base_url=context.settings.public_url
    ) as client:
        yield client


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def goer(factory):
    return await factory.create_account(display_name="Hannah")


@pytest.fixture
async def team(factory, goer):
    return await factory.create_team(goer)


@pytest.fixture
async def story(factory, team):
    return await factory.create_story(team)


@pytest.fixture
async def invite_code(factory, team, story):
    """The code of `team`, which is active because `story` is published."""
    return (await factory.create_invite_code(team, code="K7MQ4XRA")).code


@pytest.fixture
async def sender(factory, team):
    return await factory.create_sender(team)


@pytest.fixture
async def second_team(factory, sender):
    second_team = await factory.create_team(await factory.create_account())
    await factory.create_membership(second_team, sender)
    return second_team


@pytest.fixture
def post_story(client, goer, team):
    """A function that posts a published update. Keyword arguments override body fields."""

    def post_story(account=goer, **overrides):
        body = build_story_body(team.id, **overrides)
        return client.post("/stories", json=body, headers=account.headers)

    return post_story


@pytest.fixture
def post_event(client, sender, story):
    """A function that posts a prayer event for `story`. Keyword arguments override body fields."""

    def post_event(account=sender, **overrides):
        body = build_event_body(story.team_id, story.id, **overrides)
        return client.post("/events", json=body, headers=account.headers)

    return post_event


@pytest.fixture
def live_update_bus(replace_gateways):
    live_update_bus = FakeLiveUpdateBus()
    replace_gateways(live_update_bus=live_update_bus)
    return live_update_bus


@pytest.fixture
def identity_server(replace_gateways):
    identity_server = get_shared_server()
    identity_server.outage_response = None
    identity_server.forms_by_path.clear()
    replace_gateways(identity_providers=identity_server.create_providers())
    return identity_server


@pytest.fixture
def email_sign_in(client, context, mailbox):
    return EmailSignIn(client, context, mailbox)


@pytest.fixture
def provider_sign_in(client, identity_server):
    return ProviderSignIn(client, identity_server)


@pytest.fixture
def frozen_clock(time_machine):
    """Stops the clock at the current time. `shift(delta)` advances it."""
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine
