from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.features.outbox.content import MailContent, render_html_body, render_text_body
from zaguan.models.outbox import OutboxMessage


async def enqueue_mail(
    session: AsyncSession, *, recipient: str, content: MailContent, expires_at: datetime
) -> None:
    """Queue an e-mail in the caller's transaction. Delivery is retried until `expires_at`."""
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
