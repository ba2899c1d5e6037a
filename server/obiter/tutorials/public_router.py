"""The routes through which the app lists and plays tutorials."""

import hashlib
from http import HTTPStatus
from typing import Annotated, cast

import aiofiles.os
from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import FileResponse

from obiter.dependencies import SettingsDependency
from obiter.errors import ApiError, ErrorCode, describe_errors
from obiter.tutorials.listing import TutorialListLoader
from obiter.tutorials.schemas import TutorialResponse
from obiter.tutorials.storage import get_video_path

# A CDN may reuse a response for a minute. Phones revalidate every time, so that
# pull to refresh reaches the network.
CACHE_CONTROL = "public, max-age=0, s-maxage=60, must-revalidate"

router = APIRouter(tags=["tutorials"])


async def get_list_loader(request: Request) -> TutorialListLoader:
    """Return the process's loader."""
    return cast(TutorialListLoader, request.state.tutorial_list)


def build_cacheable_response(body: bytes, if_none_match: str) -> Response:
    """Return the JSON `body` with an ETag, or 304 if the client already has it."""
    etag = f'"{hashlib.sha256(body).hexdigest()}"'
    headers = {"Cache-Control": CACHE_CONTROL, "ETag": etag}
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type="application/json")


@router.get(
    "/tutorials",
    response_model=list[TutorialResponse],
    responses={304: {"description": "`If-None-Match` holds the current ETag"}},
)
async def list_tutorials(
    request: Request, loader: Annotated[TutorialListLoader, Depends(get_list_loader)]
) -> Response:
    """Return the published tutorials sorted by `order`."""
    body = await loader.load_json()
    return build_cacheable_response(body, request.headers.get("If-None-Match", ""))


@router.get(
    "/media/{tutorial_id}.mp4",
    response_class=FileResponse,
    responses={
        200: {"content": {"video/mp4": {}}},
        206: {"description": "The bytes that `Range` selects"},
        **describe_errors(ErrorCode.NOT_FOUND),
    },
)
async def get_video(tutorial_id: str, settings: SettingsDependency) -> FileResponse:
    """Stream a tutorial's video. Supports `HEAD` and `Range`."""
    path = get_video_path(settings.media_directory, tutorial_id)
    if not await aiofiles.os.path.isfile(path):
        raise ApiError(ErrorCode.NOT_FOUND, f"Unknown tutorial_id {tutorial_id!r}")
    return FileResponse(
        path, media_type="video/mp4", headers={"Cache-Control": CACHE_CONTROL}
    )
