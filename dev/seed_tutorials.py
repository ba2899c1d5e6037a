"""Publishes the tutorials that a directory's `tutorials.json` lists."""

from pathlib import Path

import aiofiles
from pydantic import TypeAdapter
from sqlalchemy import select

from obiter.database import Database, open_database
from obiter.settings import Settings
from obiter.tutorials.models import Tutorial
from obiter.tutorials.publishing import process_upload
from obiter.tutorials.schemas import TutorialMetadata
from obiter.tutorials.storage import get_video_path
from obiter.tutorials.uploads import store_upload


def read_manifest(source_directory: Path) -> list[TutorialMetadata]:
    """Return the entries of `tutorials.json`, or none if it does not exist."""
    manifest_path = source_directory / "tutorials.json"
    if not manifest_path.exists():
        return []
    return TypeAdapter(list[TutorialMetadata]).validate_json(manifest_path.read_bytes())


def is_copy_current(copy_path: Path, source_path: Path) -> bool:
    """Return whether `copy_path` was written after `source_path` last changed."""
    return (
        copy_path.exists() and copy_path.stat().st_mtime > source_path.stat().st_mtime
    )


async def is_metadata_current(database: Database, metadata: TutorialMetadata) -> bool:
    """Return whether the tutorial is published with this title and order."""
    statement = select(Tutorial).filter_by(**metadata.model_dump())
    async with database() as session:
        return await session.scalar(statement) is not None


async def seed_tutorial(
    database: Database,
    media_directory: Path,
    metadata: TutorialMetadata,
    source_path: Path,
) -> None:
    """Publish `source_path` as the worker would, unless it is already current."""
    video_path = get_video_path(media_directory, metadata.id)
    has_current_video = is_copy_current(video_path, source_path)
    if has_current_video and await is_metadata_current(database, metadata):
        return
    async with aiofiles.open(source_path, "rb") as video:
        upload = await store_upload(database, media_directory, metadata, video)
    result = await process_upload(database, media_directory, upload.id)
    if result and result.failure_reason:
        print(f"Tutorial {metadata.id} was not published: {result.failure_reason}")


async def seed_tutorials(settings: Settings, source_directory: Path) -> None:
    """Publish each listed tutorial from `videos/<id>.mp4` in `source_directory`."""
    async with open_database(settings) as database:
        for metadata in read_manifest(source_directory):
            path = source_directory / "videos" / f"{metadata.id}.mp4"
            if path.exists():
                await seed_tutorial(database, settings.media_directory, metadata, path)
            else:
                print(f"Tutorial {metadata.id} was not published: {path} is missing")
