"""Tells a broker, in one e-mail, what a client uploaded in one sitting."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.core.clock import get_now
from zaguan.core.formatting import format_count
from zaguan.features.documents.queries import GROUP_ORDER
from zaguan.features.documents.rules import format_label
from zaguan.features.outbox.content import MailContent
from zaguan.features.outbox.service import enqueue_mail
from zaguan.models.clients import Client
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentFile, DocumentRequirement, FileStatus, Uploader
from zaguan.models.portal_links import UploadBurst
from zaguan.models.users import User

# A burst ends when the client uploads nothing for this long.
BURST_IDLE_TIMEOUT = timedelta(minutes=10)
MAIL_LIFETIME = timedelta(days=2)
BATCH_SIZE = 200


async def enqueue_upload_notifications(session: AsyncSession) -> None:
    bursts = await session.scalars(
        select(UploadBurst)
        .where(UploadBurst.last_uploaded_at <= get_now() - BURST_IDLE_TIMEOUT)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for burst in bursts.all():
        await _enqueue_burst_mail(session, burst)
        await session.delete(burst)


async def _enqueue_burst_mail(session: AsyncSession, burst: UploadBurst) -> None:
    """Leave out files that were reviewed or removed since, and send nothing if none remain."""
    result = await session.execute(
        select(
            User.email,
            Client.full_name,
            DocumentRequirement.label,
            DocumentRequirement.group,
            func.count(),
        )
        .join_from(DocumentFile, DocumentRequirement)
        .join_from(DocumentRequirement, Credit)
        .join_from(Credit, Client)
        .join(User, User.id == Client.owner_user_id)
        .where(
            Credit.id == burst.credit_id,
            Credit.deleted_at.is_(None),
            DocumentFile.uploaded_by == Uploader.CLIENT,
            DocumentFile.status == FileStatus.PENDING,
            DocumentFile.uploaded_at >= burst.first_uploaded_at,
            User.active,
            User.upload_mail_enabled,
        )
        .group_by(User.id, Client.id, DocumentRequirement.id)
        .order_by(GROUP_ORDER, DocumentRequirement.position)
    )
    rows = result.all()
    if not rows:
        return

    recipient, client_name, *_ = rows[0]
    subject = f"{client_name} subió {format_count(len(rows), 'documento', 'documentos')}"
    content = MailContent(
        subject=subject,
        heading=subject,
        paragraphs=["Abre Zaguán para revisar lo que llegó:"],
        list_items=[
            f"{format_label(label, group)} ({format_count(file_count, 'archivo', 'archivos')})"
            for _, _, label, group, file_count in rows
        ],
        footnote="Puedes desactivar estos avisos en los Ajustes de Zaguán.",
    )
    await enqueue_mail(
        session, recipient=recipient, content=content, expires_at=get_now() + MAIL_LIFETIME
    )
