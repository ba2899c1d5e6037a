"""Tables of the tutorials feature."""

from sqlalchemy.orm import Mapped, mapped_column

from obiter.database import Base


class Tutorial(Base):
    """A published tutorial. Its video is in the media directory."""

    __tablename__ = "tutorials"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    duration_sec: Mapped[int]
    order: Mapped[int]
