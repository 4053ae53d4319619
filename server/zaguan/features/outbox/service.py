from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.features.outbox.content import MailContent, render_html_body, render_text_body
from zaguan.models.outbox import OutboxMessage


async def enqueue_mail(
    session: AsyncSession, *, recipient: str, content: MailContent, expires_at: datetime
) -> None:
    """Queue an e-mail in the caller's transaction. Delivery is retried until `expires_at`."""
    if content.code is not None:
        await _delete_superseded_mail(session, recipient, content.subject)
    session.add(
        OutboxMessage(
            recipient=recipient,
            subject=content.subject,
            text_body=render_text_body(content),
            html_body=render_html_body(content),
            expires_at=expires_at,
        )
    )
    await session.flush()


async def _delete_superseded_mail(session: AsyncSession, recipient: str, subject: str) -> None:
    """A retry could deliver a replaced code after the new one. A locked row is being sent."""
    message_ids = (
        select(OutboxMessage.id)
        .filter_by(recipient=recipient, subject=subject)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(OutboxMessage).where(OutboxMessage.id.in_(message_ids)))
