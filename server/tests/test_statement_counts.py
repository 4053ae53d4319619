"""Each list and detail runs the same number of SQL statements however many rows it returns."""

from datetime import timedelta

import pytest

from tests import factories
from zaguan.core.clock import get_now
from zaguan.models.documents import RequirementStatus
from zaguan.models.history import CreditEvent, EventKind


async def add_related_rows(session, *, owner, client, credit):
    last_month = get_now() - timedelta(days=30)
    new_client = await factories.create_client(session, owner=owner)
    new_credits = [
        await factories.create_credit(session, client=row) for row in (client, new_client)
    ]
    for row in (credit, *new_credits):
        await factories.create_task(session, credit=row, due_at=last_month)
        await factories.create_requirement(session, credit=row, requested_at=last_month)
        await factories.create_requirement(session, credit=row, status=RequirementStatus.UPLOADED)
    note = CreditEvent(
        credit_id=credit.id, kind=EventKind.NOTE, summary="Nota", by_user_id=owner.id
    )
    await factories.save_row(session, note)


@pytest.mark.parametrize(
    "path_template",
    [
        "/clients",
        "/clients?stage=prospecto&q=angela",
        "/clients/{client.id}",
        "/credits",
        "/credits/{credit.id}",
        "/credits/{credit.id}/history",
        "/credits/{credit.id}/tasks",
        "/today",
        "/today/tasks?section=overdue",
        "/today/alerts?section=missing_documents",
    ],
)
async def test_statement_count_does_not_grow_with_rows(
    session, broker_api, broker, client, credit, record_statements, path_template
):
    statement_counts = set()
    for _ in range(3):
        await add_related_rows(session, owner=broker, client=client, credit=credit)
        with record_statements() as statements:
            response = await broker_api.get(path_template.format(client=client, credit=credit))
        response.raise_for_status()
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
