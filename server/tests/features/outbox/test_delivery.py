import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import EMAIL, list_queued_mail
from tests.support.outbox import queue_mail
from tests.support.smtp_server import HOST, RecordingHandler, find_free_port, run_smtp_server
from zaguan.adapters.mailer import SmtpMailer
from zaguan.core.clock import get_now
from zaguan.features.outbox.jobs import calculate_retry_delay, deliver_due_mail

REFUSED_EMAIL = "nadie@example.com"


class RefusingHandler(RecordingHandler):
    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        if REFUSED_EMAIL in envelope.rcpt_tos:
            return f"550 No mailbox for {REFUSED_EMAIL}"
        return await super().handle_DATA(server, session, envelope)


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def deliver(session_factory, settings, port):
    mailer = SmtpMailer(smtp_url=f"smtp://{HOST}:{port}", mail_from=settings.mail_from)

    async def run_delivery():
        async with session_factory() as session:
            await deliver_due_mail(session, mailer=mailer)

    return run_delivery


async def test_sent_mail_leaves_the_outbox(session, deliver, port):
    await queue_mail(session)

    with run_smtp_server(port) as inbox:
        await deliver()

    assert [message["To"] for message in inbox.messages] == [EMAIL]
    assert await list_queued_mail(session) == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(4, 0), (5, 1)])
async def test_mail_is_retried_after_an_outage_and_a_delay(
    session, deliver, port, time_machine, elapsed_seconds, expected_count
):
    time_machine.move_to(get_now(), tick=False)
    await queue_mail(session)
    await deliver()
    time_machine.shift(timedelta(seconds=elapsed_seconds))

    with run_smtp_server(port) as inbox:
        await deliver()

    assert len(inbox.messages) == expected_count


async def test_expired_mail_is_deleted_unsent(session, deliver, port):
    await queue_mail(session, lifetime=timedelta(0))

    with run_smtp_server(port) as inbox:
        await deliver()

    assert (inbox.messages, await list_queued_mail(session)) == ([], [])


async def test_refused_recipient_does_not_block_other_mail(session, deliver, port):
    await queue_mail(session, recipient=REFUSED_EMAIL)
    await queue_mail(session)

    with run_smtp_server(port, RefusingHandler()) as inbox:
        await deliver()

    assert [message["To"] for message in inbox.messages] == [EMAIL]


async def test_failure_log_names_no_recipient(session, deliver, port, caplog):
    await queue_mail(session, recipient=REFUSED_EMAIL)

    with run_smtp_server(port, RefusingHandler()):
        await deliver()

    assert "will be retried" in caplog.text
    assert REFUSED_EMAIL not in caplog.text


@pytest.mark.commits
async def test_two_workers_send_each_message_once(session, deliver, port):
    recipients = [f"asesor{index}@example.com" for index in range(6)]
    for recipient in recipients:
        await queue_mail(session, recipient=recipient)

    with run_smtp_server(port) as inbox:
        await asyncio.gather(deliver(), deliver())

    assert sorted(message["To"] for message in inbox.messages) == recipients


def test_retry_delay_doubles_up_to_five_minutes():
    delays = [calculate_retry_delay(count).total_seconds() for count in (1, 2, 3, 7, 2000)]

    assert delays == [5, 10, 20, 300, 300]
