from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, Cents, PrimaryKey, Timestamp, build_enum_check


class OfferStatus(StrEnum):
    SENT = "sent"
    AUTHORIZED = "authorized"
    DECLINED = "declined"


class BankOffer(Base):
    __tablename__ = "bank_offers"
    __table_args__ = (
        UniqueConstraint("credit_id", "bank_id"),
        CheckConstraint(build_enum_check("status", OfferStatus), name="status"),
        CheckConstraint("status = 'authorized' OR NOT is_chosen", name="chosen_is_authorized"),
        Index(None, "bank_id", "credit_id"),
        Index(
            "ix_bank_offers_one_chosen_per_credit",
            "credit_id",
            unique=True,
            postgresql_include=["expires_on"],
            postgresql_where=text("is_chosen"),
        ),
    )

    id: Mapped[PrimaryKey]
    credit_id: Mapped[UUID] = mapped_column(ForeignKey("credits.id", ondelete="CASCADE"))
    bank_id: Mapped[UUID] = mapped_column(ForeignKey("banks.id"))
    status: Mapped[OfferStatus]
    authorized_cents: Mapped[Cents | None]
    annual_rate_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    cat_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    expires_on: Mapped[date | None]
    is_chosen: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
