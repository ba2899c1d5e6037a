"""`POST /dropbox/changes`."""

import shutil
from unittest.mock import ANY

import pytest

from tests.support.dropbox import CONTINUE_PATH, list_changes
from tests.support.responses import get_error


@pytest.fixture
def outline_path(dropbox, dropbox_directory):
    path = dropbox_directory / "1L" / "Torts.txt"
    path.parent.mkdir()
    path.write_text("Duty")
    return path


@pytest.fixture
def first_listing(linked_client, outline_path):
    return list_changes(linked_client).json()


def test_first_listing_has_every_file_and_no_directory(first_listing):
    assert first_listing == {
        "entries": [
            {
                "type": "file",
                "id": ANY,
                "name": "Torts.txt",
                "path": "/1L/Torts.txt",
                "pathLower": "/1l/torts.txt",
                "revision": ANY,
                "sizeBytes": 4,
            }
        ],
        "cursor": ANY,
        "isReset": True,
        "renewedToken": ANY,
    }


def test_current_cursor_has_no_changes(linked_client, first_listing):
    listing = list_changes(linked_client, first_listing["cursor"]).json()

    assert (listing["entries"], listing["isReset"]) == ([], False)


def test_edit_gives_a_new_revision(linked_client, first_listing, outline_path):
    outline_path.write_text("Breach")

    [entry] = list_changes(linked_client, first_listing["cursor"]).json()["entries"]

    assert entry["revision"] != first_listing["entries"][0]["revision"]


def test_rename_is_a_deletion_and_the_same_id(
    linked_client, first_listing, outline_path
):
    outline_path.rename(outline_path.with_name("Torts II.txt"))

    listing = list_changes(linked_client, first_listing["cursor"]).json()

    deletion, file = listing["entries"]
    assert deletion == {"type": "deleted", "pathLower": "/1l/torts.txt"}
    assert file["id"] == first_listing["entries"][0]["id"]


def test_deleted_directory_is_one_entry(linked_client, first_listing, outline_path):
    shutil.rmtree(outline_path.parent)

    listing = list_changes(linked_client, first_listing["cursor"]).json()

    assert listing["entries"] == [{"type": "deleted", "pathLower": "/1l"}]


def test_joins_all_pages(linked_client, dropbox, dropbox_directory):
    names = [f"{index:02}.txt" for index in range(60)]
    for name in names:
        (dropbox_directory / name).write_text(name)

    entries = list_changes(linked_client).json()["entries"]

    assert [entry["name"] for entry in entries] == names
    assert len(dropbox.requests[CONTINUE_PATH]) == 2


def test_reset_cursor_gives_a_full_listing(linked_client, first_listing, dropbox):
    dropbox.queue_error(CONTINUE_PATH, 409, "reset")

    listing = list_changes(linked_client, first_listing["cursor"]).json()

    assert (listing["isReset"], listing["entries"]) == (True, first_listing["entries"])


def test_malformed_cursor_gives_a_full_listing(linked_client, first_listing):
    listing = list_changes(linked_client, "malformed").json()

    assert (listing["isReset"], listing["entries"]) == (True, first_listing["entries"])


def test_too_many_changes_give_a_full_listing(
    linked_client, first_listing, outline_path, create_client
):
    client = create_client({"max_listing_entries": 1}, linked_client.headers)
    outline_path.rename(outline_path.with_name("Torts II.txt"))

    listing = list_changes(client, first_listing["cursor"]).json()

    assert (listing["isReset"], len(listing["entries"])) == (True, 1)


def test_too_many_files_are_refused(linked_client, outline_path, create_client):
    client = create_client({"max_listing_entries": 1}, linked_client.headers)
    outline_path.with_name("Contracts.txt").write_text("Offer")

    assert get_error(list_changes(client)) == (409, "directory_too_large")
