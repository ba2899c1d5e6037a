"""The rate limit of the Dropbox routes that need no token."""

import pytest
from fastapi.testclient import TestClient

from obiter.rate_limit import get_client_network
from tests.support.database import expire_rows
from tests.support.dropbox import begin_authorization
from tests.support.responses import get_error


@pytest.fixture
def client_at_limit(create_client):
    client = create_client(rate_limit_per_minute=1)
    begin_authorization(client).raise_for_status()
    return client


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/dropbox/authorizations"),
        ("GET", "/dropbox/callback"),
        ("POST", "/dropbox/link"),
    ],
)
def test_request_over_the_limit_is_refused(client_at_limit, method, path):
    assert get_error(client_at_limit.request(method, path)) == (429, "rate_limited")


def test_refusal_says_when_to_retry(client_at_limit):
    response = begin_authorization(client_at_limit)

    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_limit_holds_across_api_instances(client_at_limit, create_client):
    other_instance = create_client(rate_limit_per_minute=1)

    assert begin_authorization(other_instance).status_code == 429


def test_limit_does_not_affect_another_address(client_at_limit):
    with TestClient(client_at_limit.app, client=("192.0.2.1", 1)) as other_client:
        assert begin_authorization(other_client).status_code == 201


def test_count_restarts_in_the_next_window(client_at_limit, connection):
    expire_rows(connection, "rate_limit_windows")

    assert begin_authorization(client_at_limit).status_code == 201


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_one_subscriber_is_one_client(host, expected_network):
    assert get_client_network(host) == expected_network
