from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from zaguan.core.errors import NotFoundError
from zaguan.features.documents.schemas import DocumentFileResponse, DocumentRequirementResponse
from zaguan.models.documents import DocumentFile, DocumentGroup, DocumentRequirement

REQUIREMENT_FIELDS = [name for name in DocumentRequirementResponse.model_fields if name != "files"]
GROUP_ORDER = case(
    {group.value: index for index, group in enumerate(DocumentGroup)},
    value=DocumentRequirement.group,
)
SELECT_REQUIREMENTS_WITH_FILES: Select[Any, Any] = (
    select(
        Bundle("item", *(getattr(DocumentRequirement, name) for name in REQUIREMENT_FIELDS)),
        Bundle(
            "file", *(getattr(DocumentFile, name) for name in DocumentFileResponse.model_fields)
        ),
    )
    .outerjoin_from(DocumentRequirement, DocumentFile)
    .order_by(GROUP_ORDER, DocumentRequirement.position, DocumentRequirement.id, DocumentFile.id)
)
SELECT_BY_CREDIT = SELECT_REQUIREMENTS_WITH_FILES.where(
    DocumentRequirement.credit_id == bindparam("id")
)
SELECT_BY_ID = SELECT_REQUIREMENTS_WITH_FILES.where(DocumentRequirement.id == bindparam("id"))


async def list_requirements(
    session: AsyncSession, *, credit_id: UUID
) -> list[DocumentRequirementResponse]:
    """Return the checklist in display order, with each item's files in upload order."""
    return await _load_requirements(session, SELECT_BY_CREDIT, credit_id)


async def get_requirement_response(
    session: AsyncSession, *, requirement_id: UUID
) -> DocumentRequirementResponse:
    requirements = await _load_requirements(session, SELECT_BY_ID, requirement_id)
    if not requirements:
        raise NotFoundError(f"requirement_id={requirement_id} does not exist")
    return requirements[0]


async def _load_requirements(
    session: AsyncSession, statement: Select[Any, Any], filter_id: UUID
) -> list[DocumentRequirementResponse]:
    await session.flush()
    rows = await session.execute(statement, {"id": filter_id})
    return [
        DocumentRequirementResponse(
            **item._asdict(), files=[row.file._asdict() for row in item_rows if row.file.id]
        )
        for item, item_rows in groupby(rows, lambda row: row.item)
    ]
