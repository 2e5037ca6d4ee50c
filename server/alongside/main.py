"""Production API entry: `uvicorn alongside.main:app`."""

from alongside.application import create_app
from alongside.gateways.factory import create_gateways
from alongside.settings import Settings

settings = Settings()
app = create_app(settings, create_gateways(settings))
