from tests import factories

DEED = {"label": "Escritura", "hint": None, "validityDays": None, "group": "property"}
PAYSLIP = {"label": "Nómina", "hint": "La última", "validityDays": 60, "group": "client"}


def save_template(api, items):
    return api.put("/document-templates/adquisicion", json={"items": items})


async def get_items_by_product(api):
    templates = (await api.get("/document-templates")).json()["items"]
    return {template["product"]: template["items"] for template in templates}


async def create_credit(api, session, client):
    bank = await factories.get_bank(session, agency_id=client.agency_id)
    body = {
        "clientId": str(client.id),
        "bankId": str(bank.id),
        "product": "adquisicion",
        "requestedCents": 100,
        "propertyValueCents": 100,
        "termYears": 20,
    }
    return (await api.post("/credits", json=body)).json()


async def test_new_agency_has_a_checklist_for_every_product(admin_api):
    items_by_product = await get_items_by_product(admin_api)

    assert {product: len(items) for product, items in items_by_product.items()} == {
        "adquisicion": 14,
        "liquidez": 13,
        "terreno": 13,
        "construccion": 13,
        "mejora": 13,
        "cofinavit": 17,
    }


async def test_saving_replaces_one_product_in_the_given_order(admin_api):
    original = await get_items_by_product(admin_api)

    await save_template(admin_api, [PAYSLIP, DEED])

    assert await get_items_by_product(admin_api) == original | {"adquisicion": [PAYSLIP, DEED]}


async def test_saving_leaves_other_agencies_unchanged(admin_api, other_agency_api):
    original = await get_items_by_product(other_agency_api)

    await save_template(admin_api, [])

    assert await get_items_by_product(other_agency_api) == original


async def test_existing_credit_keeps_its_checklist(admin_api, session, client):
    await save_template(admin_api, [PAYSLIP])
    credit = await create_credit(admin_api, session, client)

    await save_template(admin_api, [DEED])

    documents = (await admin_api.get(f"/credits/{credit['id']}")).json()["documents"]
    assert [document["label"] for document in documents] == ["Nómina"]


async def test_repeated_label_in_a_group_is_refused(admin_api):
    response = await save_template(admin_api, [PAYSLIP, PAYSLIP | {"label": "nomina"}])

    assert response.json()["message"] == "«nomina» ya está en la lista."


async def test_co_borrower_group_is_refused(admin_api):
    response = await save_template(admin_api, [PAYSLIP | {"group": "co_borrower"}])

    assert response.json()["message"] == "Al coacreditado se le piden los documentos del cliente."


async def test_more_than_a_hundred_items_are_refused(admin_api):
    response = await save_template(admin_api, [{"label": str(index)} for index in range(101)])

    assert response.json()["message"] == "El máximo es 100."
