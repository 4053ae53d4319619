from typing import Annotated

from pydantic import Field, field_validator

from zaguan.core.fields import Name, OptionalName
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.core.text import fold_text
from zaguan.core.validation import build_validation_error
from zaguan.models.credits import Product
from zaguan.models.documents import DocumentGroup

MAX_TEMPLATE_ITEMS = 100
MAX_VALIDITY_DAYS = 3650


class TemplateItemRequest(RequestModel):
    label: Name
    hint: OptionalName = None
    validity_days: Annotated[int, Field(strict=True, ge=1, le=MAX_VALIDITY_DAYS)] | None = None
    group: DocumentGroup = DocumentGroup.CLIENT


class SaveDocumentTemplateRequest(RequestModel):
    items: list[TemplateItemRequest] = Field(max_length=MAX_TEMPLATE_ITEMS)

    @field_validator("items")
    @classmethod
    def reject_repeated_labels(cls, items: list[TemplateItemRequest]) -> list[TemplateItemRequest]:
        seen_keys = set()
        for item in items:
            key = (item.group, fold_text(item.label))
            if key in seen_keys:
                raise build_validation_error(f"«{item.label}» ya está en la lista.")
            seen_keys.add(key)
        return items


class TemplateItemResponse(ResponseModel):
    label: str
    hint: str | None
    validity_days: int | None
    group: DocumentGroup


class DocumentTemplateResponse(ResponseModel):
    product: Product
    items: list[TemplateItemResponse]


class DocumentTemplateListResponse(ResponseModel):
    items: list[DocumentTemplateResponse]
