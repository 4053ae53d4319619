import asyncio
import json
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from tests import factories
from tests.support.spreadsheets import OPEN_CREDIT_ROW, SIGNING_ROW, create_csv
from zaguan.core.clock import get_now
from zaguan.features.imports import writing
from zaguan.models.clients import Client
from zaguan.models.commissions import CommissionShare
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentRequirement

EXISTING_CLIENT = {"Nombre": "Ángela Núñez Ríos", "Celular": "5555500142"}


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def test_imported_client_is_found_by_their_broker(import_rows, broker_api):
    await import_rows(OPEN_CREDIT_ROW)

    clients = (await broker_api.get("/clients", params={"q": "inigo pena"})).json()["items"]

    assert [client["fullName"] for client in clients] == ["Íñigo Peña Lara"]


async def test_imported_credit_opens_with_its_values(import_rows, broker_api, session):
    await import_rows(OPEN_CREDIT_ROW)

    credit = (await broker_api.get(f"/credits/{await session.scalar(select(Credit.id))}")).json()

    assert (credit["stage"], credit["requestedCents"]) == ("integracion", 2_600_000_00)


async def test_past_signing_counts_in_the_reports(import_rows, broker_api):
    await import_rows(SIGNING_ROW)

    period = {"startDate": "2025-04-01", "endDate": "2025-04-30"}
    summary = (await broker_api.get("/reports/summary", params=period)).json()

    assert summary["signedCents"] == 2_000_000_00
    assert summary["grossCents"] == summary["userShareCents"] == 20_000_00


async def test_importing_the_same_file_again_creates_nothing(import_rows, session):
    rows = [OPEN_CREDIT_ROW, SIGNING_ROW, EXISTING_CLIENT]
    await import_rows(*rows)

    summary = await import_rows(*rows)

    assert summary["duplicateRows"]["totalCount"] == 3
    assert (await count_rows(session, Client), await count_rows(session, Credit)) == (3, 2)


@pytest.mark.commits
async def test_concurrent_imports_create_each_row_once(import_rows, session):
    await asyncio.gather(*(import_rows(OPEN_CREDIT_ROW, SIGNING_ROW) for _ in range(3)))

    assert (await count_rows(session, Client), await count_rows(session, Credit)) == (2, 2)


async def test_failure_midway_saves_nothing(post_file, session, monkeypatch):
    async def raise_error(*arguments, **options):
        raise RuntimeError("injected failure")

    monkeypatch.setattr(writing, "create_checklists", raise_error)

    response = await post_file("/imports", create_csv(OPEN_CREDIT_ROW))

    assert response.status_code == 500
    assert await count_rows(session, Client) == 0


async def test_invalid_row_does_not_stop_the_others(import_rows, session):
    await import_rows(OPEN_CREDIT_ROW | {"Plazo": "99"}, SIGNING_ROW)

    assert (await session.scalars(select(Client.full_name))).all() == ["Raúl Cárdenas Mora"]


@pytest.mark.parametrize(
    ("stage", "has_checklist"),
    [("Prospecto", True), ("Integración", True), ("Enviado al banco", False), ("Rechazado", False)],
)
async def test_only_early_stages_get_a_checklist(import_rows, session, stage, has_checklist):
    await import_rows(OPEN_CREDIT_ROW | {"Etapa": stage})

    assert (await count_rows(session, DocumentRequirement) > 0) is has_checklist


async def test_signing_follows_the_default_split(import_rows, admin_api, session, broker):
    shares = [
        {"partyLabel": "Asesor", "pct": "60", "isCreditBroker": True},
        {"partyLabel": "Agencia", "pct": "40"},
    ]
    (await admin_api.put("/default-commission-shares", json={"shares": shares})).raise_for_status()

    await import_rows(SIGNING_ROW)

    rows = await session.execute(
        select(CommissionShare.user_id, CommissionShare.amount_cents).order_by("position")
    )
    assert rows.all() == [(broker.id, 12_000_00), (None, 8_000_00)]


@pytest.mark.parametrize(
    ("file_rate", "bank_rate", "expected_gross_cents"),
    [
        ("1%", Decimal(2), 20_000_00),
        ("0%", Decimal(2), 0),
        ("", Decimal(2), 40_000_00),
        ("", None, None),
    ],
)
async def test_rate_comes_from_the_file_then_from_the_bank(
    import_rows, session, agency, file_rate, bank_rate, expected_gross_cents
):
    bank = await factories.get_bank(session, agency_id=agency.id, name="HSBC")
    bank.commission_rate_pct = bank_rate
    await session.commit()

    await import_rows(SIGNING_ROW | {"Tasa de comisión": file_rate})

    assert await session.scalar(select(Credit.commission_gross_cents)) == expected_gross_cents


@pytest.mark.parametrize(
    ("changes", "answer", "expected_date"),
    [
        ({}, "true", date(2025, 4, 3)),
        ({}, "false", None),
        ({"Tasa de comisión": ""}, "true", None),
        ({"Fecha de cobro": "15/05/2025"}, "false", date(2025, 5, 15)),
        ({"Fecha de cobro": ""}, "true", None),
    ],
)
async def test_collection_comes_from_the_file_then_from_the_answer(
    import_rows, session, changes, answer, expected_date
):
    await import_rows(SIGNING_ROW | changes, areSigningsCollected=answer)

    assert await session.scalar(select(Credit.commission_collected_at)) == expected_date


@pytest.mark.parametrize(
    ("row", "expected_field"),
    [
        (SIGNING_ROW, "areSigningsCollected"),
        (OPEN_CREDIT_ROW | {"Asesor": "Pepe"}, "brokerAssignments"),
    ],
)
async def test_open_question_must_be_answered(post_file, row, expected_field):
    response = await post_file("/imports", create_csv(row))

    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_unknown_brokers_rows_go_to_the_assigned_user(import_rows, session, other_broker):
    assignments = json.dumps({"Pepe": str(other_broker.id)})

    await import_rows(OPEN_CREDIT_ROW | {"Asesor": "Pepe"}, brokerAssignments=assignments)

    assert await session.scalar(select(Client.owner_user_id)) == other_broker.id


async def test_rows_without_a_broker_go_to_the_admin(import_rows, session, admin):
    await import_rows(EXISTING_CLIENT)

    assert await session.scalar(select(Client.owner_user_id)) == admin.id


async def test_user_of_another_agency_cannot_be_assigned(post_file, other_agency_admin):
    assignments = json.dumps({"": str(other_agency_admin.id)})

    response = await post_file(
        "/imports", create_csv(EXISTING_CLIENT), brokerAssignments=assignments
    )

    assert response.status_code == 404


async def test_open_credit_stays_with_the_owner_of_an_existing_client(
    import_rows, session, other_broker
):
    await factories.create_client(session, owner=other_broker)

    await import_rows(OPEN_CREDIT_ROW | EXISTING_CLIENT)

    assert await session.scalar(select(Credit.broker_user_id)) == other_broker.id


async def test_new_client_goes_to_the_broker_of_their_open_credit(
    import_rows, session, broker, other_broker
):
    await import_rows(
        SIGNING_ROW | EXISTING_CLIENT | {"Asesor": "diego herrera"},
        OPEN_CREDIT_ROW | EXISTING_CLIENT,
    )

    signing_broker_id = await session.scalar(
        select(Credit.broker_user_id).where(Credit.signed_at.is_not(None))
    )
    assert await session.scalar(select(Client.owner_user_id)) == broker.id
    assert signing_broker_id == other_broker.id


async def test_open_credit_restores_an_archived_client(import_rows, session, broker):
    await factories.create_client(session, owner=broker, archived_at=get_now())

    await import_rows(OPEN_CREDIT_ROW | EXISTING_CLIENT)

    assert await session.scalar(select(Client.archived_at)) is None


async def test_statement_count_does_not_grow_with_the_rows(import_rows, record_statements):
    def build_rows(first_number, row_count):
        return [
            row | {"Celular": f"55555{number:05}"}
            for number in range(first_number, first_number + row_count)
            for row in (OPEN_CREDIT_ROW, SIGNING_ROW)
        ]

    with record_statements() as baseline_statements:
        await import_rows(*build_rows(0, 2))
    with record_statements() as statements:
        await import_rows(*build_rows(2, 20))

    assert len(statements) == len(baseline_statements)
