import asyncio

import pytest
from sqlalchemy import select

from tests import factories
from tests.support.accounts import list_status_codes
from zaguan.core.clock import get_now
from zaguan.models.commissions import DefaultCommissionShare
from zaguan.models.users import Role


def deactivate_user(api, user, successor=None):
    body = {"successorUserId": str(successor.id) if successor else None}
    return api.post(f"/users/{user.id}/deactivate", json=body)


def change_role(api, user, role):
    return api.patch(f"/users/{user.id}", json={"role": role})


@pytest.fixture
async def second_admin(session, agency):
    return await factories.create_user(session, agency=agency, name="Raúl Vega", role=Role.ADMIN)


@pytest.fixture
async def default_share(session, agency, broker):
    share = await session.scalar(select(DefaultCommissionShare).filter_by(agency_id=agency.id))
    share.is_credit_broker = False
    share.user_id = broker.id
    return await factories.save_row(session, share)


@pytest.mark.usefixtures("admin", "other_agency_admin")
async def test_list_holds_only_the_agencys_users(broker_api):
    users = (await broker_api.get("/users")).json()["items"]

    assert {user["name"] for user in users} == {"Laura Méndez", "Mariana Solís"}


@pytest.mark.usefixtures("client")
async def test_team_counts_clients_that_are_not_deleted(admin_api, session, broker):
    await factories.create_client(session, owner=broker, deleted_at=get_now())

    users = (await admin_api.get("/team")).json()["users"]

    assert {user["name"]: (user["clientCount"], user["needsSuccessor"]) for user in users} == {
        "Laura Méndez": (0, False),
        "Mariana Solís": (1, True),
    }


async def test_promotion_applies_to_the_next_request(admin_api, broker_api, broker):
    await change_role(admin_api, broker, "admin")

    assert (await broker_api.get("/team")).status_code == 200


async def test_last_admin_cannot_be_demoted(admin_api, admin):
    assert (await change_role(admin_api, admin, "broker")).json()["code"] == "last_admin"


async def test_last_admin_cannot_be_deactivated(admin_api, admin, broker):
    assert (await deactivate_user(admin_api, admin, broker)).json()["code"] == "last_admin"


@pytest.mark.commits
async def test_simultaneous_demotions_leave_one_admin(admin_api, sign_in, admin, second_admin):
    second_api = await sign_in(second_admin)

    responses = await asyncio.gather(
        change_role(admin_api, admin, "broker"), change_role(second_api, second_admin, "broker")
    )

    assert list_status_codes(responses) == [200, 409]


async def test_demoted_admins_tasks_return_to_the_owner(admin_api, session, second_admin, credit):
    task = await factories.create_task(session, credit=credit, assignee_user_id=second_admin.id)

    await change_role(admin_api, second_admin, "broker")

    await session.refresh(task)
    assert task.assignee_user_id == credit.broker_user_id


async def test_deactivation_applies_to_the_next_request(admin_api, broker_api, broker):
    await deactivate_user(admin_api, broker)

    assert (await broker_api.get("/me")).status_code == 401


async def test_deactivation_frees_the_seat(admin_api, broker):
    await deactivate_user(admin_api, broker)

    assert (await admin_api.get("/team")).json()["usedSeatCount"] == 1


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize("is_own_successor", [False, True])
async def test_user_with_clients_needs_another_successor(admin_api, broker, is_own_successor):
    response = await deactivate_user(admin_api, broker, broker if is_own_successor else None)

    assert list(response.json()["fieldErrors"]) == ["successorUserId"]


@pytest.mark.usefixtures("default_share")
async def test_user_with_a_share_needs_a_successor(admin_api, broker):
    assert (await deactivate_user(admin_api, broker)).status_code == 422


async def test_successor_takes_every_client(admin_api, session, broker, other_broker, client):
    archived_client = await factories.create_client(session, owner=broker, archived_at=get_now())

    await deactivate_user(admin_api, broker, other_broker)

    await session.refresh(client)
    await session.refresh(archived_client)
    assert client.owner_user_id == archived_client.owner_user_id == other_broker.id


async def test_successor_takes_the_shares(admin_api, session, broker, other_broker, default_share):
    await deactivate_user(admin_api, broker, other_broker)

    await session.refresh(default_share)
    assert default_share.user_id == other_broker.id


async def test_deactivated_user_cannot_be_a_successor(admin_api, broker, other_broker):
    await deactivate_user(admin_api, other_broker)

    assert (await deactivate_user(admin_api, broker, other_broker)).json()[
        "code"
    ] == "user_inactive"


async def test_successor_from_another_agency_is_not_found(admin_api, broker, other_agency_admin):
    assert (await deactivate_user(admin_api, broker, other_agency_admin)).status_code == 404


async def test_reactivation_restores_no_session(admin_api, broker_api, broker):
    await deactivate_user(admin_api, broker)

    response = await admin_api.post(f"/users/{broker.id}/reactivate")

    assert response.json()["active"]
    assert (await broker_api.get("/me")).status_code == 401


@pytest.mark.usefixtures("broker", "other_broker")
async def test_reactivation_checks_the_seat_limit(admin_api, session, agency):
    former_user = await factories.create_user(session, agency=agency, active=False)

    response = await admin_api.post(f"/users/{former_user.id}/reactivate")

    assert response.json()["message"] == "Tu plan permite 3 usuarios"
