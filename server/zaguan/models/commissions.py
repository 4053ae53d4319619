from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, Cents, PrimaryKey


class ShareColumns:
    """A participant and their percentage: the credit's broker, a named user, or only a label."""

    id: Mapped[PrimaryKey]
    position: Mapped[int]
    party_label: Mapped[str]
    is_credit_broker: Mapped[bool] = mapped_column(default=False)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))


class DefaultCommissionShare(ShareColumns, Base):
    __tablename__ = "default_commission_shares"
    __table_args__ = (CheckConstraint("pct > 0 AND pct <= 100", name="pct"),)

    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"), index=True)


class CommissionShare(ShareColumns, Base):
    __tablename__ = "commission_shares"
    __table_args__ = (
        CheckConstraint("pct > 0 AND pct <= 100", name="pct"),
        Index(None, "credit_id", postgresql_include=["user_id", "party_label", "amount_cents"]),
        Index(None, "user_id", "credit_id", postgresql_include=["amount_cents"]),
    )

    credit_id: Mapped[UUID] = mapped_column(ForeignKey("credits.id", ondelete="CASCADE"))
    # Frozen at signing, when the `user_id` of the broker's share is resolved too.
    amount_cents: Mapped[Cents | None]
