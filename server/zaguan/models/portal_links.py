from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp


class PortalLink(Base):
    __tablename__ = "portal_links"
    __table_args__ = (
        Index(
            "ix_portal_links_one_unrevoked_per_credit",
            "credit_id",
            unique=True,
            postgresql_include=["expires_at"],
            postgresql_where=text("NOT revoked"),
        ),
    )

    id: Mapped[PrimaryKey]
    credit_id: Mapped[UUID] = mapped_column(
        ForeignKey("credits.id", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
    last_opened_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]


class UploadBurst(Base):
    """A client's consecutive uploads, kept until their broker has been sent one e-mail for all."""

    __tablename__ = "upload_bursts"

    credit_id: Mapped[UUID] = mapped_column(
        ForeignKey("credits.id", ondelete="CASCADE"), primary_key=True
    )
    first_uploaded_at: Mapped[datetime]
    last_uploaded_at: Mapped[datetime]
