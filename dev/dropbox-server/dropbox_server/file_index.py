"""Gives the files of a local directory Dropbox's ids, revisions and change log."""

import hashlib
import secrets
from contextlib import suppress
from pathlib import Path, PurePosixPath

from pydantic import BaseModel, TypeAdapter

Metadata = dict[str, object]


class IndexedFile(BaseModel, frozen=True):
    """A file as of one scan."""

    id: str
    path: str
    rev: str
    size: int

    def build_metadata(self) -> Metadata:
        """Return the file's listing entry."""
        return build_path_metadata("file", self.path) | {
            "id": self.id,
            "rev": self.rev,
            "size": self.size,
            "is_downloadable": True,
        }


files_adapter = TypeAdapter(dict[str, IndexedFile])


def build_path_metadata(tag: str, path: str) -> Metadata:
    """Return the fields that file, folder and deleted entries share."""
    return {
        ".tag": tag,
        "name": PurePosixPath(path).name,
        "path_display": path,
        "path_lower": path.lower(),
    }


def read_directory(directory: Path) -> dict[str, bytes]:
    """Return each file's content by Dropbox path, except editors' temporary files."""
    contents = {}
    for file_path in sorted(directory.rglob("*")):
        if file_path.name.startswith(".") or file_path.name.endswith(("~", ".tmp")):
            continue
        # Skips directories, and files that were deleted during the scan.
        with suppress(OSError):
            path = f"/{file_path.relative_to(directory).as_posix()}"
            contents[path] = file_path.read_bytes()
    return contents


class FileIndex:
    """The files of `directory`. Ids survive a restart; the change log does not."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory
        self.change_log_id = secrets.token_hex(8)
        self.change_log: list[Metadata] = []
        self.files_by_path: dict[str, IndexedFile] = {}
        # Some editors remove a file for a moment while they save it.
        self._removed_files_by_path: dict[str, IndexedFile] = {}
        self._state_path = directory.with_name(f"{directory.name}-index.json")
        if self._state_path.exists():
            self.files_by_path = files_adapter.validate_json(
                self._state_path.read_bytes()
            )

    def scan_directory(self) -> None:
        """Append the changes since the previous scan to `change_log`."""
        previous_files = self.files_by_path
        files = self._identify_files(read_directory(self.directory))
        if files == previous_files:
            return
        self.change_log += [
            build_path_metadata("deleted", path)
            for path in self._find_deleted_roots(previous_files.keys() - files.keys())
        ]
        self.change_log += [
            file.build_metadata()
            for file in files.values()
            if file != previous_files.get(file.path)
        ]
        self.files_by_path = files
        self._state_path.parent.mkdir(parents=True, exist_ok=True)
        self._state_path.write_bytes(files_adapter.dump_json(files))

    def list_entries(self) -> list[Metadata]:
        """Return an entry for each file and for each directory that holds one."""
        directories = {
            str(parent)
            for path in self.files_by_path
            for parent in PurePosixPath(path).parents[:-1]
        }
        return [
            *(build_path_metadata("folder", path) for path in sorted(directories)),
            *(file.build_metadata() for file in self.files_by_path.values()),
        ]

    def find_file(self, reference: str) -> IndexedFile | None:
        """Return the file that a path, an `id:` or a `rev:` refers to."""
        for file in self.files_by_path.values():
            if reference.lower() in {file.path.lower(), file.id, f"rev:{file.rev}"}:
                return file
        return None

    def get_local_path(self, path: str) -> Path:
        """Return the location on disk of the Dropbox `path`."""
        return self.directory / path.removeprefix("/")

    def _identify_files(self, contents: dict[str, bytes]) -> dict[str, IndexedFile]:
        """Match an edited file by its path and a renamed file by its content.

        Inodes would not do: editors save by replacing the file.
        """
        missing_files_by_rev = {
            file.rev: file
            for file in self.files_by_path.values()
            if file.path not in contents
        }
        files = {}
        for path, content in contents.items():
            rev = hashlib.sha256(content).hexdigest()[:16]
            match = (
                self.files_by_path.get(path)
                or missing_files_by_rev.pop(rev, None)
                or self._removed_files_by_path.pop(path, None)
            )
            file_id = match.id if match else f"id:{secrets.token_hex(8)}"
            files[path] = IndexedFile(id=file_id, path=path, rev=rev, size=len(content))
        for file in missing_files_by_rev.values():
            self._removed_files_by_path[file.path] = file
        return files

    def _find_deleted_roots(self, deleted_paths: set[str]) -> list[str]:
        """Report a deleted directory once, in place of its files."""
        roots = set()
        for path in deleted_paths:
            deleted_parents = [
                str(parent)
                for parent in PurePosixPath(path).parents[:-1]
                if not self.get_local_path(str(parent)).exists()
            ]
            roots.add(deleted_parents[-1] if deleted_parents else path)
        return sorted(roots)
