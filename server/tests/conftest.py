import shutil
from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from alongside.application import create_app
from alongside.clock import get_current_time
from alongside.gateways.factory import create_gateways
from alongside.models.base import Base
from alongside.settings import Settings
from dev.server.databases import REDIS_URL, create_temporary_database
from dev.server.fakes.identity_provider import FakeIdentityServer
from dev.server.fakes.job_queue import FakeJobQueue
from dev.server.fakes.live_update_bus import FakeLiveUpdateBus
from dev.server.mailbox import find_free_port, run_mailbox
from dev.server.processes import delete_redis_keys
from tests.support.factory import Factory
from tests.support.sign_in import EmailSignIn, ProviderSignIn


@pytest.fixture(scope="session")
def mailbox():
    with run_mailbox(find_free_port()) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(mailbox, tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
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


@pytest.fixture
async def context(app, mailbox):
    """The app's AppContext, with an empty database, mailbox, job queue and media directory."""
    context = app.state.context
    async with context.open_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())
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
def live_update_bus(replace_gateways):
    live_update_bus = FakeLiveUpdateBus()
    replace_gateways(live_update_bus=live_update_bus)
    return live_update_bus


@pytest.fixture
def identity_server(replace_gateways):
    with FakeIdentityServer() as identity_server:
        replace_gateways(identity_providers=identity_server.create_providers())
        yield identity_server
        identity_server.shutdown()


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
