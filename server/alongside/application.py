from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.gzip import GZipMiddleware

from alongside.context import AppContext
from alongside.database import create_database_engine
from alongside.error_handlers import add_error_handlers
from alongside.gateways.factory import Gateways
from alongside.live_updates.dispatcher import LiveUpdateDispatcher
from alongside.middleware.body_limit import BodyLimitMiddleware
from alongside.middleware.default_headers import DefaultHeadersMiddleware
from alongside.middleware.request_logging import RequestLoggingMiddleware
from alongside.router import router
from alongside.settings import Settings

# Outermost first.
MIDDLEWARE = (
    Middleware(RequestLoggingMiddleware),
    Middleware(DefaultHeadersMiddleware),
    # Skips JPEG and video responses by their content type.
    Middleware(GZipMiddleware, compresslevel=3),
    Middleware(BodyLimitMiddleware),
)


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    engine = create_database_engine(
        settings.database_url,
        statement_timeout_seconds=settings.database_timeout_seconds,
        pool_size=settings.database_pool_size,
    )
    live_update_dispatcher = LiveUpdateDispatcher()

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with live_update_dispatcher.open_subscription(gateways.live_update_bus):
            yield
        await gateways.live_update_bus.close_connections()
        await engine.dispose()

    app = FastAPI(
        title="Alongside",
        version=version("alongside"),
        lifespan=lifespan,
        middleware=MIDDLEWARE,
        # The schema names the product's purpose, which the public pages keep neutral.
        openapi_url=None,
    )
    app.state.context = AppContext(settings, gateways, engine)
    app.state.live_update_dispatcher = live_update_dispatcher
    add_error_handlers(app)
    app.include_router(router)
    return app
