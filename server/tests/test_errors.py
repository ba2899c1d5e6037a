"""The error shape and CORS."""

import pytest
from fastapi.testclient import TestClient

from obiter.app import create_app
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json() == {
        "code": "not_found",
        "message": "Not Found",
    }


def test_wrong_method_has_the_error_shape(client):
    assert get_error(client.put("/tutorials")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[]", rb'{"appSecret": "\ud800", "completionCode": "code"}'],
)
def test_malformed_body_is_an_invalid_request(client, body):
    response = client.post("/dropbox/link", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_validation_message_names_the_field_without_values(client):
    response = client.post("/dropbox/link", json={"appSecret": "secret-value"})

    assert response.json()["message"] == "body.completionCode: Field required"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_has_the_error_shape(client, is_chunked):
    body = b" " * 70_000
    content = iter([body]) if is_chunked else body

    response = client.post("/dropbox/link", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_unexpected_exception_hides_its_cause(settings):
    app = create_app(settings)
    app.get("/failure")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {
        "code": "internal_error",
        "message": "Internal server error",
    }


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("http://localhost:5173", 200), ("https://other.example", 400)],
)
def test_cors_allows_only_configured_origins(create_client, origin, expected_status):
    client = create_client(cors_origins=["http://localhost:5173"])

    response = client.options(
        "/dropbox/changes",
        headers={
            "Origin": origin,
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "authorization,content-type",
        },
    )

    assert response.status_code == expected_status
