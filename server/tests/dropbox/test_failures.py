"""Rate limits, server errors and timeouts at Dropbox."""

import pytest
from fastapi import Response
from fastapi.responses import JSONResponse

from tests.support.database import expire_rows
from tests.support.dropbox import (
    LISTING_PATH,
    TOKEN_PATH,
    list_changes,
    wait_for_disconnect,
)
from tests.support.responses import get_error


@pytest.fixture(params=[LISTING_PATH, TOKEN_PATH])
def failing_path(request, linked_client, connection):
    """Each route that a listing calls when its access token needs a refresh."""
    expire_rows(connection, "dropbox_links", "access_token_expires_at")
    return request.param


@pytest.mark.parametrize("status_code", [429, 500, 503])
def test_retries_a_transient_failure(linked_client, dropbox, failing_path, status_code):
    failure = Response("Try later", status_code, {"Retry-After": "0"})
    dropbox.queue_response(failing_path, failure)

    assert list_changes(linked_client).status_code == 200


def test_lasting_5xx_does_not_expire_the_link(linked_client, dropbox, failing_path):
    dropbox.queue_response(failing_path, Response(status_code=503), count=3)

    assert get_error(list_changes(linked_client)) == (502, "dropbox_unavailable")
    assert list_changes(linked_client).status_code == 200


@pytest.mark.parametrize("status_code", [400, 403])
def test_does_not_retry_a_rejection(linked_client, dropbox, failing_path, status_code):
    dropbox.queue_response(failing_path, Response("Rejected", status_code))

    assert get_error(list_changes(linked_client)) == (502, "dropbox_unavailable")


@pytest.mark.parametrize(
    "failure",
    [
        Response("Too many requests", 429, {"Retry-After": "300"}),
        JSONResponse({"error": {"retry_after": 300}}, 429),
    ],
    ids=["header", "body"],
)
def test_passes_on_a_long_retry_after(linked_client, dropbox, failing_path, failure):
    dropbox.queue_response(failing_path, failure)

    response = list_changes(linked_client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "300"


def test_reports_a_timeout(linked_client, create_client, dropbox, failing_path):
    client = create_client({"timeout_sec": 0.02}, linked_client.headers)
    dropbox.queue_response(failing_path, wait_for_disconnect, count=3)

    assert get_error(list_changes(client)) == (502, "dropbox_unavailable")


@pytest.mark.parametrize("body", ["<html>", "{}", "null"])
def test_reports_a_malformed_result(linked_client, dropbox, failing_path, body):
    dropbox.queue_response(failing_path, Response(body))

    assert get_error(list_changes(linked_client)) == (502, "dropbox_unavailable")
