"""Reads the app folder's changes, across pages and cursor resets."""

from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus

from obiter.dropbox.api_models import ListingPage
from obiter.dropbox.client import DropboxClient
from obiter.dropbox.http_client import RejectedRequestError, parse_result
from obiter.dropbox.schemas import ChangeEntry, DeletedEntry, FileEntry
from obiter.errors import ApiError, ErrorCode

# The app folder's root is the empty path; Dropbox rejects "/".
FULL_LISTING_ARGUMENT = {
    "path": "",
    "recursive": True,
    "include_non_downloadable_files": False,
    "limit": 2000,
}


@dataclass(frozen=True)
class Listing:
    """The entries of every page, and the cursor after the last one."""

    entries: list[ChangeEntry]
    cursor: str
    is_reset: bool


def is_cursor_error(error: RejectedRequestError) -> bool:
    """Return whether Dropbox reset the cursor or could not parse it."""
    return error.details.tag == "reset" or error.status_code == HTTPStatus.BAD_REQUEST


def convert_entries(page: ListingPage) -> Iterator[ChangeEntry]:
    """Yield the files and deletions of `page`, without folders or unmounted files."""
    for entry in page.entries:
        if entry.path_lower is None:
            continue
        if entry.tag == "file":
            yield FileEntry(
                id=entry.id,
                name=entry.name,
                path=entry.path_display or entry.path_lower,
                path_lower=entry.path_lower,
                revision=entry.rev,
                size_bytes=entry.size,
            )
        elif entry.tag == "deleted":
            yield DeletedEntry(path_lower=entry.path_lower)


async def fetch_page(client: DropboxClient, cursor: str | None) -> ListingPage:
    """Return the page after `cursor`, or the first page of a full listing."""
    if cursor is None:
        body = await client.call_route("files/list_folder", FULL_LISTING_ARGUMENT)
    else:
        body = await client.call_route("files/list_folder/continue", {"cursor": cursor})
    return parse_result(ListingPage, body)


async def fetch_all_pages(client: DropboxClient, start_cursor: str | None) -> Listing:
    """Join all pages, because the two halves of a move can be on different pages."""
    max_entry_count = client.context.settings.max_listing_entries
    entries: list[ChangeEntry] = []
    cursor = start_cursor
    while True:
        page = await fetch_page(client, cursor)
        entries.extend(convert_entries(page))
        if len(entries) > max_entry_count:
            message = f"The listing has more than {max_entry_count} entries"
            raise ApiError(ErrorCode.DIRECTORY_TOO_LARGE, message)
        if not page.has_more:
            return Listing(entries, page.cursor, is_reset=start_cursor is None)
        cursor = page.cursor


async def fetch_listing(client: DropboxClient, cursor: str | None) -> Listing:
    """Return the changes since `cursor`, or every file if `cursor` is unusable."""
    if cursor is not None:
        try:
            return await fetch_all_pages(client, cursor)
        except RejectedRequestError as error:
            if not is_cursor_error(error):
                raise
        except ApiError as error:
            # Deletions count as entries, so a full listing may still fit the limit.
            if error.code != ErrorCode.DIRECTORY_TOO_LARGE:
                raise
    return await fetch_all_pages(client, start_cursor=None)
