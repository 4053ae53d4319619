from fastapi import APIRouter

from zaguan.access.dependencies import SignedInUser
from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.features.auth import service
from zaguan.features.auth.dependencies import AUTH_THROTTLE
from zaguan.features.auth.schemas import SignInRequest, SignInResponse

router = APIRouter(tags=["auth"])


@router.post("/auth/login", dependencies=[AUTH_THROTTLE])
async def sign_in(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings
) -> SignInResponse:
    return await service.sign_in(
        session, email=body.email, password=body.password, settings=settings
    )


@router.post("/auth/logout", status_code=204)
async def sign_out(user: SignedInUser, session: DatabaseSession) -> None:
    await service.sign_out(session, user=user)
