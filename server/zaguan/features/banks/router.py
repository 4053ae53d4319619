from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin, SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.banks import service
from zaguan.features.banks.schemas import (
    BankPage,
    BankResponse,
    CreateBankRequest,
    UpdateBankRequest,
)

router = APIRouter(tags=["banks"])


@router.get("/banks")
async def list_banks(user: SignedInUser, session: DatabaseSession) -> BankPage:
    return BankPage(items=await service.list_banks(session, user=user), next_cursor=None)


@router.post("/banks", status_code=201)
async def create_bank(
    body: CreateBankRequest, user: SignedInAdmin, session: DatabaseSession
) -> BankResponse:
    return await service.create_bank(session, user=user, request=body)


@router.patch("/banks/{bank_id}")
async def update_bank(
    bank_id: UUID, body: UpdateBankRequest, user: SignedInAdmin, session: DatabaseSession
) -> BankResponse:
    return await service.update_bank(session, user=user, bank_id=bank_id, changes=body)


@router.delete("/banks/{bank_id}", status_code=204)
async def delete_bank(bank_id: UUID, user: SignedInAdmin, session: DatabaseSession) -> None:
    await service.delete_bank(session, user=user, bank_id=bank_id)
