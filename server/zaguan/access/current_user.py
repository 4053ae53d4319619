from dataclasses import dataclass
from uuid import UUID

from zaguan.core.errors import AdminRequiredError, UnauthorizedError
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


def build_session_error(detail: str) -> UnauthorizedError:
    return UnauthorizedError(
        detail,
        code="session_expired",
        user_message="Tu sesión terminó. Vuelve a entrar.",
        headers={"WWW-Authenticate": "Bearer"},
    )


def require_admin(user: CurrentUser) -> None:
    if not user.is_admin:
        raise AdminRequiredError(f"user_id={user.id} has role={user.role}, expected admin")
