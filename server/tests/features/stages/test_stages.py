import asyncio
from datetime import UTC, datetime, timedelta
from itertools import product

import pytest
import time_machine
from sqlalchemy import select

from tests import factories
from zaguan.core.clock import get_today
from zaguan.models.credits import Stage
from zaguan.models.history import StageEvent

EXPECTED_MOVES = {
    "prospecto": {"integracion", "rechazado", "cancelado"},
    "integracion": {"enviado_banco", "rechazado", "cancelado"},
    "enviado_banco": {"autorizado", "rechazado", "cancelado"},
    "autorizado": {"avaluo", "rechazado", "cancelado"},
    "avaluo": {"formalizacion", "rechazado", "cancelado"},
    "formalizacion": {"firmado", "rechazado", "cancelado"},
    "firmado": set(),
    "rechazado": {"integracion", "cancelado"},
    "cancelado": set(),
}


async def move_credit(api, credit, from_stage, to_stage, **fields):
    body = {"fromStage": from_stage, "toStage": to_stage, **fields}
    return await api.post(f"/credits/{credit.id}/stage", json=body)


async def sign_credit(api, credit, **fields):
    signing = {"signedAt": str(get_today()), "signedCents": 2_000_000_00} | fields
    return await move_credit(api, credit, "formalizacion", "firmado", **signing)


async def revert_move(api, credit, from_stage, note="Fue un error"):
    body = {"fromStage": from_stage, "note": note}
    return await api.post(f"/credits/{credit.id}/stage/revert", json=body)


async def correct_signing(api, credit):
    body = {"signedAt": "2026-03-02", "signedCents": 1_500_000_00, "note": "Según la escritura"}
    return await api.put(f"/credits/{credit.id}/signing", json=body)


async def get_detail(api, credit):
    return (await api.get(f"/credits/{credit.id}")).json()


@pytest.fixture
async def signable_credit(session, client):
    bank = await factories.get_bank(session, agency_id=client.agency_id)
    bank.commission_rate_pct = 1
    return await factories.create_credit(session, client=client, stage=Stage.FORMALIZACION)


@pytest.mark.parametrize(("from_stage", "to_stage"), list(product(Stage, Stage)))
async def test_move_follows_the_stage_table(session, broker_api, client, from_stage, to_stage):
    credit = await factories.create_credit(session, client=client, stage=from_stage)

    response = await move_credit(
        broker_api, credit, from_stage, to_stage, signedAt=str(get_today()), signedCents=100
    )

    assert response.status_code == (200 if to_stage in EXPECTED_MOVES[from_stage] else 422)


async def test_reply_lists_the_next_allowed_moves(broker_api, credit):
    response = await move_credit(broker_api, credit, "prospecto", "integracion")

    assert response.json()["allowedStages"] == ["enviado_banco", "rechazado", "cancelado"]


async def test_move_writes_a_stage_event(session, broker_api, broker, credit):
    await move_credit(broker_api, credit, "prospecto", "integracion", note="Ya precalificó")

    event = (await session.scalars(select(StageEvent))).one()
    assert (event.from_stage, event.to_stage) == (Stage.PROSPECTO, Stage.INTEGRACION)
    assert (event.by_user_id, event.note) == (broker.id, "Ya precalificó")


async def test_move_from_a_stale_stage_is_a_conflict(broker_api, credit):
    response = await move_credit(broker_api, credit, "integracion", "enviado_banco")

    assert (response.status_code, response.json()["code"]) == (409, "stage_changed")


@pytest.mark.commits
async def test_only_one_of_two_simultaneous_moves_succeeds(broker_api, admin_api, credit):
    responses = await asyncio.gather(
        move_credit(broker_api, credit, "prospecto", "integracion"),
        move_credit(admin_api, credit, "prospecto", "cancelado"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("field", ["signedCents", "signedAt"])
async def test_signing_without_amount_or_date_is_rejected(broker_api, signable_credit, field):
    response = await sign_credit(broker_api, signable_credit, **{field: None})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_signing_date_after_today_is_rejected(broker_api, signable_credit):
    tomorrow = get_today() + timedelta(days=1)

    response = await sign_credit(broker_api, signable_credit, signedAt=str(tomorrow))

    assert response.json()["fieldErrors"] == {"signedAt": "La fecha no puede ser posterior a hoy."}


@pytest.mark.parametrize("signed_at", ["2026-03-01", "2026-03-31"])
async def test_signing_on_a_month_boundary_counts_in_that_month(
    broker_api, signable_credit, signed_at
):
    # 31 March at 19:30 in Mexico City.
    with time_machine.travel(datetime(2026, 4, 1, 1, 30, tzinfo=UTC)):
        response = await sign_credit(broker_api, signable_credit, signedAt=signed_at)
        goal = (await broker_api.get("/today")).json()["goal"]

    assert response.json()["signedAt"] == signed_at
    assert goal["signedCents"] == 2_000_000_00


@pytest.mark.parametrize(
    ("to_stage", "is_revoked"), [("firmado", True), ("cancelado", True), ("rechazado", False)]
)
async def test_only_final_stages_revoke_the_link(
    session, broker_api, signable_credit, to_stage, is_revoked
):
    link = await factories.create_portal_link(session, credit=signable_credit)

    await sign_credit(broker_api, signable_credit, toStage=to_stage)

    await session.refresh(link)
    assert link.revoked is is_revoked


async def test_reopening_restores_an_archived_client(session, broker_api, client):
    credit = await factories.create_credit(session, client=client, stage=Stage.RECHAZADO)
    await broker_api.post(f"/clients/{client.id}/archive")

    await move_credit(broker_api, credit, "rechazado", "integracion")

    assert (await broker_api.get(f"/clients/{client.id}")).json()["archivedAt"] is None


async def test_revert_returns_to_the_previous_stage(admin_api, credit):
    await move_credit(admin_api, credit, "prospecto", "cancelado")

    response = await revert_move(admin_api, credit, "cancelado")

    assert response.json()["stage"] == "prospecto"


async def test_revert_requires_a_note(admin_api, credit):
    await move_credit(admin_api, credit, "prospecto", "integracion")

    response = await revert_move(admin_api, credit, "integracion", note=" ")

    assert list(response.json()["fieldErrors"]) == ["note"]


async def test_revert_cannot_be_reverted(admin_api, credit):
    await move_credit(admin_api, credit, "prospecto", "integracion")
    await revert_move(admin_api, credit, "integracion")

    response = await revert_move(admin_api, credit, "prospecto")

    assert (response.status_code, response.json()["code"]) == (409, "nothing_to_revert")


async def test_detail_offers_the_revert_to_admins_only(admin_api, broker_api, credit):
    await move_credit(broker_api, credit, "prospecto", "integracion")

    assert (await get_detail(admin_api, credit))["revertStage"] == "prospecto"
    assert (await get_detail(broker_api, credit))["revertStage"] is None


async def test_reverting_a_signing_clears_its_frozen_values(session, admin_api, signable_credit):
    await sign_credit(admin_api, signable_credit)

    await revert_move(admin_api, signable_credit, "firmado")

    await session.refresh(signable_credit)
    assert signable_credit.signed_at is None
    assert signable_credit.signed_cents is None
    assert signable_credit.commission_rate_pct is None


@pytest.fixture
async def reverted_credit(session, admin_api, client, signable_credit, other_broker):
    """A credit whose signing was reverted after its client had been reassigned."""
    await sign_credit(admin_api, signable_credit, signedCents=2_500_000_00, signedAt="2026-03-01")
    client.owner_user_id = other_broker.id
    await session.commit()
    await revert_move(admin_api, signable_credit, "firmado")
    return signable_credit


async def test_reverted_signing_goes_to_the_clients_current_owner(admin_api, reverted_credit):
    assert (await get_detail(admin_api, reverted_credit))["brokerName"] == "Diego Herrera"


@pytest.mark.parametrize(
    "summary",
    [
        "Firma anulada: $2,500,000 el 1 de marzo de 2026",
        "Cambio de asesor: de Mariana Solís a Diego Herrera",
    ],
)
async def test_history_keeps_what_a_revert_replaced(admin_api, reverted_credit, summary):
    history = (await admin_api.get(f"/credits/{reverted_credit.id}/history")).json()

    assert summary in [event["summary"] for event in history["items"]]


async def test_correcting_a_signing_recalculates_the_commission(admin_api, signable_credit):
    await sign_credit(admin_api, signable_credit)

    await correct_signing(admin_api, signable_credit)

    assert (await get_detail(admin_api, signable_credit))["commission"]["grossCents"] == 15_000_00


async def test_unsigned_credit_has_no_signing_to_correct(admin_api, credit):
    assert (await correct_signing(admin_api, credit)).json()["code"] == "not_signed"


async def test_collected_commission_locks_the_signing(admin_api, signable_credit):
    await sign_credit(admin_api, signable_credit)
    await admin_api.put(
        f"/credits/{signable_credit.id}/commission-collection",
        json={"collectedAt": str(get_today())},
    )

    responses = [
        await revert_move(admin_api, signable_credit, "firmado"),
        await correct_signing(admin_api, signable_credit),
    ]

    assert [response.json()["code"] for response in responses] == ["commission_collected"] * 2
