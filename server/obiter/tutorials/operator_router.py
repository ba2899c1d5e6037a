"""The routes through which the operator publishes tutorials."""

import asyncio
import secrets
from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response, status
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from kombu.exceptions import OperationalError as BrokerError

from obiter.dependencies import (
    DatabaseDependency,
    JobQueueDependency,
    SettingsDependency,
    get_settings,
)
from obiter.errors import ApiError, ErrorCode, describe_errors
from obiter.job_queue import PUBLISH_JOB_NAME
from obiter.tutorials.models import TutorialUpload
from obiter.tutorials.publishing import fail_upload, unpublish_tutorial
from obiter.tutorials.schemas import UploadForm, UploadResponse
from obiter.tutorials.uploads import store_upload

operator_token_scheme = HTTPBearer(scheme_name="OperatorToken", auto_error=False)


async def verify_operator_token(request: Request) -> None:
    """Raise `invalid_token` unless the bearer token is `operator_token`."""
    bearer = await operator_token_scheme(request)
    actual_token = bearer.credentials if bearer else ""
    expected_token = (await get_settings(request)).operator_token.get_secret_value()
    if not secrets.compare_digest(actual_token.encode(), expected_token.encode()):
        raise ApiError(ErrorCode.INVALID_TOKEN, "Invalid operator token")


class OperatorRoute(APIRoute):
    """Verifies the token first; a dependency would run after the body is read."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_operator_request(request: Request) -> Response:
            await verify_operator_token(request)
            return await handle_request(request)

        return handle_operator_request


router = APIRouter(
    prefix="/operator",
    tags=["operator"],
    route_class=OperatorRoute,
    # Declares the scheme in the OpenAPI document.
    dependencies=[Depends(operator_token_scheme)],
    responses=describe_errors(ErrorCode.INVALID_TOKEN),
)


@router.post(
    "/uploads",
    status_code=status.HTTP_202_ACCEPTED,
    responses=describe_errors(
        ErrorCode.REQUEST_TOO_LARGE, ErrorCode.SERVICE_UNAVAILABLE
    ),
)
async def upload_tutorial(
    form: Annotated[UploadForm, Form(media_type="multipart/form-data")],
    database: DatabaseDependency,
    settings: SettingsDependency,
    job_queue: JobQueueDependency,
) -> UploadResponse:
    """Store a video and queue the job that checks and publishes it."""
    upload = await store_upload(database, settings.media_directory, form, form.video)
    try:
        await asyncio.to_thread(job_queue.send_task, PUBLISH_JOB_NAME, [str(upload.id)])
    except BrokerError as error:
        reason = "The job broker is unavailable"
        await fail_upload(database, settings.media_directory, upload.id, reason)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, reason) from error
    return UploadResponse.model_validate(upload, from_attributes=True)


@router.get("/uploads/{upload_id}", responses=describe_errors(ErrorCode.NOT_FOUND))
async def get_upload(upload_id: UUID, database: DatabaseDependency) -> UploadResponse:
    """Return the state of an upload."""
    async with database() as session:
        upload = await session.get(TutorialUpload, upload_id)
    if upload is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Unknown upload_id {upload_id}")
    return UploadResponse.model_validate(upload, from_attributes=True)


@router.delete(
    "/tutorials/{tutorial_id}",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.NOT_FOUND),
)
async def delete_tutorial(
    tutorial_id: str, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    """Delete a tutorial, its video and its pending uploads."""
    await unpublish_tutorial(database, settings.media_directory, tutorial_id)
