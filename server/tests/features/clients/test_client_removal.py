from datetime import timedelta

import pytest

from tests import factories
from zaguan.core.clock import get_now
from zaguan.models.credits import Stage


@pytest.fixture
async def signed_credit(session, client):
    return await factories.create_credit(session, client=client, stage=Stage.FIRMADO)


async def count_clients(api, **params):
    return len((await api.get("/clients", params=params)).json()["items"])


async def test_deleted_client_leaves_the_list(broker_api, client):
    await broker_api.delete(f"/clients/{client.id}")

    assert await count_clients(broker_api) == 0


async def test_deleting_a_client_hides_its_credit(broker_api, client, credit):
    await broker_api.delete(f"/clients/{client.id}")

    assert (await broker_api.get(f"/credits/{credit.id}")).status_code == 404


async def test_deleting_a_client_hides_its_tasks(session, broker_api, client, credit):
    await factories.create_task(session, credit=credit, due_at=get_now() - timedelta(days=1))

    await broker_api.delete(f"/clients/{client.id}")

    assert (await broker_api.get("/today")).json()["overdueTasks"]["items"] == []


async def test_deleting_a_client_revokes_its_link(session, broker_api, client, credit):
    link = await factories.create_portal_link(session, credit=credit)

    await broker_api.delete(f"/clients/{client.id}")

    await session.refresh(link)
    assert link.revoked


async def test_client_with_a_signed_credit_cannot_be_deleted(broker_api, client, signed_credit):
    response = await broker_api.delete(f"/clients/{client.id}")

    assert (response.status_code, response.json()["code"]) == (409, "client_has_signed_credit")


async def test_client_with_an_open_credit_cannot_be_archived(broker_api, client, credit):
    response = await broker_api.post(f"/clients/{client.id}/archive")

    assert (response.status_code, response.json()["code"]) == (409, "client_has_open_credit")


async def test_archived_client_moves_to_the_archived_list(broker_api, client, signed_credit):
    await broker_api.post(f"/clients/{client.id}/archive")

    assert await count_clients(broker_api) == 0
    assert await count_clients(broker_api, archived=True) == 1


async def test_archived_clients_signing_still_counts(broker_api, client, signed_credit):
    await broker_api.post(f"/clients/{client.id}/archive")

    goal = (await broker_api.get("/today")).json()["goal"]
    assert goal["signedCents"] == signed_credit.signed_cents


async def test_restored_client_returns_to_the_list(broker_api, client):
    await broker_api.post(f"/clients/{client.id}/archive")

    await broker_api.post(f"/clients/{client.id}/restore")

    assert await count_clients(broker_api) == 1
