"""Production API entry: `uvicorn alongside.main:app`."""

from alongside.application import create_app
from alongside.gateways.factory import create_gateways
from alongside.logging_config import configure_logging
from alongside.settings import load_settings

settings = load_settings()
configure_logging()
app = create_app(settings, create_gateways(settings))
