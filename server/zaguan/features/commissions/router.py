from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin, SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.commissions import edits, splits
from zaguan.features.commissions.schemas import (
    CommissionCollectionRequest,
    CommissionRateRequest,
    CommissionResponse,
    DefaultSplitResponse,
    ParticipantResponse,
    SplitRequest,
)

router = APIRouter(tags=["commissions"])


@router.get("/commission-participants")
async def list_commission_participants(
    session: DatabaseSession, user: SignedInUser
) -> list[ParticipantResponse]:
    return await splits.list_participants(session, user=user)


@router.get("/default-commission-shares")
async def get_default_split(session: DatabaseSession, user: SignedInAdmin) -> DefaultSplitResponse:
    shares = await splits.list_default_shares(session, agency_id=user.agency_id)
    return DefaultSplitResponse(shares=shares)


@router.put("/default-commission-shares")
async def replace_default_split(
    session: DatabaseSession, user: SignedInAdmin, body: SplitRequest
) -> DefaultSplitResponse:
    await splits.replace_default_shares(session, user=user, shares=body.shares)
    return await get_default_split(session, user)


@router.put("/credits/{credit_id}/commission-shares")
async def replace_commission_shares(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, body: SplitRequest
) -> CommissionResponse:
    return await edits.replace_shares(session, user=user, credit_id=credit_id, shares=body.shares)


@router.put("/credits/{credit_id}/commission-rate")
async def set_commission_rate(
    session: DatabaseSession, user: SignedInAdmin, credit_id: UUID, body: CommissionRateRequest
) -> CommissionResponse:
    return await edits.set_rate(session, user=user, credit_id=credit_id, rate_pct=body.rate_pct)


@router.put("/credits/{credit_id}/commission-collection")
async def mark_commission_collected(
    session: DatabaseSession,
    user: SignedInAdmin,
    credit_id: UUID,
    body: CommissionCollectionRequest,
) -> CommissionResponse:
    return await edits.mark_collected(
        session, user=user, credit_id=credit_id, collected_at=body.collected_at
    )


@router.delete("/credits/{credit_id}/commission-collection")
async def undo_commission_collection(
    session: DatabaseSession, user: SignedInAdmin, credit_id: UUID
) -> CommissionResponse:
    return await edits.undo_collection(session, user=user, credit_id=credit_id)
