"""The listing, longpoll and download routes."""

import asyncio
import json
import time
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Header, Request, Response
from pydantic import BaseModel

from dropbox_server.dependencies import FileIndexDependency, get_grant_id
from dropbox_server.errors import build_input_error, build_tagged_error
from dropbox_server.file_index import FileIndex

# Dropbox may return fewer entries than `limit`. Small pages exercise paging.
PAGE_SIZE = 25
LONGPOLL_INTERVAL_SEC = 0.1

router = APIRouter(prefix="/2/files")


class Cursor(BaseModel):
    """A position in the change log. Clients see it as opaque hexadecimal text."""

    change_log_id: str
    change_index: int
    # Set until the last page of a full listing.
    listing_index: int | None


def decode_cursor(text: str, file_index: FileIndex) -> Cursor:
    """Return the cursor, or raise `reset` if it predates a restart."""
    try:
        cursor = Cursor.model_validate_json(bytes.fromhex(text))
    except ValueError as error:
        raise build_input_error('Invalid "cursor" parameter') from error
    if cursor.change_log_id != file_index.change_log_id:
        raise build_tagged_error(409, "reset")
    return cursor


def read_page(cursor: Cursor, file_index: FileIndex) -> dict[str, object]:
    """Advance `cursor` by one page and return that page."""
    if cursor.listing_index is None:
        entries = file_index.change_log[cursor.change_index :]
        cursor.change_index += min(len(entries), PAGE_SIZE)
    else:
        entries = file_index.list_entries()[cursor.listing_index :]
        next_index = cursor.listing_index + PAGE_SIZE
        cursor.listing_index = next_index if len(entries) > PAGE_SIZE else None
    return {
        "entries": entries[:PAGE_SIZE],
        "cursor": cursor.model_dump_json().encode().hex(),
        "has_more": len(entries) > PAGE_SIZE,
    }


@router.post("/list_folder", dependencies=[Depends(get_grant_id)])
async def list_folder(
    path: Annotated[str, Body()],
    recursive: Annotated[bool, Body()],
    file_index: FileIndexDependency,
) -> dict[str, object]:
    """Return the first page of the whole app folder."""
    if path != "" or not recursive:
        raise build_input_error('The stand-in supports only path="", recursive=true')
    cursor = Cursor(
        change_log_id=file_index.change_log_id,
        change_index=len(file_index.change_log),
        listing_index=0,
    )
    return read_page(cursor, file_index)


@router.post("/list_folder/continue", dependencies=[Depends(get_grant_id)])
async def continue_listing(
    cursor: Annotated[str, Body(embed=True)], file_index: FileIndexDependency
) -> dict[str, object]:
    """Return the page after `cursor`."""
    return read_page(decode_cursor(cursor, file_index), file_index)


@router.post("/list_folder/longpoll")
async def wait_for_changes(
    cursor: Annotated[str, Body()],
    timeout_sec: Annotated[int, Body(alias="timeout", ge=30, le=480)],
    file_index: FileIndexDependency,
    request: Request,
) -> dict[str, bool]:
    """Block until `cursor` has changes or `timeout_sec` has elapsed."""
    change_index = decode_cursor(cursor, file_index).change_index
    deadline = time.monotonic() + timeout_sec
    while len(file_index.change_log) == change_index:
        if time.monotonic() > deadline or await request.is_disconnected():
            return {"changes": False}
        await asyncio.sleep(LONGPOLL_INTERVAL_SEC)
        file_index.scan_directory()
    return {"changes": True}


@router.post("/download", dependencies=[Depends(get_grant_id)])
async def download_file(
    dropbox_api_arg: Annotated[str, Header()], file_index: FileIndexDependency
) -> Response:
    """Return a file's content, with its metadata in a header."""
    if not dropbox_api_arg.isascii():
        raise build_input_error("Dropbox-API-Arg has unescaped non-ASCII characters")
    file = file_index.find_file(json.loads(dropbox_api_arg)["path"])
    if file is None:
        raise build_tagged_error(409, "path", "not_found")
    return Response(
        file_index.get_local_path(file.path).read_bytes(),
        media_type="application/octet-stream",
        headers={"Dropbox-API-Result": json.dumps(file.build_metadata())},
    )
