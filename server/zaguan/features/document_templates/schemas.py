from pydantic import Field, field_validator

from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.core.text import fold_text
from zaguan.core.validation import build_validation_error
from zaguan.features.documents.rules import MAX_REQUIREMENTS_PER_CREDIT
from zaguan.features.documents.schemas import CreateRequirementRequest
from zaguan.models.credits import Product
from zaguan.models.documents import DocumentGroup


class TemplateItemRequest(CreateRequirementRequest):
    @field_validator("group")
    @classmethod
    def reject_co_borrower_group(cls, group: DocumentGroup) -> DocumentGroup:
        if group is DocumentGroup.CO_BORROWER:
            raise build_validation_error("Al coacreditado se le piden los documentos del cliente.")
        return group


class SaveDocumentTemplateRequest(RequestModel):
    items: list[TemplateItemRequest] = Field(max_length=MAX_REQUIREMENTS_PER_CREDIT)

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
