"""Approves, rejects and reopens checklist items."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.errors import ConflictError, InvalidFieldError
from zaguan.features.documents import rules
from zaguan.features.documents.requirements import (
    list_files,
    lock_requirement,
    record_requirement_event,
    require_applicable,
    require_file_capacity,
)
from zaguan.features.documents.schemas import ReviewRequest
from zaguan.models.documents import DocumentFile, FileStatus, RequirementStatus
from zaguan.models.history import EventKind


async def review_requirement(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    requirement_id: UUID,
    request: ReviewRequest,
) -> None:
    requirement = await lock_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id
    )
    require_applicable(requirement)
    files = await list_files(session, requirement=requirement)

    if request.status == "rejected":
        _reject_files(files, request)
        kind, action = EventKind.DOCUMENT_REJECTED, "documento rechazado"
    elif requirement.status is RequirementStatus.APPROVED:
        # A repeated approval changes nothing.
        _require_seen(files, rules.filter_files(files, FileStatus.APPROVED), request)
        return
    else:
        _approve_files(files, request)
        kind, action = EventKind.DOCUMENT_APPROVED, "documento aprobado"

    rules.apply_status(requirement, files, is_applicable=True)
    record_requirement_event(
        session,
        requirement=requirement,
        kind=kind,
        action=action,
        by_user_id=user.id,
        note=requirement.reject_reason,
    )


async def reopen_requirement(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, requirement_id: UUID
) -> None:
    """Ask for an approved document again. Its files stay, as superseded."""
    requirement = await lock_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id
    )
    if requirement.status is not RequirementStatus.APPROVED:
        raise ConflictError(
            f"requirement_id={requirement.id} has status={requirement.status}, expected approved",
            code="requirement_not_approved",
            user_message="Solo se puede pedir de nuevo un documento aprobado.",
        )
    files = await list_files(session, requirement=requirement)
    _supersede_files(files)
    rules.apply_status(requirement, files, is_applicable=True)
    record_requirement_event(
        session, requirement=requirement, action="pedido de nuevo", by_user_id=user.id
    )


def _approve_files(files: Sequence[DocumentFile], request: ReviewRequest) -> None:
    reviewed_files = rules.filter_files(files, FileStatus.PENDING)
    if not reviewed_files and request.overrides_rejection:
        reviewed_files = rules.filter_last_rejected_files(files)
        require_file_capacity(files, added_count=len(reviewed_files))
    _require_seen(files, reviewed_files, request)
    rules.set_file_status(reviewed_files, FileStatus.APPROVED)
    _supersede_files(rules.filter_files(files, FileStatus.REJECTED))


def _reject_files(files: Sequence[DocumentFile], request: ReviewRequest) -> None:
    if request.reject_reason is None:
        raise InvalidFieldError(
            "reject_reason is required when status is rejected",
            field="rejectReason",
            user_message="Escribe el motivo para que tu cliente sepa qué corregir.",
        )
    current_files = rules.filter_files(files, *rules.CURRENT_FILE_STATUSES)
    pending_files = rules.filter_files(files, FileStatus.PENDING)
    # With nothing pending, a rejection takes back an approval.
    rejected_files = pending_files or current_files
    _require_seen(files, rejected_files, request)
    if request.rejected_file_ids is not None:
        rejected_files = [file for file in current_files if file.id in request.rejected_file_ids]
        if len(rejected_files) < len(set(request.rejected_file_ids)):
            raise _build_files_changed_error()
        rules.set_file_status(pending_files, FileStatus.APPROVED)
    rules.set_file_status(
        rejected_files,
        FileStatus.REJECTED,
        reject_reason=request.reject_reason,
        is_incomplete=request.is_incomplete,
    )


def _require_seen(
    files: Iterable[DocumentFile], reviewed_files: Sequence[DocumentFile], request: ReviewRequest
) -> None:
    """Refuse unless the reviewer saw all of `reviewed_files`, and all that they saw is there."""
    if not reviewed_files:
        raise ConflictError(
            "the requirement has no file to review",
            code="nothing_to_review",
            user_message="Este documento ya no tiene archivos por revisar.",
        )
    seen_ids = set(request.file_ids)
    if not {file.id for file in reviewed_files} <= seen_ids <= {file.id for file in files}:
        raise _build_files_changed_error()


def _build_files_changed_error() -> ConflictError:
    return ConflictError(
        "file_ids does not match the requirement's files",
        code="files_changed",
        user_message="Los archivos cambiaron mientras revisabas. Míralos antes de decidir.",
    )


def _supersede_files(files: Iterable[DocumentFile]) -> None:
    for file in files:
        file.status = FileStatus.SUPERSEDED
        file.is_incomplete = False
