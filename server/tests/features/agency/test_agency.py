import pytest

from tests import factories

DETAILS = {"address": "Av. Coyoacán 120\nCiudad de México", "privacyContact": "datos@example.com"}


async def get_setup(api):
    return (await api.get("/today")).json()["setup"]


async def test_update_keeps_the_omitted_name(admin_api):
    original = (await admin_api.get("/agency")).json()

    await admin_api.patch("/agency", json=DETAILS)

    assert (await admin_api.get("/agency")).json() == original | DETAILS


async def test_admin_cannot_change_the_seat_limit(admin_api):
    assert (await admin_api.patch("/agency", json={"seatLimit": 1})).json()["seatLimit"] == 3


async def test_new_agency_has_every_setup_step_pending(admin_api, session, other_agency_admin):
    await factories.create_client(session, owner=other_agency_admin)

    assert list((await get_setup(admin_api)).values()) == [False] * 5


async def test_one_seat_plan_needs_no_invitation(admin_api, session, agency):
    agency.seat_limit = 1
    await session.commit()

    assert (await get_setup(admin_api))["hasTeam"]


async def test_broker_has_no_setup_steps(broker_api):
    assert await get_setup(broker_api) is None


@pytest.mark.usefixtures("client")
async def test_setup_ends_once_every_step_is_done(admin_api, session, agency, broker):
    bank = await factories.get_bank(session, agency_id=agency.id)
    await admin_api.patch(f"/banks/{bank.id}", json={"commissionRatePct": "1"})
    await admin_api.put(f"/goals/{broker.id}/2027-01", json={"goalCents": 100})
    await admin_api.patch("/agency", json=DETAILS)

    assert await get_setup(admin_api) is None
