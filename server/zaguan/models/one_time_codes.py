from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, build_enum_check
from zaguan.models.users import Role


class OneTimeCodeColumns:
    """A code sent by e-mail. Using the code deletes its row."""

    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class PasswordReset(OneTimeCodeColumns, Base):
    __tablename__ = "password_resets"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)


class Invitation(OneTimeCodeColumns, Base):
    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("email", "agency_id"),
        CheckConstraint(build_enum_check("role", Role), name="role"),
    )

    # The user that accepts the invitation takes the same identifier.
    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    name: Mapped[str]
    email: Mapped[str]
    role: Mapped[Role]
    # The admin who sent the current code. Null when the operator did.
    invited_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
