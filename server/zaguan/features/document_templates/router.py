from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.document_templates import service
from zaguan.features.document_templates.schemas import (
    DocumentTemplateListResponse,
    DocumentTemplateResponse,
    SaveDocumentTemplateRequest,
)
from zaguan.models.credits import Product

router = APIRouter(tags=["document_templates"])


@router.get("/document-templates")
async def list_document_templates(
    user: SignedInAdmin, session: DatabaseSession
) -> DocumentTemplateListResponse:
    templates = await service.list_document_templates(session, user=user)
    return DocumentTemplateListResponse(items=templates)


@router.put("/document-templates/{product}")
async def save_document_template(
    product: Product,
    body: SaveDocumentTemplateRequest,
    user: SignedInAdmin,
    session: DatabaseSession,
) -> DocumentTemplateResponse:
    return await service.save_document_template(
        session, user=user, product=product, items=body.items
    )
