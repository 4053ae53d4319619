from fastapi import APIRouter

from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.features.auth.dependencies import AUTH_THROTTLE
from zaguan.features.auth.schemas import CodeRequest, SetPasswordRequest
from zaguan.features.recovery import service
from zaguan.features.recovery.schemas import PasswordResetRequest

router = APIRouter(tags=["recovery"], dependencies=[AUTH_THROTTLE])


@router.post("/auth/reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.request_password_reset(session, email=body.email, settings=settings)


@router.post("/auth/reset/verify", status_code=204)
async def verify_reset_code(
    body: CodeRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.verify_reset_code(session, email=body.email, code=body.code, settings=settings)


@router.post("/auth/reset/confirm", status_code=204)
async def reset_password(
    body: SetPasswordRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    await service.reset_password(
        session, email=body.email, code=body.code, password=body.password, settings=settings
    )
