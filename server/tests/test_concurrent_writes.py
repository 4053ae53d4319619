"""Writes of different features that overlap on one client, credit, user or bank."""

import pytest
from sqlalchemy import select

from tests import factories
from tests.support.concurrency import send_behind_lock
from zaguan.core.clock import get_now, get_today
from zaguan.models.agencies import Agency
from zaguan.models.clients import Client
from zaguan.models.credits import Credit, Stage
from zaguan.models.users import AuthSession, Role

pytestmark = pytest.mark.commits


@pytest.fixture
def get_status_codes(session_factory):
    """Send `requests` in order while every row of `locked_model` is locked."""

    async def send_requests(locked_model, *requests):
        responses = await send_behind_lock(session_factory, select(locked_model), *requests)
        return [response.status_code for response in responses]

    return send_requests


@pytest.fixture
async def credit_body(session, client):
    bank = await factories.get_bank(session, agency_id=client.agency_id, name="HSBC")
    return {
        "clientId": str(client.id),
        "bankId": str(bank.id),
        "product": "terreno",
        "requestedCents": 2_600_000_00,
        "propertyValueCents": 3_000_000_00,
        "termYears": 20,
    }


@pytest.fixture
def deactivate_user(admin_api, other_broker):
    body = {"successorUserId": str(other_broker.id)}
    return lambda user: admin_api.post(f"/users/{user.id}/deactivate", json=body)


@pytest.fixture
def reassign_client(admin_api, client, other_broker):
    body = {"newOwnerUserId": str(other_broker.id), "revokePortalLinks": True}
    return lambda: admin_api.post(f"/clients/{client.id}/reassign", json=body)


async def test_reassignment_does_not_deadlock_with_a_deactivation(
    get_status_codes, reassign_client, deactivate_user, broker
):
    status_codes = await get_status_codes(Client, reassign_client(), deactivate_user(broker))

    assert status_codes == [204, 200]


async def test_reassigning_credit_edit_does_not_deadlock_with_a_deactivation(
    get_status_codes, admin_api, deactivate_user, credit, broker, other_broker
):
    edit = admin_api.patch(f"/credits/{credit.id}", json={"brokerUserId": str(other_broker.id)})

    assert await get_status_codes(Client, edit, deactivate_user(broker)) == [200, 200]


async def test_former_owner_gets_no_link_during_a_reassignment(
    get_status_codes, reassign_client, broker_api, credit
):
    link_creation = broker_api.post(f"/credits/{credit.id}/portal-link")

    assert await get_status_codes(Credit, reassign_client(), link_creation) == [204, 404]


async def test_user_creates_no_client_during_their_deactivation(
    get_status_codes, deactivate_user, broker_api, broker
):
    creation = broker_api.post("/clients", json={"fullName": "Luis Ortega", "phone": "5555500199"})

    assert await get_status_codes(AuthSession, deactivate_user(broker), creation) == [200, 401]


async def test_admin_is_assigned_no_task_during_their_deactivation(
    get_status_codes, deactivate_user, session, sign_in, broker_api, agency, credit
):
    assignee = await factories.create_user(session, agency=agency, role=Role.ADMIN)
    await sign_in(assignee)
    body = {"title": "Llamar", "dueAt": get_now().isoformat(), "assigneeUserId": str(assignee.id)}
    creation = broker_api.post(f"/credits/{credit.id}/tasks", json=body)

    assert await get_status_codes(AuthSession, deactivate_user(assignee), creation) == [200, 422]


async def test_bank_is_not_deleted_during_its_first_credits_creation(
    get_status_codes, admin_api, broker_api, credit_body
):
    creation = broker_api.post("/credits", json=credit_body)
    deletion = admin_api.delete(f"/banks/{credit_body['bankId']}")

    assert await get_status_codes(Agency, creation, deletion) == [201, 409]


async def test_client_gets_no_credit_during_its_deletion(
    get_status_codes, broker_api, client, credit_body
):
    deletion = broker_api.delete(f"/clients/{client.id}")
    creation = broker_api.post("/credits", json=credit_body)

    assert await get_status_codes(Client, deletion, creation) == [204, 404]


async def test_client_gets_no_link_during_its_deletion(get_status_codes, broker_api, credit):
    deletion = broker_api.delete(f"/clients/{credit.client_id}")
    link_creation = broker_api.post(f"/credits/{credit.id}/portal-link")

    assert await get_status_codes(Credit, deletion, link_creation) == [204, 404]


async def test_client_is_not_deleted_during_a_signing(
    get_status_codes, session, broker_api, client
):
    credit = await factories.create_credit(session, client=client, stage=Stage.FORMALIZACION)
    move = {"fromStage": "formalizacion", "toStage": "firmado"}
    terms = {"signedCents": 2_500_000_00, "signedAt": get_today().isoformat()}
    signing = broker_api.post(f"/credits/{credit.id}/stage", json=move | terms)
    deletion = broker_api.delete(f"/clients/{client.id}")

    assert await get_status_codes(Credit, signing, deletion) == [200, 409]


async def test_client_is_not_archived_during_a_reopening(
    get_status_codes, session, broker_api, client
):
    credit = await factories.create_credit(session, client=client, stage=Stage.RECHAZADO)
    move = {"fromStage": "rechazado", "toStage": "integracion"}
    reopening = broker_api.post(f"/credits/{credit.id}/stage", json=move)
    archival = broker_api.post(f"/clients/{client.id}/archive")

    assert await get_status_codes(Credit, reopening, archival) == [200, 409]
