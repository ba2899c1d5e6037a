"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from obiter import health
from obiter.database import open_database
from obiter.dropbox import events_router, files_router, link_router
from obiter.dropbox.http_client import create_http_client
from obiter.error_handlers import register_error_handlers
from obiter.errors import ErrorResponse
from obiter.job_queue import create_job_queue
from obiter.settings import Settings
from obiter.tutorials import operator_router, public_router
from obiter.tutorials.listing import TutorialListLoader

MAX_JSON_BODY_BYTES = 64 * 1024


def create_app(settings: Settings) -> FastAPI:
    """Build the API. It opens no connection before its first request."""

    @asynccontextmanager
    async def provide_state(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with (
            open_database(settings) as database,
            create_http_client() as http_client,
        ):
            yield {
                "settings": settings,
                "database": database,
                "http_client": http_client,
                "job_queue": create_job_queue(settings),
                "tutorial_list": TutorialListLoader(database, settings.public_url),
            }

    app = FastAPI(
        title="Obiter API",
        version=version("obiter-server"),
        lifespan=provide_state,
        responses={"default": {"model": ErrorResponse, "description": "Any error"}},
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
    )
    app.include_router(health.router)
    app.include_router(public_router.router)
    app.include_router(operator_router.router, max_body_size=settings.max_upload_bytes)
    app.include_router(link_router.router, max_body_size=MAX_JSON_BODY_BYTES)
    app.include_router(files_router.router, max_body_size=MAX_JSON_BODY_BYTES)
    app.include_router(events_router.router)
    register_error_handlers(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app
