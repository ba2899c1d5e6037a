"""A WebSocket that reports the next change in the app folder and then closes."""

import asyncio
from collections.abc import Coroutine
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from obiter.dependencies import DatabaseDependency, SettingsDependency
from obiter.dropbox.dependencies import get_context
from obiter.dropbox.longpoll import wait_for_changes
from obiter.dropbox.schemas import ChangedMessage, ErrorMessage, WatchMessage
from obiter.errors import ApiError, ErrorCode

FIRST_MESSAGE_TIMEOUT_SEC = 10

router = APIRouter(prefix="/dropbox")


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message's text, or an empty string for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_watch_message(websocket: WebSocket) -> WatchMessage:
    """Return the client's first message, or raise `invalid_request`."""
    try:
        async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SEC):
            return WatchMessage.model_validate_json(await receive_text(websocket))
    except (TimeoutError, ValidationError):
        message = f"Expected token and cursor within {FIRST_MESSAGE_TIMEOUT_SEC} s"
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from None


async def raise_on_disconnect(websocket: WebSocket) -> None:
    """Discard messages until `WebSocketDisconnect` is raised."""
    while True:
        await receive_text(websocket)


async def run_while_connected(
    websocket: WebSocket, coroutine: Coroutine[None, None, None]
) -> None:
    """Await `coroutine`; cancel it and raise if the client disconnects first."""
    tasks = [
        asyncio.create_task(coroutine),
        asyncio.create_task(raise_on_disconnect(websocket)),
    ]
    try:
        done, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        done.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


@router.websocket("/events")
async def watch_dropbox_changes(
    websocket: WebSocket, settings: SettingsDependency, database: DatabaseDependency
) -> None:
    """Answer a `WatchMessage` with one `ChangedMessage` or `ErrorMessage`."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            watch = await receive_watch_message(websocket)
            context = await get_context(websocket, settings, database)
            changes = wait_for_changes(context, watch.token, watch.cursor)
            await run_while_connected(websocket, changes)
            await websocket.send_text(ChangedMessage().model_dump_json())
        except ApiError as error:
            message = ErrorMessage(code=error.code, message=error.message)
            await websocket.send_text(message.model_dump_json())
        await websocket.close()
