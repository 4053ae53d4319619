from dataclasses import dataclass
from uuid import UUID

from zaguan.core.errors import AdminRequiredError
from zaguan.models.users import Role


@dataclass(frozen=True)
class CurrentUser:
    """The signed-in user of a request."""

    id: UUID
    agency_id: UUID
    name: str
    role: Role
    auth_session_id: UUID

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN


def require_admin(user: CurrentUser) -> None:
    if not user.is_admin:
        raise AdminRequiredError(f"user_id={user.id} has role={user.role}, expected admin")
