"""Dependencies shared by every router.

They are coroutines because FastAPI runs plain functions in a thread pool.
"""

from typing import Annotated, cast

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection

from obiter.database import Database
from obiter.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    """Return the settings passed to `create_app`."""
    return cast(Settings, connection.state.settings)


async def get_database(connection: HTTPConnection) -> Database:
    """Return the process's session factory."""
    return cast(Database, connection.state.database)


async def get_job_queue(connection: HTTPConnection) -> Celery:
    """Return the Celery app through which the API queues jobs."""
    return cast(Celery, connection.state.job_queue)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
JobQueueDependency = Annotated[Celery, Depends(get_job_queue)]
