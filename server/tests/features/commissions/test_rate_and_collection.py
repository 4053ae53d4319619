from datetime import date, timedelta

import pytest

from tests.support.commissions import create_signed_credit, list_event_summaries
from zaguan.core.clock import get_today


async def put_rate(api, credit, rate_pct):
    return await api.put(f"/credits/{credit.id}/commission-rate", json={"ratePct": rate_pct})


async def put_collection(api, credit, collected_at):
    return await api.put(
        f"/credits/{credit.id}/commission-collection", json={"collectedAt": str(collected_at)}
    )


async def test_setting_the_rate_settles_a_pending_commission(admin_api, pending_credit):
    commission = (await put_rate(admin_api, pending_credit, "1.15")).json()

    assert commission["grossCents"] == 23_000_00
    assert [share["amountCents"] for share in commission["shares"]] == [13_800_00, 9_200_00]


async def test_rate_of_zero_is_a_commission_of_zero(admin_api, pending_credit):
    assert (await put_rate(admin_api, pending_credit, "0")).json()["grossCents"] == 0


async def test_rate_change_goes_into_the_history(session, admin_api, signed_credit):
    await put_rate(admin_api, signed_credit, "1.5")

    summaries = await list_event_summaries(session, credit=signed_credit)
    assert summaries == ["Tasa de comisión fijada en 1.5%"]


@pytest.mark.parametrize("rate_pct", ["5.001", "-1", "1.1234", "uno"])
async def test_invalid_rate_is_rejected(admin_api, signed_credit, rate_pct):
    assert (await put_rate(admin_api, signed_credit, rate_pct)).status_code == 422


async def test_unsigned_credit_takes_no_rate(admin_api, credit):
    assert (await put_rate(admin_api, credit, "1")).json()["code"] == "credit_not_signed"


async def test_collected_commission_locks_the_rate(admin_api, collected_credit):
    assert (await put_rate(admin_api, collected_credit, "2")).status_code == 409


async def test_undoing_the_collection_unlocks_the_rate(admin_api, collected_credit):
    await admin_api.delete(f"/credits/{collected_credit.id}/commission-collection")

    assert (await put_rate(admin_api, collected_credit, "2")).json()["grossCents"] == 40_000_00


async def test_collection_keeps_its_date(admin_api, signed_credit):
    response = await put_collection(admin_api, signed_credit, get_today())

    assert response.json()["collectedAt"] == str(get_today())


async def test_collection_and_its_undoing_go_into_the_history(session, admin_api, client):
    credit = await create_signed_credit(session, client=client, signed_at=date(2024, 3, 1))

    await put_collection(admin_api, credit, date(2024, 3, 15))
    await admin_api.delete(f"/credits/{credit.id}/commission-collection")

    assert await list_event_summaries(session, credit=credit) == [
        "Comisión cobrada el 15 de marzo de 2024",
        "Se deshizo el cobro de la comisión",
    ]


@pytest.mark.parametrize("day_offset", [-1, 1], ids=["before signing", "in the future"])
async def test_impossible_collection_date_is_rejected(admin_api, signed_credit, day_offset):
    response = await put_collection(admin_api, signed_credit, get_today() + timedelta(day_offset))

    assert list(response.json()["fieldErrors"]) == ["collectedAt"]


async def test_commission_with_a_pending_rate_cannot_be_collected(admin_api, pending_credit):
    response = await put_collection(admin_api, pending_credit, get_today())

    assert response.json()["code"] == "commission_rate_pending"
