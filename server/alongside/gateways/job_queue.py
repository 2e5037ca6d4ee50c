import asyncio
from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from celery import Celery

from alongside.settings import Settings

RUN_JOB_TASK_NAME = "run_job"
BROKER_TIMEOUT_SECONDS = 1


class JobQueue(Protocol):
    async def submit_jobs(self, job_ids: Sequence[UUID]) -> None: ...


def create_celery_app(settings: Settings, **transport_options: int) -> Celery:
    celery_app = Celery("alongside", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.broker_transport_options = {
        "global_keyprefix": f"{settings.redis_key_prefix}:",
        **transport_options,
    }
    return celery_app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        # Publishing fails fast, because the periodic sweep submits whatever was missed.
        self._celery_app = create_celery_app(
            settings,
            socket_timeout=BROKER_TIMEOUT_SECONDS,
            socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
            max_retries=0,
        )

    async def submit_jobs(self, job_ids: Sequence[UUID]) -> None:
        for job_id in job_ids:
            await asyncio.to_thread(
                self._celery_app.send_task, RUN_JOB_TASK_NAME, [str(job_id)], retry=False
            )
