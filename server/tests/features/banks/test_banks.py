import pytest

from tests import factories
from zaguan.features.banks import service


@pytest.fixture
async def bank_path(session, agency):
    return f"/banks/{(await factories.get_bank(session, agency_id=agency.id)).id}"


async def get_banks_by_name(api):
    return {bank["name"]: bank for bank in (await api.get("/banks")).json()["items"]}


async def test_new_agency_has_banks_without_a_rate(broker_api):
    banks = (await get_banks_by_name(broker_api)).values()

    assert [bank["commissionRatePct"] for bank in banks] == [None] * 9


async def test_list_order_ignores_case_and_accents(admin_api):
    await admin_api.post("/banks", json={"name": "ábaco"})

    assert list(await get_banks_by_name(admin_api))[:3] == ["ábaco", "Afirme", "Banamex"]


async def test_created_bank_keeps_its_exact_rate(admin_api):
    response = await admin_api.post("/banks", json={"name": "Mifel", "commissionRatePct": 1.15})

    assert response.json()["commissionRatePct"] == "1.150"


@pytest.mark.parametrize("rate", ["-0.1", "5.001", "1.2345", "NaN"])
async def test_rate_outside_the_range_is_refused(admin_api, bank_path, rate):
    response = await admin_api.patch(bank_path, json={"commissionRatePct": rate})

    assert list(response.json()["fieldErrors"]) == ["commissionRatePct"]


async def test_deactivation_keeps_the_rate(admin_api, bank_path):
    await admin_api.patch(bank_path, json={"commissionRatePct": "1"})

    bank = (await admin_api.patch(bank_path, json={"active": False})).json()

    assert (bank["active"], bank["commissionRatePct"]) == (False, "1.000")


async def test_repeated_name_is_refused(admin_api):
    response = await admin_api.post("/banks", json={"name": " banorte "})

    assert response.json()["fieldErrors"] == {"name": "Ya tienes un banco con ese nombre."}


@pytest.mark.parametrize(("name", "expected_status"), [("BANORTE", 200), ("hsbc", 422)])
async def test_rename_conflicts_only_with_other_banks(admin_api, bank_path, name, expected_status):
    assert (await admin_api.patch(bank_path, json={"name": name})).status_code == expected_status


async def test_bank_past_the_limit_is_refused(admin_api, monkeypatch):
    monkeypatch.setattr(service, "MAX_BANK_COUNT", 9)

    response = await admin_api.post("/banks", json={"name": "Mifel"})

    assert response.json()["message"] == "Puedes tener hasta 9 bancos."


async def test_unused_bank_is_deleted(admin_api, bank_path):
    await admin_api.delete(bank_path)

    assert "Banorte" not in await get_banks_by_name(admin_api)


@pytest.mark.usefixtures("credit")
async def test_bank_with_credits_cannot_be_deleted(admin_api, bank_path):
    response = await admin_api.delete(bank_path)

    banks = await get_banks_by_name(admin_api)
    assert response.json()["code"] == "bank_in_use"
    assert [name for name, bank in banks.items() if not bank["canDelete"]] == ["Banorte"]
