"""The app's token, Dropbox's tokens and disconnecting."""

import time

import jwt
import pytest
from cryptography.fernet import Fernet
from fastapi import Response
from pydantic import SecretStr

from tests.support.database import expire_rows
from tests.support.dropbox import (
    LISTING_PATH,
    REVOKE_PATH,
    TOKEN_PATH,
    connect_dropbox,
    list_changes,
)
from tests.support.responses import get_error


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def list_with_token(client, token):
    client.headers["Authorization"] = f"Bearer {token}"
    return list_changes(client)


@pytest.fixture
def sign_with_expiry(link_token, settings):
    key = jwt.Key.load(settings.token_signing_key.get_secret_value(), "HS256")
    return lambda expiry: jwt.encode(read_claims(link_token) | {"exp": expiry}, key)


def test_missing_token_is_refused(client):
    assert get_error(list_changes(client)) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_forged_token_is_refused(client, link_token, key, algorithm):
    forged_token = jwt.encode(read_claims(link_token), key, algorithm)

    assert get_error(list_with_token(client, forged_token)) == (401, "invalid_token")


def test_expired_token_is_refused(client, sign_with_expiry):
    expired_token = sign_with_expiry(time.time() - 1)

    assert get_error(list_with_token(client, expired_token)) == (401, "link_expired")


def test_listing_renews_the_token_for_180_days(client, sign_with_expiry):
    old_token = sign_with_expiry(time.time() + 3600)

    renewed_token = list_with_token(client, old_token).json()["renewedToken"]

    assert round((read_claims(renewed_token)["exp"] - time.time()) / 86_400) == 180


def test_renewed_token_is_accepted(linked_client):
    renewed_token = list_changes(linked_client).json()["renewedToken"]

    assert list_with_token(linked_client, renewed_token).status_code == 200


def test_expired_access_token_is_refreshed_once(linked_client, dropbox, connection):
    expire_rows(connection, "dropbox_links", "access_token_expires_at")
    dropbox.requests.clear()

    list_changes(linked_client).raise_for_status()
    list_changes(linked_client).raise_for_status()

    assert len(dropbox.requests[TOKEN_PATH]) == 1


def test_access_token_that_dropbox_calls_expired_is_refreshed(linked_client, dropbox):
    dropbox.queue_error(LISTING_PATH, 401, "expired_access_token")
    dropbox.requests.clear()

    list_changes(linked_client).raise_for_status()

    assert len(dropbox.requests[TOKEN_PATH]) == 1


def test_revoked_access_token_expires_the_link(linked_client, dropbox):
    dropbox.get_revoked_grant_ids().add(dropbox.get_grant_id())

    assert get_error(list_changes(linked_client)) == (401, "link_expired")


def test_invalid_grant_expires_the_link(linked_client, dropbox, connection):
    dropbox.get_revoked_grant_ids().add(dropbox.get_grant_id())
    expire_rows(connection, "dropbox_links", "access_token_expires_at")

    assert list_changes(linked_client).json() == {
        "code": "link_expired",
        "message": "Dropbox refused the token request: invalid_grant",
    }


def test_changed_encryption_key_expires_the_link(linked_client, create_client):
    new_key = SecretStr(Fernet.generate_key().decode())
    client = create_client(token_encryption_key=new_key, headers=linked_client.headers)

    assert get_error(list_changes(client)) == (401, "link_expired")


def test_disconnect_revokes_the_grant(linked_client, dropbox):
    linked_client.delete("/dropbox/link")

    assert dropbox.get_revoked_grant_ids() == {dropbox.get_grant_id()}


def test_disconnect_invalidates_the_token_while_dropbox_is_down(linked_client, dropbox):
    dropbox.queue_response(REVOKE_PATH, Response(status_code=503), count=3)

    linked_client.delete("/dropbox/link").raise_for_status()

    assert get_error(list_changes(linked_client)) == (401, "link_expired")


def test_disconnect_keeps_the_link_of_another_phone(linked_client):
    other_token = connect_dropbox(linked_client).json()["token"]

    linked_client.delete("/dropbox/link")

    assert list_with_token(linked_client, other_token).status_code == 200
