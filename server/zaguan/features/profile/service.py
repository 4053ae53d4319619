from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_visible_user
from zaguan.core.errors import InvalidFieldError
from zaguan.features.auth.accounts import authenticate_account, replace_password
from zaguan.features.profile.schemas import UpdateProfileRequest


async def update_profile(
    session: AsyncSession, *, user: CurrentUser, changes: UpdateProfileRequest
) -> None:
    member = await get_visible_user(session, user, user.id)
    member.apply_changes(changes.get_changes())


async def change_password(
    session: AsyncSession, *, user: CurrentUser, current_password: str, new_password: str
) -> None:
    """Replace the password and end the other sessions. A wrong one counts towards the lockout."""
    member = await get_visible_user(session, user, user.id)
    account = await authenticate_account(session, email=member.email, password=current_password)
    if account is None:
        raise InvalidFieldError(
            f"current_password of user_id={user.id} is wrong",
            field="currentPassword",
            user_message="Tu contraseña actual no es correcta.",
        )
    await replace_password(
        session, account=account, password=new_password, kept_auth_session_id=user.auth_session_id
    )
