from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from zaguan.core.clock import get_now
from zaguan.core.pagination import Page
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.models.users import Role


class UserResponse(ResponseModel):
    id: UUID
    name: str
    email: str
    role: Role
    active: bool


class UserPage(Page[UserResponse]):
    pass


class TeamMemberResponse(UserResponse):
    client_count: int
    # True when deactivating the user requires `successorUserId`.
    needs_successor: bool


class InvitationResponse(ResponseModel):
    id: UUID
    name: str
    email: str
    role: Role
    expires_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_now()


class TeamResponse(ResponseModel):
    seat_limit: int
    used_seat_count: int
    users: list[TeamMemberResponse]
    invitations: list[InvitationResponse]


class ChangeRoleRequest(RequestModel):
    role: Role


class DeactivateUserRequest(RequestModel):
    successor_user_id: UUID | None = None
