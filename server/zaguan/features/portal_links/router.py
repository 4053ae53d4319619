from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.features.portal_links import service
from zaguan.features.portal_links.schemas import CreatedPortalLink

router = APIRouter(tags=["portal links"])


@router.post("/credits/{credit_id}/portal-link", status_code=HTTPStatus.CREATED)
async def create_portal_link(
    credit_id: UUID, user: SignedInUser, session: DatabaseSession, settings: AppSettings
) -> CreatedPortalLink:
    return await service.create_portal_link(
        session, user=user, credit_id=credit_id, public_url=settings.public_url
    )


@router.delete("/credits/{credit_id}/portal-link", status_code=HTTPStatus.NO_CONTENT)
async def revoke_portal_link(credit_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    await service.revoke_portal_link(session, user=user, credit_id=credit_id)
