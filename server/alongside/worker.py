"""Production worker entry: `celery --app alongside.worker worker --beat`."""

from alongside.gateways.factory import create_gateways
from alongside.jobs.tasks import create_worker_app
from alongside.settings import Settings

app = create_worker_app(Settings(), create_gateways)
