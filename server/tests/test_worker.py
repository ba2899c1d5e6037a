"""Jobs through a real Celery worker, the PostgreSQL broker and an SMTP server."""

import email.policy
import os
import queue
import subprocess
import sys

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from cryptography.fernet import Fernet

from obiter.job_queue import create_job_queue
from tests.support.database import count_rows, expire_rows, terminate_other_connections
from tests.support.dropbox import begin_authorization
from tests.support.servers import WAIT_TIMEOUT_SEC, find_free_port, wait_until
from tests.support.tutorials import list_titles, upload_tutorial


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        self._messages = queue.Queue()

    def handle_message(self, message):
        self._messages.put(message.as_bytes())

    def wait_for_mail(self):
        content = self._messages.get(timeout=WAIT_TIMEOUT_SEC)
        return email.message_from_bytes(content, policy=email.policy.default)


@pytest.fixture(scope="module")
def inbox():
    inbox = Inbox()
    controller = Controller(
        inbox, "127.0.0.1", inbox.port, ready_timeout=WAIT_TIMEOUT_SEC
    )
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture(scope="module")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="module", autouse=True)
def worker(database_url, media_directory, inbox):
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": "https://api.example.com",
        "MEDIA_DIRECTORY": str(media_directory),
        "OPERATOR_TOKEN": "o" * 32,
        "TOKEN_SIGNING_KEY": "s" * 32,
        "TOKEN_ENCRYPTION_KEY": Fernet.generate_key().decode(),
        "SMTP__HOST": "127.0.0.1",
        "SMTP__PORT": str(inbox.port),
        "SMTP__SECURITY": "none",
        "SMTP__SENDER": "server@example.com",
        "SMTP__RECIPIENT": "operator@example.com",
    }
    arguments = ["-m", "celery", "--app=obiter.worker", "worker", "--concurrency=1"]
    with subprocess.Popen([sys.executable, *arguments], env=environment) as process:
        yield process
        process.terminate()


def test_upload_is_listed_when_the_operator_receives_the_mail(client, inbox):
    upload_tutorial(client)

    mail = inbox.wait_for_mail()

    assert mail["To"].addresses[0].addr_spec == "operator@example.com"
    assert mail["Subject"] == "Obiter tutorial t1: published"
    assert list_titles(client) == ["Getting started"]


def test_mail_gives_the_reason_for_a_failure(client, inbox):
    upload_tutorial(client, video=b"not a video")

    body = inbox.wait_for_mail().get_body().get_content()

    assert "Reason: The file cannot be processed as MP4" in body


def test_mail_holds_the_title_as_plain_text(client, inbox):
    upload_tutorial(client, title="π v. Δ <b> {{ 1 }}")

    body = inbox.wait_for_mail().get_body(["plain"]).get_content()

    assert body.splitlines()[0] == "Title: π v. Δ <b> {{ 1 }}"


def test_jobs_run_after_database_connections_are_dropped(client, connection, inbox):
    upload_tutorial(client, id="t1")
    inbox.wait_for_mail()

    terminate_other_connections(connection)
    upload_tutorial(client, id="t2")

    assert inbox.wait_for_mail()["Subject"] == "Obiter tutorial t2: published"


def test_scheduled_job_deletes_expired_authorizations(client, connection, settings):
    begin_authorization(client)
    expire_rows(connection, "dropbox_authorizations")
    job_queue = create_job_queue(settings)

    for entry in job_queue.conf.beat_schedule.values():
        job_queue.send_task(entry["task"])

    assert wait_until(lambda: count_rows(connection, "dropbox_authorizations") == 0)
