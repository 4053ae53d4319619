from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp

IS_PENDING = text("done_at IS NULL")


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "assignee_user_id", "due_at", "id", postgresql_where=IS_PENDING),
        Index(None, "agency_id", "due_at", "id", postgresql_where=IS_PENDING),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    credit_id: Mapped[UUID] = mapped_column(
        ForeignKey("credits.id", ondelete="CASCADE"), index=True
    )
    assignee_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    due_at: Mapped[datetime]
    # True when no time was given. `due_at` is then the end of that day in Mexico City.
    is_all_day: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
