import pytest

from tests import factories
from tests.support.pages import fetch_all_pages
from zaguan.models.credits import Stage


@pytest.fixture
async def bank(session, agency):
    return await factories.get_bank(session, agency_id=agency.id, name="HSBC")


@pytest.fixture
def body(client, bank):
    return {
        "clientId": str(client.id),
        "bankId": str(bank.id),
        "product": "terreno",
        "requestedCents": 2_600_000_00,
        "propertyValueCents": 3_000_000_00,
        "termYears": 20,
    }


async def test_new_credit_starts_in_prospecto(broker_api, body):
    response = await broker_api.post("/credits", json=body)

    assert (response.status_code, response.json()["stage"]) == (201, "prospecto")


async def test_new_credit_copies_the_checklist_of_its_product(broker_api, body):
    documents = (await broker_api.post("/credits", json=body)).json()["documents"]

    assert {"INE", "Constancia de uso de suelo"} <= {document["label"] for document in documents}
    assert {document["status"] for document in documents} == {"missing"}


async def test_amount_past_32_bits_is_stored_exactly(broker_api, body):
    amounts = {"requestedCents": 30_000_000_01, "propertyValueCents": 30_000_000_01}

    response = await broker_api.post("/credits", json=body | amounts)

    assert response.json()["requestedCents"] == 30_000_000_01


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("requestedCents", 0, "El monto debe ser mayor que $0."),
        (
            "requestedCents",
            3_000_000_01,
            "El monto solicitado no puede ser mayor que el valor del inmueble.",
        ),
        ("requestedCents", 100.5, "Este dato no es válido."),
        ("propertyValueCents", 10**12, "El monto máximo es $9,999,999,999.99."),
        ("termYears", 4, "El plazo debe ser de 5 a 30 años."),
        ("termYears", 31, "El plazo debe ser de 5 a 30 años."),
        ("product", "auto", "Elige una de las opciones."),
    ],
)
async def test_invalid_field_is_rejected(broker_api, body, field, value, expected_message):
    response = await broker_api.post("/credits", json=body | {field: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field: expected_message}


async def test_deactivated_bank_is_rejected(session, broker_api, body, bank):
    bank.active = False
    await session.commit()

    response = await broker_api.post("/credits", json=body)

    assert list(response.json()["fieldErrors"]) == ["bankId"]


async def test_another_agencys_bank_is_not_found(session, broker_api, body, other_agency_admin):
    bank = await factories.get_bank(session, agency_id=other_agency_admin.agency_id)

    response = await broker_api.post("/credits", json=body | {"bankId": str(bank.id)})

    assert response.status_code == 404


async def test_another_brokers_client_is_not_found(other_broker_api, body):
    assert (await other_broker_api.post("/credits", json=body)).status_code == 404


async def test_retry_with_the_same_key_returns_the_first_credit(broker_api, body):
    headers = {"Idempotency-Key": "key-1"}
    first = await broker_api.post("/credits", json=body, headers=headers)

    retry = await broker_api.post("/credits", json=body, headers=headers)

    assert retry.json() == first.json()


async def test_credit_created_by_an_admin_goes_to_the_clients_owner(admin_api, body, broker):
    response = await admin_api.post("/credits", json=body)

    assert response.json()["brokerUserId"] == str(broker.id)


async def test_broker_cannot_assign_a_colleague(broker_api, body, other_broker):
    response = await broker_api.post("/credits", json=body | {"brokerUserId": str(other_broker.id)})

    assert response.status_code == 403


async def test_admin_assigning_another_broker_moves_the_client(admin_api, credit, other_broker):
    broker_id = str(other_broker.id)

    response = await admin_api.patch(f"/credits/{credit.id}", json={"brokerUserId": broker_id})

    assert (response.json()["ownerUserId"], response.json()["brokerUserId"]) == (broker_id,) * 2


async def test_new_credit_restores_an_archived_client(broker_api, body, client):
    await broker_api.post(f"/clients/{client.id}/archive")

    await broker_api.post("/credits", json=body)

    assert (await broker_api.get(f"/clients/{client.id}")).json()["archivedAt"] is None


async def test_edit_compares_the_new_property_value_with_the_stored_amount(broker_api, credit):
    response = await broker_api.patch(f"/credits/{credit.id}", json={"propertyValueCents": 100})

    assert list(response.json()["fieldErrors"]) == ["requestedCents"]


async def test_changing_the_product_switches_the_checklist(broker_api, body):
    credit_id = (await broker_api.post("/credits", json=body)).json()["id"]

    response = await broker_api.patch(f"/credits/{credit_id}", json={"product": "mejora"})

    labels = {document["label"] for document in response.json()["documents"]}
    assert "Carta saldo" in labels
    assert "Constancia de uso de suelo" not in labels


async def test_edit_records_only_what_changed(broker_api, credit, bank):
    changes = {"bankId": str(bank.id), "requestedCents": 2_000_000_00, "termYears": 20}

    await broker_api.patch(f"/credits/{credit.id}", json=changes)

    events = (await broker_api.get(f"/credits/{credit.id}/history")).json()["items"]
    assert events[0]["summary"] == "Solicitud editada: banco HSBC; monto $2,000,000"


@pytest.mark.parametrize("stage", [Stage.FIRMADO, Stage.CANCELADO])
async def test_credit_in_a_final_stage_cannot_be_edited(session, broker_api, client, stage):
    credit = await factories.create_credit(session, client=client, stage=stage)

    response = await broker_api.patch(f"/credits/{credit.id}", json={"termYears": 15})

    assert (response.status_code, response.json()["code"]) == (409, "credit_closed")


async def test_list_filters_by_stage_and_client_name(session, broker_api, client, credit):
    await factories.create_credit(session, client=client, stage=Stage.AVALUO)

    response = await broker_api.get("/credits", params={"stage": "prospecto", "q": "nunez"})

    assert [item["id"] for item in response.json()["items"]] == [str(credit.id)]


async def test_list_is_paged_newest_first(session, broker_api, client):
    credit_ids = [
        str((await factories.create_credit(session, client=client)).id) for _ in range(52)
    ]

    pages = await fetch_all_pages(broker_api, "/credits")

    assert [item["id"] for page in pages for item in page] == credit_ids[::-1]


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_unavailable_credit_names_the_likely_causes(other_broker_api, credit, method):
    response = await other_broker_api.request(method, f"/credits/{credit.id}", json={})

    assert "eliminado o que ahora lo lleve otro asesor" in response.json()["message"]
