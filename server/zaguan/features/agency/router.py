from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.agency import service
from zaguan.features.agency.schemas import AgencyResponse, UpdateAgencyRequest

router = APIRouter(tags=["agency"])


@router.get("/agency")
async def get_agency(user: SignedInAdmin, session: DatabaseSession) -> AgencyResponse:
    return AgencyResponse.model_validate(await service.get_agency(session, user=user))


@router.patch("/agency")
async def update_agency(
    body: UpdateAgencyRequest, user: SignedInAdmin, session: DatabaseSession
) -> AgencyResponse:
    agency = await service.update_agency(session, user=user, changes=body)
    return AgencyResponse.model_validate(agency)
