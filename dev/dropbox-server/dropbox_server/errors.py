"""Dropbox's two error formats."""

from fastapi import Response
from fastapi.responses import JSONResponse, PlainTextResponse


class DropboxError(Exception):
    """An error that carries its HTTP response."""

    def __init__(self, response: Response) -> None:
        self.response = response


def build_input_error(message: str) -> DropboxError:
    """Return the plain-text 400 with which Dropbox rejects malformed input."""
    return DropboxError(PlainTextResponse(f"Error in call to API: {message}", 400))


def build_tagged_error(
    status_code: int, tag: str, nested_tag: str | None = None
) -> DropboxError:
    """Return a JSON error such as `reset` or `path/not_found`."""
    error: dict[str, object] = {".tag": tag}
    if nested_tag:
        error[tag] = {".tag": nested_tag}
    body = {"error_summary": f"{tag}/{nested_tag or ''}", "error": error}
    return DropboxError(JSONResponse(body, status_code))
