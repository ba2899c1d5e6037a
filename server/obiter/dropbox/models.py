"""Tables of the Dropbox feature. They hold no file names or outline content."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from obiter.database import Base


class DropboxAuthorization(Base):
    """An OAuth flow in progress. Its secrets are stored hashed or encrypted."""

    __tablename__ = "dropbox_authorizations"

    app_secret_hash: Mapped[bytes] = mapped_column(primary_key=True)
    # Cleared by the callback, which makes `state` single-use.
    state_hash: Mapped[bytes | None] = mapped_column(unique=True)
    encrypted_code_verifier: Mapped[bytes]
    # Both are set by the callback.
    completion_code_hash: Mapped[bytes | None]
    encrypted_dropbox_code: Mapped[bytes | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DropboxLink(Base):
    """One phone's grant. It expires with the newest link token."""

    __tablename__ = "dropbox_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    encrypted_refresh_token: Mapped[bytes]
    encrypted_access_token: Mapped[bytes]
    access_token_expires_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
