from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.auth import service as auth_service
from zaguan.features.auth.schemas import ProfileResponse
from zaguan.features.profile import service
from zaguan.features.profile.schemas import ChangePasswordRequest, UpdateProfileRequest

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: SignedInUser, session: DatabaseSession) -> ProfileResponse:
    return await auth_service.get_profile(session, user_id=user.id)


@router.patch("/me")
async def update_profile(
    body: UpdateProfileRequest, user: SignedInUser, session: DatabaseSession
) -> ProfileResponse:
    await service.update_profile(session, user=user, changes=body)
    return await auth_service.get_profile(session, user_id=user.id)


@router.post("/me/password", status_code=204)
async def change_password(
    body: ChangePasswordRequest, user: SignedInUser, session: DatabaseSession
) -> None:
    await service.change_password(
        session, user=user, current_password=body.current_password, new_password=body.new_password
    )
