"""Runs the real worker process against a real SMTP server."""

import asyncio
import subprocess
import sys
from contextlib import contextmanager
from unittest.mock import AsyncMock, Mock

import pytest
from sqlalchemy import func, select, text

from tests.support.database import TIMEOUT_SECONDS, refuse_database_connections, wait_until
from tests.support.environment import build_environment
from tests.support.outbox import queue_mail
from tests.support.smtp_server import HOST, StalledHandler, find_free_port, run_smtp_server
from zaguan.features.maintenance.jobs import delete_consumed_broker_messages
from zaguan.models.outbox import OutboxMessage
from zaguan.worker import create_celery_app

pytestmark = pytest.mark.commits


@contextmanager
def run_worker(settings, smtp_port, stderr=None):
    """Start a worker, and end it with SIGKILL."""
    environment = build_environment(settings) | {"SMTP_URL": f"smtp://{HOST}:{smtp_port}"}
    command = [sys.executable, "-m", "zaguan.worker"]
    with subprocess.Popen(command, env=environment, stderr=stderr) as process:
        try:
            yield
        finally:
            process.kill()


async def wait_for_log_text(log_path, expected_text):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while expected_text not in log_path.read_text():  # noqa: ASYNC110 (another process writes)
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


async def test_worker_recovers_from_a_database_outage(session, settings, tmp_path):
    port = find_free_port()
    log_path = tmp_path / "worker.log"

    with log_path.open("w") as log, run_smtp_server(port) as inbox, run_worker(settings, port, log):
        await wait_for_log_text(log_path, "worker ready")
        with refuse_database_connections(settings.database_url):
            await wait_for_log_text(log_path, "database unavailable")
        await queue_mail(session)
        await wait_for_empty_outbox(session)

    assert len(inbox.messages) == 1


async def test_failed_job_is_logged_without_the_error_message(session, settings, caplog):
    mailer = Mock(send=AsyncMock(side_effect=RuntimeError("ana@example.com")))
    await queue_mail(session)
    run_job = create_celery_app(settings, mailer).tasks["run_job"]

    await asyncio.to_thread(run_job.apply, ["deliver_due_mail"])

    assert "RuntimeError" in caplog.text
    assert "ana@example.com" not in caplog.text


async def test_consumed_broker_messages_are_deleted(session, settings):
    port = find_free_port()
    await queue_mail(session)
    with run_smtp_server(port), run_worker(settings, port):
        await wait_for_empty_outbox(session)
    count_consumed = text("SELECT count(*) FROM kombu_message WHERE NOT visible")
    assert await session.scalar(count_consumed) > 0

    await delete_consumed_broker_messages(session)

    assert await session.scalar(count_consumed) == 0
