"""Receives, inspects and stores one uploaded file, for staff and for the portal.

A route authenticates, then enters `receive_upload`, and inside it locks the credit and calls
`attach_upload`. Anything that is not attached is deleted on exit.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Generic, TypeVar
from uuid import UUID

from fastapi import Request
from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.lookups import require_editable_credit
from zaguan.adapters.container import Adapters
from zaguan.adapters.document_renderer.messages import FileInspection, InvalidFileError
from zaguan.adapters.file_storage import FileStorage, translate_write_errors
from zaguan.core.errors import ConflictError, PayloadTooLargeError
from zaguan.core.idempotency import IdReservation, reserve_resource_id
from zaguan.features.documents import rules
from zaguan.features.documents.file_errors import build_file_error
from zaguan.features.documents.requirements import (
    get_requirement,
    prepare_for_new_file,
    record_requirement_event,
    refresh_status,
)
from zaguan.features.documents.schemas import UploadFields
from zaguan.features.documents.upload_form import read_upload_form
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentFile, DocumentRequirement, RequirementStatus, Uploader
from zaguan.models.history import EventKind

FieldsT = TypeVar("FieldsT", bound=UploadFields, covariant=True)


@dataclass(frozen=True)
class ReceivedUpload(Generic[FieldsT]):
    fields: FieldsT
    inspection: FileInspection
    staged_path: Path
    received_bytes: int


class UploadFingerprint(BaseModel):
    """What a retry with the same `Idempotency-Key` must repeat."""

    requirement_id: UUID
    received_bytes: int


@asynccontextmanager
async def receive_upload(
    session: AsyncSession, *, request: Request, adapters: Adapters, fields_model: type[FieldsT]
) -> AsyncIterator[ReceivedUpload[FieldsT]]:
    """Read the form and inspect its file. Commits first, so a slow body holds no connection."""
    await session.commit()
    async with (
        read_upload_form(request, fields_model) as (fields, file),
        adapters.file_storage.stage_file(file.file) as staged_path,
    ):
        try:
            # Decrypting a PDF writes to the volume.
            with translate_write_errors():
                inspection = await adapters.document_renderer.inspect_file(
                    staged_path, password=fields.password
                )
        except InvalidFileError as error:
            raise build_file_error(error.problem) from error
        yield ReceivedUpload(fields, inspection, staged_path, received_bytes=file.size or 0)


async def attach_upload(
    session: AsyncSession,
    *,
    file_storage: FileStorage,
    credit: Credit,
    requirement_id: UUID,
    upload: ReceivedUpload[UploadFields],
    uploader: Uploader,
    caller_id: UUID,
    idempotency_key: str | None,
) -> IdReservation:
    """Store `upload` under an item of the locked `credit`, and return the file's identifier.

    `caller_id` is the user's identifier for staff, and the portal link's for the client.
    """
    requirement = await get_requirement(session, credit=credit, requirement_id=requirement_id)
    reservation = await reserve_resource_id(
        session,
        caller_id=caller_id,
        operation="upload_file",
        key=idempotency_key,
        request=UploadFingerprint(
            requirement_id=requirement.id, received_bytes=upload.received_bytes
        ),
    )
    if reservation.is_replay:
        return reservation

    size_bytes = upload.staged_path.stat().st_size
    require_editable_credit(credit)
    if uploader is Uploader.CLIENT:
        _require_not_approved(requirement)
    await prepare_for_new_file(session, requirement=requirement)
    await _require_storage_capacity(session, credit, added_bytes=size_bytes)

    session.add(
        DocumentFile(
            id=reservation.resource_id,
            requirement_id=requirement.id,
            storage_key=await file_storage.publish_file(upload.staged_path),
            mime=upload.inspection.mime,
            size_bytes=size_bytes,
            page_count=upload.inspection.page_count,
            uploaded_by=uploader,
        )
    )
    await refresh_status(session, requirement=requirement)
    record_requirement_event(
        session,
        requirement=requirement,
        kind=EventKind.DOCUMENT_UPLOADED,
        action="archivo subido",
        by_user_id=caller_id if uploader is Uploader.STAFF else None,
    )
    return reservation


def _require_not_approved(requirement: DocumentRequirement) -> None:
    if requirement.status is RequirementStatus.APPROVED:
        raise ConflictError(
            f"requirement_id={requirement.id} is approved",
            code="requirement_approved",
            user_message="Este documento ya está aprobado. No necesitas subir nada más.",
        )


async def _require_storage_capacity(
    session: AsyncSession, credit: Credit, *, added_bytes: int
) -> None:
    stored_bytes = await session.scalar(
        select(func.sum(DocumentFile.size_bytes))
        .join(DocumentRequirement)
        .where(DocumentRequirement.credit_id == credit.id)
    )
    if (stored_bytes or 0) + added_bytes > rules.MAX_STORED_BYTES_PER_CREDIT:
        raise PayloadTooLargeError(
            f"credit_id={credit.id} stores {stored_bytes} bytes and cannot take {added_bytes} more",
            code="credit_storage_full",
            user_message="Los archivos de este crédito llegaron al límite de 1 GB.",
        )
