"""Conversion of every failure to an `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from obiter.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.INVALID_TOKEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(code: ErrorCode, message: str) -> Response:
    """Return an `ErrorResponse` with the HTTP status of `code`."""
    body = ErrorResponse(code=code, message=message)
    response = JSONResponse(body.model_dump(), STATUS_BY_CODE[code])
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_api_error(_: Request, error: ApiError) -> Response:
    """Send an error that the application raised."""
    response = build_error_response(error.code, error.message)
    if error.retry_after_sec is not None:
        response.headers["Retry-After"] = str(error.retry_after_sec)
    return response


async def handle_http_error(_: Request, error: HTTPException) -> Response:
    """Send an error that FastAPI raised while routing or parsing."""
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = build_error_response(code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def handle_invalid_request(_: Request, error: RequestValidationError) -> Response:
    """Name each invalid field without its value, which may be a secret."""
    messages = [
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()
    ]
    return build_error_response(ErrorCode.INVALID_REQUEST, "; ".join(messages))


async def handle_database_error(_: Request, error: Exception) -> Response:
    """Report an unreachable database or an exhausted connection pool."""
    logger.error("Database unavailable: %s", error)
    return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "Database unavailable")


async def handle_unexpected_error(_: Request, __: Exception) -> Response:
    """Hide the cause from the client. Starlette raises it again for logging."""
    return build_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error")


class BodyLimitErrorMiddleware:
    """Replaces the body limiter's plain-text 413, which skips exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_too_large = True
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            response = build_error_response(
                ErrorCode.REQUEST_TOO_LARGE, "Request body exceeds the size limit"
            )
            await response(scope, receive, send)


def register_error_handlers(app: FastAPI) -> None:
    """Make `app` answer every failure with an `ErrorResponse`."""
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_invalid_request)
    app.exception_handler(sqlalchemy_errors.OperationalError)(handle_database_error)
    app.exception_handler(sqlalchemy_errors.TimeoutError)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    app.add_middleware(BodyLimitErrorMiddleware)
