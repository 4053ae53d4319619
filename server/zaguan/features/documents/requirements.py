"""Loads and updates one checklist item. Callers hold the row lock of its credit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one, get_visible_credit, require_editable_credit
from zaguan.core.errors import ConflictError
from zaguan.features.documents import rules
from zaguan.features.history.events import record_event
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentFile, DocumentRequirement, FileStatus, RequirementStatus
from zaguan.models.history import EventKind


async def lock_editable_credit(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID
) -> Credit:
    credit = await get_visible_credit(session, user, credit_id, for_update=True)
    require_editable_credit(credit)
    return credit


async def get_requirement(
    session: AsyncSession, *, credit: Credit, requirement_id: UUID
) -> DocumentRequirement:
    statement = select(DocumentRequirement).where(
        DocumentRequirement.credit_id == credit.id, DocumentRequirement.id == requirement_id
    )
    # An upload's session may hold the row as it was before the body arrived.
    return await get_one(session, statement.execution_options(populate_existing=True))


async def lock_requirement(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, requirement_id: UUID
) -> DocumentRequirement:
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    return await get_requirement(session, credit=credit, requirement_id=requirement_id)


async def list_files(
    session: AsyncSession, *, requirement: DocumentRequirement
) -> Sequence[DocumentFile]:
    statement = select(DocumentFile).where(DocumentFile.requirement_id == requirement.id)
    return (await session.scalars(statement)).all()


async def refresh_status(session: AsyncSession, *, requirement: DocumentRequirement) -> None:
    """Bring `requirement` in line with its files. An item marked "No aplica" stays so."""
    rules.apply_status(
        requirement,
        await list_files(session, requirement=requirement),
        is_applicable=requirement.status is not RequirementStatus.NOT_APPLICABLE,
    )


async def prepare_for_new_file(session: AsyncSession, *, requirement: DocumentRequirement) -> None:
    """Return the incomplete files to review, and refuse if the item cannot take another file."""
    require_applicable(requirement)
    files = await list_files(session, requirement=requirement)
    rules.set_file_status([file for file in files if file.is_incomplete], FileStatus.PENDING)
    require_file_capacity(files, added_count=1)


def require_applicable(requirement: DocumentRequirement) -> None:
    if requirement.status is RequirementStatus.NOT_APPLICABLE:
        raise ConflictError(
            f"requirement_id={requirement.id} is not applicable",
            code="requirement_not_applicable",
            user_message="Este documento ya no se necesita para el crédito.",
        )


def require_file_capacity(files: Sequence[DocumentFile], *, added_count: int) -> None:
    current_count = len(rules.filter_files(files, *rules.CURRENT_FILE_STATUSES))
    if current_count + added_count > rules.MAX_FILES_PER_REQUIREMENT:
        raise ConflictError(
            f"the requirement already has {current_count} current files",
            code="too_many_files",
            user_message=f"Un documento admite hasta {rules.MAX_FILES_PER_REQUIREMENT} archivos.",
        )


def record_requirement_event(
    session: AsyncSession,
    *,
    requirement: DocumentRequirement,
    action: str,
    by_user_id: UUID | None,
    kind: EventKind = EventKind.CHECKLIST,
    note: str | None = None,
) -> None:
    record_event(
        session,
        credit_id=requirement.credit_id,
        kind=kind,
        summary=f"{rules.format_label(requirement.label, requirement.group)}: {action}",
        by_user_id=by_user_id,
        note=note,
    )
