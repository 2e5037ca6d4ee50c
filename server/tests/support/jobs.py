from alongside.jobs.service import list_due_job_ids, run_job


async def run_due_jobs(context):
    """Do the worker's part in the test process."""
    for job_id in await list_due_job_ids(context):
        await run_job(context, job_id)
