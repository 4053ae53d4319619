"""Delivers queued e-mail at least once."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.adapters.mailer import Mail, MailDeliveryError, Mailer
from zaguan.core.clock import get_now
from zaguan.models.outbox import OutboxMessage

MAX_MESSAGES_PER_RUN = 50
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300

logger = logging.getLogger(__name__)


async def deliver_due_mail(session: AsyncSession, *, mailer: Mailer) -> None:
    """Send each due message in its own transaction.

    The row lock keeps other workers off a message, and a killed worker's lock ends with its
    connection, which leaves the message due.
    """
    for _ in range(MAX_MESSAGES_PER_RUN):
        message = await session.scalar(
            select(OutboxMessage)
            .where(OutboxMessage.next_attempt_at <= get_now())
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return
        await _deliver_message(session, message, mailer)
        await session.commit()


def calculate_retry_delay(failed_attempt_count: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (failed_attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY_SECONDS))


async def _deliver_message(session: AsyncSession, message: OutboxMessage, mailer: Mailer) -> None:
    if message.expires_at <= get_now():
        logger.error("outbox message_id=%s expired before it could be sent", message.id)
        await session.delete(message)
        return

    mail = Mail(
        id=message.id,
        recipient=message.recipient,
        subject=message.subject,
        text_body=message.text_body,
        html_body=message.html_body,
    )
    try:
        await mailer.send(mail)
    except MailDeliveryError as error:
        logger.warning("outbox message_id=%s will be retried: %s", message.id, error)
        message.failed_attempt_count += 1
        message.next_attempt_at = get_now() + calculate_retry_delay(message.failed_attempt_count)
    else:
        await session.delete(message)
