from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp
from zaguan.core.text import fold_text

IS_LISTED = text("deleted_at IS NULL AND archived_at IS NULL")


def build_search_text(*, full_name: str, phone: str, curp: str | None) -> str:
    """Return the value of `Client.search_text`. A space precedes every word, the first too."""
    return " " + fold_text(f"{full_name} {phone} {curp or ''}")


class Client(Base):
    __tablename__ = "clients"
    __table_args__ = (
        CheckConstraint("phone ~ '^[0-9]{10}$'", name="phone"),
        CheckConstraint("char_length(curp) = 18", name="curp"),
        Index("ix_clients_agency_list", "agency_id", "id", postgresql_where=IS_LISTED),
        Index("ix_clients_owner_list", "owner_user_id", "id", postgresql_include=["deleted_at"]),
        Index(
            "ix_clients_archived_list",
            "agency_id",
            "id",
            postgresql_where=text("archived_at IS NOT NULL"),
        ),
        Index(
            "ix_clients_search",
            "agency_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(None, "agency_id", "phone"),
        Index(None, "agency_id", "curp"),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    full_name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    curp: Mapped[str | None]
    search_text: Mapped[str]
    privacy_accepted_at: Mapped[datetime | None]
    privacy_notice_version: Mapped[str | None]
    created_at: Mapped[Timestamp]
    archived_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
