"""Periodic clean-up. Every job is safe to run from several workers at once."""

import logging
from datetime import timedelta
from itertools import islice

from sqlalchemy import delete, exists, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.adapters.file_storage import FileStorage
from zaguan.core.clock import get_now
from zaguan.core.idempotency import IdempotencyRecord
from zaguan.core.throttling import RateLimitCounter
from zaguan.models.documents import DocumentFile
from zaguan.models.one_time_codes import Invitation, PasswordReset
from zaguan.models.users import AuthSession

IDEMPOTENCY_RETENTION = timedelta(days=7)
# An expired invitation stays listed for this long, so that an admin can resend it.
INVITATION_RETENTION = timedelta(days=30)
# A file is stored before its row commits, so a recent file without a row is not an orphan.
ORPHAN_MIN_AGE = timedelta(days=1)
KEY_BATCH_SIZE = 1000

logger = logging.getLogger(__name__)


async def delete_expired_rows(session: AsyncSession) -> None:
    now = get_now()
    for statement in (
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(PasswordReset).where(PasswordReset.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(Invitation).where(Invitation.expires_at <= now - INVITATION_RETENTION),
        delete(IdempotencyRecord).where(
            IdempotencyRecord.created_at <= now - IDEMPOTENCY_RETENTION
        ),
    ):
        await session.execute(statement)
        await session.commit()


async def delete_consumed_broker_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport only hides a consumed message. Other brokers have no table."""
    if await session.scalar(select(func.to_regclass("kombu_message"))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


async def delete_orphan_files(session: AsyncSession, *, file_storage: FileStorage) -> None:
    cutoff = get_now() - ORPHAN_MIN_AGE
    file_storage.delete_staged_files(modified_before=cutoff)
    # An empty database, such as one that awaits a restore, would make every file an orphan.
    if not await session.scalar(select(exists().select_from(DocumentFile))):
        return

    old_keys = (file.key for file in file_storage.list_files() if file.modified_at < cutoff)
    while keys := set(islice(old_keys, KEY_BATCH_SIZE)):
        referenced_keys = await session.scalars(
            select(DocumentFile.storage_key).where(DocumentFile.storage_key.in_(keys))
        )
        for key in keys.difference(referenced_keys):
            await file_storage.delete_file(key)
            logger.info("deleted orphan file key=%s", key)
