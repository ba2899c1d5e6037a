"""Dropbox's OAuth code flow, with PKCE in place of an app secret."""

import json
from collections.abc import Awaitable, Callable
from http import HTTPStatus

import httpx2
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client

from obiter.dropbox.api_models import Tokens
from obiter.dropbox.context import DropboxContext
from obiter.dropbox.http_client import (
    call_with_retries,
    get_ssl_context,
    parse_result,
    read_error,
)
from obiter.errors import ApiError, ErrorCode

READ_ONLY_SCOPES = "account_info.read files.metadata.read files.content.read"


async def raise_transient_error(response: httpx2.Response) -> None:
    """Raise on 429 and 5xx, whose bodies Authlib cannot parse as OAuth errors."""
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        raise await read_error(response)


def create_oauth_client(context: DropboxContext) -> AsyncOAuth2Client:
    """Return a client for one operation, because Authlib stores tokens on it."""
    return AsyncOAuth2Client(
        client_id=context.settings.app_key,
        redirect_uri=context.callback_url,
        code_challenge_method="S256",
        timeout=context.settings.timeout_sec,
        verify=get_ssl_context(),
        event_hooks={"response": [raise_transient_error]},
    )


async def build_authorization_url(
    context: DropboxContext, state: str, code_verifier: str
) -> str:
    """Return the URL of Dropbox's consent page."""
    async with create_oauth_client(context) as client:
        url, _ = client.create_authorization_url(
            f"{context.settings.web_url}/oauth2/authorize",
            state=state,
            code_verifier=code_verifier,
            scope=READ_ONLY_SCOPES,
            token_access_type="offline",  # noqa: S106 (a mode, not a credential)
        )
    return url


async def exchange_code(context: DropboxContext, code: str, verifier: str) -> Tokens:
    """Exchange an authorization `code`, or raise `authorization_failed`."""
    return await request_tokens(
        context,
        lambda client, url: client.fetch_token(url, code=code, code_verifier=verifier),
        invalid_grant_code=ErrorCode.AUTHORIZATION_FAILED,
    )


async def refresh_tokens(context: DropboxContext, refresh_token: str) -> Tokens:
    """Obtain a new access token, or raise `link_expired` if the grant is revoked."""
    return await request_tokens(
        context,
        lambda client, url: client.refresh_token(url, refresh_token=refresh_token),
        invalid_grant_code=ErrorCode.LINK_EXPIRED,
    )


async def request_tokens(
    context: DropboxContext,
    send_request: Callable[[AsyncOAuth2Client, str], Awaitable[object]],
    invalid_grant_code: ErrorCode,
) -> Tokens:
    """Call `send_request` with a client and the token URL, and map its errors."""
    url = f"{context.settings.api_url}/oauth2/token"
    try:
        async with create_oauth_client(context) as client:
            result = await call_with_retries(
                lambda: send_request(client, url), context.settings
            )
    except OAuthError as error:
        message = f"Dropbox refused the token request: {error.error}"
        if error.error == "invalid_grant":
            raise ApiError(invalid_grant_code, message) from error
        raise ApiError(ErrorCode.DROPBOX_UNAVAILABLE, message) from error
    except (ValueError, httpx2.HTTPStatusError) as error:
        message = "Dropbox sent a malformed token response"
        raise ApiError(ErrorCode.DROPBOX_UNAVAILABLE, message) from error
    return parse_result(Tokens, json.dumps(result))
