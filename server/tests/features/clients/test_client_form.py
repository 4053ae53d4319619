import asyncio

import pytest

from tests import factories

ANGELA = {"fullName": "Ángela Núñez Ríos", "phone": "5555500142"}


async def test_new_client_belongs_to_its_creator(broker_api, broker):
    response = await broker_api.post("/clients", json=ANGELA)

    assert response.status_code == 201
    assert response.json()["ownerUserId"] == str(broker.id)


@pytest.mark.parametrize(
    "phone",
    [
        "55 5550 0142",
        "(55) 5550-0142",
        "+52 55 5550 0142",
        "+52 1 55 5550 0142",
        "044 55 5550 0142",
        "\u202a+52\u00a055\u00a05550\u20110142\u202c",
    ],
)
async def test_phone_is_stored_as_ten_digits(broker_api, phone):
    response = await broker_api.post("/clients", json=ANGELA | {"phone": phone})

    assert response.json()["phone"] == "5555500142"


@pytest.mark.parametrize("phone", ["555550014", "55555001420", "55555001ab"])
async def test_phone_without_ten_digits_is_rejected(broker_api, phone):
    response = await broker_api.post("/clients", json=ANGELA | {"phone": phone})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"phone": "El teléfono debe tener 10 dígitos."}


async def test_curp_is_stored_in_upper_case(broker_api):
    response = await broker_api.post("/clients", json=ANGELA | {"curp": "oxca020709xynyhna9"})

    assert response.json()["curp"] == "OXCA020709XYNYHNA9"


async def test_curp_outside_the_pattern_is_rejected(broker_api):
    response = await broker_api.post("/clients", json=ANGELA | {"curp": "OXCA021309XYNYHNA9"})

    assert list(response.json()["fieldErrors"]) == ["curp"]


async def test_blank_optional_fields_are_stored_as_null(broker_api):
    client = (await broker_api.post("/clients", json=ANGELA | {"email": " ", "curp": ""})).json()

    assert (client["email"], client["curp"]) == (None, None)


async def test_markup_in_a_name_is_stored_as_typed(broker_api):
    response = await broker_api.post("/clients", json=ANGELA | {"fullName": '<b>Ana</b> & "Luis"'})

    assert response.json()["fullName"] == '<b>Ana</b> & "Luis"'


@pytest.mark.parametrize(
    ("full_name", "expected_message"),
    [
        ("  ", "Este dato es obligatorio."),
        ("a" * 201, "Escribe máximo 200 caracteres."),
        ("Ana\x00", "El texto tiene caracteres que no se pueden guardar."),
    ],
)
async def test_invalid_name_is_explained_in_spanish(broker_api, full_name, expected_message):
    response = await broker_api.post("/clients", json=ANGELA | {"fullName": full_name})

    assert response.json()["fieldErrors"] == {"fullName": expected_message}


@pytest.mark.commits
async def test_simultaneous_requests_with_one_key_create_one_client(broker_api):
    headers = {"Idempotency-Key": "key-1"}

    responses = await asyncio.gather(
        *(broker_api.post("/clients", json=ANGELA, headers=headers) for _ in range(4))
    )

    clients = (await broker_api.get("/clients")).json()["items"]
    assert [response.json()["id"] for response in responses] == [clients[0]["id"]] * 4
    assert len(clients) == 1


async def test_key_reused_with_other_data_is_rejected(broker_api):
    headers = {"Idempotency-Key": "key-1"}
    await broker_api.post("/clients", json=ANGELA, headers=headers)

    response = await broker_api.post(
        "/clients", json=ANGELA | {"phone": "5555500199"}, headers=headers
    )

    assert (response.status_code, response.json()["code"]) == (409, "already_saved")


async def test_edit_keeps_the_absent_fields(broker_api, client):
    response = await broker_api.patch(f"/clients/{client.id}", json={"phone": "5555500199"})

    assert response.json()["fullName"] == "Ángela Núñez Ríos"
    assert response.json()["phone"] == "5555500199"


async def test_edit_clears_an_optional_field_with_null(session, broker_api, broker):
    client = await factories.create_client(session, owner=broker, email="angela@example.com")

    response = await broker_api.patch(f"/clients/{client.id}", json={"email": None})

    assert response.json()["email"] is None


async def test_search_finds_the_edited_name(broker_api, client):
    await broker_api.patch(f"/clients/{client.id}", json={"fullName": "Ángela Zúñiga"})

    response = await broker_api.get("/clients", params={"q": "zuniga"})

    assert [item["id"] for item in response.json()["items"]] == [str(client.id)]


async def test_duplicate_check_names_the_client_with_the_same_phone(broker_api, client):
    response = await broker_api.get("/clients/duplicates", params={"phone": "55 5550 0142"})

    assert response.json()["items"] == [
        {
            "id": str(client.id),
            "fullName": "Ángela Núñez Ríos",
            "hasSamePhone": True,
            "hasSameCurp": False,
        }
    ]


async def test_duplicate_check_skips_the_client_being_edited(broker_api, client):
    params = {"phone": client.phone, "excludeClientId": str(client.id)}

    response = await broker_api.get("/clients/duplicates", params=params)

    assert response.json()["items"] == []


async def test_duplicate_check_hides_another_brokers_client(other_broker_api, client):
    response = await other_broker_api.get("/clients/duplicates", params={"phone": client.phone})

    assert response.json()["items"] == []
