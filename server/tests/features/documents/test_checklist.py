from datetime import timedelta

import pytest

from tests import factories
from tests.support.documents import (
    add_approved_files,
    add_file,
    build_requirement_path,
    fetch_checklist,
    list_stored_paths,
)
from zaguan.core.clock import get_today
from zaguan.features.documents.checklist import create_checklist, switch_product
from zaguan.features.documents.queries import list_requirements
from zaguan.models.credits import Product, Stage
from zaguan.models.documents import DocumentGroup


@pytest.fixture
async def credit_with_checklist(session, credit):
    await create_checklist(session, credit=credit)
    await session.commit()
    return credit


def list_labels(checklist, group):
    return [item["label"] for item in checklist if item["group"] == group]


async def set_co_borrower(api, credit, name="Luis Ortega Salas"):
    return await api.put(f"/credits/{credit.id}/co-borrower", json={"name": name})


async def set_applicability(api, requirement, is_applicable):
    path = f"{build_requirement_path(requirement)}/applicability"
    return (await api.put(path, json={"isApplicable": is_applicable})).json()


async def change_product(session, credit, product):
    await session.refresh(credit)
    previous_product, credit.product = credit.product, product
    await switch_product(session, credit=credit, previous_product=previous_product)
    await session.commit()


async def test_checklist_copies_hints_and_validities(broker_api, credit_with_checklist):
    item = (await fetch_checklist(broker_api, credit_with_checklist.id))[4]

    assert (item["label"], item["hint"], item["validityDays"], item["status"]) == (
        "Comprobante de domicilio",
        "Luz, agua o teléfono",
        90,
        "missing",
    )


async def test_checklist_with_files_is_read_in_one_statement(
    session, credit, requirement, other_requirement, insert_file_rows, record_statements
):
    await insert_file_rows(requirement, 3)

    with record_statements() as statements:
        checklist = await list_requirements(session, credit_id=credit.id)

    assert [len(item.files) for item in checklist] == [3, 0]
    assert len(statements) == 1


async def test_added_item_goes_last_in_its_group(broker_api, credit_with_checklist):
    credit_id = credit_with_checklist.id

    await broker_api.post(f"/credits/{credit_id}/documents", json={"label": "Acta de matrimonio"})

    labels = [item["label"] for item in await fetch_checklist(broker_api, credit_id)]
    assert labels[9:11] == ["Acta de matrimonio", "Contrato de compraventa"]


async def test_retried_addition_makes_one_item(broker_api, credit):
    for _ in range(2):
        await broker_api.post(
            f"/credits/{credit.id}/documents",
            json={"label": "Planos"},
            headers={"Idempotency-Key": "item-1"},
        )

    assert len(await fetch_checklist(broker_api, credit.id)) == 1


async def test_co_borrower_item_needs_a_co_borrower(broker_api, credit):
    response = await broker_api.post(
        f"/credits/{credit.id}/documents", json={"label": "INE", "group": "co_borrower"}
    )

    assert list(response.json()["fieldErrors"]) == ["group"]


async def test_renaming_keeps_the_fields_left_out(broker_api, session, credit):
    requirement = await factories.create_requirement(session, credit=credit, hint="Vigente")

    response = await broker_api.patch(
        build_requirement_path(requirement), json={"label": "Pasaporte"}
    )

    assert (response.json()["label"], response.json()["hint"]) == ("Pasaporte", "Vigente")


async def test_changing_the_validity_moves_the_expiry(broker_api, requirement):
    await add_approved_files(broker_api, requirement)

    response = await broker_api.patch(
        build_requirement_path(requirement), json={"label": "INE", "validityDays": 30}
    )

    assert response.json()["expiresOn"] == (get_today() + timedelta(days=30)).isoformat()


async def test_removing_an_item_deletes_its_files(broker_api, credit, requirement, settings):
    await add_file(broker_api, requirement)

    await broker_api.delete(build_requirement_path(requirement))

    assert await fetch_checklist(broker_api, credit.id) == []
    assert list_stored_paths(settings) == []


async def test_item_that_does_not_apply_keeps_its_files(broker_api, requirement):
    await add_file(broker_api, requirement)

    item = await set_applicability(broker_api, requirement, False)

    assert (item["status"], len(item["files"])) == ("not_applicable", 1)


async def test_item_that_applies_again_recovers_its_status(broker_api, requirement):
    await add_approved_files(broker_api, requirement)
    await set_applicability(broker_api, requirement, False)

    assert (await set_applicability(broker_api, requirement, True))["status"] == "approved"


async def test_editing_an_item_does_not_make_it_apply_again(broker_api, requirement):
    await set_applicability(broker_api, requirement, False)

    response = await broker_api.patch(build_requirement_path(requirement), json={"label": "CURP"})

    assert response.json()["status"] == "not_applicable"


async def test_co_borrower_gets_the_personal_items(broker_api, credit_with_checklist):
    await set_co_borrower(broker_api, credit_with_checklist)

    checklist = await fetch_checklist(broker_api, credit_with_checklist.id)

    assert list_labels(checklist, "co_borrower") == list_labels(checklist, "client")
    assert [item["group"] for item in checklist[8:10]] == ["client", "co_borrower"]


async def test_renaming_the_co_borrower_adds_no_items(broker_api, credit):
    await set_co_borrower(broker_api, credit)
    await set_co_borrower(broker_api, credit, "Luis Ortega Sala")

    detail = (await broker_api.get(f"/credits/{credit.id}")).json()

    assert (detail["coBorrowerName"], len(detail["documents"])) == ("Luis Ortega Sala", 9)


async def test_removing_the_co_borrower_removes_only_their_items(broker_api, credit, requirement):
    await set_co_borrower(broker_api, credit)

    await broker_api.delete(f"/credits/{credit.id}/co-borrower")

    detail = (await broker_api.get(f"/credits/{credit.id}")).json()
    assert detail["coBorrowerName"] is None
    assert [item["id"] for item in detail["documents"]] == [str(requirement.id)]


async def test_signed_credits_checklist_is_read_only(broker_api, session, client):
    credit = await factories.create_credit(session, client=client, stage=Stage.FIRMADO)
    requirement = await factories.create_requirement(session, credit=credit)

    response = await broker_api.delete(build_requirement_path(requirement))

    assert response.json()["code"] == "credit_closed"


async def test_new_product_replaces_the_unused_items(broker_api, session, credit_with_checklist):
    await change_product(session, credit_with_checklist, Product.LIQUIDEZ)

    checklist = await fetch_checklist(broker_api, credit_with_checklist.id)

    assert sorted(list_labels(checklist, "property")) == [
        "Certificado de libertad de gravamen",
        "Escritura",
        "Predial",
        "Recibo de agua",
    ]


async def test_new_product_keeps_items_with_files_and_custom_items(broker_api, session, credit):
    contract, _ = [
        await factories.create_requirement(
            session, credit=credit, label=label, group=DocumentGroup.PROPERTY
        )
        for label in ("Contrato de compraventa", "Croquis")
    ]
    await add_file(broker_api, contract)

    await change_product(session, credit, Product.LIQUIDEZ)

    labels = list_labels(await fetch_checklist(broker_api, credit.id), "property")
    assert {"Contrato de compraventa", "Croquis"} <= set(labels)


@pytest.mark.parametrize("products", [[Product.COFINAVIT], [Product.COFINAVIT, Product.TERRENO]])
async def test_new_product_applies_to_the_co_borrower(
    broker_api, session, credit_with_checklist, products
):
    await set_co_borrower(broker_api, credit_with_checklist)

    for product in products:
        await change_product(session, credit_with_checklist, product)

    checklist = await fetch_checklist(broker_api, credit_with_checklist.id)
    assert list_labels(checklist, "co_borrower") == list_labels(checklist, "client")
