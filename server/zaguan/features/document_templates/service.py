"""Checklist templates. A credit copies its template once, so edits here never reach it."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.features.agency.seats import lock_agency
from zaguan.features.document_templates.schemas import (
    DocumentTemplateResponse,
    TemplateItemRequest,
    TemplateItemResponse,
)
from zaguan.models.credits import Product
from zaguan.models.documents import DocumentTemplateItem


async def list_document_templates(
    session: AsyncSession, *, user: CurrentUser
) -> list[DocumentTemplateResponse]:
    result = await session.scalars(
        select(DocumentTemplateItem)
        .where(DocumentTemplateItem.agency_id == user.agency_id)
        .order_by(DocumentTemplateItem.position)
    )
    rows = result.all()
    return [_describe_template(product, rows) for product in Product]


async def save_document_template(
    session: AsyncSession, *, user: CurrentUser, product: Product, items: list[TemplateItemRequest]
) -> DocumentTemplateResponse:
    """Replace the product's template with `items`, in their order."""
    await lock_agency(session, agency_id=user.agency_id)
    await session.execute(
        delete(DocumentTemplateItem).where(
            DocumentTemplateItem.agency_id == user.agency_id,
            DocumentTemplateItem.product == product,
        )
    )
    rows = [
        DocumentTemplateItem(
            agency_id=user.agency_id, product=product, position=position, **item.model_dump()
        )
        for position, item in enumerate(items)
    ]
    session.add_all(rows)
    return _describe_template(product, rows)


def _describe_template(
    product: Product, rows: Sequence[DocumentTemplateItem]
) -> DocumentTemplateResponse:
    items = [TemplateItemResponse.model_validate(row) for row in rows if row.product == product]
    return DocumentTemplateResponse(product=product, items=items)
