import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from alongside.context import AppContext, open_task_context
from alongside.gateways.factory import Gateways
from alongside.gateways.job_queue import RUN_JOB_TASK_NAME, create_celery_app
from alongside.jobs import service
from alongside.settings import Settings

SWEEP_INTERVAL_SECONDS = 10


def create_worker_app(
    settings: Settings, create_gateways: Callable[[Settings], Gateways]
) -> Celery:
    celery_app = create_celery_app(settings)
    celery_app.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        # slowapi and kombu retain a few kB from the gateways of each task.
        worker_max_tasks_per_child=1000,
        # None reconnects indefinitely, so the worker outlasts a Redis outage.
        broker_connection_max_retries=None,
    )

    async def call_with_context(operation: Callable[[AppContext], Awaitable[None]]) -> None:
        # Async connections belong to one event loop, and each task runs in a new one.
        async with open_task_context(settings, create_gateways(settings)) as context:
            await operation(context)

    @celery_app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job(job_id: str) -> None:
        asyncio.run(call_with_context(lambda context: service.run_job(context, UUID(job_id))))

    @celery_app.task(name="submit_due_jobs", shared=False)
    def submit_due_jobs() -> None:
        asyncio.run(call_with_context(service.submit_due_jobs))

    @celery_app.task(name="run_cleanup", shared=False)
    def run_cleanup() -> None:
        asyncio.run(call_with_context(service.run_cleanup))

    celery_app.conf.beat_schedule = {
        "sweep": {
            "task": submit_due_jobs.name,
            "schedule": SWEEP_INTERVAL_SECONDS,
            # Sweeps that accumulate while no worker runs would each submit the same jobs.
            "options": {"expires": SWEEP_INTERVAL_SECONDS},
        },
        "cleanup": {"task": run_cleanup.name, "schedule": crontab(minute=0)},
    }
    return celery_app
