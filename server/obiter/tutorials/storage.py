"""Locations of files in the media directory."""

import re
from pathlib import Path

from obiter.errors import ApiError, ErrorCode
from obiter.tutorials.schemas import TUTORIAL_ID_PATTERN


def get_video_path(media_directory: Path, tutorial_id: str) -> Path:
    """Return the published video's path, which is always in `media_directory`."""
    if not re.fullmatch(TUTORIAL_ID_PATTERN, tutorial_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Malformed tutorial_id {tutorial_id!r}")
    return media_directory / "videos" / f"{tutorial_id}.mp4"
