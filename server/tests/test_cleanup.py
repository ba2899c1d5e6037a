"""The periodic cleanup job."""

import asyncio

import pytest

from obiter.jobs import delete_expired_records
from tests.support.database import count_rows, expire_rows
from tests.support.dropbox import begin_authorization, connect_dropbox
from tests.support.tutorials import get_upload, upload_tutorial

EXPIRING_TABLES = ["dropbox_authorizations", "dropbox_links", "rate_limit_windows"]


@pytest.fixture
def expiring_rows(client):
    connect_dropbox(client)
    begin_authorization(client)


@pytest.mark.parametrize("table_name", EXPIRING_TABLES)
def test_deletes_expired_rows(expiring_rows, connection, settings, table_name):
    expire_rows(connection, table_name)

    asyncio.run(delete_expired_records(settings))

    assert count_rows(connection, table_name) == 0


def test_keeps_unexpired_rows(expiring_rows, connection, settings):
    asyncio.run(delete_expired_records(settings))

    assert [count_rows(connection, name) for name in EXPIRING_TABLES] == [1, 1, 1]


def test_revokes_an_expired_link(expiring_rows, connection, settings, dropbox):
    expire_rows(connection, "dropbox_links")

    asyncio.run(delete_expired_records(settings))

    assert dropbox.get_revoked_grant_ids() == {dropbox.get_grant_id()}


def test_fails_an_upload_whose_job_was_lost(client, connection, settings):
    upload_id = upload_tutorial(client).json()["id"]
    expire_rows(connection, "tutorial_uploads", "created_at")

    asyncio.run(delete_expired_records(settings))

    assert get_upload(client, upload_id)["status"] == "failed"


def test_keeps_a_recent_upload_pending(client, settings):
    upload_id = upload_tutorial(client).json()["id"]

    asyncio.run(delete_expired_records(settings))

    assert get_upload(client, upload_id)["status"] == "pending"
