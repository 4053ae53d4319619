"""Reads, moves, rotates and removes stored files."""

from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one, require_editable_credit
from zaguan.access.scopes import select_visible_files
from zaguan.adapters.file_storage import FileStorage, StorageUnavailableError
from zaguan.core.errors import ConflictError, NotFoundError, ServiceUnavailableError
from zaguan.features.documents import rules
from zaguan.features.documents.requirements import (
    get_requirement,
    lock_editable_credit,
    prepare_for_new_file,
    record_requirement_event,
    refresh_status,
)
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentFile, DocumentRequirement, FileStatus, Uploader


@dataclass(frozen=True)
class VisibleFile:
    path: Path
    mime: str
    page_count: int
    rotation_degrees: int
    label: str


async def get_visible_file(
    session: AsyncSession, *, file_storage: FileStorage, user: CurrentUser, storage_key: str
) -> VisibleFile:
    statement = (
        select_visible_files(user)
        .with_only_columns(
            DocumentFile.mime,
            DocumentFile.page_count,
            DocumentFile.rotation_degrees,
            DocumentRequirement.label,
        )
        .where(DocumentFile.storage_key == storage_key)
    )
    row = (await session.execute(statement)).mappings().one_or_none()
    if row is None:
        raise NotFoundError("no visible DocumentFile has the storage key")
    return VisibleFile(path=get_content_path(file_storage, storage_key, row["label"]), **row)


def get_content_path(file_storage: FileStorage, storage_key: str, label: str) -> Path:
    """Return the path of a file of the item named `label`, which must be on the volume."""
    path = file_storage.get_path(storage_key)
    if not path.is_file():
        raise ServiceUnavailableError(
            f"storage_key={storage_key} is not on the volume",
            code="file_unavailable",
            user_message=f"No pudimos leer un archivo de «{label}». Intenta de nuevo más tarde.",
        )
    return path


async def move_file(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    file_id: UUID,
    target_requirement_id: UUID,
) -> None:
    """Move a file to another item of its credit, where it needs a new review."""
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    file = await _get_file(session, credit, file_id)
    source = await get_requirement(session, credit=credit, requirement_id=file.requirement_id)
    target = await get_requirement(session, credit=credit, requirement_id=target_requirement_id)
    if target.id == source.id:
        return
    await prepare_for_new_file(session, requirement=target)

    file.requirement_id = target.id
    rules.set_file_status([file], FileStatus.PENDING)
    await refresh_status(session, requirement=source)
    await refresh_status(session, requirement=target)
    action = f"archivo movido a {rules.format_label(target.label, target.group)}"
    record_requirement_event(session, requirement=source, action=action, by_user_id=user.id)


async def rotate_file(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    file_id: UUID,
    rotation_degrees: int,
) -> UUID:
    """Set the file's rotation, and return the identifier of its item."""
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    file = await _get_file(session, credit, file_id)
    file.rotation_degrees = rotation_degrees
    return file.requirement_id


async def remove_file(
    session: AsyncSession,
    *,
    file_storage: FileStorage,
    credit: Credit,
    file_id: UUID,
    by_user_id: UUID | None,
) -> None:
    """Delete a file of the locked `credit`, and commit.

    With no `by_user_id` the client is acting, who may remove only their own unreviewed upload.
    """
    require_editable_credit(credit)
    file = await _get_file(session, credit, file_id)
    if by_user_id is None:
        _require_removable_by_client(file)
    requirement = await get_requirement(session, credit=credit, requirement_id=file.requirement_id)
    await session.delete(file)
    await refresh_status(session, requirement=requirement)
    record_requirement_event(
        session, requirement=requirement, action="archivo eliminado", by_user_id=by_user_id
    )
    await commit_and_delete_content(session, file_storage, [file.storage_key])


async def commit_and_delete_content(
    session: AsyncSession, file_storage: FileStorage, storage_keys: Iterable[str]
) -> None:
    """Commit the deletion of the rows first, so that no row outlives its file."""
    await session.commit()
    # The orphan job deletes what a read-only volume keeps.
    with suppress(StorageUnavailableError):
        for storage_key in storage_keys:
            await file_storage.delete_file(storage_key)


async def _get_file(session: AsyncSession, credit: Credit, file_id: UUID) -> DocumentFile:
    return await get_one(
        session,
        select(DocumentFile)
        .join(DocumentRequirement)
        .where(DocumentRequirement.credit_id == credit.id, DocumentFile.id == file_id),
    )


def _require_removable_by_client(file: DocumentFile) -> None:
    if file.uploaded_by is not Uploader.CLIENT:
        raise NotFoundError(f"file_id={file.id} was uploaded by staff")
    if file.status is not FileStatus.PENDING:
        raise ConflictError(
            f"file_id={file.id} has status={file.status}, expected pending",
            code="file_already_reviewed",
            user_message="Tu asesor ya revisó este archivo y no se puede quitar.",
        )
