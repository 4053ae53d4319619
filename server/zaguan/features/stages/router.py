from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin, SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.stages import service
from zaguan.features.stages.schemas import (
    SigningCorrectionRequest,
    StageChangeRequest,
    StageRevertRequest,
    StageStatus,
)

router = APIRouter(tags=["stages"])


@router.post("/credits/{credit_id}/stage")
async def change_stage(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, body: StageChangeRequest
) -> StageStatus:
    credit = await service.change_stage(session, user=user, credit_id=credit_id, request=body)
    return StageStatus.model_validate(credit)


@router.post("/credits/{credit_id}/stage/revert")
async def revert_stage(
    session: DatabaseSession, user: SignedInAdmin, credit_id: UUID, body: StageRevertRequest
) -> StageStatus:
    credit = await service.revert_stage(session, user=user, credit_id=credit_id, request=body)
    return StageStatus.model_validate(credit)


@router.put("/credits/{credit_id}/signing")
async def correct_signing(
    session: DatabaseSession, user: SignedInAdmin, credit_id: UUID, body: SigningCorrectionRequest
) -> StageStatus:
    credit = await service.correct_signing(session, user=user, credit_id=credit_id, request=body)
    return StageStatus.model_validate(credit)
