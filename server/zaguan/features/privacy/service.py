"""Export and erasure of one client, deleted or not, for the operator's privacy requests."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any
from uuid import UUID
from zipfile import ZipFile

import filetype
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.lookups import get_one
from zaguan.adapters.file_storage import FileStorage
from zaguan.core.tables import Base
from zaguan.models.clients import Client
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentFile, DocumentRequirement

INTERNAL_COLUMN_NAMES = {"search_text", "token_hash"}


async def find_clients(session: AsyncSession, *, agency_id: UUID, phone: str) -> Sequence[Client]:
    clients = await session.scalars(
        select(Client).filter_by(agency_id=agency_id, phone=phone).order_by(Client.id)
    )
    return clients.all()


async def get_client(session: AsyncSession, *, client_id: UUID) -> Client:
    return await get_one(session, select(Client).where(Client.id == client_id))


async def export_client(
    session: AsyncSession, *, client_id: UUID, file_storage: FileStorage, output_path: Path
) -> None:
    """Write a ZIP with `data.json`, the client's rows by table, and `files/<storage key>.<ext>`."""
    await get_client(session, client_id=client_id)
    rows_by_table = {}
    for table, is_client_row in _build_client_row_filters(client_id).items():
        columns = [column for column in table.c if column.name not in INTERNAL_COLUMN_NAMES]
        result = await session.execute(
            select(*columns).where(is_client_row).order_by(*table.primary_key)
        )
        rows_by_table[table.name] = [dict(row) for row in result.mappings()]
    _write_archive(output_path, rows_by_table, file_storage)


async def erase_client(
    session: AsyncSession, *, client_id: UUID, file_storage: FileStorage
) -> None:
    """Delete the client, every row under it, and its files.

    The rows go first, so an interruption leaves only orphan files, which maintenance deletes.
    """
    await get_one(session, select(Client).where(Client.id == client_id), for_update=True)
    await session.execute(select(Credit.id).filter_by(client_id=client_id).with_for_update())
    keys = await session.scalars(
        select(DocumentFile.storage_key)
        .join_from(DocumentFile, DocumentRequirement)
        .join_from(DocumentRequirement, Credit)
        .where(Credit.client_id == client_id)
    )
    await session.execute(delete(Client).where(Client.id == client_id))
    await session.commit()
    for key in keys:
        await file_storage.delete_file(key)


def _build_client_row_filters(client_id: UUID) -> dict[Table, ColumnElement[bool]]:
    """Follow the foreign keys down from the client, so that a new table is exported too."""
    clients = Base.metadata.tables[Client.__tablename__]
    filters = {clients: clients.c.id == client_id}
    for table in Base.metadata.sorted_tables:
        conditions = [
            key.parent.in_(select(key.column).where(filters[key.column.table]))
            for key in table.foreign_keys
            if key.column.table in filters
        ]
        if conditions:
            filters[table] = or_(*conditions)
    return filters


def _write_archive(
    path: Path, rows_by_table: dict[str, list[dict[str, Any]]], file_storage: FileStorage
) -> None:
    """Create `path`, readable by its owner only. A failure leaves no incomplete archive."""
    path.touch(mode=0o600, exist_ok=False)
    try:
        with ZipFile(path, "w") as archive:
            archive.writestr("data.json", to_json(rows_by_table, indent=2))
            for file in rows_by_table[DocumentFile.__tablename__]:
                key = file["storage_key"]
                extension = filetype.get_type(mime=file["mime"]).extension
                archive.write(file_storage.get_path(key), f"files/{key}.{extension}")
    except OSError:
        path.unlink()
        raise
