from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.tokens import encode_session_token
from zaguan.core.clock import get_now
from zaguan.core.errors import ForbiddenError, UnauthorizedError
from zaguan.core.settings import Settings
from zaguan.features.auth.accounts import authenticate_account
from zaguan.features.auth.schemas import ProfileResponse, SignInResponse
from zaguan.models.agencies import Agency
from zaguan.models.users import AuthSession, User

SESSION_LIFETIME = timedelta(days=30)


async def sign_in(
    session: AsyncSession, *, email: str, password: str, settings: Settings
) -> SignInResponse:
    account = await authenticate_account(session, email=email, password=password)
    if account is None:
        raise UnauthorizedError(
            "email and password match no account",
            code="invalid_credentials",
            user_message="Correo o contraseña incorrectos",
        )

    member = await session.scalar(select(User).where(User.account_id == account.id))
    if member is None:
        raise ForbiddenError(
            f"account_id={account.id} has no membership",
            code="no_agency",
            user_message="Tu cuenta te la da tu agencia",
        )
    if not member.active:
        raise ForbiddenError(
            f"user_id={member.id} is deactivated",
            code="account_deactivated",
            user_message="Cuenta desactivada por tu agencia",
        )

    token = await create_session_token(session, user_id=member.id, settings=settings)
    return SignInResponse(token=token, user=await get_profile(session, user_id=member.id))


async def create_session_token(session: AsyncSession, *, user_id: UUID, settings: Settings) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return encode_session_token(auth_session, settings)


async def sign_out(session: AsyncSession, *, user: CurrentUser) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == user.auth_session_id))


async def get_profile(session: AsyncSession, *, user_id: UUID) -> ProfileResponse:
    result = await session.execute(
        select(
            User.id,
            User.name,
            User.email,
            User.phone,
            User.role,
            User.upload_mail_enabled,
            User.agency_id,
            Agency.name.label("agency_name"),
        )
        .join_from(User, Agency)
        .where(User.id == user_id)
    )
    return ProfileResponse.model_validate(result.one())
