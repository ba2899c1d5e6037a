"""Fixtures: a temporary PostgreSQL database, the API and the Dropbox stand-in."""

import asyncio
import os
from contextlib import ExitStack
from uuid import UUID

import psycopg
import pytest
from cryptography.fernet import Fernet
from fastapi.testclient import TestClient

import dropbox_server.app
from database_admin import create_temporary_database
from obiter.app import create_app
from obiter.database import Base
from obiter.jobs import publish_tutorial
from obiter.settings import Settings
from tests.support.dropbox import DropboxProxy, connect_dropbox
from tests.support.servers import WAIT_TIMEOUT_SEC, serve_app
from tests.support.tutorials import OPERATOR_TOKEN, get_upload, upload_tutorial


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(autouse=True)
def connection(database_url):
    """A direct connection to the test database, whose tables start empty."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table_name in Base.metadata.tables:
            connection.execute(f"DELETE FROM {table_name}")
        yield connection


@pytest.fixture(scope="session", autouse=True)
def clear_settings_variables():
    """Keep the developer's own settings, such as an SMTP server, out of the tests."""
    for name in os.environ.keys() - {"DATABASE_URL"}:
        if name.lower().split("__")[0] in Settings.model_fields:
            del os.environ[name]


@pytest.fixture(scope="session")
def dropbox_proxy():
    proxy = DropboxProxy()
    with serve_app(proxy) as url:
        proxy.url = url
        yield proxy


@pytest.fixture
def dropbox_directory(tmp_path):
    return tmp_path / "dropbox"


@pytest.fixture
def dropbox(dropbox_proxy, dropbox_directory):
    dropbox_proxy.reset(dropbox_server.app.create_app(dropbox_directory))
    return dropbox_proxy


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def settings(database_url, media_directory, dropbox):
    return Settings(
        database_url=database_url,
        public_url="https://api.example.com",
        media_directory=media_directory,
        operator_token=OPERATOR_TOKEN,
        token_signing_key="test-signing-key-0123456789abcdef",
        token_encryption_key=Fernet.generate_key().decode(),
        dropbox={
            "app_key": "test-app-key",
            "timeout_sec": WAIT_TIMEOUT_SEC,
            "retry_delay_sec": 0.001,
            "web_url": dropbox.url,
            "api_url": dropbox.url,
            "content_url": dropbox.url,
            "notify_url": dropbox.url,
        },
    )


@pytest.fixture
def create_client(settings):
    """Start another API instance, with some settings replaced."""
    with ExitStack() as stack:

        def create_client(dropbox_overrides=None, headers=None, **overrides):
            dropbox = settings.dropbox.model_copy(update=dropbox_overrides)
            app = create_app(
                settings.model_copy(update={"dropbox": dropbox} | overrides)
            )
            client = TestClient(app, headers=headers, follow_redirects=False)
            return stack.enter_context(client)

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def link_token(client):
    return connect_dropbox(client).json()["token"]


@pytest.fixture
def linked_client(client, link_token):
    client.headers["Authorization"] = f"Bearer {link_token}"
    return client


@pytest.fixture
def run_publish_job(settings):
    return lambda upload_id: asyncio.run(publish_tutorial(settings, UUID(upload_id)))


@pytest.fixture
def publish_video(client, run_publish_job):
    """Upload a video, run its job in this process and return the upload's state."""

    def publish_video(video=None, **fields):
        upload_id = upload_tutorial(client, video, **fields).json()["id"]
        run_publish_job(upload_id)
        return get_upload(client, upload_id)

    return publish_video
