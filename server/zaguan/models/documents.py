from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.clock import get_now
from zaguan.core.tables import Base, PrimaryKey, Timestamp, build_enum_check
from zaguan.models.credits import Product


class DocumentGroup(StrEnum):
    CLIENT = "client"
    CO_BORROWER = "co_borrower"
    PROPERTY = "property"


class RequirementStatus(StrEnum):
    MISSING = "missing"
    UPLOADED = "uploaded"
    APPROVED = "approved"
    REJECTED = "rejected"
    NOT_APPLICABLE = "not_applicable"


# The statuses that count as a missing document.
MISSING_STATUSES = (RequirementStatus.MISSING, RequirementStatus.REJECTED)


class FileStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"


class Uploader(StrEnum):
    CLIENT = "client"
    STAFF = "staff"


class DocumentTemplateItem(Base):
    """One line of the checklist that a new credit of `product` starts with."""

    __tablename__ = "document_template_items"
    __table_args__ = (
        CheckConstraint(build_enum_check("product", Product), name="product"),
        CheckConstraint(build_enum_check('"group"', DocumentGroup), name="group"),
        CheckConstraint("validity_days > 0", name="validity_days"),
        Index(None, "agency_id", "product"),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    product: Mapped[Product]
    position: Mapped[int]
    group: Mapped[DocumentGroup]
    label: Mapped[str]
    hint: Mapped[str | None]
    validity_days: Mapped[int | None]


class DocumentRequirement(Base):
    __tablename__ = "document_requirements"
    __table_args__ = (
        CheckConstraint(build_enum_check("status", RequirementStatus), name="status"),
        CheckConstraint(build_enum_check('"group"', DocumentGroup), name="group"),
        CheckConstraint("validity_days > 0", name="validity_days"),
        Index(
            "ix_document_requirements_credit",
            "credit_id",
            "status",
            postgresql_include=["requested_at"],
        ),
        Index(
            "ix_document_requirements_uploaded",
            "agency_id",
            "credit_id",
            postgresql_where=text("status = 'uploaded'"),
        ),
        Index(
            "ix_document_requirements_expiring",
            "agency_id",
            "credit_id",
            "expires_on",
            postgresql_where=text("expires_on IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    credit_id: Mapped[UUID] = mapped_column(ForeignKey("credits.id", ondelete="CASCADE"))
    position: Mapped[int]
    group: Mapped[DocumentGroup]
    label: Mapped[str]
    hint: Mapped[str | None]
    validity_days: Mapped[int | None]
    status: Mapped[RequirementStatus] = mapped_column(default=RequirementStatus.MISSING)
    reject_reason: Mapped[str | None]
    # When the item was created or last reopened.
    requested_at: Mapped[Timestamp]
    # Set only while the item is approved and has a validity.
    expires_on: Mapped[date | None]
    updated_at: Mapped[Timestamp] = mapped_column(onupdate=get_now)


class DocumentFile(Base):
    __tablename__ = "document_files"
    __table_args__ = (
        CheckConstraint(build_enum_check("status", FileStatus), name="status"),
        CheckConstraint(build_enum_check("uploaded_by", Uploader), name="uploaded_by"),
        CheckConstraint("size_bytes > 0", name="size_bytes"),
        CheckConstraint("rotation_degrees IN (0, 90, 180, 270)", name="rotation_degrees"),
    )

    id: Mapped[PrimaryKey]
    requirement_id: Mapped[UUID] = mapped_column(
        ForeignKey("document_requirements.id", ondelete="CASCADE"), index=True
    )
    storage_key: Mapped[str] = mapped_column(unique=True)
    mime: Mapped[str]
    size_bytes: Mapped[int]
    page_count: Mapped[int]
    # Clockwise. Applies to rendered pages and the package, never to the stored bytes.
    rotation_degrees: Mapped[int] = mapped_column(default=0, server_default="0")
    status: Mapped[FileStatus] = mapped_column(default=FileStatus.PENDING)
    reject_reason: Mapped[str | None]
    # Rejected only because other files are missing. It is pending again when one arrives.
    is_incomplete: Mapped[bool] = mapped_column(default=False, server_default="false")
    uploaded_by: Mapped[Uploader]
    uploaded_at: Mapped[Timestamp]
    reviewed_at: Mapped[datetime | None]
