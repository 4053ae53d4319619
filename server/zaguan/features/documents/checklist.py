"""Creates a credit's checklist and fits it to the case."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.adapters.file_storage import FileStorage
from zaguan.core.errors import ConflictError, InvalidFieldError
from zaguan.core.idempotency import reserve_resource_id
from zaguan.features.documents import rules
from zaguan.features.documents.files import commit_and_delete_content
from zaguan.features.documents.requirements import (
    list_files,
    lock_editable_credit,
    lock_requirement,
    record_requirement_event,
    refresh_status,
)
from zaguan.features.documents.schemas import CreateRequirementRequest, UpdateRequirementRequest
from zaguan.features.history.events import record_event
from zaguan.models.credits import Credit
from zaguan.models.documents import (
    DocumentFile,
    DocumentGroup,
    DocumentRequirement,
    DocumentTemplateItem,
    RequirementStatus,
)
from zaguan.models.history import EventKind


async def create_checklist(session: AsyncSession, *, credit: Credit) -> None:
    """Copy the agency's template for the credit's product."""
    template_items = await _list_template_items(session, credit)
    session.add_all(_copy_template_item(item, credit, item.group) for item in template_items)
    await session.flush()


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
    await _require_checklist_capacity(session, credit, added_count=1)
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
    await _delete_requirements(session, file_storage, DocumentRequirement.id == requirement.id)


async def set_co_borrower(
    session: AsyncSession, *, user: CurrentUser, credit_id: UUID, name: str
) -> None:
    """Name the co-borrower. A new one gets the personal items of the product's template."""
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    if name == credit.co_borrower_name:
        return
    if credit.co_borrower_name is None:
        template_items = await _list_template_items(session, credit)
        requirements = [
            _copy_template_item(item, credit, DocumentGroup.CO_BORROWER)
            for item in template_items
            if item.group is DocumentGroup.CLIENT
        ]
        await _require_checklist_capacity(session, credit, added_count=len(requirements))
        session.add_all(requirements)
    credit.co_borrower_name = name
    _record_credit_event(session, user, credit, f"Coacreditado: {name}")


async def remove_co_borrower(
    session: AsyncSession, *, file_storage: FileStorage, user: CurrentUser, credit_id: UUID
) -> None:
    """Delete the co-borrower with their items and files, and commit."""
    credit = await lock_editable_credit(session, user=user, credit_id=credit_id)
    if credit.co_borrower_name is None:
        return
    _record_credit_event(session, user, credit, f"{credit.co_borrower_name} ya no es coacreditado")
    credit.co_borrower_name = None
    await _delete_requirements(
        session,
        file_storage,
        (DocumentRequirement.credit_id == credit.id)
        & (DocumentRequirement.group == DocumentGroup.CO_BORROWER),
    )


async def _list_template_items(
    session: AsyncSession, credit: Credit
) -> Sequence[DocumentTemplateItem]:
    statement = select(DocumentTemplateItem).where(
        DocumentTemplateItem.agency_id == credit.agency_id,
        DocumentTemplateItem.product == credit.product,
    )
    return (await session.scalars(statement)).all()


def _copy_template_item(
    item: DocumentTemplateItem, credit: Credit, group: DocumentGroup
) -> DocumentRequirement:
    return DocumentRequirement(
        agency_id=credit.agency_id,
        credit_id=credit.id,
        position=item.position,
        group=group,
        label=item.label,
        hint=item.hint,
        validity_days=item.validity_days,
    )


async def _require_checklist_capacity(
    session: AsyncSession, credit: Credit, *, added_count: int
) -> None:
    statement = select(func.count()).where(DocumentRequirement.credit_id == credit.id)
    total_count = (await session.execute(statement)).scalar_one() + added_count
    if total_count > rules.MAX_REQUIREMENTS_PER_CREDIT:
        raise ConflictError(
            f"credit_id={credit.id} would have {total_count} requirements",
            code="too_many_requirements",
            user_message=f"Un crédito admite hasta {rules.MAX_REQUIREMENTS_PER_CREDIT} documentos.",
        )


async def _delete_requirements(
    session: AsyncSession, file_storage: FileStorage, condition: ColumnElement[bool]
) -> None:
    storage_keys = await session.scalars(
        select(DocumentFile.storage_key).join(DocumentRequirement).where(condition)
    )
    await session.execute(delete(DocumentRequirement).where(condition))
    await commit_and_delete_content(session, file_storage, storage_keys.all())


def _record_credit_event(
    session: AsyncSession, user: CurrentUser, credit: Credit, summary: str
) -> None:
    record_event(
        session, credit_id=credit.id, kind=EventKind.CHECKLIST, summary=summary, by_user_id=user.id
    )
