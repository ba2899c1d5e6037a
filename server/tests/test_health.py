"""Probes, and recovery from database failures."""

import pytest

from tests.support.database import terminate_other_connections
from tests.support.responses import get_error
from tests.support.servers import find_free_port


@pytest.fixture
def client_without_database(create_client):
    return create_client(database_url=f"postgresql://127.0.0.1:{find_free_port()}/none")


def test_is_ready_while_the_database_answers(client):
    assert client.get("/health/ready").json() == {"status": "ok"}


def test_is_live_while_the_database_is_down(client_without_database):
    assert client_without_database.get("/health/live").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health/ready", "/tutorials"])
def test_answers_503_while_the_database_is_down(client_without_database, path):
    assert get_error(client_without_database.get(path)) == (503, "service_unavailable")


def test_first_request_succeeds_after_connections_are_dropped(client, connection):
    client.get("/tutorials")

    terminate_other_connections(connection)

    assert client.get("/tutorials").status_code == 200
