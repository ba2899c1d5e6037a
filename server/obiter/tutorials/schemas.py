"""Request and response bodies of the tutorials feature."""

from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from obiter.schemas import ApiModel
from obiter.tutorials.models import UploadStatus

# An id is also a file name, so it excludes separators, dots and uppercase letters.
TUTORIAL_ID_PATTERN = r"^[a-z0-9][a-z0-9-]{0,63}$"

SingleLineTitle = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=120, pattern=r"^[^\x00-\x1f]+$"
    ),
]


class TutorialResponse(ApiModel):
    """A published tutorial."""

    id: str
    title: str
    duration_sec: int
    video_url: str
    order: int


class TutorialMetadata(ApiModel):
    """The fields of a tutorial that the operator supplies."""

    id: str = Field(pattern=TUTORIAL_ID_PATTERN)
    title: SingleLineTitle
    order: int = Field(ge=0, le=1_000_000)


class UploadForm(TutorialMetadata):
    """A new tutorial, or a replacement for the one with the same `id`."""

    video: UploadFile
    """An MP4 file with H.264 video and, optionally, AAC audio."""


class UploadResponse(ApiModel):
    """The state of an upload."""

    id: UUID
    tutorial_id: str
    status: UploadStatus
    failure_reason: str | None
