"""Stored links, and the signed tokens with which the app refers to them."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, update

from obiter.dropbox.api_models import Tokens
from obiter.dropbox.context import JWT_ALGORITHM, DropboxContext
from obiter.dropbox.models import DropboxLink
from obiter.errors import ApiError, ErrorCode

# Longer than a summer break, during which the app may not be opened.
LINK_LIFETIME = timedelta(days=180)
JWT_AUDIENCE = "obiter:dropbox-link"


def sign_link_token(context: DropboxContext, link: DropboxLink) -> str:
    """Return a JWT that names `link` and expires with it."""
    claims = {"sub": str(link.id), "aud": JWT_AUDIENCE, "exp": link.expires_at}
    return jwt.encode(claims, context.signing_key, JWT_ALGORITHM)


async def load_link(context: DropboxContext, token: str) -> DropboxLink:
    """Return the link that `token` names, or raise an error with status 401."""
    try:
        claims = jwt.decode(
            token,
            context.signing_key,
            algorithms=[JWT_ALGORITHM],
            audience=JWT_AUDIENCE,
            options={"require": ["sub", "exp"]},
        )
    except jwt.ExpiredSignatureError as error:
        raise ApiError(ErrorCode.LINK_EXPIRED, "The link token expired") from error
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Invalid link token") from error
    async with context.database() as session:
        link = await session.get(DropboxLink, UUID(claims["sub"]))
    if link is None:
        raise ApiError(ErrorCode.LINK_EXPIRED, "The link was deleted")
    return link


async def insert_link(context: DropboxContext, tokens: Tokens) -> DropboxLink:
    """Store `tokens`, encrypted, as a new link."""
    link = DropboxLink(
        encrypted_refresh_token=context.encrypt_secret(tokens.refresh_token),
        encrypted_access_token=context.encrypt_secret(tokens.access_token),
        access_token_expires_at=tokens.compute_expiry(),
        expires_at=datetime.now(UTC) + LINK_LIFETIME,
    )
    async with context.database.begin() as session:
        session.add(link)
    return link


async def update_link(
    context: DropboxContext, link: DropboxLink, **values: datetime | bytes
) -> DropboxLink:
    """Return `link` with `values` stored, or raise `link_expired` if it is gone."""
    statement = update(DropboxLink).filter_by(id=link.id).values(values)
    async with context.database.begin() as session:
        updated_link = await session.scalar(statement.returning(DropboxLink))
    if updated_link is None:
        raise ApiError(ErrorCode.LINK_EXPIRED, "The link was deleted")
    return updated_link


async def renew_link_token(context: DropboxContext, link: DropboxLink) -> str:
    """Restart the lifetime of `link` and return a token with the new expiry."""
    expires_at = datetime.now(UTC) + LINK_LIFETIME
    renewed_link = await update_link(context, link, expires_at=expires_at)
    return sign_link_token(context, renewed_link)


async def delete_link(context: DropboxContext, link: DropboxLink) -> None:
    """Delete `link`, which invalidates all its tokens."""
    async with context.database.begin() as session:
        await session.execute(delete(DropboxLink).filter_by(id=link.id))
