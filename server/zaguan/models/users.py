from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, Cents, PrimaryKey, Timestamp, build_enum_check


class Role(StrEnum):
    ADMIN = "admin"
    BROKER = "broker"


class Account(Base):
    """The credentials of a person, separate from their agency membership (`User`)."""

    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[Timestamp]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(build_enum_check("role", Role), name="role"),
        CheckConstraint("account_id IS NOT NULL OR NOT active", name="active_has_account"),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)
    # Null once the operator removes the membership. The row stays for history and commissions.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), unique=True)
    name: Mapped[str]
    email: Mapped[str]
    phone: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    upload_mail_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[Timestamp]


class AuthSession(Base):
    """A signed-in device. Deleting the row invalidates its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class MonthlyGoal(Base):
    __tablename__ = "monthly_goals"
    __table_args__ = (
        UniqueConstraint("user_id", "month"),
        CheckConstraint("month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'", name="month"),
        CheckConstraint("goal_cents > 0", name="goal_cents"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    month: Mapped[str]
    goal_cents: Mapped[Cents]
