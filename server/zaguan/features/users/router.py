from uuid import UUID

from fastapi import APIRouter

from zaguan.access.dependencies import SignedInAdmin, SignedInUser
from zaguan.core.dependencies import DatabaseSession
from zaguan.features.users import queries, service
from zaguan.features.users.schemas import (
    ChangeRoleRequest,
    DeactivateUserRequest,
    TeamResponse,
    UserPage,
    UserResponse,
)

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(user: SignedInUser, session: DatabaseSession) -> UserPage:
    return UserPage(items=await queries.list_users(session, user=user), next_cursor=None)


@router.get("/team")
async def get_team(user: SignedInAdmin, session: DatabaseSession) -> TeamResponse:
    return await queries.get_team(session, user=user)


@router.patch("/users/{user_id}")
async def change_user_role(
    user_id: UUID, body: ChangeRoleRequest, user: SignedInAdmin, session: DatabaseSession
) -> UserResponse:
    member = await service.change_role(session, user=user, user_id=user_id, role=body.role)
    return UserResponse.model_validate(member)


@router.post("/users/{user_id}/deactivate")
async def deactivate_user(
    user_id: UUID,
    user: SignedInAdmin,
    session: DatabaseSession,
    body: DeactivateUserRequest | None = None,
) -> UserResponse:
    member = await service.deactivate_user(
        session,
        user=user,
        user_id=user_id,
        successor_user_id=body.successor_user_id if body else None,
    )
    return UserResponse.model_validate(member)


@router.post("/users/{user_id}/reactivate")
async def reactivate_user(
    user_id: UUID, user: SignedInAdmin, session: DatabaseSession
) -> UserResponse:
    member = await service.reactivate_user(session, user=user, user_id=user_id)
    return UserResponse.model_validate(member)
