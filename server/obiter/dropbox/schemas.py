"""Request and response bodies of the Dropbox feature."""

from typing import Annotated, Literal

from pydantic import Field

from obiter.errors import ErrorResponse
from obiter.schemas import ApiModel

ShortText = Annotated[str, Field(min_length=1, max_length=1024)]
LongText = Annotated[str, Field(min_length=1, max_length=8192)]


class AuthorizationRequest(ApiModel):
    """Begins an authorization."""

    redirect_target: ShortText = Field(examples=["app"])
    """The name of a redirect target in the server's configuration."""


class AuthorizationResponse(ApiModel):
    """An authorization that waits for the user's consent."""

    authorization_url: str
    """Dropbox's consent page, to open in the browser."""
    redirect_url: str
    """The URL at which the browser ends, with a `code` or `error` parameter."""
    app_secret: str
    """Proves to `POST /dropbox/link` that this app began the authorization."""


class LinkRequest(ApiModel):
    """Completes an authorization."""

    app_secret: ShortText
    completion_code: ShortText
    """The `code` parameter of the redirect."""


class LinkResponse(ApiModel):
    """A new link."""

    token: str
    """The bearer token of the other Dropbox routes."""
    account_id: str
    account_label: str
    """The account's email address."""
    directory_label: str
    """The app folder's location in the user's Dropbox, such as `Apps/Obiter`."""


class ChangesRequest(ApiModel):
    """Asks for the changes since `cursor`, or for every file if it is null."""

    cursor: LongText | None = None


class FileEntry(ApiModel):
    """A file that was added, edited, renamed or moved."""

    type: Literal["file"] = "file"
    id: str
    """Stays the same when the file is edited, renamed or moved."""
    name: str
    path: str
    """For display and download."""
    path_lower: str
    """For comparison with other entries."""
    revision: str
    size_bytes: int


class DeletedEntry(ApiModel):
    """The removal of a file, or of a directory with all its descendants."""

    type: Literal["deleted"] = "deleted"
    path_lower: str


ChangeEntry = Annotated[FileEntry | DeletedEntry, Field(discriminator="type")]


class ChangesResponse(ApiModel):
    """Every page of a listing."""

    entries: list[ChangeEntry]
    """To be applied in order."""
    cursor: str
    is_reset: bool
    """True if the cursor was null or invalid: `entries` then lists every file."""
    renewed_token: str
    """Replaces the stored token, which stays valid until its own expiry."""


class DownloadRequest(ApiModel):
    """Asks for a file's content."""

    path: LongText = Field(pattern=r"^(/|id:|rev:).", examples=["/Torts.txt"])
    """A file entry's `path` or `id`, or `rev:` followed by its `revision`."""


class WatchMessage(ApiModel):
    """The client's only WebSocket message."""

    token: ShortText
    cursor: LongText


class ChangedMessage(ApiModel):
    """Tells the WebSocket's client that its cursor has changes."""

    type: Literal["changed"] = "changed"


class ErrorMessage(ErrorResponse):
    """Tells the WebSocket's client why the server stopped watching."""

    type: Literal["error"] = "error"
