"""Runs the real worker process against a real SMTP server."""

import asyncio
import subprocess
import sys
from contextlib import contextmanager

import pytest
from sqlalchemy import func, select, text

from tests.support.environment import build_environment
from tests.support.outbox import queue_mail
from tests.support.smtp_server import HOST, StalledHandler, find_free_port, run_smtp_server
from zaguan.features.maintenance.jobs import delete_consumed_broker_messages
from zaguan.models.outbox import OutboxMessage

pytestmark = pytest.mark.commits

TIMEOUT_SECONDS = 120


@contextmanager
def run_worker(settings, smtp_port):
    """Start a worker, and end it with SIGKILL."""
    environment = build_environment(settings) | {"SMTP_URL": f"smtp://{HOST}:{smtp_port}"}
    with subprocess.Popen([sys.executable, "-m", "zaguan.worker"], env=environment) as process:
        try:
            yield
        finally:
            process.kill()


async def wait_until(session, condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await session.scalar(condition):  # noqa: ASYNC110 (another process writes)
            await asyncio.sleep(0.1)


async def wait_for_empty_outbox(session):
    await wait_until(session, select(func.count(OutboxMessage.id) == 0))


async def test_mail_survives_an_smtp_outage(session, settings):
    port = find_free_port()
    await queue_mail(session)

    with run_worker(settings, port):
        await wait_until(session, select(OutboxMessage.failed_attempt_count))
        with run_smtp_server(port) as inbox:
            await wait_for_empty_outbox(session)

    assert len(inbox.messages) == 1


async def test_mail_survives_a_worker_killed_while_sending(session, settings):
    port = find_free_port()
    await queue_mail(session)
    with run_smtp_server(port, StalledHandler()) as stalled_server, run_worker(settings, port):
        assert await asyncio.to_thread(stalled_server.received.wait, TIMEOUT_SECONDS)

    with run_smtp_server(port) as inbox, run_worker(settings, port):
        await wait_for_empty_outbox(session)

    assert len(inbox.messages) == 1


async def test_consumed_broker_messages_are_deleted(session, settings):
    port = find_free_port()
    await queue_mail(session)
    with run_smtp_server(port), run_worker(settings, port):
        await wait_for_empty_outbox(session)
    count_consumed = text("SELECT count(*) FROM kombu_message WHERE NOT visible")
    assert await session.scalar(count_consumed) > 0

    await delete_consumed_broker_messages(session)

    assert await session.scalar(count_consumed) == 0
