import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import list_queued_mail, list_status_codes, read_mailed_code
from zaguan.core.clock import get_now

OTHER_EMAIL = "luis@example.com"


@pytest.mark.usefixtures("invitation")
async def test_invitation_mail_names_the_agency(session):
    [mail] = await list_queued_mail(session)

    assert mail.subject == "Hipotecas del Valle te invitó a Zaguán"


async def test_invitation_takes_a_seat(admin_api, invitation):
    team = (await admin_api.get("/team")).json()

    assert (team["usedSeatCount"], team["invitations"]) == (2, [invitation])


@pytest.mark.usefixtures("broker")
async def test_invitation_past_the_seat_limit_is_refused(session, agency, invite):
    agency.seat_limit = 2
    await session.commit()

    response = await invite()

    assert (response.status_code, response.json()["message"]) == (409, "Tu plan permite 2 usuarios")
    assert await list_queued_mail(session) == []


async def test_seat_message_is_singular_for_one_seat(session, agency, invite):
    agency.seat_limit = 1
    await session.commit()

    assert (await invite()).json()["message"] == "Tu plan permite 1 usuario"


@pytest.mark.commits
@pytest.mark.usefixtures("broker")
async def test_simultaneous_invitations_for_the_last_seat_give_one_success(invite):
    responses = await asyncio.gather(*(invite(f"asesor{index}@example.com") for index in range(4)))

    assert list_status_codes(responses) == [201, 409, 409, 409]


@pytest.mark.usefixtures("invitation")
async def test_expired_invitation_frees_its_seat(admin_api, time_machine):
    time_machine.move_to(get_now() + timedelta(days=7))

    team = (await admin_api.get("/team")).json()

    assert (team["usedSeatCount"], team["invitations"][0]["isExpired"]) == (1, True)


@pytest.mark.usefixtures("broker")
async def test_inviting_an_address_again_takes_no_second_seat(invite, invitation):
    assert (await invite()).json()["id"] == invitation["id"]


async def test_inviting_a_colleague_is_a_field_error(invite, broker):
    assert list((await invite(broker.email)).json()["fieldErrors"]) == ["email"]


async def test_inviting_does_not_reveal_another_agencys_user(invite, other_agency_admin):
    assert (await invite(other_agency_admin.email)).status_code == 201


async def test_resending_replaces_the_code(admin_api, session, accept, invitation, code):
    await admin_api.post(f"/invitations/{invitation['id']}/resend")

    assert (await accept(code)).status_code == 422
    assert (await accept(await read_mailed_code(session))).status_code == 204


@pytest.mark.usefixtures("broker")
async def test_resending_checks_the_seat_limit(admin_api, invite, invitation, time_machine):
    time_machine.move_to(get_now() + timedelta(days=8))
    await invite(OTHER_EMAIL)

    response = await admin_api.post(f"/invitations/{invitation['id']}/resend")

    assert response.json()["code"] == "seat_limit_reached"


async def test_cancelled_invitation_cannot_be_accepted(admin_api, accept, invitation, code):
    await admin_api.delete(f"/invitations/{invitation['id']}")

    assert (await accept(code)).status_code == 422


async def test_eleventh_invitation_in_an_hour_is_refused(invite):
    responses = [await invite() for _ in range(11)]

    assert list_status_codes(responses) == [201] * 10 + [429]
