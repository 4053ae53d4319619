from datetime import timedelta

from tests.support.accounts import EMAIL
from zaguan.core.clock import get_now
from zaguan.features.outbox.content import MailContent
from zaguan.features.outbox.service import enqueue_mail

CONTENT = MailContent(subject="Aviso", heading="Hola", paragraphs=["Texto"], footnote="Nota")


async def queue_mail(session, *, recipient=EMAIL, lifetime=timedelta(minutes=15)):
    expires_at = get_now() + lifetime
    await enqueue_mail(session, recipient=recipient, content=CONTENT, expires_at=expires_at)
    await session.commit()
