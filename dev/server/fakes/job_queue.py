from collections.abc import Sequence
from uuid import UUID


class FakeJobQueue:
    """Records submitted job ids and runs nothing."""

    def __init__(self) -> None:
        self.job_ids: list[UUID] = []

    async def submit_jobs(self, job_ids: Sequence[UUID]) -> None:
        self.job_ids.extend(job_ids)
