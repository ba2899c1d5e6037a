"""What the server must not store, log, send or hold."""

import logging

import jwt
import pytest
from fastapi import Response

from obiter.database import Base
from tests.support.database import expire_rows
from tests.support.dropbox import (
    DOWNLOAD_PATH,
    LISTING_PATH,
    LONGPOLL_PATH,
    REVOKE_PATH,
    TOKEN_PATH,
    connect_dropbox,
    download_file,
    list_changes,
)


def run_sync_with_failures(client, dropbox, dropbox_directory):
    """Connect, list and download; return the texts that must stay private."""
    (dropbox_directory / "private-name.txt").write_text("private content")
    token = connect_dropbox(client).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    cursor = list_changes(client).json()["cursor"]
    download_file(client, "/private-name.txt").raise_for_status()
    dropbox.queue_response(LISTING_PATH, Response('{"entries": "private-name.txt"}'))
    dropbox.queue_response(DOWNLOAD_PATH, Response("Bad path private-name.txt", 400))
    list_changes(client)
    download_file(client, "/private-name.txt")
    return [
        "private-name",
        "private content",
        "student@",
        token,
        cursor,
        dropbox.get_grant_id(),
    ]


def test_database_holds_no_private_text(client, dropbox, dropbox_directory, connection):
    private_texts = run_sync_with_failures(client, dropbox, dropbox_directory)

    rows = [
        connection.execute(f"TABLE {name}").fetchall() for name in Base.metadata.tables
    ]

    assert [text for text in private_texts if text in str(rows)] == []


def test_log_holds_no_private_text(client, dropbox, dropbox_directory, caplog):
    caplog.set_level(logging.INFO)

    private_texts = run_sync_with_failures(client, dropbox, dropbox_directory)

    assert [text for text in private_texts if text in caplog.text] == []


def test_app_receives_no_dropbox_token(client, dropbox):
    link = connect_dropbox(client).json()

    claims = jwt.decode(link["token"], options={"verify_signature": False})

    assert dropbox.get_grant_id() not in str([link, claims])


@pytest.mark.parametrize(
    "path", [TOKEN_PATH, LISTING_PATH, DOWNLOAD_PATH, LONGPOLL_PATH, REVOKE_PATH]
)
def test_no_database_connection_is_held_during_a_dropbox_request(
    linked_client, link_token, dropbox, connection, path
):
    pool = linked_client.app_state["database"].kw["bind"].pool
    checked_out_counts = []

    async def record_pool_usage(scope, receive, send):
        checked_out_counts.append(pool.checkedout())
        await dropbox.stand_in(scope, receive, send)

    dropbox.queue_response(path, record_pool_usage)
    expire_rows(connection, "dropbox_links", "access_token_expires_at")

    list_changes(linked_client)
    download_file(linked_client, "/Torts.txt")
    with linked_client.websocket_connect("/dropbox/events") as websocket:
        websocket.send_json({"token": link_token, "cursor": "malformed"})
        websocket.receive_json()
    linked_client.delete("/dropbox/link")

    assert checked_out_counts == [0]
