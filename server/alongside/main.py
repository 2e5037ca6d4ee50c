"""Production API entry: `uvicorn alongside.main:app`."""

import gc

from alongside.application import create_app
from alongside.gateways.factory import create_gateways
from alongside.logging_config import configure_logging
from alongside.settings import load_settings

settings = load_settings()
configure_logging()
app = create_app(settings, create_gateways(settings))
# Otherwise each full garbage collection traverses every imported module and pauses all requests.
gc.freeze()
