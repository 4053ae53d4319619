"""Compares the storage directory with the rows that name its files."""

from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.adapters.file_storage import FileStorage
from zaguan.models.documents import DocumentFile


@dataclass(frozen=True)
class VerificationReport:
    file_count: int
    faulty_paths: list[Path]


async def verify_stored_files(
    session: AsyncSession, *, file_storage: FileStorage
) -> VerificationReport:
    """Read every file. Blocks, so it belongs in a command."""
    result = await session.execute(select(DocumentFile.storage_key, DocumentFile.size_bytes))
    size_by_path = {file_storage.get_path(key): size_bytes for key, size_bytes in result}
    await session.commit()
    faulty_paths = [path for path, size in size_by_path.items() if not _is_intact(path, size)]
    return VerificationReport(len(size_by_path), faulty_paths)


def _is_intact(path: Path, size_bytes: int) -> bool:
    try:
        return len(path.read_bytes()) == size_bytes
    except OSError:
        return False
