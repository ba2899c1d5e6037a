"""The stand-in's application factory."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError

from dropbox_server import account_router, files_router
from dropbox_server.errors import DropboxError, build_input_error
from dropbox_server.file_index import FileIndex
from dropbox_server.grants import GrantStore

SCAN_INTERVAL_SEC = 0.25


@asynccontextmanager
async def scan_in_background(app: FastAPI) -> AsyncIterator[None]:
    """Scan continuously, so that a rename is seen before the edit that follows it."""

    async def scan_repeatedly() -> None:
        while True:
            # A subdirectory can disappear during a scan; the next scan succeeds.
            with suppress(FileNotFoundError):
                app.state.file_index.scan_directory()
            await asyncio.sleep(SCAN_INTERVAL_SEC)

    task = asyncio.create_task(scan_repeatedly())
    yield
    task.cancel()


async def handle_dropbox_error(_: Request, error: DropboxError) -> Response:
    """Send the error's own response."""
    return error.response


async def handle_invalid_request(_: Request, error: RequestValidationError) -> Response:
    """Send Dropbox's 400 in place of FastAPI's 422."""
    return build_input_error(str(error.errors())).response


def create_app(directory: Path) -> FastAPI:
    """Build a stand-in whose app folder is `directory`."""
    app = FastAPI(lifespan=scan_in_background, openapi_url=None)
    app.state.file_index = FileIndex(directory)
    app.state.grant_store = GrantStore()
    app.include_router(account_router.router)
    app.include_router(files_router.router)
    app.exception_handler(DropboxError)(handle_dropbox_error)
    app.exception_handler(RequestValidationError)(handle_invalid_request)
    return app


def create_app_from_environment() -> FastAPI:
    """Build a stand-in for `DROPBOX_DIRECTORY`. This is Uvicorn's `--factory`."""
    return create_app(Path(os.environ["DROPBOX_DIRECTORY"]))
