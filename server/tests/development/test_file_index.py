"""File ids in the Dropbox stand-in."""

import pytest

from dropbox_server.file_index import FileIndex


@pytest.fixture
def file_index(dropbox_directory):
    file_index = FileIndex(dropbox_directory)
    (dropbox_directory / "Torts.txt").write_text("Duty")
    return file_index


def scan_file_id(file_index, path):
    file_index.scan_directory()
    return file_index.find_file(path).id


def test_id_survives_a_save_that_replaces_the_file(file_index, dropbox_directory):
    original_id = scan_file_id(file_index, "/Torts.txt")
    temporary_path = dropbox_directory / "Torts.txt.new"
    temporary_path.write_text("Breach")
    file_index.scan_directory()

    temporary_path.replace(dropbox_directory / "Torts.txt")

    assert scan_file_id(file_index, "/Torts.txt") == original_id


def test_id_survives_a_save_that_first_moves_the_file(file_index, dropbox_directory):
    original_id = scan_file_id(file_index, "/Torts.txt")
    (dropbox_directory / "Torts.txt").rename(dropbox_directory / "Torts.txt~")
    file_index.scan_directory()

    (dropbox_directory / "Torts.txt").write_text("Breach")

    assert scan_file_id(file_index, "/Torts.txt") == original_id


def test_id_survives_a_restart(file_index, dropbox_directory):
    original_id = scan_file_id(file_index, "/Torts.txt")

    assert scan_file_id(FileIndex(dropbox_directory), "/Torts.txt") == original_id


def test_copy_has_its_own_id(file_index, dropbox_directory):
    original_id = scan_file_id(file_index, "/Torts.txt")

    (dropbox_directory / "Copy.txt").write_text("Duty")

    assert scan_file_id(file_index, "/Copy.txt") != original_id


def test_new_file_at_a_renamed_path_has_its_own_id(file_index, dropbox_directory):
    original_id = scan_file_id(file_index, "/Torts.txt")
    (dropbox_directory / "Torts.txt").rename(dropbox_directory / "Old.txt")
    file_index.scan_directory()

    (dropbox_directory / "Torts.txt").write_text("Breach")

    assert scan_file_id(file_index, "/Torts.txt") != original_id
