from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from alongside.context import AppContext
from alongside.database import create_database_engine
from alongside.error_handlers import add_error_handlers
from alongside.gateways.factory import Gateways
from alongside.router import router
from alongside.settings import Settings


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        yield
        await gateways.live_update_bus.close_connections()
        await engine.dispose()

    app = FastAPI(
        title="Alongside",
        version=version("alongside"),
        lifespan=lifespan,
        # The schema names the product's purpose, which the public pages keep neutral.
        openapi_url=None,
    )
    app.state.context = AppContext(settings, gateways, engine)
    add_error_handlers(app)
    app.include_router(router)
    return app
