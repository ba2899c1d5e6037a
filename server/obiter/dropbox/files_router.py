"""The routes that read the app folder. POST keeps paths and cursors out of URLs."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from obiter.dropbox.dependencies import ClientDependency
from obiter.dropbox.download import open_file_response
from obiter.dropbox.links import renew_link_token
from obiter.dropbox.listing import fetch_listing
from obiter.dropbox.schemas import ChangesRequest, ChangesResponse, DownloadRequest
from obiter.errors import ErrorCode, describe_errors

router = APIRouter(
    prefix="/dropbox",
    tags=["dropbox"],
    responses=describe_errors(
        ErrorCode.INVALID_TOKEN,
        ErrorCode.LINK_EXPIRED,
        ErrorCode.RATE_LIMITED,
        ErrorCode.DROPBOX_UNAVAILABLE,
        ErrorCode.DROPBOX_NOT_CONFIGURED,
    ),
)


@router.post("/changes", responses=describe_errors(ErrorCode.DIRECTORY_TOO_LARGE))
async def list_dropbox_changes(
    body: ChangesRequest, client: ClientDependency
) -> ChangesResponse:
    """Return the changes since `cursor`, and renew the link's token."""
    listing = await fetch_listing(client, body.cursor)
    return ChangesResponse(
        entries=listing.entries,
        cursor=listing.cursor,
        is_reset=listing.is_reset,
        renewed_token=await renew_link_token(client.context, client.link),
    )


async def provide_file_response(
    body: DownloadRequest, client: ClientDependency
) -> AsyncIterator[StreamingResponse]:
    """Keep Dropbox's connection open until FastAPI has sent the response."""
    async with open_file_response(client, body.path) as response:
        yield response


@router.post(
    "/download",
    response_class=StreamingResponse,
    responses={
        200: {"content": {"application/octet-stream": {}}},
        **describe_errors(
            ErrorCode.FILE_NOT_FOUND,
            ErrorCode.FILE_NOT_DOWNLOADABLE,
            ErrorCode.FILE_TOO_LARGE,
        ),
    },
)
async def download_dropbox_file(
    response: Annotated[StreamingResponse, Depends(provide_file_response)],
) -> StreamingResponse:
    """Stream a file's bytes unchanged."""
    return response
