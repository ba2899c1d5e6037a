"""The parts of Dropbox's responses that the server reads."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal

from pydantic import AliasPath, BaseModel, Field


class Tokens(BaseModel):
    """The result of `oauth2/token`. Authlib keeps `refresh_token` on a refresh."""

    access_token: str = Field(repr=False)
    refresh_token: str = Field(repr=False)
    expires_in: int

    def compute_expiry(self) -> datetime:
        """Return the time at which `access_token` expires."""
        return datetime.now(UTC) + timedelta(seconds=self.expires_in)


class Account(BaseModel):
    """The result of `users/get_current_account`."""

    account_id: str
    email: str


class FileMetadata(BaseModel):
    """A file in a listing. Its paths are null while it is unmounted."""

    tag: Literal["file"] = Field(alias=".tag")
    id: str
    name: str
    path_display: str | None = None
    path_lower: str | None = None
    rev: str
    size: int


class PathMetadata(BaseModel):
    """A folder or a deletion in a listing."""

    tag: Literal["folder", "deleted"] = Field(alias=".tag")
    path_lower: str | None = None


class ListingPage(BaseModel):
    """The result of `files/list_folder` and `files/list_folder/continue`."""

    entries: list[Annotated[FileMetadata | PathMetadata, Field(discriminator="tag")]]
    cursor: str
    has_more: bool


class DownloadResult(BaseModel):
    """The `Dropbox-API-Result` header of `files/download`."""

    size: int


class LongpollResult(BaseModel):
    """The result of `files/list_folder/longpoll`."""

    changes: bool
    backoff: int | None = None


class ErrorDetails(BaseModel):
    """The tags of a JSON error. All fields are None for a plain-text error."""

    tag: str | None = Field(default=None, validation_alias=AliasPath("error", ".tag"))
    path_tag: str | None = Field(
        default=None, validation_alias=AliasPath("error", "path", ".tag")
    )
    retry_after: int | None = Field(
        default=None, validation_alias=AliasPath("error", "retry_after")
    )
