"""An admin who is deactivated or demoted has no way to regain access."""

import asyncio

import pytest

from tests import factories
from tests.support.accounts import EMAIL, PASSWORD, list_status_codes, read_mailed_code
from zaguan.access.current_user import CurrentUser
from zaguan.access.dependencies import authenticate_user
from zaguan.core.tables import generate_id
from zaguan.models.users import Role

INVITATION = {"name": "Ana Ruiz", "email": EMAIL, "role": "admin"}


@pytest.fixture
async def former_admin(session, agency):
    return await factories.create_user(session, agency=agency, name="Raúl Vega", role=Role.ADMIN)


@pytest.fixture
async def former_admin_api(sign_in, former_admin):
    return await sign_in(former_admin)


@pytest.fixture(params=["deactivation", "demotion"])
def revoke_admin(request, admin_api, former_admin):
    if request.param == "deactivation":
        return lambda: admin_api.post(f"/users/{former_admin.id}/deactivate")
    return lambda: admin_api.patch(f"/users/{former_admin.id}", json={"role": "broker"})


@pytest.fixture
def accept_invitation(anonymous_api, session):
    async def post_acceptance():
        body = {"email": EMAIL, "code": await read_mailed_code(session), "password": PASSWORD}
        return await anonymous_api.post("/auth/invitation/accept", json=body)

    return post_acceptance


async def test_their_invitation_expires(former_admin_api, revoke_admin, accept_invitation):
    await former_admin_api.post("/users", json=INVITATION)

    await revoke_admin()

    assert (await accept_invitation()).status_code == 422


async def test_another_admin_can_resend_their_invitation(
    admin_api, former_admin_api, revoke_admin, accept_invitation
):
    invitation = (await former_admin_api.post("/users", json=INVITATION)).json()
    await revoke_admin()

    await admin_api.post(f"/invitations/{invitation['id']}/resend")

    assert (await accept_invitation()).status_code == 204


async def test_invitation_that_they_resent_expires(
    admin_api, former_admin_api, revoke_admin, accept_invitation
):
    invitation = (await admin_api.post("/users", json=INVITATION)).json()
    await former_admin_api.post(f"/invitations/{invitation['id']}/resend")

    await revoke_admin()

    assert (await accept_invitation()).status_code == 422


async def test_another_admins_invitation_stays_valid(admin_api, revoke_admin, accept_invitation):
    await admin_api.post("/users", json=INVITATION)

    await revoke_admin()

    assert (await accept_invitation()).status_code == 204


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/users/{user_id}/reactivate", None),
        ("PATCH", "/users/{user_id}", {"role": "admin"}),
        ("POST", "/users", INVITATION),
    ],
)
async def test_request_authenticated_before_the_change_is_refused(
    app, monkeypatch, former_admin, former_admin_api, revoke_admin, method, path, body
):
    stale_user = CurrentUser(
        id=former_admin.id,
        agency_id=former_admin.agency_id,
        name=former_admin.name,
        role=Role.ADMIN,
        auth_session_id=generate_id(),
    )
    await revoke_admin()
    monkeypatch.setitem(app.dependency_overrides, authenticate_user, lambda: stale_user)

    response = await former_admin_api.request(
        method, path.format(user_id=former_admin.id), json=body
    )

    assert response.status_code == 403


@pytest.mark.commits
async def test_two_admins_who_demote_each_other_give_one_success(
    session, agency, admin, admin_api, former_admin, former_admin_api
):
    await factories.create_user(session, agency=agency, role=Role.ADMIN)

    responses = await asyncio.gather(
        admin_api.patch(f"/users/{former_admin.id}", json={"role": "broker"}),
        former_admin_api.patch(f"/users/{admin.id}", json={"role": "broker"}),
    )

    assert list_status_codes(responses) == [200, 403]
