"""The Celery configuration that the API and the worker share."""

from celery import Celery
from celery.schedules import crontab

from obiter.database import build_engine_url
from obiter.settings import Settings

PUBLISH_JOB_NAME = "obiter.publish_tutorial"
CLEANUP_JOB_NAME = "obiter.delete_expired_records"


def build_broker_config(settings: Settings) -> dict[str, object]:
    """Select `broker_url` if it is set, or else the application's PostgreSQL."""
    if settings.broker_url:
        return {"broker_url": settings.broker_url}
    url = build_engine_url(settings.database_url)
    return {
        "broker_url": f"sqla+{url.render_as_string(hide_password=False)}",
        "broker_transport_options": {"pool_pre_ping": True},
    }


def create_job_queue(settings: Settings) -> Celery:
    """Return a Celery app with the broker and the schedule, but no tasks."""
    job_queue = Celery("obiter")
    job_queue.conf.update(
        build_broker_config(settings),
        beat_schedule={
            CLEANUP_JOB_NAME: {"task": CLEANUP_JOB_NAME, "schedule": crontab(minute=0)}
        },
    )
    return job_queue
