"""HTTP requests to Dropbox: error classification and bounded retries."""

import logging
import ssl
from collections.abc import Awaitable, Callable
from functools import cache
from http import HTTPStatus
from typing import TypeVar

import httpx2
import tenacity
from pydantic import BaseModel, ValidationError

from obiter.dropbox.api_models import ErrorDetails
from obiter.errors import ApiError, ErrorCode
from obiter.settings import DropboxSettings

MAX_ATTEMPT_COUNT = 3
# No attempt starts later than this, so a long Retry-After is passed to the app.
RETRY_DEADLINE_SEC = 5
DEFAULT_RETRY_AFTER_SEC = 1

Result = TypeVar("Result")
Model = TypeVar("Model", bound=BaseModel)

logger = logging.getLogger(__name__)


class TransientDropboxError(ApiError):
    """A retryable failure: a 429, a 5xx or a network error."""


class RejectedRequestError(ApiError):
    """A 4xx. It reaches the app as `dropbox_unavailable` unless a caller maps it."""

    def __init__(self, message: str, status_code: int, details: ErrorDetails) -> None:
        super().__init__(ErrorCode.DROPBOX_UNAVAILABLE, message)
        self.status_code = status_code
        self.details = details


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Return one TLS context, since loading certificates blocks the event loop."""
    return httpx2.create_ssl_context()


def create_http_client() -> httpx2.AsyncClient:
    """Return a client with no connection limit, since each longpoll holds one."""
    limits = httpx2.Limits(max_connections=None, max_keepalive_connections=20)
    return httpx2.AsyncClient(limits=limits, verify=get_ssl_context())


def parse_result(model: type[Model], json_text: str | bytes) -> Model:
    """Validate `json_text`, or raise `dropbox_unavailable`."""
    try:
        return model.model_validate_json(json_text)
    except ValidationError:
        # The cause quotes its input, which may hold file names.
        message = f"Dropbox sent a malformed {model.__name__}"
        raise ApiError(ErrorCode.DROPBOX_UNAVAILABLE, message) from None


def get_retry_after_sec(response: httpx2.Response, details: ErrorDetails) -> int:
    """Return the delay that a 429 asks for in its header or its body."""
    header = response.headers.get("Retry-After", "")
    if header.isdecimal():
        return int(header)
    return details.retry_after or DEFAULT_RETRY_AFTER_SEC


async def read_error(response: httpx2.Response) -> ApiError:
    """Log a failed `response`, without its body, and return it as an error."""
    try:
        details = ErrorDetails.model_validate_json(await response.aread())
    except ValidationError:
        details = ErrorDetails()
    message = f"Dropbox answered {response.url.path} with {response.status_code}"
    request_id = response.headers.get("X-Dropbox-Request-Id")
    logger.warning("%s (tag=%s, request_id=%s)", message, details.tag, request_id)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after_sec = get_retry_after_sec(response, details)
        return TransientDropboxError(ErrorCode.RATE_LIMITED, message, retry_after_sec)
    if response.is_server_error:
        return TransientDropboxError(ErrorCode.DROPBOX_UNAVAILABLE, message)
    return RejectedRequestError(message, response.status_code, details)


async def call_with_retries(
    send_request: Callable[[], Awaitable[Result]], settings: DropboxSettings
) -> Result:
    """Await `send_request`, repeating it after a transient failure."""
    backoff = tenacity.wait_random_exponential(multiplier=settings.retry_delay_sec)

    def get_delay_sec(state: tenacity.RetryCallState) -> float:
        error = state.outcome.exception() if state.outcome else None
        if isinstance(error, ApiError) and error.retry_after_sec is not None:
            return error.retry_after_sec
        return backoff(state)

    @tenacity.retry(
        retry=tenacity.retry_if_exception_type(TransientDropboxError),
        wait=get_delay_sec,
        stop=tenacity.stop_after_attempt(MAX_ATTEMPT_COUNT)
        | tenacity.stop_before_delay(RETRY_DEADLINE_SEC),
        reraise=True,
    )
    async def attempt_request() -> Result:
        try:
            return await send_request()
        except httpx2.RequestError as error:
            message = f"Dropbox is unreachable: {type(error).__name__}"
            logger.warning(message)
            code = ErrorCode.DROPBOX_UNAVAILABLE
            raise TransientDropboxError(code, message) from error

    return await attempt_request()


async def send_with_retries(
    http_client: httpx2.AsyncClient,
    request: httpx2.Request,
    settings: DropboxSettings,
    *,
    stream: bool = False,
) -> httpx2.Response:
    """Return the successful response to `request`, or raise an `ApiError`."""

    async def send_request() -> httpx2.Response:
        response = await http_client.send(request, stream=stream)
        if not response.is_success:
            raise await read_error(response)
        return response

    return await call_with_retries(send_request, settings)
