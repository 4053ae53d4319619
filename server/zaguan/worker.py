"""The background worker's entry point: `python -m zaguan.worker`.

Every job is a periodic sweep of PostgreSQL rows, so a task that the broker loses costs only one
interval, and any number of workers can run side by side.
"""

import logging
import time
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from functools import partial
from threading import Thread

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler, Service
from celery.signals import worker_ready
from celery.worker.consumer import Consumer
from kombu import Producer
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.adapters.file_storage import FileStorage
from zaguan.adapters.mailer import Mailer, SmtpMailer
from zaguan.core.database import build_driver_url
from zaguan.core.error_handlers import DATABASE_OUTAGE_ERRORS, log_database_outage
from zaguan.core.request_logging import configure_logging, log_unhandled_error
from zaguan.core.settings import Settings, load_settings_or_exit
from zaguan.core.standalone_session import run_in_session
from zaguan.features.calls.service import purge_call_participants
from zaguan.features.maintenance import jobs as maintenance
from zaguan.features.outbox.jobs import deliver_due_mail
from zaguan.features.upload_notifications.jobs import enqueue_upload_notifications

TASK_NAME = "run_job"
HOUR_SECONDS = 3600
QUEUE_DECLARATION_LOCK_KEY = 1
RECONNECT_DELAY_SECONDS = 2

logger = logging.getLogger("zaguan.worker")


@dataclass(frozen=True)
class Job:
    name: str
    interval_seconds: int
    run: Callable[[AsyncSession], Awaitable[None]]


@contextmanager
def log_errors() -> Iterator[None]:
    """Log and suppress an error. Celery would log its message, which can quote a row's values."""
    try:
        yield
    except (*DATABASE_OUTAGE_ERRORS, BrokerError) as error:
        log_database_outage(error)
    except Exception as error:
        log_unhandled_error(error)


class DelayedReconnectConsumer(Consumer):
    """The PostgreSQL transport connects lazily, which bypasses Celery's own retry delay."""

    def on_connection_error_after_connected(self, exc: Exception) -> None:
        super().on_connection_error_after_connected(exc)
        time.sleep(RECONNECT_DELAY_SECONDS)


class ReconnectingScheduler(Scheduler):
    """An in-memory scheduler that opens a broker connection for each task.

    Celery's own keeps one channel, which never publishes again after PostgreSQL restarts.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with log_errors(), self.app.connection_for_write() as connection:
            self.app.send_task(TASK_NAME, entry.args, producer=Producer(connection), retry=False)


def list_jobs(settings: Settings, mailer: Mailer) -> list[Job]:
    file_storage = FileStorage(settings.storage_directory)
    return [
        Job("deliver_due_mail", 2, partial(deliver_due_mail, mailer=mailer)),
        Job("enqueue_upload_notifications", 30, enqueue_upload_notifications),
        Job("delete_consumed_broker_messages", 300, maintenance.delete_consumed_broker_messages),
        Job("purge_call_participants", 300, purge_call_participants),
        Job("delete_expired_rows", HOUR_SECONDS, maintenance.delete_expired_rows),
        Job(
            "delete_orphan_files",
            HOUR_SECONDS,
            partial(maintenance.delete_orphan_files, file_storage=file_storage),
        ),
    ]


def create_celery_app(settings: Settings, mailer: Mailer) -> Celery:
    database_url = build_driver_url(settings.database_url).render_as_string(hide_password=False)
    app = Celery("zaguan", broker=settings.celery_broker_url or f"sqla+{database_url}")
    app.conf.update(
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_consumer=DelayedReconnectConsumer,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    jobs = {job.name: job for job in list_jobs(settings, mailer)}

    @app.task(name=TASK_NAME, shared=False)
    def run_job(job_name: str) -> None:
        with log_errors():
            run_in_session(settings.database_url, jobs[job_name].run)

    for job in jobs.values():
        app.add_periodic_task(job.interval_seconds, run_job.s(job.name), name=job.name)
    return app


async def declare_queue(session: AsyncSession, *, app: Celery) -> None:
    """Create the broker's tables and queue, which fails when two workers try it at once."""
    await session.execute(select(func.pg_advisory_xact_lock(QUEUE_DECLARATION_LOCK_KEY)))
    with app.connection_for_write() as connection:
        app.amqp.default_queue.declare(channel=connection.default_channel)


def run_worker(settings: Settings, mailer: Mailer) -> None:
    """Run the consumer and its scheduler in this one process, until it is signalled."""
    configure_logging()
    app = create_celery_app(settings, mailer)
    # A worker that starts before PostgreSQL leaves the declaration to Celery, which waits for it.
    with suppress(OperationalError):
        run_in_session(settings.database_url, partial(declare_queue, app=app))

    @worker_ready.connect(weak=False)
    def start_scheduler(**_: object) -> None:
        scheduler = Service(app, scheduler_cls=ReconnectingScheduler)
        Thread(target=scheduler.start, name="scheduler", daemon=True).start()
        logger.info("worker ready")

    app.worker_main(["--quiet", "worker", "--pool=solo", "--loglevel=WARNING"])


if __name__ == "__main__":
    environment = load_settings_or_exit()
    run_worker(
        environment, SmtpMailer(smtp_url=environment.smtp_url, mail_from=environment.mail_from)
    )
