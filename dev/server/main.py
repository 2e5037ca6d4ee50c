"""Development API entry: `uvicorn dev.server.main:app`."""

from dev.server.application import create_dev_app
from dev.server.settings import DevSettings

app = create_dev_app(DevSettings())
