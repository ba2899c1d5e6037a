"""The three steps of an authorization: begin, record consent, redeem.

Redeeming needs the app secret, which only the app that began holds, and the
completion code, which only the consenting browser receives.
"""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta

from authlib.common.urls import add_params_to_uri
from sqlalchemy import delete, select

from obiter.dropbox.api_models import Tokens
from obiter.dropbox.context import DropboxContext
from obiter.dropbox.models import DropboxAuthorization
from obiter.dropbox.oauth import build_authorization_url, exchange_code
from obiter.dropbox.schemas import AuthorizationResponse
from obiter.errors import ApiError, ErrorCode

AUTHORIZATION_LIFETIME = timedelta(minutes=15)


def hash_secret(secret: str) -> bytes:
    """Return the digest to store. A random 256-bit `secret` needs no salt."""
    return hashlib.sha256(secret.encode()).digest()


def get_redirect_url(context: DropboxContext, target_name: str) -> str:
    """Return the configured URL of `target_name`, or raise `invalid_request`."""
    if target_name not in context.settings.redirect_targets:
        message = f"Redirect target {target_name!r} is not configured"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    return context.settings.redirect_targets[target_name]


async def begin_authorization(
    context: DropboxContext, target_name: str
) -> AuthorizationResponse:
    """Store a new authorization and return its consent URL and app secret."""
    redirect_url = get_redirect_url(context, target_name)
    app_secret = secrets.token_urlsafe(32)
    code_verifier = secrets.token_urlsafe(64)
    # With the name in `state`, even an expired authorization returns to the app.
    state = f"{target_name}.{secrets.token_urlsafe(32)}"
    authorization = DropboxAuthorization(
        app_secret_hash=hash_secret(app_secret),
        state_hash=hash_secret(state),
        encrypted_code_verifier=context.encrypt_secret(code_verifier),
        expires_at=datetime.now(UTC) + AUTHORIZATION_LIFETIME,
    )
    async with context.database.begin() as session:
        session.add(authorization)
    return AuthorizationResponse(
        authorization_url=await build_authorization_url(context, state, code_verifier),
        redirect_url=redirect_url,
        app_secret=app_secret,
    )


async def consume_state(
    context: DropboxContext, state: str, dropbox_code: str | None
) -> str | None:
    """Invalidate `state`; return a completion code if it was valid and has a code."""
    async with context.database.begin() as session:
        authorization = await session.scalar(
            select(DropboxAuthorization)
            .where(DropboxAuthorization.state_hash == hash_secret(state))
            .where(DropboxAuthorization.expires_at > datetime.now(UTC))
            .with_for_update()
        )
        if authorization is None:
            return None
        if not dropbox_code:
            await session.delete(authorization)
            return None
        completion_code = secrets.token_urlsafe(32)
        authorization.state_hash = None
        authorization.completion_code_hash = hash_secret(completion_code)
        authorization.encrypted_dropbox_code = context.encrypt_secret(dropbox_code)
        return completion_code


async def record_consent(
    context: DropboxContext, state: str, dropbox_code: str | None, error: str | None
) -> str:
    """Record Dropbox's redirect and return the URL that reopens the app."""
    redirect_url = get_redirect_url(context, target_name=state.rpartition(".")[0])
    completion_code = await consume_state(context, state, dropbox_code)
    if completion_code:
        parameter = ("code", completion_code)
    elif error == "access_denied":
        parameter = ("error", "access_denied")
    else:
        parameter = ("error", ErrorCode.AUTHORIZATION_FAILED.value)
    return add_params_to_uri(redirect_url, [parameter])


async def redeem_authorization(
    context: DropboxContext, app_secret: str, completion_code: str
) -> Tokens:
    """Delete the authorization that matches both secrets and exchange its code."""
    code_hash = hash_secret(completion_code)
    async with context.database.begin() as session:
        authorization = await session.scalar(
            delete(DropboxAuthorization)
            .where(DropboxAuthorization.app_secret_hash == hash_secret(app_secret))
            .where(DropboxAuthorization.completion_code_hash == code_hash)
            .where(DropboxAuthorization.expires_at > datetime.now(UTC))
            .returning(DropboxAuthorization)
        )
    if authorization is None or authorization.encrypted_dropbox_code is None:
        message = "No pending authorization matches appSecret and completionCode"
        raise ApiError(ErrorCode.AUTHORIZATION_FAILED, message)
    return await exchange_code(
        context,
        code=context.decrypt_secret(authorization.encrypted_dropbox_code),
        verifier=context.decrypt_secret(authorization.encrypted_code_verifier),
    )
