"""Serves an app on the test's own event loop, for tests that need a real socket."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from alongside.application import create_app
from alongside.gateways.factory import create_gateways
from tests.support.polling import wait_until


def create_app_with_overrides(settings, **overrides):
    overridden_settings = settings.model_copy(update=overrides)
    return create_app(overridden_settings, create_gateways(overridden_settings))


@asynccontextmanager
async def serve_app(app, lifespan="on"):
    """Yield the base URL of `app`, such as http://127.0.0.1:41234."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan=lifespan, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            await wait_until(lambda: server.started)
            yield f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
