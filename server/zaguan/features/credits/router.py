from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession, IdempotencyKeyHeader
from zaguan.features.credits import queries, service
from zaguan.features.credits.schemas import (
    CreditCreateRequest,
    CreditDetail,
    CreditPage,
    CreditUpdateRequest,
    ListFilters,
)

router = APIRouter(tags=["credits"])


@router.get("/credits")
async def list_credits(
    session: DatabaseSession, user: SignedInUser, filters: Annotated[ListFilters, Query()]
) -> CreditPage:
    return await queries.list_credits(session, user=user, filters=filters)


@router.post("/credits", status_code=201)
async def create_credit(
    session: DatabaseSession,
    user: SignedInUser,
    body: CreditCreateRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> CreditDetail:
    credit_id = await service.create_credit(
        session, user=user, request=body, idempotency_key=idempotency_key
    )
    return await queries.get_credit_detail(session, user=user, credit_id=credit_id)


@router.get("/credits/{credit_id}")
async def get_credit(session: DatabaseSession, user: SignedInUser, credit_id: UUID) -> CreditDetail:
    return await queries.get_credit_detail(session, user=user, credit_id=credit_id)


@router.patch("/credits/{credit_id}")
async def update_credit(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, body: CreditUpdateRequest
) -> CreditDetail:
    await service.update_credit(session, user=user, credit_id=credit_id, request=body)
    return await queries.get_credit_detail(session, user=user, credit_id=credit_id)
