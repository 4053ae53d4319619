from datetime import timedelta

import pytest
from sqlalchemy import select

from tests import factories
from tests.support.commissions import list_event_summaries
from zaguan.core.clock import get_today
from zaguan.models.credits import Stage
from zaguan.models.history import CreditEvent, EventKind

SENT = {"status": "sent"}
AUTHORIZED = {
    "status": "authorized",
    "authorizedCents": 2_500_000_00,
    "annualRatePct": "10.10",
    "catPct": "12.40",
    "expiresOn": "2099-06-30",
}


@pytest.fixture
async def bbva(session, agency):
    return await factories.get_bank(session, agency_id=agency.id, name="BBVA")


@pytest.fixture
async def hsbc(session, agency):
    return await factories.get_bank(session, agency_id=agency.id, name="HSBC")


async def save_offer(api, credit, bank, body):
    return await api.put(f"/credits/{credit.id}/offers/{bank.id}", json=body)


async def choose_offer(api, credit, bank):
    return await api.post(f"/credits/{credit.id}/offers/{bank.id}/choose")


async def list_offers(api, credit):
    return (await api.get(f"/credits/{credit.id}/offers")).json()


async def save_and_choose_offer(api, credit, bank):
    await save_offer(api, credit, bank, AUTHORIZED)
    (await choose_offer(api, credit, bank)).raise_for_status()


async def test_authorization_updates_the_banks_one_offer(broker_api, credit, bbva):
    await save_offer(broker_api, credit, bbva, SENT)
    await save_offer(broker_api, credit, bbva, AUTHORIZED)

    expected_offer = AUTHORIZED | {"bankId": str(bbva.id), "bankName": "BBVA", "isChosen": False}
    assert await list_offers(broker_api, credit) == [expected_offer]


@pytest.mark.parametrize("field_name", ["authorizedCents", "annualRatePct"])
async def test_authorized_offer_needs_an_amount_and_a_rate(broker_api, credit, bbva, field_name):
    response = await save_offer(broker_api, credit, bbva, AUTHORIZED | {field_name: None})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_declined_offer_keeps_no_terms(broker_api, credit, bbva):
    await save_offer(broker_api, credit, bbva, AUTHORIZED | {"status": "declined"})

    [offer] = await list_offers(broker_api, credit)
    assert (offer["authorizedCents"], offer["expiresOn"]) == (None, None)


async def test_amount_above_the_property_value_is_rejected(broker_api, credit, bbva):
    body = AUTHORIZED | {"authorizedCents": 3_000_000_01}

    response = await save_offer(broker_api, credit, bbva, body)

    assert list(response.json()["fieldErrors"]) == ["authorizedCents"]


async def test_bank_of_another_agency_is_not_found(session, broker_api, credit, other_agency_admin):
    bank = await factories.get_bank(session, agency_id=other_agency_admin.agency_id)

    assert (await save_offer(broker_api, credit, bank, SENT)).status_code == 404


async def test_deactivated_bank_takes_no_new_offer(session, broker_api, credit, bbva):
    bbva.active = False
    await session.commit()

    assert (await save_offer(broker_api, credit, bbva, SENT)).json()["code"] == "bank_inactive"


async def test_signed_credit_takes_no_offer(session, broker_api, client, bbva):
    credit = await factories.create_credit(session, client=client, stage=Stage.FIRMADO)

    assert (await save_offer(broker_api, credit, bbva, SENT)).status_code == 409


async def test_choosing_sets_the_credits_bank(session, broker_api, credit, bbva):
    await save_and_choose_offer(broker_api, credit, bbva)

    await session.refresh(credit)
    assert credit.bank_id == bbva.id


async def test_repeated_requests_go_into_the_history_once(session, broker_api, credit, bbva):
    await save_and_choose_offer(broker_api, credit, bbva)
    await save_and_choose_offer(broker_api, credit, bbva)

    summaries = await list_event_summaries(session, credit=credit)
    assert summaries == ["BBVA: oferta autorizada", "BBVA: oferta elegida"]


async def test_history_records_every_term(session, broker_api, credit, bbva):
    await save_offer(broker_api, credit, bbva, AUTHORIZED)

    note = await session.scalar(select(CreditEvent.note).where(CreditEvent.kind == EventKind.OFFER))
    assert note == "$2,500,000 al 10.1% anual, CAT 12.4%, vence el 30 de junio de 2099"


async def test_choosing_replaces_the_previous_choice(broker_api, credit, bbva, hsbc):
    await save_and_choose_offer(broker_api, credit, bbva)
    await save_and_choose_offer(broker_api, credit, hsbc)

    assert [offer["isChosen"] for offer in await list_offers(broker_api, credit)] == [False, True]


async def test_declining_the_chosen_offer_clears_the_choice(broker_api, credit, bbva):
    await save_and_choose_offer(broker_api, credit, bbva)

    await save_offer(broker_api, credit, bbva, {"status": "declined"})

    assert (await list_offers(broker_api, credit))[0]["isChosen"] is False


async def test_changing_the_credits_bank_clears_the_choice(broker_api, credit, bbva, hsbc):
    await save_and_choose_offer(broker_api, credit, bbva)

    response = await broker_api.patch(f"/credits/{credit.id}", json={"bankId": str(hsbc.id)})

    response.raise_for_status()
    assert (await list_offers(broker_api, credit))[0]["isChosen"] is False


async def test_unauthorized_offer_cannot_be_chosen(broker_api, credit, bbva):
    await save_offer(broker_api, credit, bbva, SENT)

    assert (await choose_offer(broker_api, credit, bbva)).json()["code"] == "offer_not_authorized"


@pytest.mark.parametrize(("day_offset", "expected_status"), [(0, 204), (-1, 409)])
async def test_offer_can_be_chosen_through_its_expiry_date(
    broker_api, credit, bbva, day_offset, expected_status
):
    expires_on = get_today() + timedelta(day_offset)
    await save_offer(broker_api, credit, bbva, AUTHORIZED | {"expiresOn": str(expires_on)})

    assert (await choose_offer(broker_api, credit, bbva)).status_code == expected_status


async def test_deleted_offer_leaves_the_list(broker_api, credit, bbva):
    await save_offer(broker_api, credit, bbva, SENT)

    await broker_api.delete(f"/credits/{credit.id}/offers/{bbva.id}")

    assert await list_offers(broker_api, credit) == []


async def test_credit_with_several_offers_counts_once(broker_api, credit, bbva, hsbc):
    await save_offer(broker_api, credit, bbva, AUTHORIZED)
    await save_offer(broker_api, credit, hsbc, AUTHORIZED)

    cells = (await broker_api.get("/reports/portfolio")).json()["cells"]

    assert [cell["creditCount"] for cell in cells] == [1]
