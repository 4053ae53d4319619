from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp


class Agency(Base):
    __tablename__ = "agencies"
    __table_args__ = (CheckConstraint("seat_limit BETWEEN 1 AND 3", name="seat_limit"),)

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    seat_limit: Mapped[int]
    # Shown in the privacy notice.
    address: Mapped[str | None]
    privacy_contact: Mapped[str | None]
    created_at: Mapped[Timestamp]


class Bank(Base):
    __tablename__ = "banks"
    __table_args__ = (
        UniqueConstraint("agency_id", "name"),
        CheckConstraint("commission_rate_pct BETWEEN 0 AND 5", name="commission_rate_pct"),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    name: Mapped[str]
    commission_rate_pct: Mapped[Decimal | None] = mapped_column(Numeric(4, 3))
    active: Mapped[bool] = mapped_column(default=True)
