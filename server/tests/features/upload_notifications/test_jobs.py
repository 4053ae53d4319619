from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests import factories
from tests.support.portal import create_portal_url, upload_file
from zaguan.core.clock import get_now
from zaguan.features.upload_notifications.jobs import enqueue_upload_notifications
from zaguan.models.documents import DocumentGroup
from zaguan.models.outbox import OutboxMessage


@pytest.fixture
def clock():
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def portal_url(clock, anonymous_api, broker_api, credit):
    url = await create_portal_url(broker_api, credit)
    await anonymous_api.post(f"{url}/consent")
    return url


@pytest.fixture
def upload_document(anonymous_api, portal_url, session, credit):
    async def upload(label, file_count=1, **columns):
        requirement = await factories.create_requirement(
            session, credit=credit, label=label, **columns
        )
        for _ in range(file_count):
            response = await upload_file(anonymous_api, portal_url, requirement)
        return response.json()["fileId"]

    return upload


@pytest.fixture
def run_job_after(clock, session):
    """Advance the clock, run the job, and return every queued message."""

    async def run(minutes):
        clock.shift(timedelta(minutes=minutes))
        await enqueue_upload_notifications(session)
        await session.commit()
        return (await session.scalars(select(OutboxMessage).order_by(OutboxMessage.id))).all()

    return run


async def test_burst_gives_one_mail_that_lists_its_documents(
    upload_document, run_job_after, broker
):
    await upload_document("INE", file_count=2)
    await upload_document("Predial")

    [message] = await run_job_after(minutes=10)

    assert message.recipient == broker.email
    assert message.subject == "Ángela Núñez Ríos subió 2 documentos"
    assert "INE (2 archivos)" in message.text_body
    assert "Predial (1 archivo)" in message.text_body


async def test_mail_tells_the_co_borrowers_documents_apart(upload_document, run_job_after):
    await upload_document("INE", group=DocumentGroup.CO_BORROWER)

    [message] = await run_job_after(minutes=10)

    assert "INE (coacreditado)" in message.text_body


async def test_mail_waits_while_the_client_keeps_uploading(upload_document, run_job_after):
    await upload_document("INE")
    await run_job_after(minutes=9)
    await upload_document("Predial")

    assert await run_job_after(minutes=9) == []


async def test_burst_is_reported_once(upload_document, run_job_after):
    await upload_document("INE")
    await run_job_after(minutes=10)

    assert len(await run_job_after(minutes=10)) == 1


async def test_later_burst_lists_only_its_own_documents(upload_document, run_job_after):
    await upload_document("INE")
    await run_job_after(minutes=10)
    await upload_document("Predial")

    _, message = await run_job_after(minutes=10)

    assert message.subject == "Ángela Núñez Ríos subió 1 documento"
    assert "Predial" in message.text_body


async def test_broker_who_turned_the_mail_off_gets_none(
    upload_document, run_job_after, session, broker
):
    broker.upload_mail_enabled = False
    await session.commit()
    await upload_document("INE")

    assert await run_job_after(minutes=10) == []


async def test_removed_upload_gives_no_mail(
    upload_document, run_job_after, anonymous_api, portal_url
):
    file_id = await upload_document("INE")
    await anonymous_api.delete(f"{portal_url}/files/{file_id}")

    assert await run_job_after(minutes=10) == []
