from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.adapters.container import AppAdapters
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.documents import checklist_edits, co_borrowers, reviews
from zaguan.features.documents.queries import get_requirement_response
from zaguan.features.documents.schemas import (
    ApplicabilityRequest,
    CoBorrowerRequest,
    CreateRequirementRequest,
    DocumentRequirementResponse,
    ReviewRequest,
    UpdateRequirementRequest,
)

router = APIRouter(prefix="/credits/{credit_id}")


@router.post("/documents", status_code=201)
async def add_requirement(
    credit_id: UUID,
    body: CreateRequirementRequest,
    session: DatabaseSession,
    user: SignedInUser,
    idempotency_key: IdempotencyKeyHeader = None,
) -> DocumentRequirementResponse:
    requirement_id = await checklist_edits.add_requirement(
        session, user=user, credit_id=credit_id, request=body, idempotency_key=idempotency_key
    )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.patch("/documents/{requirement_id}")
async def update_requirement(
    credit_id: UUID,
    requirement_id: UUID,
    body: UpdateRequirementRequest,
    session: DatabaseSession,
    user: SignedInUser,
) -> DocumentRequirementResponse:
    await checklist_edits.update_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id, request=body
    )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.delete("/documents/{requirement_id}", status_code=204)
async def remove_requirement(
    credit_id: UUID,
    requirement_id: UUID,
    session: DatabaseSession,
    user: SignedInUser,
    adapters: AppAdapters,
) -> None:
    await checklist_edits.remove_requirement(
        session,
        file_storage=adapters.file_storage,
        user=user,
        credit_id=credit_id,
        requirement_id=requirement_id,
    )


@router.put("/documents/{requirement_id}/applicability")
async def set_requirement_applicability(
    credit_id: UUID,
    requirement_id: UUID,
    body: ApplicabilityRequest,
    session: DatabaseSession,
    user: SignedInUser,
) -> DocumentRequirementResponse:
    await checklist_edits.set_applicability(
        session,
        user=user,
        credit_id=credit_id,
        requirement_id=requirement_id,
        is_applicable=body.is_applicable,
    )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.post("/documents/{requirement_id}/review")
async def review_requirement(
    credit_id: UUID,
    requirement_id: UUID,
    body: ReviewRequest,
    session: DatabaseSession,
    user: SignedInUser,
) -> DocumentRequirementResponse:
    await reviews.review_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id, request=body
    )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.post("/documents/{requirement_id}/reopen")
async def reopen_requirement(
    credit_id: UUID, requirement_id: UUID, session: DatabaseSession, user: SignedInUser
) -> DocumentRequirementResponse:
    await reviews.reopen_requirement(
        session, user=user, credit_id=credit_id, requirement_id=requirement_id
    )
    return await get_requirement_response(session, requirement_id=requirement_id)


@router.put("/co-borrower", status_code=204)
async def set_co_borrower(
    credit_id: UUID, body: CoBorrowerRequest, session: DatabaseSession, user: SignedInUser
) -> None:
    await co_borrowers.set_co_borrower(session, user=user, credit_id=credit_id, name=body.name)


@router.delete("/co-borrower", status_code=204)
async def remove_co_borrower(
    credit_id: UUID, session: DatabaseSession, user: SignedInUser, adapters: AppAdapters
) -> None:
    await co_borrowers.remove_co_borrower(
        session, file_storage=adapters.file_storage, user=user, credit_id=credit_id
    )
