from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.reassignment import service
from zaguan.features.reassignment.schemas import ReassignClientRequest

router = APIRouter(tags=["reassignment"])


@router.post("/clients/{client_id}/reassign", status_code=204)
async def reassign_client(
    client_id: UUID, body: ReassignClientRequest, user: SignedInAdmin, session: DatabaseSession
) -> None:
    await service.reassign_client(
        session,
        user=user,
        client_id=client_id,
        new_owner_user_id=body.new_owner_user_id,
        revoke_portal_links=body.revoke_portal_links,
    )
