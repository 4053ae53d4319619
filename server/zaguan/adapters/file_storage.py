"""Stores uploaded files on the server's own volume."""

import asyncio
import os
import re
import secrets
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO

from zaguan.core.errors import ServiceUnavailableError

STORAGE_KEY_PATTERN = r"^[0-9a-f]{32}$"
_STAGING_DIRECTORY_NAME = "staging"


class StorageUnavailableError(ServiceUnavailableError):
    """The volume refused a write because it is full, read-only or not mounted."""

    def __init__(self, detail: str) -> None:
        super().__init__(
            detail,
            code="storage_unavailable",
            user_message="El servidor no puede guardar archivos por ahora. Intenta más tarde.",
            headers={"Retry-After": "60"},
        )


@dataclass(frozen=True)
class StoredFile:
    key: str
    modified_at: datetime


class FileStorage:
    """Keeps each file at `<directory>/<first two characters of its key>/<key>`.

    A file is written to a staging directory and then renamed, so a key never names a partial file.
    """

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._staging_directory = directory / _STAGING_DIRECTORY_NAME

    def get_path(self, key: str) -> Path:
        if not re.fullmatch(STORAGE_KEY_PATTERN, key):
            raise ValueError(f"key must match {STORAGE_KEY_PATTERN}, got {key!r}")
        return self._directory / key[:2] / key

    @asynccontextmanager
    async def stage_file(self, source: BinaryIO) -> AsyncIterator[Path]:
        """Copy `source` to a staging path, which is deleted on exit unless it was published."""
        staged_path = self._staging_directory / secrets.token_hex(16)
        try:
            await asyncio.to_thread(_write_file, source, staged_path)
            yield staged_path
        finally:
            # A read-only volume refuses even this; `delete_staged_files` collects what remains.
            with suppress(OSError):
                staged_path.unlink()

    async def publish_file(self, staged_path: Path) -> str:
        """Make a staged file durable and return its key. Commit the key's row afterwards."""
        key = staged_path.name
        await asyncio.to_thread(_move_durably, staged_path, self.get_path(key))
        return key

    async def save_file(self, source: BinaryIO) -> str:
        """Store `source` durably and return its key."""
        async with self.stage_file(source) as staged_path:
            return await self.publish_file(staged_path)

    async def delete_file(self, key: str) -> None:
        with translate_write_errors():
            await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    def list_files(self) -> Iterator[StoredFile]:
        """Yield every published file. Blocks, so it belongs in a job."""
        for path, modified_at in _list_modification_times(self._directory, "??/*"):
            if re.fullmatch(STORAGE_KEY_PATTERN, path.name):
                yield StoredFile(key=path.name, modified_at=modified_at)

    def delete_staged_files(self, *, modified_before: datetime) -> None:
        """Delete the staged files that a killed process left. Blocks, so it belongs in a job."""
        for path, modified_at in _list_modification_times(self._staging_directory, "*"):
            if modified_at < modified_before:
                path.unlink(missing_ok=True)


@contextmanager
def translate_write_errors() -> Iterator[None]:
    """Raise `StorageUnavailableError` in place of an `OSError`."""
    try:
        yield
    except OSError as error:
        raise StorageUnavailableError(f"storage write failed: {error.strerror}") from error


def _write_file(source: BinaryIO, path: Path) -> None:
    with translate_write_errors():
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        with path.open("xb") as destination:
            shutil.copyfileobj(source, destination)
        # Flushing now keeps `publish_file` short, and its caller holds a row lock.
        _flush_to_disk(path)


def _move_durably(source_path: Path, destination_path: Path) -> None:
    with translate_write_errors():
        _flush_to_disk(source_path)
        destination_path.parent.mkdir(mode=0o700, exist_ok=True)
        source_path.rename(destination_path)
        _flush_to_disk(destination_path.parent)
        _flush_to_disk(destination_path.parent.parent)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _list_modification_times(directory: Path, pattern: str) -> Iterator[tuple[Path, datetime]]:
    for path in directory.glob(pattern):
        # Another process may publish or delete the file between the listing and the stat call.
        with suppress(FileNotFoundError):
            yield path, datetime.fromtimestamp(path.stat().st_mtime, UTC)
