"""Stores an uploaded video until the worker processes it."""

from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os

from obiter.database import Database
from obiter.settings import MEBIBYTE
from obiter.tutorials.models import TutorialUpload
from obiter.tutorials.schemas import TutorialMetadata
from obiter.tutorials.storage import delete_upload_files, get_upload_path


class AsyncReader(Protocol):
    """A source of bytes, such as an `UploadFile`."""

    async def read(self, size: int, /) -> bytes: ...


async def store_upload(
    database: Database,
    media_directory: Path,
    metadata: TutorialMetadata,
    video: AsyncReader,
) -> TutorialUpload:
    """Stream `video` to the media directory and record it as a pending upload."""
    upload = TutorialUpload(
        id=uuid4(), tutorial_id=metadata.id, title=metadata.title, order=metadata.order
    )
    path = get_upload_path(media_directory, upload.id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(path, "wb") as file:
            while chunk := await video.read(MEBIBYTE):
                await file.write(chunk)
        async with database.begin() as session:
            session.add(upload)
    except BaseException:
        delete_upload_files(media_directory, upload.id)
        raise
    return upload
