"""Publishes and deletes tutorials."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from obiter.database import Database
from obiter.errors import ApiError, ErrorCode
from obiter.tutorials import storage
from obiter.tutorials.models import Tutorial, TutorialUpload, UploadStatus
from obiter.tutorials.video import InvalidVideoError, prepare_video

MAX_PENDING_DURATION = timedelta(hours=1)


async def lock_tutorial(session: AsyncSession, tutorial_id: str) -> None:
    """Serialize changes to `tutorial_id`, which may have no row to lock yet."""
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtext(tutorial_id)))
    )


async def fail_pending_uploads(
    session: AsyncSession,
    media_directory: Path,
    condition: ColumnElement[bool],
    reason: str,
) -> Sequence[TutorialUpload]:
    """Mark the pending uploads that meet `condition` as failed; delete their files."""
    result = await session.scalars(
        update(TutorialUpload)
        .where(condition, TutorialUpload.status == UploadStatus.PENDING)
        .values(status=UploadStatus.FAILED, failure_reason=reason)
        .returning(TutorialUpload)
    )
    uploads = result.all()
    for upload in uploads:
        storage.delete_upload_files(media_directory, upload.id)
    return uploads


async def fail_upload(
    database: Database, media_directory: Path, upload_id: UUID, reason: str
) -> TutorialUpload | None:
    """Mark one upload as failed. Return None if it was not pending."""
    async with database.begin() as session:
        uploads = await fail_pending_uploads(
            session, media_directory, TutorialUpload.id == upload_id, reason
        )
    return uploads[0] if uploads else None


async def fail_stale_uploads(
    database: Database, media_directory: Path
) -> Sequence[TutorialUpload]:
    """Mark as failed the uploads whose job was lost, for example in a worker crash."""
    is_stale = TutorialUpload.created_at < func.now() - MAX_PENDING_DURATION
    async with database.begin() as session:
        return await fail_pending_uploads(
            session, media_directory, is_stale, "No worker processed the upload"
        )


async def publish_prepared_video(
    database: Database, media_directory: Path, upload: TutorialUpload, duration_sec: int
) -> TutorialUpload | None:
    """Replace the tutorial's row and video. Return None if `upload` is not pending."""
    async with database.begin() as session:
        await lock_tutorial(session, upload.tutorial_id)
        published_upload = await session.scalar(
            update(TutorialUpload)
            .filter_by(id=upload.id, status=UploadStatus.PENDING)
            .values(status=UploadStatus.PUBLISHED)
            .returning(TutorialUpload)
        )
        if published_upload is None:
            return None
        is_superseded = and_(
            TutorialUpload.tutorial_id == upload.tutorial_id,
            TutorialUpload.created_at < upload.created_at,
        )
        await fail_pending_uploads(
            session, media_directory, is_superseded, "A newer upload was published"
        )
        await session.merge(
            Tutorial(
                id=upload.tutorial_id,
                title=upload.title,
                duration_sec=duration_sec,
                order=upload.order,
            )
        )
        await session.flush()
        storage.move_prepared_video(media_directory, upload.id, upload.tutorial_id)
    return published_upload


async def process_upload(
    database: Database, media_directory: Path, upload_id: UUID
) -> TutorialUpload | None:
    """Publish a pending upload or mark it as failed. Return None for any other."""
    async with database() as session:
        upload = await session.get(TutorialUpload, upload_id)
    if upload is None or upload.status != UploadStatus.PENDING:
        return None
    try:
        duration_sec = await asyncio.to_thread(
            prepare_video,
            storage.get_upload_path(media_directory, upload_id),
            storage.get_prepared_path(media_directory, upload_id),
        )
    except InvalidVideoError as error:
        return await fail_upload(database, media_directory, upload_id, str(error))
    published_upload = await publish_prepared_video(
        database, media_directory, upload, duration_sec
    )
    storage.delete_upload_files(media_directory, upload_id)
    return published_upload


async def unpublish_tutorial(
    database: Database, media_directory: Path, tutorial_id: str
) -> None:
    """Delete a tutorial with its video and pending uploads, or raise `not_found`."""
    video_path = storage.get_video_path(media_directory, tutorial_id)
    is_same_tutorial = TutorialUpload.tutorial_id == tutorial_id
    async with database.begin() as session:
        await lock_tutorial(session, tutorial_id)
        pending_uploads = await fail_pending_uploads(
            session, media_directory, is_same_tutorial, "The tutorial was deleted"
        )
        deleted_id = await session.scalar(
            delete(Tutorial).filter_by(id=tutorial_id).returning(Tutorial.id)
        )
        video_path.unlink(missing_ok=True)
    if deleted_id is None and not pending_uploads:
        raise ApiError(ErrorCode.NOT_FOUND, f"Unknown tutorial_id {tutorial_id!r}")
