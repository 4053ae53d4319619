from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp


class Meeting(Base):
    """A video meeting. Its host is the client's current owner."""

    __tablename__ = "meetings"
    __table_args__ = (
        CheckConstraint("duration_min > 0", name="duration_min"),
        Index(None, "agency_id", "starts_at"),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    credit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("credits.id", ondelete="SET NULL"), index=True
    )
    starts_at: Mapped[datetime]
    duration_min: Mapped[int]
    join_url: Mapped[str]
    external_event_id: Mapped[str] = mapped_column(unique=True)
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
