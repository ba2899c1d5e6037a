"""The `/dropbox/events` WebSocket."""

import threading
from contextlib import contextmanager

import pytest
from fastapi import Response
from fastapi.responses import JSONResponse

from obiter.dropbox import events_router
from tests.support.dropbox import LONGPOLL_PATH, list_changes, wait_for_disconnect
from tests.support.servers import WAIT_TIMEOUT_SEC, wait_until


@pytest.fixture
def watch_changes(linked_client, link_token, dropbox):
    """Open a socket on the current cursor and wait until its longpoll has begun."""
    cursor = list_changes(linked_client).json()["cursor"]

    @contextmanager
    def watch_changes():
        with linked_client.websocket_connect("/dropbox/events") as websocket:
            websocket.send_json({"token": link_token, "cursor": cursor})
            wait_until(lambda: dropbox.requests[LONGPOLL_PATH])
            yield websocket

    return watch_changes


def test_reports_a_change(watch_changes, dropbox, dropbox_directory):
    with watch_changes() as websocket:
        (dropbox_directory / "Torts.txt").write_text("Duty")

        assert websocket.receive_json() == {"type": "changed"}


def test_reports_a_change_from_before_it_opened(watch_changes, dropbox_directory):
    (dropbox_directory / "Torts.txt").write_text("Duty")

    with watch_changes() as websocket:
        assert websocket.receive_json() == {"type": "changed"}


def test_reports_a_reset_cursor_as_a_change(watch_changes, dropbox):
    dropbox.queue_error(LONGPOLL_PATH, 409, "reset")

    with watch_changes() as websocket:
        assert websocket.receive_json() == {"type": "changed"}


def test_polls_again_when_nothing_changed(watch_changes, dropbox):
    dropbox.queue_response(LONGPOLL_PATH, JSONResponse({"changes": False}))

    with watch_changes():
        assert wait_until(lambda: len(dropbox.requests[LONGPOLL_PATH]) == 2)


def test_reports_a_failure_of_dropbox(watch_changes, dropbox):
    dropbox.queue_response(LONGPOLL_PATH, Response(status_code=503), count=3)

    with watch_changes() as websocket:
        assert websocket.receive_json()["code"] == "dropbox_unavailable"


def test_deleted_link_receives_no_change(
    watch_changes, linked_client, dropbox_directory
):
    with watch_changes() as websocket:
        linked_client.delete("/dropbox/link")
        (dropbox_directory / "Torts.txt").write_text("Duty")

        assert websocket.receive_json()["code"] == "link_expired"


def test_closing_the_socket_ends_the_longpoll(watch_changes, dropbox):
    longpoll_ended = threading.Event()

    async def record_disconnect(scope, receive, send):
        await wait_for_disconnect(scope, receive, send)
        longpoll_ended.set()

    dropbox.queue_response(LONGPOLL_PATH, record_disconnect)

    with watch_changes() as websocket:
        websocket.close()

        assert longpoll_ended.wait(WAIT_TIMEOUT_SEC)


@pytest.mark.parametrize(
    ("message", "mode", "expected_code"),
    [
        ({"token": "forged", "cursor": "cursor"}, "text", "invalid_token"),
        ({"cursor": "cursor"}, "text", "invalid_request"),
        ({"token": "forged", "cursor": "cursor"}, "binary", "invalid_request"),
    ],
)
def test_refuses_an_invalid_first_message(client, message, mode, expected_code):
    with client.websocket_connect("/dropbox/events") as websocket:
        websocket.send_json(message, mode)

        assert websocket.receive_json()["code"] == expected_code


def test_closes_a_socket_that_sends_no_message(client, monkeypatch):
    monkeypatch.setattr(events_router, "FIRST_MESSAGE_TIMEOUT_SEC", 0)

    with client.websocket_connect("/dropbox/events") as websocket:
        websocket.receive_json()

        assert websocket.receive()["type"] == "websocket.close"
