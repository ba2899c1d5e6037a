"""The API's error codes and its one error shape."""

from collections import defaultdict
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from obiter.schemas import ApiModel


class ErrorCode(StrEnum):
    """The cause of a failed request. Clients branch on this value."""

    INVALID_REQUEST = auto()
    INVALID_TOKEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    AUTHORIZATION_FAILED = auto()
    DROPBOX_NOT_CONFIGURED = auto()
    DROPBOX_UNAVAILABLE = auto()
    LINK_EXPIRED = auto()
    DIRECTORY_TOO_LARGE = auto()
    FILE_NOT_FOUND = auto()
    FILE_NOT_DOWNLOADABLE = auto()
    FILE_TOO_LARGE = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.AUTHORIZATION_FAILED: HTTPStatus.BAD_REQUEST,
    ErrorCode.DROPBOX_NOT_CONFIGURED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.DROPBOX_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.LINK_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.DIRECTORY_TOO_LARGE: HTTPStatus.CONFLICT,
    ErrorCode.FILE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.FILE_NOT_DOWNLOADABLE: HTTPStatus.CONFLICT,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.CONFLICT,
}


class ErrorResponse(ApiModel):
    """The body of every failed request."""

    code: ErrorCode
    message: str
    """Technical detail for developers; not for display to users."""


class ApiError(Exception):
    """An error that is sent to the client as an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str, retry_after_sec: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_sec = retry_after_sec


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    codes_by_status = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_CODE[code].value].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": " or ".join(names)}
        for status, names in codes_by_status.items()
    }
