"""Dependencies of the stand-in's routers."""

from typing import Annotated

from fastapi import Depends, Header, Request

from dropbox_server.file_index import FileIndex
from dropbox_server.grants import GrantStore


async def get_file_index(request: Request) -> FileIndex:
    """Return the index, updated to the directory's current content."""
    file_index: FileIndex = request.app.state.file_index
    file_index.scan_directory()
    return file_index


async def get_grant_store(request: Request) -> GrantStore:
    """Return the application's grants."""
    grant_store: GrantStore = request.app.state.grant_store
    return grant_store


FileIndexDependency = Annotated[FileIndex, Depends(get_file_index)]
GrantStoreDependency = Annotated[GrantStore, Depends(get_grant_store)]


async def get_grant_id(
    grant_store: GrantStoreDependency, authorization: Annotated[str, Header()]
) -> str:
    """Return the request's grant id, or raise a 401."""
    return grant_store.verify_authorization(authorization)
