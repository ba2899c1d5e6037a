"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from pydantic import (
    AfterValidator,
    BaseModel,
    EmailStr,
    Field,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024 * 1024

BaseUrl = Annotated[
    str, Field(pattern=r"^https?://[^/]"), AfterValidator(lambda url: url.rstrip("/"))
]
LongSecret = Annotated[SecretStr, Field(min_length=32)]


class DropboxSettings(BaseModel, frozen=True, extra="forbid"):
    """The `DROPBOX__*` variables."""

    app_key: str
    directory_label: str = "Apps/Obiter"
    redirect_targets: dict[str, str] = {"app": "obiter://dropbox"}
    max_file_bytes: PositiveInt = 5 * MEBIBYTE
    max_listing_entries: PositiveInt = 20_000
    timeout_sec: PositiveFloat = 8
    retry_delay_sec: PositiveFloat = 0.5
    web_url: BaseUrl = "https://www.dropbox.com"
    api_url: BaseUrl = "https://api.dropboxapi.com"
    content_url: BaseUrl = "https://content.dropboxapi.com"
    notify_url: BaseUrl = "https://notify.dropboxapi.com"


class SmtpSettings(BaseModel, frozen=True, extra="forbid"):
    """The `SMTP__*` variables."""

    host: str
    port: PositiveInt = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr
    recipient: EmailStr


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(
        frozen=True,
        env_nested_delimiter="__",
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """Every setting of the API and the worker. Secrets have no default."""

    public_url: BaseUrl
    media_directory: Path
    operator_token: LongSecret
    token_signing_key: LongSecret
    token_encryption_key: SecretStr
    broker_url: str | None = Field(default=None, repr=False)
    cors_origins: list[str] = []
    max_upload_bytes: PositiveInt = 200 * MEBIBYTE
    rate_limit_per_minute: PositiveInt = 120
    dropbox: DropboxSettings | None = None
    smtp: SmtpSettings | None = None

    @field_validator("token_encryption_key")
    @classmethod
    def validate_fernet_key(cls, key: SecretStr) -> SecretStr:
        """Raise `ValueError` at startup if `key` is not a Fernet key."""
        Fernet(key.get_secret_value())
        return key
