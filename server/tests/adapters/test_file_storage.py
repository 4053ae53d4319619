import errno
from datetime import UTC, datetime, timedelta
from io import BytesIO
from unittest.mock import patch

import pytest

from zaguan.adapters.file_storage import FileStorage, StorageUnavailableError


@pytest.fixture
def storage(tmp_path):
    return FileStorage(tmp_path)


def list_paths(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


async def test_saved_file_is_stored_byte_for_byte(storage):
    key = await storage.save_file(BytesIO(b"\x00content\r\n"))

    assert storage.get_path(key).read_bytes() == b"\x00content\r\n"


async def test_listing_has_published_files_only(storage):
    key = await storage.save_file(BytesIO(b"published"))

    async with storage.stage_file(BytesIO(b"staged")):
        assert [file.key for file in storage.list_files()] == [key]


async def test_staged_file_that_is_not_published_is_deleted(storage, tmp_path):
    async with storage.stage_file(BytesIO(b"content")):
        pass

    assert list_paths(tmp_path) == []


async def test_failed_flush_publishes_nothing(storage, tmp_path):
    with (
        patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")),
        pytest.raises(StorageUnavailableError),
    ):
        await storage.save_file(BytesIO(b"content"))

    assert list_paths(tmp_path) == []


async def test_deleting_twice_is_not_an_error(storage):
    key = await storage.save_file(BytesIO(b"content"))

    await storage.delete_file(key)
    await storage.delete_file(key)

    assert not storage.get_path(key).exists()


@pytest.mark.parametrize(("cutoff_offset_hours", "expected_exists"), [(-1, True), (1, False)])
async def test_only_staged_files_older_than_the_cutoff_are_deleted(
    storage, cutoff_offset_hours, expected_exists
):
    async with storage.stage_file(BytesIO(b"content")) as staged_path:
        cutoff = datetime.now(UTC) + timedelta(hours=cutoff_offset_hours)
        storage.delete_staged_files(modified_before=cutoff)

        assert staged_path.exists() is expected_exists


def test_key_cannot_name_a_path_outside_the_directory(storage):
    with pytest.raises(ValueError, match="key must match"):
        storage.get_path("../settings")
