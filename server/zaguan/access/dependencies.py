"""FastAPI dependencies that authenticate a request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from zaguan.access.current_user import CurrentUser, build_session_error, require_admin
from zaguan.access.tokens import decode_session_token
from zaguan.core.clock import get_now
from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.models.users import AuthSession, User

BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]

SELECT_SESSION_USER = (
    select(User.id, User.agency_id, User.name, User.role, AuthSession.id.label("auth_session_id"))
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        AuthSession.expires_at > bindparam("now"),
        User.active,
    )
)


async def authenticate_user(
    token: BearerToken, session: DatabaseSession, settings: AppSettings
) -> CurrentUser:
    auth_session_id = decode_session_token(token.credentials, settings) if token else None
    if auth_session_id is None:
        raise build_session_error("the bearer token is missing or invalid")

    result = await session.execute(
        SELECT_SESSION_USER, {"auth_session_id": auth_session_id, "now": get_now()}
    )
    row = result.mappings().one_or_none()
    if row is None:
        raise build_session_error(f"auth_session_id={auth_session_id} is no longer active")
    return CurrentUser(**row)


SignedInUser = Annotated[CurrentUser, Depends(authenticate_user)]


async def authenticate_admin(user: SignedInUser) -> CurrentUser:
    require_admin(user)
    return user


SignedInAdmin = Annotated[CurrentUser, Depends(authenticate_admin)]
