"""Requests to Dropbox on behalf of one link."""

import json
import logging
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx2

from obiter.dropbox.api_models import Account
from obiter.dropbox.context import DropboxContext
from obiter.dropbox.http_client import (
    RejectedRequestError,
    parse_result,
    send_with_retries,
)
from obiter.dropbox.links import delete_link, update_link
from obiter.dropbox.models import DropboxLink
from obiter.dropbox.oauth import refresh_tokens
from obiter.errors import ApiError, ErrorCode

REFRESH_MARGIN = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class DropboxClient:
    """Adds the link's access token to each request and refreshes it as needed."""

    def __init__(self, context: DropboxContext, link: DropboxLink) -> None:
        self.context = context
        self.link = link

    async def call_route(self, route: str, argument: object = None) -> bytes:
        """Return the JSON result of the RPC `route`, such as `files/list_folder`."""
        request = self.context.http_client.build_request(
            "POST",
            f"{self.context.settings.api_url}/2/{route}",
            json=argument,
            timeout=self.context.settings.timeout_sec,
        )
        return (await self._send_authorized(request, stream=False)).content

    async def open_download(self, path: str) -> httpx2.Response:
        """Return the streaming response for `path`. The caller must close it."""
        request = self.context.http_client.build_request(
            "POST",
            f"{self.context.settings.content_url}/2/files/download",
            # json.dumps escapes the non-ASCII characters that a header cannot hold.
            headers={"Dropbox-API-Arg": json.dumps({"path": path})},
            timeout=self.context.settings.timeout_sec,
        )
        return await self._send_authorized(request, stream=True)

    async def fetch_account(self) -> Account:
        """Return the account that granted the link."""
        return parse_result(Account, await self.call_route("users/get_current_account"))

    async def revoke_link(self) -> None:
        """Revoke the grant at Dropbox, and delete the link even if that fails."""
        try:
            await self.call_route("auth/token/revoke")
        except ApiError as error:
            logger.warning("Link %s was not revoked: %s", self.link.id, error.message)
        await delete_link(self.context, self.link)

    async def _send_authorized(
        self, request: httpx2.Request, *, stream: bool, can_refresh: bool = True
    ) -> httpx2.Response:
        refresh_at = self.link.access_token_expires_at - REFRESH_MARGIN
        if can_refresh and refresh_at < datetime.now(UTC):
            await self._refresh_access_token()
        access_token = self.context.decrypt_secret(self.link.encrypted_access_token)
        request.headers["Authorization"] = f"Bearer {access_token}"
        try:
            return await send_with_retries(
                self.context.http_client, request, self.context.settings, stream=stream
            )
        except RejectedRequestError as error:
            if error.status_code != HTTPStatus.UNAUTHORIZED:
                raise
            if not can_refresh or error.details.tag != "expired_access_token":
                raise ApiError(ErrorCode.LINK_EXPIRED, error.message) from error
        await self._refresh_access_token()
        return await self._send_authorized(request, stream=stream, can_refresh=False)

    async def _refresh_access_token(self) -> None:
        refresh_token = self.context.decrypt_secret(self.link.encrypted_refresh_token)
        tokens = await refresh_tokens(self.context, refresh_token)
        self.link = await update_link(
            self.context,
            self.link,
            encrypted_access_token=self.context.encrypt_secret(tokens.access_token),
            access_token_expires_at=tokens.compute_expiry(),
        )
