"""The two append-only tables behind a credit's timeline."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp, build_enum_check
from zaguan.models.credits import Stage


class EventKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    NOTE = "note"
    STAGE = "stage"
    REASSIGNED = "reassigned"
    DOCUMENT_UPLOADED = "document_uploaded"
    DOCUMENT_APPROVED = "document_approved"
    DOCUMENT_REJECTED = "document_rejected"
    CHECKLIST = "checklist"
    PORTAL_LINK = "portal_link"
    COMMISSION = "commission"
    OFFER = "offer"


class StageEvent(Base):
    __tablename__ = "stage_events"
    __table_args__ = (
        CheckConstraint(build_enum_check("from_stage", Stage), name="from_stage"),
        CheckConstraint(build_enum_check("to_stage", Stage), name="to_stage"),
        Index(None, "credit_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    credit_id: Mapped[UUID] = mapped_column(ForeignKey("credits.id", ondelete="CASCADE"))
    from_stage: Mapped[Stage]
    to_stage: Mapped[Stage]
    is_revert: Mapped[bool] = mapped_column(default=False)
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str | None]
    at: Mapped[Timestamp]


class CreditEvent(Base):
    """Anything that happened to a credit, other than a stage move."""

    __tablename__ = "credit_events"
    __table_args__ = (Index(None, "credit_id", "at", "id"),)

    id: Mapped[PrimaryKey]
    credit_id: Mapped[UUID] = mapped_column(ForeignKey("credits.id", ondelete="CASCADE"))
    kind: Mapped[EventKind]
    # Spanish display text, written once so that later renames do not rewrite the history.
    summary: Mapped[str]
    # Null when the client acted, through the portal.
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str | None]
    at: Mapped[Timestamp]
