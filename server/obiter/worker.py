"""The worker's entry point: `celery --app obiter.worker worker --beat`."""

import asyncio
from uuid import UUID

from obiter.job_queue import CLEANUP_JOB_NAME, PUBLISH_JOB_NAME, create_job_queue
from obiter.jobs import delete_expired_records, publish_tutorial
from obiter.settings import Settings

settings = Settings()
app = create_job_queue(settings)


@app.task(name=PUBLISH_JOB_NAME)
def run_publish_job(upload_id: str) -> None:
    """Run `publish_tutorial`."""
    asyncio.run(publish_tutorial(settings, UUID(upload_id)))


@app.task(name=CLEANUP_JOB_NAME)
def run_cleanup_job() -> None:
    """Run `delete_expired_records`."""
    asyncio.run(delete_expired_records(settings))
