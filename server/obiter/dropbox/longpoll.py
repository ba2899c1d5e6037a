"""Waits for changes through Dropbox's longpoll route."""

import asyncio

from obiter.dropbox.api_models import LongpollResult
from obiter.dropbox.context import DropboxContext
from obiter.dropbox.http_client import (
    RejectedRequestError,
    parse_result,
    send_with_retries,
)
from obiter.dropbox.links import load_link
from obiter.dropbox.listing import is_cursor_error

LONGPOLL_DURATION_SEC = 120
# Dropbox extends each longpoll by a random delay of up to this duration.
LONGPOLL_JITTER_SEC = 90


async def poll_cursor(context: DropboxContext, cursor: str) -> LongpollResult:
    """Run one longpoll. An unusable cursor counts as a change: a sync replaces it."""
    settings = context.settings
    request = context.http_client.build_request(
        "POST",
        f"{settings.notify_url}/2/files/list_folder/longpoll",
        json={"cursor": cursor, "timeout": LONGPOLL_DURATION_SEC},
        timeout=LONGPOLL_DURATION_SEC + LONGPOLL_JITTER_SEC + settings.timeout_sec,
    )
    try:
        response = await send_with_retries(context.http_client, request, settings)
    except RejectedRequestError as error:
        if is_cursor_error(error):
            return LongpollResult(changes=True)
        raise
    return parse_result(LongpollResult, response.content)


async def wait_for_changes(context: DropboxContext, token: str, cursor: str) -> None:
    """Return once `cursor` has changes; raise once `token` is not valid."""
    await load_link(context, token)
    while True:
        result = await poll_cursor(context, cursor)
        # The link may have been deleted during the longpoll.
        await load_link(context, token)
        if result.changes:
            return
        await asyncio.sleep(result.backoff or 0)
