"""Development worker entry: `celery --app dev.server.worker worker --beat`."""

from alongside.jobs.tasks import create_worker_app
from dev.server.gateways import create_dev_gateways
from dev.server.settings import DevSettings

app = create_worker_app(DevSettings(), create_dev_gateways)
app.conf.update(
    # Forked pool processes can crash on macOS.
    worker_pool="threads",
    worker_concurrency=2,
    # Keeps the schedule in memory instead of in a file.
    beat_scheduler="celery.beat:Scheduler",
)
