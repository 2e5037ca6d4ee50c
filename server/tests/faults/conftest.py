import pytest

from alongside.models.push import PushMessage
from tests.support.jobs import run_due_jobs
from tests.support.push import register_token
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(
    params=[TcpProxy.stop_forwarding, TcpProxy.discard_traffic], ids=["refuses", "hangs"]
)
def start_outage(request):
    """A function that makes the service behind a proxy unavailable."""
    return request.param


@pytest.fixture
async def smtp_proxy(mailbox):
    async with TcpProxy(f"smtp://127.0.0.1:{mailbox.port}") as proxy:
        yield proxy


@pytest.fixture
async def deliver_notifications(client, factory, sender):
    """A function that runs the due jobs, and returns the story id of each stored push message."""
    await register_token(client, sender)

    async def deliver_notifications():
        await run_due_jobs(factory.context)
        return [str(message.story_id) for message in await factory.list_rows(PushMessage)]

    return deliver_notifications
