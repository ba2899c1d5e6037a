"""What the operator's routes accept."""

import http.client
from contextlib import closing

import pytest

from obiter.app import create_app
from tests.support.responses import get_error
from tests.support.servers import WAIT_TIMEOUT_SEC, find_free_port, serve_app
from tests.support.tutorials import (
    OPERATOR_TOKEN,
    list_media_files,
    list_titles,
    upload_tutorial,
)


def test_upload_is_accepted_as_pending(client):
    response = upload_tutorial(client)

    assert (response.status_code, response.json()["status"]) == (202, "pending")


def test_pending_upload_is_not_listed(client):
    upload_tutorial(client)

    assert list_titles(client) == []


@pytest.mark.parametrize("authorization", [b"", b"Bearer wrong", b"Bearer \xe9"])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/operator/uploads"),
        ("GET", "/operator/uploads/1"),
        ("DELETE", "/operator/tutorials/t1"),
    ],
)
def test_route_needs_the_operator_token(client, method, path, authorization):
    response = client.request(method, path, headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("token", "content_length", "expected_status"),
    [("wrong", 1000, 401), (OPERATOR_TOKEN, 10**9, 413)],
)
def test_upload_is_refused_before_its_body_is_sent(
    settings, token, content_length, expected_status
):
    headers = {
        "Authorization": f"Bearer {token}",
        "Content-Type": "multipart/form-data; boundary=boundary",
        "Content-Length": content_length,
    }
    with serve_app(create_app(settings)) as url:
        host = url.removeprefix("http://")
        with closing(
            http.client.HTTPConnection(host, timeout=WAIT_TIMEOUT_SEC)
        ) as http_connection:
            http_connection.request("POST", "/operator/uploads", headers=headers)

            assert http_connection.getresponse().status == expected_status


def test_size_limit_comes_from_the_settings(create_client):
    client = create_client(max_upload_bytes=1000)

    assert get_error(upload_tutorial(client, bytes(1001))) == (413, "request_too_large")


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "../t1"},
        {"id": "t1\n"},
        {"title": " "},
        {"title": "a" * 121},
        {"title": "Torts\r\nBcc: other@example.com"},
        {"title": "Torts\x00"},
        {"order": -1},
        {"order": 2**31},
    ],
)
def test_invalid_field_is_refused(client, fields):
    assert get_error(upload_tutorial(client, **fields)) == (422, "invalid_request")


def test_upload_is_discarded_while_the_broker_is_down(create_client, settings):
    client = create_client(broker_url=f"redis://127.0.0.1:{find_free_port()}")

    response = upload_tutorial(client)

    assert get_error(response) == (503, "service_unavailable")
    assert list_media_files(settings) == []
