import pytest

from tests import factories
from tests.support.pages import fetch_all_pages
from zaguan.core.clock import get_now
from zaguan.models.credits import Stage
from zaguan.models.documents import RequirementStatus


async def list_names(api, **params):
    response = await api.get("/clients", params=params)
    return [item["fullName"] for item in response.json()["items"]]


async def get_first_row(api, **params):
    return (await api.get("/clients", params=params)).json()["items"][0]


@pytest.fixture
async def two_clients(session, broker):
    return [
        await factories.create_client(session, owner=broker, curp="NURA900415MDFXSN07"),
        await factories.create_client(
            session, owner=broker, full_name="Luis Ortega Salas", phone="8112345678"
        ),
    ]


@pytest.mark.parametrize(
    "search_text",
    ["nunez angela", "ÁNGELA", "rios  nu", "0142", "55 5550", "nura9004", "+52 1 55 5550-0142"],
)
async def test_search_finds_the_client(broker_api, two_clients, search_text):
    assert await list_names(broker_api, q=search_text) == ["Ángela Núñez Ríos"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", "an%la", "angela ortega", "gela"])
async def test_search_without_a_match_finds_nobody(broker_api, two_clients, search_text):
    assert await list_names(broker_api, q=search_text) == []


async def test_search_text_over_100_characters_is_rejected(broker_api):
    response = await broker_api.get("/clients", params={"q": "a" * 101})

    assert response.json()["message"] == "Escribe máximo 100 caracteres."


async def test_broker_does_not_find_another_brokers_client(other_broker_api, client):
    assert await list_names(other_broker_api, q="angela") == []


async def test_admin_lists_the_whole_agency_newest_first(admin_api, two_clients):
    assert await list_names(admin_api) == ["Luis Ortega Salas", "Ángela Núñez Ríos"]


async def test_another_agency_lists_none_of_them(other_agency_api, two_clients):
    assert await list_names(other_agency_api) == []


async def test_admin_filters_by_broker(session, admin_api, client, other_broker):
    await factories.create_client(session, owner=other_broker, full_name="Sofía Treviño")

    assert await list_names(admin_api, broker=str(other_broker.id)) == ["Sofía Treviño"]


async def test_bank_filter_keeps_clients_with_a_credit_there(session, broker_api, two_clients):
    hsbc = await factories.get_bank(session, agency_id=two_clients[0].agency_id, name="HSBC")
    await factories.create_credit(session, client=two_clients[0], bank_id=hsbc.id)
    await factories.create_credit(session, client=two_clients[1])

    assert await list_names(broker_api, bank=str(hsbc.id)) == ["Ángela Núñez Ríos"]


async def test_client_with_two_matching_credits_is_listed_once(session, broker_api, client, credit):
    await factories.create_credit(session, client=client)

    assert await list_names(broker_api, stage="prospecto") == ["Ángela Núñez Ríos"]


async def test_row_shows_the_newest_credit_and_the_count(session, broker_api, client, credit):
    newest = await factories.create_credit(session, client=client, stage=Stage.AVALUO)

    row = await get_first_row(broker_api)

    assert (row["credit"]["id"], row["creditCount"]) == (str(newest.id), 2)


async def test_row_shows_the_credit_that_matches_the_filter(session, broker_api, client, credit):
    await factories.create_credit(session, client=client, stage=Stage.AVALUO)

    row = await get_first_row(broker_api, stage="prospecto")

    assert row["credit"]["id"] == str(credit.id)


async def test_row_of_a_client_without_credits_has_none(broker_api, client):
    row = await get_first_row(broker_api)

    assert (row["credit"], row["creditCount"]) == (None, 0)


async def test_missing_count_includes_rejected_documents(session, broker_api, credit):
    for status in RequirementStatus:
        await factories.create_requirement(session, credit=credit, status=status)

    row = await get_first_row(broker_api)

    assert row["credit"]["missingDocumentCount"] == 2


@pytest.mark.parametrize("params", [{}, {"stage": "prospecto"}])
async def test_clients_created_together_are_paged_without_gaps(session, broker_api, broker, params):
    created_at = get_now()
    for _ in range(120):
        client = await factories.create_client(session, owner=broker, created_at=created_at)
        await factories.create_credit(session, client=client, created_at=created_at)

    pages = await fetch_all_pages(broker_api, "/clients", **params)

    assert [len(page) for page in pages] == [50, 50, 20]
    assert len({item["id"] for page in pages for item in page}) == 120


async def test_malformed_cursor_is_rejected(broker_api):
    response = await broker_api.get("/clients", params={"cursor": "not-a-cursor"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
