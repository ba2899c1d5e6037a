"""Passes one file from Dropbox to the app without storing it."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from http import HTTPStatus

from fastapi.responses import StreamingResponse

from obiter.dropbox.api_models import DownloadResult
from obiter.dropbox.client import DropboxClient
from obiter.dropbox.http_client import RejectedRequestError, parse_result
from obiter.errors import ApiError, ErrorCode


def classify_download_error(error: RejectedRequestError) -> ErrorCode:
    """Distinguish the failure of one file from a failure of Dropbox."""
    if error.details.path_tag == "not_found":
        return ErrorCode.FILE_NOT_FOUND
    if error.status_code in {HTTPStatus.BAD_REQUEST, HTTPStatus.CONFLICT}:
        return ErrorCode.FILE_NOT_DOWNLOADABLE
    return ErrorCode.DROPBOX_UNAVAILABLE


@asynccontextmanager
async def open_file_response(
    client: DropboxClient, path: str
) -> AsyncIterator[StreamingResponse]:
    """Yield a response that streams `path`; close Dropbox's connection on exit."""
    try:
        upstream = await client.open_download(path)
    except RejectedRequestError as error:
        raise ApiError(classify_download_error(error), error.message) from error
    async with aclosing(upstream):
        result_header = upstream.headers.get("Dropbox-API-Result", "")
        size_bytes = parse_result(DownloadResult, result_header).size
        max_bytes = client.context.settings.max_file_bytes
        if size_bytes > max_bytes:
            message = f"The file has {size_bytes} bytes; the limit is {max_bytes}"
            raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
        # Uvicorn aborts a body that differs from Content-Length, so the app never
        # takes a truncated file for a whole one and the limit cannot be exceeded.
        yield StreamingResponse(
            upstream.aiter_bytes(),
            media_type="application/octet-stream",
            headers={"Content-Length": str(size_bytes), "Cache-Control": "no-store"},
        )
