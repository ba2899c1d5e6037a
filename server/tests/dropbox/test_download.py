"""`POST /dropbox/download`."""

import httpx2
import pytest
from fastapi import Response

from obiter.app import create_app
from tests.support.dropbox import DOWNLOAD_PATH, download_file, list_changes
from tests.support.responses import get_error
from tests.support.servers import WAIT_TIMEOUT_SEC, serve_app

MAX_FILE_BYTES = 5 * 1024 * 1024


def test_passes_bytes_through_unchanged(linked_client, dropbox_directory):
    (dropbox_directory / "Torts.txt").write_bytes(b"\xff\xfeD\x00\r\x00\n\x00")

    response = download_file(linked_client, "/Torts.txt")

    assert response.content == b"\xff\xfeD\x00\r\x00\n\x00"


@pytest.mark.parametrize("name", ["Torts § 2.txt", "π v. Δ 📚.txt", "100% 'a'.txt"])
def test_downloads_a_path_with_special_characters(
    linked_client, dropbox_directory, name
):
    (dropbox_directory / name).write_text("Duty")

    assert download_file(linked_client, f"/{name}").content == b"Duty"


@pytest.mark.parametrize("template", ["{pathLower}", "{id}", "rev:{revision}"])
def test_accepts_each_reference_of_an_entry(linked_client, dropbox_directory, template):
    (dropbox_directory / "Torts.txt").write_text("Duty")
    [entry] = list_changes(linked_client).json()["entries"]

    assert download_file(linked_client, template.format(**entry)).content == b"Duty"


def test_downloads_a_file_at_the_size_limit(linked_client, dropbox_directory):
    (dropbox_directory / "Torts.txt").write_bytes(bytes(MAX_FILE_BYTES))

    assert len(download_file(linked_client, "/Torts.txt").content) == MAX_FILE_BYTES


def test_refuses_a_file_over_the_size_limit(linked_client, dropbox_directory):
    (dropbox_directory / "Torts.txt").write_bytes(bytes(MAX_FILE_BYTES + 1))

    response = download_file(linked_client, "/Torts.txt")

    assert get_error(response) == (409, "file_too_large")


def test_reports_a_missing_file(linked_client):
    response = download_file(linked_client, "/Torts.txt")

    assert get_error(response) == (404, "file_not_found")


@pytest.mark.parametrize("tags", [["unsupported_file"], ["path", "restricted_content"]])
def test_reports_a_file_that_dropbox_refuses(linked_client, dropbox, tags):
    dropbox.queue_error(DOWNLOAD_PATH, 409, *tags)

    response = download_file(linked_client, "/Torts.txt")

    assert get_error(response) == (409, "file_not_downloadable")


@pytest.mark.parametrize("body", [b"Du", b"Duty and breach"])
def test_aborts_a_body_that_differs_from_its_size(
    linked_client, dropbox, settings, body
):
    upstream_response = Response(body, headers={"Dropbox-API-Result": '{"size": 4}'})
    dropbox.queue_response(DOWNLOAD_PATH, upstream_response)

    with (
        serve_app(create_app(settings)) as url,
        httpx2.Client(
            base_url=url, headers=linked_client.headers, timeout=WAIT_TIMEOUT_SEC
        ) as client,
        pytest.raises(httpx2.RemoteProtocolError),
    ):
        download_file(client, "/Torts.txt")
