"""The background jobs."""

from uuid import UUID

from sqlalchemy import delete, func, select

from obiter.database import Database, open_database
from obiter.dropbox.client import DropboxClient
from obiter.dropbox.context import create_context
from obiter.dropbox.http_client import create_http_client
from obiter.dropbox.models import DropboxAuthorization, DropboxLink
from obiter.rate_limit import RateLimitWindow
from obiter.settings import Settings
from obiter.tutorials.mail import send_result_mail
from obiter.tutorials.publishing import fail_stale_uploads, process_upload


async def publish_tutorial(settings: Settings, upload_id: UUID) -> None:
    """Process one upload and mail its result to the operator."""
    async with open_database(settings) as database:
        upload = await process_upload(database, settings.media_directory, upload_id)
    if upload:
        await send_result_mail(settings.smtp, upload)


async def revoke_expired_links(settings: Settings, database: Database) -> None:
    """Revoke and delete the links whose last token has expired."""
    async with database() as session:
        links = await session.scalars(
            select(DropboxLink).where(DropboxLink.expires_at < func.now())
        )
    async with create_http_client() as http_client:
        context = create_context(settings, database, http_client)
        for link in links:
            await DropboxClient(context, link).revoke_link()


async def delete_expired_records(settings: Settings) -> None:
    """Delete expired authorizations, links and rate limits; fail stale uploads."""
    async with open_database(settings) as database:
        if settings.dropbox:
            await revoke_expired_links(settings, database)
        async with database.begin() as session:
            for model in (DropboxAuthorization, DropboxLink, RateLimitWindow):
                is_expired = model.expires_at < func.now()
                await session.execute(delete(model).where(is_expired))
        failed_uploads = await fail_stale_uploads(database, settings.media_directory)
    for upload in failed_uploads:
        await send_result_mail(settings.smtp, upload)
