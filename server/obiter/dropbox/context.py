"""The resources that every Dropbox operation uses."""

from dataclasses import dataclass

import httpx2
import jwt
from cryptography.fernet import Fernet, InvalidToken

from obiter.database import Database
from obiter.errors import ApiError, ErrorCode
from obiter.settings import DropboxSettings, Settings

JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class DropboxContext:
    """Exists only while Dropbox is configured."""

    settings: DropboxSettings
    database: Database
    http_client: httpx2.AsyncClient
    callback_url: str
    cipher: Fernet
    signing_key: jwt.Key

    def encrypt_secret(self, secret: str) -> bytes:
        """Return the ciphertext to store for `secret`."""
        return self.cipher.encrypt(secret.encode())

    def decrypt_secret(self, ciphertext: bytes) -> str:
        """Return the stored secret, or raise `link_expired` after a key change."""
        try:
            return self.cipher.decrypt(ciphertext).decode()
        except InvalidToken as error:
            message = "The grant was encrypted with a different key"
            raise ApiError(ErrorCode.LINK_EXPIRED, message) from error


def create_context(
    settings: Settings, database: Database, http_client: httpx2.AsyncClient
) -> DropboxContext:
    """Return the context, or raise `dropbox_not_configured`."""
    if settings.dropbox is None:
        raise ApiError(ErrorCode.DROPBOX_NOT_CONFIGURED, "DROPBOX__APP_KEY is not set")
    return DropboxContext(
        settings=settings.dropbox,
        database=database,
        http_client=http_client,
        callback_url=f"{settings.public_url}/dropbox/callback",
        cipher=Fernet(settings.token_encryption_key.get_secret_value()),
        signing_key=jwt.Key.load(
            settings.token_signing_key.get_secret_value(), JWT_ALGORITHM
        ),
    )
