from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi_offline import FastAPIOffline

from alongside.application import create_app
from alongside.router import router as api_router
from alongside.settings import Settings
from dev.server.bearer_subprotocol import BearerSubprotocolMiddleware
from dev.server.gateways import create_dev_gateways
from dev.server.mailbox import Mailbox, run_mailbox
from dev.server.mailbox_router import router as mailbox_router
from dev.server.sign_in_router import router as sign_in_router

# localhost, or a loopback or private IPv4 address.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+):\d+"


def create_dev_app(settings: Settings) -> FastAPI:
    """Wrap the production app in what the browser preview and the test logins need."""
    api_app = create_app(settings, create_dev_gateways(settings))

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[dict[str, Mailbox]]:
        with run_mailbox(settings.smtp_port) as mailbox:
            async with api_app.router.lifespan_context(api_app):
                yield {"mailbox": mailbox}

    app = FastAPIOffline(
        title=api_app.title,
        version=api_app.version,
        lifespan=lifespan,
        docs_url="/dev/docs",
        openapi_url="/dev/openapi.json",
        redoc_url=None,
    )
    app.state.context = api_app.state.context
    app.add_middleware(BearerSubprotocolMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.include_router(sign_in_router)
    app.include_router(mailbox_router)
    app.mount("/", api_app)
    # Only for the API docs: the mount above answers these routes.
    app.include_router(api_router)
    return app
