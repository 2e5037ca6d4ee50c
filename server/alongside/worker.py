"""Production worker entry: `celery --app alongside.worker worker --beat`."""

from celery.signals import setup_logging

from alongside.gateways.factory import create_gateways
from alongside.jobs.tasks import create_worker_app
from alongside.logging_config import configure_logging
from alongside.settings import load_settings

app = create_worker_app(load_settings(), create_gateways)


@setup_logging.connect
def configure_worker_logging(loglevel: int, **signal_arguments: object) -> None:
    """Replace Celery's own logging with the API's JSON format."""
    configure_logging(loglevel)
