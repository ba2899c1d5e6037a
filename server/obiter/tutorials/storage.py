"""The layout of the media directory."""

import re
from pathlib import Path
from uuid import UUID

from obiter.errors import ApiError, ErrorCode
from obiter.tutorials.schemas import TUTORIAL_ID_PATTERN


def get_video_path(media_directory: Path, tutorial_id: str) -> Path:
    """Return the published video's path, which is always in `media_directory`."""
    if not re.fullmatch(TUTORIAL_ID_PATTERN, tutorial_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Malformed tutorial_id {tutorial_id!r}")
    return media_directory / "videos" / f"{tutorial_id}.mp4"


def get_upload_path(media_directory: Path, upload_id: UUID) -> Path:
    """Return the path of an unprocessed upload, which no route serves."""
    return media_directory / "uploads" / f"{upload_id}.upload"


def get_prepared_path(media_directory: Path, upload_id: UUID) -> Path:
    """Return the path at which a checked video waits for its atomic rename."""
    return media_directory / "uploads" / f"{upload_id}.mp4"


def delete_upload_files(media_directory: Path, upload_id: UUID) -> None:
    """Delete whichever files of the upload still exist."""
    get_upload_path(media_directory, upload_id).unlink(missing_ok=True)
    get_prepared_path(media_directory, upload_id).unlink(missing_ok=True)


def move_prepared_video(
    media_directory: Path, upload_id: UUID, tutorial_id: str
) -> None:
    """Atomically replace the tutorial's video with the upload's prepared copy."""
    video_path = get_video_path(media_directory, tutorial_id)
    video_path.parent.mkdir(exist_ok=True)
    get_prepared_path(media_directory, upload_id).replace(video_path)
