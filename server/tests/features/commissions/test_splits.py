import asyncio

import pytest

from tests import factories
from tests.support.commissions import (
    SPLIT_60_40,
    build_broker_share,
    build_label_share,
    build_user_share,
    list_event_summaries,
    set_bank_rate,
)
from zaguan.models.credits import Stage

DEFAULT_SPLIT_PATH = "/default-commission-shares"
SPLIT_60_30 = [build_broker_share(60), build_label_share("Agencia", 30)]


async def put_shares(api, credit, shares):
    return await api.put(f"/credits/{credit.id}/commission-shares", json={"shares": shares})


def list_share_values(response, field_name):
    return [share[field_name] for share in response.json()["shares"]]


async def test_unsigned_split_is_estimated_from_the_requested_amount(session, broker_api, credit):
    await set_bank_rate(session, agency_id=credit.agency_id, rate_pct="1")

    response = await put_shares(broker_api, credit, SPLIT_60_40)

    assert response.json()["isEstimate"] is True
    assert list_share_values(response, "amountCents") == [15_600_00, 10_400_00]


async def test_shares_have_no_amount_while_the_bank_has_no_rate(broker_api, credit):
    response = await put_shares(broker_api, credit, SPLIT_60_40)

    assert response.json()["grossCents"] is None
    assert list_share_values(response, "amountCents") == [None, None]


async def test_shares_keep_their_order_and_name_their_participants(broker_api, credit, admin):
    shares = [build_label_share("Agencia", 10), build_user_share(admin, 20), build_broker_share(70)]

    response = await put_shares(broker_api, credit, shares)

    expected_names = ["Agencia", "Laura Méndez", "Mariana Solís"]
    assert list_share_values(response, "participantName") == expected_names


@pytest.mark.parametrize("shares", [SPLIT_60_30, [*SPLIT_60_40, build_label_share("A", 0.01)], []])
async def test_split_that_does_not_total_100_is_rejected(broker_api, credit, shares):
    response = await put_shares(broker_api, credit, shares)

    assert response.status_code == 422
    assert response.json()["message"] == "El reparto debe sumar 100%"


@pytest.mark.parametrize("pcts", [(110, -10), (100, 0), ("33.333", "66.667"), ("NaN", 100)])
async def test_percentage_out_of_range_is_rejected(broker_api, credit, pcts):
    shares = [build_label_share("Agencia", pct) for pct in pcts]

    assert (await put_shares(broker_api, credit, shares)).status_code == 422


async def test_participant_of_another_agency_is_not_found(broker_api, credit, other_agency_admin):
    response = await put_shares(broker_api, credit, [build_user_share(other_agency_admin, 100)])

    assert response.status_code == 404


async def test_deactivated_user_cannot_join_an_unsigned_split(session, agency, broker_api, credit):
    former_broker = await factories.create_user(session, agency=agency, active=False)

    response = await put_shares(broker_api, credit, [build_user_share(former_broker, 100)])

    assert response.status_code == 422


async def test_deactivated_user_can_stay_in_a_signed_split(
    session, agency, admin_api, signed_credit
):
    former_broker = await factories.create_user(session, agency=agency, active=False)

    response = await put_shares(admin_api, signed_credit, [build_user_share(former_broker, 100)])

    assert response.status_code == 200


@pytest.mark.parametrize("stage", [Stage.FIRMADO, Stage.CANCELADO])
async def test_broker_cannot_edit_the_split_of_a_closed_credit(session, broker_api, client, stage):
    credit = await factories.create_credit(session, client=client, stage=stage)

    assert (await put_shares(broker_api, credit, SPLIT_60_40)).status_code == 403


async def test_edit_after_signing_uses_the_frozen_rate(session, admin_api, signed_credit):
    await set_bank_rate(session, agency_id=signed_credit.agency_id, rate_pct="2")
    shares = [build_broker_share(75), build_label_share("Agencia", 25)]

    response = await put_shares(admin_api, signed_credit, shares)

    assert list_share_values(response, "amountCents") == [15_000_00, 5_000_00]


async def test_collected_commission_locks_the_split(admin_api, collected_credit):
    response = await put_shares(admin_api, collected_credit, [build_broker_share(100)])

    assert (response.status_code, response.json()["code"]) == (409, "commission_collected")


async def test_repeated_edit_goes_into_the_history_once(session, broker_api, credit):
    await put_shares(broker_api, credit, SPLIT_60_40)
    await put_shares(broker_api, credit, SPLIT_60_40)

    assert await list_event_summaries(session, credit=credit) == [
        "Nuevo reparto: Mariana Solís (asesor) 60%, Agencia 40%"
    ]


async def test_default_split_starts_as_all_to_the_broker(admin_api):
    response = await admin_api.get(DEFAULT_SPLIT_PATH)

    assert list_share_values(response, "isCreditBroker") == [True]
    assert list_share_values(response, "pct") == ["100.00"]


async def test_default_split_that_does_not_total_100_is_rejected(admin_api):
    response = await admin_api.put(DEFAULT_SPLIT_PATH, json={"shares": SPLIT_60_30})

    assert response.json()["message"] == "El reparto debe sumar 100%"


async def test_default_split_belongs_to_one_agency(admin_api, other_agency_api):
    await admin_api.put(DEFAULT_SPLIT_PATH, json={"shares": SPLIT_60_40})

    assert list_share_values(await other_agency_api.get(DEFAULT_SPLIT_PATH), "pct") == ["100.00"]


@pytest.mark.commits
async def test_simultaneous_saves_leave_one_default_split(admin_api):
    await asyncio.gather(
        *(admin_api.put(DEFAULT_SPLIT_PATH, json={"shares": SPLIT_60_40}) for _ in range(4))
    )

    assert list_share_values(await admin_api.get(DEFAULT_SPLIT_PATH), "pct") == ["60.00", "40.00"]


@pytest.mark.usefixtures("admin", "other_agency_admin")
async def test_participants_are_the_users_of_the_agency(broker_api):
    participants = (await broker_api.get("/commission-participants")).json()

    assert [item["name"] for item in participants] == ["Laura Méndez", "Mariana Solís"]
