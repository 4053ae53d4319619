import asyncio
from datetime import timedelta

import pytest

from tests import factories
from tests.support.accounts import (
    EMAIL,
    build_wrong_code,
    list_status_codes,
    post_login,
    read_mailed_code,
)
from zaguan.core.clock import get_now
from zaguan.models.users import Account


async def test_verifying_names_the_invitee_and_the_agency(anonymous_api, code):
    body = {"email": EMAIL, "code": code}

    response = await anonymous_api.post("/auth/invitation/verify", json=body)

    assert response.json() == {"name": "Ana Ruiz", "agencyName": "Hipotecas del Valle"}


async def test_accepted_invitation_signs_in(anonymous_api, accept, invitation, code, agency):
    await accept(code)

    user = (await post_login(anonymous_api)).json()["user"]

    assert (user["id"], user["role"]) == (invitation["id"], "broker")
    assert user["agencyId"] == str(agency.id)


@pytest.mark.usefixtures("broker")
async def test_accepting_keeps_the_invitations_seat(admin_api, accept, code):
    await accept(code)

    team = (await admin_api.get("/team")).json()

    assert (team["usedSeatCount"], team["invitations"]) == (3, [])


@pytest.mark.commits
async def test_code_used_twice_at_once_works_once(accept, code):
    assert list_status_codes(await asyncio.gather(accept(code), accept(code))) == [204, 422]


async def test_expired_code_is_refused(accept, code, time_machine):
    time_machine.move_to(get_now() + timedelta(days=7))

    assert (await accept(code)).status_code == 422


async def test_five_wrong_codes_expire_the_invitation(admin_api, accept, code):
    for _ in range(5):
        await accept(build_wrong_code(code))

    assert (await admin_api.get("/team")).json()["invitations"][0]["isExpired"]
    assert (await accept(code)).status_code == 422


async def test_address_in_another_agency_is_explained(session, invite, accept, other_agency_admin):
    email = other_agency_admin.email
    await invite(email)

    response = await accept(await read_mailed_code(session, email), email=email)

    assert (response.status_code, response.json()["code"]) == (409, "email_in_use")


async def test_account_without_agency_joins(anonymous_api, session, accept, code):
    await factories.save_row(session, Account(email=EMAIL, password_hash="!"))

    await accept(code)

    assert (await post_login(anonymous_api)).status_code == 200


@pytest.mark.usefixtures("invitation")
async def test_code_chooses_between_inviting_agencies(
    anonymous_api, session, invite, accept, other_agency_api
):
    await invite(api=other_agency_api)

    await accept(await read_mailed_code(session))

    assert (await post_login(anonymous_api)).json()["user"]["agencyName"] == "Crédito Norte"
