"""Development API entry: `uvicorn dev.server.main:app`."""

from structlog.dev import ConsoleRenderer, plain_traceback

from dev.server.application import create_dev_app
from dev.server.settings import DevSettings

# The default formatter prints local variables, and blocks the event loop for seconds.
ConsoleRenderer.get_active().exception_formatter = plain_traceback
app = create_dev_app(DevSettings())
