from uuid import UUID

from fastapi import APIRouter, status

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.offers import service
from zaguan.features.offers.schemas import OfferRequest, OfferResponse

router = APIRouter(prefix="/credits/{credit_id}/offers", tags=["offers"])


@router.get("")
async def list_offers(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID
) -> list[OfferResponse]:
    return await service.list_offers(session, user=user, credit_id=credit_id)


@router.put("/{bank_id}", status_code=status.HTTP_204_NO_CONTENT)
async def save_offer(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, bank_id: UUID, body: OfferRequest
) -> None:
    await service.save_offer(session, user=user, credit_id=credit_id, bank_id=bank_id, body=body)


@router.delete("/{bank_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_offer(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, bank_id: UUID
) -> None:
    await service.delete_offer(session, user=user, credit_id=credit_id, bank_id=bank_id)


@router.post("/{bank_id}/choose", status_code=status.HTTP_204_NO_CONTENT)
async def choose_offer(
    session: DatabaseSession, user: SignedInUser, credit_id: UUID, bank_id: UUID
) -> None:
    await service.choose_offer(session, user=user, credit_id=credit_id, bank_id=bank_id)
