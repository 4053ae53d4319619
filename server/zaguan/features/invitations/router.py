from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin
from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.features.auth.dependencies import AUTH_THROTTLE
from zaguan.features.auth.schemas import CodeRequest, SetPasswordRequest
from zaguan.features.invitations import activation, service
from zaguan.features.invitations.schemas import InvitationPreviewResponse, InviteUserRequest
from zaguan.features.users.schemas import InvitationResponse

router = APIRouter(tags=["invitations"])


@router.post("/users", status_code=201)
async def invite_user(
    body: InviteUserRequest, user: SignedInAdmin, session: DatabaseSession, settings: AppSettings
) -> InvitationResponse:
    invitation = await service.invite_user(
        session, agency_id=user.agency_id, request=body, settings=settings, by_user=user
    )
    return InvitationResponse.model_validate(invitation)


@router.post("/invitations/{invitation_id}/resend")
async def resend_invitation(
    invitation_id: UUID, user: SignedInAdmin, session: DatabaseSession, settings: AppSettings
) -> InvitationResponse:
    invitation = await service.resend_invitation(
        session, user=user, invitation_id=invitation_id, settings=settings
    )
    return InvitationResponse.model_validate(invitation)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def cancel_invitation(
    invitation_id: UUID, user: SignedInAdmin, session: DatabaseSession
) -> None:
    await service.cancel_invitation(session, user=user, invitation_id=invitation_id)


@router.post("/auth/invitation/verify", dependencies=[AUTH_THROTTLE])
async def verify_invitation_code(
    body: CodeRequest, session: DatabaseSession, settings: AppSettings
) -> InvitationPreviewResponse:
    return await activation.verify_invitation_code(
        session, email=body.email, code=body.code, settings=settings
    )


@router.post("/auth/invitation/accept", status_code=204, dependencies=[AUTH_THROTTLE])
async def accept_invitation(
    body: SetPasswordRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    await activation.accept_invitation(
        session, email=body.email, code=body.code, password=body.password, settings=settings
    )
