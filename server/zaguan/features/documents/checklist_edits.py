"""Fits a credit's checklist to the case, item by item."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.adapters.file_storage import FileStorage
from zaguan.core.errors import InvalidFieldError
from zaguan.core.idempotency import reserve_resource_id
from zaguan.features.documents import rules
from zaguan.features.documents.checklist import require_item_limit
from zaguan.features.documents.files import commit_and_delete_content
from zaguan.features.documents.requirements import (
    list_files,
    lock_editable_credit,
    lock_requirement,
    record_requirement_event,
    refresh_status,
)
from zaguan.features.documents.schemas import CreateRequirementRequest, UpdateRequirementRequest
from zaguan.models.documents import (
    DocumentFile,
    DocumentGroup,
    DocumentRequirement,
    RequirementStatus,
)


async def add_requirement(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    request: CreateRequirementRequest,
    idempotency_key: str | None,
) -> UUID:
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    reservation = await reserve_resource_id(
        session,
        caller_id=user.id,
        operation=f"add_requirement:{credit.id}",
        key=idempotency_key,
        request=request,
    )
    if reservation.is_replay:
        return reservation.resource_id
    if request.group is DocumentGroup.CO_BORROWER and credit.co_borrower_name is None:
        raise InvalidFieldError(
            f"credit_id={credit.id} has no co-borrower",
            field="group",
            user_message="Primero agrega al coacreditado.",
        )
    last_position = await session.scalar(
        select(func.max(DocumentRequirement.position)).where(
            DocumentRequirement.credit_id == credit.id
        )
    )
    requirement = DocumentRequirement(
        id=reservation.resource_id,
        agency_id=credit.agency_id,
        credit_id=credit.id,
        position=(last_position or 0) + 1,
        **request.model_dump(),
    )
    session.add(requirement)
    await require_item_limit(session, credit)
    record_requirement_event(
        session, requirement=requirement, action="agregado a la lista", by_user_id=user.id
    )
    return requirement.id


async def update_requirement(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    requirement_id: UUID,
    request: UpdateRequirementRequest,
) -> None:
    requirement = await lock_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id
    )
    if request.label != requirement.label:
        action = f"ahora se llama {request.label}"
        record_requirement_event(
            session, requirement=requirement, action=action, by_user_id=user.id
        )
    for name, value in request.model_dump(exclude_unset=True).items():
        setattr(requirement, name, value)
    await refresh_status(session, requirement=requirement)


async def set_applicability(
    session: AsyncSession,
    *,
    user: CurrentUser,
    credit_id: UUID,
    requirement_id: UUID,
    is_applicable: bool,
) -> None:
    requirement = await lock_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id
    )
    if is_applicable == (requirement.status is not RequirementStatus.NOT_APPLICABLE):
        return
    files = await list_files(session, requirement=requirement)
    rules.apply_status(requirement, files, is_applicable=is_applicable)
    action = "vuelve a aplicar" if is_applicable else "no aplica"
    record_requirement_event(session, requirement=requirement, action=action, by_user_id=user.id)


async def remove_requirement(
    session: AsyncSession,
    *,
    file_storage: FileStorage,
    user: CurrentUser,
    credit_id: UUID,
    requirement_id: UUID,
) -> None:
    """Delete the item with its files, and commit."""
    requirement = await lock_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id
    )
    record_requirement_event(
        session, requirement=requirement, action="quitado de la lista", by_user_id=user.id
    )
    await delete_requirements(session, file_storage, DocumentRequirement.id == requirement.id)


async def delete_requirements(
    session: AsyncSession, file_storage: FileStorage, condition: ColumnElement[bool]
) -> None:
    """Delete the items that `condition` selects with their files, and commit."""
    storage_keys = await session.scalars(
        select(DocumentFile.storage_key).join(DocumentRequirement).where(condition)
    )
    await session.execute(delete(DocumentRequirement).where(condition))
    await commit_and_delete_content(session, file_storage, storage_keys.all())
