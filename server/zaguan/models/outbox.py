from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, PrimaryKey, Timestamp


class OutboxMessage(Base):
    """An e-mail waiting for the worker, which deletes it once it is sent or has expired."""

    __tablename__ = "outbox_messages"

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]
