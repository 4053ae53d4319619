"""Builds checklists from the agency's templates."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, exists, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.errors import ConflictError
from zaguan.features.documents import rules
from zaguan.models.credits import Credit, Product
from zaguan.models.documents import (
    DocumentFile,
    DocumentGroup,
    DocumentRequirement,
    DocumentTemplateItem,
)

# A co-borrower's items are copies of the template's client items.
TEMPLATE_GROUP = case(
    (DocumentRequirement.group == DocumentGroup.CO_BORROWER, DocumentGroup.CLIENT.value),
    else_=DocumentRequirement.group,
)


async def create_checklist(session: AsyncSession, *, credit: Credit) -> None:
    await session.flush()
    await create_checklists(session, credit_ids=[credit.id])


async def create_checklists(session: AsyncSession, *, credit_ids: Sequence[UUID]) -> None:
    """Give each credit a copy of its agency's template for its product."""
    await _copy_template_items(session, Credit.id.in_(credit_ids))


async def copy_co_borrower_items(session: AsyncSession, *, credit: Credit) -> None:
    await _copy_template_items(
        session,
        _is_absent_from_checklist(credit, DocumentGroup.CO_BORROWER)
        & (DocumentTemplateItem.group == DocumentGroup.CLIENT),
        group=literal(DocumentGroup.CO_BORROWER, DocumentRequirement.group.type),
    )


async def switch_product(
    session: AsyncSession, *, credit: Credit, previous_product: Product
) -> None:
    """Add the items of the credit's new template, and drop the old template's unused ones."""
    await session.flush()
    await session.execute(
        delete(DocumentRequirement).where(
            DocumentRequirement.credit_id == credit.id,
            _is_in_template(credit, previous_product),
            ~_is_in_template(credit, credit.product),
            ~exists().where(DocumentFile.requirement_id == DocumentRequirement.id),
        )
    )
    await _copy_template_items(
        session, _is_absent_from_checklist(credit, DocumentTemplateItem.group.expression)
    )
    if credit.co_borrower_name is not None:
        await copy_co_borrower_items(session, credit=credit)
    await require_item_limit(session, credit)


async def require_item_limit(session: AsyncSession, credit: Credit) -> None:
    """Call after adding items. The refusal rolls the request back."""
    statement = select(func.count()).where(DocumentRequirement.credit_id == credit.id)
    total_count = (await session.execute(statement)).scalar_one()
    if total_count > rules.MAX_REQUIREMENTS_PER_CREDIT:
        raise ConflictError(
            f"credit_id={credit.id} would have {total_count} requirements",
            code="too_many_requirements",
            user_message=f"Un crédito admite hasta {rules.MAX_REQUIREMENTS_PER_CREDIT} documentos.",
        )


async def _copy_template_items(
    session: AsyncSession,
    condition: ColumnElement[bool],
    *,
    group: ColumnElement[DocumentGroup] = DocumentTemplateItem.group.expression,
) -> None:
    """Copy into `group` each template item that `condition` pairs with a credit."""
    columns = {
        "id": func.gen_random_uuid(),
        "agency_id": Credit.agency_id,
        "credit_id": Credit.id,
        "group": group,
        "position": DocumentTemplateItem.position,
        "label": DocumentTemplateItem.label,
        "hint": DocumentTemplateItem.hint,
        "validity_days": DocumentTemplateItem.validity_days,
    }
    rows = select(*columns.values()).where(
        DocumentTemplateItem.agency_id == Credit.agency_id,
        DocumentTemplateItem.product == Credit.product,
        condition,
    )
    await session.execute(insert(DocumentRequirement).from_select(list(columns), rows))


def _is_absent_from_checklist(
    credit: Credit, group: DocumentGroup | ColumnElement[DocumentGroup]
) -> ColumnElement[bool]:
    return (Credit.id == credit.id) & ~exists().where(
        DocumentRequirement.credit_id == credit.id,
        DocumentRequirement.group == group,
        DocumentRequirement.label == DocumentTemplateItem.label,
    )


def _is_in_template(credit: Credit, product: Product) -> ColumnElement[bool]:
    return exists().where(
        DocumentTemplateItem.agency_id == credit.agency_id,
        DocumentTemplateItem.product == product,
        DocumentTemplateItem.group == TEMPLATE_GROUP,
        DocumentTemplateItem.label == DocumentRequirement.label,
    )
