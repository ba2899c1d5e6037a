"""Tables of the tutorials feature."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Enum, func
from sqlalchemy.orm import Mapped, mapped_column

from obiter.database import Base


class Tutorial(Base):
    """A published tutorial. Its video is in the media directory."""

    __tablename__ = "tutorials"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    duration_sec: Mapped[int]
    order: Mapped[int]


class UploadStatus(StrEnum):
    """The progress of an upload."""

    PENDING = auto()
    PUBLISHED = auto()
    FAILED = auto()


class TutorialUpload(Base):
    """A video that the operator sent, and the result of its processing."""

    __tablename__ = "tutorial_uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    tutorial_id: Mapped[str]
    title: Mapped[str]
    order: Mapped[int]
    status: Mapped[UploadStatus] = mapped_column(
        Enum(UploadStatus, native_enum=False), default=UploadStatus.PENDING
    )
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
