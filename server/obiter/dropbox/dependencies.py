"""Dependencies of the Dropbox routers."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from obiter.dependencies import DatabaseDependency, SettingsDependency
from obiter.dropbox.client import DropboxClient
from obiter.dropbox.context import DropboxContext, create_context
from obiter.dropbox.links import load_link

link_token_scheme = HTTPBearer(scheme_name="LinkToken")


async def get_context(
    connection: HTTPConnection,
    settings: SettingsDependency,
    database: DatabaseDependency,
) -> DropboxContext:
    """Return the context, or raise `dropbox_not_configured`."""
    return create_context(settings, database, connection.state.http_client)


ContextDependency = Annotated[DropboxContext, Depends(get_context)]


async def get_client(
    context: ContextDependency,
    bearer: Annotated[HTTPAuthorizationCredentials, Depends(link_token_scheme)],
) -> DropboxClient:
    """Return a client for the link that the bearer token names."""
    return DropboxClient(context, await load_link(context, bearer.credentials))


ClientDependency = Annotated[DropboxClient, Depends(get_client)]
