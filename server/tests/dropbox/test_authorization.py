"""The authorization flow."""

from unittest.mock import ANY

import httpx2
import pytest
from fastapi import Response

from dropbox_server.grants import build_invalid_grant_error
from tests.support.database import count_rows, expire_rows
from tests.support.dropbox import (
    TOKEN_PATH,
    begin_authorization,
    complete_authorization,
    connect_dropbox,
    obtain_completion_code,
    submit_consent,
)
from tests.support.responses import get_error

FAILURE_REDIRECT_URL = "obiter://dropbox?error=authorization_failed"


@pytest.fixture
def authorization(client):
    return begin_authorization(client).json()


def test_link_describes_the_account_and_directory(client):
    assert connect_dropbox(client).json() == {
        "token": ANY,
        "accountId": "dbid:test-student",
        "accountLabel": "student@example.com",
        "directoryLabel": "Apps/Obiter",
    }


def test_requests_offline_read_only_access_with_pkce(authorization):
    assert dict(httpx2.URL(authorization["authorizationUrl"]).params) == {
        "response_type": "code",
        "client_id": "test-app-key",
        "redirect_uri": "https://api.example.com/dropbox/callback",
        "scope": "account_info.read files.metadata.read files.content.read",
        "token_access_type": "offline",
        "code_challenge_method": "S256",
        "code_challenge": ANY,
        "state": ANY,
    }


def test_redirects_to_the_named_target(create_client):
    client = create_client(
        {"redirect_targets": {"web.v2": "http://localhost/done?a=1"}}
    )
    callback_url = submit_consent(begin_authorization(client, "web.v2").json())

    redirect_url = client.get(callback_url).headers["Location"]

    assert redirect_url.startswith("http://localhost/done?a=1&code=")


def test_refuses_a_target_that_is_not_configured(client):
    response = begin_authorization(client, "https://other.example")

    assert get_error(response) == (422, "invalid_request")


def test_reports_a_declined_consent(client, authorization):
    response = client.get(submit_consent(authorization, "cancel"))

    assert response.headers["Location"] == "obiter://dropbox?error=access_denied"


def test_replayed_state_gives_no_code(client, authorization):
    callback_url = submit_consent(authorization)
    client.get(callback_url)

    assert client.get(callback_url).headers["Location"] == FAILURE_REDIRECT_URL


def test_expired_state_gives_no_code(client, authorization, connection):
    expire_rows(connection, "dropbox_authorizations")

    response = client.get(submit_consent(authorization))

    assert response.headers["Location"] == FAILURE_REDIRECT_URL


def test_unknown_state_gives_no_code(client):
    response = client.get("/dropbox/callback?state=app.unknown&code=code")

    assert response.headers["Location"] == FAILURE_REDIRECT_URL


def test_intercepted_redirect_gives_no_link(client, authorization):
    intercepted_code = obtain_completion_code(client, authorization)
    other_authorization = begin_authorization(client).json()

    response = complete_authorization(client, other_authorization, intercepted_code)

    assert get_error(response) == (400, "authorization_failed")


def test_consent_link_sent_to_someone_else_gives_no_link(client, authorization):
    client.get(submit_consent(authorization))
    # The sender knows the app secret and the consent URL, but not the redirect.
    state = httpx2.URL(authorization["authorizationUrl"]).params["state"]

    response = complete_authorization(client, authorization, state)

    assert get_error(response) == (400, "authorization_failed")


def test_completion_code_works_once(client, authorization):
    code = obtain_completion_code(client, authorization)
    complete_authorization(client, authorization, code).raise_for_status()

    response = complete_authorization(client, authorization, code)

    assert get_error(response) == (400, "authorization_failed")


def test_completion_code_expires(client, authorization, connection):
    code = obtain_completion_code(client, authorization)
    expire_rows(connection, "dropbox_authorizations")

    response = complete_authorization(client, authorization, code)

    assert get_error(response) == (400, "authorization_failed")


def test_code_that_dropbox_refuses_fails_the_authorization(client, dropbox):
    dropbox.queue_response(TOKEN_PATH, build_invalid_grant_error().response)

    assert get_error(connect_dropbox(client)) == (400, "authorization_failed")


def test_failed_account_lookup_leaves_no_link(client, dropbox, connection):
    dropbox.queue_response("/2/users/get_current_account", Response(status_code=403))

    response = connect_dropbox(client)

    assert get_error(response) == (502, "dropbox_unavailable")
    assert count_rows(connection, "dropbox_links") == 0


def test_reports_that_dropbox_is_not_configured(create_client):
    response = begin_authorization(create_client(dropbox=None))

    assert get_error(response) == (503, "dropbox_not_configured")
